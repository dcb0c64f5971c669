import {
  credentialsSchema,
  deviceLabelSchema,
  ERROR_CODES,
  signInOptionsSchema,
  signInResponseSchema,
} from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/httpError';
import { completeSignIn } from './completeSignIn';
import { revokeSession } from './sessions';
import { reserveAttempt } from './signInThrottle';
import { hasPasswordChanged, verifyCredentials } from './teachers';

export const authRoutes: FastifyPluginAsyncZod = async app => {
  const { database, settings } = app;

  app.get(
    '/auth/options',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getSignInOptions',
        summary: 'Identify the server, and learn whether it mails links',
        tags: ['auth'],
        response: { 200: signInOptionsSchema },
      },
    },
    async () => ({
      product: 'noticebook' as const,
      magicLink: settings.mail !== null,
    }),
  );

  app.post(
    '/auth/sign-in',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'signIn',
        summary: 'Exchange an e-mail address and password for a bearer token',
        tags: ['auth'],
        body: credentialsSchema.extend(deviceLabelSchema.shape),
        response: { 200: signInResponseSchema },
      },
    },
    async request => {
      await reserveAttempt(database, {
        kind: 'password',
        email: request.body.email,
        ipAddress: request.ip,
      });
      const verified = await verifyCredentials(database, request.body);
      if (verified) {
        const response = await completeSignIn(
          request,
          verified.teacher,
          'password',
        );
        // A password change during verification did not revoke this session, so its token is withheld.
        if (!(await hasPasswordChanged(database, verified))) return response;
      }
      throw new HttpError(
        401,
        ERROR_CODES.wrongCredentials,
        'Wrong e-mail or password',
      );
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
