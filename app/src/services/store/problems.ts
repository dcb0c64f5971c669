import {
  isDelete,
  isPending,
  isSetAside,
  type OutboxEntry,
} from './outboxEntry';
import { hasSameTarget } from './seenValues';

/** A set-aside entry, with the entries that were set aside because of it. */
export interface SyncProblem {
  entry: OutboxEntry;
  dependentEntries: OutboxEntry[];
}

export function listProblemEntries({
  entry,
  dependentEntries,
}: SyncProblem): OutboxEntry[] {
  return [entry, ...dependentEntries];
}

export function referencesRecords(
  problem: SyncProblem,
  recordIds: string[],
): boolean {
  return listProblemEntries(problem).some(entry =>
    recordIds.some(id => entry.recordIds.includes(id)),
  );
}

/** Whether `entry` was refused over `recordId` because `cause`, which wrote that record, did not arrive. */
function isCausedBy(
  entry: OutboxEntry,
  code: string,
  recordId: string,
  cause: OutboxEntry,
): boolean {
  if (cause.state.type === 'lost') return true;
  if (code === 'notFound') return cause.createdIds.includes(recordId);
  if (code !== 'conflict') return true;
  return isDelete(entry)
    ? isDelete(cause)
    : hasSameTarget(entry.call, cause.call);
}

/** Groups the set-aside entries, oldest first. All records that a restored server lost form one problem. */
export function groupProblems(entries: readonly OutboxEntry[]): SyncProblem[] {
  const problems: SyncProblem[] = [];
  const problemByEntry = new Map<OutboxEntry, SyncProblem>();
  const entriesByRecordId = new Map<string, OutboxEntry[]>();

  function findCause(entry: OutboxEntry): SyncProblem | undefined {
    const { state } = entry;
    if (state.type === 'lost')
      return problems.find(problem => problem.entry.state.type === 'lost');
    if (state.type !== 'refused') return undefined;
    for (const id of state.error.ids ?? []) {
      const cause = entriesByRecordId
        .get(id)
        ?.find(candidate => isCausedBy(entry, state.error.code, id, candidate));
      if (cause) return problemByEntry.get(cause);
    }
    return undefined;
  }

  for (const entry of entries.filter(isSetAside)) {
    const problem = findCause(entry) ?? { entry, dependentEntries: [] };
    if (problem.entry === entry) problems.push(problem);
    else problem.dependentEntries.push(entry);
    problemByEntry.set(entry, problem);
    for (const id of entry.recordIds)
      entriesByRecordId.set(id, [...(entriesByRecordId.get(id) ?? []), entry]);
  }
  return problems;
}

/** `refused` covers every set-aside entry. `stale` means that a pending entry no longer applies on this device. */
export type RecordSyncState = 'synced' | 'pending' | 'stale' | 'refused';

/** The state of each record that has unsynced changes. The most severe state wins. */
export function mapRecordSyncStates(
  entries: readonly OutboxEntry[],
  isStale: (entry: OutboxEntry) => boolean,
): Map<string, RecordSyncState> {
  const pendingEntries = entries.filter(isPending);
  const entriesByState: [RecordSyncState, OutboxEntry[]][] = [
    ['pending', pendingEntries],
    ['stale', pendingEntries.filter(isStale)],
    ['refused', entries.filter(isSetAside)],
  ];
  const states = new Map<string, RecordSyncState>();
  for (const [state, stateEntries] of entriesByState) {
    for (const id of stateEntries.flatMap(entry => entry.recordIds))
      states.set(id, state);
  }
  return states;
}
