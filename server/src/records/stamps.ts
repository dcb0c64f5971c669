import { ERROR_CODES } from '@noticebook/domain';
import { sql, type RawBuilder } from 'kysely';
import { HttpError } from '../http/httpError';

/** True if the client sent no stamp, or the stamp of one of the teacher's versions. */
export function buildStampCheck(
  teacherId: string,
  stamp: string | undefined,
): RawBuilder<boolean> {
  if (stamp === undefined) return sql`true`;
  return sql`exists (select from version_stamps where teacher_id = ${teacherId} and stamp = ${stamp})`;
}

export function createServerRestoredError(): HttpError {
  return new HttpError(
    409,
    ERROR_CODES.serverRestored,
    'The client has seen a version that this server does not have. Pull again from since=0 without Sync-Stamp',
  );
}
