import { expect, type Page } from '@playwright/test';
import { getButton, getField, getRow } from './locators';

/** Fills in and saves the open editor of a new matrix. Its levels stay Beginning 1, Developing 2 and Secure 3. */
export async function saveNewMatrix(
  page: Page,
  name: string,
  criteria: string[],
) {
  await getField(page, 'Matrix name').fill(name);
  for (const [index, label] of criteria.entries()) {
    if (index > 0) await getButton(page, 'Add criterion').click();
    await getField(page, `Criterion ${index + 1} label`).fill(label);
  }
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Matrix name')).toBeHidden();
}

/** From a Class screen. `newMatrix` is `{name, criteria}`, and is created from the activity editor. */
export async function createAssignment(
  page: Page,
  { title, points = '', newMatrix = undefined },
) {
  await page.getByRole('tab', { name: 'Activities' }).click();
  await getButton(page, 'Add activity').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Points').fill(String(points));
  if (newMatrix) {
    await getButton(page, 'Create matrix').click();
    await saveNewMatrix(page, newMatrix.name, newMatrix.criteria);
    await expect(getRow(page, 'Quality matrix')).toContainText(newMatrix.name);
  }
  await getButton(page, 'Save').click();
  await expect(getRow(page, title)).toBeVisible();
}

/** From a Class screen. */
export async function openGradingQueue(page: Page, activityTitle: string) {
  await page.getByRole('tab', { name: 'Activities' }).click();
  await getRow(page, activityTitle).click();
  await expect(getButton(page, 'Edit activity')).toBeVisible();
}

/** From a grading queue. */
export async function openGrading(page: Page, studentName: string) {
  await getRow(page, studentName).click();
  await expect(getField(page, 'Score')).toBeVisible();
}

/** Types `text` as the score and taps Save, without expecting the save to succeed. */
export async function submitScore(page: Page, text: string) {
  await getField(page, 'Score').fill(text);
  await getButton(page, 'Save').click();
}
