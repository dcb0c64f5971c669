import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addTeacher, createServer, parseSettings } from '@noticebook/server';
import { createDatabase, dropDatabase } from '../../dev/server/database';
import { createApiClient } from './apiClient';
import { auditRequests, createLogAudit } from './logAudit';
import { createBucketPrefix, removeBucketPrefix } from './objectStore';

/** Creates an empty database and media store, and returns the settings that name them. */
export async function createTestStorage() {
  const databaseName = `noticebook_test_${randomBytes(8).toString('hex')}`;
  const environment = {
    DATABASE_URL: await createDatabase(databaseName),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'noticebook-media-')),
    ...(await createBucketPrefix(databaseName)),
  };
  return {
    environment,
    async remove() {
      await dropDatabase(databaseName);
      await removeBucketPrefix(environment);
      await rm(environment.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

/**
 * Starts the real server on a loopback port, with storage of its own that `stop` removes.
 * `stop` throws if the server logged an account's details or any text from a request.
 */
export async function startTestServer({ environment, ...serverOptions } = {}) {
  const storage = await createTestStorage();
  const settings = parseSettings({
    ...storage.environment,
    PORT: '0',
    ...environment,
  });
  const logLines = [];
  const logAudit = createLogAudit();
  const app = await createServer({
    settings,
    logStream: {
      write(line) {
        logLines.push(line);
        logAudit.addLogLine(line);
      },
    },
    ...serverOptions,
  }).catch(async error => {
    await storage.remove();
    throw error;
  });
  auditRequests(app, logAudit);
  const url = await app.listen({ host: settings.host, port: settings.port });

  async function addTestTeacher({
    email = `${randomUUID()}@school.example`,
    displayName = 'Test Teacher',
    password = 'correct horse battery',
  } = {}) {
    logAudit.addPrivateValues([email, displayName, password]);
    return {
      ...(await addTeacher(app.database, { email, displayName, password })),
      password,
    };
  }

  async function signIn({ email, password }) {
    const { status, body } = await createApiClient(url).post('/auth/sign-in', {
      email,
      password,
    });
    if (status !== 200)
      throw new Error(`POST /auth/sign-in answered ${status}`);
    return createApiClient(url, body);
  }

  return {
    url,
    app,
    /** The variables with which another process uses the same storage. */
    environment: { ...storage.environment, ...environment },
    databaseUrl: settings.databaseUrl,
    mediaDirectory: settings.mediaDirectory,
    logLines,
    api: createApiClient(url),
    addTeacher: addTestTeacher,
    signIn,
    createClient: async () => signIn(await addTestTeacher()),
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await storage.remove();
      logAudit.assertNoLeak();
    },
  };
}
