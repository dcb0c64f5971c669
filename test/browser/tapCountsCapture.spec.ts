import times from 'lodash/times.js';
import { expectAccessible, signIn } from '../support/browser/actions';
import { openCapture, selectMode } from '../support/browser/capture';
import { saveFiling, selectStudent } from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';
import { countTaps } from '../support/browser/tapCounter';
import { listFilings, seedFilingRecords } from '../support/filingRecords';

function createNotes(api, count) {
  return Promise.all(
    times(count, index =>
      api.create('/evidence', { kind: 'text', text: `Note ${index}.` }),
    ),
  );
}

test('three taps lead from a class to a filed photo', async ({
  page,
  api,
  account,
}) => {
  const { ada, science } = await seedFilingRecords(api);
  await signIn(page, account);
  await page.getByRole('button', { name: /^Year 3 Science/ }).click();
  await openCapture(page);
  await selectMode(page, 'Text');
  await getButton(page, 'Back').click();

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Capture for Ada Okafor').click();
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Save').click();
  });

  expect(tapCount).toBe(3);
  await expect
    .poll(() => listFilings(api))
    .toMatchObject([{ studentId: ada.id, classId: science.id }]);
});

test('at most 15 taps file ten of the Inbox’s items to one student', async ({
  page,
  api,
  account,
}) => {
  const { ada } = await seedFilingRecords(api);
  await createNotes(api, 11);
  const { items: notes } = (await api.get('/evidence')).body;
  await page.setViewportSize({ width: 390, height: 1400 });
  await signIn(page, account);

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('button', { name: 'captures to file' }).click();
    await getButton(page, 'Select').click();
    for (const { text } of notes.slice(0, 10))
      await page.getByRole('checkbox', { name: text }).click();
    await getButton(page, 'File 10 captures').click();
    await selectStudent(page, 'Ada Okafor');
    await saveFiling(page);
  });

  expect(tapCount).toBeLessThanOrEqual(15);
  await expect
    .poll(() => listFilings(api))
    .toMatchObject(times(10, () => ({ studentId: ada.id })));
});

test('a batch’s form survives a reload', async ({ page, api, account }) => {
  await seedFilingRecords(api);
  await createNotes(api, 3);
  await signIn(page, account);
  await page.getByRole('button', { name: 'captures to file' }).click();
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await expectAccessible(page);
  await getButton(page, 'File 3 captures').click();
  await page.waitForURL(/inbox\/file/);

  await page.reload();

  await expect(page.getByText('3 captures', { exact: true })).toBeVisible();
});
