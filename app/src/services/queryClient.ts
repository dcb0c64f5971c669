import { focusManager, QueryClient } from '@tanstack/query-core';

const MUTATION_GC_TIME_MS = 1000;

export function createQueryClient(): QueryClient {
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
