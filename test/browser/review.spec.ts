import { expectAccessible, signIn } from '../support/browser/actions';
import {
  captureEvidence,
  continueToFiling,
  openCapture,
} from '../support/browser/capture';
import {
  openEvidence,
  saveFiling,
  selectStudent,
} from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';
import { createFiledNote, seedFilingRecords } from '../support/filingRecords';
import { createUploadedEvidence } from '../support/mediaApi';
import { createPhotoBytes } from '../support/mediaSamples';

function getCards(page) {
  return page.getByRole('main').getByRole('button', { name: /^Note/ });
}

async function openReview(page, account) {
  await signIn(page, account);
  await page.goto('/app/review');
}

test.describe('filters', () => {
  test.use({ timezoneId: 'America/New_York' });

  test.beforeEach(async ({ page, account, api }) => {
    const { ada, ben, cleo, beanDiary, countingGoal } =
      await seedFilingRecords(api);
    await createFiledNote(api, 'Note on counting', [ada], {
      purpose: 'goalTrial',
      goalIds: [countingGoal.id],
      trialMet: true,
    });
    // The evening of 2 March and the morning of 3 March in New York.
    await createFiledNote(api, 'Note on beans', [ben], {
      activityId: beanDiary.id,
      capturedAt: '2025-03-03T04:30:00Z',
    });
    await createFiledNote(api, 'Note on paint', [cleo], {
      capturedAt: '2025-03-03T05:30:00Z',
    });
    await openReview(page, account);
    await expect(getCards(page)).toHaveCount(3);
  });

  test('reads a custom range in the device’s time zone', async ({ page }) => {
    await getButton(page, 'Date').click();
    await page.getByLabel('From', { exact: true }).fill('2025-03-01');
    await page.getByLabel('To', { exact: true }).fill('2025-03-02');
    await expectAccessible(page);
    await getButton(page, 'Show these dates').click();
    await expect(getCards(page)).toHaveText([/Note on beans/]);
  });
});

test('scrolls to the oldest item while rendering only a window of cards', async ({
  page,
  account,
  api,
}) => {
  const { ada } = await seedFilingRecords(api);
  for (let day = 1; day <= 110; day += 1) {
    await createFiledNote(api, `Note ${day}`, [ada], {
      capturedAt: new Date(2025, 0, day).toISOString(),
    });
  }
  await openReview(page, account);
  await getCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
  expect(await getCards(page).count()).toBeLessThan(48);
});

test.describe('evidence from another device', () => {
  /** Captures and files on `secondPage`, and opens the filing on `page`. */
  async function openRemoteCapture({ page, secondPage, account, api }, kind) {
    await seedFilingRecords(api);
    await signIn(secondPage, account);
    await openCapture(secondPage);
    await captureEvidence(secondPage, kind);
    await continueToFiling(secondPage);
    await selectStudent(secondPage, 'Ada Okafor');
    await saveFiling(secondPage);
    await expect
      .poll(async () => (await api.get('/evidence')).body.items)
      .toMatchObject([{ filed: true, uploadState: 'uploaded' }]);
    await openReview(page, account);
    await openEvidence(page, 'Ada Okafor');
  }

  test.describe('a photo', () => {
    function getPhoto(page) {
      return page.getByRole('dialog').getByRole('img', { name: 'Photo' });
    }

    async function getScale(page) {
      const { width } = await getPhoto(page).boundingBox();
      return width / page.viewportSize().width;
    }

    test.beforeEach(async ({ page, account, api }) => {
      const { ada } = await seedFilingRecords(api);
      const { id } = await createUploadedEvidence(api, 'photo', {
        file: await createPhotoBytes(),
      });
      await api.create('/filings', { evidenceId: id, studentId: ada.id });
      await openReview(page, account);
      await openEvidence(page, 'Ada Okafor');
      await getButton(page, 'Open photo full screen').click();
      await expect.poll(() => getScale(page)).toBeCloseTo(1);
    });

    test('zooms with the wheel', async ({ page }) => {
      await getPhoto(page).hover();
      await page.mouse.wheel(0, -400);
      await expect.poll(() => getScale(page)).toBeGreaterThan(2);
    });

    test('zooms with a double tap', async ({ page }) => {
      await getPhoto(page).dblclick({ delay: 30 });
      await expect.poll(() => getScale(page)).toBeGreaterThan(2);
    });

    test('zooms with a pinch', async ({ page, context }) => {
      const session = await context.newCDPSession(page);
      const sendTouches = (type, offsets) =>
        session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: offsets.map(offset => ({ x: 195 + offset, y: 420 })),
        });
      await sendTouches('touchStart', [-30, 30]);
      for (let offset = 35; offset <= 150; offset += 5)
        await sendTouches('touchMove', [-offset, offset]);
      await sendTouches('touchEnd', []);
      await expect.poll(() => getScale(page)).toBeGreaterThan(2);
    });
  });

  test('a video seeks and plays to its end', async ({
    page,
    secondPage,
    account,
    api,
  }) => {
    await openRemoteCapture({ page, secondPage, account, api }, 'video');
    const video = page.locator('video[controls]');
    await expect(video).toHaveJSProperty('readyState', 4);
    await video.evaluate(async (element: HTMLVideoElement) => {
      element.currentTime = 1;
      await element.play();
    });
    await expect(video).toHaveJSProperty('ended', true);
    expect(
      await video.evaluate((element: HTMLVideoElement) =>
        element.played.start(0),
      ),
    ).toBeCloseTo(1, 0);
  });

  test('a recording seeks, plays and rewinds', async ({
    page,
    secondPage,
    account,
    api,
  }) => {
    await openRemoteCapture({ page, secondPage, account, api }, 'audio');
    const slider = page.getByRole('slider', { name: 'Playback position' });
    await expectAccessible(page);
    await slider.click();
    await expect(slider).toHaveAttribute('aria-valuetext', /^0:01 of/);
    await getButton(page, 'Play').click();
    await expect(slider).toHaveValue('0');
    await expect(getButton(page, 'Play')).toBeVisible();
  });
});

test('rows do not overlap after a sync moves the taller cards to the other column', async ({
  page,
  account,
  api,
}) => {
  const { ada } = await seedFilingRecords(api);
  for (const caption of [null, 'A caption', null, 'A caption'])
    await createFiledNote(api, 'Note', [ada], { caption });
  await openReview(page, account);
  await expect(getCards(page)).toHaveCount(4);

  await createFiledNote(api, 'Note', [ada]);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(getCards(page)).toHaveCount(5);

  const tallCard = await getCards(page).nth(1).boundingBox();
  const cardBelow = await getCards(page).nth(3).boundingBox();
  expect(cardBelow.y).toBeGreaterThan(tallCard.y + tallCard.height);
});
