import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createDirectoryMediaStore } from '../../server/src/media/store/directoryMediaStore';
import {
  createUploadedEvidence,
  downloadBytes,
  uploadFiles,
} from '../support/mediaApi';
import { createVideoBytes, hashBytes, MEGABYTE } from '../support/mediaSamples';
import { startTestServer } from '../support/server';
import { listFiles } from '../support/storedState';

const CAPACITY_BYTES = 8 * MEGABYTE;
/** An empty file system of `CAPACITY_BYTES`, to use in place of the simulated one. */
const { SMALL_DISK_DIR } = process.env;

const mediaDirectory = await mkdtemp(
  path.join(SMALL_DISK_DIR ?? tmpdir(), 'noticebook-disk-'),
);
const paddingPath = path.join(mediaDirectory, 'padding');

async function getFreeBytes() {
  let freeBytes = CAPACITY_BYTES;
  for (const file of await listFiles(mediaDirectory))
    freeBytes -= (await stat(path.join(mediaDirectory, file))).size;
  return freeBytes;
}

async function* limitToFreeSpace(source) {
  let freeBytes = await getFreeBytes();
  for await (const chunk of source) {
    freeBytes -= chunk.length;
    if (freeBytes < 0)
      throw Object.assign(new Error('no space left on device'), {
        code: 'ENOSPC',
      });
    yield chunk;
  }
}

const store = createDirectoryMediaStore(mediaDirectory);
const server = await startTestServer({
  mediaStore: SMALL_DISK_DIR
    ? store
    : {
        ...store,
        stage: source => store.stage(limitToFreeSpace(source)),
        stageAppended: (start, lockedKey, source) =>
          store.stageAppended(start, lockedKey, limitToFreeSpace(source)),
      },
});
afterAll(() =>
  server.stop().finally(() => rm(mediaDirectory, { recursive: true })),
);

const client = await server.createClient();
const video = createVideoBytes(3 * MEGABYTE);
const earlierVideo = createVideoBytes();
const earlierEvidence = await createUploadedEvidence(client, 'video', {
  file: earlierVideo,
});
const uploadId = randomUUID();

function sendWholeFile(evidenceId) {
  return uploadFiles(client, evidenceId, { file: video });
}

/** Sends the parts from `offset` on, until one fails. */
async function sendParts(evidenceId, offset = 0) {
  const file = video.subarray(offset, offset + MEGABYTE);
  const response = await uploadFiles(
    client,
    evidenceId,
    { file },
    { uploadId, offset, size: video.length },
  );
  return response.body.remotePath === null
    ? sendParts(evidenceId, offset + MEGABYTE)
    : response;
}

/** Starts from a part that release 0.1.0 stored, to which nothing is appended. */
async function sendSeparateParts(evidenceId, offset = MEGABYTE) {
  const firstPart = await store.stage([video.subarray(0, MEGABYTE)]);
  await firstPart.commit(
    `${client.teacher.id}/${evidenceId}/parts/${uploadId}.0`,
  );
  return sendParts(evidenceId, offset);
}

describe.each([
  {
    step: 'a whole upload',
    sendFile: sendWholeFile,
    freeBytes: 1.5 * MEGABYTE,
    receivedBytes: 0,
  },
  {
    step: 'the second part',
    sendFile: sendParts,
    freeBytes: 1.5 * MEGABYTE,
    receivedBytes: MEGABYTE,
  },
  {
    step: 'the last part',
    sendFile: sendParts,
    freeBytes: 2.5 * MEGABYTE,
    receivedBytes: 2 * MEGABYTE,
  },
  {
    step: 'the joining of separate parts',
    sendFile: sendSeparateParts,
    freeBytes: 4.5 * MEGABYTE,
    receivedBytes: 2 * MEGABYTE,
  },
])(
  'when the media disk fills during $step',
  ({ sendFile, freeBytes, receivedBytes }) => {
    let evidenceId;
    let response;

    beforeEach(async () => {
      evidenceId = (await client.create('/evidence', { kind: 'video' })).id;
      await writeFile(paddingPath, randomBytes(CAPACITY_BYTES - freeBytes));
      response = await sendFile(evidenceId);
      return () =>
        client.delete(`/evidence/${evidenceId}`, { permanent: true });
    });

    test('the server answers storageFull', () => {
      expect(response).toMatchObject({
        status: 507,
        body: { error: { code: 'storageFull' } },
      });
    });

    test('only the acknowledged parts remain', async () => {
      const { body } = await client.get(
        `/evidence/${evidenceId}/upload?uploadId=${uploadId}`,
      );

      expect(body).toEqual({ remotePath: null, receivedBytes });
      expect(await getFreeBytes()).toBe(
        freeBytes - earlierVideo.length - receivedBytes,
      );
    });

    test('an earlier file is unchanged', async () => {
      expect(hashBytes(await downloadBytes(client, earlierEvidence.id))).toBe(
        hashBytes(earlierVideo),
      );
    });

    test('the upload resumes once there is space', async () => {
      await rm(paddingPath);

      await sendFile(evidenceId, receivedBytes);

      expect(hashBytes(await downloadBytes(client, evidenceId))).toBe(
        hashBytes(video),
      );
    });
  },
);
