import { fireEventAsync, screen } from '@testing-library/react-native';
import { Button } from '@/components/ui';
import { renderWithProviders } from './renderWithProviders';

const pressSave = () =>
  fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

test('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderWithProviders(<Button label="Save" onPress={onPress} />);
  await pressSave();
  await pressSave();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after the previous one has settled', async () => {
  const onPress = jest.fn(async () => {});
  await renderWithProviders(<Button label="Save" onPress={onPress} />);
  await pressSave();
  await pressSave();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores presses while loading', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" loading onPress={onPress} />);
  await pressSave();
  expect(onPress).not.toHaveBeenCalled();
});
