import {
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import type { OutboxEntry } from '@/services/store/outboxEntry';
import {
  groupProblems,
  type RecordSyncState,
  type SyncProblem,
} from '@/services/store/problems';
import { useAppActivation } from './appState';
import { useServices } from './session';
import { useWorkspace } from './workspace';

const SYNC_INTERVAL_MS = 10_000;

/** False while the server does not answer. */
export function useIsOnline(): boolean {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, () => sync.status.isOnline);
}

export function usePullProgress(): number | null {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, () => sync.status.pullProgress);
}

export function useRecordSyncState(recordId: string): RecordSyncState {
  const { store } = useWorkspace();
  return useSyncExternalStore(store.subscribe, () =>
    store.getRecordSyncState(recordId),
  );
}

export function useOutboxEntries(): readonly OutboxEntry[] {
  const { store } = useWorkspace();
  return useSyncExternalStore(store.subscribe, () => store.entries);
}

export function useSyncProblems(): SyncProblem[] {
  const entries = useOutboxEntries();
  return useMemo(() => groupProblems(entries), [entries]);
}

/** Syncs at launch, on a timer, when the network changes and on returning to the app. */
export function useSyncTriggers(): void {
  const { watchConnectivity } = useServices();
  const { api, sync, media } = useWorkspace();

  function resumeTransfers(): void {
    void sync.requestSync();
    media.resume();
  }
  useAppActivation(resumeTransfers);

  const handleConnectivityChange = useEffectEvent((isConnected: boolean) => {
    if (isConnected) resumeTransfers();
    // Only a failed request marks the workspace as offline.
    else void sync.requestSync();
  });
  useEffect(
    () =>
      watchConnectivity(api.serverUrl, isConnected =>
        handleConnectivityChange(isConnected),
      ),
    [api, watchConnectivity],
  );

  useEffect(() => {
    let wasOnline = sync.status.isOnline;
    return sync.subscribe(() => {
      if (sync.status.isOnline && !wasOnline) media.resume();
      wasOnline = sync.status.isOnline;
    });
  }, [sync, media]);

  useEffect(() => {
    void sync.requestSync();
    const intervalId = setInterval(() => {
      if (AppState.currentState !== 'background') void sync.requestSync();
    }, SYNC_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [sync]);
}
