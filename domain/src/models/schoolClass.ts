import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, instantSchema } from './fields';

export const classFieldsSchema = z.object({
  name: createTextSchema(LIMITS.classNameLength).min(1),
  term: createTextSchema(LIMITS.nameLength),
  colour: z
    .string()
    .regex(/^#[0-9A-Fa-f]{6}$/)
    .nullable(),
  archived: z.boolean(),
});

export const classSchema = classFieldsSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
});
export type SchoolClass = z.output<typeof classSchema>;
