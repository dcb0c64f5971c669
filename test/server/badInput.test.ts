import { randomUUID } from 'node:crypto';
import { commands, LIMITS, parseInput } from '@noticebook/domain';
import fc from 'fast-check';
import set from 'lodash/set.js';
import times from 'lodash/times.js';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { startBundledServer } from '../support/bundledServer';
import { uploadFiles } from '../support/mediaApi';
import { MEGABYTE } from '../support/mediaSamples';
import {
  arbitraryValues,
  deeplyNestedValues,
  listBadValues,
} from '../support/routes/badValues';
import { listFields, startServerWithRoutes } from '../support/routes/routeList';
import { sendRequest } from '../support/routes/sendRequest';
import {
  buildValidRequest,
  createWorkspace,
} from '../support/routes/validRequests';
import { readStoredState } from '../support/storedState';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
/** Values per field and kind of bad value. */
const SAMPLE_COUNT = Number(process.env.BAD_INPUT_SAMPLE_COUNT ?? 1);
const HEADER_NAMES = [
  'accept',
  'accept-encoding',
  'authorization',
  'content-encoding',
  'content-type',
  'idempotency-key',
  'if-none-match',
  'range',
  'sync-stamp',
  'user-agent',
  'x-forwarded-for',
];
const HEADER_VALUES = [
  '',
  ';;=,',
  '"',
  'Jörg',
  '%00',
  'bytes=9-1',
  `bytes=0-${'9'.repeat(400)}`,
  'multipart/form-data; boundary=',
];

// The in-process server lists the routes and inspects the storage. The requests go to the child process.
const server = await startServerWithRoutes();
const workspace = await createWorkspace(server);
const bundledServer = await startBundledServer({
  DATABASE_URL: server.databaseUrl,
  MEDIA_DIR: server.mediaDirectory,
});
afterAll(() => bundledServer.stop().finally(server.stop));

// Throws with the process's error output if an earlier test has crashed it.
beforeEach(async () => {
  await bundledServer.getUrl();
});

const { token } = workspace.client;
const client = createApiClient(await bundledServer.getUrl(), { token });
bundledServer.logAudit.addPrivateValues([token, workspace.account]);

function buildRequest(route, path, value) {
  return set(buildValidRequest(route, workspace, path), path, value);
}

function sendOperation(operationId, path, value) {
  const route = server.routes.findLast(
    candidate =>
      candidate.operationId === operationId && candidate.method !== 'HEAD',
  );
  return sendRequest(
    client,
    route,
    buildRequest(route, path.split('.'), value),
  );
}

async function expectNothingStored(action) {
  const expected = await readStoredState(server, workspace.account.id);
  await action();
  expect(await readStoredState(server, workspace.account.id)).toEqual(expected);
}

function expectRefusal({ status, error }, label) {
  expect.soft({ status: String(status), error }, label).toMatchObject({
    status: expect.stringMatching(/^4/),
    error: { code: expect.any(String), message: expect.any(String) },
  });
}

/** Sends a request that may be valid, and undoes it if it was. */
async function expectNoServerError(route, request) {
  const { status, error } = await sendRequest(client, route, request);
  if (status < 300 && route.method !== 'GET') await workspace.reset();
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(error).toHaveProperty('code');
}

// A response to HEAD has no body, and its route shares the handler of GET.
const routes = server.routes
  .filter(route => route.method !== 'HEAD')
  .map((route, index) => [route.name, route, SEED + index]);

