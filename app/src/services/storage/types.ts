import type { KeyValueStorage } from './keyValueStorage';

export interface LockOptions {
  /** Takes the lock from its current holder. */
  steal: boolean;
  /** Called when another instance steals the lock. */
  onLost(): void;
}

/** The platform's storage. */
export interface DeviceStorage extends KeyValueStorage {
  /** Makes this app instance the only writer. Resolves to false if another one is. */
  acquireLock(options: LockOptions): Promise<boolean>;
  /** The same keys, with values that are unreadable without `secret`. Only a browser has sessions that need it. */
  withEncryption?(secret: string): KeyValueStorage;
}
