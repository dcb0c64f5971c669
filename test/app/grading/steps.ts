import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderWithController } from '../../support/app/renderApp';
import { pressText } from '../../support/app/steps';
import { createGradingClass } from '../../support/gradingRecords';
import { findLevel } from '../filing/steps';

/** Signs in with `createGradingClass`, after `seed` has added to it. `sync` sends the outbox and pulls. */
export async function renderGradingClass(
  activityFields = {},
  seed = _records => {},
) {
  const context = await renderWithController(async api => {
    const records = await createGradingClass(api, activityFields);
    await seed({ ...records, api });
    return records;
  });
  const { workspace } = context.controller.state;
  return { ...context, sync: () => act(() => workspace.sync.requestSync()) };
}

export async function openActivities() {
  await pressText('Year 3 Science');
  await pressText('Activities');
}

export async function openQueue() {
  await openActivities();
  await pressText('Bean diary');
  await screen.findByLabelText('Edit activity');
}

export async function openStudent(name) {
  await openQueue();
  await pressText(name);
  await screen.findByLabelText('Score');
}

export async function rateCriterion(criterion, level) {
  await fireEventAsync.press(await findLevel(criterion, level));
}

export async function rateThreeAndTwo() {
  await rateCriterion('Method', 'Extending');
  await rateCriterion('Result', 'Secure');
}
