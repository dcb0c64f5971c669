import type { IncomingMessage } from 'node:http';
import {
  LIMITS,
  ROSTER_LIMITS,
  RosterError,
  type RosterErrorCode,
} from '@noticebook/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/httpError';
import {
  acceptMultipartBodies,
  createInvalidUploadError,
  readMultipartFiles,
} from '../http/multipartFiles';
import { readRosterFile } from './readRosterFile';
import { buildRosterPreview, rosterPreviewSchema } from './rosterPreview';

/** Documents the form. `receiveFile` validates it while it streams. */
const formSchema = z.object({ file: z.file() }).nullish();

const errorResponses: Partial<
  Record<RosterErrorCode, { statusCode: number; limit?: number }>
> = {
  rosterTooLarge: { statusCode: 413, limit: ROSTER_LIMITS.fileBytes },
  workbookTooLarge: { statusCode: 413, limit: ROSTER_LIMITS.unpackedBytes },
  tooManyRows: { statusCode: 413, limit: LIMITS.rosterRowCount },
  unsupportedRoster: { statusCode: 415 },
};

function convertToHttpError({ code, message, row }: RosterError): HttpError {
  const { statusCode = 422, limit } = errorResponses[code] ?? {};
  return new HttpError(statusCode, code, message, {
    field: 'file',
    limit,
    row,
  });
}

/** Keeps the file in memory only, because a roster may hold passwords and birth dates. */
async function receiveFile(request: IncomingMessage): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let fileCount = 0;
  let sizeBytes = 0;
  await readMultipartFiles(request, async (fieldName, content) => {
    fileCount++;
    if (fieldName !== 'file' || fileCount > 1)
      throw createInvalidUploadError(
        'file',
        'must be the only file in the form',
      );
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      if (sizeBytes > ROSTER_LIMITS.fileBytes)
        throw new RosterError('rosterTooLarge');
      chunks.push(chunk);
    }
  });
  if (fileCount === 0) throw createInvalidUploadError('file', 'is missing');
  return Buffer.concat(chunks);
}

export const rosterRoutes: FastifyPluginAsyncZod = async app => {
  acceptMultipartBodies(app);

  app.post(
    '/rosters/preview',
    {
      schema: {
        operationId: 'previewRoster',
        summary:
          'Read the students in a CSV, TSV or xlsx file, storing nothing',
        tags: ['students'],
        consumes: ['multipart/form-data'],
        body: formSchema,
        response: { 200: rosterPreviewSchema },
      },
    },
    async ({ raw }) => {
      try {
        return buildRosterPreview(await readRosterFile(await receiveFile(raw)));
      } catch (error) {
        throw error instanceof RosterError ? convertToHttpError(error) : error;
      }
    },
  );
};
