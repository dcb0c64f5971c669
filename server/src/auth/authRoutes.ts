import {
  credentialsSchema,
  ERROR_CODES,
  signInResponseSchema,
} from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/httpError';
import { createSession, revokeSession } from './sessions';
import { clearSignInAttempts, reserveSignInAttempt } from './signInThrottle';
import { findTeacherByCredentials } from './teachers';

export const authRoutes: FastifyPluginAsyncZod = async app => {
  const { database } = app;

  app.post(
    '/auth/sign-in',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'signIn',
        summary: 'Exchange an e-mail address and password for a bearer token',
        tags: ['auth'],
        body: credentialsSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      const delaySeconds = await reserveSignInAttempt(
        database,
        email,
        request.ip,
      );
      if (delaySeconds > 0) {
        reply.header('retry-after', delaySeconds);
        throw new HttpError(
          429,
          'tooManyAttempts',
          `Too many failed sign-ins. Retry in ${delaySeconds} s`,
          {
            limit: delaySeconds,
          },
        );
      }
      const teacher = await findTeacherByCredentials(database, request.body);
      if (!teacher)
        throw new HttpError(
          401,
          ERROR_CODES.wrongCredentials,
          'Wrong e-mail or password',
        );

      await clearSignInAttempts(database, email);
      const token = await createSession(
        database,
        teacher.id,
        request.headers['user-agent'],
      );
      request.log.info({ teacherId: teacher.id }, 'teacher signed in');
      return { token, teacher };
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        operationId: 'signOut',
        summary: 'Revoke the bearer token',
        tags: ['auth'],
        response: { 200: z.object({}) },
      },
    },
    async request => {
      await revokeSession(database, request.session);
      return {};
    },
  );
};
