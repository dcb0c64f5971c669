import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  expectAccessible,
  setApiReachable,
  signIn,
} from '../support/browser/actions';
import {
  openCapture,
  saveToInbox,
  takePhoto,
} from '../support/browser/capture';
import { storePendingEntries } from '../support/browser/deviceStorage';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';
import { backUpTeacher } from '../support/teacherBackup';

async function openSettings(page: Page) {
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Settings').click();
}

async function openSyncedSettings(page: Page, account) {
  await signIn(page, account);
  await openSettings(page);
  await expect(page.getByText('Last synced')).toBeVisible();
}

test('Sign out lists an unsent photo, which is uploaded after the next sign-in', async ({
  page,
  account,
  api,
}) => {
  await signIn(page, account);
  await setApiReachable(page, false);
  await openCapture(page);
  await takePhoto(page);
  await saveToInbox(page);
  await openSettings(page);
  await expectAccessible(page);

  await getButton(page, 'Sign out').click();
  const dialog = page.getByRole('dialog', { name: '1 item is not sent yet' });
  await expect(dialog.getByText('Photo', { exact: true })).toBeVisible();
  await expect(dialog.getByRole('progressbar')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await setApiReachable(page, true);
  await signIn(page, account);

  await expect
    .poll(async () => (await api.get('/evidence')).body.items)
    .toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a conflicting edit asks which name to keep, and keeps the notes', async ({
  page,
  account,
  api,
}) => {
  const student = await api.create('/students', { firstName: 'Ana' });
  await openSyncedSettings(page, account);
  await setApiReachable(page, false);
  await page.goto(`/app/student-editor?studentId=${student.id}`);
  await page.getByLabel('First name').fill('Anabel');
  await page.getByLabel('Notes').fill('Left-handed');
  await getButton(page, 'Save').click();
  await api.patch(`/students/${student.id}`, { firstName: 'Anna' });
  await setApiReachable(page, true);

  await getButton(page, 'View').click();
  await page.getByRole('button', { name: /^Choose/ }).click();
  await expect(
    page.getByRole('radio', { name: 'Your change: Anabel' }),
  ).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('radio', { name: 'Saved in the meantime: Anna' })
    .click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect((await api.get(`/students/${student.id}`)).body).toMatchObject({
    firstName: 'Anna',
    notes: 'Left-handed',
  });
});

test('a restored server is explained, and gets back what it lost', async ({
  page,
  account,
  api,
  server,
}) => {
  const backup = await backUpTeacher(server.databaseUrl, account.id);
  const schoolClass = await api.create('/classes', { name: 'Year 3 Science' });
  await openSyncedSettings(page, account);
  await backup.restore();
  await getButton(page, 'Sync now').click();

  await getButton(
    page,
    'View: Your school’s server was restored from a backup',
  ).click();
  await expect(
    page.getByText('Created the class “Year 3 Science”'),
  ).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Send back').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect((await api.get('/classes')).body.items).toEqual([schoolClass]);
});

test('a restore that lost no record is still reported', async ({
  page,
  account,
  api,
  server,
}) => {
  const note = await api.create('/evidence', {
    kind: 'text',
    text: 'Read aloud',
  });
  const backup = await backUpTeacher(server.databaseUrl, account.id);
  await api.delete(`/evidence/${note.id}`);
  await openSyncedSettings(page, account);
  await backup.restore();
  await getButton(page, 'Sync now').click();

  const notice = page.getByText(
    'Your school’s server was restored from a backup',
  );
  await expect(notice).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(notice).toBeHidden();
});

test('500 unsent changes are listed, and sent while the list is open', async ({
  page,
  account,
  api,
}) => {
  await openSyncedSettings(page, account);
  await setApiReachable(page, false);
  const notes = Array.from({ length: 500 }, (_, index) => ({
    id: randomUUID(),
    kind: 'text',
    text: `Note ${index}`,
  }));
  await storePendingEntries(
    page,
    notes.map(input => ({ name: 'createEvidence', input })),
  );
  await page.reload();
  await page.getByRole('button', { name: /^Show all 500/ }).click();
  await expect(page.getByText('Note 4', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await setApiReachable(page, true);
  await expect(page.getByText('Nothing left to do here')).toBeVisible({
    timeout: 50_000,
  });
  expect((await api.get(`/evidence/${notes.at(-1).id}`)).status).toBe(200);
});
