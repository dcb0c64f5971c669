import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { buildGoalUpdate, seedScreenRecords } from '../screenRecords';
import { signInAndSync } from './actions';
import { storePendingEntries } from './deviceStorage';
import { buildAddress, SCREEN_CATALOGUE } from './screenCatalogue';

const CATALOGUE_TIMEOUT_MS = 600_000;

/** Seeds the catalogue's records, signs in and returns their ids. */
export async function signInWithRecords(page: Page, account, api) {
  const ids = await seedScreenRecords(api);
  await signInAndSync(page, account);
  return ids;
}

/** Queues a change that the server refuses, and returns its entry's id. */
async function storeRefusedEntry(page: Page) {
  const id = randomUUID();
  await storePendingEntries(page, [{ id, ...buildGoalUpdate(randomUUID()) }]);
  await page.reload();
  await expect(page.getByText('1 change needs attention')).toBeVisible();
  return id;
}

/** Opens `address` as the browser's history would, which costs far less than a page load. */
export async function openAddress(page: Page, address: string) {
  await page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}

export function getScreenHeading(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

/** Waits until the screen with `heading` has loaded, with `tab` selected. */
export async function expectScreen(page: Page, heading: string, tab?: string) {
  await expect(getScreenHeading(page)).toHaveText(heading);
  if (tab)
    await expect(page.getByRole('tab', { selected: true })).toContainText(tab);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
}

/** Fails if the open screen has a tab that the catalogue lacks. */
async function expectTabsListed(page: Page, heading: string) {
  const tabs = SCREEN_CATALOGUE.filter(
    entry => entry.heading === heading && entry.tab,
  );
  expect(
    await page.getByRole('banner').getByRole('tab').count(),
    `tabs of ${heading}`,
  ).toBeLessThanOrEqual(tabs.length);
}

/** Signs in, and runs `checkScreen` as a step on each screen of the catalogue. */
export async function visitEveryScreen({ page, account, api }, checkScreen) {
  test.setTimeout(CATALOGUE_TIMEOUT_MS);
  const ids = {
    ...(await signInWithRecords(page, account, api)),
    refusedEntry: await storeRefusedEntry(page),
  };
  for (const entry of SCREEN_CATALOGUE) {
    await test.step(`/app/${entry.path}`, async () => {
      await openAddress(page, buildAddress(entry.path, ids));
      await expectScreen(page, entry.heading, entry.tab);
      await expect(page.getByText('This is no longer here')).toBeHidden();
      await expectTabsListed(page, entry.heading);
      await checkScreen(entry);
    });
  }
}
