import {
  listPurgedEvidenceIds,
  type CommandCall,
  type Evidence,
  type RecordChange,
  type RecordOf,
  type Resource,
  type SyncCursor,
} from '@noticebook/domain';
import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { Emitter } from '../emitter';
import type { Outbox } from './outbox';
import { isCoveredBy, type EntryState, type OutboxEntry } from './outboxEntry';
import { evaluateEntry, Overlay } from './overlay';
import {
  groupProblems,
  mapRecordSyncStates,
  type RecordSyncState,
  type SyncProblem,
} from './problems';
import type { Pull } from './pull';
import { planRetry, type CallEditor } from './retryPlan';
import { addUnansweredValues } from './seenValues';
import type { Snapshot } from './snapshot';
import { WorkspaceRecords } from './workspaceRecords';

/** The bulk of a workspace. It loads after the first screen shows. */
const HISTORY_RESOURCES: Resource[] = [
  'evidence',
  'filings',
  'grades',
  'deletedEvidence',
  'deletedFilings',
  'erasures',
];

function isRosterResource(resource: Resource): boolean {
  return !HISTORY_RESOURCES.includes(resource);
}

/** How much of the server's data `records` holds: nothing before the first pull, or all but the history while that loads. */
export type Completeness = 'none' | 'rosters' | 'all';

export type EvidenceRemovalListener = (evidenceIds: string[]) => Promise<void>;

interface StoreParts {
  snapshot: Snapshot;
  outbox: Outbox;
  overlay: Overlay;
}

/** A teacher's records on this device. Serialises every change to snapshot, outbox and overlay, and emits after each. */
export class WorkspaceStore extends Emitter {
  completeness: Completeness = 'none';
  /** Referentially stable until a problem changes. */
  problems: SyncProblem[] = [];
  private readonly snapshot: Snapshot;
  private readonly outbox: Outbox;
  private readonly overlay: Overlay;
  private readonly mutex = new Mutex();
  private recordSyncStates: Map<string, RecordSyncState> | undefined;
  private evidenceRemovalListener: EvidenceRemovalListener | undefined;

  constructor(snapshot: Snapshot, outbox: Outbox) {
    super();
    this.snapshot = snapshot;
    this.outbox = outbox;
    this.overlay = new Overlay(snapshot);
  }

  /** The snapshot with the outbox on top. Replaced after the history loads and after a full pull, so read it from the store each time. */
  get records(): WorkspaceRecords {
    return this.overlay.records;
  }

