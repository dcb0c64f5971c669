import remove from 'lodash/remove.js';
import { signIn } from '../support/browser/actions';
import { WORKSPACE_SCRIPT } from '../support/browser/firstVisit';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';

test('a screen that was never opened works offline', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await page.context().setOffline(true);

  await getButton(page, 'Search students').click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('signing in succeeds on a retry after the workspace script failed', async ({
  page,
  account,
  pageErrors,
}) => {
  await page.route(WORKSPACE_SCRIPT, route => route.abort());
  await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('No connection').first()).toBeVisible();
  await page.unroute(WORKSPACE_SCRIPT);

  await getButton(page, 'Sign in').click();

  await expect(page.getByText('No classes yet')).toBeVisible();
  remove(pageErrors, error => error.includes('workspaceModule-'));
});

test('a saved session opens on a retry after the workspace script failed', async ({
  page,
  account,
  pageErrors,
}) => {
  await signIn(page, account);
  await page.route(WORKSPACE_SCRIPT, route => route.abort());
  await page.reload();
  await expect(page.getByText('Noticebook could not open')).toBeVisible();
  await page.unroute(WORKSPACE_SCRIPT);

  await getButton(page, 'Retry').click();

  await expect(page.getByText('No classes yet')).toBeVisible();
  remove(pageErrors, error => error.includes('workspaceModule-'));
});

test('Sign-in changes its language without the workspace script', async ({
  page,
}) => {
  await page.route(WORKSPACE_SCRIPT, () => {});
  await page.goto('/');

  await page.getByText('Español').click();

  await expect(page.getByLabel('Contraseña', { exact: true })).toBeVisible();
});
