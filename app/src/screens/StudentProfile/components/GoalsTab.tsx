import type { ReactElement } from 'react';
import { List, Section } from '@/components/layouts';
import { EmptyState, type Action } from '@/components/ui';
import { useStudentGoals } from '@/hooks/students/goals';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { GoalRow } from '@/screens/shared/goals/GoalRow';
import { RecordTrialsButton } from '@/screens/shared/goals/RecordTrialsButton';
import type { ProfileTabProps } from './profileTabProps';

export function GoalsTab({ student, classId }: ProfileTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const goals = useStudentGoals(student.id);
  const addAction: Action = {
    label: t('goals.add'),
    icon: 'add',
    onPress: () => navigation.navigate('GoalEditor', { studentId: student.id }),
  };
  return (
    <List
      layout="grid"
      columnCount={isWide ? 2 : 1}
      gap="sm"
      data={goals}
      keyExtractor={goal => goal.id}
      renderItem={({ item }) => <GoalRow goal={item} classId={classId} />}
      header={
        goals.length > 0 ? (
          <Section
            title={t('goals.count', { count: goals.length })}
            action={addAction}>
            <RecordTrialsButton goals={goals} classId={classId} />
          </Section>
        ) : null
      }
      empty={
        <EmptyState
          icon="flag"
          title={t('goals.emptyTitle')}
          message={t('goals.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
