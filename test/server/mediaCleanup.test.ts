import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { beforeEach, expect, test } from 'vitest';
import { purgeMedia } from '../../server/src/media/mediaCleanup';
import { openMediaStore } from '../../server/src/media/store/openMediaStore';
import { createUploadedEvidence, uploadFiles } from '../support/mediaApi';
import {
  createPhotoBytes,
  createVideoBytes,
  MEGABYTE,
} from '../support/mediaSamples';
import { setUpMediaFixture } from './mediaFixture';

const DAY_MS = 24 * 60 * 60 * 1000;
const fixture = setUpMediaFixture();
const { listStoredFiles } = fixture;
const photo = await createPhotoBytes();
let store;

beforeEach(async () => {
  store = await openMediaStore(fixture.server.app.settings);
});

function uploadPhoto() {
  return createUploadedEvidence(fixture.client, 'photo', {
    file: photo,
    thumbnail: photo,
  });
}

async function uploadFirstPart() {
  const id = await fixture.createEvidenceId('video');
  const query = { uploadId: randomUUID(), offset: 0, size: 2 * MEGABYTE };
  await uploadFiles(
    fixture.client,
    id,
    { file: createVideoBytes(MEGABYTE) },
    query,
  );
  return id;
}

async function writeObject(key) {
  await (await store.stage(Readable.from([photo]))).commit(key);
}

function purgeAfterDays(dayCount) {
  const { database, workspaces } = fixture.server.app;
  return purgeMedia(
    { store, database, workspaces },
    new Date(Date.now() + dayCount * DAY_MS),
  );
}

test('deleting evidence removes its file and thumbnail, and no others', async () => {
  await uploadPhoto();
  const keptFiles = await listStoredFiles();
  const { id } = await uploadPhoto();
  await fixture.client.delete(`/evidence/${id}`, { permanent: true });
  expect(await listStoredFiles()).toEqual(keptFiles);
});

test('deleting evidence removes its parts', async () => {
  await fixture.client.delete(`/evidence/${await uploadFirstPart()}`, {
    permanent: true,
  });
  expect(await listStoredFiles()).toEqual([]);
});

test('deleting a student removes the files that were filed only to them', async () => {
  const student = await fixture.client.create('/students', {
    firstName: 'Ada',
    lastName: 'Obi',
  });
  const evidence = await uploadPhoto();
  await fixture.client.create('/filings', {
    evidenceId: evidence.id,
    studentId: student.id,
    purpose: 'artifact',
  });
  await fixture.client.delete(`/students/${student.id}`);
  expect(await listStoredFiles()).toEqual([]);
});

test.each([
  ['abandoned parts', uploadFirstPart],
  ['a staged file', () => store.stage(Readable.from([photo]))],
  [
    'a file without a record',
    () =>
      writeObject(`${fixture.client.teacher.id}/${randomUUID()}/thumbnail.jpg`),
  ],
  [
    'a file that its record does not name',
    ({ id }) => writeObject(`${fixture.client.teacher.id}/${id}/other.jpg`),
  ],
])('the purge removes %s after seven days', async (_name, createLeftover) => {
  const evidence = await uploadPhoto();
  const usedFiles = await listStoredFiles();
  await createLeftover(evidence);
  await purgeAfterDays(6);
  expect(await listStoredFiles()).toHaveLength(usedFiles.length + 1);
  await purgeAfterDays(8);
  expect(await listStoredFiles()).toEqual(usedFiles);
});

test('the purge keeps the files of a teacher that the database does not know', async () => {
  const key = `${randomUUID()}/${randomUUID()}/thumbnail.jpg`;
  await writeObject(key);
  await purgeAfterDays(8);
  expect(await store.getSize(key)).toBe(photo.length);
});
