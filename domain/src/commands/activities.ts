import {
  activityFieldsSchema,
  activitySchema,
  type Activity,
} from '../models/activity';
import { createInsertSchema, idSchema } from '../models/fields';
import type { Filing } from '../models/filing';
import type { Grade } from '../models/grade';
import type { RecordReader, Records } from '../records/records';
import { Refusal } from '../refusal';
import { getScoreLimit, hasTeacherInput } from '../rules/grades';
import { hasRatings } from '../rules/ratings';
import { defineCommand } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './steps/confirmations';
import { applyEdit, createEditSchema } from './steps/edits';
import { writeFilings } from './steps/filingWrites';
import {
  allocateId,
  requireOptionalRecord,
  requireRecord,
} from './steps/lookups';
import { assertModuleInClass } from './modules';

const GRADING_FIELDS = ['type', 'matrixId', 'maxPoints'] as const;

async function putActivity(
  records: Records,
  activity: Activity,
): Promise<Activity> {
  const [classModule] = await Promise.all([
    requireOptionalRecord(records, 'modules', activity.moduleId, 'moduleId'),
    requireOptionalRecord(records, 'matrices', activity.matrixId, 'matrixId'),
    requireRecord(records, 'classes', activity.classId, 'classId'),
  ]);
  if (classModule)
    assertModuleInClass(classModule, activity.classId, 'moduleId');
  return records.put('activities', activity);
}

/** Refuses an edit that would invalidate the activity's stored grades or submissions. */
async function assertGradesStayValid(
  records: RecordReader,
  previous: Activity,
  next: Activity,
): Promise<void> {
  if (GRADING_FIELDS.every(field => next[field] === previous[field])) return;
  const [grades, filings, matrix] = await Promise.all([
    records.find('grades', 'activityId', next.id),
    records.find('filings', 'activityId', next.id),
    requireOptionalRecord(records, 'matrices', next.matrixId, 'matrixId'),
  ]);
  if (
    next.matrixId !== previous.matrixId &&
    grades.some(grade => hasRatings(grade.ratings))
  ) {
    throw new Refusal(
      'matrixInUse',
      `matrixId: activity ${next.id} has grades rated with matrix ${previous.matrixId}`,
      { field: 'matrixId', ids: [next.id] },
    );
  }
  if (
    next.type === 'activity' &&
    filings.some(filing => filing.purpose === 'submission')
  ) {
    throw new Refusal(
      'activityHasSubmissions',
      `type: activity ${next.id} has submissions and must stay an assignment`,
      { field: 'type', ids: [next.id] },
    );
  }
  const limit = getScoreLimit(next, matrix);
  const studentIds = grades
    .filter(grade => grade.score !== null && grade.score > limit)
    .map(grade => grade.studentId)
    .sort();
  if (studentIds.length > 0) {
    throw new Refusal(
      'maximumBelowScore',
      `maxPoints: ${limit} is below the saved score of students ${studentIds.join(', ')}`,
      { field: 'maxPoints', ids: studentIds, limit },
    );
  }
}

/** Removes the activity with its grades and turns its filings into artifacts. Returns the affected filings and marks. */
export async function removeActivity(
  records: Records,
  activityId: string,
): Promise<(Filing | Grade)[]> {
  const [grades, filings] = await Promise.all([
    records.find('grades', 'activityId', activityId),
    records.find('filings', 'activityId', activityId),
  ]);
  records.remove('activities', activityId);
  for (const grade of grades) records.remove('grades', grade.id);
  await writeFilings(
    records,
    filings.map(previous => ({
      previous,
      next: { ...previous, activityId: null, purpose: 'artifact' },
    })),
  );
  return [...filings, ...grades.filter(hasTeacherInput)];
}

export const activityCommands = {
  createActivity: defineCommand({
    resource: 'activities',
    inputSchema: createInsertSchema(activitySchema, [
      'classId',
      'title',
      'type',
    ]),
    async apply(records, input, context) {
      return putActivity(records, {
        id: await allocateId(records, 'activities', input.id, context),
        classId: input.classId,
        title: input.title,
        type: input.type,
        description: input.description ?? '',
        moduleId: input.moduleId ?? null,
        dueAt: input.dueAt ?? null,
        maxPoints: input.maxPoints ?? null,
        matrixId: input.matrixId ?? null,
        createdAt: input.createdAt ?? context.now,
      });
    },
  }),

  updateActivity: defineCommand({
    resource: 'activities',
    inputSchema: createEditSchema(
      activityFieldsSchema.extend({ classId: idSchema }),
      { description: '' },
    ),
    async apply(records, edit) {
      const previous = await requireRecord(records, 'activities', edit.id);
      const next = applyEdit(previous, edit, ['classId']);
      await assertGradesStayValid(records, previous, next);
      return putActivity(records, next);
    },
  }),

  deleteActivity: defineCommand({
    resource: 'activities',
    inputSchema: cascadingDeleteSchema,
    async apply(records, { id, confirmedIds }) {
      const activity = await requireRecord(records, 'activities', id);
      assertConfirmed(await removeActivity(records, id), confirmedIds);
      return activity;
    },
  }),
};
