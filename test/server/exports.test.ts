import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { getResourcePath, RESOURCES } from '@noticebook/domain';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import {
  createFiledNote,
  createSitting,
  seedFilingRecords,
} from '../support/filingRecords';
import { createUploadedEvidence } from '../support/mediaApi';
import { createPhotoBytes, createVideoBytes } from '../support/mediaSamples';
import { RATINGS_WORTH_5 } from '../support/memoryWorkspace';
import { startTestServer } from '../support/server';
import { joinZipText, readZip } from '../support/zipFiles';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

const photoBytes = await createPhotoBytes();
const videoBytes = createVideoBytes();
const account = await server.addTeacher();
const api = await server.signIn(account);
const { ada, ben, beanDiary, countingGoal } = await seedFilingRecords(api);
const photo = await createUploadedEvidence(api, 'photo', { file: photoBytes });
const sharedVideo = await createUploadedEvidence(api, 'video', {
  file: videoBytes,
});
await api.create('/filings', {
  items: [
    { evidenceId: photo.id, studentId: ada.id, caption: 'A tall tower' },
    { evidenceId: sharedVideo.id, studentId: ada.id },
    {
      evidenceId: sharedVideo.id,
      studentId: ben.id,
      caption: 'Needed reminders',
    },
  ],
});
await api.patch(`/students/${ada.id}`, { notes: 'Tires after lunch' });
await api.put(`/activities/${beanDiary.id}/grades/${ada.id}`, {
  ratings: RATINGS_WORTH_5,
  feedback: 'Careful measuring',
});
await api.create('/evidence', { kind: 'text', text: 'An unfiled thought' });
await createFiledNote(api, 'Argued with Ben', [ada]);
await createFiledNote(api, 'Read aloud', [ada], {
  capturedAt: '2026-03-03T23:30:00Z',
});
await createSitting(api, countingGoal, [true, false], {
  promptLevel: 'gesture',
});

const studentPath = `/students/${ada.id}/export`;

