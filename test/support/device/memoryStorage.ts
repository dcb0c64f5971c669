/** Android writes a larger value but cannot read it back. */
const MAX_READABLE_BYTES = 1024 * 1024;

/** A device's key-value storage. It outlives the app instances that `connect` to it. */
export function createMemoryStorage() {
  const values = new Map<string, string>();

  const storage = {
    values,
    capacityBytes: Infinity,
    /** The key of every successful `setItem`, in order. */
    writtenKeys: [],
    /** Awaited before each single-key write or removal. A removal has no `value`. */
    beforeWrite: async (_key, _value) => {},
    /** Called for each write that exceeds `capacityBytes`. */
    onFull: () => {},

    listKeys: (fragment = '') =>
      [...values.keys()].filter(key => key.includes(fragment)),
    getUsedBytes: () =>
      [...values.values()].reduce(
        (sum, value) => sum + Buffer.byteLength(value),
        0,
      ),
    containsText: text =>
      [...values.values()].some(value => value.includes(text)),

    /** A `DeviceStorage` for one app instance. Once `killSignal` aborts, its operations never settle. */
    connect(killSignal: AbortSignal) {
      const suspendIfKilled = () => killSignal.aborted && new Promise(() => {});
      async function awaitWriteAccess(key, value?) {
        await suspendIfKilled();
        await storage.beforeWrite(key, value);
        await suspendIfKilled();
      }
      return {
        async getItem(key) {
          await suspendIfKilled();
          const value = values.get(key) ?? null;
          if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES)
            throw new Error('Row too big to fit into CursorWindow');
          return value;
        },
        async setItem(key, value) {
          await awaitWriteAccess(key, value);
          if (exceedsCapacity(key, value)) {
            storage.onFull();
            throw new Error('database or disk is full');
          }
          values.set(key, value);
          storage.writtenKeys.push(key);
        },
        async removeItems(keys) {
          for (const key of keys) {
            await awaitWriteAccess(key);
            values.delete(key);
          }
        },
        async listKeys(prefix) {
          await suspendIfKilled();
          return [...values.keys()].filter(key => key.startsWith(prefix));
        },
        acquireLock: async () => true,
      };
    },
  };

  function exceedsCapacity(key, value) {
    if (storage.capacityBytes === Infinity) return false;
    const addedBytes =
      Buffer.byteLength(value) - Buffer.byteLength(values.get(key) ?? '');
    return storage.getUsedBytes() + addedBytes > storage.capacityBytes;
  }

  return storage;
}
