import { fireEvent, screen } from '@testing-library/react-native';
import { setWindowSize } from '../../support/app/doubles/window';
import { renderSignedInApp, setOnline } from '../../support/app/renderApp';
import {
  expectRecord,
  openDestination,
  pickOption,
  pressRole,
  pressText,
  runMenuAction,
} from '../../support/app/steps';
import { listFilings, seedFilingRecords } from '../../support/filingRecords';
import { expectFilings, findLevel, selectResult } from './steps';

const NOTE = 'Measured the shoot';

async function openInbox() {
  const records = await renderSignedInApp(async api => ({
    ...(await seedFilingRecords(api)),
    evidence: await api.create('/evidence', { kind: 'text', text: NOTE }),
  }));
  await openDestination('Inbox');
  return records;
}

async function openFileEvidence() {
  const records = await openInbox();
  await pressText(NOTE);
  return records;
}

async function submitWithClassMismatch() {
  const records = await openFileEvidence();
  await pressRole('checkbox', 'Ada Okafor');
  fireEvent.changeText(screen.getByLabelText('Search all classes'), 'cl');
  await pressRole('checkbox', /^Cleo Park/);
  await pressRole('radio', 'Assignment submission');
  await pickOption('Assignment', 'Bean diary');
  await pressRole('button', 'Save');
  return records;
}