async function downloadZipBytes(client, url) {
  const response = await client.fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

async function downloadZip(client, url) {
  return readZip(await downloadZipBytes(client, url));
}

function listLinkTargets(files) {
  return Object.keys(files)
    .filter(name => name.endsWith('.html'))
    .flatMap(name =>
      Array.from(
        String(files[name]).matchAll(/(?:src|href)="(.*?)"/g),
        ([, target]) => path.posix.join(name, '..', target),
      ),
    );
}

describe("a student's ZIP", () => {
  test('has a readable index', async () => {
    const index = String((await downloadZip(api, studentPath))['index.html']);
    for (const text of [
      'Ada Okafor',
      'Count to twenty',
      '1 / 2',
      'Gesture',
      '5 / 6',
      'Extending',
      'Careful measuring',
      'A tall tower',
    ])
      expect(index).toContain(text);
  });

  test('stores media unchanged and uncompressed', async () => {
    expect(
      (await downloadZipBytes(api, studentPath)).includes(photoBytes),
    ).toBe(true);
  });

  test.each([
    ['includeSharedEvidence', sharedVideo.id],
    ['includeMentions', 'Argued with Ben'],
    ['includeNotes', 'Tires after lunch'],
  ])('holds what %s controls only when it is set', async (option, text) => {
    expect(joinZipText(await downloadZip(api, studentPath))).not.toContain(
      text,
    );
    expect(
      joinZipText(await downloadZip(api, `${studentPath}?${option}=true`)),
    ).toContain(text);
  });

  test("holds no other student's records, even with every option", async () => {
    const text = joinZipText(
      await downloadZip(
        api,
        `${studentPath}?includeSharedEvidence=true&includeMentions=true&includeNotes=true`,
      ),
    );
    for (const privateText of [
      ben.id,
      'Hill',
      'Needed reminders',
      'Take turns',
      'An unfiled thought',
    ])
      expect(text).not.toContain(privateText);
  });

  test("omits a photo after a restricted classmate's filing is deleted", async () => {
    const client = await server.createClient();
    const [student, classmate] = await Promise.all(
      ['Ada', 'Ben'].map(firstName =>
        client.create('/students', { firstName }),
      ),
    );
    const { id: evidenceId } = await client.create('/evidence', {
      kind: 'photo',
    });
    await client.create('/filings', { evidenceId, studentId: student.id });
    const filing = await client.create('/filings', {
      evidenceId,
      studentId: classmate.id,
    });
    await client.patch(`/students/${classmate.id}`, { noPhotos: true });
    await client.delete(`/filings/${filing.id}`);

    expect(
      joinZipText(await downloadZip(client, `/students/${student.id}/export`)),
    ).not.toContain(evidenceId);
  });

  test('uses the requested language and time zone', async () => {
    const files = await downloadZip(
      api,
      `${studentPath}?language=es&timeZone=Europe/Madrid`,
    );
    expect(String(files['index.html'])).toContain('Observación · 4 mar 2026');
  });

  test.each([
    ['GB', '4 Mar 2026'],
    ['US', 'Mar 4, 2026'],
  ])('formats dates for the region %s', async (region, expected) => {
    const files = await downloadZip(
      api,
      `${studentPath}?region=${region}&timeZone=Europe/Madrid`,
    );
    expect(String(files['index.html'])).toContain(`Observation · ${expected}`);
  });
});

describe("a workspace's ZIP", () => {
  test('holds every record', async () => {
    const files = await downloadZip(api, '/export');
    for (const resource of RESOURCES)
      expect(
        (await api.get(getResourcePath(resource))).body.items,
      ).toMatchObject(JSON.parse(files[`records/${resource}.json`]));
  });

  test('links every page and media file, and nothing else', async () => {
    const files = await downloadZip(api, '/export');
    const linkedNames = Object.keys(files).filter(
      name => !/^(records|index)/.test(name),
    );
    expect(linkedNames).toHaveLength(6);
    expect(new Set(listLinkTargets(files))).toEqual(new Set(linkedNames));
  });

  test("holds nothing of another teacher's", async () => {
    const files = await downloadZip(await server.createClient(), '/export');
    expect(joinZipText(files)).not.toMatch(
      /Okafor|Science|unfiled thought|media\//,
    );
  });

  test('holds records beyond the first page', async () => {
    const client = await server.createClient();
    const ids = Array.from({ length: 91 }, () => randomUUID());
    await client.create('/classes', {
      name: 'Choir',
      newStudents: ids.map(id => ({ id, firstName: 'Singer' })),
    });
    for (let index = 0; index < 11; index++)
      await createFiledNote(
        client,
        'Sang in tune',
        ids.map(id => ({ id })),
      );
    expect(
      JSON.parse(
        (await downloadZip(client, '/export'))['records/filings.json'],
      ),
    ).toHaveLength(1001);
  });

  test('lists a file that the store has lost', async () => {
    const client = await server.createClient();
    const { id, remotePath } = await createUploadedEvidence(client, 'photo', {
      file: photoBytes,
    });
    await rm(path.join(server.mediaDirectory, remotePath));
    expect(
      String((await downloadZip(client, '/export'))['missing-files.txt']),
    ).toContain(id);
  });

  test('says that a file was not uploaded', async () => {
    const client = await server.createClient();
    await client.create('/evidence', { kind: 'photo' });
    expect(
      String((await downloadZip(client, '/export'))['inbox.html']),
    ).toContain('This file had not reached the server.');
  });
});

describe('a signed URL', () => {
  const getSignedUrl = async (client = api) =>
    (await client.get(`${studentPath}-url?timeZone=Etc/GMT%2B3`)).body;

  async function expectInvalidSignature(url) {
    expect(await server.api.get(url)).toMatchObject({
      status: 401,
      body: { error: { code: 'invalidSignature' } },
    });
  }

  test('needs no token', async () => {
    const files = await downloadZip(server.api, (await getSignedUrl()).path);
    expect(String(files['index.html'])).toContain('Ada Okafor');
  });

  test('comes with the size of the included media', async () => {
    expect((await getSignedUrl()).sizeBytes).toBe(photoBytes.length);
    expect((await api.get('/export-url')).body.sizeBytes).toBe(
      photoBytes.length + videoBytes.length,
    );
  });

  test.each([
    ['another option', 'includeNotes=false', 'includeNotes=true'],
    ['another student', ada.id, ben.id],
    ['the workspace', studentPath, '/export'],
    ['a media file', studentPath, `/evidence/${sharedVideo.id}/media`],
  ])('is refused for %s', async (_name, original, replacement) => {
    await expectInvalidSignature(
      (await getSignedUrl()).path.replace(original, replacement),
    );
  });

  test('expires', async () => {
    const signedUrl = await getSignedUrl();
    vi.useFakeTimers({
      toFake: ['Date'],
      now: Date.now() + signedUrl.expiresInSec * 1000,
    });
    await expectInvalidSignature(signedUrl.path);
  });

  test('ends at sign-out', async () => {
    const client = await server.signIn(account);
    const signedUrl = await getSignedUrl(client);
    await client.post('/auth/sign-out', {});
    await expectInvalidSignature(signedUrl.path);
  });
});
