/** Durable storage of JSON text. Only a write to a single key is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, json: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  /** Returns the full keys that start with `prefix`, in no particular order. */
  listKeys(prefix: string): Promise<string[]>;
}

/** A view of the keys under `scope`. */
export function scopeStorage(
  storage: KeyValueStorage,
  scope: string,
): KeyValueStorage {
  const scopePrefix = `${scope}/`;
  return {
    getItem: key => storage.getItem(scopePrefix + key),
    setItem: (key, json) => storage.setItem(scopePrefix + key, json),
    removeItems: keys =>
      storage.removeItems(keys.map(key => scopePrefix + key)),
    async listKeys(prefix) {
      const keys = await storage.listKeys(scopePrefix + prefix);
      return keys.map(key => key.slice(scopePrefix.length));
    },
  };
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.removeItems(await storage.listKeys(''));
}
