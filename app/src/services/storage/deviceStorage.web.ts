import { openDB } from 'idb';
import once from 'lodash/once';
import type { KeyValueStorage } from './keyValueStorage';
import type { DeviceStorage, LockOptions } from './types';

const DATABASE_NAME = 'noticebook';
const STORE_NAME = 'values';
const LOCK_NAME = 'noticebook-storage';
/** After a reload, the previous page may hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 1000;

interface Codec<Stored> {
  encode(json: string): Stored | Promise<Stored>;
  decode(stored: Stored): string | Promise<string>;
}

const plainCodec: Codec<string> = {
  encode: json => json,
  decode: json => json,
};

function createEncryptionCodec(
  secret: string,
): Codec<{ iv: BufferSource; ciphertext: ArrayBuffer }> {
  const getKey = once(async () => {
    const keyBytes = await crypto.subtle.digest(
      'SHA-256',
      new TextEncoder().encode(`storage:${secret}`),
    );
    return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
  });
  return {
    async encode(json) {
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await getKey(),
        new TextEncoder().encode(json),
      );
      return { iv, ciphertext };
    },
    async decode({ iv, ciphertext }) {
      return new TextDecoder().decode(
        await crypto.subtle.decrypt(
          { name: 'AES-GCM', iv },
          await getKey(),
          ciphertext,
        ),
      );
    },
  };
}

const openDatabase = once(() =>
  openDB(DATABASE_NAME, 1, {
    upgrade(database) {
      database.createObjectStore(STORE_NAME);
    },
  }),
);

async function beginWrite() {
  const database = await openDatabase();
  return database.transaction(STORE_NAME, 'readwrite', {
    durability: 'strict',
  });
}

function createIndexedDbStorage<Stored>(codec: Codec<Stored>): KeyValueStorage {
  return {
    async getItem(key) {
      const database = await openDatabase();
      const stored: Stored | undefined = await database.get(STORE_NAME, key);
      return stored === undefined ? null : codec.decode(stored);
    },
    async setItem(key, json) {
      const stored = await codec.encode(json);
      const transaction = await beginWrite();
      await Promise.all([transaction.store.put(stored, key), transaction.done]);
    },
    async removeItems(keys) {
      const transaction = await beginWrite();
      await Promise.all([
        ...keys.map(key => transaction.store.delete(key)),
        transaction.done,
      ]);
    },
    async listKeys(prefix) {
      const database = await openDatabase();
      const keys = await database.getAllKeys(
        STORE_NAME,
        IDBKeyRange.bound(prefix, `${prefix}\uffff`),
      );
      return keys.map(String);
    },
  };
}

function acquireLock({ steal, onLost }: LockOptions): Promise<boolean> {
  return new Promise(resolve => {
    let isHeld = false;
    const options = steal
      ? { steal }
      : { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) };
    const holdLockUntilUnload = (): Promise<never> => {
      isHeld = true;
      resolve(true);
      return new Promise(() => {});
    };
    navigator.locks
      .request(LOCK_NAME, options, holdLockUntilUnload)
      .catch(() => {
        if (isHeld) onLost();
        else resolve(false);
      });
  });
}

export function createDeviceStorage(): DeviceStorage {
  return {
    ...createIndexedDbStorage(plainCodec),
    acquireLock,
    withEncryption: secret =>
      createIndexedDbStorage(createEncryptionCodec(secret)),
  };
}
