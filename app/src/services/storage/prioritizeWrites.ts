import type { KeyValueStorage } from './keyValueStorage';
import { StorageWriteError } from './writeErrors';

/** A view for unsent work: after a failed write it calls `freeSpace` and writes once more. */
export function prioritizeWrites(
  storage: KeyValueStorage,
  freeSpace: () => Promise<void>,
): KeyValueStorage {
  return {
    ...storage,
    setItem: (key, json) =>
      storage
        .setItem(key, json)
        .catch(async () => {
          await freeSpace();
          await storage.setItem(key, json);
        })
        .catch((cause: unknown) => {
          throw new StorageWriteError(`Failed to write key ${key}`, { cause });
        }),
  };
}
