import { createHmac, timingSafeEqual } from 'node:crypto';
import type { MediaVariant } from '@noticebook/domain';
import type { Database } from '../database/tables';
import type { MediaOwner } from './mediaKeys';

/** What a signature permits. `expires` is in seconds since the epoch. */
export interface MediaGrant extends MediaOwner {
  sessionId: string;
  variant: MediaVariant;
  expires: number;
}

function computeSignature(secret: Buffer, grant: MediaGrant): string {
  const { teacherId, sessionId, evidenceId, variant, expires } = grant;
  return createHmac('sha256', secret)
    .update(
      JSON.stringify([teacherId, sessionId, evidenceId, variant, expires]),
    )
    .digest('base64url');
}

export function buildSignedPath(secret: Buffer, grant: MediaGrant): string {
  const query = new URLSearchParams({
    teacherId: grant.teacherId,
    sessionId: grant.sessionId,
    expires: String(grant.expires),
    signature: computeSignature(secret, grant),
  });
  return `/evidence/${grant.evidenceId}/${grant.variant}?${query}`;
}

/** A grant ends when it expires or when the session that requested it is revoked. */
export async function verifyGrant(
  database: Database,
  secret: Buffer,
  grant: MediaGrant,
  signature: string,
): Promise<boolean> {
  const expected = Buffer.from(computeSignature(secret, grant));
  const actual = Buffer.from(signature);
  const isAuthentic =
    actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isAuthentic || grant.expires * 1000 <= Date.now()) return false;
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('teacher_id', '=', grant.teacherId)
    .where('id', '=', grant.sessionId)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
  return session !== undefined;
}
