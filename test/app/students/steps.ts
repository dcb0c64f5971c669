import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../../support/app/renderApp';
import { pressText } from '../../support/app/steps';
import { seedFilingRecords } from '../../support/filingRecords';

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

export function saveGrade(api, activity, student, fields) {
  return api.put(`/activities/${activity.id}/grades/${student.id}`, fields);
}
