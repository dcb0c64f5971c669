import { createServer, parseSettings } from '@noticebook/server';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { getSecret } from '../../server/src/database/secrets';
import { holdTeacherLock, queryDatabase } from '../support/database';
import { createTestStorage, startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

function terminateServerConnections() {
  return queryDatabase(
    server.databaseUrl,
    "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and application_name = 'noticebook'",
  );
}

async function createSilentServer(environment) {
  const app = await createServer({
    settings: parseSettings({ ...environment, LOG_LEVEL: 'silent' }),
  });
  onTestFinished(() => app.close());
  return app;
}

test('/health answers 200 while the database does', async () => {
  expect(await server.api.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('/health answers 503 without the database', async () => {
  const storage = await createTestStorage();
  const app = await createSilentServer(storage.environment);
  await storage.remove();
  expect((await app.inject('/health')).statusCode).toBe(503);
});

test('the server recovers after its idle connections are cut', async () => {
  const client = await server.createClient();
  await terminateServerConnections();
  await expect
    .poll(async () => (await client.get('/classes')).status)
    .toBe(200);
});

test('a write whose connection is cut fails, and its retry applies once', async () => {
  const client = await server.createClient();
  const postClass = () =>
    client.post(
      '/classes',
      { name: 'Art' },
      { headers: { 'idempotency-key': 'key' } },
    );
  const lock = await holdTeacherLock(server.databaseUrl, client.teacher.id);
  const interruptedRequest = postClass();
  await expect.poll(lock.countWaiters, { timeout: 10_000 }).toBe(1);
  await terminateServerConnections();
  await lock.release();

  expect((await interruptedRequest).status).toBe(500);
  expect((await postClass()).status).toBe(201);
  expect((await client.get('/classes')).body.items).toHaveLength(1);
});

test('writes that read the same version are applied one after the other', async () => {
  const client = await server.createClient();
  const { id: classId } = await client.create('/classes', { name: 'Art' });
  const lock = await holdTeacherLock(server.databaseUrl, client.teacher.id);
  const requests = ['Clay', 'Paint'].map(title =>
    client.create('/modules', { classId, title }),
  );
  await expect.poll(lock.countWaiters, { timeout: 10_000 }).toBe(2);
  await lock.release();
  await Promise.all(requests);

  const { items } = (await client.get('/modules')).body;
  expect(items.map(({ position }) => position)).toEqual([0, 1]);
});

test("a teacher's lock does not delay another teacher", async () => {
  const [client, colleague] = await Promise.all([
    server.createClient(),
    server.createClient(),
  ]);
  const lock = await holdTeacherLock(server.databaseUrl, client.teacher.id);
  onTestFinished(lock.release);
  expect((await colleague.post('/classes', { name: 'Art' })).status).toBe(201);
});

test('servers that start together on an empty database migrate it once and share their secrets', async () => {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  const apps = await Promise.all([
    createSilentServer(storage.environment),
    createSilentServer(storage.environment),
  ]);
  const [firstSecret, secondSecret] = await Promise.all(
    apps.map(app => getSecret(app.database, 'example')),
  );
  expect(firstSecret).toHaveLength(32);
  expect(secondSecret).toEqual(firstSecret);
});

describe('runPipelinedTransaction', () => {
  const { database } = server.app;

  test.each([
    ['a later write', sql`select 1 / 0`],
    [
      'a deferred constraint',
      sql`insert into modules select id, id, id, 'Plants', false, 0 from teachers`,
    ],
  ])('stores nothing if %s fails', async (name, failingWrite) => {
    await server.addTeacher();
    const writes = [
      sql`insert into secrets values (${name}, '')`,
      failingWrite,
    ];

    await expect(
      database.runPipelinedTransaction(async () => ({ writes })),
    ).rejects.toThrow(/division by zero|foreign key/);
    expect(
      await database.queryRows(sql`select from secrets where name = ${name}`),
    ).toEqual([]);
  });

  test('rejects a read after the plan has been created', async () => {
    const { queryRows } = await database.runPipelinedTransaction(
      async queryRows => ({ queryRows, writes: [] }),
    );
    await expect(queryRows(sql`select`)).rejects.toThrow('has settled');
  });
});
