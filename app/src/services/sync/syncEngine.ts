import { ERROR_CODES } from '@noticebook/domain';
import { MutationObserver, type QueryClient } from '@tanstack/query-core';
import isMatch from 'lodash/isMatch';
import maxBy from 'lodash/maxBy';
import type { ApiClient } from '../api/apiClient';
import type { ApiFailure } from '../api/apiResult';
import { Emitter } from '../emitter';
import { isPending, type OutboxEntry } from '../store/outboxEntry';
import type { WorkspaceStore } from '../store/workspaceStore';
import { findLostRecords } from './lostRecords';
import { redactOutbox } from './redactOutbox';
import { fetchChanges, sendEntry } from './requests';
import { addLostRecords, requeueAcknowledgedEntries } from './restoreSteps';

const MAX_FAILURE_COUNT = 3;

export interface SyncStatus {
  /** False while the server does not answer, whatever the network interface reports. */
  isOnline: boolean;
  /** The fraction of a multi-page pull that has arrived, or null. */
  pullProgress: number | null;
  /** How many of this pass's entries have been answered, or null while none is being sent. */
  sendProgress: { sentCount: number; totalCount: number } | null;
  /** When the last complete pass since launch ended, in epoch milliseconds. */
  lastSyncedAt: number | null;
  /** True, until dismissed, after a server restore that lost no record. Lost records are announced as a problem instead. */
  wasServerRestored: boolean;
}

export interface SyncEngineOptions {
  store: WorkspaceStore;
  api: ApiClient;
  queryClient: QueryClient;
  /** Resolves when the store may be synced. */
  historyLoaded: Promise<void>;
  onError(error: unknown): void;
}

/** `interrupted` ends the pass. The next pass continues where it stopped. */
type StepOutcome = 'completed' | 'interrupted' | 'serverRestored';

function isServerRestored(failure: ApiFailure): boolean {
  return (
    failure.kind === 'refused' &&
    failure.error.code === ERROR_CODES.serverRestored
  );
}

/** Sends the outbox in order and then pulls. Emits when `status` changes. */
export class SyncEngine extends Emitter {
  status: SyncStatus = {
    isOnline: true,
    pullProgress: null,
    sendProgress: null,
    lastSyncedAt: null,
    wasServerRestored: false,
  };
  private readonly store: WorkspaceStore;
  private readonly api: ApiClient;
  private readonly onError: SyncEngineOptions['onError'];
  private readonly passMutation: MutationObserver<void>;
  private readonly failureCountByKey = new Map<string, number>();
  private queuedPass: Promise<void> | undefined;

  constructor({
    store,
    api,
    queryClient,
    historyLoaded,
    onError,
  }: SyncEngineOptions) {
    super();
    this.store = store;
    this.api = api;
    this.onError = onError;
    this.passMutation = new MutationObserver(queryClient, {
      // Mutations that share a scope run one at a time.
      scope: { id: 'sync' },
      mutationFn: async () => {
        this.queuedPass = undefined;
        await historyLoaded;
        await this.runPass();
      },
    });
  }

  /** Resolves after a pass that started after this call. Concurrent callers share that pass. Never rejects. */
  requestSync(): Promise<void> {
    this.queuedPass ??= this.passMutation.mutate().catch(this.onError);
    return this.queuedPass;
  }

  dismissRestoreNotice(): void {
    this.updateStatus({ wasServerRestored: false });
  }

  private async runPass(): Promise<void> {
    let outcome = await this.sendAndPull();
    if (outcome === 'serverRestored') {
      outcome = await this.recoverFromRestore();
      const hasLostRecords = this.store.entries.some(
        ({ state }) => state.type === 'lost',
      );
      this.updateStatus({
        wasServerRestored: outcome === 'completed' && !hasLostRecords,
      });
    }
    // A snapshot that was evicted for lack of space must not wait for a connection to be saved again.
    if (outcome !== 'completed') await this.store.saveSnapshot();
  }

