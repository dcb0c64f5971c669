import {
  ERROR_CODES,
  type DeviceLabel,
  type SignInResponse,
  type Teacher,
} from '@noticebook/domain';
import type { FastifyRequest } from 'fastify';
import { recordAuditEvent } from '../database/auditLog';
import { HttpError } from '../http/httpError';
import { createSession, type SignInMethod } from './sessions';
import { clearAttempts } from './signInThrottle';
import { isTeacherActive } from './teachers';

const AUDIT_ACTIONS = {
  password: 'signedInByPassword',
  link: 'signedInByLink',
} as const;

/** Starts a session for a `teacher` whose credentials the caller has verified. Throws a 401 if the account is disabled. */
export async function completeSignIn(
  { server, body, headers, log }: FastifyRequest<{ Body: DeviceLabel }>,
  teacher: Teacher,
  method: SignInMethod,
): Promise<SignInResponse> {
  const teacherId = teacher.id;
  await clearAttempts(server.database, teacher.email);
  const token = await server.database
    .transaction()
    .execute(async transaction => {
      const session = await createSession(transaction, {
        teacherId,
        method,
        deviceName: body.deviceName ?? null,
        userAgent: headers['user-agent'],
      });
      // Checked after the insert, which waits for a transaction that is disabling the teacher.
      if (!(await isTeacherActive(transaction, teacherId)))
        throw new HttpError(
          401,
          ERROR_CODES.accountDisabled,
          'The account is disabled',
        );
      await recordAuditEvent(transaction, AUDIT_ACTIONS[method], {
        teacherId,
        subjectId: session.id,
      });
      return session.token;
    });
  log.info({ teacherId, method }, 'teacher signed in');
  return { token, teacher };
}
