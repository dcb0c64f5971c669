import {
  commands,
  executeCommand,
  RecordTransaction,
  Refusal,
  type RecordChange,
  type RecordReader,
} from '@noticebook/domain';
import isEqual from 'lodash/isEqual';
import {
  isCoveredBy,
  isDelete,
  isSetAside,
  type OutboxEntry,
} from './outboxEntry';
import type { Snapshot } from './snapshot';
import { isKnownResource, WorkspaceRecords } from './workspaceRecords';

/** Returns what the call would change. The same call and time always give the same result, so it can be replayed. */
async function executeCall(
  reader: RecordReader,
  { call, createdAt }: OutboxEntry,
): Promise<RecordChange[]> {
  const { changes } = await executeCommand(
    reader,
    commands[call.name],
    call.input,
    {
      now: createdAt,
      // The device sets `isRestored` only after it has seen the loss.
      wasRestoredSince: async () => true,
      generateId() {
        throw new Error(
          `${call.name}: the input must include the id of every new record`,
        );
      },
    },
  );
  return changes;
}

/** Runs a new or edited entry. Returns its changes, and the entry with the ids of the changed records. */
export async function evaluateEntry(
  reader: RecordReader,
  entry: OutboxEntry,
): Promise<{ entry: OutboxEntry; changes: RecordChange[] }> {
  const changes = await executeCall(reader, entry);
  const previousRecords = await Promise.all(
    changes.map(async ({ resource, id }) => reader.get(resource, id)),
  );
  const recordIds = changes.map(change => change.id);
  const createdIds = recordIds.filter((_, index) => !previousRecords[index]);
  return { entry: { ...entry, recordIds, createdIds }, changes };
}

/** `redundant`: the snapshot already holds what the entry writes. `stale`: the entry no longer applies. */
type ReplayOutcome = 'applied' | 'redundant' | 'stale';

/** Keeps `records` equal to the snapshot with the outbox replayed on top. */
export class Overlay {
  records = new WorkspaceRecords();
  /** Increases whenever the content of `records` may have changed. */
  revision = 0;
  /** The outcome of each entry in the last rebuild, by entry id. */
  outcomes = new Map<string, ReplayOutcome>();
  private readonly snapshot: Snapshot;
  /** Where `records` differs from the snapshot. */
  private changes: RecordChange[] = [];

  constructor(snapshot: Snapshot) {
    this.snapshot = snapshot;
  }

  /** Shows the changes of a new last entry. */
  append(changes: RecordChange[]): void {
    this.changes = this.changes.concat(changes);
    this.records.applyChanges(changes);
    this.revision += 1;
  }

  /** Shows `snapshotChanges` and replays `entries`, into `records` if given. Readers see the result in one step. */
  async rebuild(
    entries: readonly OutboxEntry[],
    snapshotChanges: RecordChange[] = [],
    records = this.records,
  ): Promise<void> {
    const base = this.revertChanges(records);
    base.applyChanges(snapshotChanges.filter(isKnownResource));
    const { transaction, outcomes } = await this.replay(base, entries);
    this.changes = transaction.getChanges();
    this.outcomes = outcomes;
    records.applyChanges(base.getChanges());
    records.applyChanges(this.changes);
    this.records = records;
    this.revision += 1;
  }

  /** Returns the records as they would be if the outbox held only `entries`. */
  async preview(entries: readonly OutboxEntry[]): Promise<RecordReader> {
    const base = this.revertChanges(this.records);
    return (await this.replay(base, entries)).transaction;
  }

  /** Whether a rebuild applies the entry. */
  isReplayed(entry: OutboxEntry): boolean {
    if (isCoveredBy(entry, this.snapshot.cursor?.version)) return false;
    // A delete that was set aside must leave its item visible, so that the problem can be shown on it.
    return !(isSetAside(entry) && isDelete(entry));
  }

  private revertChanges(records: WorkspaceRecords): RecordTransaction {
    const transaction = new RecordTransaction(records);
    transaction.applyChanges(
      this.changes.map(({ resource, id }) => ({
        resource,
        id,
        record: this.snapshot.get(resource, id) ?? null,
      })),
    );
    return transaction;
  }

  private async replay(base: RecordReader, entries: readonly OutboxEntry[]) {
    const transaction = new RecordTransaction(base);
    const outcomes = new Map<string, ReplayOutcome>();
    for (const entry of entries) {
      if (!this.isReplayed(entry)) continue;
      outcomes.set(entry.id, await this.replayEntry(transaction, entry));
    }
    return { transaction, outcomes };
  }

  private async replayEntry(
    transaction: RecordTransaction,
    entry: OutboxEntry,
  ): Promise<ReplayOutcome> {
    try {
      const changes = await executeCall(transaction, entry);
      transaction.applyChanges(changes);
      const isStored = changes.every(({ resource, id, record }) =>
        isEqual(record, this.snapshot.get(resource, id)),
      );
      return isStored ? 'redundant' : 'applied';
    } catch (error) {
      // No error of one entry may keep the workspace from opening. The server decides on the entry.
      const isStored =
        error instanceof Refusal && error.code === 'alreadyExists';
      return isStored ? 'redundant' : 'stale';
    }
  }
}
