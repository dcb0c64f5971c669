import {
  commands,
  executeCommand,
  RecordTransaction,
  Refusal,
  type CommandCall,
  type RecordChange,
  type RecordReader,
} from '@noticebook/domain';
import { isSetAside, type OutboxEntry } from './outboxEntry';

/** The effect of the outbox on top of the snapshot. */
export interface Overlay {
  changes: RecordChange[];
  /** Entries that no longer apply to this device's records. Pending ones are still sent. */
  staleSequences: Set<number>;
}

/** Returns what `call` would change. The same call and time always give the same result, so it can be replayed. */
export async function executeCall(
  reader: RecordReader,
  call: CommandCall,
  now: string,
): Promise<RecordChange[]> {
  const { changes } = await executeCommand(
    reader,
    commands[call.name],
    call.input,
    {
      now,
      generateId() {
        throw new Error(
          `${call.name}: the input must include the id of every new record`,
        );
      },
    },
  );
  return changes;
}

export async function replayEntries(
  snapshotReader: RecordReader,
  entries: OutboxEntry[],
): Promise<Overlay> {
  const transaction = new RecordTransaction(snapshotReader);
  const staleSequences = new Set<number>();
  for (const entry of entries) {
    try {
      const changes = await executeCall(
        transaction,
        entry.call,
        entry.createdAt,
      );
      // A delete that was set aside must leave its item visible, so that the problem can be shown on it.
      const hidesProblem =
        isSetAside(entry) && changes.some(change => change.record === null);
      if (!hidesProblem) transaction.applyChanges(changes);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      staleSequences.add(entry.sequence);
    }
  }
  return { changes: transaction.getChanges(), staleSequences };
}
