import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from '../models/fields';
import {
  filingFieldsSchema,
  filingSchema,
  type Filing,
} from '../models/filing';
import type { RecordReader } from '../records/records';
import { defineCommand, type CommandContext } from './command';
import { deleteSchema } from './deletion';
import { applyEdit, createEditSchema, type Edit } from './edits';
import { assertStudentsEnrolled, resolveFiling } from './filingValidation';
import { removeFilings, writeFilings } from './filingWrites';
import { allocateId, assertDistinctIds, requireRecord } from './lookups';

export const newFilingSchema = filingSchema
  .omit({ ratingTotal: true })
  .partial()
  .extend({ evidenceId: idSchema, studentId: idSchema });

async function buildFiling(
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
    caption: input.caption ?? null,
    matrixId: input.matrixId ?? null,
    ratings: input.ratings ?? {},
    ratingTotal: null,
    createdAt: input.createdAt ?? context.now,
  });
}

/** Resets the fields that `edit` leaves unspecified and that no longer apply after a move. */
async function resetStaleFields(
  records: RecordReader,
  previous: Filing,
  edit: Edit<Filing>,
): Promise<Filing> {
  const filing = applyEdit(previous, edit, ['evidenceId']);
  const isStudentChanged = filing.studentId !== previous.studentId;
  if (
    edit.goalIds === undefined &&
    (isStudentChanged || filing.purpose !== 'goalTrial')
  ) {
    filing.goalIds = [];
    if (edit.purpose === undefined && filing.purpose === 'goalTrial')
      filing.purpose = 'artifact';
  }
  if (edit.activityId === undefined && filing.purpose === 'goalTrial')
    filing.activityId = null;
  if (
    edit.matrixId === undefined &&
    filing.activityId !== null &&
    filing.activityId !== previous.activityId
  ) {
    const activity = await requireRecord(
      records,
      'activities',
      filing.activityId,
      'activityId',
    );
    filing.matrixId = activity.matrixId ?? filing.matrixId;
  }
  if (edit.ratings === undefined && filing.matrixId !== previous.matrixId)
    filing.ratings = {};
  return filing;
}

export const filingCommands = {
  createFilings: defineCommand({
    resource: 'filings',
    inputSchema: z.object({
      items: z.array(newFilingSchema).min(1).max(LIMITS.filingStudentCount),
    }),
    async apply(records, { items }, context) {
      assertDistinctIds(items, 'items');
      const filings = await Promise.all(
        items.map(item => buildFiling(records, item, context)),
      );
      await assertStudentsEnrolled(records, filings);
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
    ),
    async apply(records, edit) {
      const previous = await requireRecord(records, 'filings', edit.id);
      const next = await resolveFiling(
        records,
        await resetStaleFields(records, previous, edit),
      );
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
    inputSchema: deleteSchema,
    async apply(records, { id }) {
      const filing = await requireRecord(records, 'filings', id);
      await removeFilings(records, [filing]);
      return filing;
    },
  }),
};
