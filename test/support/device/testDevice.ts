import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createSessionController } from './createSessionController';
import { startFaultProxy } from './faultProxy';
import { createMemoryStorage } from './memoryStorage';
import { createTestMedia } from './testMedia';

const SESSION_KEY = 'session';

function createSessionStore(storage) {
  return {
    load: async () =>
      JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'),
    save: session => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clear: () => storage.removeItems([SESSION_KEY]),
  };
}

/**
 * The app's real services without React, on in-memory storage, reaching `server` through a
 * fault proxy. It syncs only when asked to, and is disposed of when the test ends.
 */
export async function createTestDevice(
  server,
  { media = createTestMedia(), ...serviceOverrides } = {},
) {
  const storage = createMemoryStorage();
  const proxy = await startFaultProxy(server.url);
  let instance: AbortController;

  const device = {
    storage,
    proxy,
    media,
    controller: undefined,
    /** What the default crash reporter received. */
    reportedErrors: [],

    get workspace() {
      return device.controller.state.workspace;
    },
    get store() {
      return device.workspace.store;
    },

    async launch() {
      instance = new AbortController();
      const deviceStorage = storage.connect(instance.signal);
      device.controller = createSessionController({
        defaultServerUrl: proxy.url,
        storage: deviceStorage,
        sessionStore: createSessionStore(deviceStorage),
        media,
        generateId: randomUUID,
        watchConnectivity: () => () => {},
        crashReporter: {
          reportError: error => device.reportedErrors.push(error),
          recordUploadFailure() {},
        },
        ...serviceOverrides,
      });
      await device.controller.start();
      await device.workspace?.historyLoaded;
    },

    /** Stops the instance's writes, requests and timers at once. Its pending promises never settle. */
    kill() {
      instance.abort();
      media.kill();
      void device.workspace?.close();
    },

    async restart() {
      device.kill();
      await device.launch();
    },

    /** Runs `action`, and kills the app instead of storage write number `writeCount + 1`. Resolves to whether it did. */
    async runUntilKilled(writeCount, action) {
      let remainingCount = writeCount;
      const killed = new Promise(resolve => {
        storage.beforeWrite = async () => {
          if (remainingCount-- > 0) return;
          device.kill();
          resolve(true);
        };
      });
      try {
        return await Promise.race([killed, action().then(() => false)]);
      } finally {
        storage.beforeWrite = async () => {};
      }
    },

    /** Signs in and runs the first sync pass. */
    async signIn({ email, password }, { isPersistent = true } = {}) {
      await device.controller.signIn({ email, password }, isPersistent);
      await device.sync();
    },

    execute: (name, input) => device.store.execute({ name, input }),
    sync: () => device.workspace.sync.requestSync(),
  };

  onTestFinished(async () => {
    device.kill();
    await proxy.close();
  });
  await device.launch();
  return device;
}
