import groupBy from 'lodash/groupBy.js';
import type { Filing } from '../models/filing';
import type { Grade } from '../models/grade';
import type { RecordReader, Records } from '../records/records';
import { deriveGoalStatus } from '../rules/goals';
import { createBlankGrade, deriveGradeStatus, hasMark } from '../rules/grades';

/** A filing before and after a write. `previous` is absent for a create, `next` for a delete. */
export interface FilingWrite {
  previous?: Filing;
  next?: Filing;
}

function isSubmission(filing: Filing): boolean {
  return filing.purpose === 'submission';
}

/** The activity's submissions by student id. */
export async function findSubmissions(
  records: RecordReader,
  activityId: string,
): Promise<Record<string, Filing[]>> {
  const filings = await records.find('filings', 'activityId', activityId);
  return groupBy(filings.filter(isSubmission), 'studentId');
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
  blankGrade: Grade,
  submissions: Filing[],
  addedSubmissionIds: Set<string>,
): Promise<void> {
  const storedGrade = await records.get('grades', blankGrade.id);
  if (!storedGrade && submissions.length === 0) return;
  const grade = storedGrade ?? blankGrade;
  const previousNewIds = new Set(grade.newFilingIds);
  const newFilingIds = submissions
    .map(submission => submission.id)
    .filter(id => addedSubmissionIds.has(id) || previousNewIds.has(id))
    .sort();
  records.put('grades', {
    ...grade,
    newFilingIds: hasMark(grade) ? newFilingIds : [],
    status: deriveGradeStatus(grade, submissions.length),
  });
}

/** Recomputes the grade of each student in `writtenSubmissions`, reading the activity's filings once. */
async function recomputeActivityGrades(
  records: Records,
  activityId: string,
  writtenSubmissions: Filing[],
  addedSubmissionIds: Set<string>,
): Promise<void> {
  const submissionsByStudent = await findSubmissions(records, activityId);
  const studentIds = new Set(
    writtenSubmissions.map(filing => filing.studentId),
  );
  await Promise.all(
    Array.from(studentIds, studentId =>
      recomputeGrade(
        records,
        createBlankGrade(activityId, studentId),
        submissionsByStudent[studentId] ?? [],
        addedSubmissionIds,
      ),
    ),
  );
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
  const submissionsByActivity = groupBy(
    filings.filter(isSubmission),
    'activityId',
  );
  await Promise.all([
    ...Array.from(evidenceIds, id => recomputeEvidence(records, id)),
    ...Array.from(goalIds, id => recomputeGoal(records, id)),
    ...Object.entries(submissionsByActivity).map(([activityId, submissions]) =>
      recomputeActivityGrades(
        records,
        activityId,
        submissions,
        addedSubmissionIds,
      ),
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
