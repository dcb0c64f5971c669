import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

export function findButton(name: string) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name: string) {
  fireEvent.press(await findButton(name));
}

export async function pressRole(role, name, container = screen) {
  fireEvent.press(await container.findByRole(role, { name }));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  const element = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(element));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openDestination(name) {
  await pressRole('button', 'Open menu');
  const menu = screen.UNSAFE_getByProps({ role: 'navigation' });
  fireEvent.press(await within(menu).findByText(name));
}

/** Waits for the dialog that shows `text`. Its button comes after any of the same name on the screen. */
export async function confirmDialog(text, buttonName) {
  await screen.findByText(text);
  fireEvent.press(screen.getAllByRole('button', { name: buttonName }).at(-1));
}

export async function runMenuAction(label) {
  await pressLabel('More actions');
  await pressLabel(label);
}

/** Opens the picker whose name starts with `label`, and taps the option that starts with `option`. */
export async function pickOption(label, option) {
  await pressRole('button', new RegExp(`^${label}`));
  await pressRole('radio', new RegExp(`^${option}`));
}

export function expectFieldValue(label, expectedValue) {
  return waitFor(() =>
    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue),
  );
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

/** The displayed texts that match `pattern`, in tree order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(element => element.props.children);
}

export function expectRecord(api, path, expectedFields) {
  return waitFor(async () =>
    expect((await api.get(path)).body).toMatchObject(expectedFields),
  );
}
