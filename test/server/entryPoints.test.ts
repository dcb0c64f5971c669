import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  afterAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { createApiClient } from '../support/apiClient';
import { holdTeacherLock } from '../support/database';
import { startServerWithMail } from '../support/serverWithMail';
import { parseSignInMail } from '../support/signInMail';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../server/src');
const TSX_URL = pathToFileURL(
  createRequire(import.meta.url).resolve('tsx'),
).href;
const POLL_OPTIONS = { timeout: 60_000 };

const server = await startServerWithMail();
afterAll(() => server.stop());

let workingDirectory;
beforeEach(async () => {
  workingDirectory = await mkdtemp(path.join(tmpdir(), 'noticebook-entry-'));
  return () => rm(workingDirectory, { recursive: true });
});

function spawnEntryPoint(commandLine, { environment, input } = {}) {
  const [entryPath, ...parameters] = commandLine;
  const child = spawn(
    process.execPath,
    [
      '--import',
      TSX_URL,
      path.join(SOURCE_DIRECTORY, entryPath),
      ...parameters,
    ],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        DATABASE_URL: server.databaseUrl,
        MEDIA_DIR: '',
        SMTP_URL: '',
        HOST: '',
        PORT: '0',
        ...environment,
      },
    },
  );
  onTestFinished(() => child.kill('SIGKILL'));
  child.stdin.end(input);
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return { child, output, result };
}

describe('the server', () => {
  const runServer = environment =>
    spawnEntryPoint(['main.ts'], { environment }).result;

  test('names a wrong setting in one line', async () => {
    expect(await runServer({ PORT: 'eighty' })).toMatchObject({
      exitCode: 1,
      stderr: 'PORT is invalid: expected an integer from 0 to 65535\n',
    });
  });

  test('names an unreachable database without its password', async () => {
    const { exitCode, stderr } = await runServer({
      DATABASE_URL: `postgresql://school:secret@localhost/noticebook?host=${workingDirectory}`,
    });
    expect(exitCode).toBe(1);
    expect(stderr).toContain(`Cannot use PostgreSQL at ${workingDirectory}`);
    expect(stderr).not.toContain('secret');
  });

  test('names a port that is in use', async () => {
    const { port } = new URL(server.url);
    expect(await runServer({ PORT: port })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        `^Cannot listen on HOST 127.0.0.1 and PORT ${port}: .+\n$`,
      ),
    });
  });

  test('names a MEDIA_DIR that cannot be a directory', async () => {
    await writeFile(path.join(workingDirectory, 'file'), '');
    expect(await runServer({ MEDIA_DIR: 'file/media' })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^MEDIA_DIR .+\n$/),
    });
  });

  test('finishes a write in progress after SIGTERM, then exits', async () => {
    const { child, output, result } = spawnEntryPoint(['main.ts']);
    await expect
      .poll(() => output.stdout, POLL_OPTIONS)
      .toContain('Server listening');
    const [url] = output.stdout.match(/http:\/\/[\d.:]+/);
    const { token, teacher } = await server.createClient();
    const lock = await holdTeacherLock(server.databaseUrl, teacher.id);
    const request = createApiClient(url, { token }).post('/classes', {
      name: 'Art',
    });
    await expect.poll(lock.countWaiters, POLL_OPTIONS).toBe(1);

    child.kill('SIGTERM');
    await expect.poll(() => output.stdout, POLL_OPTIONS).toContain('draining');
    await lock.release();

    expect((await request).status).toBe(201);
    expect((await result).exitCode).toBe(0);
  });
});

describe('admin teacher add', () => {
  function addTeacher(email, input, environment) {
    const commandLine = [
      'admin/main.ts',
      'teacher',
      'add',
      email,
      '--name',
      'Inés Ruiz',
      '--password-stdin',
    ];
    return spawnEntryPoint(commandLine, { input, environment }).result;
  }

  test('creates an account whose password is the piped line', async () => {
    expect(
      (await addTeacher('Ines@school.example', ' a long password \r\n'))
        .exitCode,
    ).toBe(0);
    const { teacher } = await server.signIn({
      email: 'ines@school.example',
      password: ' a long password ',
    });
    expect(teacher.displayName).toBe('Inés Ruiz');
  });

  test('mails a sign-in link when it gets no password', async () => {
    const email = 'invited@school.example';
    await spawnEntryPoint(
      ['admin/main.ts', 'teacher', 'add', email, '--name', 'Inés'],
      {
        environment: {
          SMTP_URL: server.mail.smtpUrl,
          MAIL_FROM: 'noticebook@school.example',
        },
      },
    ).result;
    const { token } = parseSignInMail(await server.mail.waitForMessage(email));
    const { body } = await server.api.post('/auth/magic-link/verify', {
      token,
    });
    expect(body.teacher.email).toBe(email);
  });

  test('prints the sign-in link when there is no mail server', async () => {
    const email = 'printed@school.example';
    const { stdout } = await spawnEntryPoint([
      'admin/main.ts',
      'teacher',
      'add',
      email,
      '--name',
      'Inés',
    ]).result;
    const [, token] = stdout.match(/#token=(\S+)/);
    const { body } = await server.api.post('/auth/magic-link/verify', {
      token,
    });
    expect(body.teacher.email).toBe(email);
  });

  test('refuses an address in use and keeps its password', async () => {
    const account = await server.addTeacher();
    expect(await addTeacher(account.email, 'another password')).toMatchObject({
      exitCode: 1,
      stderr: `error: email: ${account.email} already has an account\n`,
    });
    expect((await server.signIn(account)).teacher.id).toBe(account.id);
  });

  test('names the minimum length of a short password', async () => {
    expect(await addTeacher('short@school.example', 'short')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^error: password: .*8.*\n$/),
    });
  });

  test('reads a .env file saved with a byte order mark and CRLF', async () => {
    await writeFile(
      path.join(workingDirectory, '.env'),
      `\uFEFFDATABASE_URL="${server.databaseUrl}"\r\nLOG_LEVEL=warn\r\n`,
    );
    const { exitCode } = await addTeacher(
      'file@school.example',
      'a long password',
      { DATABASE_URL: undefined },
    );
    expect(exitCode).toBe(0);
  });
});

test('admin teacher link prints a link for an existing account', async () => {
  const { email } = await server.addTeacher();
  const { stdout } = await spawnEntryPoint([
    'admin/main.ts',
    'teacher',
    'link',
    email,
  ]).result;
  expect(stdout).toMatch(/\/app\/#token=[\w-]{43}\n$/);
});
