import type { SignedInDevice } from '@noticebook/domain';
import Bowser from 'bowser';
import type { Database } from '../database/tables';
import { IS_SESSION_EXPIRED, type Session } from './sessions';

function parseUserAgent(
  userAgent: string | null,
): Pick<SignedInDevice, 'browser' | 'system'> {
  const client = userAgent ? Bowser.parse(userAgent) : undefined;
  return {
    browser: client?.browser.name || null,
    system: client?.os.name || null,
  };
}

/** The teacher's valid sessions: `session` first, then by last use. */
export async function listDevices(
  database: Database,
  session: Session,
): Promise<SignedInDevice[]> {
  const rows = await database
    .selectFrom('sessions')
    .select(['id', 'device_name', 'user_agent', 'created_at', 'last_used_at'])
    .where('teacher_id', '=', session.teacherId)
    .where('revoked_at', 'is', null)
    .where(({ not }) => not(IS_SESSION_EXPIRED))
    .orderBy(compare => compare('id', '=', session.id), 'desc')
    .orderBy('last_used_at', 'desc')
    .execute();
  return rows.map(row => ({
    id: row.id,
    name: row.device_name,
    ...parseUserAgent(row.user_agent),
    isCurrent: row.id === session.id,
    createdAt: row.created_at.toISOString(),
    lastUsedAt: row.last_used_at.toISOString(),
  }));
}
