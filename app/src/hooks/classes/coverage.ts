import {
  listOverdueStudents,
  measureClassCoverage,
  type ClassCoverage,
  type OverdueStudent,
} from '@/services/store/coverage';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useStartOfToday } from '../platform/clock';
import { useHasAllRecords, useRecords } from '../workspace';

/** Undefined until the filings have loaded. A covered screen is not recomputed, so it slows no save. */
function useCoverageQuery<Result>(
  key: readonly unknown[],
  select: (records: WorkspaceRecords, today: number) => Result,
): Result | undefined {
  const today = useStartOfToday();
  const isLoaded = useHasAllRecords();
  return useRecords(
    [...key, today, isLoaded],
    records => (isLoaded ? select(records, today) : undefined),
    { isExpensive: true },
  );
}

export function useClassCoverage(
  classId: string,
  weekCount = 0,
): ClassCoverage | undefined {
  return useCoverageQuery(
    ['classCoverage', classId, weekCount],
    (records, today) => {
      const schoolClass = records.get('classes', classId);
      return (
        schoolClass &&
        measureClassCoverage(records, schoolClass, today, weekCount)
      );
    },
  );
}

export function useMostOverdueStudents(
  limit: number,
): OverdueStudent[] | undefined {
  return useCoverageQuery(['mostOverdueStudents', limit], (records, today) =>
    listOverdueStudents(records, today).slice(0, limit),
  );
}
