import { Directory, File, FileMode, Paths } from 'expo-file-system';
import chunk from 'lodash/chunk';
import { Platform } from 'react-native';
import type { FileRange, MediaDirectory, StoredFile } from '../deviceTypes';

/** File properties are synchronous native calls, so a long listing yields to the UI after this many files. */
const LISTING_BATCH_SIZE = 100;
/** Android's `availableDiskSpace` includes the blocks that only the system may fill. This is their usual size. */
const SYSTEM_RESERVED_BYTES = Platform.OS === 'android' ? 128 * 1024 * 1024 : 0;

export function getWritableBytes(): number {
  return Math.max(0, Paths.availableDiskSpace - SYSTEM_RESERVED_BYTES);
}

/** `delete` throws for a missing path. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function listDirectoryFiles(directory: Directory): File[] {
  return directory.exists
    ? directory.list().filter(entry => entry instanceof File)
    : [];
}

export function readFileRange(
  file: File,
  { offset, length }: FileRange,
): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Whether the file's last `trailerBytes` start with `signature`. */
export function hasTrailer(
  file: File,
  signature: number[],
  trailerBytes = signature.length,
): boolean {
  const bytes = readFileRange(file, {
    offset: Math.max(0, file.size - trailerBytes),
    length: signature.length,
  });
  return signature.every((byte, index) => byte === bytes[index]);
}

export function describeFile(file: File): StoredFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    modifiedAt: file.lastModified ?? Date.now(),
  };
}

export function createFileDirectory(directory: Directory): MediaDirectory {
  return {
    async listFiles() {
      const files: StoredFile[] = [];
      for (const batch of chunk(
        listDirectoryFiles(directory),
        LISTING_BATCH_SIZE,
      )) {
        if (files.length > 0)
          await new Promise(resolve => setTimeout(resolve, 0));
        files.push(...batch.map(describeFile));
      }
      return files;
    },
    async getUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : undefined;
    },
    async importFile(uri, name) {
      const source = new File(uri);
      // `overwrite` deletes the destination before it notices that the source is missing.
      if (!source.exists)
        throw new Error(`The source of ${name} does not exist`);
      const destination = new File(ensureDirectory(directory), name);
      await source.move(destination, { overwrite: true });
      return describeFile(destination);
    },
    removeFile: async name => deleteIfExists(new File(directory, name)),
    removeAllFiles: async () => deleteIfExists(directory),
  };
}