describe.each(routes)('%s', (_name, route, seed) => {
  const fields = listFields(route.schema);
  const bodyFields = fields.filter(({ path }) => path[0] === 'body');
  const validRequest = buildValidRequest(route, workspace);

  async function expectFieldRefusal(path, { kind, limit }, value) {
    const response = await sendRequest(
      client,
      route,
      buildRequest(route, path, value),
    );
    const label = `${kind} in ${path.join('.')}`;
    expectRefusal(response, label);
    if (path[0] !== 'params')
      expect.soft(response.error?.field, label).toBe(path.slice(1).join('.'));
    if (limit)
      expect.soft(response.error?.message, label).toContain(String(limit));
  }

  if (fields.length > 0) {
    test('refuses a bad value in each field, and names the field', () =>
      expectNothingStored(async () => {
        for (const [index, field] of fields.entries()) {
          await Promise.all(
            listBadValues(field).flatMap(badValue =>
              fc
                .sample(badValue.values, {
                  seed: seed + index,
                  numRuns: SAMPLE_COUNT,
                })
                .map(value => expectFieldRefusal(field.path, badValue, value)),
            ),
          );
        }
      }));
  }

  if (bodyFields.length > 0) {
    const validJson = JSON.stringify(validRequest.body);
    const [nestedJson] = fc.sample(deeplyNestedValues, { seed, numRuns: 1 });

    test('refuses a malformed body, and names the cause', () =>
      expectNothingStored(async () => {
        for (const [rawBody, expectedStatus, expectedText, headers] of [
          [validJson.slice(0, -1), 400, 'not valid JSON'],
          [Buffer.from('{"name":"Jörg"}', 'latin1'), 400, 'UTF-8'],
          [String(nestedJson), 422, 'expected object'],
          [
            validJson,
            415,
            'expected application/json',
            { 'content-type': 'text/plain' },
          ],
        ]) {
          expect(
            await sendRequest(client, route, {
              ...validRequest,
              rawBody,
              headers,
            }),
          ).toMatchObject({
            status: expectedStatus,
            error: { message: expect.stringContaining(expectedText) },
          });
        }
      }));

    test('answers arbitrary JSON in a field without a server error', () =>
      fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...bodyFields.map(field => field.path)),
          arbitraryValues,
          (path, value) =>
            expectNoServerError(route, {
              ...buildRequest(route, path, value),
              // With a key, the server also stores the outcome of a refusal.
              headers: { 'idempotency-key': randomUUID() },
            }),
        ),
        { seed, numRuns: SAMPLE_COUNT * bodyFields.length },
      ));
  }

  if (route.isMultipart) {
    test.each([
      ['JSON', 'application/json', '{}'],
      ['no boundary', 'multipart/form-data', '--a--'],
      ['an empty form', 'multipart/form-data; boundary=a', '--a--'],
      ['another boundary', 'multipart/form-data; boundary=a', '--b--'],
      [
        'a cut-off header',
        'multipart/form-data; boundary=a',
        '--a\r\nContent-Dis',
      ],
    ])('refuses a body with %s', (label, contentType, rawBody) =>
      expectNothingStored(async () => {
        const headers = { 'content-type': contentType };
        expectRefusal(
          await sendRequest(client, route, {
            ...validRequest,
            rawBody,
            headers,
          }),
          label,
        );
      }),
    );
  }

  test('answers a malformed header without a server error', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...HEADER_NAMES),
        fc.constantFrom(...HEADER_VALUES),
        (name, value) =>
          expectNoServerError(route, {
            ...validRequest,
            headers: { [name]: value },
          }),
      ),
      { seed, numRuns: 2 * SAMPLE_COUNT, unbiased: true },
    ));
});

