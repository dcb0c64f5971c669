import range from 'lodash/range.js';
import { signIn } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';

const NOTE_COUNT = 80;

async function createNotes(api, title, count) {
  for (const index of range(count))
    await api.create('/evidence', { kind: 'text', text: `${title} ${index}.` });
}

function getNote(page, index) {
  return page.getByRole('button', {
    name: new RegExp(`^Observation ${index}\\.`),
  });
}

async function pullNewNotes(page, api, count) {
  await createNotes(api, 'New', count);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  // The covered Dashboard holds this count.
  await expect(
    page.getByText(`${NOTE_COUNT + count} captures to file`).first(),
  ).toBeAttached();
}

/** Scrolls far enough for cells to be recycled, and returns the index of a note in the viewport. */
async function scrollDown(page) {
  await getNote(page, NOTE_COUNT - 1).hover();
  for (let step = 0; step < 5; step += 1) await page.mouse.wheel(0, 430);
  await expect(getNote(page, NOTE_COUNT - 1)).not.toBeInViewport();
  // The list must come to rest: a moving one is not anchored.
  await page.waitForTimeout(500);
  const text = await page.evaluate(
    () =>
      document.elementFromPoint(200, 400).closest('[data-index]').textContent,
  );
  return Number(text.match(/Observation (\d+)/)[1]);
}

test.beforeEach(async ({ page, account, api }) => {
  await createNotes(api, 'Observation', NOTE_COUNT);
  await signIn(page, account);
  await page
    .getByRole('button', { name: `${NOTE_COUNT} captures to file` })
    .click();
});

test('a list stays virtualised and scrolled while another screen covers it', async ({
  page,
}) => {
  const note = getNote(page, await scrollDown(page));

  await note.click();
  await expect(getButton(page, 'Save')).toBeVisible();
  const mountedRowCount = await page.getByText(/^Observation/).count();
  await getButton(page, 'Back').click();

  expect(mountedRowCount).toBeLessThan(NOTE_COUNT / 2);
  await expect(note).toBeInViewport();
});

for (const [key, step] of [
  ['Tab', -1],
  ['Shift+Tab', 1],
]) {
  test(`${key} visits recycled rows in the order shown`, async ({ page }) => {
    const rowCount = 20;
    const firstIndex = await scrollDown(page);
    await getNote(page, firstIndex).focus();

    const visitedIndexes = new Set();
    while (visitedIndexes.size < rowCount) {
      const text = await page
        .locator('[data-index]:focus-within')
        .textContent();
      visitedIndexes.add(Number(text.match(/Observation (\d+)/)[1]));
      await page.keyboard.press(key);
      await expect(page.locator(':focus')).toBeInViewport();
    }

    expect([...visitedIndexes]).toEqual(
      range(firstIndex, firstIndex + step * rowCount),
    );
  });
}

// Forty rows are more than the list mounts, so every cell is recycled.
for (const count of [1, 40]) {
  test(`a row keeps its position and focus when a sync adds ${count} above it`, async ({
    page,
    api,
  }) => {
    const note = getNote(page, await scrollDown(page));
    await note.focus();
    const { y } = await note.boundingBox();

    await pullNewNotes(page, api, count);

    await expect(note).toBeFocused();
    await expect
      .poll(async () => Math.abs((await note.boundingBox()).y - y))
      .toBeLessThanOrEqual(1);
  });
}

test('a list at its top shows a row that a sync adds', async ({
  page,
  api,
}) => {
  await expect(getNote(page, NOTE_COUNT - 1)).toBeVisible();

  await pullNewNotes(page, api, 1);

  await expect(page.getByText('New 0.')).toBeInViewport();
});

test('the focus does not pass to the row that reuses a cell', async ({
  page,
}) => {
  await getNote(page, NOTE_COUNT - 1).focus();

  await scrollDown(page);

  await expect(
    page
      .locator('[data-index]:focus-within')
      .filter({ hasNotText: `Observation ${NOTE_COUNT - 1}.` }),
  ).toHaveCount(0);
});
