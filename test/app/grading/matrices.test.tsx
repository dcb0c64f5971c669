import { screen } from '@testing-library/react-native';
import { setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectRecord,
  expectText,
  fillField,
  openDestination,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { RATINGS_WORTH_5 } from '../../support/memoryWorkspace';
import { findLevel } from '../filing/steps';
import { openStudent, renderGradingClass } from './steps';

const rateAda = ({ ada, saveGrade }) =>
  saveGrade(ada, { ratings: RATINGS_WORTH_5 });

async function renderLibrary(activityFields = {}, seed = undefined) {
  const context = await renderGradingClass(activityFields, seed);
  await openDestination('Matrices');
  await screen.findByText('Investigation');
  return {
    ...context,
    async listSyncedMatrices() {
      await context.sync();
      return (await context.api.get('/matrices')).body.items;
    },
  };
}

async function runRowAction(rowName, action) {
  await pressLabel(`Actions for ${rowName}`);
  await pressLabel(action);
}

test('a new matrix starts with three levels and saves its descriptors', async () => {
  const { listSyncedMatrices } = await renderLibrary();
  await pressLabel('Create matrix');
  await fillField('Matrix name', 'Teamwork');
  await fillField('Criterion 1 label', 'Listens');
  await pressLabel('Add descriptors, criterion 1');
  await fillField('Secure descriptor, criterion 1', 'Waits for a turn');
  await pressLabel('Add criterion');
  await fillField('Criterion 2 label', 'Shares');
  await runRowAction('Criterion 2', 'Move up');
  await fillField('Level 3 points', '3,5');
  await pressLabel('Save');

  await expectText('2 criteria · 3 levels · 7 points');
  const { criteria, levels } = (await listSyncedMatrices()).find(
    ({ name }) => name === 'Teamwork',
  );
  expect(criteria).toMatchObject([
    { label: 'Shares' },
    { label: 'Listens', descriptors: { [levels[2].id]: 'Waits for a turn' } },
  ]);
});

test('a criterion that is added and left blank does not block saving', async () => {
  await renderLibrary();
  await pressLabel('Create matrix');
  await fillField('Matrix name', 'Teamwork');
  await fillField('Criterion 1 label', 'Listens');
  await pressLabel('Add criterion');
  await pressLabel('Save');

  await expectText('1 criterion · 3 levels · 3 points');
});

test('the editor keeps between two and six levels', async () => {
  await renderLibrary();
  await pressLabel('Create matrix');
  await runRowAction('Level 3', 'Remove');
  await pressLabel('Actions for Level 2');
  expect(screen.getByLabelText('Remove')).toBeDisabled();
  await pressLabel('Close');

  for (let count = 2; count < 6; count++) await pressLabel('Add level');
  await expectFieldValue('Level 6 points', '6');
  expect(screen.queryByLabelText('Add level')).not.toBeOnTheScreen();
});

test('an invalid descriptor is revealed when its section is collapsed', async () => {
  await renderLibrary();
  await pressText('Investigation');
  await pressLabel('Add descriptors, criterion 1');
  await fillField('Secure descriptor, criterion 1', 'a'.repeat(1001));
  await pressLabel('Hide descriptors, criterion 1');
  await pressLabel('Save');

  await expectText('Use at most 1,000 characters');
});

test('a rating keeps its criteria and total after a level is renamed and a criterion is deleted', async () => {
  const { listSyncedMatrices } = await renderLibrary({}, rateAda);
  await pressText('Investigation');
  await fillField('Level 3 label', 'Expert');
  await pressLabel('Save');
  await pressText('Investigation');
  await runRowAction('Criterion 2', 'Remove');
  await pressLabel('Save');
  await pressLabel('Save as new matrix');
  await expectText('1 criterion · 3 levels · 3 points');
  expect(await listSyncedMatrices()).toHaveLength(2);

  await pressLabel('Back');
  await openStudent('Ada');
  expect(await findLevel('Method', 'Expert')).toBeChecked();
  expect(await findLevel('Result', 'Secure')).toBeChecked();
  await expectText('Total 5 / 6');
});

test('declining a replacement keeps the edit and saves nothing', async () => {
  const { matrix, listSyncedMatrices } = await renderLibrary({}, rateAda);
  await pressText('Investigation');
  await fillField('Level 3 points', '4');
  await pressLabel('Save');
  await pressLabel('Cancel');

  await expectFieldValue('Level 3 points', '4');
  expect(await listSyncedMatrices()).toEqual([matrix]);
});

test('an offline edit of a matrix that was rated elsewhere can be saved as a new matrix', async () => {
  const context = await renderLibrary();
  await setOnline(false);
  await pressText('Investigation');
  await fillField('Level 3 points', '4');
  await pressLabel('Save');
  await expectText('Pending');
  await rateAda(context);
  await setOnline(true);
  await pressText('Needs attention');
  await pressLabel('Save as new matrix');

  await expectText('2 criteria · 3 levels · 8 points');
  const matrices = await context.listSyncedMatrices();
  expect(matrices).toHaveLength(2);
  expect(matrices).toContainEqual({ ...context.matrix, archived: true });
});

test('a duplicate is a separate matrix', async () => {
  const { matrix, listSyncedMatrices } = await renderLibrary({}, rateAda);
  await runRowAction('Investigation', 'Duplicate');
  await fillField('Level 3 points', '4');
  await pressLabel('Save');

  await expectText('Investigation (copy)');
  expect(await listSyncedMatrices()).toContainEqual(matrix);
});

test('a matrix in use can be archived and restored, but not deleted', async () => {
  const { api, matrix } = await renderLibrary();
  await pressLabel('Actions for Investigation');
  expect(screen.queryByLabelText('Delete')).not.toBeOnTheScreen();
  await pressLabel('Archive');
  await expectRecord(api, `/matrices/${matrix.id}`, { archived: true });

  await pressText('Archived');
  await runRowAction('Investigation', 'Restore');
  await expectRecord(api, `/matrices/${matrix.id}`, { archived: false });
});

test('an unused matrix can be deleted', async () => {
  const { listSyncedMatrices } = await renderLibrary({ matrixId: null });
  await runRowAction('Investigation', 'Delete');
  await expectText('Delete “Investigation”?');
  await pressLabel('Delete');

  await expectText('No matrices yet');
  expect(await listSyncedMatrices()).toEqual([]);
});
