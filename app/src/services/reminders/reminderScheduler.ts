import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { Notifier } from './notifier';

const STORAGE_KEY = 'notificationIds';
/** iOS keeps no more pending notifications than this for one app. */
const MAX_NOTIFICATION_COUNT = 64;

export interface ReminderNotification {
  recordId: string;
  title: string;
  body: string;
  at: string;
}

/**
 * Keeps a Notifier's schedule equal to a list of notifications. Only their ids are
 * stored, so that the next launch can cancel them and no title outlives a sign-out.
 */
export class ReminderScheduler {
  private readonly notifier: Notifier;
  private readonly storage: KeyValueStorage;
  private readonly mutex = new Mutex();
  /** Keyed by the serialized notification. */
  private readonly scheduledIds = new Map<string, string>();
  private hasCancelledStoredIds = false;

  constructor(notifier: Notifier, storage: KeyValueStorage) {
    this.notifier = notifier;
    this.storage = storage;
  }

  /** `notifications` must be sorted earliest first. Unchanged ones cause no call to the Notifier. */
  setNotifications(notifications: ReminderNotification[]): Promise<void> {
    const notificationsByKey = new Map(
      notifications
        .slice(0, MAX_NOTIFICATION_COUNT)
        .map(notification => [JSON.stringify(notification), notification]),
    );
    return this.mutex.runExclusive(async () => {
      await this.cancelStoredIds();
      for (const [key, id] of this.scheduledIds) {
        if (notificationsByKey.has(key)) continue;
        await this.notifier.cancel(id);
        this.scheduledIds.delete(key);
      }
      for (const [key, notification] of notificationsByKey) {
        if (!this.scheduledIds.has(key))
          await this.scheduleNotification(key, notification);
      }
    });
  }

  /** Cancels what an earlier launch scheduled. */
  private async cancelStoredIds(): Promise<void> {
    if (this.hasCancelledStoredIds) return;
    const json = await this.storage.getItem(STORAGE_KEY);
    const storedIds: string[] = JSON.parse(json ?? '[]');
    for (const id of storedIds) await this.notifier.cancel(id);
    this.hasCancelledStoredIds = true;
  }

  private async scheduleNotification(
    key: string,
    { title, body, at }: ReminderNotification,
  ): Promise<void> {
    const id = await this.notifier.schedule(title, body, new Date(at));
    this.scheduledIds.set(key, id);
    await this.storage.setItem(
      STORAGE_KEY,
      JSON.stringify([...this.scheduledIds.values()]),
    );
  }
}
