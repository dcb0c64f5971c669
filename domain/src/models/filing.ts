import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createIdListSchema,
  createNullableTextSchema,
  idSchema,
  instantSchema,
} from './fields';
import { ratingsSchema } from './matrix';

export const FILING_PURPOSES = ['artifact', 'submission', 'goalTrial'] as const;
export type FilingPurpose = (typeof FILING_PURPOSES)[number];

/** The help that a student had in a trial, from least to most. */
export const PROMPT_LEVELS = [
  'independent',
  'verbal',
  'gesture',
  'model',
  'physical',
] as const;
export type PromptLevel = (typeof PROMPT_LEVELS)[number];

export const filingFieldsSchema = z.object({
  studentId: idSchema,
  classId: idSchema.nullable(),
  purpose: z.enum(FILING_PURPOSES),
  activityId: idSchema.nullable(),
  goalIds: createIdListSchema(LIMITS.referenceCount),
  trialMet: z.boolean().nullable(),
  promptLevel: z.enum(PROMPT_LEVELS).nullable(),
  caption: createNullableTextSchema(LIMITS.longTextLength),
  /** The matrix that `ratings` refers to. Null while `ratings` is empty. */
  matrixId: idSchema.nullable(),
  ratings: ratingsSchema,
});

export const filingSchema = filingFieldsSchema.extend({
  id: idSchema,
  evidenceId: idSchema,
  ratingTotal: z.number().nullable(),
  createdAt: instantSchema,
});
export type Filing = z.output<typeof filingSchema>;
