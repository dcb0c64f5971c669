import { fireEvent, screen } from '@testing-library/react-native';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { pickDate } from '../../support/app/pickDate';
import { renderSignedInApp, setOnline } from '../../support/app/renderApp';
import {
  expectRecord,
  openDestination,
  pickOption,
  pressRole,
  pressText,
  runMenuAction,
} from '../../support/app/steps';
import {
  createFiledNote,
  listFilings,
  seedFilingRecords,
} from '../../support/filingRecords';
import { MATRIX_FIELDS, RATINGS_WORTH_5 } from '../../support/memoryWorkspace';
import { expectFilings, findLevel, selectResult } from './steps';

const NOTE = 'Measured the shoot';

/** Opens Ada's filing. `getFields` returns its fields, and optionally all of the `students`. */
async function openFiling(getFields = _records => ({})) {
  const result = await renderSignedInApp(async api => {
    const records = await seedFilingRecords(api);
    await api.create('/matrices', { ...MATRIX_FIELDS, name: 'Teamwork' });
    const { students = [records.ada], ...fields } = getFields(records);
    return {
      ...records,
      ...(await createFiledNote(api, NOTE, students, fields)),
    };
  });
  await openDestination('Review');
  await pressText(NOTE);
  return result;
}

function openGroupFiling() {
  return openFiling(({ ada, ben }) => ({ students: [ada, ben] }));
}

function openRatedFiling() {
  return openFiling(({ matrix }) => ({
    matrixId: matrix.id,
    ratings: RATINGS_WORTH_5,
  }));
}

describe('editing a filing', () => {
  it('changes the caption for one student only', async () => {
    const { api, ada, ben } = await openGroupFiling();
    await pressText('Ben Hill');
    await pressRole('button', 'Edit');
    fireEvent.changeText(
      await screen.findByLabelText('Caption'),
      'Held the ruler',
    );
    await pressRole('button', 'Save');
    await expectFilings(api, [
      { studentId: ada.id, caption: null },
      { studentId: ben.id, caption: 'Held the ruler' },
    ]);
  });

  it('changes the capture date', async () => {
    const { api, evidence } = await openFiling();
    const date = new Date(2026, 10, 3, 9, 30);
    await pressRole('button', 'Edit');
    await pickDate('Captured', date);
    await pressRole('button', 'Save');
    await expectRecord(api, `/evidence/${evidence.id}`, {
      capturedAt: date.toISOString(),
    });
  });

  it('refuses to empty a text note', async () => {
    await openFiling();
    await pressRole('button', 'Edit');
    fireEvent.changeText(await screen.findByLabelText('Note'), ' ');
    await pressRole('button', 'Save');
    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });
});

