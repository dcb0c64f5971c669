import type { Announcement, RecordChange } from '@noticebook/domain';
import { sql } from 'kysely';
import type { Statement } from '../database/databasePool';
import type { Database } from '../database/tables';
import { buildJobInsert } from './jobQueue';

function buildPublicationInsert(
  teacherId: string,
  announcementId: string,
  runAt?: string | null,
): Statement {
  return buildJobInsert(
    'publishAnnouncements',
    { teacherId },
    { runAt, key: `announcement:${teacherId}:${announcementId}` },
  );
}

/** For the transaction that stores `changes`, so that a crash cannot separate a scheduled announcement from its job. */
export function buildPublicationInserts(
  teacherId: string,
  changes: RecordChange[],
): Statement[] {
  return changes.flatMap(({ resource, record }) => {
    if (resource !== 'announcements' || record === null) return [];
    const { id, status, publishAt } = record as Announcement;
    return status === 'scheduled'
      ? buildPublicationInsert(teacherId, id, publishAt)
      : [];
  });
}

/** Replaces the jobs that a killed process was running, which graphile-worker keeps locked for four hours. */
export async function enqueueOverduePublications(
  database: Database,
): Promise<void> {
  const { rows } = await sql<{ teacher_id: string; id: string }>`
    select teacher_id, id from announcements
    where status = 'scheduled' and publish_at <= now()`.execute(database);
  for (const row of rows)
    await buildPublicationInsert(row.teacher_id, row.id).execute(database);
}
