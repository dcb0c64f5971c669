import { randomUUID } from 'node:crypto';
import { createWriteStream, type Dirent } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import {
  StorageFullError,
  type ByteRange,
  type MediaStore,
  type StagedObject,
  type StoredObject,
} from './mediaStore';

export const STAGING_PREFIX = 'staging';
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const FILE_MODE = 0o600;
const STREAM_BUFFER_BYTES = 1024 * 1024;

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

function ignoreMissing(error: unknown): undefined {
  if (hasErrorCode(error, ['ENOENT'])) return undefined;
  throw error;
}

function translateWriteError(error: unknown): unknown {
  return hasErrorCode(error, ['ENOSPC', 'EDQUOT'])
    ? new StorageFullError('MEDIA_DIR has no free space', { cause: error })
    : error;
}

/** Runs fsync on a file or a directory. */
async function flushPath(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function openReadStream(
  path: string,
  range?: ByteRange,
): Promise<Readable> {
  return (await open(path, 'r')).createReadStream({
    ...range,
    highWaterMark: STREAM_BUFFER_BYTES,
  });
}

async function writeNewFile(
  path: string,
  source: AsyncIterable<Uint8Array>,
): Promise<void> {
  await mkdir(dirname(path), DIRECTORY_OPTIONS);
  const output = createWriteStream(path, {
    flags: 'wx',
    mode: FILE_MODE,
    highWaterMark: STREAM_BUFFER_BYTES,
  });
  // A failed pipeline may settle before the stream has created its file.
  const closed = finished(output).catch(() => undefined);
  try {
    await pipeline(source, output);
  } finally {
    await closed;
  }
}

/** Keeps each object as a file under `rootDirectory`, which several processes may share. */
export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  const root = resolve(rootDirectory);
  const getPath = (key: string): string => join(root, key);

  async function listEntries(prefix: string): Promise<Dirent[]> {
    const entries = await readdir(getPath(prefix), {
      withFileTypes: true,
    }).catch(ignoreMissing);
    return entries ?? [];
  }

  async function getObject(key: string): Promise<StoredObject | undefined> {
    const stats = await stat(getPath(key)).catch(ignoreMissing);
    return stats && { key, sizeBytes: stats.size, modifiedAt: stats.mtime };
  }

  async function listObjects(prefix: string): Promise<StoredObject[]> {
    const objects = await Promise.all(
      (await listEntries(prefix))
        .filter(entry => entry.isFile())
        .map(entry => getObject(`${prefix}/${entry.name}`)),
    );
    return objects.filter(object => object !== undefined);
  }

  function removeObject(key: string): Promise<void> {
    return rm(getPath(key), { force: true });
  }

  async function publishFile(stagedPath: string, key: string): Promise<void> {
    await Promise.all([
      flushPath(stagedPath),
      mkdir(dirname(getPath(key)), DIRECTORY_OPTIONS),
    ]);
    await rename(stagedPath, getPath(key));
    // Any ancestor directory may be new, and a directory entry is durable only after its parent's fsync.
    const segments = key.split('/');
    await Promise.all(
      segments.map((_, index) =>
        flushPath(join(root, ...segments.slice(0, index))),
      ),
    );
  }

  async function stageObject(
    source: AsyncIterable<Uint8Array>,
  ): Promise<StagedObject> {
    const stagedKey = `${STAGING_PREFIX}/${randomUUID()}`;
    const stagedPath = getPath(stagedKey);
    try {
      await writeNewFile(stagedPath, source);
    } catch (error) {
      await removeObject(stagedKey);
      throw translateWriteError(error);
    }
    let isCommitted = false;
    return {
      read: () => openReadStream(stagedPath),
      async commit(key) {
        try {
          await publishFile(stagedPath, key);
        } catch (error) {
          throw translateWriteError(error);
        }
        isCommitted = true;
      },
      async discard() {
        if (!isCommitted) await removeObject(stagedKey);
      },
    };
  }

  return {
    stage: stageObject,
    listObjects,
    remove: removeObject,
    getSize: async key => (await getObject(key))?.sizeBytes,
    read: (key, range) =>
      openReadStream(getPath(key), range).catch(ignoreMissing),
    listSegments: async prefix =>
      (await listEntries(prefix))
        .filter(entry => entry.isDirectory())
        .map(entry => entry.name),
    // A concurrent commit can add a file during the removal, hence the retries.
    removePrefix: prefix =>
      rm(getPath(prefix), { recursive: true, force: true, maxRetries: 3 }),
    async purgeStaged(cutoff) {
      for (const object of await listObjects(STAGING_PREFIX)) {
        if (object.modifiedAt < cutoff) await removeObject(object.key);
      }
    },
  };
}
