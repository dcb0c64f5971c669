import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { LIMITS } from '@noticebook/domain';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { openMediaStore } from '../../server/src/media/store/openMediaStore';
import { createApiClient } from '../support/apiClient';
import { holdTeacherLock, queryDatabase } from '../support/database';
import {
  buildMultipartEnvelope,
  transferBytes,
} from '../support/httpTransfers';
import { downloadBytes, uploadFiles } from '../support/mediaApi';
import { createVideoBytes, hashBytes, MEGABYTE } from '../support/mediaSamples';
import { IS_OBJECT_STORE } from '../support/objectStore';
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
    { file: file ?? getPartBytes(index) },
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

const getPartBytes = index =>
  video.subarray(index * MEGABYTE, (index + 1) * MEGABYTE);

const getPartKey = name =>
  `${fixture.client.teacher.id}/${evidenceId}/parts/${uploadId}.${name}`;

async function writePartObject(name, bytes) {
  const store = await openMediaStore(fixture.server.app.settings);
  await (await store.stage([bytes])).commit(getPartKey(name));
}

/** Sends `bytes` as a part, and withholds the end of the body. */
async function startStalledPart(index, bytes) {
  const { contentType, opening, closing } = buildMultipartEnvelope('file');
  const query = { uploadId, offset: index * MEGABYTE, size: video.length };
  const blocks = new PassThrough();
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const response = transferBytes(
    `${fixture.server.url}/evidence/${evidenceId}/upload?${new URLSearchParams(query)}`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${fixture.client.token}`,
        'content-type': contentType,
      },
      blocks,
      signal: controller.signal,
    },
  ).catch(error => error);
  blocks.write(opening);
  blocks.write(bytes);
  const isReceiving = async () =>
    (await fixture.listStoredFiles()).some(key => /^staging|locked$/.test(key));
  await expect.poll(isReceiving, { timeout: 10_000 }).toBe(true);
  return {
    finishBody() {
      blocks.end(closing);
      return response;
    },
    async abortRequest() {
      controller.abort();
      await expect.poll(isReceiving, { timeout: 10_000 }).toBe(false);
    },
  };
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
  const [, , { body }] = await uploadParts([0, 1, 2]);
  expect(await fixture.listStoredFiles()).toEqual([
    body.remotePath,
    getPartKey('complete'),
  ]);
});

test.runIf(!IS_OBJECT_STORE)('parts are appended to one file', async () => {
  await uploadParts([0, 1]);
  expect(await fixture.listStoredFiles()).toHaveLength(1);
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
  expect((await uploadPart(2)).body.remotePath).toContain(hashBytes(video));
  expect(await getStoredHash()).toBe(hashBytes(video));
});

describe('an upload that release 0.1.0 began', () => {
  test.each([1, 2])('continues after %i parts', async partCount => {
    for (let index = 0; index < partCount; index++)
      await writePartObject(index * MEGABYTE, getPartBytes(index));

    expect(await getReceivedBytes()).toBe(partCount * MEGABYTE);
    await uploadParts([0, 1, 2].slice(partCount));
    expect(await getStoredHash()).toBe(hashBytes(video));
  });

  test('recognises a repeated part after its completion', async () => {
    const { body } = await uploadFiles(fixture.client, evidenceId, {
      file: video,
    });
    await writePartObject('complete', Buffer.alloc(0));
    expect((await uploadPart(2)).body).toEqual(body);
  });
});

test.each([
  ['a kill', '.locked'],
  ['a power failure', ''],
])('unacknowledged bytes that %s left are not kept', async (_cause, suffix) => {
  await writePartObject(
    `0.${MEGABYTE}.${randomUUID()}${suffix}`,
    Buffer.concat([getPartBytes(0), Buffer.alloc(2 * MEGABYTE)]),
  );

  expect(await getReceivedBytes()).toBe(MEGABYTE);
  await uploadParts([1, 2]);
  expect(await getStoredHash()).toBe(hashBytes(video));
});

describe('a stalled part', () => {
  const otherBytes = Buffer.alloc(MEGABYTE + 500, 'other');
  let stalledPart;

  beforeEach(async () => {
    await uploadPart(0);
    stalledPart = await startStalledPart(1, otherBytes);
  });

  test('does not count as received', async () => {
    expect(await getReceivedBytes()).toBe(MEGABYTE);
  });

  test('leaves none of its bytes when it is cut off', async () => {
    await stalledPart.abortRequest();
    const [, { body }] = await uploadParts([1, 2]);

    expect(body.remotePath).toContain(hashBytes(video));
    expect(await getStoredHash()).toBe(hashBytes(video));
  });

  test('cannot change the file that its retry completed', async () => {
    await uploadParts([1, 2]);
    expect((await stalledPart.finishBody()).status).toBeLessThan(500);
    expect(await getStoredHash()).toBe(hashBytes(video));
  });

  test('leaves no file when its evidence is purged', async () => {
    await fixture.client.delete(`/evidence/${evidenceId}`, { permanent: true });
    expect((await stalledPart.finishBody()).status).toBe(404);
    expect(await fixture.listStoredFiles()).toEqual([]);
  });
});

test('a failure between storing and attaching the file keeps the acknowledged parts', async () => {
  const { databaseUrl } = fixture.server;
  await uploadParts([0, 1]);
  const lock = await holdTeacherLock(databaseUrl, fixture.client.teacher.id);
  const interruptedRequest = uploadPart(2);
  await expect.poll(lock.countWaiters, { timeout: 10_000 }).toBe(1);
  await queryDatabase(
    databaseUrl,
    "select pg_cancel_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  expect((await interruptedRequest).status).toBe(500);
  await lock.release();

  expect(await getReceivedBytes()).toBe(2 * MEGABYTE);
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
