import { extname } from 'node:path';
import {
  getResourcePath,
  idSchema,
  MEDIA_VARIANTS,
  signedUrlResponseSchema,
  type Evidence,
  type MediaResource,
  type MediaVariant,
} from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import upperFirst from 'lodash/upperFirst.js';
import { z } from 'zod';
import { CONTENT_TYPES } from '../mediaFormats';
import { findThumbnailKey } from '../mediaKeys';
import type { MediaStore } from '../store/mediaStore';
import {
  createMissingFileError,
  sendObject,
  type ServedObject,
} from './sendObject';
import { createUrlSigner } from '../../auth/signedUrls';

/** A signed URL lasts this long plus the recording's duration, since a player keeps requesting ranges. */
const SIGNED_URL_SECONDS = 10 * 60;

const paramsSchema = z.object({ id: idSchema });

async function findObject(
  store: MediaStore,
  teacherId: string,
  { id, kind, remotePath }: Evidence,
  variant: MediaVariant,
): Promise<ServedObject> {
  const key =
    variant === 'media'
      ? remotePath
      : await findThumbnailKey(store, { teacherId, evidenceId: id });
  const sizeBytes = key && (await store.getSize(key));
  if (kind === 'text' || !key || !sizeBytes) throw createMissingFileError();
  const contentTypes = CONTENT_TYPES[variant === 'media' ? kind : variant];
  const contentType =
    contentTypes[extname(key).slice(1)] ?? 'application/octet-stream';
  return { key, sizeBytes, contentType };
}

export const downloadRoutes: FastifyPluginAsyncZod<{
  store: MediaStore;
  resource: MediaResource;
}> = async (app, { store, resource }) => {
  const basePath = getResourcePath(resource);
  const operationPrefix = resource === 'evidence' ? 'get' : 'getDeleted';
  const { signPath, authorizeRequest } = await createUrlSigner(app);

  for (const variant of MEDIA_VARIANTS) {
    app.get(
      `${basePath}/:id/${variant}`,
      {
        config: { isPublic: true },
        onRequest: authorizeRequest,
        schema: {
          operationId: `${operationPrefix}${upperFirst(variant)}`,
          summary: `Download the ${variant} file with a token or a signed URL`,
          tags: ['media'],
          security: [{ bearerToken: [] }],
          params: paramsSchema,
          response: {
            200: z.file().describe('The file'),
            206: z.file().describe('The requested byte range'),
          },
        },
      },
      async (request, reply) => {
        const { workspace, params } = request;
        const evidence = await workspace.requireRecord(resource, params.id);
        const object = await findObject(
          store,
          workspace.teacherId,
          evidence,
          variant,
        );
        return sendObject(request, reply, store, object);
      },
    );
  }

  app.get(
    `${basePath}/:id/media-url`,
    {
      schema: {
        operationId: `${operationPrefix}MediaUrl`,
        summary: 'Get a short-lived download URL that needs no token',
        tags: ['media'],
        params: paramsSchema,
        querystring: z.object({
          variant: z.enum(MEDIA_VARIANTS).default('media'),
        }),
        response: { 200: signedUrlResponseSchema },
      },
    },
    async ({ params, query: { variant }, session, workspace }) => {
      const { teacherId } = workspace;
      const evidence = await workspace.requireRecord(resource, params.id);
      const { sizeBytes } = await findObject(
        store,
        teacherId,
        evidence,
        variant,
      );
      const expiresInSec =
        SIGNED_URL_SECONDS + Math.ceil(evidence.durationSec ?? 0);
      const path = signPath({
        session,
        path: `${basePath}/${evidence.id}/${variant}`,
        expiresInSec,
      });
      return { path, expiresInSec, sizeBytes };
    },
  );
};
