import type { MediaDirectory, StoredFile } from '../deviceTypes';
import { openMediaDatabase, type BlobRecord } from './mediaDatabase';
import { createObjectUrl, readBlob, releaseObjectUrl } from './objectUrls';

interface BlobTable {
  list(): Promise<BlobRecord[]>;
  get(name: string): Promise<BlobRecord | undefined>;
  put(record: BlobRecord): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

function describeRecord({ name, blob, modifiedAt }: BlobRecord): StoredFile {
  return { name, sizeBytes: blob.size, modifiedAt };
}

/** An object URL keeps its blob in memory, so only the `maxUrlCount` most recently requested stay valid. */
function createBlobDirectory(
  table: BlobTable,
  maxUrlCount = Infinity,
): MediaDirectory {
  /** Least recently requested first. */
  const urlsByName = new Map<string, string>();

  function releaseUrl(name: string): void {
    const url = urlsByName.get(name);
    if (url) releaseObjectUrl(url);
    urlsByName.delete(name);
  }

  function retainUrl(name: string, url: string): void {
    urlsByName.delete(name);
    urlsByName.set(name, url);
    const [oldestName] = urlsByName.keys();
    if (oldestName && urlsByName.size > maxUrlCount) releaseUrl(oldestName);
  }

  return {
    listFiles: async () => (await table.list()).map(describeRecord),
    async getUri(name) {
      const record = urlsByName.has(name) ? undefined : await table.get(name);
      const url =
        urlsByName.get(name) ?? (record && createObjectUrl(record.blob));
      if (url) retainUrl(name, url);
      return url;
    },
    async importFile(uri, name) {
      const record = {
        name,
        blob: await readBlob(uri),
        modifiedAt: Date.now(),
      };
      await table.put(record);
      releaseUrl(name);
      releaseObjectUrl(uri);
      return describeRecord(record);
    },
    async removeFile(name) {
      await table.remove(name);
      releaseUrl(name);
    },
    async removeAllFiles() {
      await table.clear();
      for (const name of urlsByName.keys()) releaseUrl(name);
    },
  };
}

/** With `strict` durability, a write resolves only after the browser has flushed it to disk. */
export function createDatabaseDirectory(
  path: string,
  durability: IDBTransactionDurability,
  maxUrlCount?: number,
): MediaDirectory {
  // Arrays sort after every string.
  const keyRange = IDBKeyRange.bound([path], [path, []]);
  const table: BlobTable = {
    list: async () => (await openMediaDatabase()).getAll('files', keyRange),
    get: async name => (await openMediaDatabase()).get('files', [path, name]),
    async put(record) {
      const { store, done } = (await openMediaDatabase()).transaction(
        'files',
        'readwrite',
        { durability },
      );
      await Promise.all([store.put(record, [path, record.name]), done]);
    },
    remove: async name =>
      (await openMediaDatabase()).delete('files', [path, name]),
    clear: async () => (await openMediaDatabase()).delete('files', keyRange),
  };
  return createBlobDirectory(table, maxUrlCount);
}

export function createMemoryDirectory(maxUrlCount?: number): MediaDirectory {
  const records = new Map<string, BlobRecord>();
  const table: BlobTable = {
    list: async () => [...records.values()],
    get: async name => records.get(name),
    async put(record) {
      // A blob from IndexedDB refers to that database's file, which is removed with its record.
      const headers = { 'content-type': record.blob.type };
      const blob = await new Response(record.blob.stream(), { headers }).blob();
      records.set(record.name, { ...record, blob });
    },
    remove: async name => void records.delete(name),
    clear: async () => records.clear(),
  };
  return createBlobDirectory(table, maxUrlCount);
}
