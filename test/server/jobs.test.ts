import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createServer } from '@noticebook/server';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { probePort } from '../../dev/launcher/ports';
import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { createSignInLink } from '../../server/src/auth/signInLinks';
import { enqueueJob } from '../../server/src/jobs/jobQueue';
import { holdTeacherLock, queryDatabase } from '../support/database';
import { startTestServer } from '../support/server';
import { parseSignInMail } from '../support/signInMail';

const POLL_OPTIONS = { timeout: 20_000, interval: 200 };

const sharedServer = await startTestServer();
afterAll(() => sharedServer.stop());

async function startOwnServer(smtpPort?) {
  const server = await startTestServer({
    environment: smtpPort && {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'noticebook@school.example',
    },
  });
  onTestFinished(() => server.stop());
  return server;
}

async function startSecondInstance({ app }) {
  const secondApp = await createServer({
    settings: { ...app.settings, logLevel: 'silent' },
  });
  onTestFinished(() => secondApp.close());
}

const getFutureInstant = delayMs =>
  new Date(Date.now() + delayMs).toISOString();

async function scheduleAnnouncement(server, delayMs = 1500) {
  const client = await server.createClient();
  const schoolClass = await client.create('/classes', { name: 'Art' });
  const announcement = await client.create('/announcements', {
    classId: schoolClass.id,
    title: 'Trip',
    body: 'Bring a coat',
    publishAt: getFutureInstant(delayMs),
  });
  async function getStatus() {
    const [{ status }] = await queryDatabase(
      server.databaseUrl,
      'select status from announcements where id = $1',
      [announcement.id],
    );
    return status;
  }
  return { client, announcement, getStatus };
}

describe('a scheduled announcement', () => {
  test('is published in one version when two servers run', async () => {
    await startSecondInstance(sharedServer);
    const { client, announcement, getStatus } =
      await scheduleAnnouncement(sharedServer);
    await expect.poll(getStatus, POLL_OPTIONS).toBe('published');
    expect((await client.get('/changes?since=2')).body).toMatchObject({
      latestVersion: 3,
      changes: [{ record: { ...announcement, status: 'published' } }],
    });
  });

  test('has one job, which follows an edit of its time', async () => {
    const { client, announcement } = await scheduleAnnouncement(
      sharedServer,
      3_600_000,
    );
    const publishAt = getFutureInstant(7_200_000);
    await client.patch(`/announcements/${announcement.id}`, { publishAt });
    expect(
      await queryDatabase(
        sharedServer.databaseUrl,
        'select run_at from graphile_worker.jobs where key like $1',
        [`%${announcement.id}`],
      ),
    ).toEqual([{ run_at: new Date(publishAt) }]);
  });

  test('is published at start if it fell due during downtime and its job was lost', async () => {
    const server = await startOwnServer();
    const { getStatus } = await scheduleAnnouncement(server);
    await server.app.close();
    await queryDatabase(
      server.databaseUrl,
      'select graphile_worker.remove_job(key) from graphile_worker.jobs',
    );
    await sleep(1500);
    await startSecondInstance(server);
    await expect.poll(getStatus, POLL_OPTIONS).toBe('published');
  });

  test('is published before a closing server exits, once its job has started', async () => {
    const server = await startOwnServer();
    const { client, getStatus } = await scheduleAnnouncement(server);
    const lock = await holdTeacherLock(server.databaseUrl, client.teacher.id);
    await expect.poll(lock.countWaiters, POLL_OPTIONS).toBeGreaterThan(0);
    const closing = server.app.close();
    await lock.release();
    await closing;
    expect(await getStatus()).toBe('published');
  });

  test('is published after the database connections were cut during its job', async () => {
    const { databaseUrl } = sharedServer;
    const { client, getStatus } = await scheduleAnnouncement(sharedServer);
    const lock = await holdTeacherLock(databaseUrl, client.teacher.id);
    await expect.poll(lock.countWaiters, POLL_OPTIONS).toBeGreaterThan(0);
    await queryDatabase(
      databaseUrl,
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'noticebook'",
    );
    await lock.release();
    await expect.poll(getStatus, POLL_OPTIONS).toBe('published');
  });

  test('is published while the mail server stalls', async () => {
    const sockets = [];
    const stalledServer = createTcpServer(socket => sockets.push(socket));
    await once(stalledServer.listen(0, '127.0.0.1'), 'listening');
    const server = await startOwnServer(stalledServer.address().port);
    onTestFinished(() => {
      stalledServer.close();
      sockets.forEach(socket => socket.destroy());
    });
    for (let index = 0; index < 4; index++)
      await server.api.post('/auth/magic-link', await server.addTeacher());

    const { getStatus } = await scheduleAnnouncement(server);
    await expect.poll(getStatus, POLL_OPTIONS).toBe('published');
    expect(server.logLines.join('')).not.toContain('job failed');
  });
});

test('a link requested while the mail server is down arrives when it is back', async () => {
  const smtpPort = await probePort(0);
  const server = await startOwnServer(smtpPort);
  const { email } = await server.addTeacher();
  expect((await server.api.post('/auth/magic-link', { email })).status).toBe(
    202,
  );
  await expect
    .poll(() => server.logLines.join(''), POLL_OPTIONS)
    .toContain('job failed');

  const mail = await startMailCatcher({ smtpPort });
  onTestFinished(() => mail.close());
  const { token } = parseSignInMail(await mail.waitForMessage(email));
  expect(
    (await server.api.post('/auth/magic-link/verify', { token })).status,
  ).toBe(200);
  expect(server.logLines.join('')).not.toContain(email);
});

test('a server without SMTP_URL offers no link', async () => {
  const { api } = sharedServer;
  expect((await api.get('/auth/options')).body.magicLink).toBe(false);
  expect(
    (await api.post('/auth/magic-link', { email: 'ines@school.example' })).body
      .error.code,
  ).toBe('mailUnavailable');
});

test('purging removes expired rows, and keeps valid and revoked sessions', async () => {
  const server = await startOwnServer();
  const { database } = server.app;
  const { teacher } = await server.createClient();
  const revokedClient = await server.createClient();
  await revokedClient.post('/auth/sign-out');
  await createSignInLink(database, teacher, server.url);
  await server.api.post('/auth/sign-in', {
    email: teacher.email,
    password: 'wrong',
  });
  await queryDatabase(
    server.databaseUrl,
    `update sessions set last_used_at = now() - interval '31 days';
     update sign_in_links set created_at = now() - interval '16 minutes';
     update sign_in_attempts set attempted_at = now() - interval '61 minutes'`,
  );
  const validClient = await server.createClient();

  await enqueueJob(database, 'purgeExpiredRows', {});

  const selectRows = table => database.selectFrom(table).selectAll().execute();
  await expect
    .poll(() => selectRows('sign_in_attempts'), POLL_OPTIONS)
    .toEqual([]);
  expect(await selectRows('sign_in_links')).toEqual([]);
  expect(
    (await selectRows('sessions')).map(row => row.teacher_id).sort(),
  ).toEqual([revokedClient.teacher.id, validClient.teacher.id].sort());
});
