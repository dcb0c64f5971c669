import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createNullableTextSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  numberInputSchema,
} from './fields';
import { ratingsSchema } from './matrix';

export const gradeFieldsSchema = z.object({
  /** The range depends on the activity, so `saveGrade` checks it. */
  score: numberInputSchema.pipe(decimalSchema.nullable()),
  feedback: createNullableTextSchema(LIMITS.longTextLength),
  ratings: ratingsSchema,
  excused: z.boolean(),
});

export const gradeSchema = gradeFieldsSchema.extend({
  id: idSchema,
  activityId: idSchema,
  studentId: idSchema,
  /** The matrix that `ratings` refers to. Null while `ratings` is empty. */
  matrixId: idSchema.nullable(),
  ratingTotal: z.number().nullable(),
  status: z.enum(['notSubmitted', 'submitted', 'graded']),
  gradedAt: instantSchema.nullable(),
  /** Submission filings that arrived after the grade was last saved. */
  newFilingIds: z.array(idSchema),
});
export type Grade = z.output<typeof gradeSchema>;
export type GradeStatus = Grade['status'];
