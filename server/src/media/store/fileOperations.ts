import { open, type FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import noop from 'lodash/noop.js';
import type { ByteRange } from './mediaStore';

const FILE_MODE = 0o600;
const STREAM_BUFFER_BYTES = 1024 * 1024;
const BACKGROUND_FLUSH_BYTES = 1.5 * 1024 * 1024;

/** Runs fsync on a file or a directory. */
export async function flushPath(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openReadStream(
  path: string,
  range?: ByteRange,
): Promise<Readable> {
  return (await open(path, 'r')).createReadStream({
    ...range,
    highWaterMark: STREAM_BUFFER_BYTES,
  });
}

/** Flushes a file while it is being written, which leaves little for the final fsync. */
class BackgroundFlusher {
  private unflushedBytes = 0;
  private pendingFlush: Promise<void> | undefined;

  constructor(private readonly handle: FileHandle) {}

  addWrittenBytes(byteCount: number): void {
    this.unflushedBytes += byteCount;
    if (this.pendingFlush || this.unflushedBytes < BACKGROUND_FLUSH_BYTES)
      return;
    this.unflushedBytes = 0;
    this.pendingFlush = this.handle.datasync();
    // A failed flush stays pending for `flushRest` to throw, since the kernel reports a write error only once.
    this.pendingFlush.then(() => (this.pendingFlush = undefined), noop);
  }

  async flushRest(): Promise<void> {
    await Promise.all([this.pendingFlush, this.handle.sync()]);
  }
}

interface WriteOptions {
  /** The size of an existing file to append to. Without it, the file must be new. */
  start?: number;
  shouldFlush: boolean;
}

export async function writeFileContent(
  path: string,
  source: AsyncIterable<Uint8Array>,
  { start, shouldFlush }: WriteOptions,
): Promise<void> {
  const handle = await open(path, start === undefined ? 'wx' : 'r+', FILE_MODE);
  const flusher = shouldFlush ? new BackgroundFlusher(handle) : undefined;
  const output = handle.createWriteStream({
    start,
    highWaterMark: STREAM_BUFFER_BYTES,
    autoClose: false,
  });
  async function* countChunks(): AsyncIterable<Uint8Array> {
    for await (const chunk of source) {
      yield chunk;
      flusher?.addWrittenBytes(chunk.length);
    }
  }
  try {
    await pipeline(countChunks(), output);
    await flusher?.flushRest();
  } finally {
    // The handle closes only after its stream has released it.
    output.destroy();
    await handle.close();
  }
}
