import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { setOnline } from '../../support/app/renderApp';
import {
  expectRecord,
  openDestination,
  pressRole,
  pressText,
} from '../../support/app/steps';
import { renderOfflineSettings } from './steps';

/** Offline, this device gives 7 with feedback. `changeElsewhere` runs before it reconnects. */
async function renderRefusedGrade(changeElsewhere) {
  const context = await renderOfflineSettings();
  await context.execute('saveGrade', {
    id: context.activities.id,
    studentId: context.students.id,
    score: 7,
    feedback: 'Label the veins',
    was: { score: [null], feedback: [null] },
  });
  await changeElsewhere(context);
  await context.reconnect();
  return { ...context, gradePath: `/grades/${context.grades.id}` };
}

describe('a conflicting mark', () => {
  const saveScoreOfNine = ({ api, activities, students }) =>
    api.put(`/activities/${activities.id}/grades/${students.id}`, { score: 9 });

  test('is announced on other screens, by a strip that leads to both values', async () => {
    await renderRefusedGrade(saveScoreOfNine);
    await pressRole('button', 'Back');
    expect(
      await screen.findByText('1 change needs attention'),
    ).toBeOnTheScreen();

    await pressRole('button', 'View');
    expect(
      await screen.findByText(
        'Score: you entered “7”, but “9” was saved in the meantime.',
      ),
    ).toBeOnTheScreen();
  });

  test('is not saved without a choice', async () => {
    await renderRefusedGrade(saveScoreOfNine);
    await pressRole('button', /^Choose/);
    await pressRole('button', 'Save');

    expect(await screen.findByText('Choose one')).toBeOnTheScreen();
  });

  test.each([
    ['Your change: 7', 7],
    ['Saved in the meantime: 9', 9],
  ])('keeps the feedback after choosing "%s"', async (choice, score) => {
    const { api, gradePath } = await renderRefusedGrade(saveScoreOfNine);
    await pressRole('button', /^Choose/);
    await pressRole('radio', choice);
    await pressRole('button', 'Save');

    await screen.findByText('Everything is sent');
    await expectRecord(api, gradePath, { score, feedback: 'Label the veins' });
  });
});

describe('a score above a maximum that was lowered elsewhere', () => {
  const lowerMaximum = ({ api, activities }) =>
    api.patch(`/activities/${activities.id}`, { maxPoints: 5 });

  async function saveScore(text) {
    await pressRole('button', /^Edit:/);
    fireEvent.changeText(await screen.findByLabelText('Score'), text);
    await pressRole('button', 'Save');
  }

  test('can be corrected', async () => {
    const { api, gradePath } = await renderRefusedGrade(lowerMaximum);
    await saveScore('4,5');

    await screen.findByText('Everything is sent');
    await expectRecord(api, gradePath, {
      score: 4.5,
      feedback: 'Label the veins',
    });
  });

  test('shows an invalid correction at its field, and keeps the form', async () => {
    await renderRefusedGrade(lowerMaximum);
    await saveScore('7abc');

    expect(
      await screen.findByText('Enter a number, such as 7 or 7.5'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Feedback')).toHaveDisplayValue(
      'Label the veins',
    );
  });

  test('goes through on Retry once the maximum is raised again', async () => {
    const { api, activities, gradePath } =
      await renderRefusedGrade(lowerMaximum);
    await api.patch(`/activities/${activities.id}`, { maxPoints: 10 });
    await pressRole('button', /^Retry/);

    await screen.findByText('Everything is sent');
    await expectRecord(api, gradePath, { score: 7 });
  });
});

describe('a mark in an activity that was deleted elsewhere', () => {
  const deleteActivity = ({ api, activities }) =>
    api.delete(`/activities/${activities.id}`);

  test('still lets its feedback be copied', async () => {
    await renderRefusedGrade(deleteActivity);
    expect(
      screen.getByText('This change is for something that has been deleted.'),
    ).toBeOnTheScreen();
    await pressRole('button', /^Edit:/);
    await pressRole('button', 'Copy Feedback');

    await screen.findByText('Copied');
    expect(await getStringAsync()).toBe('Label the veins');
  });

  test('stays when its discard is cancelled', async () => {
    const { workspace } = await renderRefusedGrade(deleteActivity);
    await pressRole('button', /^Discard:/);
    await pressRole('button', 'Cancel');

    await screen.findByText('Some work could not be sent');
    expect(workspace.store.problems).toHaveLength(1);
  });

  test('goes when its discard is confirmed', async () => {
    await renderRefusedGrade(deleteActivity);
    await pressRole('button', /^Discard:/);
    fireEvent.press(await screen.findByLabelText('Discard'));

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

test('a refused filing opens File Evidence with its caption', async () => {
  const { api, execute, reconnect, activities, classes, evidence, students } =
    await renderOfflineSettings();
  const ben = await api.create('/students', {
    firstName: 'Ben',
    classIds: [classes.id],
  });
  await reconnect();
  await setOnline(false);
  const [adaFiling, benFiling] = [students, ben].map(student => ({
    id: randomUUID(),
    evidenceId: evidence.id,
    studentId: student.id,
    activityId: activities.id,
    caption: 'Pair work',
  }));
  await execute('createFilings', { items: [adaFiling, benFiling] });
  await api.delete(`/activities/${activities.id}`);
  await reconnect();

  await pressRole('button', /^Edit:/);
  await screen.findByText('File evidence');
  await pressRole('button', 'Save');

  await screen.findByText('Everything is sent');
  await expectRecord(api, `/filings/${adaFiling.id}`, { caption: 'Pair work' });
});

test('a delete that missed a new filing asks again, and counts it', async () => {
  const { api, execute, reconnect, evidence, filings, students } =
    await renderOfflineSettings();
  await execute('deleteEvidence', {
    id: evidence.id,
    confirmedIds: [filings.id],
  });
  await api.create('/filings', {
    evidenceId: evidence.id,
    studentId: students.id,
  });
  await reconnect();

  await pressRole('button', /^Delete anyway/);
  expect(
    await screen.findByText(/^This also affects 1 filing or grade/),
  ).toBeOnTheScreen();
  await pressRole('button', 'Delete');

  await screen.findByText('Everything is sent');
  expect((await api.get(`/evidence/${evidence.id}`)).status).toBe(404);
});

test('a refused change shows as a badge in a list, and as a notice on its own screen', async () => {
  const { api, execute, reconnect, filings } = await renderOfflineSettings();
  await execute('updateFiling', {
    id: filings.id,
    caption: 'Careful',
    was: { caption: [null] },
  });
  await api.patch(`/filings/${filings.id}`, { caption: 'Oak' });
  await reconnect();

  await openDestination('Review');
  await pressText('Needs attention');

  expect(
    await screen.findByRole('button', {
      name: 'Choose: Edited a note filed to Ada',
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('1 change needs attention')).not.toBeOnTheScreen();
});
