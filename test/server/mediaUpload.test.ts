import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { LIMITS } from '@noticebook/domain';
import { describe, expect, test, vi } from 'vitest';
import {
  buildMultipartEnvelope,
  transferBytes,
} from '../support/httpTransfers';
import { downloadBytes, uploadFiles } from '../support/mediaApi';
import {
  createAudioBytes,
  createPhotoBytes,
  createVideoBytes,
  hashBytes,
  MEGABYTE,
  padBytes,
} from '../support/mediaSamples';
import { IS_OBJECT_STORE } from '../support/objectStore';
import { setUpMediaFixture } from './mediaFixture';

const fixture = setUpMediaFixture();
const { createEvidenceId, listStoredFiles } = fixture;
const photo = await createPhotoBytes();
const otherPhoto = await createPhotoBytes({ width: 300 });

/** Sends a video without the closing boundary, and resolves once the server is staging it. */
async function startUpload(evidenceId) {
  const { contentType, opening, closing } = buildMultipartEnvelope('file');
  const body = new PassThrough();
  const controller = new AbortController();
  const response = transferBytes(
    `${fixture.server.url}/evidence/${evidenceId}/upload`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${fixture.client.token}`,
        'content-type': contentType,
      },
      blocks: body,
      signal: controller.signal,
    },
  );
  body.write(opening);
  body.write(createVideoBytes());
  await vi.waitFor(
    async () => expect(await listStoredFiles()).toHaveLength(1),
    10_000,
  );
  return { body, closing, controller, response };
}

describe('an accepted upload', () => {
  test('is stored byte for byte', async () => {
    const id = await createEvidenceId('video');
    const video = createVideoBytes(3 * MEGABYTE);
    await uploadFiles(fixture.client, id, { file: video });
    expect(hashBytes(await downloadBytes(fixture.client, id))).toBe(
      hashBytes(video),
    );
  });

  test('sets remotePath and uploadState on the evidence', async () => {
    const id = await createEvidenceId('photo');
    const { body } = await uploadFiles(fixture.client, id, { file: photo });
    expect(body.remotePath).toBe(
      `${fixture.client.teacher.id}/${id}/${hashBytes(photo)}.jpg`,
    );
    expect((await fixture.client.get(`/evidence/${id}`)).body).toMatchObject({
      remotePath: body.remotePath,
      uploadState: 'uploaded',
    });
  });

  test.runIf(!IS_OBJECT_STORE)(
    "is readable only by the server's user",
    async () => {
      const { body } = await uploadFiles(
        fixture.client,
        await createEvidenceId('photo'),
        { file: photo },
      );
      const { mode } = await stat(
        path.join(fixture.server.mediaDirectory, body.remotePath),
      );
      expect(mode & 0o777).toBe(0o600);
    },
  );

  test.each([
    ['before', { thumbnail: photo, file: createVideoBytes(MEGABYTE) }],
    ['after', { file: createVideoBytes(MEGABYTE), thumbnail: photo }],
  ])('may have a thumbnail %s the file', async (_position, files) => {
    const id = await createEvidenceId('video');
    await uploadFiles(fixture.client, id, files);
    expect(await downloadBytes(fixture.client, id, 'thumbnail')).toEqual(photo);
  });

  test('of a thumbnail alone leaves the evidence waiting for its file', async () => {
    const id = await createEvidenceId('video');
    expect(await uploadFiles(fixture.client, id, { thumbnail: photo })).toEqual(
      {
        status: 200,
        body: { remotePath: null, receivedBytes: 0 },
      },
    );
  });

  test('may have exactly the size limit', async () => {
    const file = padBytes(photo, LIMITS.mediaBytes.photo);
    const { status } = await uploadFiles(
      fixture.client,
      await createEvidenceId('photo'),
      { file },
    );
    expect(status).toBe(200);
  });
});

describe('a second upload', () => {
  test('of the same file gets the same response and stores one copy', async () => {
    const id = await createEvidenceId('photo');
    const first = await uploadFiles(fixture.client, id, { file: photo });
    expect(await uploadFiles(fixture.client, id, { file: photo })).toEqual(
      first,
    );
    expect(await listStoredFiles()).toEqual([first.body.remotePath]);
  });

  test('of a different file is refused and changes nothing', async () => {
    const id = await createEvidenceId('photo');
    const first = await uploadFiles(fixture.client, id, { file: photo });
    expect(
      await uploadFiles(fixture.client, id, {
        file: otherPhoto,
        thumbnail: otherPhoto,
      }),
    ).toMatchObject({
      status: 409,
      body: { error: { code: 'mediaExists' } },
    });
    expect(await listStoredFiles()).toEqual([first.body.remotePath]);
  });

  test('that finishes first is kept, and the slower one is refused', async () => {
    const id = await createEvidenceId('video');
    const slower = await startUpload(id);
    const faster = await uploadFiles(fixture.client, id, {
      file: createVideoBytes(),
    });
    slower.body.end(slower.closing);
    expect((await slower.response).status).toBe(409);
    expect(await listStoredFiles()).toEqual([faster.body.remotePath]);
  });
});

describe('a refused upload leaves nothing', () => {
  const markup = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');

  test.each([
    [
      'markup as a photo',
      'photo',
      { file: markup },
      415,
      /^file: .*photo format \(jpg/,
    ],
    [
      'a large video as a photo',
      'photo',
      { file: createVideoBytes(20 * MEGABYTE) },
      415,
      /photo format/,
    ],
    [
      'audio as a video',
      'video',
      { file: createAudioBytes() },
      415,
      /video format/,
    ],
    ['a photo as audio', 'audio', { file: photo }, 415, /audio format/],
    [
      'markup as a thumbnail',
      'photo',
      { file: photo, thumbnail: markup },
      415,
      /^thumbnail: /,
    ],
    [
      'an empty file',
      'photo',
      { thumbnail: photo, file: Buffer.alloc(0) },
      400,
      /is empty/,
    ],
    [
      'an oversize photo',
      'photo',
      { file: padBytes(photo, LIMITS.mediaBytes.photo + 1) },
      413,
      /25 MB/,
    ],
    [
      'an oversize thumbnail',
      'photo',
      { file: photo, thumbnail: padBytes(photo, MEGABYTE + 1) },
      413,
      /1 MB/,
    ],
    ['a form without files', 'photo', {}, 400, /^file: /],
    ['an unknown field name', 'photo', { photo }, 400, /named "file"/],
    ['a file for a text note', 'text', { file: photo }, 400, /takes no file/],
  ])('%s', async (_name, kind, files, expectedStatus, expectedMessage) => {
    const { id } = await fixture.client.create('/evidence', {
      kind,
      text: 'Note',
    });
    const { status, body } = await uploadFiles(fixture.client, id, files);
    expect(status).toBe(expectedStatus);
    expect(body.error.message).toMatch(expectedMessage);
    expect(await listStoredFiles()).toEqual([]);
  });

  test.each([
    ['application/json', '{}', 415],
    ['image/jpeg', photo, 415],
    ['multipart/form-data', 'no boundary', 400],
    ['multipart/form-data; boundary=x', 'no parts', 400],
    ['multipart/form-data; boundary=x', '', 400],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-da',
      400,
    ],
  ])(
    'a malformed body of type %s',
    async (contentType, body, expectedStatus) => {
      const response = await fixture.client.fetch(
        `/evidence/${await createEvidenceId('photo')}/upload`,
        {
          method: 'POST',
          headers: { 'content-type': contentType },
          body,
        },
      );
      expect(response.status).toBe(expectedStatus);
      expect((await response.json()).error.message).toContain('multipart');
      expect(await listStoredFiles()).toEqual([]);
    },
  );

  test('a body that ends before its closing boundary', async () => {
    const upload = await startUpload(await createEvidenceId('video'));
    upload.body.end();
    expect((await upload.response).status).toBe(400);
    expect(await listStoredFiles()).toEqual([]);
  });

  test('a connection that is cut', async () => {
    const upload = await startUpload(await createEvidenceId('video'));
    upload.controller.abort();
    await expect(upload.response).rejects.toThrow('aborted');
    await vi.waitFor(
      async () => expect(await listStoredFiles()).toEqual([]),
      10_000,
    );
  });

  test('evidence that is deleted during the upload', async () => {
    const id = await createEvidenceId('video');
    const upload = await startUpload(id);
    await fixture.client.delete(`/evidence/${id}`);
    upload.body.end(upload.closing);
    expect((await upload.response).status).toBe(404);
    expect(await listStoredFiles()).toEqual([]);
  });

  test("another teacher's evidence, which is answered like an unknown id", async () => {
    const otherClient = await fixture.server.createClient();
    for (const id of [await createEvidenceId('photo'), randomUUID()]) {
      expect(await uploadFiles(otherClient, id, { file: photo })).toMatchObject(
        {
          status: 404,
          body: { error: { code: 'notFound' } },
        },
      );
    }
    expect(await listStoredFiles()).toEqual([]);
  });
});

test('a repeated upload takes no new version', async () => {
  const { client } = fixture;
  const id = await createEvidenceId('photo');
  await uploadFiles(client, id, { file: photo });
  const { body: expected } = await client.get('/changes');

  await uploadFiles(client, id, { file: photo });

  expect((await client.get('/changes')).body.version).toBe(expected.version);
});
