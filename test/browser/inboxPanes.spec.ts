import { signIn } from '../support/browser/actions';
import { selectStudent } from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getField, getRow } from '../support/browser/locators';
import { seedFilingRecords } from '../support/filingRecords';

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, account, api }) => {
  await seedFilingRecords(api);
  for (const text of ['Older note', 'Newer note'])
    await api.create('/evidence', { kind: 'text', text });
  await signIn(page, account);
  await getRow(page, '2 captures to file').click();
  await getRow(page, 'Newer note').click();
  await getField(page, 'Caption').fill('Counted to ten');
});

test('Save opens the next capture in an empty form, and offers Undo', async ({
  page,
}) => {
  await selectStudent(page, 'Ada Okafor');
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Older note')).toHaveAttribute(
    'aria-current',
    'true',
  );
  await expect(getField(page, 'Caption')).toBeEmpty();
  await expect(getButton(page, 'Undo')).toBeVisible();
});

test('opening another capture asks before it discards a caption', async ({
  page,
}) => {
  await getRow(page, 'Older note').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Caption')).toHaveValue('Counted to ten');
});

test('the Inbox item of the rail keeps a caption', async ({ page }) => {
  await getButton(page, 'Inbox, 2 items').click();

  await expect(getField(page, 'Caption')).toHaveValue('Counted to ten');
});
