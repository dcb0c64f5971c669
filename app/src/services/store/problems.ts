import { isPending, isSetAside, type OutboxEntry } from './outboxEntry';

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

export function concernsRecords(
  problem: SyncProblem,
  recordIds: string[],
): boolean {
  return listProblemEntries(problem).some(entry =>
    recordIds.some(id => entry.recordIds.includes(id)),
  );
}

/** Groups the set-aside entries, oldest first. All records that a restored server lost form one problem. */
export function groupProblems(entries: readonly OutboxEntry[]): SyncProblem[] {
  const problems: SyncProblem[] = [];
  const problemByRecordId = new Map<string, SyncProblem>();

  function findCause({ state }: OutboxEntry): SyncProblem | undefined {
    if (state.type === 'lost')
      return problems.find(problem => problem.entry.state.type === 'lost');
    const refusedIds = state.type === 'refused' ? (state.error.ids ?? []) : [];
    return refusedIds.map(id => problemByRecordId.get(id)).find(Boolean);
  }

  for (const entry of entries.filter(isSetAside)) {
    let problem = findCause(entry);
    if (problem) {
      problem.dependentEntries.push(entry);
    } else {
      problem = { entry, dependentEntries: [] };
      problems.push(problem);
    }
    for (const id of entry.recordIds) problemByRecordId.set(id, problem);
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
