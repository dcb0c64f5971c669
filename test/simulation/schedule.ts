import {
  fillStorage,
  freeStorage,
  importLargeRoster,
  killAtPausedWrite,
  planWriteFault,
  resumeStalledWrites,
  setWrongClock,
} from './deviceFaults';
import { assertPhoneHealthy } from './invariants';
import {
  advanceRequest,
  disconnectPhone,
  forwardDelayedRequest,
  invalidateToken,
  reconnectPhone,
} from './networkFaults';
import { recoverAndVerify } from './recovery';
import {
  captureMedia,
  executeAsScript,
  executeRandomCall,
  resolveProblem,
  retakeCapture,
  signIn,
  signOut,
} from './userActions';
import { World } from './world';

const STEP_COUNT = 55;
/** A large roster makes a schedule several times as expensive, so only every so many seeds have one. */
const LARGE_ROSTER_INTERVAL = 40;

/** Gives both phones the same few records, so that their actions often concern the same one. Returns the class's id. */
async function setUpClassroom(world) {
  const { nextId } = world.random;
  const [classId, studentId, activityId] = [nextId(), nextId(), nextId()];
  const createdAt = '2026-09-01T08:00:00.000Z';
  const inputs = {
    createClass: {
      id: classId,
      name: 'Year 3',
      createdAt,
      newStudents: [
        { id: studentId, firstName: 'Ana' },
        { id: nextId(), firstName: 'Ben' },
      ],
    },
    createActivity: {
      id: activityId,
      classId,
      title: 'Leaf drawing',
      type: 'assignment',
      maxPoints: 10,
      createdAt,
    },
    saveGrade: { id: activityId, studentId, feedback: 'Started' },
    createGoal: {
      id: nextId(),
      studentId,
      title: 'Asks questions',
      targetTrials: 2,
      createdAt,
    },
    createEvidence: {
      id: nextId(),
      kind: 'text',
      text: 'Drew a leaf',
      capturedAt: createdAt,
    },
  };
  const teacher = await world.addTeacher();
  for (const [name, input] of Object.entries(inputs))
    await executeAsScript(world, teacher, { name, input });
  for (const phone of world.phones) {
    await phone.launch();
    await signIn(world, phone, teacher);
    await world.network.completeRequests(phone);
  }
  return classId;
}

function launchApp(world, phone) {
  world.logStep(phone.platform, 'launches');
  if (world.random.nextBoolean(0.2)) planWriteFault(world, phone);
  return phone.launch();
}

async function signInAnyTeacher(world, phone) {
  const teacherIndex = world.random.nextBoolean(0.3) ? 1 : 0;
  const teacher = world.teachers[teacherIndex] ?? (await world.addTeacher());
  if (world.random.nextBoolean(0.3)) planWriteFault(world, phone);
  await signIn(world, phone, teacher);
}

function advanceClock(world, phone) {
  const durationSec = world.random.pickOne([10, 10, 30, 120, 600]);
  world.logStep(phone.platform, `${durationSec} s pass`);
  return phone.advanceClock(durationSec * 1000);
}

/** Returns `[weight, step]` for each step that is possible now. */
function listSteps({ network }, phone) {
  if (!phone.controller) return [[1, launchApp]];
  const { workspace } = phone;
  const isSignedOut = phone.controller.state.status === 'signedOut';
  const canAct = workspace && !phone.isBusy;
  const isStalled = phone.pausedWrites.length > 0;
  return [
    phone.requests.length > 0 && [180, advanceRequest],
    network.delayedRequests.length > 0 && [5, forwardDelayedRequest],
    [10, advanceClock],
    canAct && [36, executeRandomCall],
    canAct && [6, captureMedia],
    canAct && [3, retakeCapture],
    canAct && workspace.store.problems.length > 0 && [20, resolveProblem],
    canAct && [1, signOut],
    isSignedOut && !phone.isBusy && [100, signInAnyTeacher],
    workspace && [2, invalidateToken],
    phone.connection === 'online' ? [3, disconnectPhone] : [15, reconnectPhone],
    phone.isStorageFull ? [12, freeStorage] : [3, fillStorage],
    !phone.writeFault && [12, planWriteFault],
    isStalled && [30, resumeStalledWrites],
    isStalled && [8, killAtPausedWrite],
    [2, setWrongClock],
  ].filter(Boolean);
}

async function runRandomStep(world) {
  const phone = world.random.pickOne(world.phones);
  const runStep = world.pickWeighted(listSteps(world, phone));
  await runStep(world, phone);
  if (phone.pausedWrites.length > 0 && phone.writeFault.type === 'kill')
    killAtPausedWrite(world, phone);
  assertPhoneHealthy(world, phone);
}

/** Runs the schedule that `seed` determines. `error` is the first violated invariant, if any. */
export async function runSchedule(environment, seed) {
  const world = new World(environment, seed);
  try {
    const classId = await setUpClassroom(world);
    if (seed % LARGE_ROSTER_INTERVAL === 0) {
      const androidPhone = world.phones.find(
        ({ platform }) => platform === 'android',
      );
      await importLargeRoster(world, androidPhone, classId);
    }
    for (let index = 0; index < STEP_COUNT; index++) await runRandomStep(world);
    await recoverAndVerify(world);
    return { world, error: undefined };
  } catch (error) {
    return { world, error };
  }
}
