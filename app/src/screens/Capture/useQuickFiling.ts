import type { Activity, Goal, Student } from '@noticebook/domain';
import { useRef } from 'react';
import { useRecord, useWorkspace } from '@/hooks/workspace';
import { buildTargetValues } from '../shared/filingForm/targetValues';
import { useSaveFilings } from '../shared/filingForm/useSaveFilings';
import type { FilingTarget } from '@/screens/shared/capture/filingTarget';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

export interface QuickFiling {
  student: Student;
  activity: Activity | undefined;
  goal: Goal | undefined;
  /** Succeeds at most once, and shows a failure in a toast. A `goal` requires `trialMet`. */
  fileEvidence(evidenceId: string, trialMet?: boolean): Promise<void>;
  /** True from the start of `fileEvidence`, unless it fails. */
  isFiled(): boolean;
}

/** Files to `target` without the form. Undefined unless the target has a student. */
export function useQuickFiling(
  target: FilingTarget,
  onFiled: () => void,
): QuickFiling | undefined {
  const { store } = useWorkspace();
  const saveFilings = useSaveFilings();
  const runAction = useRunAction();
  const student = useRecord('students', target.studentId);
  const schoolClass = useRecord('classes', target.classId);
  const activity = useRecord('activities', target.activityId);
  const goal = useRecord('goals', target.goalId);
  const isFiledRef = useRef(false);

  async function fileEvidence(
    evidenceId: string,
    trialMet?: boolean,
  ): Promise<void> {
    if (isFiledRef.current) return;
    isFiledRef.current = true;
    try {
      await saveFilings({
        evidenceIds: [evidenceId],
        values: buildTargetValues(store.records, target, trialMet),
        classId: schoolClass?.id,
      });
    } catch (error) {
      isFiledRef.current = false;
      throw error;
    }
    onFiled();
  }

  return (
    student && {
      student,
      activity,
      goal,
      fileEvidence: (evidenceId, trialMet) =>
        runAction(() => fileEvidence(evidenceId, trialMet)),
      isFiled: () => isFiledRef.current,
    }
  );
}
