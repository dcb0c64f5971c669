import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, titleSchema } from './fields';

export const moduleFieldsSchema = z.object({
  title: titleSchema,
  published: z.boolean(),
  position: z.int().min(0).max(LIMITS.modulePosition),
});

export const moduleSchema = moduleFieldsSchema.extend({
  id: idSchema,
  classId: idSchema,
});
export type ClassModule = z.output<typeof moduleSchema>;
