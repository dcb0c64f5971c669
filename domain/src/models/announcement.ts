import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, instantSchema } from './fields';

export const announcementFieldsSchema = z.object({
  title: createTextSchema(LIMITS.announcementTitleLength).min(1),
  body: createTextSchema(LIMITS.announcementBodyLength).min(1),
  /** Null only on a draft. */
  publishAt: instantSchema.nullable(),
  status: z.enum(['draft', 'scheduled', 'published']),
});

export const announcementSchema = announcementFieldsSchema.extend({
  id: idSchema,
  classId: idSchema,
  createdAt: instantSchema,
});
export type Announcement = z.output<typeof announcementSchema>;
