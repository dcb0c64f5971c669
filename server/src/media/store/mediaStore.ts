import type { Readable } from 'node:stream';

/** Inclusive byte positions, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredObject {
  key: string;
  sizeBytes: number;
  modifiedAt: Date;
}

/** The first `sizeBytes` of the object `key`, which may hold more. */
export type LeadingBytes = Pick<StoredObject, 'key' | 'sizeBytes'>;

/** Bytes that were received but have no key yet. Only the process that staged them can use them. */
export interface StagedObject {
  read(): Promise<Readable>;
  /** Publishes the bytes under `key` atomically, and resolves once they survive a power failure. */
  commit(key: string): Promise<void>;
  /** Releases the bytes. Has no effect after `commit`. */
  discard(): Promise<void>;
}

/**
 * Immutable objects under slash-separated keys, shared by every server process.
 * A prefix is a whole number of key segments, without a trailing slash.
 */
export interface MediaStore {
  /** Consumes `source`. If that throws, nothing remains. */
  stage(source: AsyncIterable<Uint8Array>): Promise<StagedObject>;
  /**
   * Stages the whole object `start` followed by `source`, without a copy. Until the result is committed or
   * discarded, and after a kill, the object is named `lockedKey` and may have grown. A commit consumes
   * it, and a failure or discard restores it. If no object has `start.key`, because another caller
   * was first, returns undefined and leaves `source` unread. An object store lacks this method.
   */
  stageAppended?(
    start: LeadingBytes,
    lockedKey: string,
    source: AsyncIterable<Uint8Array>,
  ): Promise<StagedObject | undefined>;
  getSize(key: string): Promise<number | undefined>;
  /** Returns undefined if no object has `key`. */
  read(key: string, range?: ByteRange): Promise<Readable | undefined>;
  /** The objects directly under `prefix`, in no particular order. */
  listObjects(prefix: string): Promise<StoredObject[]>;
  /** The distinct segments that follow `prefix`, which may be empty, in longer keys. May include those of removed keys. */
  listSegments(prefix: string): Promise<string[]>;
  /** Has no effect if no object has `key`. */
  remove(key: string): Promise<void>;
  removePrefix(prefix: string): Promise<void>;
  /** Removes bytes that a terminated process staged and last wrote before `cutoff`. */
  purgeStaged(cutoff: Date): Promise<void>;
}

/** Thrown by a store that has no space for a write. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

/** Thrown for staged or listed bytes that were removed before their use. */
export class ObjectRemovedError extends Error {
  override readonly name = 'ObjectRemovedError';
}
