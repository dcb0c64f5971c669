import { createHash } from 'node:crypto';
import { MEDIA_ERROR_CODES } from '@noticebook/domain';
import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../http/httpError';
import { CONTENT_TYPES, MAX_FILE_BYTES, type FileKind } from './mediaFormats';
import type { MediaStore, StagedObject } from './mediaStore';

/** The sample size that file-type recommends. */
const HEADER_BYTES = 4100;

export interface StagedFile extends StagedObject {
  extension: string;
  sha256: string;
  sizeBytes: number;
}

function getFieldName(kind: FileKind): string {
  return kind === 'thumbnail' ? 'thumbnail' : 'file';
}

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

export function assertFileSize(kind: FileKind, sizeBytes: number): void {
  const limit = MAX_FILE_BYTES[kind];
  if (sizeBytes <= limit) return;
  const field = getFieldName(kind);
  throw new HttpError(
    413,
    MEDIA_ERROR_CODES.fileTooLarge,
    `${field}: exceeds the ${kind} limit of ${limit / 1024 / 1024} MB`,
    { field, limit },
  );
}

async function detectExtension(
  kind: FileKind,
  header: Uint8Array,
): Promise<string> {
  const field = getFieldName(kind);
  if (header.length === 0) throw createInvalidUploadError(field, 'is empty');
  // file-type throws on some malformed containers.
  const fileType = await fileTypeFromBuffer(header).catch(() => undefined);
  if (fileType && fileType.ext in CONTENT_TYPES[kind]) return fileType.ext;
  const formats = Object.keys(CONTENT_TYPES[kind]).join(', ');
  throw new HttpError(
    415,
    MEDIA_ERROR_CODES.unsupportedMediaType,
    `${field}: content is not a supported ${kind} format (${formats})`,
    { field },
  );
}

/** Stages and hashes `source`, and fails as soon as its size or its content's type is wrong for `kind`. */
export async function stageFile(
  store: MediaStore,
  kind: FileKind,
  source: AsyncIterable<Uint8Array>,
): Promise<StagedFile> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  let extension = '';

  async function* validateChunks(): AsyncIterable<Uint8Array> {
    const headerChunks: Uint8Array[] = [];
    const inspectHeader = (): Promise<string> =>
      detectExtension(
        kind,
        Buffer.concat(headerChunks, Math.min(sizeBytes, HEADER_BYTES)),
      );
    for await (const chunk of source) {
      sizeBytes += chunk.length;
      assertFileSize(kind, sizeBytes);
      if (!extension) {
        headerChunks.push(chunk);
        if (sizeBytes >= HEADER_BYTES) extension = await inspectHeader();
      }
      hash.update(chunk);
      yield chunk;
    }
    extension ||= await inspectHeader();
  }

  const staged = await store.stage(validateChunks());
  return { ...staged, extension, sizeBytes, sha256: hash.digest('hex') };
}
