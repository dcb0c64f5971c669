import { z } from 'zod';
import {
  announcementFieldsSchema,
  announcementSchema,
  type Announcement,
} from '../models/announcement';
import { createInsertSchema, idSchema } from '../models/fields';
import type { Records } from '../records/records';
import { derivePublication } from '../rules/announcements';
import { defineCommand } from './command';
import { deleteSchema } from './steps/confirmations';
import { applyEdit, createEditSchema } from './steps/edits';
import { allocateId, requireRecord } from './steps/lookups';

function putAnnouncement(
  records: Records,
  announcement: Announcement,
  now: string,
): Announcement {
  return records.put('announcements', {
    ...announcement,
    ...derivePublication(announcement, now),
  });
}

export const announcementCommands = {
  createAnnouncement: defineCommand({
    resource: 'announcements',
    inputSchema: createInsertSchema(announcementSchema, [
      'classId',
      'title',
      'body',
    ]),
    async apply(records, input, context) {
      const [id] = await Promise.all([
        allocateId(records, 'announcements', input.id, context),
        requireRecord(records, 'classes', input.classId, 'classId'),
      ]);
      const announcement: Announcement = {
        ...input,
        id,
        status: input.status ?? 'scheduled',
        publishAt: input.publishAt ?? null,
        createdAt: input.createdAt ?? context.now,
      };
      return putAnnouncement(records, announcement, context.now);
    },
  }),

  updateAnnouncement: defineCommand({
    resource: 'announcements',
    inputSchema: createEditSchema(
      announcementFieldsSchema.extend({ classId: idSchema }),
    ),
    async apply(records, edit, context) {
      const previous = await requireRecord(records, 'announcements', edit.id);
      const next = applyEdit(previous, edit, ['classId']);
      if (previous.status === 'published') {
        return records.put('announcements', {
          ...next,
          status: previous.status,
          publishAt: previous.publishAt,
        });
      }
      if (next.status === 'published' && next.publishAt === previous.publishAt)
        next.publishAt = context.now;
      return putAnnouncement(records, next, context.now);
    },
  }),

  deleteAnnouncement: defineCommand({
    resource: 'announcements',
    inputSchema: deleteSchema,
    async apply(records, { id }) {
      const announcement = await requireRecord(records, 'announcements', id);
      records.remove('announcements', id);
      return announcement;
    },
  }),
};

/** Has no route: the server runs it when a scheduled announcement's time has passed. */
export const publishDueAnnouncementsCommand = defineCommand({
  resource: 'announcements',
  inputSchema: z.object({}),
  async apply(records, _input, { now }) {
    const announcements = await records.find(
      'announcements',
      'status',
      'scheduled',
    );
    return announcements
      .filter(
        announcement =>
          derivePublication(announcement, now).status === 'published',
      )
      .map(announcement => putAnnouncement(records, announcement, now));
  },
});
