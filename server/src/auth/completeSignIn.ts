import type { DeviceLabel, SignInResponse, Teacher } from '@noticebook/domain';
import type { FastifyRequest } from 'fastify';
import { createSession, type SignInMethod } from './sessions';
import { clearAttempts } from './signInThrottle';

/** Starts a session for a `teacher` whose credentials the caller has verified. */
export async function completeSignIn(
  { server, body, headers, log }: FastifyRequest<{ Body: DeviceLabel }>,
  teacher: Teacher,
  method: SignInMethod,
): Promise<SignInResponse> {
  await clearAttempts(server.database, teacher.email);
  const token = await createSession(server.database, {
    teacherId: teacher.id,
    method,
    deviceName: body.deviceName ?? null,
    userAgent: headers['user-agent'],
  });
  log.info({ teacherId: teacher.id, method }, 'teacher signed in');
  return { token, teacher };
}
