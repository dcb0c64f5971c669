import uniq from 'lodash/uniq.js';
import { describe, expect, test, vi } from 'vitest';
import {
  captureMedia,
  isUpload,
  uploadWithCuts,
  waitUntil,
  waitUntilMediaSynced,
} from '../support/device/mediaActions';
import { downloadBytes } from '../support/mediaApi';
import {
  createAudioBytes,
  createVideoBytes,
  hashBytes,
  MEGABYTE,
} from '../support/mediaSamples';
import { setUpDeviceFixture } from './mediaFixture';

const fixture = setUpDeviceFixture();
const longAudio = createAudioBytes(9 * MEGABYTE);
const isSecondPart = request =>
  isUpload(request) && request.path.includes(`offset=${4 * MEGABYTE}&`);

function listUploadedIds() {
  return fixture.device.proxy.requests
    .filter(isUpload)
    .map(({ path }) => path.split('/')[2]);
}

async function getServerHash(id) {
  return hashBytes(await downloadBytes(fixture.api, id));
}

test('the status goes from local through uploading to uploaded', async () => {
  const { device, mediaService } = fixture;
  const { id } = await captureMedia(device, 'photo');
  const states = [];
  mediaService.subscribe(() =>
    states.push(mediaService.getUploadStatus(id)?.state),
  );
  await waitUntilMediaSynced(device);
  expect(uniq(states)).toEqual(['local', 'uploading', 'uploaded', undefined]);
});

test('an upload starts only after a pull has shown its record', async () => {
  const { device } = fixture;
  device.proxy.requests.length = 0;
  const { id } = await captureMedia(device, 'audio');
  await waitUntilMediaSynced(device);
  const paths = device.proxy.requests.map(({ path }) => path.split('?')[0]);
  expect(uniq(paths)).toEqual([
    '/evidence',
    '/changes',
    `/evidence/${id}/upload`,
  ]);
});

test('small files go first', async () => {
  const { device } = fixture;
  device.proxy.setOnline(false);
  const large = await captureMedia(device, 'audio', createAudioBytes(MEGABYTE));
  const small = await captureMedia(device, 'audio');
  await fixture.reconnect();
  await waitUntilMediaSynced(device);
  expect(listUploadedIds()).toEqual([small.id, large.id]);
});

test('a small file overtakes a large one between its parts', async () => {
  const { device } = fixture;
  const { transfers } = device.media;
  const { uploadFile } = transfers;
  let small;
  transfers.uploadFile = async request => {
    transfers.uploadFile = uploadFile;
    small = await captureMedia(device, 'audio');
    await device.sync();
    return uploadFile(request);
  };
  const large = await captureMedia(device, 'audio', longAudio);
  await waitUntilMediaSynced(device);
  expect(listUploadedIds()).toEqual([large.id, small.id, large.id, large.id]);
});

test('a video arrives whole in the large parts of a fast connection', async () => {
  const video = createVideoBytes(32 * MEGABYTE);
  // With the clock stopped, every part counts as fast.
  vi.useFakeTimers({ toFake: ['Date'] });
  const { id } = await captureMedia(fixture.device, 'video', video);
  await waitUntilMediaSynced(fixture.device);
  expect(listUploadedIds().length).toBeLessThan(video.length / (4 * MEGABYTE));
  expect(await getServerHash(id)).toBe(hashBytes(video));
});

test('a stalled upload delays no other change', async () => {
  const { device, api } = fixture;
  const stall = device.proxy.addFault({ type: 'stall', match: isUpload });
  const { id } = await captureMedia(device, 'video');
  await stall.triggered;
  await device.execute('updateEvidence', { id, text: 'Counting in twos' });
  await device.sync();
  expect((await api.get(`/evidence/${id}`)).body.text).toBe('Counting in twos');
});

test('deleting evidence aborts its upload, so the next one starts', async () => {
  const { device } = fixture;
  const stall = device.proxy.addFault({ type: 'stall', match: isUpload });
  const deleted = await captureMedia(device, 'audio');
  await stall.triggered;
  const kept = await captureMedia(device, 'audio');
  await device.execute('deleteEvidence', { id: deleted.id, permanent: true });
  await device.sync();
  await waitUntilMediaSynced(device);
  expect(await fixture.listServerEvidence()).toMatchObject([
    { id: kept.id, uploadState: 'uploaded' },
  ]);
});

describe('resuming', () => {
  test('a restart continues at the first missing part', async () => {
    const { device } = fixture;
    const stall = device.proxy.addFault({
      type: 'stallReply',
      match: isSecondPart,
    });
    const { id } = await captureMedia(device, 'audio', longAudio);
    await stall.triggered;
    await device.restart();
    await waitUntilMediaSynced(device);
    expect(device.media.uploadedBytes).toBe(longAudio.length);
    expect(await getServerHash(id)).toBe(hashBytes(longAudio));
  });

  test('a file whose reply was lost is not sent again', async () => {
    const { device } = fixture;
    device.proxy.addFault({ type: 'dropReply', match: isUpload });
    const { id } = await captureMedia(device, 'audio');
    await waitUntil(() => fixture.uploadFailures.length === 1);
    fixture.mediaService.resume();
    await waitUntilMediaSynced(device);
    expect(listUploadedIds()).toEqual([id]);
  });

  test('100 MB that is cut five times sends under 1.4 times its bytes', async () => {
    const video = createVideoBytes(100 * MEGABYTE);
    const id = await uploadWithCuts(fixture.device, video, 5);
    expect(fixture.device.media.uploadedBytes).toBeLessThan(1.4 * video.length);
    expect(await getServerHash(id)).toBe(hashBytes(video));
  });
});

describe('after a 401 during an upload', () => {
  async function captureUntilSignedOut() {
    const { device } = fixture;
    const body = {
      error: { code: 'unauthenticated', message: 'The token has expired' },
    };
    device.proxy.addFault({
      type: 'status',
      status: 401,
      body,
      match: isUpload,
    });
    const evidence = await captureMedia(device, 'audio');
    await waitUntil(() => !device.workspace);
    return evidence;
  }

  test('the file is sent once the same teacher signs in', async () => {
    const { id } = await captureUntilSignedOut();
    await fixture.device.signIn(fixture.account);
    await waitUntilMediaSynced(fixture.device);
    expect(await fixture.listServerEvidence()).toMatchObject([
      { id, uploadState: 'uploaded' },
    ]);
  });

  test('another teacher neither sees nor adopts the file', async () => {
    const evidence = await captureUntilSignedOut();
    await fixture.device.signIn(await fixture.server.addTeacher());
    expect(fixture.mediaService.getPendingUploads()).toEqual([]);
    expect(await fixture.mediaService.locateMedia(evidence, 'media')).toEqual({
      state: 'notUploaded',
    });
    expect(fixture.device.store.records.list('evidence')).toEqual([]);
  });
});
