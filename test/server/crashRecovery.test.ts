import { setTimeout as delay } from 'node:timers/promises';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createDirectoryMediaStore } from '../../server/src/media/store/directoryMediaStore';
import { purgeMedia } from '../../server/src/media/mediaCleanup';
import { createApiClient } from '../support/apiClient';
import { pullPages } from '../support/apiRecords';
import { startBundledServer } from '../support/bundledServer';
import { startWorkload } from '../support/crashWorkload';
import { holdTeacherLock, queryDatabase } from '../support/database';
import {
  buildMultipartEnvelope,
  transferBytes,
} from '../support/httpTransfers';
import { downloadBytes } from '../support/mediaApi';
import { createVideoBytes, hashBytes, MEGABYTE } from '../support/mediaSamples';
import { createRandom } from '../support/randomCommands';
import { createTestStorage, startTestServer } from '../support/server';
import { listFiles } from '../support/storedState';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const DISCONNECT_COUNT = Number(process.env.DISCONNECT_COUNT ?? 10);
const POOL_SIZE = 10;
const FAULT_TIMEOUT_MS = 25_000;
const POLL_OPTIONS = { timeout: FAULT_TIMEOUT_MS, interval: 10 };
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

/** A server process that is alone on its database, and the session of one teacher. */
function setUpServerProcess() {
  const fixture = {
    /** Runs `action` with a second, in-process server on the same storage. */
    async runWithTestServer(action) {
      const server = await startTestServer({
        environment: fixture.environment,
      });
      return action(server).finally(server.stop);
    },
    getClient: async () =>
      createApiClient(await fixture.server.getUrl(), fixture.session),
  };
  let storage;
  beforeAll(async () => {
    storage = await createTestStorage();
    fixture.environment = storage.environment;
    const { token, teacher } = await fixture.runWithTestServer(server =>
      server.createClient(),
    );
    fixture.session = { token, teacher };
    fixture.server = await startBundledServer(storage.environment);
    fixture.server.logAudit.addPrivateValues(fixture.session);
  });
  afterAll(async () => {
    try {
      await fixture.server?.stop();
    } finally {
      await storage.remove();
    }
  });
  return fixture;
}

