import { MEDIA_ERROR_CODES } from '@noticebook/domain';
import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../../http/httpError';
import { createInvalidUploadError } from '../../http/multipartFiles';
import { CONTENT_TYPES, MAX_FILE_BYTES, type FileKind } from '../mediaFormats';
import type { MediaStore, StagedObject } from '../store/mediaStore';
import { DeferredHash } from './deferredHash';

/** The sample size that file-type recommends. */
const HEADER_BYTES = 4100;

interface FileSummary {
  extension: string;
  sha256: string;
  sizeBytes: number;
}

export type StagedFile = StagedObject & FileSummary;

function getFieldName(kind: FileKind): string {
  return kind === 'thumbnail' ? 'thumbnail' : 'file';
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

/** Hashes a file as it streams, and fails as soon as its size or its content's type is wrong for `kind`. */
export class FileInspector {
  private hash = new DeferredHash();
  private sizeBytes = 0;
  private extension = '';

  constructor(private readonly kind: FileKind) {}

  /** Passes `source` through, as the bytes that follow those of earlier calls. */
  async *inspectChunks(
    source: AsyncIterable<Uint8Array>,
  ): AsyncIterable<Uint8Array> {
    const headerChunks: Uint8Array[] = [];
    const inspectHeader = (): Promise<string> =>
      detectExtension(
        this.kind,
        Buffer.concat(headerChunks, Math.min(this.sizeBytes, HEADER_BYTES)),
      );
    for await (const chunk of source) {
      this.sizeBytes += chunk.length;
      assertFileSize(this.kind, this.sizeBytes);
      if (!this.extension) {
        headerChunks.push(chunk);
        if (this.sizeBytes >= HEADER_BYTES)
          this.extension = await inspectHeader();
      }
      this.hash.update(chunk);
      yield chunk;
    }
    this.extension ||= await inspectHeader();
  }

  createCopy(): FileInspector {
    const copy = new FileInspector(this.kind);
    copy.hash = this.hash.copy();
    copy.sizeBytes = this.sizeBytes;
    copy.extension = this.extension;
    return copy;
  }

  /** Ends the inspection. */
  summarizeFile(): FileSummary {
    const { extension, sizeBytes } = this;
    return { extension, sizeBytes, sha256: this.hash.digest() };
  }
}

export async function stageFile(
  store: MediaStore,
  kind: FileKind,
  source: AsyncIterable<Uint8Array>,
): Promise<StagedFile> {
  const inspector = new FileInspector(kind);
  const staged = await store.stage(inspector.inspectChunks(source));
  return { ...staged, ...inspector.summarizeFile() };
}
