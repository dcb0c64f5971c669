import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { listFilings } from '../../support/filingRecords';

export async function press(role, name, container = screen) {
  fireEvent.press(await container.findByRole(role, { name }));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function openDestination(name) {
  await press('button', 'Open menu');
  const menu = screen.UNSAFE_getByProps({ role: 'navigation' });
  fireEvent.press(await within(menu).findByText(name));
}

/** Waits for the dialog that shows `text`. Its button comes after any of the same name on the screen. */
export async function confirmDialog(text, buttonName) {
  await screen.findByText(text);
  fireEvent.press(screen.getAllByRole('button', { name: buttonName }).at(-1));
}

export async function runMenuAction(label) {
  await press('button', 'More actions');
  await press('button', label);
}

/** Opens the picker whose name starts with `label`, and taps the option that starts with `option`. */
export async function pickOption(label, option) {
  await press('button', new RegExp(`^${label}`));
  await press('radio', new RegExp(`^${option}`));
}

export async function selectResult(studentName, result) {
  await press(
    'radio',
    result,
    within(await screen.findByLabelText(`Result for ${studentName}`)),
  );
}

export async function findLevel(criterion, level) {
  return within(await screen.findByLabelText(criterion)).getByRole('radio', {
    name: new RegExp(`^${level}`),
  });
}

/** Waits until the server holds exactly these filings, in any order. */
export function expectFilings(api, expectedFilings) {
  return waitFor(async () => {
    const filings = await listFilings(api);
    expect(filings).toEqual(
      expect.arrayContaining(
        expectedFilings.map(fields => expect.objectContaining(fields)),
      ),
    );
    expect(filings).toHaveLength(expectedFilings.length);
  });
}

export function expectRecord(api, path, expectedFields) {
  return waitFor(async () =>
    expect((await api.get(path)).body).toMatchObject(expectedFields),
  );
}
