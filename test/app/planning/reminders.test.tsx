import { act, waitFor } from '@testing-library/react-native';
import { RecordingNotifier } from '../../../dev/app/recordingNotifier';
import { resetSecureStore } from '../../support/app/doubles/secureStore';
import {
  renderWithController,
  restartApp,
  setOnline,
} from '../../support/app/renderApp';
import { pressLabel, pressText } from '../../support/app/steps';
import { createGradingClass } from '../../support/gradingRecords';

const DUE_DATE = new Date('2999-03-15T08:00:00.000Z');
const LATER_DATE = new Date('2999-04-01T08:00:00.000Z');
const DUE_REMINDER = {
  title: 'Due now: Bean diary',
  body: 'Year 3 Science',
  at: DUE_DATE,
};

let notifier;
let controller;
let api;
let activity;

function expectPending(expectedNotifications) {
  return waitFor(() =>
    expect(notifier.pending).toMatchObject(expectedNotifications),
  );
}

function pullChanges() {
  return act(() => controller.state.workspace.sync.requestSync());
}

beforeEach(async () => {
  notifier = new RecordingNotifier();
  ({ api, activity, controller } = await renderWithController(
    client => createGradingClass(client, { dueAt: DUE_DATE }),
    { notifier },
  ));
  await expectPending([DUE_REMINDER]);
});

test('a triggered reminder is delivered once, whatever changes later', async () => {
  notifier.trigger(notifier.pending[0].id);
  await api.create('/announcements', {
    classId: activity.classId,
    title: 'Trip',
    body: 'Bring boots.',
    publishAt: LATER_DATE,
  });
  await pullChanges();

  await expectPending([{ title: 'Ready to share: Trip', at: LATER_DATE }]);
  expect(notifier.delivered).toMatchObject([DUE_REMINDER]);
});

test('a changed due date replaces the reminder', async () => {
  await api.patch(`/activities/${activity.id}`, { dueAt: LATER_DATE });
  await pullChanges();

  await expectPending([{ ...DUE_REMINDER, at: LATER_DATE }]);
});

test("a title or class name that holds a student's name is not shown", async () => {
  await api.patch(`/activities/${activity.id}`, { title: 'Cleo’s reading' });
  await api.patch(`/classes/${activity.classId}`, { name: 'Support for Ben' });
  await pullChanges();

  await expectPending([
    { title: 'An activity is due now', body: 'Open Noticebook to see it.' },
  ]);
});

test('deleting the activity cancels the reminder', async () => {
  await api.delete(`/activities/${activity.id}`);
  await pullChanges();

  await expectPending([]);
});

test('archiving the class offline cancels the reminder', async () => {
  await setOnline(false);
  await pressText('Year 3 Science');
  await pressLabel('Class actions');
  await pressLabel('Archive class');

  await expectPending([]);
});

test('signing out cancels the reminder', async () => {
  await act(() => controller.signOut());

  await expectPending([]);
});

test('a restart does not duplicate the reminder', async () => {
  await restartApp({ notifier });
  await waitFor(() => expect(notifier.calls).toHaveLength(3));

  await expectPending([DUE_REMINDER]);
});

test('a session that ended while the app was closed leaves no reminder', async () => {
  resetSecureStore();
  await restartApp({ notifier });

  await expectPending([]);
});
