import { useState, type ReactElement } from 'react';
import { List, Section } from '@/components/layouts';
import { EmptyState, type Action } from '@/components/ui';
import { useClassGoals } from '@/hooks/students/goals';
import { useStackNavigation } from '@/hooks/navigation';
import { useRoster } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { RecordTrialsButton } from '@/screens/shared/goals/RecordTrialsButton';
import { StudentGoalsCard } from './StudentGoalsCard';
import { TrialGroupDialog } from './TrialGroupDialog';

export function GoalsTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const goalsByStudent = useClassGoals(classId);
  const [isChoosingGoals, setIsChoosingGoals] = useState(false);
  const hasStudents = useRoster(classId).length > 0;
  const classGoals = goalsByStudent.flatMap(({ goals }) => goals);
  const addGoalAction: Action = {
    label: t('goals.add'),
    icon: 'add',
    onPress: () => navigation.navigate('GoalEditor', { classId }),
  };
  const addStudentAction: Action = {
    label: t('students.add'),
    icon: 'person-add-alt',
    onPress: () => navigation.navigate('StudentEditor', { classId }),
  };

  function startSitting(goalIds: string[]): void {
    setIsChoosingGoals(false);
    navigation.navigate('RecordTrials', { goalIds, classId });
  }

  return (
    <>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap="md"
        data={goalsByStudent}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => (
          <StudentGoalsCard {...item} classId={classId} />
        )}
        header={
          classGoals.length > 0 ? (
            <Section
              title={t('goals.count', { count: classGoals.length })}
              action={addGoalAction}>
              <RecordTrialsButton
                goals={classGoals}
                classId={classId}
                onChooseGoals={() => setIsChoosingGoals(true)}
              />
            </Section>
          ) : null
        }
        empty={
          <EmptyState
            icon="flag"
            title={t('goals.emptyTitle')}
            message={
              hasStudents
                ? t('goals.emptyMessage')
                : t('goals.noStudentsMessage')
            }
            action={hasStudents ? addGoalAction : addStudentAction}
          />
        }
      />
      {isChoosingGoals && (
        <TrialGroupDialog
          goalsByStudent={goalsByStudent}
          onStart={startSitting}
          onClose={() => setIsChoosingGoals(false)}
        />
      )}
    </>
  );
}
