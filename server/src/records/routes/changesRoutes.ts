import compress from '@fastify/compress';
import { HEADERS, idSchema, RESOURCES } from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { addTeacherId, buildResponseSchema } from './recordResponses';
import { pullHeadersSchema } from './syncHeaders';

const changeSchema = z.union(
  RESOURCES.map(resource =>
    z.object({
      resource: z.literal(resource),
      id: idSchema,
      record: buildResponseSchema(resource).nullable(),
    }),
  ),
);

const changesPageSchema = z.object({
  version: z.int(),
  stamp: z.string().nullable(),
  latestVersion: z.int(),
  changes: z.array(changeSchema),
});

export const changesRoutes: FastifyPluginAsyncZod = async app => {
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
  });

  app.get(
    '/changes',
    {
      schema: {
        operationId: 'listChanges',
        summary:
          'List the records written or removed after a version, oldest first',
        tags: ['sync'],
        headers: pullHeadersSchema,
        querystring: z.object({
          since: z.coerce.number().int().min(0).default(0),
        }),
        response: { 200: changesPageSchema },
      },
    },
    async ({ query, headers, workspace }) => {
      const page = await workspace.readChanges(
        query.since,
        headers[HEADERS.stamp],
      );
      const changes = page.changes.map(change => ({
        ...change,
        record:
          change.record && addTeacherId(change.record, workspace.teacherId),
      }));
      return { ...page, changes };
    },
  );
};
