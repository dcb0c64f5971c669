import { Readable } from 'node:stream';
import {
  MEDIA_ERROR_CODES,
  UPLOAD_LIMITS,
  type UploadPart,
} from '@noticebook/domain';
import { HttpError } from '../http/httpError';
import {
  getCompletionKey,
  getPartKey,
  getPartsPrefix,
  type MediaOwner,
} from './mediaKeys';
import type { MediaStore, StagedObject } from './mediaStore';
import { createInvalidUploadError } from './stageFile';

export interface UploadProgress {
  /** The keys of the consecutive parts from offset 0. */
  partKeys: string[];
  receivedBytes: number;
  isComplete: boolean;
}

export function createOffsetMismatchError(receivedBytes: number): HttpError {
  return new HttpError(
    409,
    MEDIA_ERROR_CODES.offsetMismatch,
    `offset: the next part starts at ${receivedBytes}`,
    { field: 'offset', limit: receivedBytes },
  );
}

/** Reads an upload's progress from the store alone, so any process can continue it. */
export async function getUploadProgress(
  store: MediaStore,
  owner: MediaOwner,
  uploadId: string,
): Promise<UploadProgress> {
  const objects = await store.listObjects(getPartsPrefix(owner));
  const objectsByKey = new Map(objects.map(object => [object.key, object]));
  const partKeys: string[] = [];
  let receivedBytes = 0;
  let part = objectsByKey.get(getPartKey(owner, uploadId, 0));
  while (part && part.sizeBytes > 0) {
    partKeys.push(part.key);
    receivedBytes += part.sizeBytes;
    part = objectsByKey.get(getPartKey(owner, uploadId, receivedBytes));
  }
  const isComplete = objectsByKey.has(getCompletionKey(owner, uploadId));
  return { partKeys, receivedBytes, isComplete };
}

/** Passes `source` through while counting it, and fails if its length is not valid for `part`. */
export function measurePart(
  source: AsyncIterable<Uint8Array>,
  { offset, size }: UploadPart,
): { chunks: AsyncIterable<Uint8Array>; getEndOffset(): number } {
  let endOffset = offset;
  async function* readChunks(): AsyncIterable<Uint8Array> {
    for await (const chunk of source) {
      endOffset += chunk.length;
      if (endOffset > size) {
        throw createInvalidUploadError('file', `extends past size ${size}`);
      }
      yield chunk;
    }
    if (endOffset < size && endOffset - offset < UPLOAD_LIMITS.minPartBytes) {
      throw createInvalidUploadError(
        'file',
        `every part but the last must have at least ${UPLOAD_LIMITS.minPartBytes} bytes`,
      );
    }
  }
  return { chunks: readChunks(), getEndOffset: () => endOffset };
}

export async function* concatenateParts(
  store: MediaStore,
  partKeys: string[],
  lastPart: StagedObject,
): AsyncIterable<Uint8Array> {
  for (const key of partKeys) {
    const content = await store.read(key);
    // A concurrent request completed or restarted the upload.
    if (!content) throw createOffsetMismatchError(0);
    yield* content;
  }
  yield* await lastPart.read();
}

/** Replaces the parts with a completion record, so that a repeated part is recognised. */
export async function completeUpload(
  store: MediaStore,
  owner: MediaOwner,
  uploadId: string,
  partKeys: string[],
): Promise<void> {
  const completion = await store.stage(Readable.from([]));
  await completion.commit(getCompletionKey(owner, uploadId));
  await Promise.all(partKeys.map(key => store.remove(key)));
}

/** An evidence record keeps the parts of one upload at most, which bounds its storage. */
export async function removeOtherUploads(
  store: MediaStore,
  owner: MediaOwner,
  uploadId: string,
): Promise<void> {
  const prefix = getPartsPrefix(owner);
  for (const { key } of await store.listObjects(prefix)) {
    if (!key.startsWith(`${prefix}/${uploadId}.`)) await store.remove(key);
  }
}
