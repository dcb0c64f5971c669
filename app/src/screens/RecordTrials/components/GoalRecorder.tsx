import { formatStudentName, tallyTrials } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '@/components/layouts';
import { Caption, Heading } from '@/components/texts';
import { Card, ChipGroup } from '@/components/ui';
import { usePromptLevel, type GoalTrials } from '@/hooks/students/trials';
import { useTranslation } from '@/locales/useTranslation';
import {
  AccuracyRing,
  usePromptLevelOptions,
} from '@/screens/shared/goals/TrialLabels';
import type { TrialRecorder } from '../useTrialRecorder';
import { LiveTally } from './LiveTally';
import { RecentTrials } from './RecentTrials';
import { RecorderPage } from './RecorderPage';
import { ResultButtons } from './ResultButtons';
import { TargetProgress } from './TargetProgress';

/** Window heights, at the default text size, below which each part would push the prompt levels out of view. */
const MIN_RING_WINDOW_HEIGHT = 840;
const MIN_DESCRIPTION_WINDOW_HEIGHT = 700;
const MIN_LARGE_BUTTON_WINDOW_HEIGHT = 600;

/** A sitting on one goal, with its buttons pinned in thumb reach. */
export function GoalRecorder({
  goal,
  student,
  trials,
  recorder,
}: GoalTrials & { recorder: TrialRecorder }): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(1, fontScale);
  const promptLevelOptions = usePromptLevelOptions();
  const [promptLevel, setPromptLevel] = usePromptLevel(goal.id);
  const tally = tallyTrials(trials);
  return (
    <RecorderPage
      recorder={recorder}
      width="form"
      subtitle={formatStudentName(student)}
      footer={
        <ResultButtons
          size={
            scaledHeight < MIN_LARGE_BUTTON_WINDOW_HEIGHT ? 'medium' : 'large'
          }
          onPress={isMet => recorder.recordTrial(goal, isMet, promptLevel)}
        />
      }>
      <Card style={{ flexGrow: 1, justifyContent: 'space-between' }}>
        <Column gap="sm">
          <Heading
            size="small"
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={1.5}>
            {goal.title}
          </Heading>
          {scaledHeight >= MIN_DESCRIPTION_WINDOW_HEIGHT && goal.description ? (
            <Caption align="center" numberOfLines={2}>
              {goal.description}
            </Caption>
          ) : null}
          <TargetProgress goal={goal} />
        </Column>
        <Column align="center" gap="sm">
          {scaledHeight >= MIN_RING_WINDOW_HEIGHT && (
            <AccuracyRing tally={tally} size="medium" />
          )}
          <LiveTally tally={tally} variant="title" />
        </Column>
        <RecentTrials trials={trials} />
      </Card>
      <ChipGroup
        label={t('trials.promptLevel')}
        options={promptLevelOptions}
        value={promptLevel}
        onChange={setPromptLevel}
      />
    </RecorderPage>
  );
}
