import { screen } from '@testing-library/react-native';
import { selectMode } from '../../support/app/capture';
import { setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectLabel,
  expectRecord,
  expectText,
  fillField,
  listTexts,
  pressLabel,
  pressText,
  runMenuAction,
} from '../../support/app/steps';
import { createFiledNote } from '../../support/filingRecords';
import { expectFilings, selectResult } from '../filing/steps';
import {
  openClassGoals,
  openCountingGoal,
  openProfile,
  renderSchool,
} from './steps';

function seedTrials(...results) {
  return async ({ api, ada, countingGoal }) => {
    for (const [index, trialMet] of results.entries()) {
      await createFiledNote(api, `Attempt ${index + 1}`, [ada], {
        purpose: 'goalTrial',
        goalIds: [countingGoal.id],
        trialMet,
      });
    }
  };
}

test('a goal added from the class, offline, belongs to the picked student', async () => {
  const { api, ben } = await renderSchool();
  await setOnline(false);
  await openClassGoals();
  await pressLabel('Add goal');
  await pressText('Choose a student');
  await pressLabel('Ben Hill');
  await fillField('Title', 'Read aloud');
  await fillField('Description', 'One full page');
  await fillField('Target trials', '12');
  await pressLabel('Save');

  await expectText('0 met · target 12');
  await expectText('Pending');
  await setOnline(true);
  await expectRecord(api, `/goals?studentId=${ben.id}`, {
    items: expect.arrayContaining([
      expect.objectContaining({
        title: 'Read aloud',
        description: 'One full page',
        targetTrials: 12,
      }),
    ]),
  });
});

test('a goal needs a student and a title', async () => {
  await renderSchool();
  await openClassGoals();
  await pressLabel('Add goal');
  await pressLabel('Save');

  await expectText('Choose who this goal is for');
  await expectText('Fill this in');
});

test('the target must be an integer from 1 to 50, and the form is kept', async () => {
  await renderSchool();
  await openProfile('Ada Okafor');
  await pressLabel('Goals');
  await pressLabel('Add goal');
  await fillField('Title', 'Read aloud');

  for (const [target, expectedMessage] of [
    ['0', 'Enter 1 or more'],
    ['51', 'Enter 50 or less'],
    ['2,5', 'Enter a whole number'],
    ['', 'Fill this in'],
  ]) {
    await fillField('Target trials', target);
    await pressLabel('Save');
    await expectText(expectedMessage);
  }
  await expectFieldValue('Title', 'Read aloud');
});

test('a goal lists all its trials and counts the met ones', async () => {
  await renderSchool(seedTrials(true, false));
  await openCountingGoal();

  await expectText('1 met · target 2');
  await expectLabel('Status: Active');
  expect(listTexts(/^Attempt/)).toEqual(['Attempt 2', 'Attempt 1']);
});

test('Capture preselects the student and the goal', async () => {
  const { api, ada, countingGoal, science } = await renderSchool();
  await openCountingGoal();
  await pressLabel('Capture for Ada Okafor');
  await selectMode('Text');
  await fillField('Note', 'Reached twenty');
  await pressLabel('Continue');
  await selectResult('Ada Okafor', 'Met');
  await pressLabel('Save');

  await expectText('1 trial');
  await expectFilings(api, [
    {
      studentId: ada.id,
      classId: science.id,
      goalIds: [countingGoal.id],
      trialMet: true,
    },
  ]);
});

test('lowering the target to the met trials meets the goal', async () => {
  await renderSchool(seedTrials(true));
  await openCountingGoal();
  await pressLabel('Edit goal');
  await fillField('Target trials', '1');
  await pressLabel('Save');

  await expectLabel('Status: Met');
});

test('a closed goal offers no way to add a trial', async () => {
  const { api, countingGoal } = await renderSchool();
  await openCountingGoal();
  await runMenuAction('Close goal');

  await expectLabel('Status: Closed');
  expect(screen.queryByLabelText(/^Capture/)).toBeNull();
  expect(screen.queryByLabelText('Record trials')).toBeNull();
  await expectRecord(api, `/goals/${countingGoal.id}`, { status: 'closed' });
});

test('a reopened goal takes its status from its trials', async () => {
  await renderSchool(seedTrials(true, true));
  await openCountingGoal();
  await runMenuAction('Close goal');
  await pressLabel('Reopen goal');

  await expectLabel('Status: Met');
});

test('deleting a goal counts its trials, which become artifacts', async () => {
  const { api } = await renderSchool(seedTrials(true, false));
  await openCountingGoal();
  await runMenuAction('Delete goal');
  await expectText(/^2 trials will be lost/);
  await pressLabel('Delete');

  await expectText('3 goals');
  const artifact = { purpose: 'artifact', goalIds: [] };
  await expectRecord(api, '/filings', { items: [artifact, artifact] });
});

test('a delete that missed a trial is refused on the goal', async () => {
  const records = await renderSchool();
  await setOnline(false);
  await seedTrials(true)(records);
  await openCountingGoal();
  await runMenuAction('Delete goal');
  await pressLabel('Delete');
  await expectText('3 goals');
  await setOnline(true);
  await pressText('Count to twenty');

  await expectText(/added since you confirmed, so nothing was deleted/);
});
