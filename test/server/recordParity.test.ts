import {
  commands,
  executeCommand,
  getResourcePath,
  MemoryRecords,
  Refusal,
  RESOURCES,
} from '@noticebook/domain';
import { afterAll, expect, test } from 'vitest';
import { pullPages } from '../support/apiRecords';
import { createRandom, generateCommandCall } from '../support/randomCommands';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const SEEDS = Array.from(
  { length: Number(process.env.PARITY_SEED_COUNT ?? 6) },
  (_, index) => index + 1,
);
const COMMANDS_PER_SEED = 250;

const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

/** Returns the command's records, or its refusal. */
async function applyInMemory(records, { name, input }) {
  try {
    const result = await executeCommand(records, commands[name], input, {
      now: new Date().toISOString(),
    });
    for (const change of result.changes) records.applyChange(change);
    return { items: result.records };
  } catch (error) {
    if (error instanceof Refusal)
      return {
        error: { code: error.code, message: error.message, ...error.details },
      };
    throw error;
  }
}

function listState(records, teacherId) {
  return Object.fromEntries(
    RESOURCES.map(resource => [
      resource,
      records
        .list(resource)
        .map(record => ({ ...record, teacherId }))
        .sort(compareIds),
    ]),
  );
}

/** Recomputes every derived field by scanning, without the domain's rules. */
function recomputeState(state) {
  const { matrices, evidence, filings, goals, grades } = state;

  function sumRatings({ matrixId, ratings }) {
    const matrix = matrices.find(({ id }) => id === matrixId);
    if (!matrix || matrix.criteria.some(({ id }) => !ratings[id])) return null;
    const levels = matrix.criteria.map(({ id }) =>
      matrix.levels.find(level => level.id === ratings[id]),
    );
    return (
      levels.reduce(
        (hundredths, level) => hundredths + Math.round(level.points * 100),
        0,
      ) / 100
    );
  }

  function recomputeGoal(goal) {
    const trialsMet = filings.filter(
      filing => filing.trialMet && filing.goalIds.includes(goal.id),
    ).length;
    const openStatus = trialsMet >= goal.targetTrials ? 'met' : 'active';
    return {
      ...goal,
      trialsMet,
      status: goal.status === 'closed' ? 'closed' : openStatus,
    };
  }

  function recomputeGrade(grade) {
    const isMarked =
      grade.score !== null || Object.keys(grade.ratings).length > 0;
    const unmarkedStatus = filings.some(filing =>
      isSubmissionFor(filing, grade),
    )
      ? 'submitted'
      : 'notSubmitted';
    return {
      ...grade,
      ratingTotal: sumRatings(grade),
      status: isMarked ? 'graded' : unmarkedStatus,
    };
  }

  return {
    ...state,
    evidence: evidence.map(item => ({
      ...item,
      filed: filings.some(filing => filing.evidenceId === item.id),
    })),
    filings: filings.map(filing => ({
      ...filing,
      ratingTotal: sumRatings(filing),
    })),
    goals: goals.map(recomputeGoal),
    grades: grades.map(recomputeGrade),
  };
}

function isSubmissionFor(filing, { activityId, studentId }) {
  return (
    filing.purpose === 'submission' &&
    filing.activityId === activityId &&
    filing.studentId === studentId
  );
}

function listSubmissionsWithoutGrade({ filings, grades }) {
  return filings.filter(
    filing =>
      filing.purpose === 'submission' &&
      !grades.some(grade => isSubmissionFor(filing, grade)),
  );
}

test.each(SEEDS)(
  'random commands of seed %i give the same records in memory and in PostgreSQL',
  async seed => {
    const client = await server.createClient();
    const teacherId = client.teacher.id;
    const random = createRandom(seed);
    const memoryRecords = new MemoryRecords();
    const pulledRecords = new MemoryRecords();
    let version = 0;

    for (let step = 0; step < COMMANDS_PER_SEED; step += 1) {
      const call = generateCommandCall(random, memoryRecords);
      const label = `step ${step}: ${JSON.stringify(call)}`;
      const expected = await applyInMemory(memoryRecords, call);
      const { body } = await client.send(call);
      const expectedBodies = expected.items?.map(record => ({
        ...record,
        teacherId,
      })) ?? [expected];
      expect(body.items ?? [body], label).toEqual(expectedBodies);

      for (const page of await pullPages(client, version)) {
        for (const change of page.changes) pulledRecords.applyChange(change);
        version = page.version;
      }
      const state = listState(pulledRecords, teacherId);
      expect(state, label).toEqual(listState(memoryRecords, teacherId));
      expect(state, label).toEqual(recomputeState(state));
      expect(listSubmissionsWithoutGrade(state), label).toEqual([]);
    }

    for (const [resource, expectedItems] of Object.entries(
      listState(memoryRecords, teacherId),
    )) {
      const { body } = await client.get(
        `${getResourcePath(resource)}?limit=1000`,
      );
      expect(body.items.sort(compareIds)).toEqual(expectedItems);
    }
  },
);

test('the seeds apply every command at least once', async () => {
  const appliedNames = new Set();
  for (const seed of SEEDS) {
    const random = createRandom(seed);
    const records = new MemoryRecords();
    for (let step = 0; step < COMMANDS_PER_SEED; step += 1) {
      const call = generateCommandCall(random, records);
      if ((await applyInMemory(records, call)).items)
        appliedNames.add(call.name);
    }
  }
  expect(appliedNames).toEqual(new Set(Object.keys(commands)));
});
