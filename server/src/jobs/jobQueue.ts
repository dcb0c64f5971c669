import type { MailLanguage } from '@noticebook/domain';
import { sql } from 'kysely';
import type { Statement } from '../database/databasePool';
import type { Database } from '../database/tables';

/** Payloads are stored in plain text, so they hold ids and never a secret or record content. */
export interface JobPayloads {
  publishAnnouncements: { teacherId: string };
  enqueueOverduePublications: Record<string, never>;
  enqueueDeletionPurges: Record<string, never>;
  purgeDeletions: { teacherId: string };
  purgeExpiredRows: Record<string, never>;
  purgeMedia: Record<string, never>;
  removeDeletedTeacherMedia: { teacherId: string };
  /** `teacherId` is null for an address without an account. */
  sendSignInMail: { teacherId: string | null; language: MailLanguage };
}

export type JobName = keyof JobPayloads;

interface JobOptions {
  /** An ISO instant. Defaults to now. */
  runAt?: string | null;
  /** The job replaces a waiting one with the same key. */
  key?: string;
}

/** With graphile-worker's exponential backoff, the last attempt is about 16 hours after the first. */
const MAX_ATTEMPT_COUNT = 12;

export function buildJobInsert<Name extends JobName>(
  name: Name,
  payload: JobPayloads[Name],
  { runAt, key }: JobOptions = {},
): Statement {
  return sql`
    select from graphile_worker.add_job(
      ${name}::text,
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? new Date().toISOString()}::timestamptz,
      job_key => ${key ?? null}::text,
      max_attempts => ${MAX_ATTEMPT_COUNT}::integer
    )`;
}

/** Given a transaction, the job exists if and only if that transaction commits. */
export async function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  options?: JobOptions,
): Promise<void> {
  await buildJobInsert(name, payload, options).execute(database);
}
