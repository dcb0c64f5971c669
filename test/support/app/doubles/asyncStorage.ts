/** Android writes a larger value but cannot read it back. */
const MAX_READABLE_BYTES = 1024 * 1024;

/** The stored values, and a capacity that a test lowers to fill the disk. */
export const asyncStorageState = {
  values: new Map<string, string>(),
  capacityBytes: Infinity,
};

export function resetAsyncStorage() {
  asyncStorageState.values.clear();
  asyncStorageState.capacityBytes = Infinity;
}

function exceedsCapacity(key: string, value: string) {
  const { values, capacityBytes } = asyncStorageState;
  if (capacityBytes === Infinity) return false;
  const nextValues = new Map(values).set(key, value);
  return Buffer.byteLength([...nextValues.values()].join('')) > capacityBytes;
}

const AsyncStorage = {
  async getItem(key: string) {
    const value = asyncStorageState.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },
  async setItem(key: string, value: string) {
    if (exceedsCapacity(key, value)) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    asyncStorageState.values.set(key, value);
  },
  async removeItem(key: string) {
    asyncStorageState.values.delete(key);
  },
  async getAllKeys() {
    return [...asyncStorageState.values.keys()];
  },
  async multiGet(keys: string[]) {
    return Promise.all(
      keys.map(async key => [key, await AsyncStorage.getItem(key)]),
    );
  },
  /** Not atomic, as on iOS. */
  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await AsyncStorage.setItem(key, value);
  },
  async multiRemove(keys: string[]) {
    for (const key of keys) await AsyncStorage.removeItem(key);
  },
  async clear() {
    asyncStorageState.values.clear();
  },
};

export default AsyncStorage;
