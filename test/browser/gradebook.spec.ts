import { readFile } from 'node:fs/promises';
import { loadRecords } from '../bench/data/loadRecords';
import {
  expectAccessible,
  pressKeys,
  setApiReachable,
  signIn,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { createAssignment } from '../support/browser/grading';
import { getButton, getRow } from '../support/browser/locators';
import { importRosterFile } from '../support/browser/rosters';
import {
  generateGradebookRecords,
  GRADEBOOK_CLASS_NAME,
} from '../support/gradebookRecords';

const ROSTER_FILE = {
  name: 'roster.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'First name,Last name,Student ID,Email\nAna,Ruiz,00122,\nJörg,Weiß,00123,jorg@school.example\nMia,Chen,,\n',
  ),
};

test.use({ viewport: { width: 1280, height: 800 } });

function getCell(page, name) {
  return page.getByRole('gridcell', { name, exact: true });
}

async function openGradebook(page) {
  await page.getByRole('tab', { name: 'Activities' }).click();
  await getRow(page, 'Gradebook').click();
  await expect(page.getByRole('gridcell').first()).toBeFocused();
}

async function openGeneratedClass(
  { page, server, account },
  studentCount,
  activityCount,
) {
  await loadRecords(
    server.app.workspaces.open(account.id),
    await generateGradebookRecords(studentCount, activityCount),
  );
  await signIn(page, account);
  await getRow(page, GRADEBOOK_CLASS_NAME).click();
  await openGradebook(page);
}

/** `toString` keeps a byte-order mark, so the lines describe every byte. */
async function downloadLines(page, formatName) {
  await page.getByRole('radio', { name: formatName }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Export \d/ }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/ Year 3\.csv$/);
  return (await readFile(await download.path())).toString().split('\r\n');
}

test('a class goes from a file to graded to exported', async ({
  page,
  account,
  api,
}) => {
  await api.create('/classes', { name: 'Year 3' });
  await signIn(page, account);
  await getRow(page, 'Year 3').click();
  await importRosterFile(page, ROSTER_FILE);
  await setApiReachable(page, false);
  await createAssignment(page, { title: 'Leaf diary', points: 10 });
  await openGradebook(page);

  await page.keyboard.type('ex\n7,5\n0\n');
  await getCell(page, 'Jörg Weiß, Leaf diary, 7.5, Pending').click();
  await getButton(page, 'Open grading').click();
  await page.getByRole('textbox', { name: 'Feedback' }).fill('=1+1');
  await getButton(page, 'Save').click();
  await getButton(page, 'Export').click();

  expect(await downloadLines(page, 'Spreadsheet')).toEqual([
    '\uFEFFFirst name,Last name,Student ID,E-mail,Average (%),Leaf diary (out of 10),Leaf diary (feedback)',
    'Ana,Ruiz,00122,,,Excused,',
    "Jörg,Weiß,00123,jorg@school.example,75,7.5,'=1+1",
    'Mia,Chen,,,0,0,',
    '',
  ]);
  expect(await downloadLines(page, 'Canvas')).toEqual([
    'Student,ID,SIS User ID,SIS Login ID,Section,Leaf diary',
    'Points Possible,,,,,10',
    '"Ruiz, Ana",,00122,,Year 3,EX',
    '"Weiß, Jörg",,00123,jorg@school.example,Year 3,7.5',
    '"Chen, Mia",,,,Year 3,0',
    '',
  ]);
  expect(await downloadLines(page, 'Moodle')).toEqual([
    'ID number,Leaf diary',
    '00122,',
    '00123,7.5',
    '',
  ]);
  await expect(getRow(page, 'Mia Chen')).toContainText('Left out');
  await expectAccessible(page);
});

test('marks are edited with the keyboard alone', async ({
  page,
  server,
  account,
}) => {
  await openGeneratedClass({ page, server, account }, 3, 3);

  await test.step('Tab and arrows save and move', async () => {
    await pressKeys(page, '1', '0', 'Tab', '2', 'ArrowDown', '1', 'Shift+Tab');
    await expect(getCell(page, 'Student 1, Task 1, 10')).toBeVisible();
    await expect(getCell(page, 'Student 1, Task 2, 2')).toBeVisible();
    await expect(getCell(page, 'Student 2, Task 2, 1')).toBeVisible();
  });

  await test.step('a score out of range keeps the focus until Escape', async () => {
    await page.keyboard.type('12\n');
    await expect(page.getByRole('alert')).toHaveText(
      'Score must be between 0 and 10',
    );
    await expect(page.getByLabel('Score for Student 2, Task 1')).toBeFocused();
    await expectAccessible(page);
    await pressKeys(page, 'Escape');
    await expect(getCell(page, 'Student 2, Task 1, 4')).toBeFocused();
  });

  await test.step('Delete clears, and Undo goes back change by change', async () => {
    await pressKeys(page, 'Delete');
    await expect(getCell(page, 'Student 2, Task 1, Missing')).toBeFocused();
    await pressKeys(page, 'ControlOrMeta+z', 'ControlOrMeta+z');
    await expect(getCell(page, 'Student 2, Task 1, 4')).toBeVisible();
    await expect(getCell(page, 'Student 2, Task 2, 7')).toBeFocused();
  });

  await test.step('a header opens its activity, and has the focus on return', async () => {
    await pressKeys(page, 'ArrowUp', 'ArrowUp', 'Enter');
    await expect(getButton(page, 'Edit activity')).toBeVisible();
    await getButton(page, 'Back').press('Enter');
    await expect(
      page.getByRole('columnheader', { name: /^Task 2/ }),
    ).toBeFocused();
  });

  await test.step('Tab leaves the grid when no cell is being edited', async () => {
    await pressKeys(page, 'ArrowDown', 'Shift+Tab');
    await expect(getButton(page, 'Open grading')).toBeFocused();
  });
});

test('the headers stay in line with the cells of a scrolled grid', async ({
  page,
  server,
  account,
}) => {
  await openGeneratedClass({ page, server, account }, 30, 30);
  await pressKeys(page, 'End', 'PageDown', 'PageDown', 'PageDown');

  const cell = getCell(page, 'Student 29, Task 29, 5');
  const columnHeader = page.getByRole('columnheader', { name: /^Task 29,/ });
  const rowHeader = page.getByRole('rowheader', { name: /^Student 29,/ });
  for (const locator of [cell, columnHeader, rowHeader])
    await expect(locator).toBeInViewport({ ratio: 1 });
  const { x, y } = await cell.boundingBox();
  expect(await columnHeader.boundingBox()).toMatchObject({ x });
  expect(await rowHeader.boundingBox()).toMatchObject({ y });
});
