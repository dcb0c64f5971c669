import {
  publishDueAnnouncementsCommand,
  purgeExpiredDeletionsCommand,
} from '@noticebook/domain';
import type { FastifyInstance } from 'fastify';
import { purgeSessions } from '../auth/sessions';
import { purgeSignInLinks } from '../auth/signInLinks';
import { sendSignInMail } from '../auth/signInMail';
import { purgeAttempts } from '../auth/signInThrottle';
import type { Mailer } from '../mail/mailer';
import { purgeMedia } from '../media/mediaCleanup';
import type { MediaStore } from '../media/store/mediaStore';
import { enqueueDeletionPurges } from './deletionJobs';
import { enqueueOverduePublications } from './publicationJobs';
import type { JobName, JobPayloads } from './jobQueue';

/** A handler that throws is retried, and one job may run twice. */
export type JobHandlers = {
  [Name in JobName]?: (payload: JobPayloads[Name]) => Promise<void>;
};

export function createStorageHandlers(
  { database, workspaces }: FastifyInstance,
  mediaStore: MediaStore,
): JobHandlers {
  return {
    async publishAnnouncements({ teacherId }) {
      await workspaces
        .open(teacherId)
        .runCommand(publishDueAnnouncementsCommand, {});
    },
    enqueueOverduePublications: () => enqueueOverduePublications(database),
    enqueueDeletionPurges: () => enqueueDeletionPurges(database),
    async purgeDeletions({ teacherId }) {
      await workspaces
        .open(teacherId)
        .runCommand(purgeExpiredDeletionsCommand, {});
    },
    async purgeExpiredRows() {
      await purgeSessions(database);
      await purgeSignInLinks(database);
      await purgeAttempts(database);
    },
    async purgeMedia() {
      await purgeMedia({ store: mediaStore, database, workspaces });
    },
    removeDeletedTeacherMedia: ({ teacherId }) =>
      mediaStore.removePrefix(teacherId),
  };
}

export function createMailHandlers(
  { database, settings }: FastifyInstance,
  mailer: Mailer,
): JobHandlers {
  const { publicUrl } = settings;
  return {
    sendSignInMail: payload =>
      sendSignInMail({ database, mailer, publicUrl }, payload),
  };
}
