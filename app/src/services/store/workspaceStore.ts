import {
  getRecordKey,
  RecordTransaction,
  type CommandCall,
  type RecordChange,
  type RecordOf,
  type Resource,
  type SyncCursor,
} from '@noticebook/domain';
import { Mutex } from 'async-mutex';
import { Emitter } from '../emitter';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { Outbox } from './outbox';
import {
  isCoveredBy,
  isSetAside,
  OUTBOX_FORMAT_VERSION,
  type EntryState,
  type OutboxEntry,
} from './outboxEntry';
import { executeCall, replayEntries, type Overlay } from './overlay';
import {
  mapRecordSyncStates,
  type RecordSyncState,
  type SyncProblem,
} from './problems';
import { addUnansweredValues } from './seenValues';
import { Snapshot } from './snapshot';
import { WorkspaceRecords } from './workspaceRecords';

/** The bulk of a workspace. It loads after the first screen shows. */
const HISTORY_RESOURCES: Resource[] = ['evidence', 'filings', 'grades'];

/** How much of the server's data `records` holds: nothing before the first pull, or all but the history while that loads. */
export type Completeness = 'none' | 'rosters' | 'all';

export interface WorkspaceStoreOptions {
  outboxStorage: KeyValueStorage;
  snapshotStorage: KeyValueStorage;
  generateId(): string;
}

export type EvidenceRemovalListener = (evidenceIds: string[]) => Promise<void>;

export interface Pull {
  changes: RecordChange[];
  cursor: SyncCursor;
  /** The pull started from version 0, so records that it does not mention no longer exist. */
  isFull: boolean;
}

/** A teacher's records on this device: the server's snapshot with the outbox replayed on top. Emits after every change. */
export class WorkspaceStore extends Emitter {
  /** Replaced when the history has loaded, so read it from the store each time. */
  records = new WorkspaceRecords();
  /** Increases whenever the content of `records` may have changed. */
  revision = 0;
  completeness: Completeness = 'none';
  private readonly snapshot: Snapshot;
  private readonly outbox: Outbox;
  private readonly generateId: () => string;
  private readonly mutex = new Mutex();
  private overlay: Overlay = { changes: [], staleSequences: new Set() };
  private recordSyncStates: Map<string, RecordSyncState> | undefined;
  private evidenceRemovalListener: EvidenceRemovalListener | undefined;

  constructor({
    outboxStorage,
    snapshotStorage,
    generateId,
  }: WorkspaceStoreOptions) {
    super();
    this.snapshot = new Snapshot(snapshotStorage);
    this.outbox = new Outbox(outboxStorage, () => this.snapshot.evict());
    this.generateId = generateId;
  }

  get entries(): readonly OutboxEntry[] {
    return this.outbox.entries;
  }

  /** Undefined when the next pull must be a full one. */
  get cursor(): SyncCursor | undefined {
    return this.snapshot.cursor;
  }

  /** The record as the server last sent it, without this device's unsynced changes. */
  getSnapshotRecord<R extends Resource>(
    resource: R,
    id: string,
  ): RecordOf<R> | undefined {
    return this.snapshot.get(resource, id);
  }

  /** The snapshot's records that a full pull neither holds nor lists as removed. */
  findMissingRecords(fullPullChanges: RecordChange[]): RecordChange[] {
    const pulledKeys = new Set(fullPullChanges.map(getRecordKey));
    return this.snapshot
      .listRecords()
      .filter(change => !pulledKeys.has(getRecordKey(change)));
  }

  getRecordSyncState(recordId: string): RecordSyncState {
    // Without the history, entries fail to replay although nothing is wrong with them.
    const staleSequences =
      this.completeness === 'all'
        ? this.overlay.staleSequences
        : new Set<number>();
    this.recordSyncStates ??= mapRecordSyncStates(this.entries, staleSequences);
    return this.recordSyncStates.get(recordId) ?? 'synced';
  }

  /** The listener is awaited before a removal is saved, so that a kill cannot leave a file behind without its record. */
  setEvidenceRemovalListener(listener: EvidenceRemovalListener): void {
    this.evidenceRemovalListener = listener;
  }

  /** Loads the outbox and everything but the history. The store accepts commands from then on. */
  loadRosters(): Promise<void> {
    return this.update(async () => {
      await Promise.all([
        this.outbox.load(),
        this.readSnapshot(async () => {
          await this.snapshot.open();
          await this.snapshot.loadPages(
            resource => !HISTORY_RESOURCES.includes(resource),
            changes => this.records.applyChanges(changes),
          );
        }),
      ]);
      await this.rebuildOverlay();
      if (this.cursor) this.completeness = 'rosters';
    });
  }

  /** Must finish before the first `applyPull`. The history becomes visible all at once. */
  async loadHistory(): Promise<void> {
    const records = new WorkspaceRecords();
    records.applyChanges(this.snapshot.listRecords());
    await this.readSnapshot(() =>
      this.snapshot.loadPages(
        resource => HISTORY_RESOURCES.includes(resource),
        changes => records.applyChanges(changes),
      ),
    );
    await this.update(async () => {
      await this.rebuildOverlay([], records);
      if (this.cursor) this.completeness = 'all';
    });
  }

  /** Applies a command and resolves once it is durable. Throws a `Refusal` or a `StorageWriteError`, and then changes nothing. */
  execute(userCall: CommandCall): Promise<void> {
    return this.update(async () => {
      const call = addUnansweredValues(userCall, this.entries);
      const entry = this.createEntry(this.outbox.allocateLastSequence(), call);
      const changes = await executeCall(this.records, call, entry.createdAt);
      await this.outbox.put({
        ...entry,
        recordIds: changes.map(change => change.id),
      });
      this.overlay.changes = this.overlay.changes.concat(changes);
      this.records.applyChanges(changes);
      this.revision += 1;
    });
  }

