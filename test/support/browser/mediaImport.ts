import type { Page } from '@playwright/test';
import { getButton } from './locators';

/** Picks `files`, each `{name, mimeType, buffer}`, from the Inbox or the camera. */
export async function importFiles(page: Page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import photos and videos').click();
  await (await fileChooser).setFiles(files);
}
