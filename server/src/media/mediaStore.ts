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
