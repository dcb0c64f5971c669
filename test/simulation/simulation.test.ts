import omit from 'lodash/omit.js';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  inject,
  test,
  vi,
} from 'vitest';
import { Outbox } from '@/services/store/outbox';
import {
  formatFailures,
  formatSummary,
  runSimulation,
  startEnvironment,
} from './runSimulation';
import { runSchedule } from './schedule';

const QUICK_SET = { firstSeed: 1, scheduleCount: 50 };
const TIMEOUT_PER_SCHEDULE_MS = 10_000;

/** `npm run simulate` provides its own. */
const options = inject('simulationOptions') ?? QUICK_SET;
let environment;

beforeAll(async () => {
  environment = await startEnvironment();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => environment.backend.stop());

describe('seeded schedules', () => {
  let result;

  beforeAll(async () => {
    result = await runSimulation(environment, options);
    console.log(formatSummary(result));
  }, options.scheduleCount * TIMEOUT_PER_SCHEDULE_MS);

  test('keep every invariant', () => {
    if (result.failures.length > 0)
      expect.fail(formatFailures(result.failures));
  });

  test('fire every fault', () => {
    const { faultCounts } = result;
    expect(
      Object.keys(faultCounts).filter(name => faultCounts[name] === 0),
    ).toEqual([]);
  });
});

test('a seed reproduces its steps', async () => {
  const first = await runSchedule(environment, 7);
  const second = await runSchedule(environment, 7);

  expect(second.world.steps).toEqual(first.world.steps);
});

describe('the quick set fails', () => {
  async function findFirstViolation() {
    const { failures } = await runSimulation(environment, {
      ...QUICK_SET,
      maxFailureCount: 1,
    });
    return failures[0]?.error.message;
  }

  test('if the server never sees an idempotency key', async () => {
    const { sendRequest } = environment.backend;
    vi.spyOn(environment.backend, 'sendRequest').mockImplementation(request =>
      sendRequest({
        ...request,
        headers: omit(request.headers, 'idempotency-key'),
      }),
    );

    expect(await findFirstViolation()).toContain('was evaluated twice');
  });

  test('if an action is confirmed before it is saved', async () => {
    const { put } = Outbox.prototype;
    vi.spyOn(Outbox.prototype, 'put').mockImplementation(
      async function (entry) {
        if (this.find(entry.id)) return put.call(this, entry);
        this.putInMemory(entry);
        put.call(this, entry).catch(() => {});
      },
    );

    expect(await findFirstViolation()).toContain('was confirmed but not');
  });
});
