import { tallyTrials } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import type { GoalTrials } from '@/hooks/students/trials';
import {
  AccuracyRing,
  useTallyLabel,
} from '@/screens/shared/goals/TrialLabels';

/** A goal's tally in the sitting. Opens the goal. */
export function GoalHeading({ goal, trials }: GoalTrials): ReactElement {
  const navigation = useStackNavigation();
  const tally = tallyTrials(trials);
  const tallyLabel = useTallyLabel(tally);
  return (
    <ListRow
      variant="plain"
      leading={<AccuracyRing tally={tally} size="medium" />}
      title={goal.title}
      titleLines={3}
      subtitle={tallyLabel}
      onPress={() =>
        navigation.navigate('Goal', {
          goalId: goal.id,
          classId: trials[0]?.classId ?? undefined,
        })
      }
    />
  );
}
