import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { runAdminCommand } from '../support/admin';
import { createApiClient } from '../support/apiClient';
import { pullPages } from '../support/apiRecords';
import { startBundledServer } from '../support/bundledServer';
import { startWorkload } from '../support/crashWorkload';
import { holdTeacherLock } from '../support/database';
import { startLoadBalancer } from '../support/loadBalancer';
import { downloadBytes, uploadFiles } from '../support/mediaApi';
import { createVideoBytes, hashBytes, MEGABYTE } from '../support/mediaSamples';
import { createTestStorage } from '../support/server';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 2);
const FREE_PASSWORD_ATTEMPT_COUNT = 10;
const POLL_OPTIONS = { timeout: 25_000, interval: 20 };
const PASSWORD = 'correct horse battery';

let storage;
let servers = [];
let backendUrls;
let balancer;

beforeAll(async () => {
  storage = await createTestStorage();
  servers = await Promise.all([
    startBundledServer(storage.environment),
    startBundledServer(storage.environment),
  ]);
  backendUrls = await Promise.all(servers.map(server => server.getUrl()));
  balancer = await startLoadBalancer(backendUrls);
});

afterAll(async () => {
  await balancer?.close();
  await Promise.all(servers.map(server => server.stop())).finally(
    storage.remove,
  );
});

const signIn = (email, password) =>
  createApiClient(balancer.url).post('/auth/sign-in', { email, password });

async function createClient() {
  const email = `${randomUUID()}@school.example`;
  await runAdminCommand(
    storage.environment,
    ['teacher', 'add', email, '--name', 'Inés', '--password-stdin'],
    PASSWORD,
  );
  return createApiClient(balancer.url, (await signIn(email, PASSWORD)).body);
}

test('the sign-in limit counts the attempts on both servers', async () => {
  const { teacher } = await createClient();
  const responses = await Promise.all(
    Array.from({ length: 2 * FREE_PASSWORD_ATTEMPT_COUNT }, () =>
      signIn(teacher.email, 'wrong password'),
    ),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(
    FREE_PASSWORD_ATTEMPT_COUNT,
  );
});

test('an upload that one server started is completed by the other', async () => {
  const client = await createClient();
  const { id } = await client.create('/evidence', { kind: 'video' });
  const video = createVideoBytes(2 * MEGABYTE);
  const uploadId = randomUUID();
  for (const [index, url] of backendUrls.entries()) {
    const offset = index * MEGABYTE;
    const file = video.subarray(offset, offset + MEGABYTE);
    await uploadFiles(
      createApiClient(url, client),
      id,
      { file },
      { uploadId, offset, size: video.length },
    );
  }
  expect(hashBytes(await downloadBytes(client, id))).toBe(hashBytes(video));
});

test('announcements that both servers try to publish are published once', async () => {
  const client = await createClient();
  const { id: classId } = await client.create('/classes', { name: 'Art' });
  const publishAt = new Date(Date.now() + 2000).toISOString();
  // One more job than a server runs at once.
  const titles = ['Trip', 'Concert', 'Fair', 'Play'];
  await Promise.all(
    titles.map(title =>
      client.create('/announcements', {
        classId,
        title,
        body: 'Soon',
        status: 'scheduled',
        publishAt,
      }),
    ),
  );
  const lock = await holdTeacherLock(
    storage.environment.DATABASE_URL,
    client.teacher.id,
  );
  const { latestVersion } = (await client.get('/changes')).body;
  await vi
    .waitUntil(async () => (await lock.countWaiters()) >= titles.length, {
      ...POLL_OPTIONS,
      interval: 200,
    })
    .finally(lock.release);
  // An invalid write waits for the lock behind the jobs, and stores nothing.
  await client.post('/classes', {});

  const { body } = await client.get(`/changes?since=${latestVersion}`);
  expect(body.latestVersion).toBe(latestVersion + 1);
  expect(body.changes.map(({ record }) => record.status)).toEqual(
    titles.map(() => 'published'),
  );
});

describe(`after ${KILL_COUNT} kills of one server amid writes and uploads`, () => {
  let client;
  let acknowledged;

  /** The other server alone must acknowledge requests before `server` restarts. */
  async function killServer(server, waitForProgress) {
    backendUrls.splice(backendUrls.indexOf(await server.getUrl()), 1);
    await server.killAndRestart(waitForProgress);
    backendUrls.push(await server.getUrl());
  }

  beforeAll(
    async () => {
      client = await createClient();
      const { progress, finish } = startWorkload(
        { getUrl: () => balancer.url },
        client,
      );
      function waitForProgress() {
        const targetCount = progress.successCount + 20;
        return vi.waitUntil(
          () => progress.successCount >= targetCount,
          POLL_OPTIONS,
        );
      }
      try {
        // A kill may find its server idle.
        for (
          let index = 0;
          index < KILL_COUNT || progress.failureCount === 0;
          index += 1
        ) {
          await waitForProgress();
          await killServer(servers[index % servers.length], waitForProgress);
        }
      } finally {
        acknowledged = await finish();
      }
      if (process.env.KILL_COUNT)
        process.stdout.write(
          `${progress.failureCount} requests interrupted; ${acknowledged.writeCount} writes and ${Object.keys(acknowledged.fileHashes).length} files acknowledged\n`,
        );
    },
    (KILL_COUNT + 1) * POLL_OPTIONS.timeout,
  );

  test('the stored records are exactly the acknowledged ones', async () => {
    const changes = (await pullPages(client)).flatMap(page => page.changes);
    expect(
      Object.fromEntries(changes.map(({ id, record }) => [id, record])),
    ).toEqual(acknowledged.records);
  });

  test('every acknowledged file downloads unchanged', async () => {
    const fileHashes = {};
    for (const id of Object.keys(acknowledged.fileHashes))
      fileHashes[id] = hashBytes(await downloadBytes(client, id));
    expect(fileHashes).toEqual(acknowledged.fileHashes);
  });
});
