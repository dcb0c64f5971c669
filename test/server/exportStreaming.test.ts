import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createDirectoryMediaStore } from '../../server/src/media/store/directoryMediaStore';
import { createUploadedEvidence } from '../support/mediaApi';
import { createVideoBytes, MEGABYTE } from '../support/mediaSamples';
import { startTestServer } from '../support/server';

const BLOCK = Buffer.alloc(64 * 1024);
const WAIT_OPTIONS = { interval: 200, timeout: 10_000 };

const directory = await mkdtemp(path.join(tmpdir(), 'noticebook-media-'));
const mediaStore = createDirectoryMediaStore(directory);
const server = await startTestServer({ mediaStore });
afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

const api = await server.createClient();
await createUploadedEvidence(api, 'video', { file: createVideoBytes() });
await createUploadedEvidence(api, 'video', { file: createVideoBytes() });

const readObject = vi.spyOn(mediaStore, 'read');
beforeEach(() => void readObject.mockClear());

/** Requests an archive whose first file never ends, reads none of it, and waits until the server stops reading. */
async function startStalledDownload() {
  let readBytes = 0;
  const file = new Readable({
    read() {
      readBytes += BLOCK.length;
      setImmediate(() => this.push(BLOCK));
    },
  });
  readObject.mockResolvedValueOnce(file);
  const response = await api.fetch('/export');
  let previousBytes;
  await vi.waitUntil(() => {
    const isStalled = readBytes > 0 && readBytes === previousBytes;
    previousBytes = readBytes;
    return isStalled;
  }, WAIT_OPTIONS);
  return { file, response, readBytes };
}

test('the server reads no faster than the client', async () => {
  const { response, readBytes } = await startStalledDownload();
  await response.body.cancel();
  expect(readBytes).toBeLessThan(50 * MEGABYTE);
});

test('a dropped connection closes the open file and opens no other', async () => {
  const { file, response } = await startStalledDownload();
  await response.body.cancel();
  await vi.waitUntil(() => file.destroyed, WAIT_OPTIONS);
  expect(readObject).toHaveBeenCalledTimes(1);
});

test('a read error fails the download instead of completing it', async () => {
  readObject.mockResolvedValueOnce(
    new Readable({
      read() {
        this.destroy(new Error('EIO'));
      },
    }),
  );
  const response = await api.fetch('/export');
  await expect(response.arrayBuffer()).rejects.toThrow();
});

test('HEAD reads no file', async () => {
  expect((await api.fetch('/export', { method: 'HEAD' })).status).toBe(200);
  expect(readObject).not.toHaveBeenCalled();
});
