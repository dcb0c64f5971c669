import type { Notifier } from '@/services/reminders/notifier';

interface RecordedNotification {
  id: string;
  title: string;
  body: string;
  at: Date;
}

/** Records calls in memory. A notification is delivered only by `trigger`, never by the clock. */
export class RecordingNotifier implements Notifier {
  readonly calls: { method: keyof Notifier; id: string }[] = [];
  readonly delivered: RecordedNotification[] = [];
  private readonly pendingById = new Map<string, RecordedNotification>();

  get pending(): RecordedNotification[] {
    return [...this.pendingById.values()];
  }

  async schedule(title: string, body: string, at: Date): Promise<string> {
    const id = `notification-${this.calls.length + 1}`;
    this.calls.push({ method: 'schedule', id });
    this.pendingById.set(id, { id, title, body, at });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.calls.push({ method: 'cancel', id });
    this.pendingById.delete(id);
  }

  /** Delivers a pending notification, as the operating system would at its time. */
  trigger(id: string): RecordedNotification {
    const notification = this.pendingById.get(id);
    if (!notification) throw new Error(`No pending notification has id ${id}`);
    this.pendingById.delete(id);
    this.delivered.push(notification);
    return notification;
  }
}
