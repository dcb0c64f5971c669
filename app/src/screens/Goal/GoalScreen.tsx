import { formatStudentName, type Goal } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { TrialChart } from '@/components/charts';
import { AsideList, Column, Row } from '@/components/layouts';
import { MonoLabel } from '@/components/texts';
import {
  ActionMenu,
  Button,
  Card,
  IconButton,
  Notice,
  type MenuAction,
} from '@/components/ui';
import { useFilings } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useDailyTallies } from '@/hooks/students/trials';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { FilingRow } from '@/screens/shared/filings/FilingRow';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { CopyGoalDialog } from './components/CopyGoalDialog';
import { GoalSummary } from './components/GoalSummary';
import { useExportTrialsAction } from './useExportTrialsAction';
import { useGoalActions } from './useGoalActions';

interface GoalDetailsProps {
  goal: Goal;
  classId: string | undefined;
}

function GoalDetails({ goal, classId }: GoalDetailsProps): ReactElement {
  const { id: goalId, studentId } = goal;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const student = useRecord('students', studentId);
  const trials = useFilings('goalIds', goalId);
  const tallies = useDailyTallies(goalId);
  const { closeAction, reopenAction, deleteAction } = useGoalActions(goal);
  const exportAction = useExportTrialsAction(goal);
  const [isCopyDialogOpen, setIsCopyDialogOpen] = useState(false);
  const isClosed = goal.status === 'closed';
  const trialCount = sumBy(tallies, tally => tally.trialCount);
  const profileAction: MenuAction = {
    icon: 'person-outline',
    label: t('goals.openProfile'),
    onPress: () =>
      navigation.navigate('StudentProfile', { studentId, classId }),
  };
  const copyAction: MenuAction = {
    icon: 'content-copy',
    label: t('goals.copy'),
    onPress: () => setIsCopyDialogOpen(true),
  };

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
            actions={[
              profileAction,
              copyAction,
              exportAction,
              isClosed ? reopenAction : closeAction,
              deleteAction,
            ]}
          />
        </>
      }
      footer={
        !isClosed && (
          <Row gap="md">
            <StudentCaptureButton
              studentId={studentId}
              goalId={goalId}
              classId={classId}
            />
            <Button
              grow
              icon="rule"
              label={t('trials.record')}
              onPress={() =>
                navigation.navigate('RecordTrials', {
                  goalIds: [goalId],
                  classId,
                })
              }
            />
          </Row>
        )
      }>
      <AsideList
        data={trials}
        keyExtractor={({ filing }) => filing.id}
        renderItem={({ item }) => (
          <FilingRow details={item} showGoals={false} />
        )}
        aside={
          <Column gap="sm">
            {isClosed && (
              <Notice
                icon="lock-outline"
                message={t('goals.closedNotice')}
                actions={[reopenAction]}
              />
            )}
            <GoalSummary goal={goal} />
            {trialCount > 0 && (
              <Card>
                <TrialChart tallies={tallies} />
              </Card>
            )}
          </Column>
        }
        header={
          trialCount > 0 ? (
            <MonoLabel role="heading" aria-level={2}>
              {t('goals.trialCount', { count: trialCount })}
            </MonoLabel>
          ) : null
        }
        empty={
          <RecordsEmptyState
            icon="flag"
            title={t('goals.noTrialsTitle')}
            message={isClosed ? undefined : t('goals.noTrialsMessage')}
          />
        }
      />
      {isCopyDialogOpen && (
        <CopyGoalDialog
          goal={goal}
          classId={classId ?? student?.classIds[0]}
          onClose={() => setIsCopyDialogOpen(false)}
        />
      )}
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
