import { randomUUID } from 'node:crypto';
import { LIMITS } from '@noticebook/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { downloadBytes, uploadFiles } from '../support/mediaApi';
import { createVideoBytes, hashBytes, MEGABYTE } from '../support/mediaSamples';
import { setUpMediaFixture } from './mediaFixture';

const fixture = setUpMediaFixture();
const video = createVideoBytes(2 * MEGABYTE + 1000);
const uploadId = randomUUID();
let evidenceId;

beforeEach(async () => {
  evidenceId = await fixture.createEvidenceId('video');
});

function uploadPart(index, { client = fixture.client, file, ...query } = {}) {
  const offset = index * MEGABYTE;
  return uploadFiles(
    client,
    evidenceId,
    { file: file ?? video.subarray(offset, offset + MEGABYTE) },
    { uploadId, offset, size: video.length, ...query },
  );
}

async function uploadParts(indexes) {
  const responses = [];
  for (const index of indexes) responses.push(await uploadPart(index));
  return responses;
}

async function getReceivedBytes() {
  const { body } = await fixture.client.get(
    `/evidence/${evidenceId}/upload?uploadId=${uploadId}`,
  );
  return body.receivedBytes;
}

async function getStoredHash() {
  return hashBytes(await downloadBytes(fixture.client, evidenceId));
}

test('parts are joined into the original file', async () => {
  const responses = await uploadParts([0, 1, 2]);
  expect(responses.map(response => response.body)).toEqual([
    { remotePath: null, receivedBytes: MEGABYTE },
    { remotePath: null, receivedBytes: 2 * MEGABYTE },
    {
      remotePath: expect.stringContaining(hashBytes(video)),
      receivedBytes: video.length,
    },
  ]);
  expect(await getStoredHash()).toBe(hashBytes(video));
});

test('the parts are removed once they are joined', async () => {
  await uploadParts([0, 1, 2]);
  const keys = await fixture.listStoredFiles();
  expect(keys.filter(key => /\.\d+$/.test(key))).toEqual([]);
});

test('the status names the offset at which to continue', async () => {
  await uploadParts([0, 1]);
  expect(await getReceivedBytes()).toBe(2 * MEGABYTE);
});

test('an upload continues on another server', async () => {
  const secondServer = await fixture.startSecondServer();
  onTestFinished(secondServer.stop);
  await uploadPart(0);
  await uploadPart(1, {
    client: createApiClient(secondServer.url, { token: fixture.client.token }),
  });
  await uploadPart(2);
  expect(await getStoredHash()).toBe(hashBytes(video));
});

test('a repeated part is stored once', async () => {
  await uploadParts([0, 0, 1, 0, 1, 2]);
  expect(await getStoredHash()).toBe(hashBytes(video));
});

test('concurrent copies of each part leave the file intact', async () => {
  for (const index of [0, 1, 2])
    await Promise.all([
      uploadPart(index),
      uploadPart(index),
      uploadPart(index),
    ]);
  expect(await getStoredHash()).toBe(hashBytes(video));
});

test('a part that is repeated after completion gets the final response', async () => {
  const [, , finalResponse] = await uploadParts([0, 1, 2]);
  expect(await uploadParts([2, 0])).toEqual([finalResponse, finalResponse]);
});

test('a part beyond the received bytes is refused with the expected offset', async () => {
  const [, response] = await uploadParts([0, 2]);
  expect(response).toMatchObject({
    status: 409,
    body: { error: { code: 'offsetMismatch', limit: MEGABYTE } },
  });
});

test('a new upload replaces the parts of an abandoned one', async () => {
  await uploadParts([0, 1]);
  await uploadPart(0, { uploadId: randomUUID() });
  expect(await fixture.listStoredFiles()).toHaveLength(1);
});

test('parts of a different file do not replace the stored file', async () => {
  const { body } = await uploadFiles(fixture.client, evidenceId, {
    file: createVideoBytes(),
  });
  const [, , response] = await uploadParts([0, 1, 2]);
  expect(response.body.error.code).toBe('mediaExists');
  expect(await fixture.listStoredFiles()).toEqual([body.remotePath]);
});

test.each([
  ['content of the wrong type', { file: Buffer.alloc(MEGABYTE, 'text') }, 415],
  ['a size over the limit', { size: LIMITS.mediaBytes.video + 1 }, 413],
  ['more bytes than size', { size: 1000 }, 400],
  ['too few bytes', { file: video.subarray(0, 1000) }, 400],
  ['a malformed uploadId', { uploadId: 'not/an/id' }, 422],
  ['a negative offset', { offset: -1 }, 422],
])(
  'a first part with %s is refused',
  async (_name, overrides, expectedStatus) => {
    expect((await uploadPart(0, overrides)).status).toBe(expectedStatus);
    expect(await fixture.listStoredFiles()).toEqual([]);
  },
);

test('a part without size is refused rather than stored as a whole file', async () => {
  const response = await uploadFiles(
    fixture.client,
    evidenceId,
    { file: video },
    { uploadId, offset: 0 },
  );
  expect(response).toMatchObject({
    status: 422,
    body: { error: { field: 'size' } },
  });
});
