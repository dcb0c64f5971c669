import assert from 'node:assert/strict';
import {
  buildCommandRequest,
  buildEdit,
  UPLOAD_LIMITS,
} from '@noticebook/domain';
import {
  confirmDelete,
  createConflictResolver,
  getConflictingRecord,
  listConflicts,
  listUnconfirmedIds,
} from '@/services/store/conflicts';
import { listProblemEntries } from '@/services/store/problems';
import { createAudioBytes, createVideoBytes } from '../support/mediaSamples';
import { DELETED_AT, generateCommandCall } from '../support/randomCommands';
import { createJpegBytes } from './phoneMedia';

const CAPTURE_KINDS = [
  [4, { kind: 'photo', createBytes: () => createJpegBytes(500) }],
  [2, { kind: 'audio', createBytes: () => createAudioBytes(500) }],
  [
    1,
    {
      kind: 'video',
      createBytes: () => createVideoBytes(UPLOAD_LIMITS.partBytes + 500),
    },
  ],
];

function startUserAction(world, phone, description, performAction) {
  world.logStep(phone.platform, description);
  phone.isBusy = true;
  return phone.run(() =>
    performAction()
      .then(
        () => phone.requestSync(),
        error => {
          world.logStep(phone.platform, `shows ${error.name}: ${description}`);
          phone.errors.push(error);
        },
      )
      .finally(() => (phone.isBusy = false)),
  );
}

/** A screen confirms an action when `result` resolves, and shows an error when it rejects. */
async function recordOutcome(action, result) {
  try {
    await result;
    action.outcome = 'confirmed';
  } catch (error) {
    action.outcome = 'rejected';
    throw error;
  }
}

export function executeCall(world, phone, call, actionFields = {}) {
  const { ledger } = world.getSignedInTeacher(phone);
  const action = ledger.addAction(phone, ledger.tagCall(call));
  Object.assign(action, actionFields);
  return startUserAction(
    world,
    phone,
    `action ${action.index}: ${call.name} ${action.path}`,
    () => recordOutcome(action, phone.workspace.store.execute(action.call)),
  );
}

export function executeAsScript(world, teacher, call) {
  const { ledger } = teacher;
  const action = ledger.addAction('script', ledger.tagCall(call));
  return world.network.sendAsScript(teacher, buildCommandRequest(action.call));
}

function pickRecord({ random }, records, resource) {
  const ids = records.list(resource).map(record => record.id);
  return records.get(resource, random.pickOne(ids.sort()));
}

/** Any command, with extra weight on those that make two phones collide. */
export function generateCall(world, records) {
  const { random } = world;
  const grade = pickRecord(world, records, 'grades');
  if (grade && random.nextBoolean(0.25)) {
    const edit = buildEdit(grade, {
      score: random.nextInteger(4),
      feedback: random.pickOne([grade.feedback, random.nextId()]),
    });
    const { activityId: id, studentId } = grade;
    const gradedAt = new Date(random.nextInteger(1e9)).toISOString();
    return { name: 'saveGrade', input: { id, studentId, gradedAt, ...edit } };
  }
  const evidence = pickRecord(world, records, 'evidence');
  if (evidence && random.nextBoolean(0.1)) {
    const filings = records.find('filings', 'evidenceId', evidence.id);
    const confirmedIds = filings.map(filing => filing.id);
    return {
      name: 'deleteEvidence',
      input: { id: evidence.id, confirmedIds, deletedAt: DELETED_AT },
    };
  }
  return generateCommandCall(random, records);
}

export function executeRandomCall(world, phone) {
  const call = generateCall(world, phone.workspace.store.records);
  return executeCall(world, phone, call, {
    serverError: pickServerError(world),
  });
}

function pickServerError({ random, serverErrorRate }) {
  return random.nextBoolean(serverErrorRate)
    ? random.pickOne(['beforeCommit', 'afterCommit'])
    : undefined;
}

