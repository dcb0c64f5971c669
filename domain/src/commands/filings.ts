import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { createInsertSchema, idSchema } from '../models/fields';
import {
  filingFieldsSchema,
  filingSchema,
  type Filing,
} from '../models/filing';
import type { RecordReader } from '../records/records';
import { defineCommand, type CommandContext } from './command';
import { deleteSchema } from './steps/confirmations';
import { applyEdit, createEditSchema, type Edit } from './steps/edits';
import { prefetchFilingReferences } from './steps/filingPrefetch';
import {
  assertMediaAllowed,
  assertStudentsEnrolled,
  resolveFiling,
} from './steps/filingValidation';
import { writeFilings } from './steps/filingWrites';
import {
  allocateId,
  assertDistinctIds,
  requireOptionalRecord,
  requireRecord,
} from './steps/lookups';
import { deleteFilings, removalOptionsSchema } from './steps/removals';
import { isLostRecord, restoredFlagSchema } from './steps/restoredFlag';

export const newFilingSchema = createInsertSchema(
  filingSchema.omit({ ratingTotal: true }),
  ['evidenceId', 'studentId'],
);

export async function buildFiling(
  records: RecordReader,
  input: z.output<typeof newFilingSchema>,
  context: CommandContext,
): Promise<Filing> {
  return resolveFiling(records, {
    id: await allocateId(records, 'filings', input.id, context),
    evidenceId: input.evidenceId,
    studentId: input.studentId,
    classId: input.classId ?? null,
    purpose: input.purpose ?? 'artifact',
    activityId: input.activityId ?? null,
    goalIds: input.goalIds ?? [],
    trialMet: input.trialMet ?? null,
    promptLevel: input.promptLevel ?? null,
    caption: input.caption ?? null,
    matrixId: input.matrixId ?? null,
    ratings: input.ratings ?? {},
    ratingTotal: null,
    createdAt: input.createdAt ?? context.now,
  });
}

/** Drops the goals or the activity that the filing had before a move and that no longer apply. */
function dropStaleLinks(
  previous: Filing,
  filing: Filing,
  edit: Edit<Filing>,
): Filing {
  if (filing.purpose !== 'goalTrial') {
    return isEqual(filing.goalIds, previous.goalIds)
      ? { ...filing, goalIds: [] }
      : filing;
  }
  if (filing.studentId !== previous.studentId && edit.goalIds === undefined)
    return { ...filing, goalIds: [], purpose: edit.purpose ?? 'artifact' };
  return filing.activityId === previous.activityId
    ? { ...filing, activityId: null }
    : filing;
}

/** Switches a moved filing to its new activity's matrix, and drops a rating that was made on another. */
async function dropStaleRating(
  records: RecordReader,
  previous: Filing,
  filing: Filing,
  edit: Edit<Filing>,
): Promise<Filing> {
  let { matrixId } = filing;
  if (
    edit.matrixId === undefined &&
    filing.activityId !== previous.activityId
  ) {
    const activity = await requireOptionalRecord(
      records,
      'activities',
      filing.activityId,
      'activityId',
    );
    matrixId = activity?.matrixId ?? matrixId;
  }
  const isRatingStale =
    edit.ratings === undefined && matrixId !== previous.matrixId;
  return { ...filing, matrixId, ratings: isRatingStale ? {} : filing.ratings };
}

export const filingCommands = {
  createFilings: defineCommand({
    resource: 'filings',
    inputSchema: z.object({
      items: z.array(newFilingSchema).min(1).max(LIMITS.filingStudentCount),
      isRestored: restoredFlagSchema,
    }),
    async apply(records, { items, isRestored }, context) {
      assertDistinctIds(items, 'items');
      await prefetchFilingReferences(records, items);
      const filings = await Promise.all(
        items.map(item => buildFiling(records, item, context)),
      );
      const newestTime = max(filings.map(filing => filing.createdAt)) ?? null;
      if (!(await isLostRecord(isRestored, newestTime, context))) {
        await assertMediaAllowed(records, filings);
        await assertStudentsEnrolled(records, filings);
      }
      await writeFilings(
        records,
        filings.map(next => ({ next })),
      );
      return filings;
    },
  }),

  updateFiling: defineCommand({
    resource: 'filings',
    inputSchema: createEditSchema(
      filingFieldsSchema.extend({ evidenceId: idSchema }),
      { goalIds: [], ratings: {} },
    ),
    async apply(records, edit) {
      const previous = await requireRecord(records, 'filings', edit.id);
      const editedFiling = applyEdit(previous, edit, ['evidenceId']);
      const movedFiling = dropStaleLinks(previous, editedFiling, edit);
      const next = await resolveFiling(
        records,
        await dropStaleRating(records, previous, movedFiling, edit),
      );
      if (next.studentId !== previous.studentId)
        await assertMediaAllowed(records, [next]);
      // The filings of an unenrolled student stay editable as long as they are not moved.
      const isMoved =
        next.studentId !== previous.studentId ||
        next.activityId !== previous.activityId ||
        next.purpose !== previous.purpose;
      if (isMoved) await assertStudentsEnrolled(records, [next]);
      await writeFilings(records, [{ previous, next }]);
      return next;
    },
  }),

  deleteFiling: defineCommand({
    resource: 'filings',
    inputSchema: deleteSchema.extend(removalOptionsSchema.shape),
    async apply(records, { id, ...options }, context) {
      const filing = await requireRecord(records, 'filings', id);
      await deleteFilings(records, [filing], options, context);
      return filing;
    },
  }),
};
