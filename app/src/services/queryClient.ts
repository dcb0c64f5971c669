import { focusManager, notifyManager, QueryClient } from '@tanstack/query-core';

const MUTATION_GC_TIME_MS = 1000;

const pendingNotifications: (() => void)[] = [];

/** By default each query notifies in a task of its own, so one save would render a screen once per query. */
function scheduleNotification(notify: () => void): void {
  pendingNotifications.push(notify);
  setTimeout(() => {
    for (const notifyPending of pendingNotifications.splice(0)) notifyPending();
  });
}

export function createQueryClient(): QueryClient {
  notifyManager.setScheduler(scheduleNotification);
  // A queued mutation otherwise waits while a browser tab is hidden, which would stall sync.
  focusManager.setFocused(true);
  return new QueryClient({
    defaultOptions: {
      // Reads and writes are local, so they must run offline. The outbox owns retries.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: {
        networkMode: 'always',
        retry: false,
        gcTime: MUTATION_GC_TIME_MS,
      },
    },
  });
}
