import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

export interface BlobRecord {
  name: string;
  blob: Blob;
  modifiedAt: number;
}

interface MediaSchema extends DBSchema {
  files: { key: [directory: string, name: string]; value: BlobRecord };
  recordingChunks: {
    key: number;
    value: { evidenceId: string; blob: Blob };
    indexes: { evidenceId: string };
  };
}

let connection: Promise<IDBPDatabase<MediaSchema>> | undefined;

export function openMediaDatabase(): Promise<IDBPDatabase<MediaSchema>> {
  connection ??= openDB<MediaSchema>('noticebook-media', 1, {
    upgrade(database) {
      database.createObjectStore('files');
      database
        .createObjectStore('recordingChunks', { autoIncrement: true })
        .createIndex('evidenceId', 'evidenceId');
    },
    terminated() {
      connection = undefined;
    },
  });
  return connection;
}
