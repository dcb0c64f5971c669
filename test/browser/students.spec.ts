import { expectAccessible, signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getRow } from '../support/browser/locators';
import { seedFilingRecords } from '../support/filingRecords';

test.beforeEach(async ({ page, account, api }) => {
  await seedFilingRecords(api);
  await signIn(page, account);
  await expect(getRow(page, 'Year 3 Science')).toBeVisible();
});

test('search keeps the focus, and the query stays out of the URL', async ({
  page,
}) => {
  await getButton(page, 'Search students').click();
  const searchField = page.getByRole('searchbox', {
    name: 'Name or student ID',
  });
  await expect(searchField).toBeFocused();
  await page.keyboard.type('okafor');

  await expect(getRow(page, 'Ada Okafor')).toContainText('Year 3 Science');
  await expect(searchField).toBeFocused();
  await expect(page).toHaveURL('/app/search');
  await expectAccessible(page);
});
