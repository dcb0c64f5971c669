import times from 'lodash/times.js';
import { executeCall } from './userActions';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [1, 24, 5 * 365 * 24].flatMap(hours => [
  hours * HOUR_MS,
  -hours * HOUR_MS,
]);
/** Enough to reach the last write of a capture, a pull or a sign-out. */
const MAX_WRITES_BEFORE_FAULT = 10;

export function planWriteFault({ random }, phone) {
  phone.writeFault = {
    type: random.pickOne(['kill', 'kill', 'stall']),
    remainingCount: random.nextInteger(MAX_WRITES_BEFORE_FAULT),
  };
}

export function killAtPausedWrite(world, phone) {
  const [{ kind, isOverwrite }] = phone.pausedWrites;
  world.recordFault(phone, `kill at write: ${kind}`);
  if (isOverwrite && phone.platform === 'ios')
    world.recordFault(phone, 'kill during an iOS overwrite');
  phone.kill();
}

export function resumeStalledWrites(world, phone) {
  world.recordFault(phone, 'stalled storage', 'ends');
  return phone.resumeWrites();
}

/** Leaves either a little space, so that evicting the snapshot helps, or none at all. */
export function fillStorage(world, { platform, storage }) {
  const { random } = world;
  storage.capacityBytes = random.nextBoolean(0.7)
    ? storage.getUsedBytes() + random.nextInteger(1500)
    : 0;
  world.logStep(platform, `storage capacity: ${storage.capacityBytes} bytes`);
}

/** The teacher leaves the app to free space, and returns. */
export function freeStorage(world, phone) {
  phone.storage.capacityBytes = Infinity;
  world.logStep(phone.platform, 'storage capacity: unlimited');
  return phone.resumeTransfers();
}

export function setWrongClock(world, phone) {
  const errorMs = world.random.pickOne(CLOCK_ERRORS_MS);
  phone.clock.setSystemTime(phone.clock.now + errorMs);
  world.recordFault(phone, 'wrong clock', `${errorMs / HOUR_MS} h`);
}

/** Adds 1.08 MB of students: in one action, which Android could not read back, and then in two. */
export async function importLargeRoster(world, phone, classId) {
  const notes = '葉'.repeat(20_000);
  for (const studentCount of [18, 9, 9]) {
    const newStudents = times(studentCount, () => ({
      id: world.random.nextId(),
      firstName: 'Mei',
      notes,
    }));
    await executeCall(world, phone, {
      name: 'updateClass',
      input: { id: classId, newStudents },
    });
  }
  world.recordFault(phone, "data over Android's value limit");
}
