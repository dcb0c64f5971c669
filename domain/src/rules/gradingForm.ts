import maxBy from 'lodash/maxBy.js';
import { buildEdit, type Edit } from '../commands/steps/edits';
import type { CommandInput } from '../commands/registry';
import type { Filing } from '../models/filing';
import type { Grade } from '../models/grade';
import type { Ratings } from '../models/matrix';
import { hasMark, type GradeContext } from './grades';
import { roundPoints } from './points';
import { calculateMatrixMaximum, calculateRatingTotal } from './ratings';

type Scoring = Pick<GradeContext, 'activity' | 'matrix'>;
type GradeValues = Pick<Grade, 'score' | 'feedback' | 'ratings' | 'excused'>;

/** The score that `ratings` implies: their complete total, for an activity with a matrix and no `maxPoints`. */
function calculateDefaultScore(
  { activity, matrix }: Scoring,
  ratings: Ratings,
): number | null {
  return matrix && activity.maxPoints === null
    ? calculateRatingTotal(matrix, ratings)
    : null;
}

/** The form's score after its ratings change. It follows the total, scaled to any `maxPoints`, unless the teacher has made it differ. */
export function calculateNextScore(
  scoring: Scoring,
  current: Pick<Grade, 'score' | 'ratings'>,
  nextRatings: Ratings,
): number | null {
  const deriveScore = (ratings: Ratings): number | null =>
    calculateDefaultScore(scoring, ratings) ?? suggestScore(scoring, ratings);
  const isFollowingTotal =
    current.score === null || current.score === deriveScore(current.ratings);
  return isFollowingTotal ? deriveScore(nextRatings) : current.score;
}

/** The complete total scaled to `maxPoints`, for an activity with both a matrix and `maxPoints`. Otherwise null. */
export function suggestScore(
  { activity, matrix }: Scoring,
  ratings: Ratings,
): number | null {
  if (!matrix || activity.maxPoints === null) return null;
  const total = calculateRatingTotal(matrix, ratings);
  const maximum = calculateMatrixMaximum(matrix);
  if (total === null || maximum === 0) return null;
  return roundPoints((total / maximum) * activity.maxPoints);
}

/** For an ungraded grade, its latest submission with a complete rating on the activity's current matrix. */
export function findRatedSubmission(
  { grade, activity }: Pick<GradeContext, 'grade' | 'activity'>,
  filings: Filing[],
): Filing | undefined {
  if (hasMark(grade)) return undefined;
  const ratedSubmissions = filings.filter(
    filing =>
      filing.purpose === 'submission' &&
      filing.activityId === grade.activityId &&
      filing.studentId === grade.studentId &&
      filing.matrixId === activity.matrixId &&
      filing.ratingTotal !== null,
  );
  return maxBy(ratedSubmissions, filing => `${filing.createdAt}/${filing.id}`);
}

/** The `saveGrade` input that changes `context.grade`, as the form loaded it, into `values`. */
export function buildGradeEdit(
  context: GradeContext,
  values: GradeValues,
): Edit<GradeValues> & { id: string; studentId: string } {
  const { grade, activity } = context;
  const score = values.score ?? calculateDefaultScore(context, values.ratings);
  const edit = buildEdit(grade, { ...values, score });
  // `saveGrade` moves an omitted score to the new total, so an unchanged score is sent too.
  if (edit.ratings !== undefined && activity.maxPoints === null) {
    edit.score = score;
    edit.was = { ...edit.was, score: [grade.score] };
  }
  return { ...edit, id: grade.activityId, studentId: grade.studentId };
}

/** The `saveGrade` input that turns `context.grade` back into `previous`, with its time and new evidence. */
export function buildGradeUndo(
  context: GradeContext,
  previous: Grade,
): CommandInput<'saveGrade'> {
  const { score, feedback, ratings, excused } = previous;
  return {
    ...buildGradeEdit(context, { score, feedback, ratings, excused }),
    gradedAt: previous.gradedAt,
    unseenFilingIds: previous.newFilingIds,
  };
}
