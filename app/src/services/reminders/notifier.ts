/** Shows a notification on this device at a later time. */
export interface Notifier {
  /** Resolves to the id that `cancel` takes. */
  schedule(title: string, body: string, at: Date): Promise<string>;
  /** Ignores an `id` that is unknown or was already delivered. */
  cancel(id: string): Promise<void>;
}
