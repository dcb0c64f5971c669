import {
  commands,
  executeCommand,
  RecordTransaction,
  Refusal,
  type CommandCall,
  type RecordChange,
  type RecordReader,
  type RefusalCode,
} from '@noticebook/domain';
import {
  isCoveredBy,
  isDelete,
  isSetAside,
  type OutboxEntry,
} from './outboxEntry';
import type { Snapshot } from './snapshot';
import { isKnownResource, WorkspaceRecords } from './workspaceRecords';

/** Returns what the call would change. The same call and time always give the same result, so it can be replayed. */
export async function executeCall(
  reader: RecordReader,
  { call, createdAt }: { call: CommandCall; createdAt: string },
): Promise<RecordChange[]> {
  const { changes } = await executeCommand(
    reader,
    commands[call.name],
    call.input,
    {
      now: createdAt,
      generateId() {
        throw new Error(
          `${call.name}: the input must include the id of every new record`,
        );
      },
    },
  );
  return changes;
}

/** Keeps `records` equal to the snapshot with the outbox replayed on top. */
export class Overlay {
  records = new WorkspaceRecords();
  /** Increases whenever the content of `records` may have changed. */
  revision = 0;
  /** For each entry that did not apply in the last rebuild, by entry id, the reason. */
  refusalCodes = new Map<string, RefusalCode>();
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
    const { transaction, refusalCodes } = await this.replay(base, entries);
    this.changes = transaction.getChanges();
    this.refusalCodes = refusalCodes;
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
    const refusalCodes = new Map<string, RefusalCode>();
    for (const entry of entries) {
      if (isCoveredBy(entry, this.snapshot.cursor?.version)) continue;
      // A delete that was set aside must leave its item visible, so that the problem can be shown on it.
      if (isSetAside(entry) && isDelete(entry)) continue;
      try {
        transaction.applyChanges(await executeCall(transaction, entry));
      } catch (error) {
        // One entry that throws must not keep the workspace from opening. The server decides on it.
        const code = error instanceof Refusal ? error.code : 'invalid';
        refusalCodes.set(entry.id, code);
      }
    }
    return { transaction, refusalCodes };
  }
}
