import { afterAll, beforeEach, expect, test } from 'vitest';
import { queryDatabase } from '../support/database';
import { runWithFastifyHook } from '../support/fastifyHook';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const client = await server.createClient();
const listEntries = () => server.logLines.map(line => JSON.parse(line));

function startLeakingServer(getValue) {
  return runWithFastifyHook(
    'onResponse',
    async request => request.log.info(`received ${getValue(request)}`),
    startTestServer,
  );
}

beforeEach(() => {
  server.logLines.length = 0;
});

test('a request is logged by its route pattern and teacher id', async () => {
  await client.get('/students/7');
  await expect.poll(listEntries).toMatchObject([
    {
      method: 'GET',
      route: '/students/:id',
      statusCode: 422,
      teacherId: client.teacher.id,
    },
  ]);
});

test('no name, query, body or token is logged', async () => {
  await server.api.post('/auth/sign-in', {
    email: 'marker@school.example',
    password: 'marker',
  });
  const { id } = await client.create('/students', { firstName: 'marker' });
  await client.patch(`/students/${id}`, {
    firstName: 'marker two',
    was: { firstName: [] },
  });
  for (const path of [
    '/students?q=marker',
    '/students/marker',
    '/marker',
    '/students/marker%',
  ])
    await client.get(path);
  await client.fetch('/students', {
    method: 'POST',
    body: 'marker',
    headers: { 'content-type': 'application/json' },
  });

  expect(server.logLines.length).toBeGreaterThanOrEqual(6);
  expect(server.logLines.join('')).not.toContain('marker');
  expect(server.logLines.join('')).not.toContain(client.token);
});

test('a PostgreSQL error is logged by its code, without the values that it quotes', async () => {
  await queryDatabase(
    server.databaseUrl,
    'alter table classes add check (name::integer > 0)',
  );
  const { status, body } = await client.post('/classes', {
    name: 'marker\n    at marker',
  });

  expect(status).toBe(500);
  expect(listEntries()[0]).toMatchObject({
    msg: 'request failed',
    err: { code: '22P02' },
  });
  expect(JSON.stringify([body, server.logLines])).not.toContain('marker');
});

test('an error that is logged without a message does not supply its own', () => {
  server.app.log.warn(new Error('marker'));
  server.app.log.warn({ err: new Error('marker') });
  expect(server.logLines).toHaveLength(2);
  expect(server.logLines.join('')).not.toContain('marker');
});

test.each([
  ['a name', request => request.body?.firstName],
  ['a URL', request => request.url],
  ['an e-mail address', request => request.body?.email],
  ['a token', request => request.headers.authorization],
])(
  'a test server that logged %s fails when it stops',
  async (_name, getValue) => {
    const leakingServer = await startLeakingServer(getValue);
    const teacher = await leakingServer.createClient();
    await teacher.create('/students', { firstName: 'Ada' });
    await teacher.get('/students?q=ada');

    await expect(leakingServer.stop()).rejects.toThrow('logged private values');
  },
);
