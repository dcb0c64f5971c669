import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { FileCache } from '@/services/media/fileCache';
import {
  captureMedia,
  waitUntil,
  waitUntilMediaSynced,
} from '../support/device/mediaActions';
import { createUploadedEvidence } from '../support/mediaApi';
import {
  createAudioBytes,
  createPhotoBytes,
  createVideoBytes,
  describeImage,
} from '../support/mediaSamples';
import { setUpDeviceFixture } from './mediaFixture';

const fixture = setUpDeviceFixture();
const photo = await createPhotoBytes({ width: 960, height: 720 });
const thumbnail = await createPhotoBytes();

async function pullRemoteEvidence(
  kind = 'photo',
  files = { file: photo, thumbnail },
) {
  const evidence = await createUploadedEvidence(fixture.api, kind, files);
  await fixture.device.sync();
  return evidence;
}

async function readLocalFile(evidence, variant) {
  const { uri } = await fixture.mediaService.locateMedia(evidence, variant);
  return fixture.device.media.readFile(uri);
}

test.each([
  ['video', createVideoBytes()],
  ['audio', createAudioBytes()],
])(
  '%s from another device streams from a URL that needs no token',
  async (kind, bytes) => {
    const otherDevice = await fixture.addDevice();
    const { id } = await captureMedia(otherDevice, kind, bytes);
    await waitUntilMediaSynced(otherDevice);
    await fixture.device.sync();
    const { uri } = await fixture.mediaService.locateMedia(
      fixture.device.store.records.get('evidence', id),
      'media',
    );
    expect(Buffer.from(await (await fetch(uri)).arrayBuffer())).toEqual(bytes);
  },
);

test.each([
  ['media', photo],
  ['thumbnail', thumbnail],
])(
  "a photo's %s that was shown once is available offline after a restart",
  async (variant, bytes) => {
    const evidence = await pullRemoteEvidence();
    await readLocalFile(evidence, variant);
    fixture.device.proxy.setOnline(false);
    await fixture.device.restart();
    expect(await readLocalFile(evidence, variant)).toEqual(bytes);
  },
);

test("this device's uploaded video plays offline after a restart", async () => {
  const video = createVideoBytes();
  const { id } = await captureMedia(fixture.device, 'video', video);
  await waitUntilMediaSynced(fixture.device);
  fixture.device.proxy.setOnline(false);
  await fixture.device.restart();
  expect(
    await readLocalFile(
      fixture.device.store.records.get('evidence', id),
      'media',
    ),
  ).toEqual(video);
});

test('a file that is still on another device is notUploaded', async () => {
  const evidence = await fixture.api.create('/evidence', { kind: 'video' });
  expect(await fixture.mediaService.locateMedia(evidence, 'media')).toEqual({
    state: 'notUploaded',
  });
});

test('a photo that was uploaded without a thumbnail gets one on the device', async () => {
  const evidence = await pullRemoteEvidence('photo', { file: photo });
  expect(
    await describeImage(await readLocalFile(evidence, 'thumbnail')),
  ).toMatchObject({ width: 480, height: 360 });
});

test("a captive portal's page is not cached as a thumbnail", async () => {
  const evidence = await pullRemoteEvidence();
  fixture.device.proxy.addFault({
    type: 'portal',
    match: ({ path }) => path.includes('/thumbnail?'),
  });
  expect(await fixture.mediaService.locateMedia(evidence, 'thumbnail')).toEqual(
    { state: 'offline' },
  );
  expect(await readLocalFile(evidence, 'thumbnail')).toEqual(thumbnail);
});

describe('thumbnail downloads', () => {
  const countDownloads = () =>
    fixture.device.proxy.requests.filter(({ path }) =>
      path.includes('/thumbnail?'),
    ).length;

  test('are shared between rows of the same evidence', async () => {
    const evidence = await pullRemoteEvidence();
    await Promise.all(
      Array.from({ length: 10 }, () => readLocalFile(evidence, 'thumbnail')),
    );
    expect(countDownloads()).toBe(1);
  });

  test('run four at a time, and those of rows that scrolled away never start', async () => {
    const items = await Promise.all(
      Array.from({ length: 10 }, () => pullRemoteEvidence()),
    );
    const controller = new AbortController();
    const { transfers } = fixture.device.media;
    const { downloadFile } = transfers;
    transfers.downloadFile = request => {
      controller.abort();
      return downloadFile(request);
    };
    await Promise.all(
      items.map(item =>
        fixture.mediaService.locateMedia(item, 'thumbnail', controller.signal),
      ),
    );
    expect(countDownloads()).toBe(4);
  });
});

test.each([
  [
    'a pulled deletion',
    ({ id }) =>
      fixture.api
        .delete(`/evidence/${id}`, { permanent: true })
        .then(fixture.device.sync),
  ],
  ['signing out', () => fixture.device.controller.signOut()],
])('%s removes the cached files', async (_name, action) => {
  const evidence = await pullRemoteEvidence();
  await readLocalFile(evidence, 'media');
  await readLocalFile(evidence, 'thumbnail');
  await fixture.device.restart();
  await action(evidence);
  expect(fixture.device.media.listUris()).toEqual([]);
});

test('a cached file that a restored server lacks is uploaded again', async () => {
  const { device, server, account } = fixture;
  const audio = createAudioBytes();
  await captureMedia(device, 'audio', audio);
  await waitUntilMediaSynced(device);
  await sql`
    with stamps as (update version_stamps set stamp = gen_random_uuid() where teacher_id = ${account.id} returning *),
      teacher as (update teachers set stamp = stamps.stamp from stamps where id = teacher_id and stamps.version = teachers.version)
    update evidence set remote_path = null, upload_state = 'local' where teacher_id = ${account.id}
  `.execute(server.app.database);
  await device.sync();
  await waitUntil(() => device.media.uploadedBytes === 2 * audio.length);
  await waitUntilMediaSynced(device);
  expect(await fixture.listServerEvidence()).toMatchObject([
    { uploadState: 'uploaded' },
  ]);
});

describe('a cache with room for two files', () => {
  async function fillCache(isRetained) {
    const { media } = fixture.device;
    const cache = new FileCache(
      media.openDirectories('scope').originals,
      200,
      isRetained,
    );
    const addFile = id =>
      cache.importFile(
        id,
        media.writeCameraFile('video', Buffer.alloc(100)),
        `${id}.video`,
      );
    await addFile('first');
    await addFile('second');
    const listIds = () =>
      media.listUris().map(uri => uri.match(/(\w+)\.video$/)[1]);
    return { cache, addFile, listIds };
  }

  test('evicts the least recently used', async () => {
    const { cache, addFile, listIds } = await fillCache(() => false);
    await cache.getUri('first');
    await addFile('third');
    expect(listIds()).toEqual(['first', 'third']);
  });

  test('does not evict a file that is playing', async () => {
    const { addFile, listIds } = await fillCache(id => id === 'first');
    await addFile('third');
    expect(listIds()).toEqual(['first', 'third']);
  });
});
