import { ERROR_CODES, Refusal, type PasswordChange } from '@noticebook/domain';
import { recordAuditEvent } from '../database/auditLog';
import type { Database } from '../database/tables';
import { HttpError } from '../http/httpError';
import { hashPassword } from './passwords';
import {
  endPasswordReset,
  revokeTeacherSessions,
  type Session,
} from './sessions';
import { deleteSignInLinks, redeemLinkCode } from './signInLinks';
import { clearAttempts, reserveAttempt } from './signInThrottle';
import { getAccount, updateTeacher, verifyCredentials } from './teachers';

interface PasswordChangeRequest extends PasswordChange {
  session: Session;
  ipAddress: string;
}

/** Refuses with 422, because a 401 would sign the device out. */
async function verifyIdentity(
  database: Database,
  email: string,
  { ipAddress, code, currentPassword }: PasswordChangeRequest,
): Promise<void> {
  if (code) {
    await reserveAttempt(database, { kind: 'code', email, ipAddress });
    if (await redeemLinkCode(database, { email, code })) return;
    throw new HttpError(
      422,
      ERROR_CODES.wrongCode,
      'code: wrong, used or expired',
      { field: 'code' },
    );
  }
  const details = { field: 'currentPassword' };
  if (!currentPassword)
    throw new Refusal(
      'required',
      'currentPassword or code is required',
      details,
    );
  await reserveAttempt(database, { kind: 'password', email, ipAddress });
  const credentials = { email, password: currentPassword };
  if (await verifyCredentials(database, credentials)) return;
  throw new HttpError(
    422,
    'wrongPassword',
    'currentPassword: does not match',
    details,
  );
}

/** Also revokes the teacher's other sessions and unused links. */
export async function changePassword(
  database: Database,
  request: PasswordChangeRequest,
): Promise<void> {
  const { session } = request;
  const { teacher, canResetPassword } = await getAccount(database, session);
  const { id, email } = teacher;
  if (!canResetPassword) await verifyIdentity(database, email, request);
  const passwordHash = await hashPassword(request.newPassword);
  await database.transaction().execute(async transaction => {
    await updateTeacher(transaction, id, { passwordHash });
    await revokeTeacherSessions(transaction, id, session.id);
    await endPasswordReset(transaction, session);
    await deleteSignInLinks(transaction, id);
    await clearAttempts(transaction, email);
    await recordAuditEvent(transaction, 'passwordChanged', { teacherId: id });
  });
}
