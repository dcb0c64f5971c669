import { expect, type Page } from '@playwright/test';
import { buildPrefixPattern, getButton } from './locators';

/** Taps an option in the open picker dialog. */
async function selectOption(page: Page, label: string) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio', { name: buildPrefixPattern(label) }).click();
  await expect(dialog).toBeHidden();
}

/** Taps a name in the student picker. With `query`, it first searches all classes. */
export async function selectStudent(page: Page, name: string, query?: string) {
  if (query)
    await page
      .getByRole('searchbox', { name: 'Search all classes' })
      .fill(query);
  await page.getByRole('checkbox', { name: buildPrefixPattern(name) }).click();
}

export async function selectPurpose(
  page: Page,
  purpose: 'Artifact' | 'Assignment submission' | 'Goal trial',
) {
  await page.getByRole('radio', { name: purpose, exact: true }).click();
}

export async function selectActivity(page: Page, title: string) {
  await page.getByRole('button', { name: /^(Activity|Assignment): / }).click();
  await selectOption(page, title);
}

export async function selectMatrix(page: Page, name: string) {
  await page.getByRole('button', { name: /^Quality matrix: / }).click();
  await selectOption(page, name);
}

export async function rateCriterion(
  page: Page,
  criterion: string,
  level: string,
) {
  await page
    .getByRole('radiogroup', { name: criterion })
    .getByRole('radio', { name: buildPrefixPattern(level) })
    .click();
}

/** Fills in one student's trial. Without `goalTitle`, the student must have a single open goal. */
export async function selectTrial(
  page: Page,
  studentName: string,
  result: 'Met' | 'Not met',
  goalTitle?: string,
) {
  if (goalTitle) {
    await page
      .getByRole('group', { name: `Goals of ${studentName}` })
      .getByRole('checkbox', { name: goalTitle })
      .check();
  }
  await page
    .getByRole('radiogroup', { name: `Result for ${studentName}` })
    .getByRole('radio', { name: result, exact: true })
    .click();
}

/** Presses Save in File evidence or Move filing, and waits until the form has closed. */
export async function saveFiling(page: Page) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('radiogroup', { name: 'Purpose' })).toBeHidden();
}

/** Opens the Review card, or the row in a list of evidence, that contains `text`. */
export async function openEvidence(page: Page, text: string) {
  await page
    .getByRole('main')
    .getByRole('button')
    .filter({ hasText: text })
    .first()
    .click();
}

export async function runMenuAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getButton(page, label).click();
}

/** Deletes the open filing and confirms. */
export async function deleteFiling(page: Page) {
  await runMenuAction(page, 'Delete filing');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'File again')).toBeHidden();
}
