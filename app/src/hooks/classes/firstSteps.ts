import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { listClasses } from './classes';
import { useHasAllRecords, useRecords } from '../workspace';

export const FIRST_STEPS = ['class', 'students', 'capture', 'file'] as const;

/** A step that follows the first class, with the record that it works on. */
export type NextStep =
  | { name: 'students'; classId: string }
  | { name: 'capture' }
  | { name: 'file'; evidenceId: string };

/** True once the teacher has filed evidence, archived a class or saved a grade. */
function hasFinishedSetup(records: WorkspaceRecords): boolean {
  return (
    records.count('evidence', 'filed', true) > 0 ||
    records.count('classes', 'archived', true) > 0 ||
    records
      .list('activities')
      .some(({ id }) => records.count('grades', 'activityId', id) > 0)
  );
}

function findNextStep(records: WorkspaceRecords): NextStep | undefined {
  if (hasFinishedSetup(records)) return undefined;
  const classes = listClasses(records, false);
  if (!classes[0]) return undefined;
  if (
    classes.every(({ id }) => records.count('students', 'classIds', id) === 0)
  )
    return { name: 'students', classId: classes[0].id };
  const [newestEvidence] = records.iterateEvidenceNewestFirst();
  return newestEvidence
    ? { name: 'file', evidenceId: newestEvidence.id }
    : { name: 'capture' };
}

/** Undefined before the first class, after the setup, and until all records have loaded. */
export function useNextStep(): NextStep | undefined {
  const isLoaded = useHasAllRecords();
  return useRecords(['nextStep', isLoaded], records =>
    isLoaded ? findNextStep(records) : undefined,
  );
}
