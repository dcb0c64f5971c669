import { signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';
import { parseSignInMail, requestSignInMail } from '../support/signInMail';

test('a link signs in from a new tab while the requesting tab is open', async ({
  page,
  context,
  server,
  account,
}) => {
  await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(account.email);
  await getButton(page, 'E-mail me a link').click();
  await getButton(page, 'Send the link').click();
  const { url } = parseSignInMail(
    await server.mail.waitForMessage(account.email),
  );

  const linkPage = await context.newPage();
  await linkPage.goto(url);
  await getButton(linkPage, 'Continue here').click();

  await expect(linkPage.getByText('No classes yet')).toBeVisible();
});

test('opening a link removes its token from the address and spends nothing', async ({
  page,
  server,
  account,
}) => {
  const { url, token } = await requestSignInMail(server, account.email);
  await page.goto(url);
  await expect(
    page.getByRole('button', { name: 'Open the app' }),
  ).toBeVisible();

  await expect(page).toHaveURL('/app/');
  expect(
    (await server.api.post('/auth/magic-link/verify', { token })).status,
  ).toBe(200);
});

test('a link opened in a signed-in tab asks first', async ({
  page,
  server,
  account,
}) => {
  await signIn(page, account);
  const { url } = await requestSignInMail(server, account.email);
  await page.goto(url);
  await getButton(page, 'Keep this account').click();

  await expect(page.getByText('No classes yet')).toBeVisible();
  await expect(page).not.toHaveURL(/token/);
});
