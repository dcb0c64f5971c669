import { z } from 'zod';
import { LIMITS } from '../limits';
import { tagIssue } from '../validation';
import {
  createIdListSchema,
  createInsertSchema,
  createNullableTextSchema,
  createTextSchema,
  idSchema,
} from './fields';

const BLANK_OR_EMAIL =
  /^$|^[^\s@,;:<>"]{1,64}@[^\s@,;:<>"]{1,200}\.[^\s@,;:<>".]{2,63}$/;

const studentEmailSchema = createTextSchema(LIMITS.nameLength)
  .toLowerCase()
  .check(z.email({ pattern: BLANK_OR_EMAIL }))
  .nullable()
  .overwrite(email => email || null);

export const studentFieldsSchema = z.object({
  firstName: createTextSchema(LIMITS.nameLength),
  lastName: createTextSchema(LIMITS.nameLength),
  externalId: createNullableTextSchema(LIMITS.nameLength),
  email: studentEmailSchema,
  notes: createNullableTextSchema(LIMITS.longTextLength),
});

/** A student may have only one name, in either field. */
export const studentNameCheck = z.refine<{
  firstName?: string | null;
  lastName?: string | null;
}>(({ firstName, lastName }) => Boolean(firstName || lastName), {
  ...tagIssue('nameRequired'),
  path: ['firstName'],
});

export const studentSchema = studentFieldsSchema.extend({
  id: idSchema,
  noPhotos: z
    .boolean()
    .describe('No photo or video may be filed to the student'),
  classIds: createIdListSchema(LIMITS.referenceCount),
});
export type Student = z.output<typeof studentSchema>;

export const newStudentSchema =
  createInsertSchema(studentSchema).check(studentNameCheck);
export type NewStudent = z.output<typeof newStudentSchema>;
