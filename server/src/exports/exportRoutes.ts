import { Readable } from 'node:stream';
import {
  idSchema,
  mailLanguageSchema,
  signedUrlResponseSchema,
  type SignedUrlResponse,
} from '@noticebook/domain';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import type { Session } from '../auth/sessions';
import type { MediaStore } from '../media/store/mediaStore';
import { createUrlSigner } from '../auth/signedUrls';
import type { Archive } from './entries';
import { openStudentArchive } from './studentArchive';
import { openWorkspaceArchive } from './workspaceArchive';
import { createZipStream } from './zipStream';

/** The time within which a download must start. It may then take any time. */
const SIGNED_URL_SECONDS = 60;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const flagSchema = z
  .enum(['false', 'true'])
  .default('false')
  .transform(value => value === 'true');

const workspaceRequestSchemas = {
  tags: ['exports'],
  querystring: z.object({
    language: mailLanguageSchema.default('en'),
    region: z
      .string()
      .regex(/^([A-Z]{2}|\d{3})$/, 'expected a region code, such as MX or 419')
      .optional(),
    timeZone: z
      .string()
      .refine(isTimeZone, 'expected an IANA time zone')
      .default('UTC'),
  }),
};

const studentRequestSchemas = {
  tags: ['exports'],
  params: z.object({ id: idSchema }),
  querystring: workspaceRequestSchemas.querystring.extend({
    includeSharedEvidence: flagSchema,
    includeMentions: flagSchema,
    includeNotes: flagSchema,
  }),
};

const downloadSchemas = {
  security: [{ bearerToken: [] }],
  response: { 200: z.file().describe('The ZIP') },
};

function sendArchive(reply: FastifyReply, archive: Archive): FastifyReply {
  // Fastify reads and discards the body of a response to HEAD.
  const content =
    reply.request.method === 'HEAD'
      ? Readable.from([])
      : createZipStream(archive.listEntries());
  // A file name here would override the one that the app gives its download link.
  return reply
    .type('application/zip')
    .header('content-disposition', 'attachment')
    .send(content);
}

export const exportRoutes: FastifyPluginAsyncZod<{
  store: MediaStore;
}> = async (app, { store }) => {
  const { signPath, authorizeRequest } = await createUrlSigner(app);
  const downloadOptions = {
    config: { isPublic: true },
    onRequest: authorizeRequest,
  };

  async function createSignedUrl(
    archive: Archive,
    {
      session,
      path,
      query,
    }: {
      session: Session;
      path: string;
      query: Record<string, string | boolean>;
    },
  ): Promise<SignedUrlResponse> {
    const sizeBytes = await archive.measureMediaBytes();
    const expiresInSec = SIGNED_URL_SECONDS;
    return {
      path: signPath({
        session,
        path,
        query: mapValues(query, String),
        expiresInSec,
      }),
      expiresInSec,
      sizeBytes,
    };
  }

  app.get(
    '/students/:id/export',
    {
      ...downloadOptions,
      schema: {
        ...studentRequestSchemas,
        ...downloadSchemas,
        operationId: 'exportStudent',
        summary: "Download one student's ZIP with a token or a signed URL",
      },
    },
    async ({ workspace, params, query }, reply) =>
      sendArchive(
        reply,
        await openStudentArchive(workspace, store, params.id, query),
      ),
  );

  app.get(
    '/students/:id/export-url',
    {
      schema: {
        ...studentRequestSchemas,
        operationId: 'getStudentExportUrl',
        summary: "Get a short-lived URL for one student's ZIP",
        response: { 200: signedUrlResponseSchema },
      },
    },
    async ({ workspace, session, params, query }) =>
      createSignedUrl(
        await openStudentArchive(workspace, store, params.id, query),
        { session, path: `/students/${params.id}/export`, query },
      ),
  );

  app.get(
    '/export',
    {
      ...downloadOptions,
      schema: {
        ...workspaceRequestSchemas,
        ...downloadSchemas,
        operationId: 'exportWorkspace',
        summary: "Download the workspace's ZIP with a token or a signed URL",
      },
    },
    async ({ workspace, query }, reply) =>
      sendArchive(reply, openWorkspaceArchive(workspace, store, query)),
  );

  app.get(
    '/export-url',
    {
      schema: {
        ...workspaceRequestSchemas,
        operationId: 'getWorkspaceExportUrl',
        summary: "Get a short-lived URL for the workspace's ZIP",
        response: { 200: signedUrlResponseSchema },
      },
    },
    async ({ workspace, session, query }) =>
      createSignedUrl(openWorkspaceArchive(workspace, store, query), {
        session,
        path: '/export',
        query,
      }),
  );
};
