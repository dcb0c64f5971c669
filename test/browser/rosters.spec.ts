import { expectAccessible, signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getRow } from '../support/browser/locators';
import {
  chooseRosterFile,
  confirmRosterImport,
  importRosterFile,
  openRosterImport,
} from '../support/browser/rosters';
import { buildWorkbook, generateRosterRows } from '../support/rosterFiles';

test.beforeEach(async ({ page, account, api }) => {
  await api.create('/classes', { name: 'Science' });
  await signIn(page, account);
  await getRow(page, 'Science').click();
});

test('a chosen file is imported once', async ({ page }) => {
  await importRosterFile(page, 'excel-windows-1252-semicolon.csv');
  await expect(getRow(page, 'Jörg Weiß')).toBeVisible();

  await openRosterImport(page);
  await chooseRosterFile(page, 'excel-windows-1252-semicolon.csv');

  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
  await expectAccessible(page);
});

test('a workbook of 5,000 rows is previewed in part and reaches the server whole', async ({
  page,
  api,
}) => {
  await openRosterImport(page);
  await chooseRosterFile(page, {
    name: 'school.xlsx',
    mimeType: 'application/octet-stream',
    buffer: buildWorkbook({ School: generateRosterRows(5000) }),
  });
  await expect(page.getByRole('checkbox').first()).toBeAttached();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);

  await confirmRosterImport(page);

  await expect
    .poll(async () => (await api.get('/students?q=04999')).body.items, {
      timeout: 30_000,
    })
    .toHaveLength(1);
});
