import type {
  Activity,
  Evidence,
  Filing,
  Goal,
  IndexedField,
  Student,
} from '@noticebook/domain';
import {
  compareNewestFirst,
  type WorkspaceRecords,
} from '@/services/store/workspaceRecords';
import { useRecords } from './workspace';

/** A filing with the records that it references. */
export interface FilingDetails {
  filing: Filing;
  evidence: Evidence;
  student: Student;
  activity: Activity | undefined;
  goals: Goal[];
}

/** Newest capture first. */
export function joinFilings(
  records: WorkspaceRecords,
  filings: Filing[],
): FilingDetails[] {
  return filings
    .flatMap(filing => {
      const evidence = records.get('evidence', filing.evidenceId);
      const student = records.get('students', filing.studentId);
      if (!evidence || !student) return [];
      const activity = filing.activityId
        ? records.get('activities', filing.activityId)
        : undefined;
      const goals = filing.goalIds.flatMap(
        id => records.get('goals', id) ?? [],
      );
      return [{ filing, evidence, student, activity, goals }];
    })
    .sort(
      (first, second) =>
        compareNewestFirst(first.evidence, second.evidence) ||
        (first.filing.id < second.filing.id ? -1 : 1),
    );
}

/** The filings whose `field` references `id`, newest capture first. */
export function useFilings(
  field: IndexedField<'filings'>,
  id: string,
): FilingDetails[] {
  return useRecords(['filings', field, id], records =>
    joinFilings(records, records.find('filings', field, id)),
  );
}
