import { createRequire } from 'node:module';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import pick from 'lodash/pick.js';
import { vi } from 'vitest';

export const PLATFORMS = ['android', 'ios'];

/** AsyncStorage on iOS keeps values up to this length in one shared file, and each longer one in its own. */
const IOS_INLINE_LENGTH = 1024;
const CLOCK_GLOBALS = ['Date', 'setTimeout', 'clearTimeout'];

/** The phone whose app code is running. The native modules act on it. */
let activePhone;

const AsyncStorage = {
  getItem: key => activePhone.storageConnection.getItem(key),
  getAllKeys: () => activePhone.storageConnection.listKeys(''),
  multiRemove: keys => activePhone.storageConnection.removeItems(keys),
  async setItem(key, value) {
    const { platform, storage, storageConnection } = activePhone;
    const movesToSharedFile =
      platform === 'ios' &&
      storage.values.get(key)?.length > IOS_INLINE_LENGTH &&
      value.length <= IOS_INLINE_LENGTH;
    if (movesToSharedFile) await storageConnection.removeItems([key]);
    await storageConnection.setItem(key, value);
  },
};

const SecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: key => activePhone.keychainConnection.getItem(key),
  setItemAsync: (key, value) =>
    activePhone.keychainConnection.setItem(key, value),
  deleteItemAsync: key => activePhone.keychainConnection.removeItems([key]),
};

async function sendAxiosRequest(config) {
  const query = config.params ? `?${new URLSearchParams(config.params)}` : '';
  const { status, headers, body } = await activePhone.enqueueRequest({
    method: config.method.toUpperCase(),
    path: config.url + query,
    headers: config.headers.toJSON(),
    body: config.data,
    signal: config.signal,
  });
  return { status, headers, data: body.toString(), config };
}

/** Connects the native modules to the active phone. Returns, by platform, the app's factories that use them. */
export async function loadPlatformFactories() {
  // apisauce uses the CommonJS build of axios.
  createRequire(import.meta.url)('axios').defaults.adapter = sendAxiosRequest;
  vi.doMock('expo-secure-store', () => SecureStore);
  vi.doMock('@react-native-async-storage/async-storage', () => ({
    default: AsyncStorage,
  }));
  const { createSessionStore } = await import('@/services/auth/sessionStore');
  const factories = {};
  for (const platform of PLATFORMS) {
    vi.resetModules();
    vi.doMock('react-native', () => ({ Platform: { OS: platform } }));
    const { createDeviceStorage } =
      await import('@/services/storage/deviceStorage');
    factories[platform] = { createDeviceStorage, createSessionStore };
  }
  return factories;
}

/** Runs `callback` on the phone's clock, and then the app until it waits for a timer, the network or a paused write. */
export async function runOnPhone(phone, callback) {
  const realGlobals = pick(globalThis, CLOCK_GLOBALS);
  Object.assign(globalThis, pick(phone.clock, CLOCK_GLOBALS));
  activePhone = phone;
  try {
    callback();
    await waitForImmediate();
  } finally {
    activePhone = undefined;
    Object.assign(globalThis, realGlobals);
  }
}
