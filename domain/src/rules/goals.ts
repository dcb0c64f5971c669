import type { Goal, GoalStatus } from '../models/goal';

export function deriveGoalStatus(
  goal: Pick<Goal, 'status' | 'trialsMet' | 'targetTrials'>,
): GoalStatus {
  if (goal.status === 'closed') return 'closed';
  return goal.trialsMet >= goal.targetTrials ? 'met' : 'active';
}