  /** Increases whenever the content of `records` may have changed. */
  get revision(): number {
    return this.overlay.revision;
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

  /** As `getSnapshotRecord`, and also finds evidence in Recently deleted. */
  getSnapshotEvidence(id: string): Evidence | undefined {
    return (
      this.snapshot.get('evidence', id) ??
      this.snapshot.get('deletedEvidence', id)
    );
  }

  listSnapshotRecords(): RecordChange[] {
    return this.snapshot.listRecords();
  }

  getRecordSyncState(recordId: string): RecordSyncState {
    // Without the history, entries fail to replay although nothing is wrong with them.
    const isStale = ({ id }: OutboxEntry): boolean =>
      this.completeness === 'all' && this.overlay.outcomes.get(id) === 'stale';
    this.recordSyncStates ??= mapRecordSyncStates(this.entries, isStale);
    return this.recordSyncStates.get(recordId) ?? 'synced';
  }

  /** The listener is awaited before a removal is saved, so that a kill cannot leave a file behind without its record. */
  setEvidenceRemovalListener(listener: EvidenceRemovalListener): void {
    this.evidenceRemovalListener = listener;
  }

  /** Loads the outbox and everything but the history. The store accepts commands from then on. */
  loadRosters(): Promise<void> {
    return this.update(async () => {
      await Promise.all([this.outbox.load(), this.snapshot.open()]);
      await this.snapshot.loadPages(isRosterResource, changes =>
        this.records.applyChanges(changes),
      );
      await this.overlay.rebuild(this.entries);
      if (this.cursor) this.completeness = 'rosters';
    });
  }

  /** Must finish before the first `applyPull`. The history becomes visible all at once. */
  async loadHistory(): Promise<void> {
    const records = new WorkspaceRecords();
    await this.snapshot.loadPages(
      resource => HISTORY_RESOURCES.includes(resource),
      changes => records.applyChanges(changes),
    );
    records.applyChanges(this.snapshot.listRecords(isRosterResource));
    await this.update(async () => {
      await this.overlay.rebuild(this.entries, [], records);
      if (this.cursor) this.completeness = 'all';
    });
  }

  /** Applies a command and resolves once it is durable. If it throws, as with a `Refusal`, nothing has changed. */
  execute(call: CommandCall): Promise<void> {
    return this.update(async () => {
      const { entry, changes } = await evaluateEntry(
        this.records,
        this.outbox.createEntry(addUnansweredValues(call, this.entries)),
      );
      await this.outbox.put(entry);
      this.overlay.append(changes);
    });
  }

  /** Records the outcome of sending an entry. */
  setEntryState(entryId: string, state: EntryState): Promise<void> {
    return this.update(async () => {
      const sentEntry = this.outbox.find(entryId);
      if (!sentEntry) return;
      const entry = { ...sentEntry, state };
      // Full storage must not stop the queue. After a restart, the entry's key gets the same answer again.
      await this.outbox.put(entry).catch(() => this.outbox.putInMemory(entry));
      if (!this.overlay.isReplayed(entry))
        await this.overlay.rebuild(this.entries);
    });
  }

  /** Queues the problem's entries again. Throws a `Refusal` if `editCall` leaves the first one inapplicable. */
  retryProblem(problem: SyncProblem, editCall?: CallEditor): Promise<void> {
    return this.update(async ({ outbox, overlay }) => {
      for (const entry of await planRetry(outbox, overlay, problem, editCall))
        await outbox.put(entry);
      await overlay.rebuild(this.entries);
    });
  }

  async discardEntries(entries: readonly OutboxEntry[]): Promise<void> {
    const evidenceIds = entries
      .filter(entry => entry.call.name === 'createEvidence')
      .flatMap(entry => entry.recordIds);
    await this.notifyEvidenceRemoval(
      evidenceIds.filter(id => !this.getSnapshotEvidence(id)),
    );
    await this.update(async () => {
      await this.outbox.remove(entries);
      await this.overlay.rebuild(this.entries);
    });
  }

  /** Shows the pull and saves it. Must not overlap with another call, or with `saveSnapshot`. */
  async applyPull(pull: Pull): Promise<void> {
    if (pull.stagedSnapshot || pull.cursor.version !== this.cursor?.version)
      await this.showPull(pull);
    await this.saveSnapshot();
  }

  /** Saves what is unsaved of the snapshot, and then removes the entries that it covers. */
  async saveSnapshot(): Promise<void> {
    // With storage full, the acknowledged entries stay until a later call succeeds.
    await this.snapshot.save().catch(noop);
    const obsoleteEntries = this.entries.filter(
      entry =>
        isCoveredBy(entry, this.snapshot.savedVersion) ||
        this.isRestoredElsewhere(entry),
    );
    if (obsoleteEntries.length > 0)
      await this.update(() => this.outbox.remove(obsoleteEntries));
  }

  /** Call it before saving the removal of these evidence records. */
  async notifyEvidenceRemoval(evidenceIds: string[]): Promise<void> {
    if (evidenceIds.length > 0)
      await this.evidenceRemovalListener?.(evidenceIds);
  }

  /** Runs one `change` at a time, and then notifies the listeners. */
  async update<Result>(
    change: (parts: StoreParts) => Promise<Result>,
  ): Promise<Result> {
    const { snapshot, outbox, overlay } = this;
    try {
      return await this.mutex.runExclusive(() =>
        change({ snapshot, outbox, overlay }),
      );
    } finally {
      const problems = groupProblems(this.entries);
      if (!isEqual(problems, this.problems)) this.problems = problems;
      this.recordSyncStates = undefined;
      this.emit();
    }
  }

  private async showPull({
    changes,
    cursor,
    stagedSnapshot,
  }: Pull): Promise<void> {
    await this.notifyEvidenceRemoval(listPurgedEvidenceIds(changes));
    if (stagedSnapshot) await this.snapshot.evict();
    await this.update(async ({ snapshot, overlay }) => {
      if (stagedSnapshot) {
        snapshot.replaceTables(stagedSnapshot.tables, cursor);
        await overlay.rebuild(this.entries, [], stagedSnapshot.records);
      } else {
        snapshot.applyChanges(changes, cursor);
        await overlay.rebuild(this.entries, changes);
      }
      this.completeness = 'all';
    });
  }

  private isRestoredElsewhere({ id, state }: OutboxEntry): boolean {
    return (
      state.type === 'lost' && this.overlay.outcomes.get(id) === 'redundant'
    );
  }
}
