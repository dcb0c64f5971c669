import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { HttpError } from './httpError';

export const healthRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getHealth',
        summary: 'Check that the database answers',
        tags: ['server'],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async request => {
      try {
        await sql`select 1`.execute(app.database);
      } catch (error) {
        request.log.error({ err: error }, 'health query failed');
        throw new HttpError(
          503,
          'databaseUnavailable',
          'The database does not answer',
        );
      }
      return { status: 'ok' as const };
    },
  );
};
