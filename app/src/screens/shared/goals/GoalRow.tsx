import type { Goal } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { ListRow } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { GoalRing, GoalStatusBadge, useGoalProgressLabel } from './GoalLabels';
import { SyncBadge } from '../changes/SyncBadge';

interface GoalRowProps {
  goal: Goal;
  /** The class that trials captured from the goal are filed in. */
  classId: string | undefined;
  variant?: 'card' | 'plain';
}

/** A goal with its progress. Opens the goal. */
export function GoalRow({
  goal,
  classId,
  variant,
}: GoalRowProps): ReactElement {
  const navigation = useStackNavigation();
  const progressLabel = useGoalProgressLabel(goal);
  return (
    <ListRow
      variant={variant}
      leading={<GoalRing goal={goal} size="small" />}
      title={goal.title}
      titleLines={3}
      onPress={() => navigation.navigate('Goal', { goalId: goal.id, classId })}>
      <Row wrap gap="xs">
        <GoalStatusBadge status={goal.status} />
        <Caption>{progressLabel}</Caption>
        <SyncBadge recordId={goal.id} />
      </Row>
    </ListRow>
  );
}
