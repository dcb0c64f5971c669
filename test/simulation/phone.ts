import { createClock } from '@sinonjs/fake-timers';
import pull from 'lodash/pull.js';
import { createSessionController } from '../support/device/createSessionController';
import { createMemoryStorage } from '../support/device/memoryStorage';
import { runOnPhone } from './nativeModules';
import { createPhoneMedia } from './phoneMedia';

const START_TIME = Date.UTC(2027, 0, 11, 9);

function classifyKey(key) {
  if (key.includes('/outbox/')) return 'outbox';
  if (key.includes('/snapshot/page/')) return 'snapshot page';
  if (key.includes('/snapshot/manifest')) return 'manifest';
  return key.includes('/captures/') ? 'marker' : 'session';
}

/** The app's real services on one phone. They advance only inside `run`, so a schedule controls every interleaving. */
export class Phone {
  storage = createMemoryStorage();
  keychain = createMemoryStorage();
  media = createPhoneMedia(this);
  clock = createClock(START_TIME);
  /** Undefined while the app is not running. */
  controller;
  /** `online`, `offline` or `portal`. */
  connection = 'online';
  /** Requests that await their response. */
  requests = [];
  /** Errors that the app reported or showed. */
  errors = [];
  /** True until the user's last action has settled. */
  isBusy = false;
  /** `{type: 'kill' | 'stall', remainingCount}`: pauses all writes after `remainingCount` more. */
  writeFault;
  /** `{kind, isOverwrite, resume}` of each paused write. */
  pausedWrites = [];
  /** The last token that expired or was revoked. */
  invalidToken;
  /** The last token for which the phone received a 401. */
  rejectedToken;
  lastTeacher;

  constructor(platform, { backend, platformFactories, random }) {
    this.platform = platform;
    this.serverUrl = backend.url;
    this.factories = platformFactories[platform];
    this.generateId = random.nextId;
    this.storage.beforeWrite = (key, value) =>
      this.awaitWriteAccess({
        kind: classifyKey(key),
        isOverwrite: value !== undefined && this.storage.values.has(key),
      });
    this.keychain.beforeWrite = () =>
      this.awaitWriteAccess({ kind: 'session' });
    this.media.beforeWrite = () => this.awaitWriteAccess({ kind: 'file' });
  }

  get session() {
    return this.controller?.state.session;
  }

  get workspace() {
    return this.controller?.state.workspace;
  }

  get isStorageFull() {
    return this.storage.capacityBytes !== Infinity;
  }

  run(callback) {
    return runOnPhone(this, callback);
  }

  launch() {
    this.killController = new AbortController();
    this.storageConnection = this.storage.connect(this.killController.signal);
    this.keychainConnection = this.keychain.connect(this.killController.signal);
    const storage = this.factories.createDeviceStorage();
    this.controller = createSessionController({
      defaultServerUrl: this.serverUrl,
      storage,
      sessionStore: this.factories.createSessionStore(storage),
      media: this.media,
      generateId: this.generateId,
      crashReporter: {
        reportError: error => this.errors.push(error),
        recordUploadFailure() {},
      },
    });
    return this.run(async () => {
      await this.controller.start();
      this.requestSync();
    });
  }

  /** Drops the app's paused writes, timers and requests. Its pending promises never settle. */
  kill() {
    this.killController.abort();
    this.media.kill();
    this.clock = createClock(this.clock.now);
    this.controller = undefined;
    this.requests = [];
    this.pausedWrites = [];
    this.writeFault = undefined;
    this.isBusy = false;
  }

  resumeWrites() {
    this.writeFault = undefined;
    return this.run(() => {
      for (const { resume } of this.pausedWrites.splice(0)) resume();
    });
  }

  /** Fires the due timers, and the app's periodic sync. */
  advanceClock(durationMs) {
    return this.run(() => {
      this.clock.tick(durationMs);
      this.requestSync();
    });
  }

  /** What the app does on reconnecting and on returning to the foreground. */
  resumeTransfers() {
    return this.run(() => {
      this.workspace?.media.resume();
      this.requestSync();
    });
  }

  requestSync() {
    void this.workspace?.sync.requestSync();
  }

  /** Settles when the schedule calls the request's `respond` or `fail`. */
  enqueueRequest({ signal, ...fields }) {
    const request = { ...fields };
    const response = new Promise((resolve, reject) => {
      request.respond = resolve;
      request.fail = () => reject(new Error('Network Error'));
    });
    this.requests.push(request);
    signal?.addEventListener('abort', request.fail);
    return response.finally(() => {
      pull(this.requests, request);
      signal?.removeEventListener('abort', request.fail);
    });
  }

  async awaitWriteAccess(write) {
    if (!this.writeFault || this.writeFault.remainingCount-- > 0) return;
    await new Promise(resume => this.pausedWrites.push({ ...write, resume }));
  }
}
