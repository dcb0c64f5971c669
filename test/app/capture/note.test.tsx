import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { createTeacher } from '../../support/app/backend';
import {
  openCapture,
  selectMode,
  waitForEvidence,
} from '../../support/app/capture';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import {
  renderSignedInApp,
  restartApp,
  signIn,
} from '../../support/app/renderApp';
import { findButton, pressButton } from '../../support/app/steps';
import { expireSession } from './expireSession';

const NOTE = 'Counted to twenty without help.';

let account;
let api;

beforeEach(async () => {
  ({ account, api } = await renderSignedInApp());
  await openCapture('Text');
});

function findNoteField() {
  return screen.findByLabelText('Note');
}

async function typeNote(text = NOTE) {
  await fireEventAsync.changeText(await findNoteField(), text);
}

test('Continue saves the note and opens File evidence', async () => {
  await typeNote();

  await pressButton('Continue');

  expect(await screen.findByText('File evidence')).toBeOnTheScreen();
  await waitForEvidence(api, [{ kind: 'text', text: NOTE }]);
});

test.each(['Save to Inbox', 'Back'])(
  '%s saves the note, and the next one starts empty',
  async label => {
    await typeNote();

    await pressButton(label);

    expect(await screen.findByText('Saved to Inbox')).toBeOnTheScreen();
    await waitForEvidence(api, [{ text: NOTE, filed: false }]);
    await openCapture('Text');
    expect(await findNoteField()).toHaveDisplayValue('');
  },
);

test('pressing both buttons saves one note', async () => {
  await typeNote();
  const buttons = [
    await findButton('Save to Inbox'),
    await findButton('Continue'),
  ];

  buttons.forEach(button => fireEvent.press(button));

  await findButton('Capture');
  await waitForEvidence(api, [{ text: NOTE }]);
});

test.each([
  ['blank', ' \n ', 'Write what you noticed first'],
  ['too long', 'a'.repeat(20_001), 'Use at most 20,000 characters'],
])(
  'a note that is %s is refused at the field',
  async (_description, text, message) => {
    await typeNote(text);

    await pressButton('Continue');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect((await findNoteField()).props.value).toBe(text);
  },
);

test('a draft survives a change of mode', async () => {
  await typeNote();

  await selectMode('Photo');
  await selectMode('Text');

  expect(await findNoteField()).toHaveDisplayValue(NOTE);
});

test('a draft survives a restart, with the time at which it was begun', async () => {
  await typeNote();
  const typedAt = Date.now();

  await restartApp();
  await openCapture('Text');
  await screen.findByText(/^Unfinished/);
  await pressButton('Save to Inbox');

  const [{ capturedAt }] = await waitForEvidence(api, [{ text: NOTE }]);
  expect(Date.parse(capturedAt)).toBeLessThanOrEqual(typedAt);
});

test('after a 401 the draft shows only to the teacher who wrote it', async () => {
  await typeNote();

  await expireSession();
  await signIn((await createTeacher()).account);
  await openCapture('Text');
  expect(await findNoteField()).toHaveDisplayValue('');

  await expireSession();
  await signIn(account);
  await openCapture('Text');
  expect(await findNoteField()).toHaveDisplayValue(NOTE);
});

test('with storage full, the editor warns and Back asks before discarding', async () => {
  asyncStorageState.capacityBytes = 0;
  await typeNote();
  await screen.findByText(/Keep this screen open/);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await findNoteField()).toHaveDisplayValue(NOTE);
});
