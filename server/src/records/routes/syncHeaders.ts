import { HEADERS, LIMITS, type SyncCursor } from '@noticebook/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

const headerValueSchema = z.string().min(1).max(LIMITS.nameLength).optional();

export const pullHeadersSchema = z.looseObject({
  [HEADERS.stamp]: headerValueSchema.describe(
    'The newest stamp that the client has seen',
  ),
});

export const writeHeadersSchema = pullHeadersSchema.extend({
  [HEADERS.idempotencyKey]: headerValueSchema.describe(
    'A repeated key gets the outcome of its first request',
  ),
});

export function setSyncHeaders(
  reply: FastifyReply,
  { version, stamp }: SyncCursor,
): void {
  reply.header(HEADERS.version, version);
  if (stamp !== null) reply.header(HEADERS.stamp, stamp);
}
