import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import maxBy from 'lodash/maxBy.js';
import { getPartsPrefix, type MediaOwner } from '../mediaKeys';
import {
  ObjectRemovedError,
  type LeadingBytes,
  type MediaStore,
  type StoredObject,
} from '../store/mediaStore';

const PART_NAME =
  /^(?<offset>\d+)(?:\.(?<size>\d+)\.[\da-f-]+(?<lock>\.locked)?)?$/;
const LOCK_SUFFIX = '.locked';
const COMPLETION_NAME = 'complete';

export interface StoredPart extends LeadingBytes {
  offset: number;
  /** Set if a request may append to the part: its key while one does. */
  lockedKey?: string;
}

export interface UploadProgress {
  /** The consecutive parts from offset 0. */
  parts: StoredPart[];
  receivedBytes: number;
  /** Whether the evidence's file is the one that this upload sent. */
  isAttached: boolean;
}

export async function readPart(
  store: MediaStore,
  { key, sizeBytes }: StoredPart,
): Promise<Readable> {
  const range = { start: 0, end: sizeBytes - 1 };
  // A stalled request may have released its lock since the part was listed.
  const content =
    (await store.read(key, range)) ??
    (await store.read(key.replace(LOCK_SUFFIX, ''), range));
  if (!content) throw new ObjectRemovedError(`Part ${key} was removed`);
  return content;
}

/**
 * The objects of one upload in parts. They are its only state, so any process can continue it.
 * After `<uploadId>.`, an object's name is one of these:
 *
 * - `0.<size>.<random id>`: the file's first `size` bytes. Later parts are appended to it, under
 *   a new key each time. It ends in `.locked` during an append, and for good after a kill.
 * - `<offset>`: a part that could not be appended. Release 0.1.0 stored every part so.
 * - `complete`: written before the whole file is committed, it names that file as `LeadingBytes`,
 *   since the commit may consume the parts. Release 0.1.0 wrote it empty, after attaching the file.
 */
export class StoredParts {
  private readonly partsPrefix: string;
  private readonly keyPrefix: string;

  constructor(
    private readonly store: MediaStore,
    owner: MediaOwner,
    uploadId: string,
  ) {
    this.partsPrefix = getPartsPrefix(owner);
    this.keyPrefix = `${this.partsPrefix}/${uploadId}.`;
  }

  createPartKey(offset: number, endOffset: number): string {
    const name = offset === 0 ? `0.${endOffset}.${randomUUID()}` : offset;
    return `${this.keyPrefix}${name}`;
  }

  /** `remotePath` is the evidence's. */
  async readProgress(remotePath: string | null): Promise<UploadProgress> {
    const objects = await this.listOwnObjects();
    const candidates = objects.flatMap(object => this.parsePart(object) ?? []);
    let isAttached = false;
    if (objects.some(({ key }) => key === this.getCompletionKey())) {
      const file = await this.readCompletion();
      isAttached = file ? file.key === remotePath : remotePath !== null;
      if (file && (await this.store.getSize(file.key)) !== undefined)
        candidates.push({ ...file, offset: 0 });
    }

    const findLongestPart = (offset: number): StoredPart | undefined =>
      maxBy(
        candidates.filter(part => part.offset === offset && part.sizeBytes > 0),
        'sizeBytes',
      );
    const parts: StoredPart[] = [];
    let receivedBytes = 0;
    let part = findLongestPart(0);
    while (part) {
      parts.push(part);
      receivedBytes += part.sizeBytes;
      part = findLongestPart(receivedBytes);
    }
    return { parts, receivedBytes, isAttached };
  }

  /** Records that the acknowledged parts are about to become the start of `file`. */
  async writeCompletion(file: LeadingBytes): Promise<void> {
    const content = Readable.from([Buffer.from(JSON.stringify(file))]);
    const staged = await this.store.stage(content);
    await staged.commit(this.getCompletionKey()).finally(staged.discard);
  }

  /** Keeps the completion record, so that a repeated part is recognised. */
  async removeParts(): Promise<void> {
    const objects = await this.listOwnObjects();
    await Promise.all(
      objects
        .filter(({ key }) => key !== this.getCompletionKey())
        .map(({ key }) => this.store.remove(key)),
    );
  }

  /** An evidence record keeps the parts of one upload at most, which bounds its storage. */
  async removeOtherUploads(): Promise<void> {
    for (const { key } of await this.store.listObjects(this.partsPrefix)) {
      if (!key.startsWith(this.keyPrefix)) await this.store.remove(key);
    }
  }

  private getCompletionKey(): string {
    return this.keyPrefix + COMPLETION_NAME;
  }

  private async listOwnObjects(): Promise<StoredObject[]> {
    const objects = await this.store.listObjects(this.partsPrefix);
    return objects.filter(({ key }) => key.startsWith(this.keyPrefix));
  }

  private parsePart({ key, sizeBytes }: StoredObject): StoredPart | undefined {
    const name = PART_NAME.exec(key.slice(this.keyPrefix.length))?.groups;
    if (!name) return undefined;
    // A power failure can undo the lock and keep bytes that were never acknowledged.
    const isAppendable = !name.lock && Number(name.size) === sizeBytes;
    return {
      key,
      offset: Number(name.offset),
      sizeBytes: name.size ? Number(name.size) : sizeBytes,
      lockedKey: isAppendable ? key + LOCK_SUFFIX : undefined,
    };
  }

  private async readCompletion(): Promise<LeadingBytes | undefined> {
    const content = await this.store.read(this.getCompletionKey());
    const json = content && (await text(content));
    return json ? (JSON.parse(json) as LeadingBytes) : undefined;
  }
}
