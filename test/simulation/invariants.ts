import assert from 'node:assert/strict';
import { getRecordKey } from '@noticebook/domain';
import { getSessionScope } from '@/services/auth/session';
import { listRecords } from './ledger';

/** What the injected faults and invalid input may cause. */
const EXPECTED_ERROR =
  /^(Refusal|ApiError|StorageWriteError|EntryTooLargeError)|disk is full|workspace is closed/;

function indexRecords(changes) {
  return Object.fromEntries(
    changes.map(({ resource, record: { teacherId, ...record } }) => [
      getRecordKey({ resource, id: record.id }),
      record,
    ]),
  );
}

function assertSameRecords(actualRecords, expectedRecords, owner) {
  try {
    assert.deepEqual(
      indexRecords(actualRecords),
      indexRecords(expectedRecords),
    );
  } catch (error) {
    assert.fail(
      `the records of ${owner} differ from the ledger's\n${error.message}`,
    );
  }
}

/** Holds after every step. */
export function assertPhoneHealthy(world, phone) {
  for (const error of phone.errors.splice(0)) {
    if (!EXPECTED_ERROR.test(String(error))) throw error;
  }
  assert(
    phone.controller?.state.status !== 'startFailed',
    `${phone.platform} cannot start`,
  );
  if (!phone.workspace) return;

  const { store } = phone.workspace;
  const teacher = world.getSignedInTeacher(phone);
  const otherTeacher = world.teachers.find(other => other !== teacher);
  const records = listRecords(store.records);
  assert(
    !records.some(({ resource, record }) =>
      otherTeacher?.ledger.records.get(resource, record.id),
    ),
    `${phone.platform} shows a record of another teacher`,
  );
  const isSettled =
    store.completeness === 'all' &&
    store.entries.length === 0 &&
    phone.pausedWrites.length === 0;
  if (isSettled)
    assertSameRecords(
      records,
      teacher.ledger.history[store.cursor.version],
      phone.platform,
    );
}

export async function assertServerMatchesLedger({ network }, teacher) {
  const { body } = await network.sendAsScript(teacher, { path: '/changes' });
  const changes = JSON.parse(body).changes.filter(change => change.record);
  assertSameRecords(changes, teacher.ledger.history.at(-1), 'the server');
}

export async function assertNoFileLost({ network }, teacher) {
  const { ledger } = teacher;
  for (const { evidenceId, bytes, action, isRequired } of ledger.captures) {
    const isRetaken = action.retake && action.retake.outcome !== 'rejected';
    if (
      action.isDiscarded ||
      isRetaken ||
      (!action.acceptedCall && ledger.isErasable(evidenceId)) ||
      ledger.isRemoved('evidence', evidenceId)
    )
      continue;
    if (!isRequired && !action.acceptedCall) continue;
    const { body } = await network.sendAsScript(teacher, {
      path: `/evidence/${evidenceId}/media`,
    });
    assert(
      body.equals(bytes),
      `the server lacks the file of action ${action.index}, or has another`,
    );
  }
}

export function assertPhoneMatchesLedger(phone, { ledger }) {
  assertSameRecords(
    listRecords(phone.workspace.store.records),
    ledger.history.at(-1),
    phone.platform,
  );
}

/** The signed-in teacher's outbox entries, markers and unsent files, as stored. Those of deleted evidence wait for its purge. */
export function listQueuedItems({ session, storage, media, workspace }) {
  const scope = getSessionScope(session);
  const deletedEvidence = workspace.store.records.list('deletedEvidence');
  const captureNames = [
    ...storage.listKeys(`${scope}/captures/`),
    ...media.listUris(`${scope}/unsent/`),
  ].filter(name => !deletedEvidence.some(({ id }) => name.includes(id)));
  return [...storage.listKeys(`${scope}/outbox/`), ...captureNames].map(
    name => name.split(scope)[1],
  );
}
