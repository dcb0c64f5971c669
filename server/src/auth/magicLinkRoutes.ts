import {
  codeCredentialsSchema,
  deviceLabelSchema,
  emailSchema,
  ERROR_CODES,
  LIMITS,
  linkRequestSchema,
  parseInput,
  signInCodeSchema,
  signInResponseSchema,
  type CodeCredentials,
} from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../database/tables';
import { HttpError } from '../http/httpError';
import { completeSignIn } from './completeSignIn';
import { redeemLinkCode, redeemLinkToken } from './signInLinks';
import { enqueueSignInMail } from './signInMail';
import { reserveAttempt } from './signInThrottle';
import { getTeacher } from './teachers';

/** One object instead of a union, so that a refusal names the field. */
const verificationSchema = deviceLabelSchema.extend({
  token: z.string().trim().min(1).max(LIMITS.nameLength).nullish(),
  email: emailSchema.nullish(),
  code: signInCodeSchema.nullish(),
});

async function verifyToken(database: Database, token: string): Promise<string> {
  const teacherId = await redeemLinkToken(database, token);
  if (teacherId) return teacherId;
  throw new HttpError(
    401,
    ERROR_CODES.linkExpired,
    'token: unknown, used or expired',
    { field: 'token' },
  );
}

async function verifyCode(
  database: Database,
  credentials: CodeCredentials,
  ipAddress: string,
): Promise<string> {
  const { email } = credentials;
  await reserveAttempt(database, { kind: 'code', email, ipAddress });
  const teacherId = await redeemLinkCode(database, credentials);
  if (teacherId) return teacherId;
  throw new HttpError(
    401,
    ERROR_CODES.wrongCode,
    'code: wrong, used or expired',
    { field: 'code' },
  );
}

export const magicLinkRoutes: FastifyPluginAsyncZod = async app => {
  const { database, settings } = app;

  app.post(
    '/auth/magic-link',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'requestMagicLink',
        summary: 'Mail a sign-in link and code, if the address has an account',
        tags: ['auth'],
        body: linkRequestSchema,
        response: { 202: z.object({}) },
      },
    },
    async (request, reply) => {
      if (!settings.mail)
        throw new HttpError(
          422,
          'mailUnavailable',
          'This server sends no mail, because SMTP_URL is not set',
        );
      const { email, language } = request.body;
      await reserveAttempt(database, {
        kind: 'linkRequest',
        email,
        ipAddress: request.ip,
      });
      await enqueueSignInMail(database, email, language ?? 'en');
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/magic-link/verify',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'verifyMagicLink',
        summary:
          "Exchange a link's token, or an e-mail address and code, for a bearer token",
        tags: ['auth'],
        body: verificationSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async request => {
      const { body, ip } = request;
      const teacherId = body.token
        ? await verifyToken(database, body.token)
        : await verifyCode(
            database,
            parseInput(codeCredentialsSchema, body),
            ip,
          );
      const teacher = await getTeacher(database, teacherId);
      return completeSignIn(request, teacher, 'link');
    },
  );
};
