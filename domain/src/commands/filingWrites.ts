import type { Filing } from '../models/filing';
import type { RecordReader, Records } from '../records/records';
import { deriveGoalStatus } from '../rules/goals';
import { createBlankGrade, deriveGradeStatus, hasMark } from '../rules/grades';

/** A filing before and after a write. `previous` is absent for a create, `next` for a delete. */
export interface FilingWrite {
  previous?: Filing;
  next?: Filing;
}

export async function findSubmissions(
  records: RecordReader,
  activityId: string,
  studentId: string,
): Promise<Filing[]> {
  const filings = await records.find('filings', 'activityId', activityId);
  return filings.filter(
    filing => filing.purpose === 'submission' && filing.studentId === studentId,
  );
}

function getSubmissionKey(filing: Filing | undefined): string | undefined {
  return filing?.purpose === 'submission'
    ? `${filing.activityId}/${filing.studentId}`
    : undefined;
}

async function recomputeEvidence(
  records: Records,
  evidenceId: string,
): Promise<void> {
  const [evidence, filings] = await Promise.all([
    records.get('evidence', evidenceId),
    records.find('filings', 'evidenceId', evidenceId),
  ]);
  const filed = filings.length > 0;
  if (evidence && evidence.filed !== filed)
    records.put('evidence', { ...evidence, filed });
}

async function recomputeGoal(records: Records, goalId: string): Promise<void> {
  const [goal, trials] = await Promise.all([
    records.get('goals', goalId),
    records.find('filings', 'goalIds', goalId),
  ]);
  const trialsMet = trials.filter(trial => trial.trialMet).length;
  if (!goal || goal.trialsMet === trialsMet) return;
  records.put('goals', {
    ...goal,
    trialsMet,
    status: deriveGoalStatus({ ...goal, trialsMet }),
  });
}

async function recomputeGrade(
  records: Records,
  { activityId, studentId }: Filing,
  addedSubmissionIds: Set<string>,
): Promise<void> {
  if (activityId === null) return;
  const blankGrade = createBlankGrade(activityId, studentId);
  const [storedGrade, submissions] = await Promise.all([
    records.get('grades', blankGrade.id),
    findSubmissions(records, activityId, studentId),
  ]);
  if (!storedGrade && submissions.length === 0) return;
  const grade = storedGrade ?? blankGrade;
  const newFilingIds = submissions
    .map(submission => submission.id)
    .filter(
      id =>
        hasMark(grade) &&
        (addedSubmissionIds.has(id) || grade.newFilingIds.includes(id)),
    )
    .sort();
  records.put('grades', {
    ...grade,
    newFilingIds,
    status: deriveGradeStatus(grade, submissions.length),
  });
}

/**
 * Stores `writes` and recomputes what is derived from filings, on both sides of
 * each write: `evidence.filed`, goal progress and grade status.
 */
export async function writeFilings(
  records: Records,
  writes: FilingWrite[],
): Promise<void> {
  const addedSubmissionIds = new Set<string>();
  for (const { previous, next } of writes) {
    if (next) records.put('filings', next);
    else if (previous) records.remove('filings', previous.id);
    if (next && getSubmissionKey(next) !== getSubmissionKey(previous))
      addedSubmissionIds.add(next.id);
  }

  const filings = writes
    .flatMap(({ previous, next }) => [previous, next])
    .filter(filing => filing !== undefined);
  const evidenceIds = new Set(filings.map(filing => filing.evidenceId));
  const goalIds = new Set(filings.flatMap(filing => filing.goalIds));
  const submissionsByGrade = new Map(
    filings
      .filter(filing => filing.purpose === 'submission')
      .map(filing => [getSubmissionKey(filing), filing]),
  );
  await Promise.all([
    ...Array.from(evidenceIds, id => recomputeEvidence(records, id)),
    ...Array.from(goalIds, id => recomputeGoal(records, id)),
    ...Array.from(submissionsByGrade.values(), filing =>
      recomputeGrade(records, filing, addedSubmissionIds),
    ),
  ]);
}

export function removeFilings(
  records: Records,
  filings: Filing[],
): Promise<void> {
  return writeFilings(
    records,
    filings.map(previous => ({ previous })),
  );
}
