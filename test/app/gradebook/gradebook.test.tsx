import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { SessionController } from '@/services/auth/sessionController';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { fileSystemState } from '../../support/app/doubles/fileSystem';
import { restartApp, setOnline } from '../../support/app/renderApp';
import { takeSharedFile } from '../../support/app/sharedFiles';
import {
  expectFieldValue,
  expectLabel,
  expectText,
  fillField,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { RATINGS_WORTH_5 } from '../../support/memoryWorkspace';
import { openActivities, renderGradingClass } from '../grading/steps';

const OUT_OF_TEN = { maxPoints: 10, matrixId: null };
const SCORE_FIELD = /^Score for/;

async function renderGradebook(activityFields = OUT_OF_TEN, seed = undefined) {
  const context = await renderGradingClass(activityFields, seed);
  await openActivities();
  await pressText('Gradebook');
  await screen.findByText('Class average');
  return context;
}

function openCell(name) {
  return pressLabel(new RegExp(`^${name}, Bean diary`));
}

async function enterScore(text) {
  await fillField(SCORE_FIELD, text);
  await pressLabel('Save and next');
}

describe('grid', () => {
  test('words missing, submitted and excused work', async () => {
    await renderGradebook(
      { dueAt: '2024-01-05T12:00:00Z' },
      async ({ ben, cleo, fileNote, saveGrade }) => {
        await fileNote(ben, 'Day one');
        await saveGrade(cleo, { excused: true });
      },
    );

    for (const [name, status] of [
      ['Ada', 'Missing'],
      ['Ben', 'Submitted'],
      ['Cleo', 'Excused'],
    ])
      expect(
        screen.getByLabelText(`${name}, Bean diary, ${status}`),
      ).toHaveTextContent(status);
  });

  test('scores entered offline are pending, count in the averages, and sync', async () => {
    const { ada, getGrade } = await renderGradebook();
    await setOnline(false);
    await openCell('Ada');
    await enterScore('7,5');
    await enterScore('0');

    await expectLabel('Ben, Bean diary, 0, Pending');
    await expectLabel('Ada, Average 75%');
    await expectLabel('Bean diary, Out of 10, Average 38%');
    await setOnline(true);
    await expectLabel('Ada, Bean diary, 7.5');
    expect(await getGrade(ada)).toMatchObject({ score: 7.5 });
  });

  test('the next student gets the same input, emptied, so the keyboard stays open', async () => {
    await renderGradebook();
    await openCell('Ada');
    const input = screen.getByLabelText(SCORE_FIELD);
    await enterScore('8');

    expect(input).toHaveAccessibleName('Score for Ben, Bean diary');
    expect(input).toHaveDisplayValue('');
  });

  test('invalid text stays in its cell, with the cause', async () => {
    await renderGradebook();
    await openCell('Ada');
    for (const [text, expectedMessage] of [
      ['10,5', 'Score must be between 0 and 10'],
      ['7,5,1', 'Enter a number, such as 7 or 7.5'],
      ['7.555', 'Use at most two decimals'],
    ]) {
      await enterScore(text);
      await expectText(expectedMessage);
      await expectFieldValue('Score for Ada, Bean diary', text);
    }
  });

  test('excusing keeps the score and leaves it out of the average', async () => {
    const { ada, getGrade } = await renderGradebook(
      OUT_OF_TEN,
      ({ ada, saveGrade }) => saveGrade(ada, { score: 4 }),
    );
    await openCell('Ada');
    await pressLabel('Excused');

    await expectLabel('Ada, Bean diary, Excused');
    await expectLabel('Ada, No average');
    expect(await getGrade(ada)).toMatchObject({ score: 4, excused: true });
  });

  test('undoing a clear restores the whole grade', async () => {
    const { ada, getGrade } = await renderGradebook({}, ({ ada, saveGrade }) =>
      saveGrade(ada, { ratings: RATINGS_WORTH_5, feedback: 'Careful work' }),
    );
    const originalGrade = await getGrade(ada);
    await openCell('Ada');
    await pressLabel('Clear grade');
    await expectLabel('Ada, Bean diary, Not graded');
    await pressLabel('Undo last change');

    await expectLabel('Ada, Bean diary, 5');
    expect(await getGrade(ada)).toEqual(originalGrade);
  });

  test('a failed save keeps the typed score in its cell', async () => {
    await renderGradebook();
    await openCell('Ada');
    asyncStorageState.capacityBytes = 0;
    await enterScore('6');

    await expectText(
      /^Not saved for Ada\. This could not be saved on your device/,
    );
    await expectLabel('Ada, Bean diary, 6, Not saved');
  });

  test('a mark that the server refuses needs attention', async () => {
    const { ada, saveGrade } = await renderGradebook();
    await setOnline(false);
    await openCell('Ada');
    await enterScore('7');
    await expectLabel('Ada, Bean diary, 7, Pending');
    await saveGrade(ada, { score: 9 });
    await setOnline(true);

    await expectLabel('Ada, Bean diary, 9, Needs attention');
  });

  test('a student who arrives in a pull does not take the score being typed', async () => {
    const { api, schoolClass, sync } = await renderGradebook();
    await openCell('Ada');
    await fillField(SCORE_FIELD, '6');
    await api.create('/students', {
      firstName: 'Aaron',
      classIds: [schoolClass.id],
    });
    await sync();
    await expectLabel('Aaron, Bean diary, Not graded');
    await pressLabel('Done');

    await expectLabel('Ada, Average 60%');
  });

  test('leaving saves a typed score', async () => {
    const { ada, getGrade } = await renderGradebook();
    await openCell('Ada');
    await fillField(SCORE_FIELD, '6');
    await pressLabel('Back');

    await expectText('See, enter and export all grades');
    await waitFor(async () =>
      expect(await getGrade(ada)).toMatchObject({ score: 6 }),
    );
  });

  test('a score from the grading screen shows on return', async () => {
    await renderGradebook();
    await openCell('Ben');
    await pressLabel('Open grading');
    await fillField('Score', '9');
    await pressLabel('Save');

    await expectLabel('Ben, Bean diary, 9');
  });
});

describe('export', () => {
  async function exportSpreadsheet() {
    await renderGradebook();
    await pressLabel('Export');
    await pressLabel('Export 3 students');
    return takeSharedFile();
  }

  test('a student whom Moodle cannot match is fixed and exported offline', async () => {
    await renderGradebook(OUT_OF_TEN, ({ ada, saveGrade }) =>
      saveGrade(ada, { score: 7.5 }),
    );
    await setOnline(false);
    await pressLabel('Export');
    await pressLabel('Moodle');
    await expectText('Moodle cannot match 3 students');
    await pressText('Ada');
    await fillField('Student ID', '00123');
    await pressLabel('Save');
    await pressLabel('Export 1 student');

    const file = await takeSharedFile();
    expect(file.name).toMatch(/^\d{4}-\d\d-\d\d Moodle Year 3 Science\.csv$/);
    expect(file.bytes.toString()).toBe('ID number,Bean diary\r\n00123,7.5\r\n');
  });

  test('holds only the chosen activities', async () => {
    await renderGradebook(OUT_OF_TEN, ({ api, schoolClass }) =>
      api.create('/activities', {
        classId: schoolClass.id,
        title: 'Poster',
        type: 'activity',
      }),
    );
    await pressLabel('Export');
    await pressText('2 of 2');
    await fireEventAsync.press(
      await screen.findByRole('checkbox', { name: 'Bean diary' }),
    );
    await pressLabel('Done');
    await pressLabel('Export 3 students');

    expect((await takeSharedFile()).bytes.toString()).toContain(
      'E-mail,Average (%),Poster\r\n',
    );
  });

  test('its copy is deleted at the next launch', async () => {
    const { uri } = await exportSpreadsheet();
    expect(fileSystemState.files.has(uri)).toBe(true);
    await restartApp();

    await expectText('Year 3 Science');
    expect(fileSystemState.files.has(uri)).toBe(false);
  });

  test('its copy is deleted at sign-out', async () => {
    const signInSpy = jest.spyOn(SessionController.prototype, 'signIn');
    const { uri } = await exportSpreadsheet();
    await signInSpy.mock.contexts[0].signOut();
    signInSpy.mockRestore();

    await waitFor(() => expect(fileSystemState.files.has(uri)).toBe(false));
  });

  test('a goal exports its trials with local times', async () => {
    await renderGradingClass({}, async ({ api, ada }) => {
      const goal = await api.create('/goals', {
        studentId: ada.id,
        title: 'Counts to 20',
        targetTrials: 2,
      });
      const evidence = await api.create('/evidence', {
        kind: 'text',
        text: 'Counted the beans',
        capturedAt: new Date(2024, 2, 5, 9, 30).toISOString(),
      });
      await api.create('/filings', {
        evidenceId: evidence.id,
        studentId: ada.id,
        purpose: 'goalTrial',
        goalIds: [goal.id],
        trialMet: true,
        promptLevel: 'gesture',
      });
    });
    await pressText('Year 3 Science');
    await pressText('Goals');
    await pressText('Counts to 20');
    await pressLabel('More actions');
    await pressLabel('Export trials');

    expect((await takeSharedFile()).bytes.toString()).toBe(
      '\uFEFFStudent,Student ID,Goal,Trial,Date,Met (1 = yes),Prompt level,Caption\r\n' +
        'Ada,,Counts to 20,1,2024-03-05 09:30,1,Gesture,\r\n',
    );
  });
});
