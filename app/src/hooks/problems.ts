import type {
  CommandCall,
  FieldConflict,
  RecordOf,
  Resource,
} from '@noticebook/domain';
import { useSyncExternalStore } from 'react';
import {
  confirmDelete,
  createConflictResolver,
  getConflictingRecord,
  listConflicts,
  listUnconfirmedIds,
  type ConflictChoices,
} from '@/services/store/conflicts';
import { isDelete, type OutboxEntry } from '@/services/store/outboxEntry';
import {
  referencesRecords,
  listProblemEntries,
  type SyncProblem,
} from '@/services/store/problems';
import { useRetryProblem, useSyncProblems } from './sync';
import { useWorkspace } from './workspace';

/** The oldest problem that concerns one of the records. */
export function useRecordProblem(recordIds: string[]): SyncProblem | undefined {
  return useSyncProblems().find(problem =>
    referencesRecords(problem, recordIds),
  );
}

export interface ProblemDetails {
  /** The first entry and its dependents. */
  entries: OutboxEntry[];
  isDelete: boolean;
  /** For a refused delete, the number of filings and grades that its confirmation did not count. */
  unconfirmedCount: number;
  /** For a conflicting edit, the server's version of the record. */
  storedRecord: RecordOf<Resource> | undefined;
  conflicts: FieldConflict[];
}

export function useProblemDetails(problem: SyncProblem): ProblemDetails {
  const { store } = useWorkspace();
  const storedRecord = useSyncExternalStore(store.subscribe, () =>
    getConflictingRecord(store, problem.entry),
  );
  return {
    entries: listProblemEntries(problem),
    isDelete: isDelete(problem.entry),
    unconfirmedCount: listUnconfirmedIds(problem.entry).length,
    storedRecord,
    conflicts: storedRecord ? listConflicts(problem, storedRecord) : [],
  };
}

/** Each covers all entries of the problem, and resolves once the outbox is saved. */
export interface ProblemCommands {
  retry: () => Promise<void>;
  /** Retries with a corrected input for the first entry, and a choice for each conflicting field. */
  saveCorrection: (
    input: Record<string, unknown>,
    choices: ConflictChoices,
  ) => Promise<void>;
  /** Retries a delete, confirming the records that it missed. */
  deleteUnconfirmed: () => Promise<void>;
  discard: () => Promise<void>;
}

export function useProblemCommands(problem: SyncProblem): ProblemCommands {
  const { store } = useWorkspace();
  const retryProblem = useRetryProblem();
  const { entries, conflicts } = useProblemDetails(problem);
  return {
    retry: () => retryProblem(problem),
    saveCorrection(input, choices) {
      const call = { name: problem.entry.call.name, input } as CommandCall;
      return retryProblem(
        problem,
        createConflictResolver(problem, call, conflicts, choices),
      );
    },
    deleteUnconfirmed: () =>
      retryProblem(problem, entry =>
        entry.id === problem.entry.id ? confirmDelete(entry) : entry.call,
      ),
    discard: () => store.discardEntries(entries),
  };
}
