import { formatStudentName, type Goal } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, List } from '@/components/layouts';
import { MonoLabel } from '@/components/texts';
import { ActionMenu, EmptyState, IconButton, Notice } from '@/components/ui';
import { useFilings } from '@/hooks/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness, useRecord } from '@/hooks/workspace';
import { useWindowLayout } from '@/themes';
import { CaptureButton } from '../shared/CaptureButton';
import { FilingRow } from '../shared/FilingRow';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { RecordsLoading } from '../shared/RecordsLoading';
import { WorkspaceScreen } from '../shared/WorkspaceScreen';
import { GoalSummary } from './components/GoalSummary';
import { useGoalActions } from './useGoalActions';

interface GoalDetailsProps {
  goal: Goal;
  classId: string | undefined;
}

function GoalDetails({ goal, classId }: GoalDetailsProps): ReactElement {
  const { id: goalId, studentId } = goal;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const student = useRecord('students', studentId);
  const trials = useFilings('goalIds', goalId);
  const isLoaded = useCompleteness() === 'all';
  const { closeAction, reopenAction, deleteAction } = useGoalActions(
    goal,
    trials.map(({ filing }) => filing.id),
  );
  const isClosed = goal.status === 'closed';

  return (
    <WorkspaceScreen
      title={t('goals.screenTitle')}
      subtitle={student && formatStudentName(student)}
      recordIds={[goalId]}
      scroll={false}
      headerActions={
        <>
          <IconButton
            icon="edit"
            label={t('goals.edit')}
            onPress={() => navigation.navigate('GoalEditor', { goalId })}
          />
          <ActionMenu
            actions={[isClosed ? reopenAction : closeAction, deleteAction]}
          />
        </>
      }
      floatingAction={
        !isClosed && (
          <CaptureButton
            studentId={studentId}
            goalId={goalId}
            classId={classId}
          />
        )
      }>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap="sm"
        data={trials}
        keyExtractor={({ filing }) => filing.id}
        renderItem={({ item }) => (
          <FilingRow details={item} showGoals={false} />
        )}
        header={
          <Column gap="xl">
            {isClosed && (
              <Notice
                icon="lock-outline"
                message={t('goals.closedNotice')}
                actions={[reopenAction]}
              />
            )}
            <GoalSummary goal={goal} />
            {trials.length > 0 && (
              <MonoLabel role="heading" aria-level={2}>
                {t('goals.trialCount', { count: trials.length })}
              </MonoLabel>
            )}
          </Column>
        }
        empty={
          isLoaded ? (
            <EmptyState
              icon="flag"
              title={t('goals.noTrialsTitle')}
              message={isClosed ? undefined : t('goals.noTrialsMessage')}
            />
          ) : (
            <RecordsLoading />
          )
        }
      />
    </WorkspaceScreen>
  );
}

type GoalScreenProps = StaticScreenProps<{
  goalId: string;
  /** The class that the goal was opened from. */
  classId?: string;
}>;

export function GoalScreen({ route }: GoalScreenProps): ReactElement {
  const { t } = useTranslation();
  const goal = useRecord('goals', route.params.goalId);
  if (!goal) return <MissingRecordScreen title={t('goals.screenTitle')} />;
  return <GoalDetails goal={goal} classId={route.params.classId} />;
}
