import type { Activity, FilingPurpose } from '@noticebook/domain';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { buildFormValues, type FilingFormValues } from './filingFormValues';
import type { FilingTarget } from '../capture/filingTarget';

export function getDefaultPurpose(
  activity: Activity | undefined,
): FilingPurpose {
  return activity?.type === 'assignment' ? 'submission' : 'artifact';
}

/** Preselects where the capture was started. Deleted records are left out. */
export function buildTargetValues(
  records: WorkspaceRecords,
  target: FilingTarget,
  trialMet?: boolean,
): FilingFormValues {
  const goal = target.goalId ? records.get('goals', target.goalId) : undefined;
  if (goal)
    return buildFormValues(records, [
      {
        studentId: goal.studentId,
        purpose: 'goalTrial',
        goalIds: [goal.id],
        trialMet,
      },
    ]);
  const activity = target.activityId
    ? records.get('activities', target.activityId)
    : undefined;
  return buildFormValues(records, [
    {
      studentId: target.studentId,
      activityId: activity?.id,
      purpose: getDefaultPurpose(activity),
    },
  ]);
}
