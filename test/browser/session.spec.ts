import type { Page } from '@playwright/test';
import {
  restartApp,
  setApiReachable,
  signIn,
  signInAndSync,
} from '../support/browser/actions';
import {
  openCapture,
  SAMPLE_NOTE,
  saveToInbox,
  writeNote,
} from '../support/browser/capture';
import { readStoredText } from '../support/browser/deviceStorage';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';

const CLASS_NAME = 'Year 3 Science';
const OTHER_TAB_TITLE = 'Noticebook is open in another tab';

test.beforeEach(({ api }) => api.create('/classes', { name: CLASS_NAME }));

async function saveNoteOffline(page: Page, text = SAMPLE_NOTE) {
  await setApiReachable(page, false);
  await openCapture(page);
  await writeNote(page, text);
  await saveToInbox(page);
}

async function listNotes(api) {
  return (await api.get('/evidence')).body.items
    .map(evidence => evidence.text)
    .sort();
}

async function takeOverInNewTab(page: Page) {
  const newTab = await page.context().newPage();
  await newTab.goto('/');
  await expect(newTab.getByText(OTHER_TAB_TITLE)).toBeVisible();
  await getButton(newTab, 'Use here').click();
  await expect(page.getByText(OTHER_TAB_TITLE)).toBeVisible();
  return newTab;
}

test.describe('a second tab', () => {
  test('takes over and hands back without losing the unsent work of either', async ({
    page,
    account,
    api,
  }) => {
    await signInAndSync(page, account);
    await saveNoteOffline(page, 'First tab');
    const secondTab = await takeOverInNewTab(page);
    await saveNoteOffline(secondTab, 'Second tab');

    await getButton(page, 'Use here').click();
    await expect(page.getByText(CLASS_NAME)).toBeVisible();
    await setApiReachable(page, true);

    await expect
      .poll(() => listNotes(api))
      .toEqual(['First tab', 'Second tab']);
  });

  test('signs out the first tab too', async ({ page, account }) => {
    await signInAndSync(page, account);
    const secondTab = await takeOverInNewTab(page);
    await secondTab.goto('/app/settings');
    await getButton(secondTab, 'Sign out').click();
    await getButton(secondTab.getByRole('dialog'), 'Sign out').click();
    await expect(getButton(secondTab, 'Sign in')).toBeVisible();

    await getButton(page, 'Use here').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    expect(await readStoredText(page)).not.toContain(CLASS_NAME);
  });
});

test.describe('a session without "Keep me signed in"', () => {
  test.beforeEach(({ page, account }) =>
    signInAndSync(page, account, { keepSignedIn: false }),
  );

  test('stores neither its token nor readable records on disk', async ({
    page,
  }) => {
    const storedText = await readStoredText(page);

    expect(storedText).not.toContain(CLASS_NAME);
    expect(storedText).not.toContain('token');
  });

  test('survives an offline reload', async ({ page }) => {
    await setApiReachable(page, false);
    await page.goto('/app/');

    await expect(page.getByText(CLASS_NAME)).toBeVisible();
  });

  test('ends with its tab, and its snapshot goes', async ({ page }) => {
    const newTab = await restartApp(page);

    await expect(getButton(newTab, 'Sign in')).toBeVisible();
    expect(await readStoredText(newTab)).not.toContain('snapshot');
  });

  test('still removes its snapshot after another tab took over for a while', async ({
    page,
  }) => {
    const secondTab = await takeOverInNewTab(page);
    await expect(getButton(secondTab, 'Sign in')).toBeVisible();
    await secondTab.close();
    await getButton(page, 'Use here').click();
    await expect
      .poll(() => readStoredText(page))
      .toContain('snapshot/manifest');

    const newTab = await restartApp(page);
    await expect(getButton(newTab, 'Sign in')).toBeVisible();
    expect(await readStoredText(newTab)).not.toContain('snapshot');
  });

  test('keeps unsent work for the next sign-in', async ({
    page,
    account,
    api,
  }) => {
    await saveNoteOffline(page);
    const newTab = await restartApp(page);
    await setApiReachable(newTab, true);
    await signIn(newTab, account);

    await expect.poll(() => listNotes(api)).toEqual([SAMPLE_NOTE]);
  });
});

test('the page declares the chosen language', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});
