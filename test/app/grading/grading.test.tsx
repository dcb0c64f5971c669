import { act, screen } from '@testing-library/react-native';
import { startRecording } from '../../support/app/capture';
import { setWindowSize } from '../../support/app/doubles/window';
import { setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectText,
  fillField,
  pressButton,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { RATINGS_WORTH_5 } from '../../support/memoryWorkspace';
import { expectFilings } from '../filing/steps';
import {
  openQueue,
  openStudent,
  rateCriterion,
  rateThreeAndTwo,
  renderGradingClass,
} from './steps';

const OUT_OF_TEN = { maxPoints: 10, matrixId: null };

async function renderAdaForm(activityFields = {}, seed = undefined) {
  const context = await renderGradingClass(activityFields, seed);
  await openStudent('Ada');
  return {
    ...context,
    async getSyncedGrade(student = context.ada) {
      await context.sync();
      return context.getGrade(student);
    },
  };
}

async function saveAndReturn() {
  await pressLabel('Save');
  await screen.findByLabelText('Edit activity');
}

describe('score', () => {
  test.each([
    ['7,5', 7.5],
    ['0', 0],
  ])('"%s" is saved as the graded score %d', async (text, score) => {
    const { getSyncedGrade } = await renderAdaForm(OUT_OF_TEN);
    await fillField('Score', text);
    await saveAndReturn();

    await expectText(`${score} / 10`);
    expect(await getSyncedGrade()).toMatchObject({ score, status: 'graded' });
  });

  test('invalid text is refused with its cause, and stays in the field', async () => {
    const { getSyncedGrade } = await renderAdaForm(OUT_OF_TEN);
    for (const [text, expectedMessage] of [
      ['10,5', 'Score must be between 0 and 10'],
      ['7,5,1', 'Enter a number, such as 7 or 7.5'],
      ['-1', 'Score must be between 0 and 10'],
      ['7abc', 'Enter a number, such as 7 or 7.5'],
      ['7.555', 'Use at most two decimals'],
    ]) {
      await fillField('Score', text);
      await pressLabel('Save');
      await expectText(expectedMessage);
      await expectFieldValue('Score', text);
    }
    expect(await getSyncedGrade()).toBeUndefined();
  });

  test('a blank score with feedback changes no status', async () => {
    const { getSyncedGrade } = await renderAdaForm(OUT_OF_TEN);
    await fillField('Feedback', 'Bring it on Monday');
    await saveAndReturn();

    expect(await getSyncedGrade()).toMatchObject({
      score: null,
      feedback: 'Bring it on Monday',
      status: 'notSubmitted',
    });
  });
});

describe('matrix', () => {
  test('the score follows the total until the teacher makes it differ', async () => {
    await renderAdaForm();
    await rateThreeAndTwo();
    await expectFieldValue('Score', '5');
    await rateCriterion('Result', 'Extending');
    await expectFieldValue('Score', '6');

    await fillField('Score', '5,5');
    await rateCriterion('Result', 'Emerging');
    await expectText('Total 4 / 6');
    await expectFieldValue('Score', '5,5');
  });

  test('a partial rating is saved as Incomplete, with no score', async () => {
    const { getSyncedGrade } = await renderAdaForm({}, ({ ada, saveGrade }) =>
      saveGrade(ada, { ratings: RATINGS_WORTH_5 }),
    );
    await rateCriterion('Result', 'Secure');
    await saveAndReturn();

    await expectText('Incomplete');
    expect(await getSyncedGrade()).toMatchObject({
      score: null,
      ratingTotal: null,
      status: 'graded',
    });
  });

  test('with points, a complete rating fills in the scaled total', async () => {
    await renderAdaForm({ maxPoints: 10 });
    await rateThreeAndTwo();

    await expectFieldValue('Score', '8.33');
    await expectText('Score from the rating: 8.33 / 10');
  });

  test('with points, a saved rating without a score only offers one', async () => {
    await renderAdaForm({ maxPoints: 10 }, ({ ada, saveGrade }) =>
      saveGrade(ada, { ratings: RATINGS_WORTH_5 }),
    );
    await expectFieldValue('Score', '');
    await pressLabel('Use suggested score: 8.33');

    await expectFieldValue('Score', '8.33');
  });

  test('"Use this rating" copies the rating of a submission', async () => {
    const { getSyncedGrade } = await renderAdaForm({}, ({ ada, fileNote }) =>
      fileNote(ada, 'Measured daily', { ratings: RATINGS_WORTH_5 }),
    );
    await pressLabel('Use this rating');
    await expectText('Total 5 / 6');
    await saveAndReturn();

    expect(await getSyncedGrade()).toMatchObject({
      score: 5,
      ratings: RATINGS_WORTH_5,
    });
  });

  test('"Clear grade" removes the mark and keeps unsaved feedback', async () => {
    const { getSyncedGrade } = await renderAdaForm({}, ({ ada, saveGrade }) =>
      saveGrade(ada, { ratings: RATINGS_WORTH_5 }),
    );
    await fillField('Feedback', 'Try again');
    await pressLabel('Clear grade');
    await pressLabel('Clear');
    await expectText('Not rated');
    await saveAndReturn();

    expect(await getSyncedGrade()).toMatchObject({
      score: null,
      feedback: 'Try again',
      status: 'notSubmitted',
    });
  });
});

describe('moving between students', () => {
  test('"Save and next" opens an empty form', async () => {
    const { ben, getSyncedGrade } = await renderAdaForm();
    await rateThreeAndTwo();
    await fillField('Feedback', 'Careful work');
    await pressLabel('Save and next');

    await expectText('2 of 3');
    await expectText('Not rated');
    await expectFieldValue('Score', '');
    await expectFieldValue('Feedback', '');
    await saveAndReturn();
    expect(await getSyncedGrade()).toMatchObject({ score: 5 });
    expect(await getSyncedGrade(ben)).toBeUndefined();
  });

  test('a double tap on "Save and next" skips nobody', async () => {
    await renderAdaForm(OUT_OF_TEN);
    await fillField('Score', '8');
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await pressLabel('Save and next');
    await screen.findByText('2 of 3');
    await pressLabel('Save and next');
    nowSpy.mockRestore();

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('"Save and next" stays within the queue\'s filter', async () => {
    await renderGradingClass(OUT_OF_TEN, async ({ ada, cleo, fileNote }) => {
      await fileNote(ada, 'First leaf');
      await fileNote(cleo, 'First root');
    });
    await openQueue();
    await pressLabel('To grade (2)');
    await pressText('Ada');
    await fillField('Score', '8');
    await pressLabel('Save and next');

    await expectText('2 of 2');
    await expectText('First root');
  });

  test('"Start grading" goes through the waiting submissions', async () => {
    await renderGradingClass(OUT_OF_TEN, ({ cleo, fileNote }) =>
      fileNote(cleo, 'First root'),
    );
    await openQueue();
    await pressLabel('Start grading');

    await expectText('1 of 1');
    await expectText('First root');
  });

  test('the arrows save input before leaving', async () => {
    const { getSyncedGrade } = await renderAdaForm(OUT_OF_TEN);
    await fillField('Score', '8');
    await pressLabel('Next student');

    await expectText('2 of 3');
    expect(await getSyncedGrade()).toMatchObject({ score: 8 });
  });
});

describe('the queue beside the form', () => {
  let context;
  beforeEach(async () => {
    context = await renderAdaForm(OUT_OF_TEN);
    await fillField('Score', '8');
    await act(async () => setWindowSize({ width: 1280, height: 800 }));
  });

  test('appears without resetting the form', async () => {
    await expectText('Cleo');
    await expectFieldValue('Score', '8');
  });

  test('saves input before it opens another student', async () => {
    await pressText('Cleo');

    await expectText('3 of 3');
    expect(await context.getSyncedGrade()).toMatchObject({ score: 8 });
  });

  test('stays on a student whose score is invalid', async () => {
    await fillField('Score', '12');
    await pressText('Cleo');

    await expectText(/between 0 and 10/);
    await expectFieldValue('Score', '12');
  });
});

describe('live grading', () => {
  test('Undo restores the earlier grade offline, and returns to its student', async () => {
    const { getSyncedGrade } = await renderAdaForm(
      OUT_OF_TEN,
      async ({ ada, saveGrade, fileNote }) => {
        await saveGrade(ada, { score: 6 });
        await fileNote(ada, 'Second attempt');
      },
    );
    const earlierGrade = await getSyncedGrade();
    await setOnline(false);
    await fillField('Score', '9');
    await pressLabel('Save and next');
    await expectText('Saved for Ada: 9 / 10');
    await pressLabel('Undo');

    await expectText('1 of 3');
    await expectFieldValue('Score', '6');
    await setOnline(true);
    expect(await getSyncedGrade()).toEqual(earlierGrade);
  });

  test('the toast goes when the next student is rated', async () => {
    await renderAdaForm();
    await rateThreeAndTwo();
    await pressLabel('Save and next');
    await expectText('Undo');
    await rateCriterion('Method', 'Secure');

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('a double tap on Excuse excuses one student and opens the next', async () => {
    const { ben, getSyncedGrade } = await renderAdaForm();
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await pressLabel('Excuse');
    await screen.findByText('2 of 3');
    await pressLabel('Excuse');
    nowSpy.mockRestore();

    expect(await getSyncedGrade()).toMatchObject({ excused: true });
    expect(await getSyncedGrade(ben)).toBeUndefined();
  });

  test('feedback is offered for the next student, without the name', async () => {
    await renderAdaForm();
    await fillField('Feedback', 'Well done, Ada\nLabel the roots');
    await pressLabel('Save and next');
    await expectText('Used before');
    expect(screen.queryByText('Well done, Ada')).not.toBeOnTheScreen();
    await pressLabel('Label the roots');

    await expectFieldValue('Feedback', 'Label the roots');
  });

  test('a video is filed as a submission, and the form keeps its input', async () => {
    const { api, ada, activity } = await renderAdaForm();
    await rateThreeAndTwo();
    await pressLabel('Record video');
    await startRecording(5);
    await pressButton('Stop recording');
    await screen.findByLabelText('Retake');
    await pressLabel('Save');

    await expectFieldValue('Score', '5');
    await screen.findByLabelText('Open filing');
    await expectFilings(api, [
      { studentId: ada.id, activityId: activity.id, purpose: 'submission' },
    ]);
  });
});

describe('status', () => {
  test('opening a submitted student and going back changes nothing', async () => {
    const { getSyncedGrade } = await renderAdaForm({}, ({ ada, fileNote }) =>
      fileNote(ada, 'Measured daily', { ratings: RATINGS_WORTH_5 }),
    );
    await pressLabel('Back');

    await expectText('To grade (1)');
    expect(await getSyncedGrade()).toMatchObject({
      status: 'submitted',
      gradedAt: null,
    });
  });

  test('an excused student leaves the counts', async () => {
    await renderAdaForm(OUT_OF_TEN, ({ ada, fileNote }) =>
      fileNote(ada, 'First leaf'),
    );
    await fillField('Feedback', 'Absent');
    await pressLabel('Excuse');
    await screen.findByText('2 of 3');
    await saveAndReturn();

    await expectText('0 of 2 graded');
    expect(screen.queryByText(/^To grade/)).not.toBeOnTheScreen();
  });

  test('saving an unchanged grade dismisses "New evidence"', async () => {
    const { getSyncedGrade } = await renderAdaForm(
      OUT_OF_TEN,
      async ({ ada, saveGrade, fileNote }) => {
        await saveGrade(ada, { score: 6 });
        await fileNote(ada, 'Second attempt');
      },
    );
    await expectText('New evidence');
    await saveAndReturn();

    expect(await getSyncedGrade()).toMatchObject({
      score: 6,
      newFilingIds: [],
    });
  });

  test('an activity without submissions shows its artifacts', async () => {
    await renderAdaForm({ type: 'activity' }, ({ ada, fileNote }) =>
      fileNote(ada, 'Sorted the seeds', { purpose: 'artifact' }),
    );

    await expectText('Sorted the seeds');
    await expectText('Not graded');
  });

  test('only former students with a mark stay in the queue', async () => {
    await renderGradingClass(
      OUT_OF_TEN,
      async ({ api, schoolClass, ada, ben, saveGrade }) => {
        await saveGrade(ada, { score: 6 });
        for (const { id } of [ada, ben])
          await api.delete(`/classes/${schoolClass.id}/students/${id}`);
      },
    );
    await openQueue();

    await expectText('Left the class');
    await expectText('0 of 1 graded');
    expect(screen.queryByText('Ben')).not.toBeOnTheScreen();
  });
});

describe('a grade from another device', () => {
  test('replaces the values of an untouched form', async () => {
    const { ada, saveGrade, sync } = await renderAdaForm();
    await saveGrade(ada, { ratings: RATINGS_WORTH_5 });
    await sync();

    await expectFieldValue('Score', '5');
    await expectText('Total 5 / 6');
  });

  test('is shown before an edited form overwrites it', async () => {
    const { ada, saveGrade, sync, getSyncedGrade } =
      await renderAdaForm(OUT_OF_TEN);
    await fillField('Score', '7');
    await saveGrade(ada, { score: 9 });
    await sync();
    await expectText('Graded');
    await pressLabel('Save');

    await screen.findByLabelText('Saved in the meantime: 9');
    await pressLabel('Your change: 7');
    await pressLabel('Save my choice');
    await expectText('7 / 10');
    expect(await getSyncedGrade()).toMatchObject({ score: 7 });
  });

  test('is shown beside a mark that was given offline, whose feedback is kept', async () => {
    const { ada, saveGrade, getSyncedGrade } = await renderAdaForm(OUT_OF_TEN);
    await setOnline(false);
    await fillField('Score', '7');
    await fillField('Feedback', 'Label the roots');
    await saveAndReturn();
    await expectText('Pending');
    await saveGrade(ada, { score: 9 });
    await setOnline(true);

    await pressText('Needs attention');
    await expectText(/“7”.*“9”/);
    await pressLabel(/^Choose/);
    await pressLabel('Saved in the meantime: 9');
    await pressLabel('Save');
    await expectText('1 of 3');
    await expectFieldValue('Feedback', 'Label the roots');
    expect(await getSyncedGrade()).toMatchObject({
      score: 9,
      feedback: 'Label the roots',
    });
  });
});
