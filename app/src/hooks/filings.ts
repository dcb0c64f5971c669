import {
  compareStudents,
  type Activity,
  type Evidence,
  type Filing,
  type Goal,
  type IndexedField,
  type QualityMatrix,
  type Student,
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
  /** The matrix of the filing's rating. Undefined while it is unrated. */
  matrix: QualityMatrix | undefined;
}

function joinFiling(
  records: WorkspaceRecords,
  filing: Filing,
): FilingDetails | undefined {
  const { evidenceId, studentId, activityId, goalIds, matrixId } = filing;
  const evidence = records.get('evidence', evidenceId);
  const student = records.get('students', studentId);
  if (!evidence || !student) return undefined;
  return {
    filing,
    evidence,
    student,
    activity: activityId ? records.get('activities', activityId) : undefined,
    goals: goalIds.flatMap(id => records.get('goals', id) ?? []),
    matrix: matrixId ? records.get('matrices', matrixId) : undefined,
  };
}

/** Newest capture first, then by student. */
export function joinFilings(
  records: WorkspaceRecords,
  filings: Filing[],
): FilingDetails[] {
  return filings
    .flatMap(filing => joinFiling(records, filing) ?? [])
    .sort(
      (first, second) =>
        compareNewestFirst(first.evidence, second.evidence) ||
        compareStudents(first.student, second.student) ||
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

export function useFiling(id: string): FilingDetails | undefined {
  return useRecords(['filing', id], records => {
    const filing = records.get('filings', id);
    return filing && joinFiling(records, filing);
  });
}
