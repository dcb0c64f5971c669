import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { HttpError } from '../../http/httpError';
import type { ByteRange, MediaStore } from '../store/mediaStore';

export interface ServedObject {
  key: string;
  sizeBytes: number;
  contentType: string;
}

export function createMissingFileError(): HttpError {
  return new HttpError(404, 'mediaNotFound', 'The evidence has no such file');
}

/** A malformed header or several ranges select the whole file, as RFC 9110 permits. */
function selectRange(
  request: FastifyRequest,
  reply: FastifyReply,
  sizeBytes: number,
): ByteRange | undefined {
  const header = request.headers.range;
  if (!header || !/^bytes=(\d+-\d*|-\d+)$/.test(header)) return undefined;
  // range-parser rejects a suffix that is longer than the file, which must select all of it.
  const suffixBytes = Number(header.split('=-')[1]);
  if (suffixBytes > sizeBytes) return { start: 0, end: sizeBytes - 1 };
  const ranges = parseRange(sizeBytes, header);
  if (Array.isArray(ranges)) return ranges[0];
  reply.header('content-range', `bytes */${sizeBytes}`);
  throw new HttpError(
    416,
    'rangeNotSatisfiable',
    `Range: outside the file's ${sizeBytes} bytes`,
  );
}

/** Streams an object, or the byte range that the request asks for. */
export async function sendObject(
  request: FastifyRequest,
  reply: FastifyReply,
  store: MediaStore,
  { key, sizeBytes, contentType }: ServedObject,
): Promise<FastifyReply> {
  const range = selectRange(request, reply, sizeBytes);
  // Fastify reads and discards the body of a response to HEAD.
  const content =
    request.method === 'HEAD'
      ? Readable.from([])
      : await store.read(key, range);
  if (!content) throw createMissingFileError();
  if (range) {
    reply.status(206);
    reply.header(
      'content-range',
      `bytes ${range.start}-${range.end}/${sizeBytes}`,
    );
  }
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': 'private, no-store',
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-type': contentType,
    })
    .send(content);
}