describe('moving a filing', () => {
  it('moves a submission to another student', async () => {
    const { api, ben, beanDiary } = await openFiling(({ beanDiary }) => ({
      purpose: 'submission',
      activityId: beanDiary.id,
    }));
    await pressRole('button', 'Move');
    await pressRole('button', 'Change student');
    await pressRole('radio', 'Ben Hill');
    await pressRole('button', 'Save');
    await expectFilings(api, [
      { studentId: ben.id, purpose: 'submission', activityId: beanDiary.id },
    ]);
  });

  it('drops the activity when a submission becomes a trial', async () => {
    const { api, countingGoal } = await openFiling(({ beanDiary }) => ({
      purpose: 'submission',
      activityId: beanDiary.id,
    }));
    await pressRole('button', 'Move');
    await pressRole('radio', 'Goal trial');
    await selectResult('Ada Okafor', 'Met');
    await pressRole('button', 'Save');
    await expectFilings(api, [
      { purpose: 'goalTrial', activityId: null, goalIds: [countingGoal.id] },
    ]);
  });

  it('restores a trial’s goal, result and prompt level on Undo', async () => {
    const trial = {
      purpose: 'goalTrial',
      trialMet: true,
      promptLevel: 'verbal',
    };
    const { api, countingGoal } = await openFiling(({ countingGoal }) => ({
      ...trial,
      goalIds: [countingGoal.id],
    }));
    await pressRole('button', 'Move');
    await pressRole('radio', 'Artifact');
    await pressRole('button', 'Save');
    await expectFilings(api, [{ purpose: 'artifact' }]);
    await pressRole('button', 'Undo');
    await expectFilings(api, [{ ...trial, goalIds: [countingGoal.id] }]);
  });

  it('restores the student and the removed rating on Undo', async () => {
    const { api, ada, ben } = await openRatedFiling();
    await pressRole('button', 'Move');
    await pressRole('button', 'Change student');
    await pressRole('radio', 'Ben Hill');
    await pickOption('Quality matrix', 'Teamwork');
    await pressRole('button', 'Save');
    await expectFilings(api, [{ studentId: ben.id, ratings: {} }]);
    await pressRole('button', 'Undo');
    await expectFilings(api, [{ studentId: ada.id, ratings: RATINGS_WORTH_5 }]);
  });

  it('asks for one of the new student’s goals when a trial moves', async () => {
    await openFiling(({ countingGoal }) => ({
      purpose: 'goalTrial',
      goalIds: [countingGoal.id],
      trialMet: true,
    }));
    await pressRole('button', 'Move');
    await pressRole('button', 'Change student');
    await pressRole('radio', 'Ben Hill');
    await pressRole('button', 'Save');
    expect(
      await screen.findByText('Choose a goal for Ben Hill'),
    ).toBeOnTheScreen();
  });

  it('corrects the result of a trial whose goal is closed', async () => {
    const { api, closedGoal } = await openFiling(({ closedGoal }) => ({
      purpose: 'goalTrial',
      goalIds: [closedGoal.id],
      trialMet: true,
    }));
    await pressRole('button', 'Move');
    await selectResult('Ada Okafor', 'Not met');
    await pressRole('button', 'Save');
    await expectFilings(api, [{ goalIds: [closedGoal.id], trialMet: false }]);
  });

  it('warns that another matrix removes the rating', async () => {
    await openRatedFiling();
    await pressRole('button', 'Move');
    await pickOption('Quality matrix', 'Teamwork');
    expect(
      await screen.findByText(
        'The rating made with “Investigation” is removed when you save.',
      ),
    ).toBeOnTheScreen();
  });

  it('files the same evidence again', async () => {
    const { api, ada, ben, evidence } = await openFiling();
    await pressRole('button', 'File again');
    await pressRole('checkbox', 'Ben Hill');
    await pressRole('button', 'Save');
    await expectFilings(api, [
      { evidenceId: evidence.id, studentId: ada.id },
      { evidenceId: evidence.id, studentId: ben.id },
    ]);
  });
});

