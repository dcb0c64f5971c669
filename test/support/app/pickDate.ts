import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from './doubles/dateTimePicker';

function getAndroidDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

export async function confirmAndroidDialog(
  expectedMode: 'date' | 'time',
  date: Date,
) {
  const dialog = getAndroidDialog();
  expect(dialog.mode).toBe(expectedMode);
  await act(async () => dialog.onValueChange({}, date));
}

/** Chooses `date` in the DateTimeField named `label`, on either platform. */
export async function pickDate(label: string, date: Date) {
  await fireEventAsync.press(screen.getByRole('button', { name: label }));
  if (Platform.OS === 'android') {
    await confirmAndroidDialog('date', date);
    if (getAndroidDialog().mode === 'time') {
      await confirmAndroidDialog('time', date);
    }
  } else {
    await fireEventAsync(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      date,
    );
    await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));
  }
}
