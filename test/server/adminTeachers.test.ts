import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createTemporaryPath,
  readAuditLog,
  runAdminCommand,
} from '../support/admin';
import { createOneOfEach } from '../support/apiRecords';
import { queryDatabase } from '../support/database';
import { createUploadedEvidence } from '../support/mediaApi';
import { createVideoBytes } from '../support/mediaSamples';
import { startServerWithMail } from '../support/serverWithMail';
import { parseSignInMail } from '../support/signInMail';
import { readStoredState } from '../support/storedState';

const server = await startServerWithMail();
afterAll(() => server.stop());

const runCommand = (...parameters) =>
  runAdminCommand(server.environment, parameters);

async function createSignedInTeacher(fields?) {
  const account = await server.addTeacher(fields);
  return { ...account, client: await server.signIn(account) };
}

async function getSignInErrorCode({ email, password }) {
  return (await server.api.post('/auth/sign-in', { email, password })).body
    .error?.code;
}

async function getSessionErrorCode({ client }) {
  return (await client.get('/account')).body.error?.code;
}

describe('the command line', () => {
  test('prints help without any setting', async () => {
    expect(await runAdminCommand({}, ['--help'])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Exit codes'),
    });
  });

  test.each([
    [['teacher', 'disabel'], 2, 'disabel'],
    [['backup'], 2, 'directory'],
    [['teacher', 'list', '--all'], 2, '--all'],
    [['teacher', 'disable', 'ines'], 1, 'email'],
    [
      ['teacher', 'disable', 'nobody@school.example'],
      3,
      'nobody@school.example',
    ],
    [['teacher', 'import', 'absent.csv'], 1, 'absent.csv'],
  ])(
    'answers %j with exit code %i and one line',
    async (parameters, exitCode, name) => {
      expect(await runCommand(...parameters)).toEqual({
        exitCode,
        stdout: '',
        stderr: expect.stringMatching(`^error: .*${name}.*\n$`),
      });
    },
  );
});

describe('teacher import', () => {
  async function importFile(content) {
    const path = await createTemporaryPath('teachers.csv');
    await writeFile(path, content);
    return runCommand('teacher', 'import', path);
  }
  const listTeachers = async () => (await runCommand('teacher', 'list')).stdout;

  test.each([
    [
      'UTF-8 with a byte order mark',
      'utf8',
      '\uFEFFEmail,Name\r\nADDRESS,Inés Muñoz\r\n,\r\n',
    ],
    [
      'Windows-1252 with semicolons',
      'latin1',
      'Nombre;Apellidos;Correo electrónico\r\nInés;Muñoz; ADDRESS \r\n',
    ],
    [
      'UTF-16 with tabs and a title',
      'utf16le',
      '\uFEFFStaff\t\t\nSurname\tFirst name\tE-mail\nMuñoz\tInés\tADDRESS\n',
    ],
  ])('reads %s', async (_, encoding, content) => {
    const email = `${randomUUID()}@school.example`;
    await importFile(
      Buffer.from(content.replace('ADDRESS', email.toUpperCase()), encoding),
    );
    expect(await listTeachers()).toContain(`${email}\tInés Muñoz\n`);
  });

  test('names every wrong row and adds nobody', async () => {
    const result = await importFile(
      'Email,Name\nfirst@school.example,Ana\nben,Ben\nFirst@school.example,Cy\n',
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^error: file: row 3, email.*row 4, email.*\n$/,
      ),
    });
    expect(await listTeachers()).not.toContain('first@school.example');
  });

  test('sets the passwords of new accounts only', async () => {
    const account = await server.addTeacher();
    await importFile(
      `Email,Name,Password\n${account.email},Ana,from the file\nnew@school.example,Ben,from the file\n`,
    );

    expect(await getSignInErrorCode(account)).toBeUndefined();
    expect(
      await getSignInErrorCode({
        email: 'new@school.example',
        password: 'from the file',
      }),
    ).toBeUndefined();
  });
});

test('teacher list shows the status and the device count', async () => {
  const [active, disabled] = [
    await createSignedInTeacher(),
    await createSignedInTeacher(),
  ];
  await runCommand('teacher', 'disable', disabled.email);
  const { stdout } = await runCommand('teacher', 'list');

  expect(stdout).toContain(`${active.id}\tactive\t1\t`);
  expect(stdout).toContain(`${disabled.id}\tdisabled\t0\t`);
});

test.each([
  ['revoke-devices'],
  ['disable'],
  ['reset-password'],
  ['delete', '--yes'],
])("teacher %s revokes that teacher's devices only", async (...command) => {
  const [teacher, colleague] = [
    await createSignedInTeacher(),
    await createSignedInTeacher(),
  ];
  await runCommand('teacher', ...command, teacher.email);

  expect(await getSessionErrorCode(teacher)).toBe('sessionRevoked');
  expect(await getSessionErrorCode(colleague)).toBeUndefined();
});