  /** Each step is safe to repeat after a kill. */
  private async recoverFromRestore(): Promise<StepOutcome> {
    const { store } = this;
    await requeueAcknowledgedEntries(store);
    // Requests now carry the snapshot's stamp. If the backup includes it, only those entries were lost.
    const outcome = await this.sendAndPull();
    if (outcome !== 'serverRestored') return outcome;
    const result = await this.fetchChangesWithProgress(undefined, null);
    if (result.kind !== 'ok') return 'interrupted';
    await addLostRecords(store, findLostRecords(store, result.pull.changes));
    await store.applyPull(result.pull);
    return this.sendAndPull();
  }

  private async sendPendingEntries(): Promise<StepOutcome> {
    try {
      for (let sentCount = 0; ; sentCount++) {
        const pendingEntries = this.store.entries.filter(isPending);
        const [entry] = pendingEntries;
        if (!entry) return 'completed';
        const totalCount = sentCount + pendingEntries.length;
        // Until one entry is answered, the server may be unreachable.
        if (sentCount > 0)
          this.updateStatus({ sendProgress: { sentCount, totalCount } });
        const outcome = await this.deliverEntry(entry);
        if (outcome !== 'completed') return outcome;
      }
    } finally {
      this.updateStatus({ sendProgress: null });
    }
  }

  private async sendAndPull(): Promise<StepOutcome> {
    const outcome = await this.sendPendingEntries();
    if (outcome !== 'completed') return outcome;
    const result = await this.fetchChangesWithProgress(
      this.store.cursor?.version,
      this.getNewestStamp(),
    );
    if (result.kind !== 'ok')
      return isServerRestored(result) ? 'serverRestored' : 'interrupted';
    await this.store.applyPull(result.pull);
    if (await redactOutbox(this.store)) return this.sendAndPull();
    this.updateStatus({ lastSyncedAt: Date.now() });
    return 'completed';
  }

  private async deliverEntry(entry: OutboxEntry): Promise<StepOutcome> {
    const result = await sendEntry(this.api, entry, this.getNewestStamp());
    if (result.kind === 'failed' || result.kind === 'unreachable')
      return this.handleFailure(entry);
    this.updateStatus({ isOnline: true });
    if (result.kind === 'ok') {
      await this.store.setEntryState(entry.id, {
        type: 'acknowledged',
        cursor: result.cursor,
      });
      return 'completed';
    }
    if (isServerRestored(result)) return 'serverRestored';
    if (result.kind !== 'refused') return 'interrupted';
    await this.store.setEntryState(entry.id, {
      type: 'refused',
      error: result.error,
    });
    return 'completed';
  }

  /** Sets aside an entry that keeps failing on a healthy server, so that it cannot block the queue. */
  private async handleFailure({
    id,
    idempotencyKey,
  }: OutboxEntry): Promise<StepOutcome> {
    const isOnline = await this.api.checkHealth();
    this.updateStatus({ isOnline });
    if (!isOnline) return 'interrupted';
    const failureCount = (this.failureCountByKey.get(idempotencyKey) ?? 0) + 1;
    this.failureCountByKey.set(idempotencyKey, failureCount);
    if (failureCount < MAX_FAILURE_COUNT) return 'interrupted';
    await this.store.setEntryState(id, { type: 'failed' });
    this.failureCountByKey.delete(idempotencyKey);
    return 'completed';
  }

  private async fetchChangesWithProgress(
    sinceVersion: number | undefined,
    stamp: string | null,
  ): ReturnType<typeof fetchChanges> {
    const result = await fetchChanges(this.api, {
      sinceVersion,
      stamp,
      onProgress: pullProgress =>
        this.updateStatus({ isOnline: true, pullProgress }),
    });
    this.updateStatus({
      isOnline: result.kind !== 'failed' && result.kind !== 'unreachable',
      pullProgress: null,
    });
    return result;
  }

  private getNewestStamp(): string | null {
    const cursors = this.store.entries.map(({ state }) =>
      state.type === 'acknowledged' ? state.cursor : undefined,
    );
    return (
      maxBy([this.store.cursor, ...cursors], cursor => cursor?.version)
        ?.stamp ?? null
    );
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    if (isMatch(this.status, changes)) return;
    this.status = { ...this.status, ...changes };
    this.emit();
  }
}
