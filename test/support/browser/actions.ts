import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { readStoredText } from './deviceStorage';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Signs in through the Sign-in screen. Without `keepSignedIn`, the session ends with the tab. */
export async function signIn(
  page: Page,
  { email, password },
  { keepSignedIn = true } = {},
) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page
    .getByRole('checkbox', { name: 'Keep me signed in' })
    .setChecked(keepSignedIn);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
  // The page is blank until the script of the signed-in screens has loaded.
  await expect(page.getByRole('main').first()).not.toBeEmpty();
}

/** Signs in, and waits until the first snapshot is stored. */
export async function signInAndSync(page: Page, account, options = {}) {
  await signIn(page, account, options);
  await expect.poll(() => readStoredText(page)).toContain('snapshot/manifest');
}

export async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Kills the tab's process, so that no unload handler runs, and returns a new tab on the same storage. */
export async function restartApp(page: Page) {
  const context = page.context();
  const devToolsSession = await context.newCDPSession(page);
  const crash = page.waitForEvent('crash');
  // The process dies before it can answer.
  devToolsSession.send('Page.crash').catch(() => {});
  await crash;
  await page.close();
  const newPage = await context.newPage();
  await newPage.goto('/');
  return newPage;
}

function isApiUrl({ pathname }: URL) {
  return pathname !== '/' && !pathname.startsWith('/app/');
}

/**
 * Fails or restores API requests in every tab of the page's browser, while the app's files still load.
 * `context.setOffline` cuts both.
 */
export async function setApiReachable(page: Page, isReachable: boolean) {
  const context = page.context();
  if (isReachable) {
    await context.unroute(isApiUrl);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
  } else {
    await context.route(isApiUrl, route => route.abort('internetdisconnected'));
  }
}

/** Runs axe's WCAG 2.2 A and AA rules, and those of `extraRules`. */
export async function listAxeViolations(page: Page, extraRules: string[] = []) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each run, to reach cross-origin frames.
    .setLegacyMode()
    .options({
      runOnly: WCAG_TAGS,
      rules: Object.fromEntries(extraRules.map(id => [id, { enabled: true }])),
      resultTypes: ['violations'],
    })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => ({
      rule: id,
      html: node.html,
      summary: node.failureSummary,
    })),
  );
}

/** Expects no WCAG violation in a state that the screen catalogue lacks. It retries, because contrast is low during a fade. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => listAxeViolations(page)).toEqual([]);
}
