import { expectAccessible, signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getRow } from '../support/browser/locators';
import { seedFilingRecords } from '../support/filingRecords';
import { createUploadedEvidence } from '../support/mediaApi';
import { createPhotoBytes } from '../support/mediaSamples';

test('a group photo is deleted after consent is withdrawn, and cannot be restored', async ({
  page,
  account,
  api,
}) => {
  const { ada, ben } = await seedFilingRecords(api);
  const { id: evidenceId } = await createUploadedEvidence(api, 'photo', {
    file: await createPhotoBytes(),
  });
  await api.create('/filings', {
    items: [ada, ben].map(({ id }) => ({ evidenceId, studentId: id })),
  });
  await signIn(page, account);
  await getRow(page, 'Year 3 Science').click();
  await getRow(page, 'Ada Okafor').click();
  await getButton(page, 'Edit student').click();
  await page.getByRole('switch', { name: 'No photos or video' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('With 1 other')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Delete Photo/ }).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await page.goto('/app/deleted');
  await expect(getRow(page, 'Photo filed to').locator('img')).toHaveJSProperty(
    'complete',
    true,
  );
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Restore/ }).click();

  await expect(
    page.getByText('No photos or video can be filed to Ada Okafor.'),
  ).toBeVisible();
  await expect
    .poll(async () => (await api.get('/filings')).body.items)
    .toEqual([]);
});
