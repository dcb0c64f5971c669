import { setApiReachable, signInAndSync } from '../support/browser/actions';
import { saveToInbox, takePhoto } from '../support/browser/capture';
import { saveFiling, selectStudent } from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import { getButton, getField, getRow } from '../support/browser/locators';

test('the Dashboard leads a new teacher to a first filed photo while offline', async ({
  page,
  account,
}) => {
  await signInAndSync(page, account);
  await setApiReachable(page, false);

  await getButton(page, 'Create class').click();
  await getField(page, 'Class name').fill('Ladybirds');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await getButton(page, 'Add students').click();
  await getField(page, 'First name').fill('Ava');
  await getButton(page, 'Save').click();

  await getButton(page, 'Open the camera').click();
  await takePhoto(page);
  await saveToInbox(page);

  await getButton(page, 'Choose students').click();
  await selectStudent(page, 'Ava');
  await saveFiling(page);

  await expect(getRow(page, 'Today’s evidence')).toContainText('1 filed');
  await expect(page.getByText(/^Step \d of 4$/)).toBeHidden();
});
