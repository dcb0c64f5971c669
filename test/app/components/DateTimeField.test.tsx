import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '@/components/ui';
import { confirmAndroidDialog, pickDate } from '../../support/app/pickDate';
import { renderWithProviders } from './renderWithProviders';

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

async function renderField(props = {}) {
  const onChange = jest.fn();
  await renderWithProviders(
    <DateTimeField label="Due" value={null} onChange={onChange} {...props} />,
  );
  return onChange;
}

test('reports the chosen local time, truncated to the minute', async () => {
  const onChange = await renderField();
  await pickDate('Due', new Date(2027, 2, 15, 8, 0, 42));
  expect(onChange.mock.calls).toEqual([
    [new Date(2027, 2, 15, 8).toISOString()],
  ]);
});

test('reports the start of the local day in date mode', async () => {
  const onChange = await renderField({ mode: 'date' });
  await pickDate('Due', new Date(2027, 2, 15, 23, 30));
  expect(onChange).toHaveBeenCalledWith(new Date(2027, 2, 15).toISOString());
});

test('reports null when cleared', async () => {
  const onChange = await renderField({
    value: '2027-03-15T12:00:00.000Z',
    clearable: true,
  });
  pressButton('Clear Due');
  expect(onChange).toHaveBeenCalledWith(null);
});

if (Platform.OS === 'android') {
  test('combines the day of the first dialog with the time of the second', async () => {
    const onChange = await renderField();
    pressButton('Due');
    await confirmAndroidDialog('date', new Date(2027, 2, 15, 17, 45));
    await confirmAndroidDialog('time', new Date(2027, 2, 12, 8));
    expect(onChange).toHaveBeenCalledWith(
      new Date(2027, 2, 15, 8).toISOString(),
    );
  });

  test('keeps the value until the time dialog is confirmed', async () => {
    const onChange = await renderField();
    pressButton('Due');
    await confirmAndroidDialog('date', new Date(2027, 2, 15));
    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  test('keeps the value when the picker is closed without Done', async () => {
    const onChange = await renderField();
    await act(async () => pressButton('Due'));
    pressButton('Close');
    expect(onChange).not.toHaveBeenCalled();
  });
}
