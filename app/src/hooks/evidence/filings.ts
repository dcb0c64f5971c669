import {
  compareStudents,
  isTrial,
  sortTrials,
  tallyTrials,
  type Activity,
  type Evidence,
  type Filing,
  type Goal,
  type IndexedField,
  type QualityMatrix,
  type Student,
  type TrialTally,
} from '@noticebook/domain';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import {
  compareNewestFirst,
  type WorkspaceRecords,
} from '@/services/store/workspaceRecords';
import { useRecords } from '../workspace';

/** A filing with the records that it references. */
export interface FilingDetails {
  filing: Filing;
  evidence: Evidence;
  student: Student;
  activity: Activity | undefined;
  goals: Goal[];
  /** The matrix of the filing's rating. Undefined while it is unrated. */
  matrix: QualityMatrix | undefined;
  /** Set if the item stands for a student's trials in a sitting. `filing` is then the last of them. */
  tally?: TrialTally;
}

function getGoals(records: WorkspaceRecords, ids: string[]): Goal[] {
  return ids.flatMap(id => records.get('goals', id) ?? []);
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
    goals: getGoals(records, goalIds),
    matrix: matrixId ? records.get('matrices', matrixId) : undefined,
  };
}

function joinSitting(
  records: WorkspaceRecords,
  trials: Filing[],
): FilingDetails | undefined {
  const sortedTrials = sortTrials(trials);
  const lastTrial = sortedTrials.at(-1);
  const details = lastTrial && joinFiling(records, lastTrial);
  const goalIds = uniq(sortedTrials.flatMap(trial => trial.goalIds));
  return (
    details && {
      ...details,
      goals: getGoals(records, goalIds),
      tally: tallyTrials(trials),
    }
  );
}

function compareFilings(first: FilingDetails, second: FilingDetails): number {
  return (
    compareNewestFirst(first.evidence, second.evidence) ||
    compareStudents(first.student, second.student) ||
    (first.filing.id < second.filing.id ? -1 : 1)
  );
}

/** Newest capture first, then by student. */
export function joinFilings(
  records: WorkspaceRecords,
  filings: Filing[],
): FilingDetails[] {
  return filings
    .flatMap(filing => joinFiling(records, filing) ?? [])
    .sort(compareFilings);
}

/** As `joinFilings`, but with one item for each student's trials in a sitting. */
export function joinFilingsBySitting(
  records: WorkspaceRecords,
  filings: Filing[],
): FilingDetails[] {
  const [sittingTrials, otherFilings] = partition(
    filings,
    filing =>
      isTrial(filing) && records.get('evidence', filing.evidenceId)?.sitting,
  );
  if (sittingTrials.length === 0) return joinFilings(records, filings);
  const sittings = Object.values(
    groupBy(sittingTrials, trial => trial.evidenceId),
  ).flatMap(trials => Object.values(groupBy(trials, trial => trial.studentId)));
  return [
    ...otherFilings.flatMap(filing => joinFiling(records, filing) ?? []),
    ...sittings.flatMap(trials => joinSitting(records, trials) ?? []),
  ].sort(compareFilings);
}

/** The filings and sittings whose `field` references `id`, newest capture first. */
export function useFilings(
  field: IndexedField<'filings'>,
  id: string,
): FilingDetails[] {
  return useRecords(['filings', field, id], records =>
    joinFilingsBySitting(records, records.find('filings', field, id)),
  );
}

export function useFiling(id: string): FilingDetails | undefined {
  return useRecords(['filing', id], records => {
    const filing = records.get('filings', id);
    return filing && joinFiling(records, filing);
  });
}
