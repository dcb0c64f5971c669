import { randomUUID } from 'node:crypto';
import { HEADERS, RESOURCES } from '@noticebook/domain';
import set from 'lodash/set.js';
import snakeCase from 'lodash/snakeCase.js';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { pullPages } from '../support/apiRecords';
import { queryDatabase } from '../support/database';
import {
  isIdField,
  listFields,
  startServerWithRoutes,
} from '../support/routes/routeList';
import { sendRequest } from '../support/routes/sendRequest';
import {
  buildValidRequest,
  createWorkspace,
  getExistingId,
  OVERRIDE_HINT,
} from '../support/routes/validRequests';
import { readStoredState } from '../support/storedState';

/** The only routes that answer without a token. GET includes HEAD. */
const PUBLIC_ROUTES = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /auth/options',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/magic-link',
  'POST /auth/magic-link/verify',
  'POST /auth/sign-in',
];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const INSTANT_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

const server = await startServerWithRoutes();
afterAll(() => server.stop());

const owner = await createWorkspace(server);
const colleague = await createWorkspace(server);
const ownerKey = randomUUID();
const ownerWrite = await owner.client.post(
  '/classes',
  { name: 'Art' },
  { headers: { [HEADERS.idempotencyKey]: ownerKey } },
);
const ownerHeaders = {
  [HEADERS.idempotencyKey]: ownerKey,
  [HEADERS.stamp]: ownerWrite.headers.get(HEADERS.stamp),
};
const ownerIds = [
  owner.account.id,
  ownerWrite.body.id,
  ...Object.values(owner.ids),
];
const ownerState = await readStoredState(server, owner.account.id);

afterEach(async () => {
  expect(await readStoredState(server, owner.account.id)).toEqual(ownerState);
});

const privateRoutes = server.routes
  .filter(({ name }) => !PUBLIC_ROUTES.includes(name.replace('HEAD', 'GET')))
  .map(route => [route.name, route]);

/** Undoes a successful write, so that every request meets the same state. */
async function sendAsColleague(route, request) {
  const response = await sendRequest(colleague.client, route, request);
  const isWrite = !['GET', 'HEAD'].includes(route.method);
  if (isWrite && response.status < 300) await colleague.reset();
  return response;
}

/** The response with `value` at `path`, masking that value and the ids and times that the server generated. */
async function getMaskedResponse(route, path, value) {
  const request = set(buildValidRequest(route, colleague, path), path, value);
  const { status, version, text } = await sendAsColleague(route, request);
  const knownIds = [...ownerIds, ...Object.values(colleague.ids)];
  const maskedText = text
    .replaceAll(value, '<value>')
    .replace(UUID_PATTERN, id => (knownIds.includes(id) ? id : '<id>'))
    .replace(INSTANT_PATTERN, '<instant>');
  return { status, version, text: maskedText };
}

test('every public route exists', () => {
  expect(server.routes.map(route => route.name)).toEqual(
    expect.arrayContaining(PUBLIC_ROUTES),
  );
});

describe.each(privateRoutes)('%s', (_name, route) => {
  test.each([
    ['no token', undefined],
    ['an unknown token', 'unknown-token'],
  ])('refuses %s', async (_tokenName, token) => {
    const { status } = await sendRequest(
      createApiClient(server.url, { token }),
      route,
      buildValidRequest(route, owner),
    );

    expect(status, 'A route that needs no token belongs in PUBLIC_ROUTES').toBe(
      401,
    );
  });

  test("returns none of another teacher's ids", async () => {
    const { status, text } = await sendAsColleague(
      route,
      buildValidRequest(route, colleague),
    );

    expect(status, `${OVERRIDE_HINT}. ${text}`).toBeLessThan(300);
    expect(ownerIds.filter(id => text.includes(id))).toEqual([]);
  });

  const ownedFields = listFields(route.schema)
    .filter(field => isIdField(field) || field.path[1] in ownerHeaders)
    .map(({ path }) => [path.join('.'), path]);

  test.each(ownedFields)(
    "answers another teacher's %s like an unknown one",
    async (_fieldName, path) => {
      const ownerValue =
        ownerHeaders[path[1]] ?? getExistingId(route, owner, path);
      const controlRequest = {
        ...buildValidRequest(route, colleague, path),
        headers: {},
      };

      const expected = await getMaskedResponse(route, path, randomUUID());
      const actual = await getMaskedResponse(route, path, ownerValue);
      const control = await sendAsColleague(route, controlRequest);

      expect(control.status, `${OVERRIDE_HINT}. ${control.text}`).toBeLessThan(
        300,
      );
      expect(actual).toEqual(expected);
      expect(actual.status).toBeLessThan(500);
    },
  );
});

describe.each(['media', 'thumbnail'])('a signed %s URL', variant => {
  async function getSignedPath({ client, ids }) {
    const { body } = await client.get(
      `/evidence/${ids.photos}/media-url?variant=${variant}`,
    );
    return body.path;
  }

  const listClaims = ({ account, ids }) => ({
    evidenceId: ids.photos,
    teacherId: account.id,
    sessionId: ids.devices,
  });

  test.each([
    [['evidenceId']],
    [['teacherId']],
    [['sessionId']],
    [['evidenceId', 'teacherId', 'sessionId']],
  ])("is refused with another teacher's %j", async claimNames => {
    const signedPath = await getSignedPath(colleague);
    let alteredPath = signedPath;
    for (const name of claimNames)
      alteredPath = alteredPath.replace(
        listClaims(colleague)[name],
        listClaims(owner)[name],
      );

    expect(
      (await server.api.fetch(signedPath, { method: 'HEAD' })).status,
    ).toBe(200);
    expect(await colleague.client.get(alteredPath)).toMatchObject({
      status: 401,
      body: { error: { code: 'invalidSignature' } },
    });
  });
});

test("a cursor leads to none of another teacher's records", async () => {
  const { body } = await colleague.client.get(
    '/students?after=00000000-0000-4000-8000-000000000000',
  );

  expect(body.items).toMatchObject([{ id: colleague.ids.students }]);
});

test("search finds only the teacher's own students", async () => {
  expect((await owner.client.get('/students?q=ada')).body.items).toMatchObject([
    { id: owner.ids.students },
  ]);
});

test("using and deleting another teacher's id affects only one's own record", async () => {
  const newcomer = await server.createClient();
  const id = owner.ids.students;
  await newcomer.create('/students', { id, firstName: 'Grace' });
  await newcomer.delete(`/students/${id}`);
  const [{ changes }] = await pullPages(newcomer);
  expect(changes).toContainEqual({ resource: 'students', id, record: null });
  expect(changes.map(change => change.id)).toEqual([id, id]);
});

test('every key and foreign key of a record table includes teacher_id', async () => {
  const rows = await queryDatabase(
    server.databaseUrl,
    "select pg_get_constraintdef(oid) as definition from pg_constraint where contype in ('p', 'u', 'f') and conrelid = any($1::regclass[])",
    [RESOURCES.map(snakeCase)],
  );
  expect(rows.length).toBeGreaterThan(RESOURCES.length);
  expect(rows.filter(row => !row.definition.includes('(teacher_id'))).toEqual(
    [],
  );
});
