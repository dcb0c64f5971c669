import { formatStudentName } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CardGrid, useItemsAboveFoldFirst } from '@/components/layouts';
import { useWakeLock } from '@/hooks/capture/capture';
import { useSittingGoals } from '@/hooks/students/trials';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { GoalCard } from './components/GoalCard';
import { GoalRecorder } from './components/GoalRecorder';
import { RecorderPage } from './components/RecorderPage';
import { useTrialRecorder } from './useTrialRecorder';

const VISIBLE_CARD_COUNT = 6;

type RecordTrialsScreenProps = StaticScreenProps<{
  goalIds: string[];
  /** The class that the trials are filed in. */
  classId?: string;
}>;

export function RecordTrialsScreen({
  route,
}: RecordTrialsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { columnCount } = useWindowLayout();
  const schoolClass = useRecord('classes', route.params.classId);
  const recorder = useTrialRecorder(schoolClass?.id);
  const goals = useSittingGoals(recorder.evidenceId, route.params.goalIds);
  const mountedGoals = useItemsAboveFoldFirst(goals, VISIBLE_CARD_COUNT);
  useWakeLock();

  const [firstGoal] = goals;
  if (!firstGoal) return <MissingRecordScreen title={t('trials.record')} />;
  if (goals.length === 1)
    return (
      <GoalRecorder
        key={firstGoal.goal.id}
        {...firstGoal}
        recorder={recorder}
      />
    );

  const isGroup = goals.some(
    ({ student }) => student.id !== firstGoal.student.id,
  );
  return (
    <RecorderPage
      recorder={recorder}
      subtitle={
        isGroup ? schoolClass?.name : formatStudentName(firstGoal.student)
      }>
      <CardGrid gap="md" columnCount={Math.min(columnCount, goals.length)}>
        {mountedGoals.map(goalTrials => (
          <GoalCard
            key={goalTrials.goal.id}
            {...goalTrials}
            showStudent={isGroup}
            onRecord={recorder.recordTrial}
          />
        ))}
      </CardGrid>
    </RecorderPage>
  );
}
