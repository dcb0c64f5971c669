import {
  act,
  fireEvent,
  renderHookAsync,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '@/components/ui';
import { createWrapper } from './renderWithProviders';

const UNDO_TOAST = {
  message: 'Archived',
  action: { label: 'Undo', onPress: jest.fn() },
};

let showToast;
const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(async () => {
  jest.useFakeTimers();
  const { result } = await renderHookAsync(useToast, {
    wrapper: createWrapper(),
  });
  showToast = options => act(async () => result.current(options));
});

afterEach(() => jest.useRealTimers());

test('announces its message', async () => {
  await showToast({ message: 'Filed to Mei' });
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Filed to Mei', { queue: true });
});

test('announces its action', async () => {
  await showToast(UNDO_TOAST);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Archived. Undo', { queue: true });
});

test('with a screen reader, an action stays for 30 seconds', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(
    async timeoutMs => timeoutMs,
  );
  await showToast(UNDO_TOAST);
  advanceTime(29_000);
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  advanceTime(1000);
  expect(screen.queryByText('Archived')).toBeNull();
});

test('stays for the time that the system recommends', async () => {
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(60_000);
  await showToast({ message: 'Saved' });
  advanceTime(59_000);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('disappears after its timeout', async () => {
  await showToast({ message: 'Saved' });
  advanceTime(4000);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a repeated message restarts the timeout', async () => {
  await showToast({ message: 'Saved' });
  advanceTime(3000);
  await showToast({ message: 'Saved' });
  advanceTime(3000);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an expiring toast does not dismiss the one that replaces it', async () => {
  await showToast({ message: 'Saved' });
  const pendingRender = showToast({ message: 'Imported' });
  jest.advanceTimersByTime(4000);
  await pendingRender;
  expect(screen.getByText('Imported')).toBeOnTheScreen();
});

test('pressing the action runs it and dismisses the toast', async () => {
  const onPress = jest.fn();
  await showToast({ message: 'Archived', action: { label: 'Undo', onPress } });
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Archived')).toBeNull();
});
