import type { CommandCall } from '@noticebook/domain';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import type { Outbox } from '../store/outbox';
import { isAcknowledged, type OutboxEntry } from '../store/outboxEntry';
import type { Snapshot } from '../store/snapshot';
import type { WorkspaceRecords } from '../store/workspaceRecords';
import { redactCall, type IsErased } from './redactCall';

/** To be carried out in this order, so that planning again after a kill finds what is left. */
export interface ErasurePlan {
  /** Evidence that only this device has, and whose files must go. */
  unsentEvidenceIds: string[];
  storedEntries: OutboxEntry[];
  removedEntries: OutboxEntry[];
}

/** A new filing or goal. */
interface StudentRecord {
  id?: string | null;
  studentId: string;
  evidenceId?: string;
}

function listNewStudentRecords({ name, input }: CommandCall): StudentRecord[] {
  if (name === 'createFilings') return input.items;
  return name === 'recordTrial' || name === 'createGoal' ? [input] : [];
}

/** The filings that the call takes away from their student. */
function listWithdrawnFilingIds({ name, input }: CommandCall): string[] {
  if (name === 'deleteFilings') return input.filingIds;
  return name === 'deleteFiling' || (name === 'updateFiling' && input.studentId)
    ? [input.id]
    : [];
}

/** The evidence that `calls` leave filed to erased students and that is deleted or filed to nobody else. */
function findUnsharedEvidenceIds(
  calls: CommandCall[],
  records: WorkspaceRecords,
  isErased: IsErased,
): string[] {
  const withdrawnIds = new Set<StudentRecord['id']>(
    calls.flatMap(listWithdrawnFilingIds),
  );
  const [erasedFilings, otherFilings] = partition(
    calls.flatMap(listNewStudentRecords),
    filing => isErased(filing.studentId),
  );
  const sharedIds = new Set(otherFilings.map(filing => filing.evidenceId));
  const evidenceIds = erasedFilings
    .filter(filing => !withdrawnIds.has(filing.id))
    .flatMap(filing => filing.evidenceId ?? []);
  return uniq(evidenceIds).filter(
    id =>
      records.get('deletedEvidence', id) ??
      (!sharedIds.has(id) && records.get('evidence', id)?.filed === false),
  );
}

/** If another device has filed the evidence meanwhile, the delete is a conflict that the teacher resolves. */
function buildRemovalCall(
  records: WorkspaceRecords,
  evidenceId: string,
): CommandCall {
  const evidenceIds = [evidenceId];
  return records.get('deletedEvidence', evidenceId)
    ? { name: 'purgeEvidence', input: { evidenceIds } }
    : {
        name: 'deleteEvidenceBatch',
        input: { evidenceIds, confirmedIds: [], permanent: true },
      };
}

/** A refused entry is sent again once it is redacted, and so are the entries that were refused for lack of it. */
function redactEntries(
  outbox: Outbox,
  entries: OutboxEntry[],
  isErased: IsErased,
) {
  const redactedEntries: OutboxEntry[] = [];
  const removedEntries: OutboxEntry[] = [];
  const retriedRecordIds = new Set<string>();
  for (const entry of entries) {
    const { state } = entry;
    const call = redactCall(entry.call, isErased);
    if (!call) {
      removedEntries.unshift(entry);
      continue;
    }
    const awaitsRetry =
      state.type === 'refused' &&
      state.error.ids?.some(id => retriedRecordIds.has(id));
    if (!awaitsRetry && isEqual(call, entry.call)) continue;
    if (state.type === 'refused') {
      for (const id of entry.createdIds) retriedRecordIds.add(id);
      redactedEntries.push(outbox.createRetry(entry, call));
    } else {
      redactedEntries.push({ ...entry, call });
    }
  }
  return { redactedEntries, removedEntries };
}

/**
 * Plans the outbox as if its entries had reached the server before the erasures in `snapshot`:
 * work for an erased student goes, with evidence filed to nobody else, and all other work stays.
 */
export function planErasure(
  outbox: Outbox,
  snapshot: Snapshot,
  records: WorkspaceRecords,
): ErasurePlan | undefined {
  const entries = outbox.entries.filter(entry => !isAcknowledged(entry));
  const calls = entries.map(entry => entry.call);
  const unsentErasedIds = new Set<string>();
  const isErased: IsErased = id =>
    Boolean(id && (unsentErasedIds.has(id) || snapshot.get('erasures', id)));

  const [syncedEvidenceIds, unsentEvidenceIds] = partition(
    findUnsharedEvidenceIds(calls, records, isErased),
    id => snapshot.get('evidence', id) ?? snapshot.get('deletedEvidence', id),
  );
  for (const id of unsentEvidenceIds) unsentErasedIds.add(id);
  for (const { id, studentId } of calls.flatMap(listNewStudentRecords)) {
    // The server may hold the filing, since moved to another student, if the entry's reply was lost.
    if (id && isErased(studentId) && !snapshot.get('filings', id))
      unsentErasedIds.add(id);
  }

  const { redactedEntries, removedEntries } = redactEntries(
    outbox,
    entries,
    isErased,
  );
  if (redactedEntries.length + removedEntries.length === 0) return undefined;
  const deleteEntries = syncedEvidenceIds.map((id, index) => ({
    ...outbox.createEntry(buildRemovalCall(records, id)),
    sequence: outbox.nextSequence + index,
    recordIds: [id],
  }));
  return {
    unsentEvidenceIds,
    storedEntries: [...deleteEntries, ...redactedEntries],
    removedEntries,
  };
}
