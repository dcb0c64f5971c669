import sharp from 'sharp';
import { listServerRecords } from '../support/apiRecords';
import { signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';
import { importFiles } from '../support/browser/mediaImport';
import { downloadBytes } from '../support/mediaApi';
import { createPhotoBytes, describeImage } from '../support/mediaSamples';
import {
  createMovieBytes,
  LOCATION,
  LOCATION_BOX,
} from '../support/movieSamples';

async function createRotatedPhoto() {
  const buffer = await sharp(await createPhotoBytes({ orientation: 6 }))
    .withExifMerge({ IFD2: { DateTimeOriginal: '2025:06:03 09:15:00' } })
    .toBuffer();
  return { name: 'poster.jpg', mimeType: 'image/jpeg', buffer };
}

function createVideo(name, options) {
  return { name, mimeType: 'video/mp4', buffer: createMovieBytes(options) };
}

async function waitForOnlyUpload(api) {
  const listEvidence = () => listServerRecords(api, 'evidence');
  await expect.poll(listEvidence).toMatchObject([{ uploadState: 'uploaded' }]);
  return (await listEvidence())[0];
}

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await page.goto('/app/inbox');
});

test('a rotated photo is uploaded upright, with its date and without GPS', async ({
  page,
  api,
}) => {
  await importFiles(page, [await createRotatedPhoto()]);

  const { id, capturedAt } = await waitForOnlyUpload(api);

  expect(capturedAt).toBe('2025-06-03T08:15:00.000Z');
  for (const variant of ['media', 'thumbnail']) {
    expect(await describeImage(await downloadBytes(api, id, variant))).toEqual({
      width: 200,
      height: 400,
      hasExif: false,
    });
  }
});

test('a transparent drawing gets a white background', async ({ page, api }) => {
  const buffer = await sharp({
    create: { width: 8, height: 8, channels: 4, background: '#0000' },
  })
    .png()
    .toBuffer();
  await importFiles(page, [
    { name: 'drawing.png', mimeType: 'image/png', buffer },
  ]);

  const { id } = await waitForOnlyUpload(api);

  const [red] = await sharp(await downloadBytes(api, id))
    .raw()
    .toBuffer();
  expect(red).toBe(255);
});

test('a video loses its location, while other files are refused', async ({
  page,
  api,
}) => {
  await importFiles(page, [
    {
      name: 'plan.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF'),
    },
    createVideo('assembly.mp4', { durationSec: 400 }),
    createVideo('dance.mp4', { movieBoxes: [LOCATION_BOX], hasGpsTrack: true }),
  ]);

  await expect(page.getByRole('dialog')).toContainText(
    /plan\.pdfOnly photos.*assembly\.mp4This video is longer than 5 minutes/,
  );
  await getButton(page, 'Done').click();
  const { id } = await waitForOnlyUpload(api);
  expect((await downloadBytes(api, id)).toString('latin1')).not.toContain(
    LOCATION,
  );
});
