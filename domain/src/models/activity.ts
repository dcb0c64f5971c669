import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  numberInputSchema,
  pointsSchema,
  titleSchema,
} from './fields';

export const ACTIVITY_TYPES = ['assignment', 'activity'] as const;

export const activityFieldsSchema = z.object({
  title: titleSchema,
  type: z.enum(ACTIVITY_TYPES),
  description: createTextSchema(LIMITS.longTextLength),
  moduleId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
  maxPoints: numberInputSchema.pipe(pointsSchema.nullable()),
  matrixId: idSchema.nullable(),
});

export const activitySchema = activityFieldsSchema.extend({
  id: idSchema,
  classId: idSchema,
  createdAt: instantSchema,
});
export type Activity = z.output<typeof activitySchema>;
