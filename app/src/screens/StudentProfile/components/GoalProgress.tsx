import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { Button, ListRow, StatusDisc } from '@/components/ui';
import { useStudentGoals } from '@/hooks/students/goals';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { GoalRow } from '@/screens/shared/goals/GoalRow';
import { RecordTrialsButton } from '@/screens/shared/goals/RecordTrialsButton';

const MAX_GOAL_COUNT = 5;

interface GoalProgressProps {
  studentId: string;
  classId: string | undefined;
  onShowAll(): void;
}

export function GoalProgress({
  studentId,
  classId,
  onShowAll,
}: GoalProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goals = useStudentGoals(studentId);
  const visibleGoals = goals
    .filter(goal => goal.status !== 'closed')
    .slice(0, MAX_GOAL_COUNT);
  return (
    <Section title={t('profile.goalProgress')}>
      <RecordTrialsButton goals={goals} classId={classId} />
      {visibleGoals.map(goal => (
        <GoalRow key={goal.id} goal={goal} classId={classId} />
      ))}
      {visibleGoals.length === 0 && (
        <ListRow
          leading={<StatusDisc icon="flag" />}
          title={t('profile.noOpenGoals')}
          actions={
            <Button
              variant="tertiary"
              size="medium"
              label={t('common.add')}
              aria-label={t('goals.add')}
              onPress={() => navigation.navigate('GoalEditor', { studentId })}
            />
          }
        />
      )}
      {goals.length > visibleGoals.length && (
        <Button
          variant="tertiary"
          size="medium"
          label={t('profile.allGoals', { total: goals.length })}
          onPress={onShowAll}
        />
      )}
    </Section>
  );
}
