import {
  calculateAverageScore,
  hasMark,
  type GradeContext,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Row, SectionedList } from '@/components/layouts';
import { Caption, MonoLabel, useFormatters } from '@/components/texts';
import { Badge, EmptyState, ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useStudentGrades, type ClassGrades } from '@/hooks/students/profile';
import { useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import {
  GradeBadges,
  GradeDisc,
  GradeScore,
} from '@/screens/shared/assessment/GradeLabels';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { useClassLabel } from '@/screens/shared/classes/useClassLabel';
import type { ProfileTabProps } from './profileTabProps';

function ClassHeading({
  schoolClass,
  isEnrolled,
  grades,
}: ClassGrades): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatClassLabel = useClassLabel();
  const average = calculateAverageScore(grades);
  return (
    <Row wrap justify="space-between">
      <MonoLabel role="heading" aria-level={2}>
        {formatClassLabel([schoolClass])}
      </MonoLabel>
      <Row wrap style={{ flexShrink: 1 }}>
        {!isEnrolled && <Badge label={t('grading.unenrolled')} />}
        {average && (
          <Caption strong>
            {t('profile.classAverage', {
              percent: formatPercent(average.ratio),
            })}
          </Caption>
        )}
      </Row>
    </Row>
  );
}

function GradeRow(context: GradeContext): ReactElement {
  const navigation = useStackNavigation();
  const { isSpaceLimited } = useWindowLayout();
  const { grade, activity } = context;
  const { activityId, studentId, feedback } = grade;
  return (
    <ListRow
      leading={!isSpaceLimited && <GradeDisc grade={grade} />}
      title={activity.title}
      titleLines={2}
      trailing={
        !isSpaceLimited && hasMark(grade) && <GradeScore {...context} />
      }
      onPress={() => navigation.navigate('Grading', { activityId, studentId })}>
      <Row wrap gap="xs">
        {isSpaceLimited && <GradeScore {...context} />}
        <GradeBadges grade={grade} activity={activity} />
      </Row>
      {feedback !== null && <Caption numberOfLines={2}>{feedback}</Caption>}
    </ListRow>
  );
}

export function GradesTab({ student }: ProfileTabProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const gradesByClass = useStudentGrades(student.id);
  // Before the grades have loaded, every activity would show as not submitted.
  const isLoaded = useHasAllRecords();
  if (!isLoaded) return <RecordsLoading />;
  return (
    <SectionedList
      columnCount={isWide ? 2 : 1}
      sections={gradesByClass.map(classGrades => ({
        key: classGrades.schoolClass.id,
        heading: <ClassHeading {...classGrades} />,
        items: classGrades.grades,
      }))}
      keyExtractor={({ grade }) => grade.id}
      renderItem={context => <GradeRow {...context} />}
      empty={
        <EmptyState
          icon="grading"
          title={t('profile.noGradesTitle')}
          message={t('profile.noGradesMessage')}
        />
      }
    />
  );
}
