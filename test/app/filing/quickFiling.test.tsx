import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  openCapture,
  selectMode,
  waitForEvidence,
} from '../../support/app/capture';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import {
  renderSignedInApp,
  restartApp,
  setOnline,
} from '../../support/app/renderApp';
import {
  confirmDialog,
  findButton,
  openDestination,
  pickOption,
  pressButton,
  pressRole,
  pressText,
} from '../../support/app/steps';
import { seedFilingRecords } from '../../support/filingRecords';
import { expectFilings, findLevel } from './steps';

const NOTE = 'Measured the shoot';

let records;
let api;

beforeEach(async () => {
  records = await renderSignedInApp(seedFilingRecords);
  ({ api } = records);
});

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function photographAda() {
  await pressButton('Capture for Ada Okafor');
  await pressButton('Take photo');
}

async function openFormWithNote() {
  await openCapture('Text');
  await typeText('Note', NOTE);
  await pressButton('Continue');
}

describe('Capture for a student', () => {
  beforeEach(() => pressText('Year 3 Science'));

  it('files a photo offline, whatever mode was used last', async () => {
    await setOnline(false);
    await openCapture('Audio');
    await pressButton('Back');
    await photographAda();
    await pressButton('Save');
    await findButton('Capture for Ben Hill');
    await setOnline(true);
    await expectFilings(api, [
      {
        studentId: records.ada.id,
        classId: records.science.id,
        purpose: 'artifact',
      },
    ]);
  });

  it('files once on a double tap', async () => {
    await photographAda();
    const saveButton = await findButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForEvidence(api, [{ filed: true, uploadState: 'uploaded' }]);
    await expectFilings(api, [{ studentId: records.ada.id }]);
  });

  it('returns the photo to the Inbox on Undo', async () => {
    await photographAda();
    await pressButton('Save');
    await waitForEvidence(api, [{ filed: true }]);
    await pressButton('Undo');
    await screen.findByText('Undone. It is back in your Inbox.');
    await waitForEvidence(api, [{ filed: false }]);
  });

  it('says so when Undo cannot be saved', async () => {
    await setOnline(false);
    await photographAda();
    await pressButton('Save');
    await findButton('Undo');
    asyncStorageState.capacityBytes = 0;
    await pressButton('Undo');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('can be saved again after a failure', async () => {
    await photographAda();
    await findButton('Save');
    asyncStorageState.capacityBytes = 0;
    await pressButton('Save');
    await screen.findByText(/could not be saved/);
    asyncStorageState.capacityBytes = Infinity;
    await pressButton('Save');
    await expectFilings(api, [{ studentId: records.ada.id }]);
  });

  it('files a note from the profile', async () => {
    await pressText('Ben Hill');
    await screen.findByRole('tab', { name: 'Overview' });
    await pressButton('Capture for Ben Hill');
    await selectMode('Text');
    await typeText('Note', NOTE);
    await pressButton('Save');
    await expectFilings(api, [{ studentId: records.ben.id }]);
    expect(screen.getByText('Filed to Ben Hill')).toBeOnTheScreen();
  });

  it('opens the full form with Continue', async () => {
    await photographAda();
    await pressButton('Continue');
    expect(
      await screen.findByRole('checkbox', { name: 'Ada Okafor' }),
    ).toBeChecked();
  });

  it.each([
    ['Bean diary', 'submission', 'beanDiary'],
    ['Pond walk', 'artifact', 'pondWalk'],
  ])('files to %s with purpose %s', async (title, purpose, key) => {
    await pressRole('tab', 'Activities');
    await pressText(title);
    await photographAda();
    await pressButton('Save');
    await expectFilings(api, [{ purpose, activityId: records[key].id }]);
  });

  it('files only the first result that is tapped for a goal', async () => {
    await pressRole('tab', 'Goals');
    await pressText('Count to twenty');
    await photographAda();
    const metButton = await findButton('Save as Met');
    fireEvent.press(screen.getByRole('button', { name: 'Save as Not met' }));
    fireEvent.press(metButton);
    await waitForEvidence(api, [{ filed: true, uploadState: 'uploaded' }]);
    await expectFilings(api, [
      { goalIds: [records.countingGoal.id], trialMet: false },
    ]);
  });
});

describe('After filing to an activity', () => {
  beforeEach(async () => {
    await openFormWithNote();
    await pressRole('tab', 'Year 4 Art');
    await pressRole('checkbox', 'Cleo Park');
    await pickOption('Activity', 'Self-portrait');
    await pressButton('Save');
    await expectFilings(api, [{ activityId: records.portrait.id }]);
  });

  it('a restart keeps the activity on offer as one tap', async () => {
    await restartApp();
    await openFormWithNote();
    await pressRole('checkbox', 'Last used: Self-portrait');
    await pressRole('checkbox', 'Cleo Park');
    await pressButton('Save');
    await expectFilings(api, [
      { purpose: 'artifact' },
      { purpose: 'submission', activityId: records.portrait.id },
    ]);
  });

  it('its students are listed, but nothing is applied without a tap', async () => {
    await openFormWithNote();
    await pressRole('checkbox', 'Cleo Park');
    await pressButton('Save');
    await expectFilings(api, [
      { activityId: records.portrait.id },
      { activityId: null, classId: null },
    ]);
  });

  it('another class does not offer it', async () => {
    await openFormWithNote();
    await pressRole('tab', 'Year 3 Science');
    expect(screen.queryByText(/^Last used/)).not.toBeOnTheScreen();
  });

  it('signing out removes it from the device', async () => {
    await openDestination('Settings');
    await pressButton('Sign out');
    await confirmDialog('Stay signed in', 'Sign out');
    await screen.findByLabelText('Password');
    expect([...asyncStorageState.values.values()].join()).not.toContain(
      records.portrait.id,
    );
  });
});

describe('Group work', () => {
  beforeEach(async () => {
    await openFormWithNote();
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('checkbox', 'Ben Hill');
    await pickOption('Activity', 'Bean diary');
  });

  function togglePerStudent() {
    return pressRole('switch', 'Note or rate each student');
  }

  async function rateStudent(name, criterion, level) {
    const fields = within(
      await screen.findByLabelText(`Note and rating for ${name}`),
    );
    await pressRole(
      'radio',
      new RegExp(`^${level}`),
      within(fields.getByLabelText(criterion)),
    );
  }

  it('adds a student’s note to their caption only', async () => {
    await typeText('Caption', 'Bridge test');
    await togglePerStudent();
    await typeText('Note for Ben Hill', ' Led the group ');
    await pressButton('Save');
    await expectFilings(api, [
      { studentId: records.ada.id, caption: 'Bridge test' },
      { studentId: records.ben.id, caption: 'Bridge test\nLed the group' },
    ]);
  });

  it('starts each student’s rating from the group’s', async () => {
    fireEvent.press(await findLevel('Method', 'Secure'));
    fireEvent.press(await findLevel('Result', 'Secure'));
    await togglePerStudent();
    await rateStudent('Ada Okafor', 'Method', 'Extending');
    await pressButton('Save');
    await expectFilings(api, [
      { studentId: records.ada.id, ratingTotal: 5 },
      { studentId: records.ben.id, ratingTotal: 4 },
    ]);
  });

  it('saves no hidden note', async () => {
    await togglePerStudent();
    await typeText('Note for Ben Hill', 'Led the group');
    await togglePerStudent();
    await pressButton('Save');
    await expectFilings(api, [
      { studentId: records.ada.id },
      { studentId: records.ben.id, caption: null },
    ]);
  });

  it('names the limit of a note that is too long', async () => {
    await togglePerStudent();
    await typeText('Note for Ben Hill', 'a'.repeat(20_001));
    await pressButton('Save');
    expect(
      await screen.findByText('Use at most 20,000 characters'),
    ).toBeOnTheScreen();
  });

  it('keeps each student’s details when a refused filing is corrected', async () => {
    await setOnline(false);
    await api.delete(`/activities/${records.beanDiary.id}`);
    await togglePerStudent();
    await typeText('Note for Ada Okafor', 'Measured');
    await rateStudent('Ben Hill', 'Method', 'Secure');
    await rateStudent('Ben Hill', 'Result', 'Secure');
    await pressButton('Save');
    await screen.findByText('Filed to 2 students');
    await setOnline(true);

    await openDestination('Settings');
    await pressRole('button', /^Edit: Filed/);
    await pickOption('Activity', 'Pond walk');
    await pressButton('Save');
    await expectFilings(api, [
      { studentId: records.ada.id, caption: 'Measured', ratingTotal: null },
      { studentId: records.ben.id, caption: null, ratingTotal: 4 },
    ]);
  });
});
