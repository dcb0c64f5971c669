import type { Page } from '@playwright/test';
import { listServerRecords } from '../support/apiRecords';
import {
  restartApp,
  setApiReachable,
  signIn,
  signInAndSync,
} from '../support/browser/actions';
import {
  openCapture,
  saveToInbox,
  takePhoto,
  writeNote,
} from '../support/browser/capture';
import { readStoredText } from '../support/browser/deviceStorage';
import {
  saveFiling,
  selectPurpose,
  selectStudent,
  selectTrial,
} from '../support/browser/filing';
import { expect, test } from '../support/browser/fixtures';
import {
  openGrading,
  openGradingQueue,
  submitScore,
} from '../support/browser/grading';
import { getButton, getRow } from '../support/browser/locators';
import { holdTeacherLock, queryDatabase } from '../support/database';
import { listFilings, seedFilingRecords } from '../support/filingRecords';
import { createGradingClass } from '../support/gradingRecords';

function waitForEmptyOutbox(page: Page) {
  return expect.poll(() => readStoredText(page)).not.toContain('/outbox/');
}

test.describe('a met trial counts once', () => {
  let goal;

  test.beforeEach(async ({ page, account, api }) => {
    goal = (await seedFilingRecords(api)).countingGoal;
    const note = await api.create('/evidence', {
      kind: 'text',
      text: 'Counted',
    });
    await signInAndSync(page, account);
    await page.goto(`/app/evidence/${note.id}/file`);
    await selectStudent(page, 'Ada Okafor');
    await selectPurpose(page, 'Goal trial');
    await selectTrial(page, 'Ada Okafor', 'Met');
  });

  async function expectOneTrial(page: Page, api) {
    await waitForEmptyOutbox(page);
    await page.goto(`/app/goals/${goal.id}`);
    await expect(page.getByText('1 met · target 2')).toBeVisible();
    await expect(page.getByText('Active', { exact: true })).toBeVisible();
    expect(await listFilings(api)).toHaveLength(1);
  }

  test('when the app is killed while the server stalls', async ({
    page,
    account,
    api,
    server,
  }) => {
    const lock = await holdTeacherLock(server.databaseUrl, account.id);
    await saveFiling(page);
    await expect.poll(lock.countWaiters).toBe(1);
    await setApiReachable(page, false);
    const newPage = await restartApp(page);
    await expect(
      newPage.getByText('Offline. Your work is saved'),
    ).toBeVisible();
    await lock.release();
    await setApiReachable(newPage, true);

    await expectOneTrial(newPage, api);
  });

  test('when its reply is lost', async ({ page, api }) => {
    const dropReply = async route => {
      await route.fetch();
      await route.abort('connectionreset');
    };
    await page.route('**/filings', dropReply, { times: 1 });
    await Promise.all([page.waitForEvent('requestfailed'), saveFiling(page)]);
    await setApiReachable(page, true);

    await expectOneTrial(page, api);
  });
});

test.describe('a 7 with feedback, given offline,', () => {
  let classroom;

  test.beforeEach(async ({ page, account, api }) => {
    classroom = await createGradingClass(api, { maxPoints: 10 });
    await signIn(page, account);
    await getRow(page, 'Year 3 Science').click();
    await setApiReachable(page, false);
    await openGradingQueue(page, 'Bean diary');
    await openGrading(page, 'Ada');
    await page.getByRole('textbox', { name: 'Feedback' }).fill('Neat labels');
    await submitScore(page, '7');
  });

  async function openRefusedGrade(page: Page) {
    await setApiReachable(page, true);
    await expect(getRow(page, 'Ada')).toContainText('Needs attention');
    await openGrading(page, 'Ada');
  }

  test('shows its refusal on the grade, with Edit, Retry and Discard', async ({
    page,
    api,
  }) => {
    const activityPath = `/activities/${classroom.activity.id}`;
    await api.patch(activityPath, { maxPoints: 5 });
    await openRefusedGrade(page);

    await expect(page.getByText('Score must be between 0 and 5')).toBeVisible();
    await expect(getRow(page, 'Edit: Graded Ada')).toBeVisible();
    await expect(getRow(page, 'Discard: Graded Ada')).toBeVisible();
    await api.patch(activityPath, { maxPoints: 10 });
    await getRow(page, 'Retry: Graded Ada').click();
    await expect
      .poll(() => classroom.getGrade(classroom.ada))
      .toMatchObject({ score: 7 });
  });

  test('shows the 9 of another device too, and keeps its feedback', async ({
    page,
  }) => {
    await classroom.saveGrade(classroom.ada, { score: 9 });
    await openRefusedGrade(page);

    await expect(
      page.getByText('you entered “7”, but “9” was saved'),
    ).toBeVisible();
    await getRow(page, 'Choose: Graded Ada').click();
    await page.getByRole('radio', { name: 'Saved in the meantime: 9' }).click();
    await getButton(page, 'Save').click();
    await expect
      .poll(() => classroom.getGrade(classroom.ada))
      .toMatchObject({ score: 9, feedback: 'Neat labels' });
  });
});

test('six notes that meet a 401 are sent for their own teacher only', async ({
  page,
  account,
  server,
}) => {
  await signInAndSync(page, account);
  await setApiReachable(page, false);
  for (let index = 0; index < 6; index++) {
    await openCapture(page);
    await writeNote(page, `Note ${index}`);
    await saveToInbox(page);
  }
  async function expireSessions({ id }) {
    await queryDatabase(
      server.databaseUrl,
      "update sessions set last_used_at = now() - interval '31 days' where teacher_id = $1",
      [id],
    );
    await setApiReachable(page, true);
    await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  }
  await expireSessions(account);

  const otherAccount = await server.addTeacher();
  await signIn(page, otherAccount);
  await expect(page.getByText('No classes yet')).toBeVisible();
  expect(
    await listServerRecords(await server.signIn(otherAccount), 'evidence'),
  ).toEqual([]);
  await expireSessions(otherAccount);

  const newApi = await server.signIn(account);
  expect(await listServerRecords(newApi, 'evidence')).toEqual([]);
  await signIn(page, account);
  await expect
    .poll(() => listServerRecords(newApi, 'evidence'))
    .toHaveLength(6);
});

test('a photo taken offline shows and uploads after a restart has changed its address', async ({
  page,
  account,
  api,
}) => {
  await signInAndSync(page, account);
  await setApiReachable(page, false);
  await openCapture(page);
  await takePhoto(page);
  const newPage = await restartApp(page);
  await newPage.goto('/app/inbox');

  await expect(newPage.locator('img[src^="blob:"]').last()).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await setApiReachable(newPage, true);
  await expect
    .poll(() => listServerRecords(api, 'evidence'))
    .toMatchObject([{ uploadState: 'uploaded' }]);
});

test('5,000 filings of 1 kB are all there after an offline restart', async ({
  page,
  account,
  api,
}) => {
  const { ada, countingGoal } = await seedFilingRecords(api);
  const trial = {
    studentId: ada.id,
    purpose: 'goalTrial',
    goalIds: [countingGoal.id],
    trialMet: false,
    caption: 'word '.repeat(200),
  };
  for (let count = 0; count < 5000; count += 200) {
    const { id } = await api.create('/evidence', {
      kind: 'text',
      text: 'Counted',
    });
    await api.create('/filings', {
      items: Array(200).fill({ ...trial, evidenceId: id }),
    });
  }
  await signInAndSync(page, account);
  await setApiReachable(page, false);
  const newPage = await restartApp(page);
  await newPage.goto(`/app/goals/${countingGoal.id}`);

  await expect(newPage.getByText('5,000 trials')).toBeVisible();
});
