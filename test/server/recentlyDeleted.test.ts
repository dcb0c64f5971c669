import { afterAll, beforeEach, expect, test } from 'vitest';
import { enqueueJob } from '../../server/src/jobs/jobQueue';
import { createDirectoryMediaStore } from '../../server/src/media/store/directoryMediaStore';
import { purgeMedia } from '../../server/src/media/mediaCleanup';
import { queryDatabase } from '../support/database';
import { createUploadedEvidence, downloadBytes } from '../support/mediaApi';
import { createPhotoBytes } from '../support/mediaSamples';
import { startTestServer } from '../support/server';
import { listFiles } from '../support/storedState';

const DAY_MS = 86_400_000;

const server = await startTestServer();
afterAll(() => server.stop());

const photo = await createPhotoBytes();
let client;

beforeEach(async () => {
  client = await server.createClient();
});

async function createDeletedPhoto(ageInDays = 0) {
  const { id } = await createUploadedEvidence(client, 'photo', {
    file: photo,
    thumbnail: photo,
  });
  await client.delete(`/evidence/${id}`);
  await queryDatabase(
    server.databaseUrl,
    'update deleted_evidence set deleted_at = $1 where id = $2',
    [new Date(Date.now() - ageInDays * DAY_MS), id],
  );
  return id;
}

async function countFiles(evidenceId) {
  return (await listFiles(server.mediaDirectory)).filter(file =>
    file.includes(evidenceId),
  ).length;
}

test.each(['', '/media', '/thumbnail', '/media-url'])(
  'deleted evidence%s is served only as deleted',
  async suffix => {
    const id = await createDeletedPhoto();

    expect(
      (await client.fetch(`/evidence/${id}${suffix}`, { method: 'HEAD' }))
        .status,
    ).toBe(404);
    expect(
      (
        await client.fetch(`/deleted-evidence/${id}${suffix}`, {
          method: 'HEAD',
        })
      ).status,
    ).toBe(200);
  },
);

test('restored evidence has its file, even after the purge of unused media', async () => {
  const id = await createDeletedPhoto();
  const { database, workspaces } = server.app;
  const store = createDirectoryMediaStore(server.mediaDirectory);
  await purgeMedia(
    { store, database, workspaces },
    new Date(Date.now() + 29 * DAY_MS),
  );
  await client.create(`/deleted-evidence/${id}/restore`, {});

  expect(await downloadBytes(client, id)).toEqual(photo);
});

test('a purge removes the files before it answers', async () => {
  const id = await createDeletedPhoto();
  await client.delete('/deleted-evidence', { evidenceIds: [id] });

  expect(await countFiles(id)).toBe(0);
});

test('the job purges only what is older than 30 days, with its files', async () => {
  const expiredId = await createDeletedPhoto(31);
  const recentId = await createDeletedPhoto(29);
  await enqueueJob(server.app.database, 'enqueueDeletionPurges', {});

  await expect.poll(() => countFiles(expiredId), { timeout: 20_000 }).toBe(0);
  expect((await client.get('/deleted-evidence')).body.items).toMatchObject([
    { id: recentId },
  ]);
  expect(await countFiles(recentId)).toBe(2);
});
