import {
  idSchema,
  parseInput,
  uploadPartSchema,
  uploadResponseSchema,
} from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import isEmpty from 'lodash/isEmpty.js';
import { z } from 'zod';
import { acceptMultipartBodies } from '../../http/multipartFiles';
import { setSyncHeaders } from '../../records/routes/syncHeaders';
import type { MediaStore } from '../store/mediaStore';
import { PartWriter } from './partWriter';
import { UploadReceiver } from './uploadReceiver';

const paramsSchema = z.object({ id: idSchema });

/** Documents the form. `UploadReceiver` validates it while it streams. */
const formSchema = z
  .object({ file: z.file(), thumbnail: z.file() })
  .partial()
  .nullish();

export const uploadRoutes: FastifyPluginAsyncZod<{
  store: MediaStore;
}> = async (app, { store }) => {
  const partWriter = new PartWriter(store);
  acceptMultipartBodies(app);

  app.post(
    '/evidence/:id/upload',
    {
      schema: {
        operationId: 'uploadMedia',
        summary:
          "Upload an evidence record's file, one part of it, or its thumbnail",
        tags: ['media'],
        consumes: ['multipart/form-data'],
        params: paramsSchema,
        querystring: uploadPartSchema.partial(),
        body: formSchema,
        response: { 200: uploadResponseSchema },
      },
    },
    async ({ params, query, raw, workspace }, reply) => {
      const evidence = await workspace.requireRecord('evidence', params.id);
      const part = isEmpty(query)
        ? undefined
        : parseInput(uploadPartSchema, query);
      const receiver = new UploadReceiver(
        store,
        partWriter,
        workspace,
        evidence,
      );
      const { cursor, ...response } = await receiver.receiveBody(raw, part);
      if (cursor) setSyncHeaders(reply, cursor);
      return response;
    },
  );

  app.get(
    '/evidence/:id/upload',
    {
      schema: {
        operationId: 'getUploadStatus',
        summary: 'Get the offset at which an upload continues',
        tags: ['media'],
        params: paramsSchema,
        querystring: uploadPartSchema.pick({ uploadId: true }).partial(),
        response: { 200: uploadResponseSchema },
      },
    },
    async ({ params, query, workspace }) => {
      const evidence = await workspace.requireRecord('evidence', params.id);
      return new UploadReceiver(
        store,
        partWriter,
        workspace,
        evidence,
      ).getStatus(query.uploadId);
    },
  );
};
