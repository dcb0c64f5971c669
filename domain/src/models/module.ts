import { z } from 'zod';
import { idSchema, titleSchema } from './fields';

const MAX_POSITION = 1_000_000;

export const moduleFieldsSchema = z.object({
  title: titleSchema,
  published: z.boolean(),
  position: z.int().min(0).max(MAX_POSITION),
});

export const moduleSchema = moduleFieldsSchema.extend({
  id: idSchema,
  classId: idSchema,
});
export type ClassModule = z.output<typeof moduleSchema>;
