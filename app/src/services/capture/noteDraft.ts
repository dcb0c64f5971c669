import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../storage/keyValueStorage';

const STORAGE_KEY = 'noteDraft';

export interface NoteDraft {
  text: string;
  /** When the first character was typed. */
  capturedAt: string;
}

// Shared by all editors, so that a new one reads the last write of its predecessor.
const mutex = new Mutex();

export async function loadNoteDraft(
  storage: KeyValueStorage,
): Promise<NoteDraft | null> {
  const json = await mutex.runExclusive(() => storage.getItem(STORAGE_KEY));
  return json === null ? null : JSON.parse(json);
}

/** A `draft` of null removes the stored one. */
export function storeNoteDraft(
  storage: KeyValueStorage,
  draft: NoteDraft | null,
): Promise<void> {
  return mutex.runExclusive(() =>
    draft
      ? storage.setItem(STORAGE_KEY, JSON.stringify(draft))
      : storage.removeItems([STORAGE_KEY]),
  );
}
