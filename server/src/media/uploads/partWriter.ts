import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import {
  UPLOAD_LIMITS,
  type MediaKind,
  type UploadPart,
} from '@noticebook/domain';
import { LruMap } from 'toad-cache';
import { createInvalidUploadError } from '../../http/multipartFiles';
import type { MediaStore, StagedObject } from '../store/mediaStore';
import { FileInspector, stageFile, type StagedFile } from './stageFile';
import { readPart, type StoredPart } from './storedParts';

const MAX_CACHED_INSPECTOR_COUNT = 2000;

/** A request's part. If it was appended, `offset` is 0 and the staged bytes include the earlier parts. */
export interface StagedPart extends StagedObject {
  offset: number;
  endOffset: number;
  /** Has inspected every byte before `endOffset`. */
  inspector?: FileInspector;
}

/** Passes `source` through while counting it, and fails if its length is not valid for `part`. */
function measurePart(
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

/**
 * Writes each byte of an upload once, by appending a part to those before it. Where the store
 * cannot, or another request holds their lock, the part is stored apart and copied at the end.
 */
export class PartWriter {
  /** By part key. Without an entry, as after a restart, the last part reads the file again to hash it. */
  private readonly inspectors = new LruMap<FileInspector>(
    MAX_CACHED_INSPECTOR_COUNT,
  );

  constructor(private readonly store: MediaStore) {}

  /** `earlierParts` must end at `part.offset`. */
  async stagePart(
    kind: MediaKind,
    earlierParts: StoredPart[],
    part: UploadPart,
    content: AsyncIterable<Uint8Array>,
  ): Promise<StagedPart> {
    const { store } = this;
    const { chunks, getEndOffset } = measurePart(content, part);
    const previousPart = earlierParts.at(-1);
    if (!previousPart) {
      const inspector = new FileInspector(kind);
      const staged = await store.stage(inspector.inspectChunks(chunks));
      return { ...staged, offset: 0, endOffset: getEndOffset(), inspector };
    }
    if (previousPart.lockedKey) {
      const inspector = this.inspectors.get(previousPart.key)?.createCopy();
      const staged = await store.stageAppended?.(
        previousPart,
        previousPart.lockedKey,
        inspector?.inspectChunks(chunks) ?? chunks,
      );
      if (staged)
        return { ...staged, offset: 0, endOffset: getEndOffset(), inspector };
    }
    const staged = await store.stage(chunks);
    return { ...staged, offset: part.offset, endOffset: getEndOffset() };
  }

  async commitPart(part: StagedPart, key: string): Promise<void> {
    await part.commit(key);
    if (part.inspector) this.inspectors.set(key, part.inspector);
  }

  /** Returns the whole file, given its last part. */
  async joinParts(
    kind: MediaKind,
    earlierParts: StoredPart[],
    lastPart: StagedPart,
  ): Promise<StagedFile> {
    if (lastPart.offset > 0) {
      const content = this.concatenateParts(earlierParts, lastPart);
      return stageFile(this.store, kind, content);
    }
    let { inspector } = lastPart;
    if (!inspector) {
      inspector = new FileInspector(kind);
      const chunks = inspector.inspectChunks(await lastPart.read());
      await finished(Readable.from(chunks).resume());
    }
    return { ...lastPart, ...inspector.summarizeFile() };
  }

  private async *concatenateParts(
    earlierParts: StoredPart[],
    lastPart: StagedObject,
  ): AsyncIterable<Uint8Array> {
    for (const part of earlierParts) yield* await readPart(this.store, part);
    yield* await lastPart.read();
  }
}