describe('a disabled teacher', () => {
  test('cannot sign in until enabled', async () => {
    const account = await server.addTeacher();
    await runCommand('teacher', 'disable', account.email);
    expect(await getSignInErrorCode(account)).toBe('accountDisabled');
    await runCommand('teacher', 'enable', account.email);
    expect(await getSignInErrorCode(account)).toBeUndefined();
  });

  test('is not revealed by a wrong password', async () => {
    const { email } = await server.addTeacher();
    await runCommand('teacher', 'disable', email);
    expect(
      await getSignInErrorCode({ email, password: 'wrong password' }),
    ).toBe('wrongCredentials');
  });

  test('gets no sign-in link', async () => {
    const { id, email } = await server.addTeacher();
    await runCommand('teacher', 'disable', email);
    await server.api.post('/auth/magic-link', { email });
    await expect
      .poll(
        () =>
          queryDatabase(
            server.databaseUrl,
            "select from graphile_worker.jobs where task_identifier = 'sendSignInMail'",
          ),
        { timeout: 20_000 },
      )
      .toEqual([]);

    expect(
      await queryDatabase(
        server.databaseUrl,
        'select from sign_in_links where teacher_id = $1',
        [id],
      ),
    ).toEqual([]);
  });
});

describe('teacher reset-password', () => {
  const resetPassword = ({ email }, password) =>
    runAdminCommand(
      server.environment,
      ['teacher', 'reset-password', email, '--password-stdin'],
      password,
    );

  test('replaces the password with a mailed link', async () => {
    const account = await server.addTeacher();
    await runCommand('teacher', 'reset-password', account.email);
    const { token } = parseSignInMail(
      await server.mail.waitForMessage(account.email),
    );

    expect(await getSignInErrorCode(account)).toBe('wrongCredentials');
    expect(
      (await server.api.post('/auth/magic-link/verify', { token })).status,
    ).toBe(200);
  });

  test('sets a piped password', async () => {
    const account = await server.addTeacher();
    await resetPassword(account, 'a new password\n');
    expect(
      await getSignInErrorCode({ ...account, password: 'a new password' }),
    ).toBeUndefined();
  });

  test('changes nothing for a short password', async () => {
    const teacher = await createSignedInTeacher();
    const expectedState = await readStoredState(server, teacher.id);

    expect((await resetPassword(teacher, 'short')).exitCode).toBe(1);
    expect(await readStoredState(server, teacher.id)).toEqual(expectedState);
  });
});

describe('teacher delete', () => {
  async function createTeacherWithRecords() {
    const teacher = await createSignedInTeacher();
    await createOneOfEach(teacher.client);
    await createUploadedEvidence(teacher.client, 'video', {
      file: createVideoBytes(),
    });
    return { ...teacher, state: await readStoredState(server, teacher.id) };
  }

  test('changes nothing without --yes', async () => {
    const { id, email, state } = await createTeacherWithRecords();
    expect((await runCommand('teacher', 'delete', email)).exitCode).toBe(2);
    expect(await readStoredState(server, id)).toEqual(state);
  });

  test('changes nothing with a mistyped MEDIA_DIR', async () => {
    const { id, email, state } = await createTeacherWithRecords();
    const environment = {
      ...server.environment,
      MEDIA_DIR: await createTemporaryPath('absent'),
    };

    expect(
      (
        await runAdminCommand(environment, [
          'teacher',
          'delete',
          email,
          '--yes',
        ])
      ).stderr,
    ).toMatch(/^error: MEDIA_DIR/);
    expect(await readStoredState(server, id)).toEqual(state);
  });

  test("leaves only the teacher's audit events, and a colleague unchanged", async () => {
    const [teacher, colleague] = [
      await createTeacherWithRecords(),
      await createTeacherWithRecords(),
    ];
    await runCommand('teacher', 'delete', teacher.email, '--yes');
    await queryDatabase(
      server.databaseUrl,
      'delete from audit_events where teacher_id = $1',
      [teacher.id],
    );

    expect(await readStoredState(server, teacher.id)).toEqual({
      rows: [],
      files: [],
    });
    expect(await readStoredState(server, colleague.id)).toEqual(
      colleague.state,
    );
  });
});

test('the log keeps sign-ins and actions by id after the teacher is deleted', async () => {
  const { id, email, client } = await createSignedInTeacher();
  const [device] = (await client.get('/account/devices')).body.items;
  await runCommand('teacher', 'revoke-devices', email);
  await runCommand('teacher', 'delete', email, '--yes');

  expect(
    (await readAuditLog(server.environment)).filter(
      event => event.teacherId === id,
    ),
  ).toEqual(
    [
      ['signedInByPassword', device.id],
      ['devicesRevoked', null],
      ['teacherDisabled', null],
      ['teacherDeleted', null],
    ].map(([action, subjectId]) => ({
      occurredAt: expect.any(String),
      action,
      teacherId: id,
      subjectId,
    })),
  );
});

describe('mail test', () => {
  const COMMAND = ['mail', 'test', 'operator@school.example'];

  test('delivers a mail', async () => {
    expect((await runCommand(...COMMAND)).exitCode).toBe(0);
    expect(
      (await server.mail.waitForMessage('operator@school.example')).subject,
    ).toBe('Noticebook test mail');
  });

  test.each([
    ['is not set', ''],
    [
      'expects TLS from a plain server',
      server.mail.smtpUrl.replace('smtp:', 'smtps:'),
    ],
  ])('names an SMTP_URL that %s', async (_, SMTP_URL) => {
    expect(
      await runAdminCommand({ ...server.environment, SMTP_URL }, COMMAND),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^error: .*SMTP_URL.*\n$/),
    });
  });
});
