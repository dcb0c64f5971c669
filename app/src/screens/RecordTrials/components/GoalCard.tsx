import { formatStudentName, tallyTrials } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Caption, Heading } from '@/components/texts';
import { Card, Chip } from '@/components/ui';
import { usePromptLevel, type GoalTrials } from '@/hooks/students/trials';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { OptionDialog } from '@/screens/shared/editors/OptionDialog';
import { GoalRing } from '@/screens/shared/goals/GoalLabels';
import { usePromptLevelOptions } from '@/screens/shared/goals/TrialLabels';
import type { RecordTrial } from '../useTrialRecorder';
import { LiveTally } from './LiveTally';
import { ResultButtons } from './ResultButtons';

interface GoalCardProps extends GoalTrials {
  showStudent: boolean;
  onRecord: RecordTrial;
}

/** One of a sitting's several goals. It has its own buttons, so taking turns costs no extra tap. */
export function GoalCard({
  goal,
  student,
  trials,
  showStudent,
  onRecord,
}: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  const promptLevelOptions = usePromptLevelOptions();
  const [promptLevel, setPromptLevel] = usePromptLevel(goal.id);
  const [isChoosingLevel, setIsChoosingLevel] = useState(false);
  const name = formatStudentName(student);
  const subject = { name, goal: goal.title };
  const level = t(`trials.promptLevels.${promptLevel}`);
  return (
    <Card padding="md" gap="sm">
      <Row gap="md" style={{ flexGrow: 1 }}>
        <Column grow gap="none">
          <Heading size="small" numberOfLines={showStudent ? 2 : 3}>
            {showStudent ? name : goal.title}
          </Heading>
          {showStudent && <Caption numberOfLines={2}>{goal.title}</Caption>}
        </Column>
        <GoalRing goal={goal} size="small" />
      </Row>
      <Row
        justify="space-between"
        style={isSpaceLimited && { flexDirection: 'column' }}>
        <Chip
          label={level}
          aria-label={t('trials.promptLevelFor', { ...subject, level })}
          trailingIcon="expand-more"
          onPress={() => setIsChoosingLevel(true)}
        />
        <LiveTally tally={tallyTrials(trials)} variant="subheading" />
      </Row>
      <ResultButtons
        size="medium"
        subject={subject}
        onPress={isMet => onRecord(goal, isMet, promptLevel)}
      />
      {isChoosingLevel && (
        <OptionDialog
          title={t('trials.promptLevel')}
          options={promptLevelOptions}
          value={promptLevel}
          onChange={value => setPromptLevel(value ?? promptLevel)}
          onClose={() => setIsChoosingLevel(false)}
        />
      )}
    </Card>
  );
}
