import assert from 'node:assert/strict';
import { isPending } from '@/services/store/outboxEntry';
import {
  assertNoFileLost,
  assertPhoneHealthy,
  assertPhoneMatchesLedger,
  assertServerMatchesLedger,
  listQueuedItems,
} from './invariants';
import { resolveProblem, signIn, signOut } from './userActions';

/** The longest delay before an upload is retried. */
const ROUND_DURATION_MS = 600_000;
const MAX_ROUND_COUNT = 50;

async function endFaults({ network }, phone) {
  const wasStorageFull = phone.isStorageFull;
  phone.connection = 'online';
  phone.storage.capacityBytes = Infinity;
  await phone.resumeWrites();
  if (!phone.controller) await phone.launch();
  else if (wasStorageFull) await phone.resumeTransfers();
  await network.completeRequests(phone);
}

async function switchTeacher(world, phone, teacher) {
  await repeatWhile(
    phone,
    () => phone.session && phone.session.token === phone.invalidToken,
    () => runRound(world, phone),
  );
  if (world.getSignedInTeacher(phone) === teacher) return;
  if (phone.session) await signOut(world, phone);
  await signIn(world, phone, teacher);
  await world.network.completeRequests(phone);
}

async function runRound(world, phone) {
  await phone.advanceClock(ROUND_DURATION_MS);
  await world.network.completeRequests(phone);
  assertPhoneHealthy(world, phone);
}

async function repeatWhile(phone, isUnfinished, runStep) {
  for (let roundCount = 0; isUnfinished(); roundCount++) {
    if (roundCount === MAX_ROUND_COUNT)
      assert.fail(
        `the queue of ${phone.platform} does not empty\n${listQueuedItems(phone).join('\n')}`,
      );
    await runStep();
  }
}

/** Does only what the app asks of the teacher, and otherwise lets time pass. */
async function resolveNextQueueItem(world, phone) {
  const { store, media } = phone.workspace;
  const failedUpload = media
    .getPendingUploads()
    .find(({ status }) => status.state === 'failed');
  if (store.problems.length > 0) await resolveProblem(world, phone);
  else if (failedUpload)
    await phone.run(() => media.retryUpload(failedUpload.evidenceId));
  else return runRound(world, phone);
  await world.network.completeRequests(phone);
}

async function drainQueue(world, phone, teacher) {
  await switchTeacher(world, phone, teacher);
  // A write that always gets a 500 must not block the others.
  await repeatWhile(
    phone,
    () => phone.workspace.store.entries.some(isPending),
    () => runRound(world, phone),
  );
  for (const action of teacher.ledger.actions) {
    if (action.author === phone) action.serverError = undefined;
  }
  await repeatWhile(
    phone,
    () => listQueuedItems(phone).length > 0,
    () => resolveNextQueueItem(world, phone),
  );
}

async function verifyTeacher(world, teacher) {
  const { network } = world;
  for (const phone of teacher.phones) await drainQueue(world, phone, teacher);
  while (network.delayedRequests.length > 0)
    await network.forwardDelayedRequest(0);

  teacher.ledger.assertNoActionLost();
  await assertServerMatchesLedger(world, teacher);
  await assertNoFileLost(world, teacher);
  for (const phone of teacher.phones) {
    if (phone.workspace.store.cursor?.version !== teacher.ledger.version)
      await runRound(world, phone);
    assertPhoneMatchesLedger(phone, teacher);
    // The requests of this launch stay unanswered, so it shows what is stored.
    phone.kill();
    await phone.launch();
    assertPhoneHealthy(world, phone);
    assertPhoneMatchesLedger(phone, teacher);
    assert.deepEqual(listQueuedItems(phone), []);
  }
}

/** Ends all faults, lets each teacher's work reach the server, and checks the result against their ledger. */
export async function recoverAndVerify(world) {
  world.logStep('', 'The faults end');
  for (const phone of world.phones) await endFaults(world, phone);
  for (const teacher of world.teachers) await verifyTeacher(world, teacher);
}
