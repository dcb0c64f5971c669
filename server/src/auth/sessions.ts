import { randomBytes } from 'node:crypto';
import { ERROR_CODES } from '@noticebook/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { hashText } from '../hashText';
import { HttpError } from '../http/httpError';

const TOKEN_BYTES = 32;
const MAX_USER_AGENT_LENGTH = 300;
const IDLE_LIFETIME = sql`interval '30 days'`;
const MAX_LIFETIME = sql`interval '180 days'`;
/** `last_used_at` is written at most this often, so that most requests only read the session. */
const LAST_USE_RESOLUTION = sql`interval '5 minutes'`;

export interface Session {
  id: string;
  teacherId: string;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  teacherId: string,
  userAgent: string | undefined,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      teacher_id: teacherId,
      token_hash: hashText(token),
      user_agent: userAgent?.slice(0, MAX_USER_AGENT_LENGTH) ?? null,
    })
    .execute();
  return token;
}

async function setSessionTime(
  database: Database,
  { id, teacherId }: Session,
  column: 'last_used_at' | 'revoked_at',
): Promise<void> {
  await database
    .updateTable('sessions')
    .set(column, sql<Date>`now()`)
    .where('teacher_id', '=', teacherId)
    .where('id', '=', id)
    .execute();
}

/** Returns the session of `token` and extends it, or throws a 401. */
export async function resumeSession(
  database: Database,
  token: string,
): Promise<Session> {
  const row = await database
    .selectFrom('sessions')
    .select([
      'id',
      'teacher_id',
      'revoked_at',
      sql<boolean>`now() > least(last_used_at + ${IDLE_LIFETIME}, created_at + ${MAX_LIFETIME})`.as(
        'is_expired',
      ),
      sql<boolean>`now() > last_used_at + ${LAST_USE_RESOLUTION}`.as(
        'is_last_use_stale',
      ),
    ])
    .where('token_hash', '=', hashText(token))
    .executeTakeFirst();
  if (row?.revoked_at)
    throw new HttpError(
      401,
      ERROR_CODES.sessionRevoked,
      'The bearer token was revoked',
    );
  if (!row || row.is_expired)
    throw new HttpError(
      401,
      'unauthenticated',
      'The bearer token is unknown or has expired',
    );

  const session = { id: row.id, teacherId: row.teacher_id };
  if (row.is_last_use_stale)
    await setSessionTime(database, session, 'last_used_at');
  return session;
}

/** Keeps the row, so that the device learns of the revocation and removes its data. */
export function revokeSession(
  database: Database,
  session: Session,
): Promise<void> {
  return setSessionTime(database, session, 'revoked_at');
}
