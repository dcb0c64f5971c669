import type { Goal, GoalStatus } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ProgressRing } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

const statusStyles = {
  active: { tone: 'primary', icon: 'flag' },
  met: { tone: 'success', icon: 'check' },
  closed: { tone: 'neutral', icon: 'lock-outline' },
} as const;

/** "2 met · target 5" */
export function useGoalProgressLabel(goal: Goal): string {
  const { t } = useTranslation();
  return t('filing.goalProgress', {
    met: goal.trialsMet,
    target: goal.targetTrials,
  });
}

/** The number of characters that fit inside a ring. */
const MAX_RING_TEXT_LENGTH = 5;

interface GoalRingProps {
  goal: Goal;
  size: 'small' | 'medium';
}

/** Decorative: state the progress in adjacent text as well. */
export function GoalRing({ goal, size }: GoalRingProps): ReactElement {
  const label = useGoalProgressLabel(goal);
  const fraction = `${goal.trialsMet}/${goal.targetTrials}`;
  return (
    <View aria-hidden>
      <ProgressRing
        size={size}
        tone={statusStyles[goal.status].tone}
        label={label}
        value={goal.trialsMet}
        max={goal.targetTrials}
        text={
          fraction.length <= MAX_RING_TEXT_LENGTH
            ? fraction
            : String(goal.trialsMet)
        }
      />
    </View>
  );
}

export function GoalStatusBadge({
  status,
}: {
  status: GoalStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...statusStyles[status]} label={t(`goals.statuses.${status}`)} />
  );
}
