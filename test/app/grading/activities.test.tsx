import { screen } from '@testing-library/react-native';
import { pickDate } from '../../support/app/pickDate';
import {
  expectFieldValue,
  expectRecord,
  expectText,
  fillField,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { RATINGS_WORTH_5 } from '../../support/memoryWorkspace';
import { openActivities, openQueue, renderGradingClass } from './steps';

async function openEditor() {
  await openQueue();
  await pressLabel('Edit activity');
}

test('an activity is created with every field', async () => {
  const { api, matrix, sync } = await renderGradingClass(
    {},
    ({ api, schoolClass }) =>
      api.create('/modules', { classId: schoolClass.id, title: 'Plants' }),
  );
  const dueDate = new Date(2027, 2, 15, 8, 0);
  await openActivities();
  await pressLabel('Add activity');
  await fillField('Title', 'Seed sorting');
  await pressLabel('Activity');
  await fillField('Description', 'In pairs');
  await pressText('No module');
  await pressText('Plants');
  await pickDate('Due date', dueDate);
  await fillField('Points', '12,5');
  await pressText('No matrix');
  await pressText('Investigation');
  await pressLabel('Save');

  await expectText(/^Activity · Due .* · 12\.5 points$/);
  await sync();
  expect((await api.get('/activities')).body.items).toContainEqual(
    expect.objectContaining({
      title: 'Seed sorting',
      type: 'activity',
      description: 'In pairs',
      moduleId: expect.any(String),
      dueAt: dueDate.toISOString(),
      maxPoints: 12.5,
      matrixId: matrix.id,
    }),
  );
});

test('a matrix created from the editor is selected, and the form is kept', async () => {
  await renderGradingClass();
  await openActivities();
  await pressLabel('Add activity');
  await fillField('Title', 'Seed sorting');
  await pressLabel('Create matrix');
  await fillField('Matrix name', 'Teamwork');
  await fillField('Criterion 1 label', 'Listens');
  await pressLabel('Save');

  await expectFieldValue('Title', 'Seed sorting');
  await expectText('Teamwork');
});

test("points below a saved score are refused with the student's name", async () => {
  await renderGradingClass({ maxPoints: 10 }, ({ ben, saveGrade }) =>
    saveGrade(ben, { score: 9 }),
  );
  await openEditor();
  await fillField('Points', '5');
  await pressLabel('Save');

  await expectText('Scores above 5 are already saved for: Ben.');
});

test('an activity with rated grades keeps its matrix', async () => {
  await renderGradingClass({}, ({ ada, saveGrade }) =>
    saveGrade(ada, { ratings: RATINGS_WORTH_5 }),
  );
  await openEditor();
  await pressLabel(/^Quality matrix/);
  await pressLabel('No matrix');
  await pressLabel('Save');

  await expectText(/already been rated with this matrix/);
});

test('deleting counts the marks and filings, then returns to the class', async () => {
  const { api } = await renderGradingClass(
    {},
    async ({ ada, ben, saveGrade, fileNote }) => {
      await fileNote(ada, 'First leaf');
      await fileNote(ben, 'First root');
      await saveGrade(ada, { score: 4 });
    },
  );
  await openEditor();
  await pressLabel('Delete activity');
  await expectText(/^1 grade will be lost.* 2 filings will stay/);
  await pressLabel('Delete');

  await screen.findByText('No activities yet');
  const artifact = { purpose: 'artifact', activityId: null };
  await expectRecord(api, '/filings', { items: [artifact, artifact] });
});
