import {
  expectAccessible,
  setApiReachable,
  signIn,
} from '../support/browser/actions';
import { rateCriterion } from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import {
  createAssignment,
  openGrading,
  openGradingQueue,
  submitScore,
} from '../support/browser/grading';
import { getRow } from '../support/browser/locators';
import { createGradingClass } from '../support/gradingRecords';

async function openAdaGrading(page, account) {
  await signIn(page, account);
  await getRow(page, 'Year 3 Science').click();
  await openGradingQueue(page, 'Bean diary');
  await openGrading(page, 'Ada');
}

test('a matrix, an assignment and grades made offline reach the server', async ({
  page,
  account,
  api,
}) => {
  const { ada, ben, getGrade } = await createGradingClass(api);
  await signIn(page, account);
  await getRow(page, 'Year 3 Science').click();
  await setApiReachable(page, false);

  await createAssignment(page, {
    title: 'Seed sorting',
    newMatrix: { name: 'Teamwork', criteria: ['Listens', 'Shares'] },
  });
  await openGradingQueue(page, 'Seed sorting');
  await openGrading(page, 'Ada');
  await rateCriterion(page, 'Listens', 'Secure');
  await rateCriterion(page, 'Shares', 'Developing');
  await page.getByRole('button', { name: 'Save and next' }).click();
  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
  await submitScore(page, '4,5');
  await expect(getRow(page, 'Ben')).toContainText('Pending');
  await expectAccessible(page);

  await setApiReachable(page, true);
  await expect.poll(() => getGrade(ben)).toMatchObject({ score: 4.5 });
  expect(await getGrade(ada)).toMatchObject({ score: 5, ratingTotal: 5 });
});

test('six levels with long labels fit a 360-wide phone', async ({
  page,
  account,
  api,
}) => {
  const { matrix } = await createGradingClass(api);
  const labels = [
    'Not yet evident',
    'Working towards',
    'Approaching expectations',
    'Meeting expectations',
    'Exceeding expectations',
    'Exceptional',
  ];
  await api.patch(`/matrices/${matrix.id}`, {
    levels: labels.map((label, points) => ({ label, points })),
  });
  await page.setViewportSize({ width: 360, height: 740 });
  await openAdaGrading(page, account);

  const boxes = await page
    .getByRole('radio')
    .evaluateAll(cells =>
      cells.map(cell => cell.getBoundingClientRect().toJSON()),
    );
  expect(boxes).toHaveLength(12);
  expect(
    boxes.filter(
      ({ width, height, right }) => width < 44 || height < 44 || right > 360,
    ),
  ).toEqual([]);
  await expectAccessible(page);
});

test('on a laptop, the keyboard rates a matrix', async ({
  page,
  account,
  api,
}) => {
  await createGradingClass(api);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAdaGrading(page, account);

  await page.getByRole('main').getByRole('radio').first().focus();
  for (const key of ['ArrowRight', 'ArrowRight', 'Tab', 'ArrowRight', 'Tab'])
    await page.keyboard.press(key);

  const scoreField = page.getByRole('textbox', { name: 'Score' });
  await expect(scoreField).toBeFocused();
  await expect(scoreField).toHaveValue('5');
  await expectAccessible(page);
});
