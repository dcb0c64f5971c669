import type { Announcement, RecordChange } from '@noticebook/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { enqueueJob } from '../jobs/jobQueue';
import type { TeacherScope } from './recordTables';

function enqueuePublication(
  { database, teacherId }: TeacherScope,
  announcementId: string,
  runAt?: string | null,
): Promise<void> {
  return enqueueJob(
    database,
    'publishAnnouncements',
    { teacherId },
    { runAt, key: `announcement:${teacherId}:${announcementId}` },
  );
}

/** Runs in the transaction that stores `changes`, so a crash cannot separate an announcement from its job. */
export async function enqueueScheduledPublications(
  scope: TeacherScope,
  changes: RecordChange[],
): Promise<void> {
  for (const { resource, record } of changes) {
    if (resource !== 'announcements' || record === null) continue;
    const { id, status, publishAt } = record as Announcement;
    if (status === 'scheduled') await enqueuePublication(scope, id, publishAt);
  }
}

/** Replaces the jobs that a killed process was running, which graphile-worker keeps locked for four hours. */
export async function enqueueOverduePublications(
  database: Database,
): Promise<void> {
  const { rows } = await sql<{ teacher_id: string; id: string }>`
    select teacher_id, id from announcements
    where status = 'scheduled' and publish_at <= now()`.execute(database);
  for (const row of rows)
    await enqueuePublication({ database, teacherId: row.teacher_id }, row.id);
}
