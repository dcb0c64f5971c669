import type { Goal } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { ProgressBar } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useGoalProgressLabel } from '@/screens/shared/goals/GoalLabels';

/** A goal's progress over all sittings. Its height is constant, so that no button moves between taps. */
export function TargetProgress({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const progressLabel = useGoalProgressLabel(goal);
  const isMet = goal.status === 'met';
  return (
    <Column gap="xs">
      <ProgressBar
        label={t('profile.goalProgress')}
        tone={isMet ? 'success' : 'primary'}
        value={goal.trialsMet}
        max={goal.targetTrials}
      />
      <Caption
        strong={isMet}
        tone={isMet ? 'success' : 'secondary'}
        align="center"
        numberOfLines={1}>
        {isMet ? t('trials.goalMet') : progressLabel}
      </Caption>
    </Column>
  );
}
