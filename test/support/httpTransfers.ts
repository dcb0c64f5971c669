import { randomUUID } from 'node:crypto';
import { request as sendRequest } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

const BLOCK_BYTES = 64 * 1024;

/** Resolves for any HTTP status and rejects without a response, as the platforms' HTTP stacks do. */
export function transferBytes(
  url,
  { method = 'GET', headers, blocks = [], signal } = {},
) {
  return new Promise((resolve, reject) => {
    const request = sendRequest(url, { method, headers, agent: false });
    request.setHeader('connection', 'keep-alive');
    const abortRequest = () =>
      request.destroy(new Error('The operation was aborted.'));
    request.on('error', reject);
    request.on('response', response =>
      buffer(response)
        .then(body => resolve({ status: response.statusCode, body }), reject)
        .finally(() => request.destroy()),
    );
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    Readable.from(blocks, { highWaterMark: 1 }).pipe(request);
  });
}

/** The text before and after the content of a multipart form's only file. */
export function buildMultipartEnvelope(fieldName: string) {
  const boundary = randomUUID();
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    opening: `--${boundary}\r\nContent-Disposition: form-data; name="${fieldName}"; filename="capture"\r\n\r\n`,
    closing: `\r\n--${boundary}--\r\n`,
  };
}

/** Posts `bytes` as the only file of a multipart form. */
export async function postMultipartFile(
  url,
  bytes,
  { fieldName, headers, signal, onProgress },
) {
  const { contentType, opening, closing } = buildMultipartEnvelope(fieldName);
  function* generateBlocks() {
    yield opening;
    for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
      yield bytes.subarray(offset, offset + BLOCK_BYTES);
      onProgress?.(Math.min(offset + BLOCK_BYTES, bytes.length));
    }
    yield closing;
  }
  const { status, body } = await transferBytes(url, {
    method: 'POST',
    headers: {
      ...headers,
      'content-type': contentType,
      'content-length': opening.length + bytes.length + closing.length,
    },
    blocks: generateBlocks(),
    signal,
  });
  return { status, body: body.toString() };
}
