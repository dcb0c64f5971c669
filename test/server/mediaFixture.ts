import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from '../support/server';

/** Starts a server for the test file, and signs in a new teacher for each test. */
export function setUpMediaFixture() {
  const fixture = {
    server: undefined,
    client: undefined,
    createEvidenceId: async kind =>
      (await fixture.client.create('/evidence', { kind })).id,

    /** The current teacher's files and all staged files, relative to `MEDIA_DIR`. */
    async listStoredFiles() {
      const { mediaDirectory } = fixture.server;
      const entries = await readdir(mediaDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter(entry => entry.isFile())
        .map(entry =>
          path.relative(
            mediaDirectory,
            path.join(entry.parentPath, entry.name),
          ),
        )
        .filter(
          key =>
            key.startsWith(fixture.client.teacher.id) ||
            key.startsWith('staging'),
        )
        .sort();
    },

    /** Another server on the same database and media directory. */
    startSecondServer: () =>
      startTestServer({
        environment: {
          DATABASE_URL: fixture.server.databaseUrl,
          MEDIA_DIR: fixture.server.mediaDirectory,
        },
      }),
  };
  beforeAll(async () => {
    fixture.server = await startTestServer();
  });
  beforeEach(async () => {
    fixture.client = await fixture.server.createClient();
  });
  afterAll(() => fixture.server.stop());
  return fixture;
}
