import { Command } from 'commander';
import { startVitest } from 'vitest/node';
import { parsePositiveInteger } from '../bench/harness/options';

const { schedules, seed } = new Command('npm run simulate --')
  .option(
    '--schedules <integer>',
    'number of schedules',
    parsePositiveInteger,
    1000,
  )
  .option(
    '--seed <integer>',
    'seed of the first schedule',
    parsePositiveInteger,
    1,
  )
  .parse()
  .opts();

// Vitest replaces the native modules that the phones' storage code imports.
await startVitest('test', ['test/simulation/simulation.test.ts'], {
  run: true,
  project: ['unit'],
  testNamePattern: 'keep every invariant',
  disableConsoleIntercept: true,
  provide: { simulationOptions: { firstSeed: seed, scheduleCount: schedules } },
});
