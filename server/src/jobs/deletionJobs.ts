import { LIMITS } from '@noticebook/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { enqueueJob } from './jobQueue';

/** Enqueues a purge for each teacher with a deleted record that has expired or is dated in the future. */
export async function enqueueDeletionPurges(database: Database): Promise<void> {
  const isDue = sql`deleted_at not between now() - make_interval(days => ${LIMITS.recentlyDeletedDays}) and now()`;
  const { rows } = await sql<{ teacher_id: string }>`
    select teacher_id from deleted_evidence where ${isDue}
    union select teacher_id from deleted_filings where ${isDue}`.execute(
    database,
  );
  for (const { teacher_id: teacherId } of rows)
    await enqueueJob(
      database,
      'purgeDeletions',
      { teacherId },
      { key: `deletions:${teacherId}` },
    );
}
