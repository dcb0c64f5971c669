import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import {
  buildFormValues,
  type FilingFormValues,
} from '../shared/filingForm/filingFormValues';
import type { FilingTarget } from '../shared/filingTarget';

/** Preselects where the capture was started. Deleted records are left out. */
export function buildTargetValues(
  records: WorkspaceRecords,
  target: FilingTarget,
): FilingFormValues {
  const goal = target.goalId ? records.get('goals', target.goalId) : undefined;
  if (goal)
    return buildFormValues(records, [
      { studentId: goal.studentId, purpose: 'goalTrial', goalIds: [goal.id] },
    ]);
  const activity = target.activityId
    ? records.get('activities', target.activityId)
    : undefined;
  return buildFormValues(records, [
    {
      studentId: target.studentId,
      activityId: activity?.id,
      purpose: activity?.type === 'assignment' ? 'submission' : 'artifact',
    },
  ]);
}
