import { existsSync } from 'node:fs';
import {
  appendFile,
  readdir,
  readFile,
  rm,
  stat,
  truncate,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import once from 'lodash/once.js';
import noop from 'lodash/noop.js';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createBackup } from '../../server/src/backup/createBackup';
import { openMediaStore } from '../../server/src/media/store/openMediaStore';
import {
  createEmptyStorage,
  createTemporaryPath,
  runAdminCommand,
  startTemporaryServer,
} from '../support/admin';
import { createApiClient } from '../support/apiClient';
import { queryDatabase } from '../support/database';
import {
  createFiledEvidence,
  createUploadedEvidence,
} from '../support/mediaApi';
import { createVideoBytes, hashBytes } from '../support/mediaSamples';
import { createTestStorage, startTestServer } from '../support/server';
import { listFiles, listStoredKeys } from '../support/storedState';

const server = await startTestServer();
const store = await openMediaStore(server.app.settings);
afterAll(() => server.stop());

const uploadVideo = client =>
  createUploadedEvidence(client, 'video', { file: createVideoBytes() });
const video = await uploadVideo(await server.createClient());

async function takeBackup() {
  const directory = await createTemporaryPath('backup');
  expect(
    await runAdminCommand(server.environment, ['backup', directory]),
  ).toMatchObject({ exitCode: 0 });
  return directory;
}

/** Calls `action` after the snapshot, before the first media file is read. */
function takeInterruptedBackup(directory, action) {
  const runAction = once(action);
  const read = key => runAction().then(() => store.read(key));
  return createBackup(
    {
      database: server.app.database,
      databaseUrl: server.databaseUrl,
      store: { ...store, read },
      reportProgress: noop,
    },
    directory,
  );
}

async function startRestoredServer(...parameters) {
  const environment = await createEmptyStorage();
  expect(
    await runAdminCommand(environment, ['restore', ...parameters]),
  ).toMatchObject({ exitCode: 0, stderr: '' });
  return startTemporaryServer(environment);
}

async function editFile(filePath, edit) {
  await writeFile(filePath, edit(await readFile(filePath, 'latin1')), 'latin1');
}

async function editWithChecksum(directory, name, edit) {
  const hashFile = async () =>
    hashBytes(await readFile(path.join(directory, name)));
  const previousHash = await hashFile();
  await editFile(path.join(directory, name), edit);
  const hash = await hashFile();
  await editFile(path.join(directory, 'SHA256SUMS'), lines =>
    lines.replace(previousHash, hash),
  );
}

describe('backup', () => {
  test('is readable only by its owner', async () => {
    const directory = await takeBackup();
    for (const name of [
      '.',
      ...(await readdir(directory, { recursive: true })),
    ])
      expect((await stat(path.join(directory, name))).mode & 0o077, name).toBe(
        0,
      );
  });

  test('refuses a directory that is not empty, and keeps its files', async () => {
    const directory = await takeBackup();
    const expectedFiles = await listFiles(directory);

    expect(
      (await runAdminCommand(server.environment, ['backup', directory])).stderr,
    ).toBe(`error: directory: ${directory} is not empty\n`);
    expect(await listFiles(directory)).toEqual(expectedFiles);
  });

  test('leaves nothing if it fails', async () => {
    const directory = await createTemporaryPath('backup');
    await expect(
      takeInterruptedBackup(directory, () =>
        Promise.reject(new Error('read error')),
      ),
    ).rejects.toThrow('read error');
    expect(existsSync(directory)).toBe(false);
  });

  test('reports a file that the media store has lost, and keeps the rest', async () => {
    const client = await server.createClient();
    await store.remove((await uploadVideo(client)).remotePath);
    onTestFinished(() =>
      runAdminCommand(server.environment, [
        'teacher',
        'delete',
        client.teacher.email,
        '--yes',
      ]),
    );
    const directory = await createTemporaryPath('backup');

    expect(
      (await runAdminCommand(server.environment, ['backup', directory]))
        .exitCode,
    ).toBe(4);
    expect((await runAdminCommand({}, ['verify', directory])).exitCode).toBe(0);
  });

  test('holds matching records and files although files were added and deleted during it', async () => {
    const account = await server.addTeacher();
    const client = await server.signIn(account);
    const keptVideo = await uploadVideo(client);
    const student = await client.create('/students', { firstName: 'Ana' });
    await createFiledEvidence(client, [student], 'video', {
      file: createVideoBytes(),
    });
    const directory = await createTemporaryPath('backup');
    await takeInterruptedBackup(directory, () =>
      Promise.all([
        client.delete(`/students/${student.id}`),
        uploadVideo(client),
      ]),
    );
    const restoredServer = await startRestoredServer(directory);

    const { body } = await (
      await restoredServer.signIn(account)
    ).get('/changes');
    const keys = await listStoredKeys(restoredServer.environment);
    expect(
      body.changes.flatMap(({ record }) => record?.remotePath ?? []),
    ).toEqual([keptVideo.remotePath]);
    expect(keys.filter(key => key.startsWith(account.id))).toEqual([
      keptVideo.remotePath,
    ]);
  });
});