describe('evaluating', () => {
  function openSubmission() {
    return openFiling(({ beanDiary }) => ({
      purpose: 'submission',
      activityId: beanDiary.id,
    }));
  }

  it('saves a partial rating at once and shows Incomplete', async () => {
    const { api } = await openSubmission();
    fireEvent.press(await findLevel('Method', 'Extending'));
    await expectFilings(api, [
      { ratings: { method: 'high' }, ratingTotal: null },
    ]);
    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  it('keeps both of two taps that come faster than a save', async () => {
    const { api } = await openSubmission();
    const levels = [
      await findLevel('Method', 'Extending'),
      await findLevel('Result', 'Secure'),
    ];
    levels.forEach(level => fireEvent.press(level));
    await expectFilings(api, [{ ratings: RATINGS_WORTH_5, ratingTotal: 5 }]);
  });

  it('reverts a tap that could not be saved, and says so', async () => {
    await openSubmission();
    const level = await findLevel('Method', 'Extending');
    asyncStorageState.capacityBytes = 0;
    fireEvent.press(level);
    expect(
      await screen.findByText(/could not be saved on your device/),
    ).toBeOnTheScreen();
    expect(level).not.toBeChecked();
  });

  it('rates again with another matrix after a confirmation', async () => {
    const { api, matrix } = await openRatedFiling();
    await pickOption('Quality matrix', 'Teamwork');
    await pressRole('button', 'Remove');
    await screen.findByRole('button', { name: 'Quality matrix: Teamwork' });
    fireEvent.press(await findLevel('Method', 'Emerging'));
    await expectFilings(api, [
      {
        ratings: { method: 'low' },
        matrixId: expect.not.stringMatching(matrix.id),
      },
    ]);
  });

  it('clears a rating', async () => {
    const { api } = await openRatedFiling();
    await pressRole('button', 'Clear rating');
    await pressRole('button', 'Remove');
    await expectFilings(api, [{ matrixId: null, ratingTotal: null }]);
  });
});

describe('deleting', () => {
  it('returns evidence to the Inbox with its last filing', async () => {
    await openFiling();
    await runMenuAction('Delete filing');
    await pressRole('button', 'Delete');
    await screen.findByText('Nothing filed yet');
    await openDestination('Inbox');
    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  it.each(['Delete filing', 'Delete evidence'])('undoes %s', async action => {
    const { api, ada } = await openFiling();
    await runMenuAction(action);
    await pressRole('button', 'Delete');
    await expectFilings(api, []);
    await pressRole('button', 'Undo');
    await expectFilings(api, [{ studentId: ada.id }]);
  });

  it('keeps the other students’ filings', async () => {
    const { api, ben } = await openGroupFiling();
    await runMenuAction('Delete filing');
    await pressRole('button', 'Delete');
    await expectFilings(api, [{ studentId: ben.id }]);
  });

  it('counts the filings and deletes them with the evidence', async () => {
    const { api } = await openGroupFiling();
    await runMenuAction('Delete evidence');
    expect(
      await screen.findByText(/^All 2 filings are deleted/),
    ).toBeOnTheScreen();
    await pressRole('button', 'Delete');
    await expectFilings(api, []);
  });

  it('deletes nothing if another device has added a filing', async () => {
    const { api, ben, evidence } = await openFiling();
    await setOnline(false);
    await api.create('/filings', {
      evidenceId: evidence.id,
      studentId: ben.id,
    });
    await runMenuAction('Delete evidence');
    await pressRole('button', 'Delete');
    await screen.findByText('Nothing filed yet');
    await setOnline(true);
    expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
    expect(await listFilings(api)).toHaveLength(2);
  });
});

describe('Review filters', () => {
  async function openReview() {
    await renderSignedInApp(async api => {
      const { ada, ben, cleo, beanDiary, countingGoal } =
        await seedFilingRecords(api);
      await createFiledNote(api, 'Note on counting', [ada], {
        purpose: 'goalTrial',
        goalIds: [countingGoal.id],
        trialMet: true,
      });
      const capturedAt = '2025-03-03T12:00:00Z';
      await createFiledNote(api, 'Note on beans', [ben], {
        activityId: beanDiary.id,
        capturedAt,
      });
      return createFiledNote(api, 'Note on paint', [cleo], { capturedAt });
    });
    await openDestination('Review');
    await screen.findByText('Note on paint');
  }

  it.each([
    ['Class', 'Year 4 Art', 'Note on paint'],
    ['Student', 'Ben Hill', 'Note on beans'],
    ['Activity', 'Bean diary', 'Note on beans'],
    ['Goal', 'Count to twenty', 'Note on counting'],
    ['Date', 'Last 7 days', 'Note on counting'],
  ])('filters by %s', async (filterName, option, expectedText) => {
    await openReview();
    await pickOption(filterName, option);
    expect(await screen.findByText(/^Note on/)).toHaveTextContent(expectedText);
  });

  it('offers to show everything when nothing matches', async () => {
    await openReview();
    await pickOption('Kind', 'Video');
    await pressRole('button', 'Show all evidence');
    expect(await screen.findByText('Note on paint')).toBeOnTheScreen();
  });
});
