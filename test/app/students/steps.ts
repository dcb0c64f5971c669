import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../../support/app/renderApp';
import { seedFilingRecords } from '../../support/filingRecords';
import { pressText } from '../filing/steps';
import { pressLabel } from '../grading/steps';

/** Shows the Dashboard with `seedFilingRecords`, after `seed` has added to it. */
export async function renderSchool(seed = _records => {}) {
  const context = await renderSignedInApp(async api => {
    const records = await seedFilingRecords(api);
    await seed({ ...records, api });
    return records;
  });
  await screen.findByText('Year 3 Science');
  return context;
}

export async function openProfile(name) {
  await pressText('Year 3 Science');
  await pressText(name);
  await screen.findByLabelText('Edit student');
}

export async function openClassGoals() {
  await pressText('Year 3 Science');
  await pressText('Goals');
}

export async function openCountingGoal() {
  await openClassGoals();
  await pressText('Count to twenty');
  await screen.findByLabelText('Edit goal');
}

export async function pressMenuAction(label) {
  await pressLabel('More actions');
  await pressLabel(label);
}

export async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

/** The displayed texts that match `pattern`, in tree order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(element => element.props.children);
}

export function saveGrade(api, activity, student, fields) {
  return api.put(`/activities/${activity.id}/grades/${student.id}`, fields);
}
