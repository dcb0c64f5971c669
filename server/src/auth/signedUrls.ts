import { createHmac, timingSafeEqual } from 'node:crypto';
import { idSchema } from '@noticebook/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import type { Session } from './sessions';
import { getSecret } from '../database/secrets';
import type { Database } from '../database/tables';
import { HttpError } from '../http/httpError';

/** `expires` is in seconds since the epoch. */
const signedQuerySchema = z.looseObject({
  teacherId: idSchema,
  sessionId: idSchema,
  expires: z.string(),
  signature: z.string(),
});

interface UrlGrant {
  session: Session;
  path: string;
  query?: Record<string, string>;
  expiresInSec: number;
}

/** A signature covers the path and the whole query. It ends when it expires or its session is revoked. */
interface UrlSigner {
  signPath: (grant: UrlGrant) => string;
  /** Sets `request.workspace` from the signed query if there is one, and otherwise from the bearer token. */
  authorizeRequest: (request: FastifyRequest) => Promise<void>;
}

function computeSignature(
  secret: Buffer,
  path: string,
  query: Record<string, unknown>,
): string {
  const parameters = sortBy(Object.entries(query), ([name]) => name);
  return createHmac('sha256', secret)
    .update(JSON.stringify([path, parameters]))
    .digest('base64url');
}

function areSignaturesEqual(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return (
    firstBytes.length === secondBytes.length &&
    timingSafeEqual(firstBytes, secondBytes)
  );
}

async function isSessionActive(
  database: Database,
  teacherId: string,
  sessionId: string,
): Promise<boolean> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('teacher_id', '=', teacherId)
    .where('id', '=', sessionId)
    .where('revoked_at', 'is', null)
    .executeTakeFirst();
  return session !== undefined;
}

export async function createUrlSigner(
  app: FastifyInstance,
): Promise<UrlSigner> {
  const secret = await getSecret(app.database, 'mediaUrl');
  return {
    signPath({ session, path, query, expiresInSec }) {
      const claims = {
        ...query,
        teacherId: session.teacherId,
        sessionId: session.id,
        expires: String(Math.floor(Date.now() / 1000) + expiresInSec),
      };
      const signature = computeSignature(secret, path, claims);
      return `${path}?${new URLSearchParams({ ...claims, signature })}`;
    },

    async authorizeRequest(request) {
      const signedQuery = signedQuerySchema.safeParse(request.query).data;
      if (!signedQuery) return app.authenticate(request);
      const { signature, ...claims } = signedQuery;
      const path = request.url.slice(0, request.url.indexOf('?'));
      const isValid =
        areSignaturesEqual(signature, computeSignature(secret, path, claims)) &&
        Number(claims.expires) * 1000 > Date.now() &&
        (await isSessionActive(
          app.database,
          claims.teacherId,
          claims.sessionId,
        ));
      if (!isValid)
        throw new HttpError(
          401,
          'invalidSignature',
          'The signed URL is invalid or has expired',
        );
      request.workspace = app.workspaces.open(claims.teacherId);
    },
  };
}
