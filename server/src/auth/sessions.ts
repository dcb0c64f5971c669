import { ERROR_CODES } from '@noticebook/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { hashText } from '../hashText';
import { HttpError } from '../http/httpError';
import { generateToken } from './generateToken';

const MAX_USER_AGENT_LENGTH = 300;
const IDLE_LIFETIME = sql`interval '30 days'`;
const MAX_LIFETIME = sql`interval '180 days'`;
/** `last_used_at` is written at most this often, so that most requests only read the session. */
const LAST_USE_RESOLUTION = sql`interval '5 minutes'`;
const PASSWORD_RESET_PERIOD = sql`interval '15 minutes'`;
/** A lost device that reconnects within this time learns of its revocation and removes its data. */
const REVOCATION_RETENTION = sql`interval '1 year'`;

export const IS_SESSION_EXPIRED = sql<boolean>`now() > least(last_used_at + ${IDLE_LIFETIME}, created_at + ${MAX_LIFETIME})`;

export type SignInMethod = 'password' | 'link';

interface NewSession {
  teacherId: string;
  method: SignInMethod;
  deviceName: string | null;
  userAgent: string | undefined;
}

interface SessionRow {
  id: string;
  teacher_id: string;
  revoked_at: Date | null;
  is_expired: boolean;
  is_last_use_stale: boolean;
}

export interface Session {
  id: string;
  teacherId: string;
}

/** Returns the session's id and bearer token. Only the token's hash is stored. */
export async function createSession(
  database: Database,
  { teacherId, method, deviceName, userAgent }: NewSession,
): Promise<{ id: string; token: string }> {
  const token = generateToken();
  const { id } = await database
    .insertInto('sessions')
    .values({
      teacher_id: teacherId,
      token_hash: hashText(token),
      password_reset_until:
        method === 'link' ? sql<Date>`now() + ${PASSWORD_RESET_PERIOD}` : null,
      device_name: deviceName,
      user_agent: userAgent?.slice(0, MAX_USER_AGENT_LENGTH) ?? null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
}

async function setSessionTime(
  database: Database,
  { id, teacherId }: Session,
  column: 'last_used_at' | 'password_reset_until' | 'revoked_at',
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('sessions')
    .set(column, sql<Date>`now()`)
    .where('teacher_id', '=', teacherId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function isDeletedTeacherToken(
  database: Database,
  token: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('deleted_teacher_tokens')
    .select('revoked_at')
    .where('token_hash', '=', hashText(token))
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns the session of `token` and extends it, or throws a 401. */
export async function resumeSession(
  database: Database,
  token: string,
): Promise<Session> {
  // Runs for every request, and a template compiles faster than the query builder.
  const { rows } = await sql<SessionRow>`
    select id, teacher_id, revoked_at, ${IS_SESSION_EXPIRED} as is_expired,
      now() > last_used_at + ${LAST_USE_RESOLUTION} as is_last_use_stale
    from sessions where token_hash = ${hashText(token)}`.execute(database);
  const [row] = rows;
  const isRevoked = row
    ? row.revoked_at !== null
    : await isDeletedTeacherToken(database, token);
  if (isRevoked)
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

/** Returns false if the teacher has no such session. Keeps the row, so that the device learns of the revocation. */
export function revokeSession(
  database: Database,
  session: Session,
): Promise<boolean> {
  return setSessionTime(database, session, 'revoked_at');
}

/** In a transaction, its lock on the teacher also delays new sessions until the commit. */
export async function revokeTeacherSessions(
  database: Database,
  teacherId: string,
  exceptSessionId: string | null = null,
): Promise<void> {
  await database
    .selectFrom('teachers')
    .select('id')
    .where('id', '=', teacherId)
    .forUpdate()
    .execute();
  await database
    .updateTable('sessions')
    .set('revoked_at', sql<Date>`now()`)
    .where('teacher_id', '=', teacherId)
    .where('id', 'is distinct from', exceptSessionId)
    .where('revoked_at', 'is', null)
    .execute();
}

export async function endPasswordReset(
  database: Database,
  session: Session,
): Promise<void> {
  await setSessionTime(database, session, 'password_reset_until');
}

export async function purgeSessions(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where(where =>
      where.or([
        where('revoked_at', 'is', null).and(IS_SESSION_EXPIRED),
        where('revoked_at', '<', sql<Date>`now() - ${REVOCATION_RETENTION}`),
      ]),
    )
    .execute();
  await database
    .deleteFrom('deleted_teacher_tokens')
    .where('revoked_at', '<', sql<Date>`now() - ${REVOCATION_RETENTION}`)
    .execute();
}
