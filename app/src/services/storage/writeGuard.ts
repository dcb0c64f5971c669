import type { KeyValueStorage } from './keyValueStorage';

/** Ends a workspace's writes, so that none lands after a sign-out or overwrites its successor's data. */
export class WriteGuard {
  isClosed = false;
  private readonly pendingWrites = new Set<Promise<void>>();

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      ...storage,
      setItem: (key, json) => this.runWrite(() => storage.setItem(key, json)),
      removeItems: keys => this.runWrite(() => storage.removeItems(keys)),
    };
  }

  /** Rejects every later write, and waits for those in flight. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.pendingWrites]);
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed)
      throw new Error('Storage write rejected: the workspace is closed');
    const pendingWrite = write();
    this.pendingWrites.add(pendingWrite);
    await pendingWrite.finally(() => this.pendingWrites.delete(pendingWrite));
  }
}
