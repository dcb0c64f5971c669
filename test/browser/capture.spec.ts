import { listServerRecords } from '../support/apiRecords';
import {
  expectAccessible,
  restartApp,
  signIn,
} from '../support/browser/actions';
import {
  getNoteField,
  openCapture,
  readElapsedSec,
  SAMPLE_NOTE,
  saveToInbox,
  selectMode,
  startRecording,
  takePhoto,
  writeNote,
} from '../support/browser/capture';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await openCapture(page);
});

async function expectUploadedKinds(api, kinds) {
  await expect
    .poll(() => listServerRecords(api, 'evidence'))
    .toMatchObject(kinds.map(kind => ({ kind, uploadState: 'uploaded' })));
}

/** The duration of the sound that Chromium decodes from the only uploaded recording. */
async function decodeDurationSec(page, api) {
  const [{ id }] = await listServerRecords(api, 'evidence');
  const { path } = (await api.get(`/evidence/${id}/media-url`)).body;
  return page.evaluate(async url => {
    const bytes = await (await fetch(url)).arrayBuffer();
    return (await new AudioContext().decodeAudioData(bytes)).duration;
  }, path);
}

function advanceClock(page, seconds) {
  return page.evaluate(offsetMs => {
    const now = performance.now.bind(performance);
    performance.now = () => now() + offsetMs;
  }, seconds * 1000);
}

test('a double tap on the shutter takes one photo', async ({ page, api }) => {
  await getButton(page, 'Take photo').dblclick();
  await saveToInbox(page);

  await expectUploadedKinds(api, ['photo']);
});

test('Retake deletes the photo and reopens the camera', async ({
  page,
  api,
}) => {
  await takePhoto(page);
  await expectUploadedKinds(api, ['photo']);

  await getButton(page, 'Retake').click();

  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await expectUploadedKinds(api, []);
});

test('a kill at the preview keeps the photo', async ({
  page,
  api,
  context,
}) => {
  await context.route('**/evidence**', route => route.abort());
  await takePhoto(page);

  const newPage = await restartApp(page);
  await context.unrouteAll();
  await newPage.reload();

  await expectUploadedKinds(api, ['photo']);
});

for (const mode of ['Video', 'Audio']) {
  const kind = mode.toLowerCase();

  test(`a kill during ${kind} recording keeps what was recorded`, async ({
    page,
    api,
  }) => {
    await selectMode(page, mode);
    await startRecording(page, 5);

    const newPage = await restartApp(page);

    await expectUploadedKinds(api, [kind]);
    expect(await decodeDurationSec(newPage, api)).toBeGreaterThan(1.5);
  });

  test(`the browser's Back button saves a running ${kind} recording`, async ({
    page,
    api,
  }) => {
    await selectMode(page, mode);
    await startRecording(page);

    await page.goBack();

    await expect(page.getByText('Saved to Inbox')).toBeVisible();
    await expect(
      page.getByRole('heading', { name: 'Dashboard' }),
    ).toBeVisible();
    await expectUploadedKinds(api, [kind]);
    await expect(page).toHaveURL(/\/app\/?$/);
  });
}

test('video counts down to five minutes, then stops and is kept', async ({
  page,
  api,
}) => {
  await selectMode(page, 'Video');
  await startRecording(page);

  await advanceClock(page, 270);
  await expect(page.getByText(/^\d+ seconds left$/)).toBeVisible();
  await advanceClock(page, 30);

  await expect(page.getByText(/stopped at the 5:00 limit/)).toBeVisible();
  await expectUploadedKinds(api, ['video']);
});

test('a pause is left out of an audio recording', async ({ page, api }) => {
  await selectMode(page, 'Audio');
  await startRecording(page);

  await getButton(page, 'Pause recording').click();
  const pausedAtSec = await readElapsedSec(page);
  await page.waitForTimeout(4000);
  await getButton(page, 'Resume recording').click();
  await expect.poll(() => readElapsedSec(page)).toBeGreaterThan(pausedAtSec);
  await getButton(page, 'Stop recording').click();

  await expectUploadedKinds(api, ['audio']);
  const [{ durationSec }] = await listServerRecords(api, 'evidence');
  expect(
    Math.abs((await decodeDurationSec(page, api)) - durationSec),
  ).toBeLessThan(2);
});

test('the level meter follows the microphone', async ({ page }) => {
  await selectMode(page, 'Audio');
  const meter = page.getByRole('meter', { name: 'Microphone level' });
  await expect(meter).toHaveAttribute('aria-valuenow', '0');

  await startRecording(page);

  await expect(meter).toHaveAttribute('aria-valuenow', /^[1-9]\d+$/);
});

test('turning the device does not interrupt a video', async ({ page }) => {
  await selectMode(page, 'Video');
  await startRecording(page);
  const video = await page.locator('video').elementHandle();

  await page.setViewportSize({ width: 844, height: 390 });

  const elapsedSec = await readElapsedSec(page);
  await expect.poll(() => readElapsedSec(page)).toBeGreaterThan(elapsedSec);
  expect(await video.evaluate(element => element.isConnected)).toBe(true);
  await expect(getButton(page, 'Stop recording')).toBeInViewport({ ratio: 1 });
});

test('full storage stops a recording and saves it', async ({ page, api }) => {
  await selectMode(page, 'Audio');
  await startRecording(page);

  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1000, usage: 1000 });
  });

  await expect(
    page.getByText(/Storage is full, so recording stopped/),
  ).toBeVisible();
  await expectUploadedKinds(api, ['audio']);
});

test('a half-typed note and the mode survive a kill', async ({ page }) => {
  await writeNote(page);
  await selectMode(page, 'Audio');
  await selectMode(page, 'Text');
  await expect(getNoteField(page)).toHaveValue(SAMPLE_NOTE);

  const newPage = await restartApp(page);
  await openCapture(newPage);

  await expect(getNoteField(newPage)).toHaveValue(SAMPLE_NOTE);
});

test('every mode and the preview meet WCAG 2.2 AA', async ({ page }) => {
  for (const mode of ['Text', 'Photo', 'Video', 'Audio']) {
    await selectMode(page, mode);
    await expectAccessible(page);
  }
  await startRecording(page);
  await expectAccessible(page);
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Play')).toBeVisible();
  await expectAccessible(page);
});
