import { formatStudentName, OVERDUE_DAY_COUNT } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { List, Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { EmptyState, IconButton, ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import type { GoalCoverage } from '@/services/store/coverage';
import { useWindowLayout } from '@/themes';
import { RecencyLabel } from '@/screens/shared/students/RecencyLabel';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';

interface GoalGapsProps {
  classId: string;
  goals: GoalCoverage[];
}

/** The active goals without a recent trial. */
export function GoalGaps({ classId, goals }: GoalGapsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  return (
    <List
      layout="grid"
      columnCount={isWide ? 2 : 1}
      gap="sm"
      data={goals}
      keyExtractor={({ goal }) => goal.id}
      header={
        goals.length > 0 ? (
          <Caption>
            {t('coverage.goalsHint', { count: OVERDUE_DAY_COUNT })}
          </Caption>
        ) : null
      }
      renderItem={({ item: { goal, student, dayCount, isOverdue } }) => (
        <ListRow
          title={goal.title}
          titleLines={3}
          subtitle={formatStudentName(student)}
          actions={
            <Row gap="xs">
              <IconButton
                variant="tinted"
                icon="rule"
                label={t('trials.recordFor', {
                  name: formatStudentName(student),
                  goal: goal.title,
                })}
                onPress={() =>
                  navigation.navigate('RecordTrials', {
                    goalIds: [goal.id],
                    classId,
                  })
                }
              />
              <StudentCaptureButton
                studentId={student.id}
                classId={classId}
                goalId={goal.id}
              />
            </Row>
          }
          onPress={() =>
            navigation.navigate('Goal', { goalId: goal.id, classId })
          }>
          <RecencyLabel
            isOverdue={isOverdue}
            text={
              dayCount === null
                ? t('coverage.noTrials')
                : t('coverage.lastTrial', { count: dayCount })
            }
          />
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="done-all"
          tone="success"
          title={t('coverage.goalsEmptyTitle')}
          message={t('coverage.goalsEmptyMessage', {
            count: OVERDUE_DAY_COUNT,
          })}
        />
      }
    />
  );
}
