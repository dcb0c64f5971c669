import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { getSessionScope } from '@/services/auth/session';
import { createDeviceMedia } from '@/services/media/deviceMedia';
import { clearSyncedMedia } from '@/services/media/mediaService';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import {
  fileSystemState,
  getWritableBytes,
  relocateContainer,
} from '../../support/app/doubles/fileSystem';
import { createUploadedEvidence, downloadBytes } from '../../support/mediaApi';
import {
  createAudioBytes,
  createPhotoBytes,
  createVideoBytes,
  describeImage,
  hashBytes,
  MEGABYTE,
} from '../../support/mediaSamples';
import {
  listFileUris,
  setUpPhoneFixture,
  writeRecorderFile,
} from './phoneFixture';

const HOUR_MS = 60 * 60 * 1000;
const phone = setUpPhoneFixture();

async function downloadWhenUploaded(id, variant) {
  await phone.waitUntilUploaded(id);
  return downloadBytes(phone.api, id, variant);
}

function setFreeBytes(freeBytes) {
  fileSystemState.capacityBytes += freeBytes - getWritableBytes();
}

describe('processing', () => {
  test.each(['media', 'thumbnail'])(
    'the %s of a rotated photo is upright and has no GPS tag',
    async variant => {
      const photo = await createPhotoBytes({
        width: 400,
        height: 200,
        orientation: 6,
      });
      const { id } = await phone.capture('photo', photo);
      expect(
        await describeImage(await downloadWhenUploaded(id, variant)),
      ).toEqual({ width: 200, height: 400, hasExif: false });
    },
  );

  test.each([
    [1, { width: 2048, height: 1536 }],
    [6, { width: 1536, height: 2048 }],
  ])(
    'a large photo with orientation %i is scaled to %j',
    async (orientation, expectedSize) => {
      const photo = await createPhotoBytes({
        width: 2400,
        height: 1800,
        orientation,
      });
      const { id } = await phone.capture('photo', photo);
      expect(await describeImage(await downloadWhenUploaded(id))).toMatchObject(
        expectedSize,
      );
    },
  );

  test('a video gets a poster', async () => {
    const { id } = await phone.capture('video', createVideoBytes());
    const poster = await downloadWhenUploaded(id, 'thumbnail');
    expect((await describeImage(poster)).width).toBeLessThanOrEqual(480);
  });

  test('a video keeps the extension that the player needs', async () => {
    const { uri } = await phone.media.locateMedia(
      await phone.capture('video', createVideoBytes()),
      'media',
    );
    expect(new File(uri).extension).toBe(
      Platform.OS === 'ios' ? '.mov' : '.mp4',
    );
  });

  test('a photo that cannot be resized on a full disk is kept for Retry', async () => {
    const photo = await createPhotoBytes();
    setFreeBytes(photo.length + 100);
    const { id } = await phone.capture('photo', photo);
    await waitFor(() =>
      expect(phone.media.getUploadStatus(id).state).toBe('failed'),
    );
    setFreeBytes(MEGABYTE);
    await phone.media.retryUpload(id);
    expect(await describeImage(await downloadWhenUploaded(id))).toMatchObject({
      width: 400,
    });
  });
});

