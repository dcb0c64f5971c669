import {
  buildEdit,
  buildRecreateCall,
  commands,
  getRecordKey,
  RESOURCES,
  type CommandCall,
  type CommandName,
  type RecordChange,
  type RecordOf,
  type Resource,
} from '@noticebook/domain';
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import { isKnownResource } from '../store/workspaceRecords';
import type { WorkspaceStore } from '../store/workspaceStore';

/** A record that a restored server lost, or lost an edit of, with the call that restores it. */
export interface LostRecord {
  id: string;
  call: CommandCall;
}

type Row = RecordOf<Resource>;
/** By record key. A record is absent if the server never had it, and null if the server has removed it. */
type ServerRows = Map<string, Row | null>;

function findEditCommandName(resource: Resource): CommandName | undefined {
  return (Object.keys(commands) as CommandName[]).find(
    name =>
      commands[name].resource === resource &&
      'was' in commands[name].inputSchema.shape,
  );
}

/**
 * The edit that gives `serverRow` the values of `deviceRow`. Another device may have set
 * the server's value since the restore, so the edit overwrites only unset fields. Any other
 * becomes a conflict, which shows both values.
 */
function buildEditCalls(
  resource: Resource,
  deviceRow: Row,
  serverRow: Row,
): CommandCall[] {
  const name = findEditCommandName(resource);
  if (!name) return [];
  const fields = without(
    Object.keys(commands[name].inputSchema.shape),
    'classIds',
  );
  const { was, ...changes } = buildEdit<Record<string, unknown>>(
    serverRow,
    pick(deviceRow, fields),
  );
  if (isEmpty(changes)) return [];
  const target =
    'newFilingIds' in deviceRow
      ? { id: deviceRow.activityId, studentId: deviceRow.studentId }
      : { id: deviceRow.id };
  const input = { ...changes, ...target, was: mapValues(was, () => [null]) };
  return [{ name, input } as CommandCall];
}

function buildEnrolmentCalls(deviceRow: Row, serverRow: Row): CommandCall[] {
  if (!('classIds' in deviceRow && 'classIds' in serverRow)) return [];
  return difference(deviceRow.classIds, serverRow.classIds).map(id => ({
    name: 'enrolStudent',
    input: { id, studentId: deviceRow.id },
  }));
}

/** Takes a record that the device holds out of the server's Recently deleted, and repeats later edits. */
function buildUndeleteCalls(
  resource: Resource,
  deviceRow: Row,
  serverRows: ServerRows,
): CommandCall[] {
  if (resource !== 'evidence' && resource !== 'filings') return [];
  const { id } = deviceRow;
  const deletedResource =
    resource === 'evidence' ? 'deletedEvidence' : 'deletedFilings';
  const deletedRow = serverRows.get(
    getRecordKey({ resource: deletedResource, id }),
  );
  if (!deletedRow) return [];
  const editCalls = buildEditCalls(resource, deviceRow, deletedRow);
  // The call for its evidence restores such a filing.
  if ('withEvidence' in deletedRow && deletedRow.withEvidence) return editCalls;
  const undeleteCall: CommandCall =
    resource === 'evidence'
      ? { name: 'restoreEvidence', input: { id } }
      : { name: 'restoreFilings', input: { filingIds: [id] } };
  return [undeleteCall, ...editCalls];
}

function buildRestoreCalls(
  store: WorkspaceStore,
  change: RecordChange,
  serverRows: ServerRows,
): CommandCall[] {
  const { resource, record: deviceRow } = change;
  const serverRow = serverRows.get(getRecordKey(change));
  if (!deviceRow || isEqual(deviceRow, serverRow)) return [];
  if (serverRow === null)
    return buildUndeleteCalls(resource, deviceRow, serverRows);
  if (serverRow === undefined) {
    const call = buildRecreateCall(resource, deviceRow, id =>
      store.getSnapshotRecord('evidence', id),
    );
    return call ? [call] : [];
  }
  return [
    ...buildEditCalls(resource, deviceRow, serverRow),
    ...buildEnrolmentCalls(deviceRow, serverRow),
  ];
}

/** Evidence that the first erasure kept as shared may be filed to that student alone in the backup. */
function protectKeptEvidence(
  store: WorkspaceStore,
  call: CommandCall,
  serverChanges: RecordChange[],
): CommandCall {
  if (call.name !== 'repeatErasure' || call.input.resource !== 'students')
    return call;
  const evidenceIds = serverChanges.flatMap(({ record }) =>
    record && 'evidenceId' in record && record.studentId === call.input.id
      ? record.evidenceId
      : [],
  );
  const keepEvidenceIds = uniq(evidenceIds).filter(id =>
    store.getSnapshotRecord('evidence', id),
  );
  return { ...call, input: { ...call.input, keepEvidenceIds } };
}

/**
 * Compares the snapshot with a full pull from a server that was restored from an older backup.
 * Returns what that server lost, in dependency order, except what the outbox offers already.
 */
export function findLostRecords(
  store: WorkspaceStore,
  fullPullChanges: RecordChange[],
): LostRecord[] {
  const serverRows = new Map(
    fullPullChanges.map(change => [getRecordKey(change), change.record]),
  );
  const offeredCalls = new Set(
    store.entries.map(entry => JSON.stringify(entry.call)),
  );
  const snapshotRecords = sortBy(
    store.listSnapshotRecords().filter(isKnownResource),
    ({ resource }) => RESOURCES.indexOf(resource),
  );
  return snapshotRecords.flatMap(change =>
    buildRestoreCalls(store, change, serverRows)
      .map(call => protectKeptEvidence(store, call, fullPullChanges))
      .filter(call => !offeredCalls.has(JSON.stringify(call)))
      .map(call => ({ id: change.id, call })),
  );
}
