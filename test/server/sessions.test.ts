import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { queryDatabase } from '../support/database';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const UNAUTHENTICATED = {
  status: 401,
  body: { error: { code: 'unauthenticated' } },
};

function backdateSession(client, column, dayCount) {
  return queryDatabase(
    server.databaseUrl,
    `update sessions set ${column} = ${column} - make_interval(days => $1) where teacher_id = $2`,
    [dayCount, client.teacher.id],
  );
}

test('an unknown token is unauthenticated', async () => {
  const client = createApiClient(server.url, { token: 'unknown' });
  expect(await client.get('/classes')).toMatchObject(UNAUTHENTICATED);
});

test('only the hash of a token is stored', async () => {
  const { token } = await server.createClient();
  const rows = await queryDatabase(
    server.databaseUrl,
    'select sessions::text from sessions where token_hash = sha256($1)',
    [token],
  );
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('a signed-out token answers sessionRevoked', async () => {
  const client = await server.createClient();
  await client.post('/auth/sign-out');
  expect(await client.get('/classes')).toMatchObject({
    status: 401,
    body: { error: { code: 'sessionRevoked' } },
  });
});

test("sign-out leaves the teacher's other sessions", async () => {
  const account = await server.addTeacher();
  const phone = await server.signIn(account);
  const laptop = await server.signIn(account);
  await phone.post('/auth/sign-out');
  expect((await laptop.get('/classes')).status).toBe(200);
});

test('a token expires 30 days after its last use', async () => {
  const client = await server.createClient();
  await backdateSession(client, 'last_used_at', 31);
  expect(await client.get('/classes')).toMatchObject(UNAUTHENTICATED);
});

test('each use extends a token', async () => {
  const client = await server.createClient();
  await backdateSession(client, 'last_used_at', 29);
  await client.get('/classes');
  await backdateSession(client, 'last_used_at', 29);
  expect((await client.get('/classes')).status).toBe(200);
});

test('a token in use expires after 180 days', async () => {
  const client = await server.createClient();
  await backdateSession(client, 'created_at', 181);
  expect(await client.get('/classes')).toMatchObject(UNAUTHENTICATED);
});
