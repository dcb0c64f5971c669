import pickBy from 'lodash/pickBy.js';
import type { z } from 'zod';
import { createInsertSchema, idSchema } from '../models/fields';
import { matrixInputSchema, type QualityMatrix } from '../models/matrix';
import type { RecordReader } from '../records/records';
import { Refusal } from '../refusal';
import { getScoreLimit } from '../rules/grades';
import { hasRatings, hasSameStructure } from '../rules/ratings';
import { defineCommand, type CommandContext } from './command';
import { deleteSchema } from './steps/confirmations';
import { applyEdit, createEditSchema } from './steps/edits';
import { allocateId, assertDistinctIds, requireRecord } from './steps/lookups';
import { loadDeletedRecords } from './steps/removals';

type MatrixInput = z.output<typeof matrixInputSchema>;

/** Generates omitted criterion and level ids, and drops descriptors of levels that the matrix lacks. */
function resolveMatrix(
  input: MatrixInput,
  context: CommandContext,
): QualityMatrix {
  assertDistinctIds(input.criteria, 'criteria');
  assertDistinctIds(input.levels, 'levels');
  const levels = input.levels.map(level => ({
    ...level,
    id: level.id ?? context.generateId(),
  }));
  const levelIds = levels.map(level => level.id);
  const criteria = input.criteria.map(({ id, label, descriptors }) => ({
    id: id ?? context.generateId(),
    label,
    ...(descriptors && {
      descriptors: pickBy(descriptors, (_, levelId) =>
        levelIds.includes(levelId),
      ),
    }),
  }));
  return { ...input, criteria, levels };
}

/** A filing in Recently deleted counts, so that it is restored with the same rating. */
async function isMatrixRated(
  records: RecordReader,
  matrixId: string,
): Promise<boolean> {
  const [filings, grades, deletedRecords] = await Promise.all([
    records.find('filings', 'matrixId', matrixId, 1),
    records.find('grades', 'matrixId', matrixId, 1),
    loadDeletedRecords(records),
  ]);
  return (
    filings.length + grades.length > 0 ||
    deletedRecords.filings.some(filing => filing.matrixId === matrixId)
  );
}

/** The activities that use `matrixId`, each with whether its grades stay valid under `replacement`. */
async function checkActivities(
  records: RecordReader,
  matrixId: string,
  replacement: QualityMatrix,
) {
  const activities = await records.find('activities', 'matrixId', matrixId);
  return Promise.all(
    activities.map(async activity => {
      const grades = await records.find('grades', 'activityId', activity.id);
      const limit = getScoreLimit(activity, replacement);
      const isCompatible = grades.every(
        grade => !hasRatings(grade.ratings) && (grade.score ?? 0) <= limit,
      );
      return { activity, isCompatible };
    }),
  );
}

async function canRestructureMatrix(
  records: RecordReader,
  next: QualityMatrix,
): Promise<boolean> {
  if (await isMatrixRated(records, next.id)) return false;
  const checks = await checkActivities(records, next.id, next);
  return checks.every(check => check.isCompatible);
}

export const matrixCommands = {
  createMatrix: defineCommand({
    resource: 'matrices',
    inputSchema: createInsertSchema(matrixInputSchema, [
      'name',
      'criteria',
      'levels',
    ]).extend({
      /** Archives this matrix and moves its activities to the new one, except those whose grades depend on it. */
      replacesId: idSchema.nullish(),
    }),
    async apply(records, { replacesId, ...input }, context) {
      const previous =
        replacesId &&
        (await requireRecord(records, 'matrices', replacesId, 'replacesId'));
      const id = await allocateId(records, 'matrices', input.id, context);
      const archived = input.archived ?? false;
      const matrix = records.put(
        'matrices',
        resolveMatrix({ ...input, id, archived }, context),
      );
      if (previous) {
        records.put('matrices', { ...previous, archived: true });
        for (const { activity, isCompatible } of await checkActivities(
          records,
          previous.id,
          matrix,
        )) {
          if (isCompatible)
            records.put('activities', { ...activity, matrixId: matrix.id });
        }
      }
      return matrix;
    },
  }),

  updateMatrix: defineCommand({
    resource: 'matrices',
    inputSchema: createEditSchema(matrixInputSchema),
    async apply(records, edit, context) {
      const previous = await requireRecord(records, 'matrices', edit.id);
      const next = resolveMatrix(
        applyEdit<MatrixInput>(previous, edit),
        context,
      );
      if (
        !hasSameStructure(previous, next) &&
        !(await canRestructureMatrix(records, next))
      ) {
        throw new Refusal(
          'matrixInUse',
          `Ratings or scores depend on the criteria, levels and points of matrix ${next.id}. Create a matrix with replacesId instead`,
          { ids: [next.id] },
        );
      }
      return records.put('matrices', next);
    },
  }),

  /** A matrix that is in use is archived instead. */
  deleteMatrix: defineCommand({
    resource: 'matrices',
    inputSchema: deleteSchema,
    async apply(records, { id }) {
      const [matrix, isRated, activities] = await Promise.all([
        requireRecord(records, 'matrices', id),
        isMatrixRated(records, id),
        records.find('activities', 'matrixId', id, 1),
      ]);
      if (isRated || activities.length > 0)
        return records.put('matrices', { ...matrix, archived: true });
      records.remove('matrices', id);
      return matrix;
    },
  }),
};
