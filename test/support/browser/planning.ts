import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

/** On the Modules tab. */
export async function addModule(page: Page, title: string) {
  await getButton(page, 'Add module').click();
  await page.getByLabel('Module title').fill(title);
  await getButton(page, 'Save').click();
  await expect(getDragHandle(page, title)).toBeVisible();
}

export function getModuleTitles(page: Page) {
  return page.getByRole('heading', { level: 3 });
}

export function getDragHandle(page: Page, title: string) {
  return page.getByLabel(`Drag to reorder ${title}`, { exact: true });
}

/** Drags a module's handle to the height `y` of the viewport, and keeps the mouse button down. */
export async function holdModuleAt(page: Page, title: string, y: number) {
  const handle = getDragHandle(page, title);
  await handle.hover();
  const box = await handle.boundingBox();
  // The list ignores a press until it has measured its cards. An activated card grows.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(() => handle.boundingBox(), { timeout: 3000 })
      .not.toEqual(box);
  }).toPass({ timeout: 15_000 });
  await page.mouse.move(box.x + box.width / 2, y, { steps: 20 });
}

/** Drags a module to the position of the module `targetTitle`. */
export async function dragModule(
  page: Page,
  title: string,
  targetTitle: string,
) {
  const targetBox = await getDragHandle(page, targetTitle).boundingBox();
  await holdModuleAt(page, title, targetBox.y + targetBox.height / 2);
  await page.mouse.up();
}

/** On the Announcements tab. `localTime` has the form 2027-03-15T08:00, in the page's time zone. */
export async function scheduleAnnouncement(
  page: Page,
  { title, body, localTime },
) {
  await getButton(page, 'New announcement').click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Message').fill(body);
  await page.getByRole('radio', { name: 'Later' }).click();
  await page.getByLabel('Date and time').fill(localTime);
  await getButton(page, 'Schedule').click();
}
