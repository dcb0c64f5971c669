import { expectAccessible, signIn } from '../support/browser/actions';
import {
  openEvidence,
  rateCriterion,
  saveFiling,
  selectMatrix,
  selectPurpose,
  selectStudent,
  selectTrial,
} from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';
import { listFilings, seedFilingRecords } from '../support/filingRecords';

const NOTE = 'Measured the shoot';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page, account, api }) => {
  const { science } = await seedFilingRecords(api);
  for (let index = 1; index <= 28; index += 1) {
    await api.create('/students', {
      firstName: 'Student',
      lastName: `Number ${index}`,
      classIds: [science.id],
    });
  }
  await api.create('/evidence', { kind: 'text', text: NOTE });
  await signIn(page, account);
  await page.goto('/app/inbox');
  await openEvidence(page, NOTE);
});

test('shows the purpose, the first names and Save without scrolling', async ({
  page,
}) => {
  await expect(
    page.getByRole('radiogroup', { name: 'Purpose' }),
  ).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByRole('checkbox', { name: 'Ada Okafor' }),
  ).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('scrolls to an error above a long roster', async ({ page }) => {
  await selectPurpose(page, 'Assignment submission');
  await selectStudent(page, 'Student Number 28');
  await getButton(page, 'Save').click();
  await expect(
    page.getByText('A submission needs an assignment'),
  ).toBeInViewport();
});

test('files a trial, rated with a picked matrix', async ({ page, api }) => {
  await selectPurpose(page, 'Goal trial');
  await selectStudent(page, 'Ben Hill');
  await expect(
    page.getByRole('checkbox', { name: 'Ask for help' }),
  ).toBeInViewport();
  await selectTrial(page, 'Ben Hill', 'Met', 'Take turns');
  await selectMatrix(page, 'Investigation');
  await rateCriterion(page, 'Method', 'Secure');
  await expectAccessible(page);
  await saveFiling(page);
  await expect
    .poll(() => listFilings(api))
    .toMatchObject([{ trialMet: true, ratings: { method: 'middle' } }]);
});
