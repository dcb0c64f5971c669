import type { IncomingMessage } from 'node:http';
import { finished, type Readable } from 'node:stream';
import {
  Busboy,
  type BusboyHeaders,
  type BusboyInstance,
} from '@fastify/busboy';
import { MEDIA_ERROR_CODES } from '@noticebook/domain';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './httpError';

const FORM_LIMITS = { parts: 20, fieldSize: 1024 };
/** With the default, which is less than a chunk, the socket is paused after every read. */
const PARSER_BUFFER_BYTES = 256 * 1024;

export function createInvalidUploadError(
  field: string,
  problem: string,
): HttpError {
  return new HttpError(
    400,
    MEDIA_ERROR_CODES.invalidUpload,
    `${field}: ${problem}`,
    { field },
  );
}

/** Makes the plugin's routes take a multipart body instead of JSON, and leaves it unread for `readMultipartFiles`. */
export function acceptMultipartBodies(app: FastifyInstance): void {
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser('multipart/form-data', async () => undefined);
}

function createParser(request: IncomingMessage): BusboyInstance {
  try {
    return new Busboy({
      headers: request.headers as BusboyHeaders,
      limits: FORM_LIMITS,
      highWaterMark: PARSER_BUFFER_BYTES,
      fileHwm: PARSER_BUFFER_BYTES,
    });
  } catch {
    throw createInvalidUploadError(
      'file',
      'the body must be multipart/form-data with a boundary',
    );
  }
}

/**
 * Passes each file of a multipart body to `consumeFile`, and settles after every call has settled.
 * Resolves only if the body ended with its closing boundary. @fastify/multipart wraps the same
 * parser, but reports a truncated body as a normal end.
 */
export async function readMultipartFiles(
  request: IncomingMessage,
  consumeFile: (
    fieldName: string,
    content: AsyncIterable<Uint8Array>,
  ) => Promise<void>,
): Promise<void> {
  const parser = createParser(request);
  const streams: Readable[] = [];
  const tasks: Promise<void>[] = [];
  try {
    await new Promise((resolve, reject) => {
      const rejectIncomplete = (): void =>
        reject(
          createInvalidUploadError(
            'file',
            'the multipart body is truncated or malformed',
          ),
        );
      parser.on('file', (fieldName, content) => {
        content.on('error', rejectIncomplete);
        streams.push(content);
        // Destroying the stream would emit an error that hides the consumer's own.
        const chunks = content.iterator({ destroyOnReturn: false });
        const task = consumeFile(fieldName, chunks);
        task.catch(reject);
        tasks.push(task);
      });
      parser.on('partsLimit', () =>
        reject(
          createInvalidUploadError(
            'file',
            `the form has more than ${FORM_LIMITS.parts} fields`,
          ),
        ),
      );
      parser.on('error', rejectIncomplete);
      parser.on('finish', resolve);
      finished(request, error => error && rejectIncomplete());
      request.pipe(parser);
    });
    await Promise.all(tasks);
  } catch (error) {
    // Phones and browsers read the response only after sending the whole body, so the rest is discarded.
    request.unpipe(parser).resume();
    for (const stream of streams) stream.destroy();
    await Promise.allSettled(tasks);
    throw error;
  }
}