describe('transfers', () => {
  test('a large video arrives intact without being read whole', async () => {
    const video = createVideoBytes(9 * MEGABYTE + 1);
    const { id } = await phone.capture('video', video);
    expect(hashBytes(await downloadWhenUploaded(id))).toBe(hashBytes(video));
    expect(fileSystemState.largestReadBytes).toBeLessThan(MEGABYTE);
  });

  test('a part that does not fit on the disk rejects with a write error', async () => {
    const uri = writeRecorderFile('video', createVideoBytes(2 * MEGABYTE));
    setFreeBytes(MEGABYTE / 4);
    await expect(
      createDeviceMedia().transfers.uploadFile({
        url: phone.proxy.url,
        uri,
        range: { offset: 0, length: MEGABYTE },
      }),
    ).rejects.toThrow('No space left on device');
  });

  test('an upload leaves files only in the caches', async () => {
    await phone.capture('video', createVideoBytes(9 * MEGABYTE));
    await waitFor(() =>
      expect(listFileUris().sort()).toEqual([
        expect.stringMatching(/Caches\/.*\/originals\//),
        expect.stringMatching(/Caches\/.*\/thumbnails\//),
      ]),
    );
  });

  test('a thumbnail that the system evicted is downloaded again', async () => {
    const thumbnail = await createPhotoBytes();
    const evidence = await createUploadedEvidence(phone.api, 'video', {
      file: createVideoBytes(),
      thumbnail,
    });
    await phone.workspace.sync.requestSync();
    await phone.media.locateMedia(evidence, 'thumbnail');
    for (const entry of Paths.cache.list()) entry.delete();
    const { uri } = await phone.media.locateMedia(evidence, 'thumbnail');
    expect(hashBytes(new File(uri).bytesSync())).toBe(hashBytes(thumbnail));
  });
});

describe('recovery', () => {
  test('a photo shows and uploads after an app update moved the container', async () => {
    phone.proxy.setReachable(false);
    const evidence = await phone.capture('photo', await createPhotoBytes());
    await phone.workspace.close();
    relocateContainer();
    await phone.launch();
    const { uri } = await phone.media.locateMedia(evidence, 'media');
    expect(new File(uri).exists).toBe(true);
    phone.proxy.setReachable(true);
    await phone.workspace.sync.requestSync();
    await phone.waitUntilUploaded(evidence.id);
  });

  test('a marked audio recording is adopted after a kill and an app update', async () => {
    const audio = createAudioBytes();
    const marker = await phone.media.beginCapture('audio');
    await phone.media.setRecordingUri(
      marker,
      writeRecorderFile('audio', audio),
    );
    await phone.workspace.close();
    relocateContainer();
    await phone.launch();
    expect(hashBytes(await downloadWhenUploaded(marker.evidenceId))).toBe(
      hashBytes(audio),
    );
  });

  test("a video in the camera's directory is adopted after a kill", async () => {
    const video = createVideoBytes();
    const { evidenceId } = await phone.media.beginCapture('video');
    writeRecorderFile('video', video);
    await phone.restart();
    expect(hashBytes(await downloadWhenUploaded(evidenceId))).toBe(
      hashBytes(video),
    );
  });

  test('a partial clip is saved after the camera fails without naming it', async () => {
    const marker = await phone.media.beginCapture('video');
    writeRecorderFile('video', createVideoBytes());
    setFreeBytes(0);
    expect(await phone.media.recoverCapture(marker, 30)).toMatchObject({
      kind: 'video',
      durationSec: 30,
      filed: false,
    });
  });

  test.each([
    ['before', -HOUR_MS],
    ['after', HOUR_MS],
  ])(
    "a recording from an hour %s the marker, possibly another teacher's, is not adopted",
    async (_name, offsetMs) => {
      const marker = await phone.media.beginCapture('video');
      fileSystemState.files.get(
        writeRecorderFile('video', createVideoBytes()),
      ).modifiedAt += offsetMs;
      expect(await phone.media.recoverCapture(marker)).toBeUndefined();
    },
  );

  test('a recording is adopted after AsyncStorage lost its database', async () => {
    phone.proxy.setReachable(false);
    const { id } = await phone.capture('audio', createAudioBytes());
    await phone.workspace.close();
    asyncStorageState.values.clear();
    phone.proxy.setReachable(true);
    await phone.launch();
    await phone.waitUntilUploaded(id);
    expect(phone.getEvidence(id).kind).toBe('audio');
  });

  test('cancelling removes the file that the recorder prepared', async () => {
    const marker = await phone.media.beginCapture('audio');
    await phone.media.setRecordingUri(
      marker,
      writeRecorderFile('audio', createAudioBytes(28)),
    );
    await phone.media.cancelCapture(marker);
    expect(listFileUris()).toEqual([]);
  });
});

test.each([
  [10, 0],
  [100, 36],
  [5000, 1024],
])(
  'with %i MB free, a video may take %i MB',
  async (freeMegabytes, expectedMegabytes) => {
    setFreeBytes(freeMegabytes * MEGABYTE);
    expect(await phone.media.getAvailableBytes('video')).toBe(
      expectedMegabytes * MEGABYTE,
    );
  },
);

describe('clearSyncedMedia', () => {
  async function signOut() {
    await phone.workspace.close();
    await clearSyncedMedia({
      device: createDeviceMedia(),
      scope: getSessionScope(phone.session),
    });
  }

  test('keeps only the unsent files', async () => {
    await phone.waitUntilUploaded(
      (await phone.capture('photo', await createPhotoBytes())).id,
    );
    phone.proxy.setReachable(false);
    const unsent = await phone.capture('audio', createAudioBytes());
    await signOut();
    expect(listFileUris()).toEqual([expect.stringContaining(unsent.id)]);
  });

  test("clears expo-image's disk cache", async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    await signOut();
    expect(clearDiskCache).toHaveBeenCalled();
  });
});
