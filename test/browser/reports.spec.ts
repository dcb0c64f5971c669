import { readFile } from 'node:fs/promises';
import { expectAccessible, signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getRow } from '../support/browser/locators';
import { seedFilingRecords } from '../support/filingRecords';
import { seedReportRecords } from '../support/reportRecords';
import { joinZipText, readZip } from '../support/zipFiles';

/** Runs in the page. Headless Chromium has no print dialog, so this records a frame's state at `beforeprint`. */
function recordPrintCalls() {
  function recordState({
    target: {
      document: { body, images, fonts },
    },
  }) {
    window.printedState = {
      text: body.textContent,
      imageSizes: Array.from(images, image => [
        image.naturalWidth,
        image.naturalHeight,
      ]),
      fontStatuses: Array.from(fonts, font => font.status),
    };
  }
  document.addEventListener(
    'load',
    ({ target }) =>
      target.contentWindow?.addEventListener('beforeprint', recordState),
    { capture: true },
  );
}

test.beforeEach(async ({ page, account, api }) => {
  await seedReportRecords({ ...(await seedFilingRecords(api)), api });
  await signIn(page, account);
  await getRow(page, 'Year 3 Science').click();
  await getRow(page, 'Ada Okafor').click();
  await getButton(page, 'More actions').click();
});

test('a report prints offline, with its fonts and an upright photo', async ({
  page,
  context,
}) => {
  await page.evaluate(recordPrintCalls);
  await getButton(page, 'Create report').click();
  const photoCheckbox = page.getByRole('checkbox', { name: 'A tall tower' });
  await photoCheckbox.check();
  await expect(photoCheckbox.locator('img')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);
  await getButton(page, 'Print or save as PDF').click();

  await expect
    .poll(() => page.evaluate(() => window.printedState))
    .toEqual({
      text: expect.stringMatching(
        /Ada Okafor.*Accuracy.*Careful measuring.*A tall tower/s,
      ),
      imageSizes: [[450, 900]],
      fontStatuses: Array(4).fill('loaded'),
    });
});

test('leaving the screen removes the printed document', async ({ page }) => {
  await getButton(page, 'Create report').click();
  await getButton(page, 'Print or save as PDF').click();
  await expect(page.locator('iframe')).toHaveCount(1);

  await getButton(page, 'Back').click();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test("a student's ZIP downloads from a signed URL", async ({ page }) => {
  await getButton(page, 'Export everything').click();
  await page.getByRole('checkbox', { name: 'Evidence shared' }).check();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download ZIP').click(),
  ]);

  const text = joinZipText(readZip(await readFile(await download.path())));
  expect(download.suggestedFilename()).toMatch(/Ada Okafor\.zip$/);
  expect(text).toContain('Built a bridge');
  expect(text).not.toMatch(/Argued with Ben|Tires after lunch/);
});
