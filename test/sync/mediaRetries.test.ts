import { beforeEach, expect, test, vi } from 'vitest';
import {
  captureMedia,
  isUpload,
  sleepInRealTime,
  waitUntil,
  waitUntilMediaSynced,
} from '../support/device/mediaActions';
import { createAudioBytes, MEGABYTE } from '../support/mediaSamples';
import { setUpDeviceFixture } from './mediaFixture';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
/** Long enough for an unexpected loopback request to arrive. */
const SETTLE_MS = 100;

const fixture = setUpDeviceFixture();

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
});

function failUploads(fault = {}) {
  fixture.device.proxy.addFault({
    type: 'status',
    status: 500,
    match: isUpload,
    count: Infinity,
    ...fault,
  });
}

function waitForFailureCount(count) {
  return waitUntil(() => fixture.uploadFailures.length === count);
}

function countUploadRequests() {
  return fixture.device.proxy.requests.filter(isUpload).length;
}

async function captureUntilFirstFailure(bytes?) {
  const { id } = await captureMedia(fixture.device, 'audio', bytes);
  await waitForFailureCount(1);
  return id;
}

/** Expects the next attempt, which fails, after exactly `delayMs`. */
async function expectRetryAfter(delayMs) {
  const requestCount = countUploadRequests();
  const failureCount = fixture.uploadFailures.length;
  await vi.advanceTimersByTimeAsync(delayMs - 1);
  await sleepInRealTime(SETTLE_MS);
  expect(countUploadRequests()).toBe(requestCount);
  await vi.advanceTimersByTimeAsync(1);
  await waitForFailureCount(failureCount + 1);
}

async function exhaustRetries() {
  for (const delayMs of RETRY_DELAYS_MS) await expectRetryAfter(delayMs);
}

test('retries follow after 30 s, 2 min and 10 min, and then the upload has failed', async () => {
  failUploads();
  const id = await captureUntilFirstFailure();
  await exhaustRetries();
  expect(fixture.mediaService.getUploadStatus(id)).toEqual({
    state: 'failed',
    reason: 'retriesExhausted',
  });
});

test('a failed upload waits for Retry, across a restart and a reconnection', async () => {
  failUploads({ count: 4 });
  const id = await captureUntilFirstFailure();
  await exhaustRetries();
  await fixture.device.restart();
  await fixture.reconnect();
  await sleepInRealTime(SETTLE_MS);
  expect(countUploadRequests()).toBe(4);
  await fixture.mediaService.retryUpload(id);
  await waitUntilMediaSynced(fixture.device);
});

test('the schedule survives a restart', async () => {
  failUploads();
  await captureUntilFirstFailure();
  await expectRetryAfter(30_000);
  await vi.advanceTimersByTimeAsync(20_000);
  await fixture.device.restart();
  await expectRetryAfter(100_000);
});

test('a clock that was set back does not postpone a retry', async () => {
  failUploads({ count: 1 });
  await captureUntilFirstFailure();
  vi.setSystemTime(Date.now() - 24 * 60 * 60 * 1000);
  await fixture.device.restart();
  await waitUntilMediaSynced(fixture.device);
  expect(countUploadRequests()).toBe(2);
});

test('each part has a schedule of its own', async () => {
  for (const offset of [0, 4 * MEGABYTE]) {
    failUploads({
      count: 2,
      match: ({ path }) => path.includes(`offset=${offset}&`),
    });
  }
  await captureUntilFirstFailure(createAudioBytes(9 * MEGABYTE));
  for (const delayMs of [30_000, 120_000, 30_000])
    await expectRetryAfter(delayMs);
  expect(fixture.uploadFailures.map(failure => failure.attempt)).toEqual([
    1, 2, 1, 2,
  ]);
});

test.each([
  ['offline', proxy => proxy.setOnline(false)],
  [
    'behind a captive portal',
    proxy => proxy.addFault({ type: 'portal', count: Infinity }),
  ],
])('time %s uses no retry', async (_name, disconnect) => {
  const { proxy } = fixture.device;
  failUploads({ count: 1 });
  const id = await captureUntilFirstFailure();
  disconnect(proxy);
  for (const delayMs of RETRY_DELAYS_MS) {
    vi.advanceTimersByTime(delayMs);
    await sleepInRealTime(SETTLE_MS);
  }
  expect(fixture.uploadFailures).toHaveLength(1);
  expect(fixture.mediaService.getUploadStatus(id).state).toBe('local');
});

test('returning to the app tries at once, without using a retry', async () => {
  failUploads({ count: 6 });
  await captureUntilFirstFailure();
  for (let requestCount = 2; requestCount <= 7; requestCount++) {
    fixture.mediaService.resume();
    await waitUntil(() => countUploadRequests() === requestCount);
    await sleepInRealTime(SETTLE_MS);
  }
  await waitUntilMediaSynced(fixture.device);
  expect(fixture.uploadFailures).toHaveLength(1);
});

test('a minute without progress fails the attempt', async () => {
  const { device } = fixture;
  device.proxy.addFault({ type: 'stall', match: isUpload });
  const { id } = await captureMedia(device, 'audio');
  await waitUntil(
    () => fixture.mediaService.getUploadStatus(id).progress === 1,
  );
  vi.advanceTimersByTime(60_000);
  await waitForFailureCount(1);
  expect(fixture.uploadFailures).toEqual([
    { evidenceId: id, kind: 'audio', attempt: 1, httpStatus: null },
  ]);
});

test("a captive portal's 200 is not taken for a stored file", async () => {
  failUploads({ type: 'portal', status: 200 });
  const id = await captureUntilFirstFailure();
  expect(fixture.mediaService.getUploadStatus(id).state).toBe('local');
});

test("the failure names the server's full disk", async () => {
  failUploads({ status: 507 });
  const id = await captureUntilFirstFailure();
  await exhaustRetries();
  expect(fixture.mediaService.getUploadStatus(id).reason).toBe('serverFull');
});

test('a file that the server refuses fails at once and is kept', async () => {
  const id = await captureUntilFirstFailure(Buffer.from('not a recording'));
  expect(fixture.mediaService.getUploadStatus(id)).toEqual({
    state: 'failed',
    reason: 'unsupportedType',
  });
  expect(fixture.device.media.listUris('/unsent/')).toHaveLength(1);
});

test('an upload that waits for its retry blocks no other', async () => {
  failUploads({ count: 1 });
  const waitingId = await captureUntilFirstFailure();
  const { id } = await captureMedia(
    fixture.device,
    'audio',
    createAudioBytes(MEGABYTE),
  );
  await waitUntil(() => !fixture.mediaService.getUploadStatus(id));
  expect(fixture.mediaService.getPendingUploads()).toMatchObject([
    { evidenceId: waitingId },
  ]);
});
