import { UPLOAD_LIMITS } from '@noticebook/domain';
import { startBackend } from './backend';
import { loadPlatformFactories } from './nativeModules';
import { runSchedule } from './schedule';
import { FAULT_NAMES } from './world';

const ACTION_FILTERS = {
  'confirmed actions': action => action.outcome === 'confirmed',
  'stored by the server': action =>
    action.author !== 'script' && action.acceptedCall,
  'refused at least once': action =>
    action.author !== 'script' && action.refusedKeys,
  'stored after a correction': action =>
    action.acceptedCall && action.acceptedCall !== action.call,
  'discarded by the teacher': action => action.isDiscarded,
};

export async function startEnvironment() {
  // The phones use the smallest parts that the server accepts, so that a small video has several.
  UPLOAD_LIMITS.partBytes = UPLOAD_LIMITS.minPartBytes;
  UPLOAD_LIMITS.wholeFileBytes = UPLOAD_LIMITS.minPartBytes;
  const platformFactories = await loadPlatformFactories();
  return { platformFactories, backend: await startBackend() };
}

function addCounts({ faultCounts, workCounts }, { faultNames, teachers }) {
  const addWork = (name, count) =>
    (workCounts[name] = (workCounts[name] ?? 0) + count);
  for (const name of faultNames) faultCounts[name] += 1;
  for (const { ledger } of teachers) {
    for (const [name, isCounted] of Object.entries(ACTION_FILTERS))
      addWork(name, ledger.actions.filter(isCounted).length);
    addWork('captured files', ledger.captures.length);
  }
}

/** Runs the schedules of consecutive seeds, and stops early after `maxFailureCount` failures. */
export async function runSimulation(
  environment,
  { firstSeed, scheduleCount, maxFailureCount = 20 },
) {
  const startTime = performance.now();
  const result = {
    firstSeed,
    scheduleCount: 0,
    failures: [],
    faultCounts: Object.fromEntries(FAULT_NAMES.map(name => [name, 0])),
    workCounts: {},
  };
  while (
    result.scheduleCount < scheduleCount &&
    result.failures.length < maxFailureCount
  ) {
    const seed = firstSeed + result.scheduleCount;
    const { world, error } = await runSchedule(environment, seed);
    if (error) result.failures.push({ seed, error, steps: world.steps });
    addCounts(result, world);
    result.scheduleCount += 1;
  }
  return { ...result, durationSec: (performance.now() - startTime) / 1000 };
}

function formatCounts(counts) {
  return Object.entries(counts).map(
    ([name, count]) => `${String(count).padStart(9)}  ${name}`,
  );
}

export function formatSummary(result) {
  const { firstSeed, scheduleCount, failures, durationSec } = result;
  return [
    `${scheduleCount} schedules from seed ${firstSeed} in ${durationSec.toFixed(0)} s: ${failures.length} failed`,
    'Work',
    ...formatCounts(result.workCounts),
    'Faults',
    ...formatCounts(result.faultCounts),
  ].join('\n');
}

/** The steps of the first failure, and one line for each. */
export function formatFailures(failures) {
  const [{ seed, steps, error }] = failures;
  return [
    `Steps of seed ${seed}:`,
    ...steps,
    error.stack,
    ...failures.map(
      failure =>
        `Seed ${failure.seed}: ${failure.error.message.split('\n')[0]}`,
    ),
    `Reproduce with: npm run simulate -- --schedules 1 --seed ${seed}`,
  ].join('\n');
}
