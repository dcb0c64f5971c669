import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Filing } from '../../models/filing';
import type { Grade } from '../../models/grade';
import type { RecordReader, Records } from '../../records/records';
import {
  createBlankGrade,
  deriveGradeStatus,
  hasMark,
} from '../../rules/grades';

type Submission = Filing & { activityId: string };

function isSubmission(filing: Filing): filing is Submission {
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

function getGradeKey({ activityId, studentId }: Submission): string {
  return `${activityId}/${studentId}`;
}

function listIds(submissions: Submission[] = []): string[] {
  return submissions.map(({ id }) => id);
}

/** A submission is new evidence if it was added after the grade was saved. */
function deriveNewFilingIds(
  grade: Grade,
  previousIds: string[],
  nextIds: string[],
): string[] {
  if (!hasMark(grade)) return [];
  const removedIds = difference(previousIds, nextIds);
  const addedIds = difference(nextIds, previousIds);
  return union(difference(grade.newFilingIds, removedIds), addedIds).sort();
}

/** Updates the grades whose submissions changed when `previousFilings` were replaced by `nextFilings`. */
export async function recomputeGrades(
  records: Records,
  previousFilings: Filing[],
  nextFilings: Filing[],
): Promise<void> {
  const previousSubmissions = previousFilings.filter(isSubmission);
  const nextSubmissions = nextFilings.filter(isSubmission);
  const submissions = [...previousSubmissions, ...nextSubmissions];
  if (submissions.length === 0) return;
  const previousByGrade = groupBy(previousSubmissions, getGradeKey);
  const nextByGrade = groupBy(nextSubmissions, getGradeKey);
  const findSubmissionsOnce = memoize((activityId: string) =>
    findSubmissions(records, activityId),
  );

  async function recomputeGrade(submission: Submission): Promise<void> {
    const { activityId, studentId } = submission;
    const key = getGradeKey(submission);
    const blankGrade = createBlankGrade(activityId, studentId);
    const [storedGrade, remainingSubmissions = []] = await Promise.all([
      records.get('grades', blankGrade.id),
      // One submission decides the status, so the activity's filings are read only after a removal.
      nextByGrade[key] ??
        findSubmissionsOnce(activityId).then(byStudent => byStudent[studentId]),
    ]);
    if (!storedGrade && remainingSubmissions.length === 0) return;
    const grade = storedGrade ?? blankGrade;
    records.put('grades', {
      ...grade,
      newFilingIds: deriveNewFilingIds(
        grade,
        listIds(previousByGrade[key]),
        listIds(nextByGrade[key]),
      ),
      status: deriveGradeStatus(grade, remainingSubmissions.length),
    });
  }

  await Promise.all(uniqBy(submissions, getGradeKey).map(recomputeGrade));
}
