import range from 'lodash/range.js';
import {
  expectAccessible,
  pressKeys,
  signIn,
} from '../support/browser/actions';
import { rateCriterion } from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import { openGradingQueue } from '../support/browser/grading';
import { getButton, getRow } from '../support/browser/locators';
import { countTaps } from '../support/browser/tapCounter';
import { createGradingClass } from '../support/gradingRecords';
import { MATRIX_FIELDS, RATINGS_WORTH_5 } from '../support/memoryWorkspace';

/** For this long, a new form ignores Excuse. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const CRITERIA = ['Plans', 'Measures', 'Records', 'Explains'];
const STUDENT_NAMES = range(1, 31).map(
  number => `Student ${String(number).padStart(2, '0')}`,
);

async function openQueue(page, account) {
  await signIn(page, account);
  await getRow(page, 'Year 3 Science').click();
  await openGradingQueue(page, 'Bean diary');
}

function expectStudent(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

test('30 students get four ratings and a score in at most 152 taps', async ({
  page,
  account,
  api,
}) => {
  test.slow();
  const schoolClass = await api.create('/classes', {
    name: 'Year 3 Science',
    newStudents: STUDENT_NAMES.map(firstName => ({ firstName })),
  });
  const matrix = await api.create('/matrices', {
    ...MATRIX_FIELDS,
    criteria: CRITERIA.map(label => ({ label })),
  });
  await api.create('/activities', {
    classId: schoolClass.id,
    title: 'Bean diary',
    type: 'assignment',
    maxPoints: 30,
    matrixId: matrix.id,
  });
  await openQueue(page, account);

  const tapCount = await countTaps(page, async () => {
    await getRow(page, STUDENT_NAMES[0]).click();
    for (const name of STUDENT_NAMES) {
      await expectStudent(page, name);
      for (const criterion of CRITERIA)
        await rateCriterion(page, criterion, 'Secure');
      await page.getByRole('button', { name: /^Save/ }).last().click();
    }
    await expect(page.getByText('30 of 30 graded')).toBeVisible();
  });

  expect(tapCount).toBeLessThanOrEqual(152);
  await expect
    .poll(async () => (await api.get('/grades')).body.items)
    .toMatchObject(
      STUDENT_NAMES.map(() => ({
        status: 'graded',
        ratingTotal: 8,
        score: 20,
      })),
    );
});

test.describe('on a laptop', () => {
  test.use({ hasTouch: false, viewport: { width: 1280, height: 800 } });

  test('the keyboard alone grades a class', async ({ page, account, api }) => {
    const { ada, ben, cleo, getGrade } = await createGradingClass(api, {
      maxPoints: 12,
    });
    const getField = name => page.getByRole('textbox', { name });
    await openQueue(page, account);

    const tapCount = await countTaps(page, async () => {
      await expect(async () => {
        await pressKeys(page, 'Tab');
        await expect(getRow(page, 'Ada')).toBeFocused({ timeout: 100 });
      }).toPass({ intervals: [0] });
      await pressKeys(page, 'Enter');

      await test.step('rate, correct a level and write feedback', async () => {
        await expect(page.getByText('1–3 to rate')).toBeVisible();
        await pressKeys(page, '1', 'Backspace', '3', '2', 'f');
        await expect(getField('Feedback')).toBeFocused();
        await page.keyboard.type('Show 2 of the steps');
        await pressKeys(page, 'ControlOrMeta+Enter');
      });

      await test.step('undo a save, then excuse instead', async () => {
        await expectStudent(page, 'Ben');
        await pressKeys(page, '1', '1', 'ControlOrMeta+Enter');
        await expectStudent(page, 'Cleo');
        await pressKeys(page, 'ControlOrMeta+z');
        await expectStudent(page, 'Ben');
        await expect(getField('Score')).toBeEmpty();
        await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
        await pressKeys(page, 'ControlOrMeta+e');
      });

      await test.step('digits do not rate under the list of shortcuts', async () => {
        await expectStudent(page, 'Cleo');
        await pressKeys(page, '?');
        await expect(page.getByText('Undo the last save')).toBeVisible();
        await expectAccessible(page);
        await pressKeys(page, '3', 'Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
      });

      await test.step('type a score and reuse feedback', async () => {
        await pressKeys(page, 's');
        await expect(getField('Score')).toBeFocused();
        await pressKeys(page, '1', '1', 'Tab', 'Tab', 'Enter');
        await pressKeys(page, 'ControlOrMeta+Enter');
        await expect(getButton(page, 'Edit activity')).toBeVisible();
      });
    });

    expect(tapCount).toBe(0);
    await expect
      .poll(() => Promise.all([ada, ben, cleo].map(getGrade)))
      .toMatchObject([
        {
          score: 10,
          ratings: RATINGS_WORTH_5,
          feedback: 'Show 2 of the steps',
        },
        { score: null, excused: true },
        { score: 11, matrixId: null, feedback: 'Show 2 of the steps' },
      ]);
  });

  test('the evidence stays in view while rating scrolls the form', async ({
    page,
    account,
    api,
  }) => {
    const { ada, matrix, fileNote } = await createGradingClass(api);
    await api.patch(`/matrices/${matrix.id}`, {
      criteria: range(16).map(index => ({ label: `Step ${index + 1}` })),
    });
    await fileNote(ada, 'Measured daily');
    await openQueue(page, account);
    await getRow(page, 'Ada').click();

    await expectStudent(page, 'Ada');
    await page.keyboard.type('2'.repeat(16));

    await expect(
      page.getByRole('main').getByRole('radio').first(),
    ).not.toBeInViewport();
    await expect(
      page.getByText('Measured daily').filter({ visible: true }),
    ).toBeInViewport();
  });
});
