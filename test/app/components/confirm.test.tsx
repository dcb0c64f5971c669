import {
  act,
  fireEventAsync,
  renderHookAsync,
  screen,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ActionMenu, useConfirm } from '@/components/ui';
import { createWrapper, renderWithProviders } from './renderWithProviders';

const options = {
  title: 'Delete this photo?',
  message: 'Two filings will be removed.',
  confirmLabel: 'Delete',
};
const pressButton = name =>
  fireEventAsync.press(screen.getByRole('button', { name }));

async function openConfirmation() {
  const { result } = await renderHookAsync(useConfirm, {
    wrapper: createWrapper(),
  });
  let answer;
  await act(async () => {
    answer = result.current(options);
  });
  return { answer, confirm: result.current };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('%s resolves to %s', async (label, expected) => {
  const { answer } = await openConfirmation();
  await pressButton(label);
  expect(await answer).toBe(expected);
  expect(screen.queryByText(options.title)).toBeNull();
});

test('the system back gesture resolves to false', async () => {
  const { answer } = await openConfirmation();
  await fireEventAsync(
    screen.getByText(options.title),
    Platform.OS === 'android' ? 'requestClose' : 'accessibilityEscape',
  );
  expect(await answer).toBe(false);
});

test('a superseded request resolves to false', async () => {
  const { answer, confirm } = await openConfirmation();
  await act(async () => void confirm(options));
  expect(await answer).toBe(false);
});

test('a menu action replaces the menu with its confirmation', async () => {
  function PhotoMenu() {
    const confirm = useConfirm();
    return (
      <ActionMenu
        actions={[{ label: 'Delete photo', onPress: () => confirm(options) }]}
      />
    );
  }
  await renderWithProviders(<PhotoMenu />);
  await pressButton('More actions');
  await pressButton('Delete photo');
  expect(screen.getByText(options.title)).toBeOnTheScreen();
  expect(screen.queryByText('Delete photo')).toBeNull();
});
