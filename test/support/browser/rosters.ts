import { expect, type Page } from '@playwright/test';
import { getFixturePath } from '../rosterFiles';
import { getButton } from './locators';

/** From a class's Students tab. */
export async function openRosterImport(page: Page) {
  await page.getByRole('button', { name: /^Import( a list)?$/ }).click();
}

/** `file` is a fixture's name, or Playwright's `{name, mimeType, buffer}`. */
export async function chooseRosterFile(page: Page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await chooserPromise
  ).setFiles(typeof file === 'string' ? getFixturePath(file) : file);
}

export async function confirmRosterImport(page: Page) {
  await page.getByRole('button', { name: /^Import [\d,]+ students?$/ }).click();
  await expect(page.getByText(/students? imported$/)).toBeVisible();
}

/** From a class's Students tab, and back to it. */
export async function importRosterFile(page: Page, file) {
  await openRosterImport(page);
  await chooseRosterFile(page, file);
  await confirmRosterImport(page);
}
