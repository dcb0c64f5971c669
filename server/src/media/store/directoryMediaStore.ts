import { randomUUID } from 'node:crypto';
import type { Dirent } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, truncate } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import chunk from 'lodash/chunk.js';
import { flushPath, openReadStream, writeFileContent } from './fileOperations';
import {
  ObjectRemovedError,
  StorageFullError,
  type LeadingBytes,
  type MediaStore,
  type StagedObject,
  type StoredObject,
} from './mediaStore';

export const STAGING_PREFIX = 'staging';
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
/** A concurrent commit can add a file during a removal, hence the retries. */
const REMOVAL_OPTIONS = { recursive: true, force: true, maxRetries: 3 };
/** `rm` visits all entries of a directory at once, which takes memory for each. */
const REMOVAL_BATCH_SIZE = 16;

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

function ignoreMissing(error: unknown): undefined {
  if (hasErrorCode(error, ['ENOENT'])) return undefined;
  throw error;
}

function throwStoreError(error: unknown): never {
  if (hasErrorCode(error, ['ENOSPC', 'EDQUOT']))
    throw new StorageFullError('MEDIA_DIR has no free space', { cause: error });
  if (hasErrorCode(error, ['ENOENT']))
    throw new ObjectRemovedError((error as Error).message, { cause: error });
  throw error;
}

/** Keeps each object as a file under `rootDirectory`, which several processes may share. Only a store that never commits may turn off `shouldFlush`. */
export function createDirectoryMediaStore(
  rootDirectory: string,
  { shouldFlush = true } = {},
): MediaStore {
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
    const directory = dirname(getPath(key));
    if (directory === dirname(stagedPath)) {
      await rename(stagedPath, getPath(key));
      return flushPath(directory);
    }
    await mkdir(directory, DIRECTORY_OPTIONS);
    await rename(stagedPath, getPath(key));
    // Any ancestor directory may be new, and a directory entry is durable only after its parent's fsync.
    const segments = key.split('/');
    await Promise.all(
      segments.map((_, index) =>
        flushPath(join(root, ...segments.slice(0, index))),
      ),
    );
  }

  /** Runs `write`, and calls `release` if that fails or the staged file is discarded. */
  async function stagePath(
    path: string,
    write: () => Promise<void>,
    release: () => Promise<void>,
  ): Promise<StagedObject> {
    let isStaged = true;
    async function discard(): Promise<void> {
      if (!isStaged) return;
      isStaged = false;
      await release().catch(ignoreMissing);
    }
    try {
      await write();
    } catch (error) {
      await discard();
      throwStoreError(error);
    }
    return {
      read: () => openReadStream(path).catch(throwStoreError),
      async commit(key) {
        await publishFile(path, key).catch(throwStoreError);
        isStaged = false;
      },
      discard,
    };
  }

  function stageObject(
    source: AsyncIterable<Uint8Array>,
  ): Promise<StagedObject> {
    const path = getPath(`${STAGING_PREFIX}/${randomUUID()}`);
    async function writeStagedFile(): Promise<void> {
      await mkdir(dirname(path), DIRECTORY_OPTIONS);
      await writeFileContent(path, source, { shouldFlush });
    }
    return stagePath(path, writeStagedFile, () => rm(path));
  }

  async function stageAppended(
    { key, sizeBytes }: LeadingBytes,
    lockedKey: string,
    source: AsyncIterable<Uint8Array>,
  ): Promise<StagedObject | undefined> {
    const lockedPath = getPath(lockedKey);
    try {
      // Succeeds for one caller only, whatever its process.
      await rename(getPath(key), lockedPath);
    } catch (error) {
      if (hasErrorCode(error, ['ENOENT'])) return undefined;
      throwStoreError(error);
    }
    async function restoreObject(): Promise<void> {
      await truncate(lockedPath, sizeBytes);
      await rename(lockedPath, getPath(key));
    }
    return stagePath(
      lockedPath,
      () =>
        writeFileContent(lockedPath, source, { start: sizeBytes, shouldFlush }),
      restoreObject,
    );
  }

  async function removePrefix(prefix: string): Promise<void> {
    const path = getPath(prefix);
    for (const entries of chunk(await listEntries(prefix), REMOVAL_BATCH_SIZE))
      await Promise.all(
        entries.map(({ name }) => rm(join(path, name), REMOVAL_OPTIONS)),
      );
    await rm(path, REMOVAL_OPTIONS);
  }

  return {
    stage: stageObject,
    stageAppended,
    removePrefix,
    listObjects,
    remove: removeObject,
    getSize: async key => (await getObject(key))?.sizeBytes,
    read: (key, range) =>
      openReadStream(getPath(key), range).catch(ignoreMissing),
    listSegments: async prefix =>
      (await listEntries(prefix))
        .filter(entry => entry.isDirectory())
        .map(entry => entry.name),
    async purgeStaged(cutoff) {
      for (const object of await listObjects(STAGING_PREFIX)) {
        if (object.modifiedAt < cutoff) await removeObject(object.key);
      }
    },
  };
}
