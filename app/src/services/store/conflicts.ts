import {
  commands,
  findConflicts,
  Refusal,
  type CommandCall,
  type Edit,
  type FieldConflict,
  type RecordOf,
  type Resource,
} from '@noticebook/domain';
import type { OutboxEntry } from './outboxEntry';
import { listProblemEntries, type SyncProblem } from './problems';
import type { CallEditor } from './retryPlan';
import { getSeenValues, hasSameTarget } from './seenValues';
import type { WorkspaceStore } from './workspaceStore';

export type ConflictChoice = 'submitted' | 'stored';

export type ConflictChoices = Record<string, ConflictChoice | undefined>;

type FieldValues = Record<string, unknown>;

const CONFIRMED_IDS_FIELD = 'confirmedIds';

function getConflictError({ state }: OutboxEntry) {
  return state.type === 'refused' && state.error.code === 'conflict'
    ? state.error
    : undefined;
}

/** The filings and grades that a refused delete would remove, but that its confirmation did not count. */
export function listUnconfirmedIds(entry: OutboxEntry): string[] {
  const error = getConflictError(entry);
  return error?.field === CONFIRMED_IDS_FIELD ? (error.ids ?? []) : [];
}

/** Returns the entry's delete with `listUnconfirmedIds` confirmed as well. */
export function confirmDelete(entry: OutboxEntry): CommandCall {
  const { name, input } = entry.call;
  const confirmedIds = [
    ...((CONFIRMED_IDS_FIELD in input && input.confirmedIds) || []),
    ...listUnconfirmedIds(entry),
  ];
  return { name, input: { ...input, confirmedIds } } as CommandCall;
}

/** The server's version of the record whose edit was refused as a conflict. */
export function getConflictingRecord(
  store: WorkspaceStore,
  entry: OutboxEntry,
): RecordOf<Resource> | undefined {
  const recordId = getConflictError(entry)?.ids?.[0];
  if (!recordId || !getSeenValues(entry.call)) return undefined;
  return store.getSnapshotRecord(commands[entry.call.name].resource, recordId);
}

/** One conflict per field. Where the problem holds several edits of a field, the last value counts. */
export function listConflicts(
  problem: SyncProblem,
  storedRecord: FieldValues,
): FieldConflict[] {
  const conflicts = listProblemEntries(problem)
    .filter(({ call }) => hasSameTarget(call, problem.entry.call))
    .flatMap(({ call }) =>
      findConflicts(storedRecord, call.input as Edit<FieldValues>),
    );
  const conflictByField = new Map(
    conflicts.map(conflict => [conflict.field, conflict]),
  );
  return [...conflictByField.values()];
}

/** An edit that the device refused because a pull changed its fields while the form was open. */
export interface EditConflict {
  call: CommandCall;
  storedRecord: FieldValues;
  conflicts: FieldConflict[];
}

/** Undefined unless `error`, which executing `call` threw, is such a conflict. */
export function findEditConflict(
  store: WorkspaceStore,
  call: CommandCall,
  error: unknown,
): EditConflict | undefined {
  if (!(error instanceof Refusal) || error.code !== 'conflict')
    return undefined;
  const recordId = error.details.ids?.[0];
  const storedRecord =
    recordId && store.records.get(commands[call.name].resource, recordId);
  if (!storedRecord) return undefined;
  const conflicts = findConflicts(
    storedRecord,
    call.input as Edit<FieldValues>,
  );
  return conflicts.length > 0 ? { call, storedRecord, conflicts } : undefined;
}

/** Returns the edit with each conflicting field either left out or allowed to overwrite. Its other fields stay. */
export function resolveConflicts(
  call: CommandCall,
  conflicts: FieldConflict[],
  choices: ConflictChoices,
): CommandCall {
  if (conflicts.length === 0) return call;
  const input: FieldValues = { ...call.input };
  const was = { ...getSeenValues(call) };
  for (const { field, storedValue } of conflicts) {
    if (choices[field] === 'stored') {
      delete input[field];
      delete was[field];
    } else if (choices[field] === 'submitted' && field in input) {
      was[field] = [storedValue, ...(was[field] ?? [])];
    }
  }
  return { name: call.name, input: { ...input, was } } as CommandCall;
}

/** Replaces the problem's first call with `editedCall`, and applies `choices` to every edit of the same record. */
export function createConflictResolver(
  problem: SyncProblem,
  editedCall: CommandCall,
  conflicts: FieldConflict[],
  choices: ConflictChoices,
): CallEditor {
  return entry => {
    const call = entry.id === problem.entry.id ? editedCall : entry.call;
    return hasSameTarget(call, editedCall)
      ? resolveConflicts(call, conflicts, choices)
      : call;
  };
}
