import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from '../support/server';
import { listStoredKeys } from '../support/storedState';

/** Starts a server for the test file, and signs in a new teacher for each test. */
export function setUpMediaFixture() {
  const fixture = {
    server: undefined,
    client: undefined,
    createEvidenceId: async kind =>
      (await fixture.client.create('/evidence', { kind })).id,

    /** The keys of the current teacher's files and of all staged files. */
    async listStoredFiles() {
      return (await listStoredKeys(fixture.server.environment)).filter(
        key =>
          key.startsWith(fixture.client.teacher.id) ||
          key.startsWith('staging'),
      );
    },

    /** Another server on the same database and media store. */
    startSecondServer: () =>
      startTestServer({ environment: fixture.server.environment }),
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
