import type {
  CommandCall,
  CommandInput,
  CommandName,
} from '@noticebook/domain';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { OutboxEntry } from '@/services/store/outboxEntry';
import type { RecordSyncState, SyncProblem } from '@/services/store/problems';
import type { CallEditor } from '@/services/store/retryPlan';
import type { SyncStatus } from '@/services/sync/syncEngine';
import { useAppActivation } from './platform/appState';
import { useServices } from './session';
import { useWorkspace } from './workspace';

const SYNC_INTERVAL_MS = 10_000;

export function useSyncStatus<Field extends keyof SyncStatus>(
  field: Field,
): SyncStatus[Field] {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, () => sync.status[field]);
}

/** False while the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncStatus('isOnline');
}

export function useRecordSyncState(recordId: string): RecordSyncState {
  const { store } = useWorkspace();
  return useSyncExternalStore(store.subscribe, () =>
    store.getRecordSyncState(recordId),
  );
}

export function useFailedUploadCount(): number {
  const { media } = useWorkspace();
  return useSyncExternalStore(
    media.subscribe,
    () =>
      media
        .getPendingUploads()
        .filter(({ status }) => status.state === 'failed').length,
  );
}

export function useOutboxEntries(): readonly OutboxEntry[] {
  const { store } = useWorkspace();
  return useSyncExternalStore(store.subscribe, () => store.entries);
}

export function useSyncProblems(): SyncProblem[] {
  const { store } = useWorkspace();
  return useSyncExternalStore(store.subscribe, () => store.problems);
}

/** The problem that a set-aside entry heads. A dependent entry is returned as a problem of its own. */
export function useSyncProblem(
  entryId: string | undefined,
): SyncProblem | undefined {
  const problems = useSyncProblems();
  const dependentEntry = problems
    .flatMap(problem => problem.dependentEntries)
    .find(entry => entry.id === entryId);
  return dependentEntry
    ? { entry: dependentEntry, dependentEntries: [] }
    : problems.find(problem => problem.entry.id === entryId);
}

/** Returns a function that queues a problem's entries again and resolves once they are saved. */
export function useRetryProblem(): (
  problem: SyncProblem,
  editCall?: CallEditor,
) => Promise<void> {
  const { store, sync } = useWorkspace();
  return async (problem, editCall) => {
    await store.retryProblem(problem, editCall);
    void sync.requestSync();
  };
}

export interface RefusedCommand<Name extends CommandName> {
  input: CommandInput<Name>;
  /** Queues `input` instead, with the entries that were refused because of it. Throws a `Refusal` as `useCommand` does. */
  replace: (input: CommandInput<Name>) => Promise<void>;
}

/** Lets a command's own form correct a set-aside entry. Undefined unless `entryId` names one of that command. */
export function useRefusedCommand<Name extends CommandName>(
  name: Name,
  entryId: string | undefined,
): RefusedCommand<Name> | undefined {
  const problem = useSyncProblem(entryId);
  const retryProblem = useRetryProblem();
  if (problem?.entry.call.name !== name) return undefined;
  return {
    input: problem.entry.call.input as CommandInput<Name>,
    replace: input =>
      retryProblem(problem, entry =>
        entry.id === entryId ? ({ name, input } as CommandCall) : entry.call,
      ),
  };
}

/** Returns a function that tries waiting uploads at once, and resolves after a sync pass. */
export function useSyncNow(): () => Promise<void> {
  const { sync, media } = useWorkspace();
  return () => {
    media.resume();
    return sync.requestSync();
  };
}

/** Syncs at launch, on a timer, when the network changes and on returning to the app. */
export function useSyncTriggers(): void {
  const { watchConnectivity } = useServices();
  const { api, sync, media } = useWorkspace();
  const syncNow = useSyncNow();

  useAppActivation(() => void syncNow());

  const handleConnectivityChange = useEffectEvent((isConnected: boolean) => {
    if (isConnected) void syncNow();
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