describe('restore refuses, and changes nothing for,', async () => {
  const { environment, remove } = await createTestStorage();
  afterAll(remove);

  async function expectRefusal(parameters, message, overrides?) {
    const { exitCode, stderr } = await runAdminCommand(
      { ...environment, ...overrides },
      ['restore', ...parameters],
    );
    expect(stderr).toMatch(new RegExp(`^error: .*${message}.*\n$`));
    expect(exitCode).toBeGreaterThan(0);
    expect(
      await queryDatabase(
        environment.DATABASE_URL,
        'select from pg_stat_user_tables',
      ),
    ).toEqual([]);
    expect(await listStoredKeys(environment)).toEqual([]);
  }

  test.each([
    [
      'an altered file',
      `media/${video.remotePath}`,
      file => appendFile(file, '0'),
    ],
    ['a missing file', `media/${video.remotePath}`, file => rm(file)],
    ['a truncated dump', 'database.dump', file => truncate(file, 1000)],
    ['an unfinished backup', 'SHA256SUMS', file => rm(file)],
    [
      'an unlisted file',
      'SHA256SUMS',
      file => editFile(file, lines => lines.replace(/.* media\/.*\n/, '')),
    ],
    [
      'a path that leaves the media directory',
      'SHA256SUMS',
      file =>
        editFile(file, lines => lines.replace(' media/', ' media/../media/')),
    ],
  ])('%s', async (_, name, damageFile) => {
    const directory = await takeBackup();
    await damageFile(path.join(directory, name));
    await expectRefusal([directory], name);
  });

  test("a newer release's backup", async () => {
    const directory = await takeBackup();
    await editWithChecksum(directory, 'manifest.json', json =>
      json.replace('0001-initial', '9999-seating-plans'),
    );
    await expectRefusal([directory], 'newer release');
  });

  test('a database with tables', async () => {
    await expectRefusal([await takeBackup()], 'DATABASE_URL .* has tables', {
      DATABASE_URL: server.databaseUrl,
    });
  });

  test('a database with another client', async () => {
    const client = new pg.Client(environment.DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    await expectRefusal([await takeBackup()], 'DATABASE_URL .* another client');
  });

  test("another server's media store", async () => {
    await expectRefusal([await takeBackup()], 'MEDIA_DIR', {
      ...server.environment,
      DATABASE_URL: environment.DATABASE_URL,
    });
  });

  test('a --replay file that is not a log', async () => {
    const directory = await takeBackup();
    await expectRefusal(
      [directory, '--replay', path.join(directory, 'manifest.json')],
      '--replay: line 1',
    );
  });
});

test('after a failed restore, no server starts until a restore has finished', async () => {
  const directory = await takeBackup();
  const dump = await readFile(path.join(directory, 'database.dump'), 'latin1');
  const environment = await createEmptyStorage();
  await editWithChecksum(directory, 'database.dump', () => dump.slice(0, -100));
  expect(
    (await runAdminCommand(environment, ['restore', directory])).stderr,
  ).toContain('pg_restore failed');
  await expect(startTemporaryServer(environment)).rejects.toThrow(
    'has not finished',
  );

  await editWithChecksum(directory, 'database.dump', () => dump);
  await runAdminCommand(environment, ['restore', directory]);
  expect(
    (await (await startTemporaryServer(environment)).api.get('/health')).status,
  ).toBe(200);
});

test('a restore revives no token that was revoked after the backup', async () => {
  const client = await server.createClient();
  const directory = await takeBackup();
  await client.post('/auth/sign-out');
  const { url } = await startRestoredServer(directory);

  expect((await createApiClient(url, client).get('/account')).status).toBe(401);
});

test('restore --replay repeats the later erasures and account changes', async () => {
  const accounts = await Promise.all(
    Array.from({ length: 5 }, () => server.addTeacher()),
  );
  const [erasing, disabled, deleted, reset, changing] = accounts;
  const client = await server.signIn(erasing);
  const student = await client.create('/students', { firstName: 'Ana' });
  const { remotePath } = await createFiledEvidence(client, [student], 'video', {
    file: createVideoBytes(),
  });
  const directory = await takeBackup();
  await client.delete(`/students/${student.id}`);
  await runAdminCommand(server.environment, [
    'teacher',
    'disable',
    disabled.email,
  ]);
  await runAdminCommand(server.environment, [
    'teacher',
    'delete',
    deleted.email,
    '--yes',
  ]);
  await runAdminCommand(server.environment, [
    'teacher',
    'reset-password',
    reset.email,
  ]);
  await (
    await server.signIn(changing)
  ).put('/account/password', {
    currentPassword: changing.password,
    newPassword: 'a new password',
  });
  const logPath = await createTemporaryPath('log.jsonl');
  await writeFile(
    logPath,
    (await runAdminCommand(server.environment, ['log'])).stdout,
  );
  const { api, databaseUrl, environment } = await startRestoredServer(
    directory,
    '--replay',
    logPath,
  );

  const responses = await Promise.all(
    accounts.map(({ email, password }) =>
      api.post('/auth/sign-in', { email, password }),
    ),
  );
  expect(responses.map(({ status }) => status)).toEqual([
    200, 401, 401, 401, 401,
  ]);
  expect(
    await queryDatabase(databaseUrl, 'select from students where id = $1', [
      student.id,
    ]),
  ).toEqual([]);
  expect(await listStoredKeys(environment)).not.toContain(remotePath);
});
