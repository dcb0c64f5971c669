import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  numberInputSchema,
  titleSchema,
} from './fields';

export const goalFieldsSchema = z.object({
  title: titleSchema,
  description: createTextSchema(LIMITS.longTextLength),
  targetTrials: numberInputSchema.pipe(z.int().min(1).max(LIMITS.targetTrials)),
  /** A client chooses only whether a goal is `closed`. `active` and `met` follow from its trials. */
  status: z.enum(['active', 'met', 'closed']),
});

export const goalSchema = goalFieldsSchema.extend({
  id: idSchema,
  studentId: idSchema,
  trialsMet: z.int(),
  createdAt: instantSchema,
});
export type Goal = z.output<typeof goalSchema>;
export type GoalStatus = Goal['status'];