describe('a documented limit plus one', () => {
  test.each([
    ['createEvidence', 'body.text', 20_000],
    ['createActivity', 'body.description', 20_000],
    ['saveGrade', 'body.feedback', 20_000],
    ['createStudent', 'body.notes', 20_000],
    ['createStudent', 'body.firstName', 200],
    ['createGoal', 'body.title', 200],
    ['createClass', 'body.name', 80],
    ['createAnnouncement', 'body.title', 120],
    ['createAnnouncement', 'body.body', 5000],
    ['createClass', 'headers.idempotency-key', 200],
    ['listStudents', 'query.q', 200],
  ])('%s refuses %s over %i characters', async (operationId, path, limit) => {
    expect(
      await sendOperation(operationId, path, 'a'.repeat(limit + 1)),
    ).toMatchObject({
      status: 422,
      error: { limit, message: expect.stringContaining(String(limit)) },
    });
  });

  test.each([
    ['createMatrix', 'body.criteria', 30, Array(31).fill({ label: 'Detail' })],
    [
      'createMatrix',
      'body.levels',
      6,
      Array(7).fill({ label: 'Low', points: 1 }),
    ],
    [
      'createFilings',
      'body.items',
      200,
      Array(201).fill({
        evidenceId: workspace.ids.evidence,
        studentId: workspace.ids.students,
      }),
    ],
    ['createActivity', 'body.maxPoints', 1000, 1001],
    ['createGoal', 'body.targetTrials', 50, 51],
    ['listStudents', 'query.limit', 1000, 1001],
  ])('%s refuses %s over %i', async (operationId, path, limit, value) => {
    expect(await sendOperation(operationId, path, value)).toMatchObject({
      status: 422,
      error: { limit, message: expect.stringContaining(String(limit)) },
    });
  });

  test.each([
    ['photo', 25],
    ['audio', 100],
    ['video', 1024],
  ])(
    'a %s over %i MB is refused at its first part',
    async (kind, megabytes) => {
      const { id } = await client.create('/evidence', { kind });
      const query = {
        uploadId: randomUUID(),
        offset: 0,
        size: megabytes * MEGABYTE + 1,
      };

      expect(
        await uploadFiles(client, id, { file: 'part' }, query),
      ).toMatchObject({
        status: 413,
        body: {
          error: { message: expect.stringContaining(`${megabytes} MB`) },
        },
      });
    },
  );

  test('a JSON body over 1 MB is refused', async () => {
    const name = 'a'.repeat(MEGABYTE + 1 - '{"name":""}'.length);

    expect(await sendOperation('createClass', 'body.name', name)).toMatchObject(
      {
        status: 413,
        error: { message: expect.stringContaining('1 MB') },
      },
    );
  });
});

describe.each([
  ['just within the value limit', LIMITS.inputValueCount - 1000],
  ['that fill the body', 110_000],
])('invalid values %s', (_name, valueCount) => {
  const entries = Object.fromEntries(
    times(valueCount, index => [index.toString(36), 0]),
  );

  test.each([
    ['saveGrade', 'body.ratings'],
    ['updateClass', 'body.was'],
  ])(
    'are refused by %s in %s within the heap limit',
    async (operationId, path) => {
      expect((await sendOperation(operationId, path, entries)).status).toBe(
        422,
      );
    },
  );
});

test.each([240, 2400])(
  '%i lists of 200 invalid ids are refused within the heap limit',
  async listCount => {
    const students = Array(listCount).fill({ classIds: Array(200).fill(0) });

    expect(
      (await sendOperation('createClass', 'body.newStudents', students)).status,
    ).toBe(422);
  },
);

test('the largest roster is within the value limit', () => {
  const newStudents = times(LIMITS.rosterRowCount, () => ({
    id: randomUUID(),
    firstName: 'Ada',
    lastName: 'Obi',
    externalId: null,
    notes: null,
    classIds: [workspace.ids.classes],
  }));

  expect(
    parseInput(commands.createClass.inputSchema, { name: 'Art', newStudents })
      .newStudents,
  ).toHaveLength(LIMITS.rosterRowCount);
});

test.each([
  ['an unknown path', '/pupils', 404],
  ['a malformed id', '/classes/7', 422],
  ['a malformed escape', '/classes/%E0%A4%A', 400],
  ['a malformed query', '/students?%=%E0%A4%A&&=', 422],
  ['a URL over the header limit', `/students?q=${'a'.repeat(20_000)}`, 431],
])('%s gets the error body', async (_name, path, expectedStatus) => {
  expect(await client.get(path)).toMatchObject({
    status: expectedStatus,
    body: { error: { code: expect.any(String), message: expect.any(String) } },
  });
});
