import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import { LIMITS } from '../limits';
import type { Activity } from '../models/activity';
import { createIdListSchema, idSchema, instantSchema } from '../models/fields';
import { gradeFieldsSchema, type Grade } from '../models/grade';
import type { RecordReader } from '../records/records';
import { Refusal } from '../refusal';
import {
  createBlankGrade,
  deriveGradeStatus,
  getScoreLimit,
  hasMark,
} from '../rules/grades';
import { defineCommand } from './command';
import { applyEdit, createEditSchema, type Edit } from './steps/edits';
import { createClassMismatchRefusal } from './steps/filingValidation';
import { findSubmissions } from './steps/submissions';
import { requireOptionalRecord, requireRecord } from './steps/lookups';
import { resolveRating } from './steps/ratings';
import { isLostRecord, restoredFlagSchema } from './steps/restoredFlag';

/** Without `maxPoints`, the rating total is the score unless the teacher has set a different one. */
function resolveScore(
  activity: Activity,
  previous: Grade,
  edit: Edit<Grade>,
  ratingTotal: number | null,
): number | null {
  const score = edit.score === undefined ? previous.score : edit.score;
  if (activity.maxPoints !== null) return score;
  const isFollowingTotal =
    edit.score === undefined && previous.score === previous.ratingTotal;
  return score === null || isFollowingTotal ? ratingTotal : score;
}

/** The time of the last change of score or ratings. A client's time counts unless it repeats the stored one. */
function resolveGradedAt(
  previous: Grade,
  grade: Grade,
  clientTime: string | null | undefined,
  now: string,
): string | null {
  if (!hasMark(grade)) return null;
  if (
    grade.score === previous.score &&
    isEqual(grade.ratings, previous.ratings)
  )
    return previous.gradedAt;
  return clientTime && clientTime !== previous.gradedAt ? clientTime : now;
}

async function assertScoreInRange(
  records: RecordReader,
  activity: Activity,
  score: number,
): Promise<void> {
  const matrix = await requireOptionalRecord(
    records,
    'matrices',
    activity.matrixId,
    'matrixId',
  );
  const limit = getScoreLimit(activity, matrix);
  if (score < 0 || score > limit) {
    throw new Refusal(
      'scoreOutOfRange',
      `score: must be between 0 and ${limit}, received ${score}`,
      { field: 'score', ids: [activity.id], limit },
    );
  }
}

export const gradeCommands = {
  saveGrade: defineCommand({
    resource: 'grades',
    inputSchema: createEditSchema(gradeFieldsSchema, {
      ratings: {},
      excused: false,
    }).extend({
      id: idSchema.describe('The activity id'),
      studentId: idSchema,
      gradedAt: instantSchema.nullish(),
      unseenFilingIds: createIdListSchema(LIMITS.rosterRowCount)
        .nullish()
        .describe('The submissions that still count as new evidence'),
      isRestored: restoredFlagSchema,
    }),
    async apply(
      records,
      {
        id: activityId,
        studentId,
        gradedAt,
        unseenFilingIds,
        isRestored,
        ...edit
      },
      context,
    ) {
      const blankGrade = createBlankGrade(activityId, studentId);
      const [activity, student, storedGrade] = await Promise.all([
        requireRecord(records, 'activities', activityId),
        requireRecord(records, 'students', studentId, 'studentId'),
        records.get('grades', blankGrade.id),
      ]);
      // A lost grade's `gradedAt` is null if it holds only feedback.
      const recordedAt = gradedAt === undefined ? context.now : gradedAt;
      // An unenrolled student's existing grade stays editable.
      if (
        !storedGrade &&
        !student.classIds.includes(activity.classId) &&
        !(await isLostRecord(isRestored, recordedAt, context))
      )
        throw createClassMismatchRefusal([studentId]);

      const previous = storedGrade ?? blankGrade;
      const editedGrade = applyEdit(previous, edit);
      const rating = await resolveRating(
        records,
        editedGrade.ratings,
        activity.matrixId,
      );
      const grade = {
        ...editedGrade,
        ...rating,
        score: resolveScore(activity, previous, edit, rating.ratingTotal),
      };
      if (grade.score !== null)
        await assertScoreInRange(records, activity, grade.score);

      const submissionsByStudent =
        hasMark(grade) && !unseenFilingIds
          ? {}
          : await findSubmissions(records, activityId);
      const submissionIds = (submissionsByStudent[studentId] ?? []).map(
        submission => submission.id,
      );
      return records.put('grades', {
        ...grade,
        gradedAt: resolveGradedAt(previous, grade, gradedAt, context.now),
        status: deriveGradeStatus(grade, submissionIds.length),
        newFilingIds: hasMark(grade)
          ? intersection(submissionIds, unseenFilingIds).sort()
          : [],
      });
    },
  }),
};