export function captureMedia(world, phone) {
  const { ledger } = world.getSignedInTeacher(phone);
  const { session, workspace } = phone;
  const { kind, createBytes } = world.pickWeighted(CAPTURE_KINDS);
  return startUserAction(world, phone, `captures ${kind}`, async () => {
    const marker = await workspace.media.beginCapture(kind);
    const { evidenceId } = marker;
    const bytes = createBytes();
    const uri = phone.media.writeCameraFile(kind, bytes);
    const action = ledger.addAction(phone, {
      name: 'createEvidence',
      input: { id: evidenceId, kind },
    });
    action.serverError = pickServerError(world);
    world.logStep(
      phone.platform,
      `action ${action.index}: the camera wrote ${evidenceId}`,
    );

    // Without a marker, the app can recover the file only once it is in app storage.
    const canSaveMarker =
      !phone.isStorageFull && phone.rejectedToken !== session.token;
    if (!canSaveMarker)
      phone.killController.signal.addEventListener('abort', () =>
        phone.media.files.delete(uri),
      );
    const capture = { evidenceId, bytes, action, isRequired: canSaveMarker };
    ledger.captures.push(capture);
    await workspace.media
      .completeCapture(marker, { uri })
      .finally(() => (capture.isRequired = true));
    action.outcome = 'confirmed';
  });
}

/** Retake is offered while the phone's last action is a capture. */
export async function retakeCapture(world, phone) {
  const { ledger } = world.getSignedInTeacher(phone);
  const { store, media } = phone.workspace;
  const lastAction = ledger.actions.findLast(({ author }) => author === phone);
  const id = ledger.captures.find(
    ({ action }) => action === lastAction,
  )?.evidenceId;
  if (!store.records.get('evidence', id)) return;
  const action = ledger.addAction(phone, {
    name: 'deleteEvidence',
    input: { id },
  });
  lastAction.retake = action;
  await startUserAction(
    world,
    phone,
    `action ${action.index}: retakes ${id}`,
    () => recordOutcome(action, media.discardCapture(id)),
  );
}

/** Returns what the teacher can change about a conflict, or undefined for any other problem. */
function createCorrection({ random }, store, problem) {
  const { entry } = problem;
  if (listUnconfirmedIds(entry).length > 0)
    return other => (other.id === entry.id ? confirmDelete(other) : other.call);
  const storedRecord = getConflictingRecord(store, entry);
  if (!storedRecord) return undefined;
  const conflicts = listConflicts(problem, storedRecord);
  const choices = Object.fromEntries(
    conflicts.map(({ field }) => [
      field,
      random.pickOne(['submitted', 'stored']),
    ]),
  );
  return createConflictResolver(problem, entry.call, conflicts, choices);
}

function retryProblem(world, phone, problem) {
  const { ledger } = world.getSignedInTeacher(phone);
  const { store } = phone.workspace;
  const correctCall = createCorrection(world, store, problem);
  if (!correctCall) return store.retryProblem(problem);
  return store.retryProblem(problem, entry => {
    const call = ledger.tagCall(correctCall(entry));
    ledger.addCall(ledger.getEntryAction(entry), call);
    return call;
  });
}

/** Retries, corrects or discards one of the problems that the app shows. */
export function resolveProblem(world, phone) {
  const { ledger } = world.getSignedInTeacher(phone);
  const { store } = phone.workspace;
  const problem = world.random.pickOne(store.problems);
  const entries = listProblemEntries(problem);
  const actions = entries.map(entry => {
    const action = ledger.getEntryAction(entry);
    assert(
      entry.state.type === 'failed' || action.refusedKeys,
      `action ${action.index} is shown as ${entry.state.type}, but the server never refused it`,
    );
    return action;
  });
  const indexes = actions.map(action => action.index).join(', ');
  const isFinalRefusal =
    problem.entry.state.type === 'refused' &&
    problem.entry.state.error.code !== 'conflict';
  if (world.random.nextBoolean(isFinalRefusal ? 0.25 : 0.85))
    return startUserAction(world, phone, `retries action ${indexes}`, () =>
      retryProblem(world, phone, problem),
    );
  for (const action of actions) action.isDiscarded = true;
  return startUserAction(world, phone, `discards action ${indexes}`, () =>
    store.discardEntries(entries),
  );
}

export function signIn(world, phone, teacher) {
  teacher.phones.add(phone);
  const credentials = { email: teacher.account.email, password: 'unchecked' };
  const description = `signs in as teacher ${world.teachers.indexOf(teacher)}`;
  return startUserAction(world, phone, description, async () => {
    await phone.controller.signIn(credentials, true);
    if ((phone.lastTeacher ?? teacher) !== teacher)
      world.recordFault(phone, 'change of teacher');
    phone.lastTeacher = teacher;
  });
}

export function signOut(world, phone) {
  return startUserAction(world, phone, 'signs out', () =>
    phone.controller.signOut(),
  );
}
