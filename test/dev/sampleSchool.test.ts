import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedSampleSchool } from '../../dev/sample/seedSampleSchool';
import { startTestServer } from '../support/server';

let server;
let client;

beforeAll(async () => {
  server = await startTestServer();
  client = await server.createClient();
  await seedSampleSchool({ apiUrl: server.url, token: client.token });
});
afterAll(() => server.stop());

async function listRecords(resource) {
  return (await client.get(`/${resource}?limit=200`)).body.items;
}

describe('the sample school', () => {
  it.each([
    ['classes', 'archived', [false, true]],
    ['announcements', 'status', ['draft', 'scheduled', 'published']],
    ['goals', 'status', ['active', 'met', 'closed']],
    ['grades', 'status', ['notSubmitted', 'submitted', 'graded']],
    ['filings', 'purpose', ['artifact', 'submission', 'goalTrial']],
    ['evidence', 'filed', [false, true]],
    ['evidence', 'kind', ['photo', 'audio', 'text']],
    ['evidence', 'uploadState', ['uploaded']],
  ])('has %s whose %s covers %j', async (resource, field, expectedValues) => {
    const values = (await listRecords(resource)).map(record => record[field]);
    expect(new Set(values)).toEqual(new Set(expectedValues));
  });

  it('has a thumbnail for every photo', async () => {
    const photos = (await listRecords('evidence')).filter(
      ({ kind }) => kind === 'photo',
    );
    for (const { id } of photos) {
      const response = await client.fetch(`/evidence/${id}/thumbnail`);
      expect((await response.blob()).type).toBe('image/jpeg');
    }
  });

  it('has no evidence from the future', async () => {
    const now = new Date().toISOString();
    expect(
      (await listRecords('evidence')).filter(
        ({ capturedAt }) => capturedAt > now,
      ),
    ).toEqual([]);
  });

  it('is not created twice', async () => {
    const classes = await listRecords('classes');
    await seedSampleSchool({ apiUrl: server.url, token: client.token });
    expect(await listRecords('classes')).toEqual(classes);
  });
});
