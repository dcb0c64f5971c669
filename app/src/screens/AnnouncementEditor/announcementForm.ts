import { announcementFieldsSchema, instantSchema } from '@noticebook/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const pickedTimeSchema = z.string().nullable();

/** `publishAt` is required for `scheduled`. For another status its field is hidden, so its value is ignored. */
export const announcementFormSchema = z.discriminatedUnion('status', [
  announcementFieldsSchema.extend({
    status: z.literal('scheduled'),
    publishAt: pickedTimeSchema.pipe(instantSchema),
  }),
  announcementFieldsSchema.extend({
    status: z.literal('published'),
    publishAt: pickedTimeSchema.transform(() => new Date().toISOString()),
  }),
  announcementFieldsSchema.extend({
    status: z.literal('draft'),
    publishAt: pickedTimeSchema.transform(() => null),
  }),
]);

export type AnnouncementFormValues = z.input<typeof announcementFieldsSchema>;
export type AnnouncementFields = z.output<typeof announcementFieldsSchema>;
export type AnnouncementForm = UseFormReturn<
  AnnouncementFormValues,
  unknown,
  AnnouncementFields
>;

export const BLANK_ANNOUNCEMENT: AnnouncementFields = {
  title: '',
  body: '',
  status: 'published',
  publishAt: null,
};