it('selects a capture in the Inbox on a long press', async () => {
  await openInbox();
  fireEvent(await screen.findByText(NOTE), 'longPress');
  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

describe('File evidence', () => {
  it('keeps its caption while a missing student is added', async () => {
    const { api } = await openFileEvidence();
    fireEvent.changeText(await screen.findByLabelText('Caption'), 'First day');
    await pressRole('button', 'New student');
    fireEvent.changeText(await screen.findByLabelText('First name'), 'Zora');
    await pressRole('button', 'Save');
    await pressRole('checkbox', 'Zora');
    await pressRole('button', 'Save');
    await expectFilings(api, [{ caption: 'First day' }]);
  });

  it('keeps its students while a missing assignment is added', async () => {
    const { api, ada } = await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('radio', 'Assignment submission');
    await pressText('Choose an assignment');
    await pressRole('button', 'New assignment');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Leaf study');
    await pressRole('button', 'Save');
    await pickOption('Assignment', 'Leaf study');
    await pressRole('button', 'Save');
    await expectFilings(api, [{ studentId: ada.id, purpose: 'submission' }]);
  });

  it('lists the names before the purpose at 200% text', async () => {
    setWindowSize({ width: 360, height: 740, fontScale: 2 });
    await openFileEvidence();
    const labels = await screen.findAllByText(/^(Ada Okafor|Artifact)$/);
    expect(labels.map(label => label.props.children)).toEqual([
      'Ada Okafor',
      'Artifact',
    ]);
  });

  it('files an artifact with one name and Save', async () => {
    const { api, ada } = await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('button', 'Save');
    expect(await screen.findByText('Filed to Ada Okafor')).toBeOnTheScreen();
    await expectFilings(api, [
      {
        studentId: ada.id,
        purpose: 'artifact',
        activityId: null,
        caption: null,
      },
    ]);
  });

  it('creates one submission per student', async () => {
    const { api, ada, ben, beanDiary } = await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('checkbox', 'Ben Hill');
    await pressRole('radio', 'Assignment submission');
    await pickOption('Assignment', 'Bean diary');
    fireEvent.changeText(screen.getByLabelText('Caption'), ' Day 4 ');
    await pressRole('button', 'Save');
    const fields = {
      purpose: 'submission',
      activityId: beanDiary.id,
      caption: 'Day 4',
    };
    await expectFilings(api, [
      { ...fields, studentId: ada.id },
      { ...fields, studentId: ben.id },
    ]);
  });

  it('requires an assignment for a submission, not a plain activity', async () => {
    await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pickOption('Activity', 'Pond walk');
    await pressRole('radio', 'Assignment submission');
    await pressRole('button', 'Save');
    expect(
      await screen.findByText('A submission needs an assignment'),
    ).toBeOnTheScreen();
  });

  it('blocks the whole save on a class mismatch and names the student', async () => {
    const { api } = await submitWithClassMismatch();
    expect(
      await screen.findByText('Not in this activity’s class: Cleo Park.'),
    ).toBeOnTheScreen();
    expect(await listFilings(api)).toEqual([]);
  });

  it('saves once the mismatched student is deselected', async () => {
    const { api, ada } = await submitWithClassMismatch();
    await screen.findByText(/^Not in this activity’s class/);
    await pressRole('checkbox', /^Cleo Park/);
    expect(
      screen.queryByText(/^Not in this activity’s class/),
    ).not.toBeOnTheScreen();
    await pressRole('button', 'Save');
    await expectFilings(api, [{ studentId: ada.id }]);
  });

  it('files each student’s own goal and result', async () => {
    const { api, ada, ben, countingGoal, turnsGoal } = await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('checkbox', 'Ben Hill');
    await pressRole('radio', 'Goal trial');
    await selectResult('Ada Okafor', 'Met');
    await pressRole('checkbox', 'Take turns');
    await selectResult('Ben Hill', 'Not met');
    await pressRole('button', 'Save');
    await expectFilings(api, [
      { studentId: ada.id, goalIds: [countingGoal.id], trialMet: true },
      { studentId: ben.id, goalIds: [turnsGoal.id], trialMet: false },
    ]);
  });

  it('offers only open goals', async () => {
    await openFileEvidence();
    await pressRole('radio', 'Goal trial');
    await pressRole('checkbox', 'Ada Okafor');
    expect(
      await screen.findByRole('checkbox', { name: 'Count to twenty' }),
    ).toBeChecked();
    expect(screen.queryByText('Hold a pencil')).not.toBeOnTheScreen();
  });

  it('says what each incomplete trial lacks', async () => {
    await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('checkbox', 'Ben Hill');
    await pressRole('radio', 'Goal trial');
    await selectResult('Ben Hill', 'Met');
    await pressRole('button', 'Save');
    expect(
      await screen.findByText('Choose Met or Not met for Ada Okafor'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Choose a goal for Ben Hill')).toBeOnTheScreen();
  });

  it('rates with a picked matrix', async () => {
    const { api, matrix } = await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pickOption('Quality matrix', 'Investigation');
    fireEvent.press(await findLevel('Method', 'Extending'));
    fireEvent.press(await findLevel('Result', 'Secure'));
    await pressRole('button', 'Save');
    await expectFilings(api, [{ matrixId: matrix.id, ratingTotal: 5 }]);
  });

  it('says so when the chosen activity was deleted on another device', async () => {
    const { api, pondWalk } = await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pickOption('Activity', 'Pond walk');
    await setOnline(false);
    await api.delete(`/activities/${pondWalk.id}`);
    await setOnline(true);
    await screen.findByText('Link an activity (optional)');
    await pressRole('button', 'Save');
    expect(await screen.findByText(/has been deleted/)).toBeOnTheScreen();
  });

  it('asks before discarding a selection', async () => {
    await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('button', 'Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the selection while the note is edited', async () => {
    const { api, evidence } = await openFileEvidence();
    await pressRole('checkbox', 'Ada Okafor');
    await runMenuAction('Edit note or date');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Measured 4 cm');
    await pressRole('button', 'Save');
    await expectRecord(api, `/evidence/${evidence.id}`, {
      text: 'Measured 4 cm',
    });
    expect(
      await screen.findByRole('checkbox', { name: 'Ada Okafor' }),
    ).toBeChecked();
  });

  it('corrects a filing that the server refused', async () => {
    const { api, ada, ben, science, pondWalk } = await openFileEvidence();
    await setOnline(false);
    await api.delete(`/classes/${science.id}/students/${ben.id}`);
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('checkbox', 'Ben Hill');
    await pickOption('Activity', 'Pond walk');
    fireEvent.changeText(screen.getByLabelText('Caption'), 'By the reeds');
    await pressRole('button', 'Save');
    await screen.findByText('Nothing to file');
    await setOnline(true);

    await openDestination('Settings');
    await pressRole('button', /^Edit: Filed/);
    await pressRole('checkbox', 'Ben Hill');
    await pressRole('button', 'Save');
    await expectFilings(api, [
      { studentId: ada.id, activityId: pondWalk.id, caption: 'By the reeds' },
    ]);
  });
});

describe('Inbox', () => {
  it('deletes an item after a confirmation', async () => {
    const { api } = await openInbox();
    await pressRole('button', /^Delete Text/);
    await pressRole('button', 'Delete');
    expect(await screen.findByText('Nothing to file')).toBeOnTheScreen();
    await expectRecord(api, '/evidence', { items: [] });
  });

  it('keeps an item when the confirmation is cancelled', async () => {
    await openInbox();
    await pressRole('button', /^Delete Text/);
    await pressRole('button', 'Cancel');
    await pressText(NOTE);
    expect(
      await screen.findByRole('radio', { name: 'Artifact' }),
    ).toBeOnTheScreen();
  });
});
