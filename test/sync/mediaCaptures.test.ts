import { describe, expect, test } from 'vitest';
import {
  captureMedia,
  isUpload,
  waitUntil,
  waitUntilMediaSynced,
} from '../support/device/mediaActions';
import { downloadBytes } from '../support/mediaApi';
import {
  createPhotoBytes,
  createVideoBytes,
  describeImage,
  hashBytes,
  MEGABYTE,
} from '../support/mediaSamples';
import { setUpDeviceFixture } from './mediaFixture';

const KILL_TEST_TIMEOUT_MS = 120_000;
const fixture = setUpDeviceFixture();

/** Runs `action` with a kill at its first write to storage or files, then at its second, and so on until it completes. */
async function killAtEveryWrite({ setUp, action, verify }) {
  const { device } = fixture;
  device.media.beforeWrite = () => device.storage.beforeWrite();
  let wasKilled = true;
  for (let writeCount = 0; wasKilled; writeCount++) {
    const input = await setUp?.();
    wasKilled = await device.runUntilKilled(writeCount, () => action(input));
    await device.restart();
    await device.sync();
    await waitUntilMediaSynced(device);
    await verify(writeCount);
  }
}

describe('a kill at any step', { timeout: KILL_TEST_TIMEOUT_MS }, () => {
  function killDuringCapture(kind, bytes, verifyFile) {
    const { device, api } = fixture;
    return killAtEveryWrite({
      async action() {
        await captureMedia(device, kind, bytes);
        await waitUntilMediaSynced(device);
      },
      async verify(writeCount) {
        const items = await fixture.listServerEvidence();
        // The first write is the marker, before which the camera has not started.
        expect(items).toHaveLength(writeCount === 0 ? 0 : 1);
        for (const { id } of items) {
          await verifyFile(await downloadBytes(api, id));
          expect(
            await describeImage(await downloadBytes(api, id, 'thumbnail')),
          ).toHaveProperty('width');
          await api.delete(`/evidence/${id}`, { permanent: true });
        }
        await device.sync();
      },
    });
  }

  test('of a photo uploads it once, upright and without metadata', async () => {
    await killDuringCapture(
      'photo',
      await createPhotoBytes({ orientation: 6 }),
      async file => {
        expect(await describeImage(file)).toEqual({
          width: 200,
          height: 400,
          hasExif: false,
        });
      },
    );
  });

  test('of a video in parts uploads it once, byte for byte', async () => {
    const video = createVideoBytes(9 * MEGABYTE);
    await killDuringCapture('video', video, file =>
      expect(hashBytes(file)).toBe(hashBytes(video)),
    );
  });

  test('of pulling a deletion does not bring the evidence back', async () => {
    const { device, api } = fixture;
    await killAtEveryWrite({
      async setUp() {
        const stall = device.proxy.addFault({ type: 'stall', match: isUpload });
        const { id } = await captureMedia(device, 'photo');
        await stall.triggered;
        await api.delete(`/evidence/${id}`, { permanent: true });
      },
      action: () => device.sync(),
      async verify() {
        expect(await fixture.listServerEvidence()).toEqual([]);
        expect(device.media.listUris()).toEqual([]);
      },
    });
  });

  test('of Retake, once it is saved, does not bring the evidence back', async () => {
    const { device, api } = fixture;
    await killAtEveryWrite({
      async setUp() {
        const stall = device.proxy.addFault({ type: 'stall', match: isUpload });
        const evidence = await captureMedia(device, 'photo');
        await stall.triggered;
        return evidence;
      },
      action: ({ id }) => fixture.mediaService.discardCapture(id),
      async verify(writeCount) {
        const items = await fixture.listServerEvidence();
        expect(items).toHaveLength(writeCount === 0 ? 1 : 0);
        for (const { id } of items)
          await api.delete(`/evidence/${id}`, { permanent: true });
      },
    });
  });
});

test('a photo is in the Inbox before it has been resized', async () => {
  const { device } = fixture;
  device.media.images.renderPhoto = () => new Promise(() => {});
  const evidence = await captureMedia(device, 'photo');
  expect(device.store.records.find('evidence', 'filed', false)).toEqual([
    evidence,
  ]);
  expect(
    (await fixture.mediaService.locateMedia(evidence, 'media')).state,
  ).toBe('ready');
});

test('a photo that cannot be processed is not uploaded', async () => {
  const { device } = fixture;
  device.media.images.renderPhoto = () =>
    Promise.reject(new Error('Out of memory'));
  const { id } = await captureMedia(device, 'photo');
  await fixture.reconnect();
  expect(fixture.mediaService.getUploadStatus(id)).toEqual({
    state: 'failed',
    reason: 'unreadableFile',
  });
  expect(device.media.uploadedBytes).toBe(0);
});

test('a video without a decodable frame is uploaded without a poster', async () => {
  const { device } = fixture;
  device.media.images.renderVideoPoster = () =>
    Promise.reject(new Error('No frame'));
  await captureMedia(device, 'video');
  await waitUntilMediaSynced(device);
  expect(await fixture.listServerEvidence()).toMatchObject([
    { uploadState: 'uploaded' },
  ]);
});