function terminateConnections({ environment }) {
  return queryDatabase(
    environment.DATABASE_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'noticebook'`,
  );
}

describe.each([
  [KILL_COUNT, 'kills', fixture => fixture.server.killAndRestart()],
  [DISCONNECT_COUNT, 'database disconnections', terminateConnections],
])(
  'after %i %s amid writes and uploads',
  (faultCount, faultName, injectFault) => {
    const fixture = setUpServerProcess();
    let acknowledged;
    let client;

    beforeAll(
      async () => {
        const random = createRandom(1);
        const { progress, finish } = startWorkload(
          fixture.server,
          fixture.session,
        );
        try {
          for (let index = 0; index < faultCount; index += 1) {
            const targetCount =
              progress.successCount + 5 + random.nextInteger(20);
            await vi.waitUntil(
              () => progress.successCount >= targetCount,
              POLL_OPTIONS,
            );
            await delay(random.nextInteger(20));
            await injectFault(fixture);
          }
        } finally {
          acknowledged = await finish();
        }
        expect(progress.failureCount, 'interrupted requests').toBeGreaterThan(
          0,
        );
        client = await fixture.getClient();
        if (process.env.KILL_COUNT) {
          const { writeCount, partCount, fileHashes } = acknowledged;
          const fileCount = Object.keys(fileHashes).length;
          process.stdout.write(
            `${faultCount} ${faultName}: ${progress.failureCount} requests interrupted; ${writeCount} writes, ${fileCount} files and ${partCount} parts acknowledged\n`,
          );
        }
      },
      (faultCount + 1) * FAULT_TIMEOUT_MS,
    );

    test('the stored records are exactly the acknowledged ones', async () => {
      const changes = (await pullPages(client)).flatMap(page => page.changes);

      expect(
        Object.fromEntries(changes.map(({ id, record }) => [id, record])),
      ).toEqual(acknowledged.records);
    });

    test('each write raised the version once', async () => {
      const { body } = await client.get('/changes');

      expect(body.latestVersion).toBe(acknowledged.writeCount);
    });

    test('every acknowledged file downloads unchanged', async () => {
      const fileHashes = {};
      for (const id of Object.keys(acknowledged.fileHashes))
        fileHashes[id] = hashBytes(await downloadBytes(client, id));

      expect(fileHashes).toEqual(acknowledged.fileHashes);
    });

    test('the pool has leaked no connection', async () => {
      const lock = await holdTeacherLock(
        fixture.environment.DATABASE_URL,
        client.teacher.id,
      );
      // An invalid write also waits for the lock, and stores nothing.
      const requests = Array.from({ length: POOL_SIZE }, () =>
        client.post('/classes', {}),
      );
      onTestFinished(() => Promise.all([lock.release(), ...requests]));

      await expect.poll(lock.countWaiters, { timeout: 5000 }).toBe(POOL_SIZE);
    });

    test('the server still runs jobs', async () => {
      const databaseUrl = fixture.environment.DATABASE_URL;
      const [{ id }] = await queryDatabase(
        databaseUrl,
        "select id from graphile_worker.add_job('purgeExpiredRows')",
      );

      await expect
        .poll(
          () =>
            queryDatabase(
              databaseUrl,
              'select id from graphile_worker.jobs where id = $1',
              [id],
            ),
          { timeout: FAULT_TIMEOUT_MS, interval: 200 },
        )
        .toEqual([]);
    });

    test('the purge leaves only the acknowledged files', async () => {
      const mediaDirectory = fixture.environment.MEDIA_DIR;
      const store = createDirectoryMediaStore(mediaDirectory);
      const expectedFiles = Object.values(acknowledged.records)
        .flatMap(record => record.remotePath ?? [])
        .sort();
      expect(await listFiles(mediaDirectory)).not.toEqual(expectedFiles);

      await fixture.runWithTestServer(({ app: { database, workspaces } }) =>
        purgeMedia(
          { store, database, workspaces },
          new Date(Date.now() + EIGHT_DAYS_MS),
        ),
      );

      expect(await listFiles(mediaDirectory)).toEqual(expectedFiles);
    });
  },
);

describe('SIGTERM', () => {
  const fixture = setUpServerProcess();

  test('lets a half-sent upload finish before the process exits', async () => {
    const client = await fixture.getClient();
    const { id } = await client.create('/evidence', { kind: 'video' });
    const bytes = createVideoBytes(2 * MEGABYTE);
    const { contentType, opening, closing } = buildMultipartEnvelope('file');
    let exitCode;
    async function* generateBlocks() {
      yield opening;
      yield bytes.subarray(0, MEGABYTE);
      await vi.waitUntil(
        async () => (await listFiles(fixture.environment.MEDIA_DIR)).length > 0,
        POLL_OPTIONS,
      );
      exitCode = fixture.server.sendSignal('SIGTERM');
      // A server that does not drain exits during this pause.
      await delay(500);
      yield bytes.subarray(MEGABYTE);
      yield closing;
    }

    const { status } = await transferBytes(
      `${await fixture.server.getUrl()}/evidence/${id}/upload`,
      {
        method: 'POST',
        headers: {
          authorization: `Bearer ${client.token}`,
          'content-type': contentType,
        },
        blocks: generateBlocks(),
      },
    );

    expect([status, await exitCode]).toEqual([200, 0]);
    const storedBytes = await fixture.runWithTestServer(({ url }) =>
      downloadBytes(createApiClient(url, fixture.session), id),
    );
    expect(hashBytes(storedBytes)).toBe(hashBytes(bytes));
  });
});
