import { signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';

const NOTE_COUNT = 80;

test('a list stays virtualised and scrolled while another screen covers it', async ({
  page,
  account,
  api,
}) => {
  for (let index = 0; index < NOTE_COUNT; index += 1) {
    await api.create('/evidence', {
      kind: 'text',
      text: `Observation ${index}`,
    });
  }
  await signIn(page, account);
  await page
    .getByRole('button', { name: `${NOTE_COUNT} captures to file` })
    .click();
  await page.getByText('Observation 79').hover();
  await page.mouse.wheel(0, 1000);
  const row = page.getByRole('button', { name: /^Observation 67/ });

  await row.click();
  await expect(getButton(page, 'Save')).toBeVisible();
  const mountedRowCount = await page.getByText(/^Observation/).count();
  await getButton(page, 'Back').click();

  expect(mountedRowCount).toBeLessThan(NOTE_COUNT / 2);
  await expect(row).toBeInViewport();
});