test('Retake succeeds once its delete is saved, although the clean-up fails', async () => {
  const { device } = fixture;
  const { id } = await captureMedia(device, 'photo');
  const { beforeWrite } = device.storage;
  device.storage.beforeWrite = async key => {
    if (key.includes(id)) throw new Error(`Write to ${key} failed`);
  };

  await expect(
    fixture.mediaService.discardCapture(id),
  ).resolves.toBeUndefined();
  device.storage.beforeWrite = beforeWrite;
});

test('Retake during resizing leaves no file', async () => {
  const { id } = await captureMedia(fixture.device, 'photo');
  await fixture.mediaService.discardCapture(id);
  await fixture.device.sync();
  expect(fixture.device.media.listUris()).toEqual([]);
});

test.each([
  [300.4, 300],
  [Infinity, null],
  [undefined, null],
])(
  'a reported duration of %s is recorded as %s',
  async (durationSec, expectedSec) => {
    const marker = await fixture.mediaService.beginCapture('video');
    const uri = fixture.device.media.writeCameraFile(
      'video',
      createVideoBytes(),
    );
    const evidence = await fixture.mediaService.completeCapture(marker, {
      uri,
      durationSec,
    });
    expect(evidence.durationSec).toBe(expectedSec);
  },
);

describe('when saving fails', () => {
  /** Follows the Capture screen, which cancels after a failure. */
  async function captureWithFailure(breakDevice) {
    const { device, mediaService } = fixture;
    const marker = await mediaService.beginCapture('video');
    const uri = device.media.writeCameraFile('video', createVideoBytes());
    await breakDevice(device);
    await expect(
      mediaService.completeCapture(marker, { uri }),
    ).rejects.toThrow();
    await mediaService.cancelCapture(marker);
    return { marker, uri };
  }

  async function expectUploaded({ evidenceId }) {
    await waitUntilMediaSynced(fixture.device);
    expect(await fixture.listServerEvidence()).toMatchObject([
      { id: evidenceId, uploadState: 'uploaded' },
    ]);
  }

  const fillStorage = ({ storage }) =>
    Object.assign(storage, { capacityBytes: 0 });

  test('the capture is adopted once storage has space again', async () => {
    const { marker } = await captureWithFailure(fillStorage);
    fixture.device.storage.capacityBytes = Infinity;
    await fixture.reconnect();
    await expectUploaded(marker);
  });

  test('completeCapture can be repeated', async () => {
    const { marker, uri } = await captureWithFailure(fillStorage);
    fixture.device.storage.capacityBytes = Infinity;
    await fixture.mediaService.completeCapture(marker, { uri });
    await expectUploaded(marker);
  });

  test('a file that could not be moved is recovered at the next launch', async () => {
    const { marker } = await captureWithFailure(({ media }) => {
      media.beforeWrite = () =>
        Promise.reject(new Error('No space left on device'));
    });
    fixture.device.media.beforeWrite = async () => {};
    await fixture.device.restart();
    await expectUploaded(marker);
  });

  test('a recording that ends after the session is adopted at the next sign-in', async () => {
    const { marker } = await captureWithFailure(({ controller }) =>
      controller.signOut(),
    );
    await fixture.device.signIn(fixture.account);
    await expectUploaded(marker);
  });
});

test('a file whose record was deleted elsewhere is not adopted before the first pull', async () => {
  const { device, api } = fixture;
  const stall = device.proxy.addFault({ type: 'stall', match: isUpload });
  const { id } = await captureMedia(device, 'audio');
  await stall.triggered;
  await device.controller.signOut();
  await api.delete(`/evidence/${id}`, { permanent: true });
  await device.signIn(fixture.account);
  await waitUntil(() => device.media.listUris().length === 0);
  await device.sync();
  expect(await fixture.listServerEvidence()).toEqual([]);
});

test('discarding a refused record removes its file', async () => {
  const { device } = fixture;
  const body = { error: { code: 'invalid', message: 'Refused' } };
  device.proxy.addFault({
    type: 'status',
    status: 422,
    body,
    match: ({ path }) => path === '/evidence',
  });
  await captureMedia(device, 'audio');
  await device.sync();
  expect(device.media.listUris()).toHaveLength(1);
  await device.store.discardEntries(device.store.entries);
  expect(device.media.listUris()).toEqual([]);
});

test('a file with a damaged marker is still uploaded', async () => {
  const { device } = fixture;
  device.proxy.setOnline(false);
  const { id } = await captureMedia(device, 'video');
  const [markerKey] = device.storage.listKeys('/captures/');
  device.storage.values.set(markerKey, '{"formatVers');
  await device.restart();
  await fixture.reconnect();
  await waitUntilMediaSynced(device);
  expect(await fixture.listServerEvidence()).toMatchObject([
    { id, uploadState: 'uploaded' },
  ]);
});
