import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { resolveDevOptions } from '../../dev/launcher/options';
import { dropDatabase } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/devServer';
import { EMPTY_TEACHER, SAMPLE_TEACHER } from '../../dev/testLogins';
import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { createApiClient } from '../support/apiClient';

// The whole sample school takes seconds to create, and has tests of its own.
vi.mock('../../dev/sample/seedSampleSchool', () => ({
  seedSampleSchool: ({ apiUrl, token }) =>
    createApiClient(apiUrl, { token }).create('/classes', { name: 'Year 3' }),
}));

const options = {
  ...resolveDevOptions([], {}, {}),
  ports: { api: 0, app: 3001 },
  databaseName: `noticebook_test_${randomBytes(8).toString('hex')}`,
  dataDirectory: await mkdtemp(path.join(tmpdir(), 'noticebook-dev-')),
};

let mailCatcher, server, serverUrl;

async function restartServer(optionOverrides = {}) {
  await server?.close();
  server = await startDevServer(
    { ...options, ...optionOverrides },
    mailCatcher.smtpUrl,
  );
  serverUrl = server.listeningOrigin;
}

async function signIn({ email, password }) {
  const { body } = await createApiClient(serverUrl).post('/auth/sign-in', {
    email,
    password,
  });
  return createApiClient(serverUrl, body);
}

async function createClass() {
  return (await signIn(SAMPLE_TEACHER)).create('/classes', {
    name: 'Chess club',
  });
}

async function listClassIds(teacher) {
  const { body } = await (await signIn(teacher)).get('/classes');
  return body.items.map(schoolClass => schoolClass.id);
}

beforeAll(async () => {
  mailCatcher = await startMailCatcher();
  await restartServer();
});

afterAll(async () => {
  await server.close();
  await mailCatcher.close();
  await dropDatabase(options.databaseName);
  await rm(options.dataDirectory, { recursive: true });
});

test('the sample teacher has classes', async () => {
  expect(await listClassIds(SAMPLE_TEACHER)).not.toEqual([]);
});

test('the empty teacher has no classes', async () => {
  expect(await listClassIds(EMPTY_TEACHER)).toEqual([]);
});

test('a link to the browser app redirects to Expo', async () => {
  const response = await fetch(`${serverUrl}/app/inbox`, {
    redirect: 'manual',
  });
  expect(response.headers.get('location')).toBe(`${options.appUrl}/app/inbox`);
});

test('a restart keeps the records', async () => {
  await createClass();
  const expectedIds = await listClassIds(SAMPLE_TEACHER);
  await restartServer();
  expect(await listClassIds(SAMPLE_TEACHER)).toEqual(expectedIds);
});

test('--reset recreates the database', async () => {
  const { id } = await createClass();
  await restartServer({ shouldReset: true });
  expect(await listClassIds(SAMPLE_TEACHER)).not.toContain(id);
});

test('a database whose data directory is missing is recreated', async () => {
  const { id } = await createClass();
  await rm(options.dataDirectory, { recursive: true });
  await restartServer();
  expect(await listClassIds(SAMPLE_TEACHER)).not.toContain(id);
});