  setEntryState(sequence: number, state: EntryState): Promise<void> {
    return this.update(async () => {
      const entry = this.outbox.find(sequence);
      if (!entry) return;
      await this.outbox.put({ ...entry, state });
      if (state.type === 'refused' || state.type === 'failed')
        await this.rebuildOverlay();
    });
  }

  /** Queues the problem's entries again. `editedCall` replaces the call of its first entry. */
  retryProblem(problem: SyncProblem, editedCall?: CommandCall): Promise<void> {
    return this.update(async () => {
      for (const { sequence } of [problem.entry, ...problem.dependentEntries]) {
        const entry = this.outbox.find(sequence);
        if (!entry || !isSetAside(entry)) continue;
        const call =
          editedCall && sequence === problem.entry.sequence
            ? editedCall
            : entry.call;
        // A failed entry may have been stored, so it keeps its key. A refused key would only repeat the refusal.
        const keepsKey = entry.state.type === 'failed' && call === entry.call;
        const idempotencyKey = keepsKey
          ? entry.idempotencyKey
          : this.generateId();
        await this.outbox.put({
          ...entry,
          call,
          idempotencyKey,
          state: { type: 'pending' },
        });
      }
      await this.rebuildOverlay();
    });
  }

  async discardEntries(entries: readonly OutboxEntry[]): Promise<void> {
    const evidenceIds = entries
      .filter(entry => entry.call.name === 'createEvidence')
      .flatMap(entry => entry.recordIds);
    await this.notifyEvidenceRemoval(
      evidenceIds.filter(id => !this.snapshot.get('evidence', id)),
    );
    await this.update(async () => {
      await this.outbox.remove(entries);
      await this.rebuildOverlay();
    });
  }

  /** Adds set-aside entries ahead of the queue, since queued entries may depend on the records that they recreate. */
  addLostRecords(
    lostRecords: { id: string; call: CommandCall }[],
  ): Promise<void> {
    return this.update(async () => {
      const firstSequence = this.outbox.allocateFirstSequences(
        lostRecords.length,
      );
      // Last first: after a kill, the remaining entries are added ahead of these, which keeps the dependency order.
      for (const [index, { id, call }] of [
        ...lostRecords.entries(),
      ].reverse()) {
        await this.outbox.put({
          ...this.createEntry(firstSequence + index, call),
          recordIds: [id],
          state: { type: 'lost' },
        });
      }
    });
  }

  /** Shows the pull, saves it, and then removes the entries that it covers. Calls must not overlap. */
  async applyPull({ changes, cursor, isFull }: Pull): Promise<void> {
    if (isFull || cursor.version !== this.cursor?.version) {
      const evidenceRemovals = changes.filter(
        ({ resource, record }) => resource === 'evidence' && record === null,
      );
      await this.notifyEvidenceRemoval(
        evidenceRemovals.map(change => change.id),
      );
      if (isFull) await this.snapshot.evict();
      const removals = isFull
        ? this.findMissingRecords(changes).map(change => ({
            ...change,
            record: null,
          }))
        : [];
      const snapshotChanges = [...removals, ...changes];
      await this.update(async () => {
        this.snapshot.applyChanges(snapshotChanges, cursor);
        await this.rebuildOverlay(snapshotChanges);
        this.completeness = 'all';
      });
    }
    try {
      await this.snapshot.save();
    } catch {
      // Storage is full. The acknowledged entries stay, and the next pull saves again.
      return;
    }
    const coveredEntries = this.entries.filter(entry =>
      isCoveredBy(entry, this.snapshot.savedVersion),
    );
    if (coveredEntries.length > 0)
      await this.update(() => this.outbox.remove(coveredEntries));
  }

  private async notifyEvidenceRemoval(evidenceIds: string[]): Promise<void> {
    if (evidenceIds.length > 0)
      await this.evidenceRemovalListener?.(evidenceIds);
  }

  private createEntry(sequence: number, call: CommandCall): OutboxEntry {
    return {
      formatVersion: OUTBOX_FORMAT_VERSION,
      sequence,
      idempotencyKey: this.generateId(),
      createdAt: new Date().toISOString(),
      call,
      recordIds: [],
      state: { type: 'pending' },
    };
  }

  private async readSnapshot(read: () => Promise<void>): Promise<void> {
    try {
      await read();
    } catch {
      this.snapshot.markDamaged();
    }
  }

  /** Runs one change at a time, and then notifies the listeners. */
  private async update(change: () => Promise<void>): Promise<void> {
    try {
      await this.mutex.runExclusive(change);
    } finally {
      this.recordSyncStates = undefined;
      this.emit();
    }
  }

  /** Reverts the overlay, applies `snapshotChanges` and replays the outbox. Readers see the result in one step. */
  private async rebuildOverlay(
    snapshotChanges: RecordChange[] = [],
    records = this.records,
  ): Promise<void> {
    const base = new RecordTransaction(records);
    base.applyChanges(snapshotChanges);
    base.applyChanges(
      this.overlay.changes.map(({ resource, id }) => ({
        resource,
        id,
        record: this.snapshot.get(resource, id) ?? null,
      })),
    );
    this.overlay = await replayEntries(
      base,
      this.entries.filter(entry => !isCoveredBy(entry, this.cursor?.version)),
    );
    records.applyChanges(base.getChanges());
    records.applyChanges(this.overlay.changes);
    this.records = records;
    this.revision += 1;
  }
}
