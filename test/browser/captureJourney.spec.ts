import { listServerRecords } from '../support/apiRecords';
import { signIn } from '../support/browser/actions';
import {
  captureEvidence,
  continueToFiling,
  openCapture,
  SAMPLE_NOTE,
} from '../support/browser/capture';
import {
  openEvidence,
  saveFiling,
  selectStudent,
} from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';
import { downloadBytes } from '../support/mediaApi';
import { describeImage, hashBytes } from '../support/mediaSamples';

/** expo-audio plays through an element that is not in the document. */
function trackPlayback() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.playedElement = this;
    return play.call(this);
  };
}

test.beforeEach(async ({ page, secondPage, api, account }) => {
  const schoolClass = await api.create('/classes', { name: 'Year 3' });
  await api.create('/students', {
    firstName: 'Ada',
    lastName: 'Okafor',
    classIds: [schoolClass.id],
  });
  await page.addInitScript(trackPlayback);
  await secondPage.addInitScript(trackPlayback);
  await signIn(page, account);
  await page.getByRole('button', { name: /Year 3/ }).click();
});

async function fileOffline(page, kind) {
  await page.context().setOffline(true);
  await openCapture(page);
  await captureEvidence(page, kind);
  await continueToFiling(page);
  await selectStudent(page, 'Ada Okafor');
  await saveFiling(page);
  await expect(page.getByText('Filed to Ada Okafor')).toBeVisible();
  await getButton(page, 'Back').click();
}

async function openFiling(page) {
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Review').click();
  await openEvidence(page, 'Ada Okafor');
  await expect(getButton(page, 'File again')).toBeVisible();
}

async function openFilingOnSecondDevice(secondPage, account) {
  await signIn(secondPage, account);
  await openFiling(secondPage);
}

async function reconnectAndUpload(page, api) {
  const listEvidence = () => listServerRecords(api, 'evidence');
  expect(await listEvidence()).toEqual([]);
  await page.context().setOffline(false);
  await expect
    .poll(listEvidence)
    .toMatchObject([{ uploadState: 'uploaded', filed: true }]);
  return (await listEvidence())[0];
}

/** The SHA-256 of the file that an image, video or audio element has loaded. */
function hashSource(element) {
  return element.evaluate(async ({ currentSrc }) => {
    const response = await fetch(currentSrc);
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await response.arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  });
}

/** Plays the open filing for a second, and returns the element that played it. */
async function playRecording(page, kind) {
  if (kind === 'audio') await getButton(page, 'Play').click();
  else await page.locator('video').evaluate(video => video.play());
  await page.waitForFunction(() => window.playedElement?.currentTime > 1);
  return page.evaluateHandle(() => window.playedElement);
}

function getPhoto(page) {
  return getButton(page, 'Open photo full screen').locator('img').last();
}

test('a photo filed offline is uploaded byte for byte and shows on a second device', async ({
  page,
  secondPage,
  api,
  account,
}) => {
  await fileOffline(page, 'photo');
  await openFiling(page);
  await getPhoto(page).evaluate(image => image.decode());
  const storedHash = await hashSource(getPhoto(page));

  const evidence = await reconnectAndUpload(page, api);
  await openFilingOnSecondDevice(secondPage, account);

  const bytes = await downloadBytes(api, evidence.id);
  expect(hashBytes(bytes)).toBe(storedHash);
  const { width } = await describeImage(bytes);
  expect(width).toBeGreaterThanOrEqual(1280);
  await expect(getPhoto(secondPage)).toHaveJSProperty('naturalWidth', width);
  expect(await hashSource(getPhoto(secondPage))).toBe(hashBytes(bytes));
});

for (const kind of ['video', 'audio']) {
  test(`${kind} filed offline is uploaded byte for byte and plays on a second device`, async ({
    page,
    secondPage,
    api,
    account,
  }) => {
    await fileOffline(page, kind);
    await openFiling(page);
    const recordedHash = await hashSource(await playRecording(page, kind));

    const evidence = await reconnectAndUpload(page, api);
    await openFilingOnSecondDevice(secondPage, account);
    const player = await playRecording(secondPage, kind);

    expect(evidence.kind).toBe(kind);
    expect(evidence.durationSec).toBeGreaterThanOrEqual(2);
    expect(hashBytes(await downloadBytes(api, evidence.id))).toBe(recordedHash);
    expect(await hashSource(player)).toBe(recordedHash);
    expect(
      await player.evaluate(element => element.webkitAudioDecodedByteCount),
    ).toBeGreaterThan(0);
  });
}

test('a note filed offline shows on a second device', async ({
  page,
  secondPage,
  api,
  account,
}) => {
  await fileOffline(page, 'text');

  const evidence = await reconnectAndUpload(page, api);
  await openFilingOnSecondDevice(secondPage, account);

  expect(evidence).toMatchObject({ kind: 'text', text: SAMPLE_NOTE });
  await expect(
    secondPage.getByText(SAMPLE_NOTE).filter({ visible: true }),
  ).toHaveCount(1);
});
