import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createInsertSchema,
  createTextSchema,
  idSchema,
  numberInputSchema,
  pointsSchema,
  titleSchema,
} from './fields';

/** Id of a criterion or level, unique within its matrix: a UUID or a short key such as `c1`. */
const axisIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

/** Maps a criterion id to the chosen level id. */
export const ratingsSchema = z.record(axisIdSchema, axisIdSchema);
export type Ratings = z.output<typeof ratingsSchema>;

const criterionSchema = z.object({
  id: axisIdSchema,
  label: titleSchema,
  /** Cell descriptors by level id. */
  descriptors: z
    .record(axisIdSchema, createTextSchema(LIMITS.descriptorLength))
    .optional(),
});
export type Criterion = z.output<typeof criterionSchema>;

const levelSchema = z.object({
  id: axisIdSchema,
  label: titleSchema,
  points: numberInputSchema.pipe(pointsSchema),
});
export type Level = z.output<typeof levelSchema>;

function createAxesShape<
  CriterionSchema extends z.ZodType,
  LevelSchema extends z.ZodType,
>(criterion: CriterionSchema, level: LevelSchema) {
  return {
    criteria: z.array(criterion).min(1).max(LIMITS.criterionCount),
    levels: z.array(level).min(LIMITS.minLevelCount).max(LIMITS.maxLevelCount),
  };
}

export const matrixFieldsSchema = z.object({
  name: titleSchema,
  ...createAxesShape(criterionSchema, levelSchema),
  archived: z.boolean(),
});

export const matrixSchema = matrixFieldsSchema.extend({ id: idSchema });
export type QualityMatrix = z.output<typeof matrixSchema>;

/** A matrix as an API client sends it, with optional criterion and level ids. */
export const matrixInputSchema = matrixSchema.extend(
  createAxesShape(
    createInsertSchema(criterionSchema, ['label']),
    createInsertSchema(levelSchema, ['label', 'points']),
  ),
);
