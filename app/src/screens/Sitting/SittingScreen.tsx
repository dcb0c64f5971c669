import {
  formatStudentName,
  type Evidence,
  type Filing,
  type Student,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import { SectionedList } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { ActionMenu, Button } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useStudentSitting, type GoalTrials } from '@/hooks/students/trials';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { EvidenceViewer } from '@/screens/shared/viewer/EvidenceViewer';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { GoalHeading } from './components/GoalHeading';
import { TrialDialog } from './components/TrialDialog';
import { TrialRow, type NumberedTrial } from './components/TrialRow';
import { useDeleteTrials } from './useDeleteTrials';

interface SittingDetailsProps {
  evidence: Evidence;
  student: Student;
  goals: GoalTrials[];
}

function SittingDetails({
  evidence,
  student,
  goals,
}: SittingDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { columnCount } = useWindowLayout();
  const navigation = useStackNavigation();
  const deleteTrials = useDeleteTrials(evidence);
  const [editedTrial, setEditedTrial] = useState<NumberedTrial>();
  const allTrials = uniqBy(
    goals.flatMap(({ trials }) => trials),
    trial => trial.id,
  );
  const hasNote = evidence.text !== null;

  function confirmAndDelete(trials: Filing[]): Promise<void> {
    setEditedTrial(undefined);
    return deleteTrials(trials, () => {
      if (trials.length === allTrials.length) navigation.goBack();
    });
  }

  return (
    <WorkspaceScreen
      title={formatStudentName(student)}
      subtitle={formatDateTime(evidence.capturedAt)}
      recordIds={[evidence, ...allTrials].map(({ id }) => id)}
      scroll={false}
      headerActions={
        <ActionMenu
          actions={[
            {
              icon: 'delete-outline',
              label: t('trials.deleteAll'),
              destructive: true,
              onPress: () => confirmAndDelete(allTrials),
            },
          ]}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon="edit-note"
          label={hasNote ? t('trials.editNote') : t('trials.addNote')}
          onPress={() =>
            navigation.navigate('EvidenceEditor', { evidenceId: evidence.id })
          }
        />
      }>
      <SectionedList
        columnCount={columnCount}
        header={hasNote ? <EvidenceViewer evidence={evidence} /> : null}
        sections={goals.map(goalTrials => ({
          key: goalTrials.goal.id,
          heading: <GoalHeading {...goalTrials} />,
          items: goalTrials.trials.map((trial, index) => ({
            trial,
            number: index + 1,
            goalId: goalTrials.goal.id,
          })),
        }))}
        keyExtractor={({ goalId, trial }) => `${goalId}/${trial.id}`}
        renderItem={item => (
          <TrialRow {...item} onPress={() => setEditedTrial(item)} />
        )}
      />
      {editedTrial && (
        <TrialDialog
          {...editedTrial}
          onDelete={() => confirmAndDelete([editedTrial.trial])}
          onClose={() => setEditedTrial(undefined)}
        />
      )}
    </WorkspaceScreen>
  );
}

/** One student's trials in a sitting, with its note. */
export function SittingScreen({
  route,
}: StaticScreenProps<{ evidenceId: string; studentId: string }>): ReactElement {
  const { t } = useTranslation();
  const { evidenceId, studentId } = route.params;
  const evidence = useRecord('evidence', evidenceId);
  const goals = useStudentSitting(evidenceId, studentId);
  const student = goals[0]?.student;
  if (!evidence || !student)
    return <MissingRecordScreen title={t('trials.title')} />;
  return <SittingDetails evidence={evidence} student={student} goals={goals} />;
}
