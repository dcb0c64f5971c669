import { idSchema } from '../models/fields';
import {
  matrixFieldsSchema,
  matrixSchema,
  type QualityMatrix,
} from '../models/matrix';
import type { RecordReader, Records } from '../records/records';
import { Refusal } from '../refusal';
import { getScoreLimit } from '../rules/grades';
import { hasRatings, hasSameStructure } from '../rules/ratings';
import { defineCommand } from './command';
import { deleteSchema } from './deletion';
import { applyEdit, createEditSchema } from './edits';
import { allocateId, assertDistinctIds, requireRecord } from './lookups';

function putMatrix(records: Records, matrix: QualityMatrix): QualityMatrix {
  assertDistinctIds(matrix.criteria, 'criteria');
  assertDistinctIds(matrix.levels, 'levels');
  return records.put('matrices', matrix);
}

async function isMatrixRated(
  records: RecordReader,
  matrixId: string,
): Promise<boolean> {
  const [filings, grades] = await Promise.all([
    records.find('filings', 'matrixId', matrixId),
    records.find('grades', 'matrixId', matrixId),
  ]);
  return filings.length + grades.length > 0;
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

export const matrixCommands = {
  createMatrix: defineCommand({
    resource: 'matrices',
    inputSchema: matrixSchema.partial({ id: true, archived: true }).extend({
      /** Archives this matrix and moves its activities to the new one, except those whose grades depend on it. */
      replacesId: idSchema.optional(),
    }),
    async apply(records, { replacesId, ...input }, context) {
      const previous =
        replacesId &&
        (await requireRecord(records, 'matrices', replacesId, 'replacesId'));
      const matrix = putMatrix(records, {
        ...input,
        id: await allocateId(records, 'matrices', input.id, context),
        archived: input.archived ?? false,
      });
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
    inputSchema: createEditSchema(matrixFieldsSchema),
    async apply(records, edit) {
      const previous = await requireRecord(records, 'matrices', edit.id);
      const next = applyEdit(previous, edit);
      if (!hasSameStructure(previous, next)) {
        const [isRated, checks] = await Promise.all([
          isMatrixRated(records, next.id),
          checkActivities(records, next.id, next),
        ]);
        if (isRated || checks.some(check => !check.isCompatible)) {
          throw new Refusal(
            'matrixInUse',
            `Ratings or scores depend on the criteria, levels and points of matrix ${next.id}. Create a matrix with replacesId instead`,
            { ids: [next.id] },
          );
        }
      }
      return putMatrix(records, next);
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
        records.find('activities', 'matrixId', id),
      ]);
      if (isRated || activities.length > 0)
        return records.put('matrices', { ...matrix, archived: true });
      records.remove('matrices', id);
      return matrix;
    },
  }),
};
