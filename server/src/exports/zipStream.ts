import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';

export interface ZipEntry {
  name: string;
  content: Readable;
  /** Skips compression, for content that is already compressed. */
  store?: boolean;
}

/** Takes the next entry only once the last is written, so one file is open at a time. */
async function appendEntries(
  archive: ZipArchive,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { name, content, store = false } of entries) {
    // archiver does not forward a source's errors.
    content.once('error', error => archive.destroy(error));
    try {
      archive.append(content, { name, store });
      await once(archive, 'entry', { signal });
    } finally {
      content.destroy();
    }
  }
  await archive.finalize();
}

/**
 * Reads `entries` only as fast as the returned stream is read, and stops when it is destroyed.
 * The archive switches to ZIP64 beyond 4 GB or 65,535 entries.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const archive = new ZipArchive();
  const controller = new AbortController();
  archive.once('close', () => controller.abort());
  appendEntries(archive, entries, controller.signal).catch((error: Error) =>
    archive.destroy(error),
  );
  return archive;
}
