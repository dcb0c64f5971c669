import path from 'node:path';
import { build } from 'esbuild';
import { expect, test } from '../support/browser/fixtures';
import { downloadBytes } from '../support/mediaApi';
import {
  createPhotoBytes,
  createVideoBytes,
  describeImage,
  hashBytes,
  MEGABYTE,
} from '../support/mediaSamples';

// Chromium's test camera cannot produce these inputs, so they go straight to the browser's `DeviceMedia`.
const { outputFiles } = await build({
  stdin: {
    contents: `import { createDeviceMedia } from './deviceMedia.web'; window.device = createDeviceMedia();`,
    resolveDir: path.join(import.meta.dirname, '../../app/src/services/media'),
  },
  bundle: true,
  write: false,
});

function toDataUri(bytes, contentType) {
  return `data:${contentType};base64,${bytes.toString('base64')}`;
}

function importFile(page, scope, directoryName, isCachePersistent = true) {
  return page.evaluate(
    options =>
      window.device
        .openDirectories(options.scope, options.isCachePersistent)
        [options.directoryName].importFile('data:,content', 'file'),
    { scope, directoryName, isCachePersistent },
  );
}

function listFiles(page, scope, directoryName) {
  return page.evaluate(
    options =>
      window.device
        .openDirectories(options.scope, true)
        [options.directoryName].listFiles(),
    { scope, directoryName },
  );
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(outputFiles[0].text);
  await page.goto('/');
});

test('a rotated photo is rendered upright without its GPS tag', async ({
  page,
}) => {
  const photo = await createPhotoBytes({
    width: 400,
    height: 200,
    orientation: 6,
  });
  const renderedBytes = await page.evaluate(
    async uri => {
      const renderedUri = await window.device.images.renderPhoto(uri, {
        maxEdge: 100,
        quality: 0.8,
      });
      return [
        ...new Uint8Array(await (await fetch(renderedUri)).arrayBuffer()),
      ];
    },
    toDataUri(photo, 'image/jpeg'),
  );
  expect(await describeImage(Buffer.from(renderedBytes))).toEqual({
    width: 50,
    height: 100,
    hasExif: false,
  });
});

test('parts of a stored file arrive byte for byte', async ({ page, api }) => {
  const video = createVideoBytes(MEGABYTE);
  const evidence = await api.create('/evidence', { kind: 'video' });
  await page.evaluate(
    async ({ dataUri, id, size, token }) => {
      const { unsent } = window.device.openDirectories('teacher', true);
      await unsent.importFile(dataUri, 'video');
      for (const offset of [0, size / 2]) {
        await window.device.transfers.uploadFile({
          url: `/evidence/${id}/upload?uploadId=${id}&offset=${offset}&size=${size}`,
          headers: { authorization: `Bearer ${token}` },
          fieldName: 'file',
          uri: await unsent.getUri('video'),
          range: { offset, length: size / 2 },
          onProgress() {},
        });
      }
    },
    {
      dataUri: toDataUri(video, 'video/mp4'),
      id: evidence.id,
      size: video.length,
      token: api.token,
    },
  );
  expect(hashBytes(await downloadBytes(api, evidence.id))).toBe(
    hashBytes(video),
  );
});

test('a session that ends with its tab stores unsent files but no cached ones', async ({
  page,
}) => {
  await importFile(page, 'teacher', 'unsent', false);
  await importFile(page, 'teacher', 'thumbnails', false);
  await page.reload();
  expect(await listFiles(page, 'teacher', 'unsent')).toHaveLength(1);
  expect(await listFiles(page, 'teacher', 'thumbnails')).toEqual([]);
});

test("clearing one teacher's directory leaves another's", async ({ page }) => {
  await importFile(page, 'teacher', 'originals');
  await importFile(page, 'teacher2', 'originals');
  await page.evaluate(() =>
    window.device.openDirectories('teacher', true).originals.removeAllFiles(),
  );
  expect(await listFiles(page, 'teacher', 'originals')).toEqual([]);
  expect(await listFiles(page, 'teacher2', 'originals')).toHaveLength(1);
});

for (const mimeType of ['video/webm', 'video/mp4']) {
  test(`a MediaRecorder's ${mimeType} gets a poster`, async ({ page }) => {
    const posterWidth = await page.evaluate(
      async options => {
        const recorder = new MediaRecorder(
          await navigator.mediaDevices.getUserMedia({ video: true }),
          options,
        );
        const { data } = await new Promise(resolve => {
          recorder.ondataavailable = resolve;
          recorder.start();
          setTimeout(() => recorder.stop(), 1500);
        });
        const poster = new Image();
        poster.src = await window.device.images.renderVideoPoster(
          URL.createObjectURL(data),
          { maxEdge: 100, quality: 0.7 },
        );
        await poster.decode();
        return poster.naturalWidth;
      },
      { mimeType },
    );
    expect(posterWidth).toBe(100);
  });
}

test('only recently requested thumbnails keep their object URL', async ({
  page,
}) => {
  const keepsUrl = await page.evaluate(async () => {
    const { thumbnails } = window.device.openDirectories('scope', false);
    async function addThumbnail(name) {
      await thumbnails.importFile('data:,content', name);
      return thumbnails.getUri(name);
    }
    const oldUrl = await addThumbnail('old');
    const recentUrl = await addThumbnail('recent');
    for (let index = 0; index < 200; index += 1) {
      await thumbnails.getUri('recent');
      await addThumbnail(`other-${index}`);
    }
    return {
      old: oldUrl === (await thumbnails.getUri('old')),
      recent: recentUrl === (await thumbnails.getUri('recent')),
    };
  });

  expect(keepsUrl).toEqual({ old: false, recent: true });
});
