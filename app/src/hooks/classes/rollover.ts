import type { CommandInput } from '@noticebook/domain';
import sumBy from 'lodash/sumBy';
import { useServices } from '../session';
import { useCommand, useRecords, useWorkspace } from '../workspace';

type RolloverFields = Omit<CommandInput<'rollOverClass'>, 'id' | 'createdAt'>;

interface RolloverCounts {
  moduleCount: number;
  activityCount: number;
  studentCount: number;
}

/** The totals over `classIds`. */
export function useRolloverCounts(classIds: string[]): RolloverCounts {
  return useRecords(['rolloverCounts', ...classIds], records => ({
    moduleCount: sumBy(classIds, id => records.count('modules', 'classId', id)),
    activityCount: sumBy(classIds, id =>
      records.count('activities', 'classId', id),
    ),
    studentCount: sumBy(classIds, id =>
      records.count('students', 'classIds', id),
    ),
  }));
}

/** Returns a function that checks whether `term` has an active class with the name of `classId`. */
export function useIsInTerm(): (classId: string, term: string) => boolean {
  const { store } = useWorkspace();
  return (classId, term) => {
    const name = store.records.get('classes', classId)?.name;
    return store.records
      .find('classes', 'archived', false)
      .some(other => other.name === name && other.term === term);
  };
}

/** Returns a function that rolls a class over, and resolves to the function that undoes that. */
export function useRollOverClass(): (
  fields: RolloverFields,
) => Promise<() => Promise<void>> {
  const { generateId } = useServices();
  const rollOverClass = useCommand('rollOverClass');
  const deleteRollover = useCommand('deleteRollover');
  return async fields => {
    const id = generateId();
    await rollOverClass({ ...fields, id, createdAt: new Date().toISOString() });
    const unarchiveClassId = fields.archivePrevious ? fields.classId : null;
    return () => deleteRollover({ id, unarchiveClassId });
  };
}
