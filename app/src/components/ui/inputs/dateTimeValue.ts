import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Ref } from 'react';
import type { View } from 'react-native';
import type { FieldProps } from './Field';

type DateTimeMode = 'date' | 'datetime';

export interface DateTimeFieldProps<Input = View> extends FieldProps {
  /** An ISO 8601 UTC timestamp, displayed in the device's time zone. */
  value: string | null;
  /**
   * In `date` mode, receives the start of the chosen local day. A partially
   * typed date in a browser is reported as '', so that validation rejects it.
   */
  onChange: (value: string | null) => void;
  mode?: DateTimeMode;
  clearable?: boolean;
  ref?: Ref<Input>;
}

/** Truncates `date` to the precision of `mode` and serializes it. */
export function serializeDate(date: Date, mode: DateTimeMode): string {
  return (
    mode === 'date' ? startOfDay(date) : startOfMinute(date)
  ).toISOString();
}
