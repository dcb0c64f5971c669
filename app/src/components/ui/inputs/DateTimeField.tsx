import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { set } from 'date-fns/set';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { getLocale } from '@/locales/region';
import { useTranslation } from '@/locales/useTranslation';
import { Body, useFormatters } from '../../texts';
import { Button } from '../controls/Button';
import { serializeDate, type DateTimeFieldProps } from './dateTimeValue';
import { Dialog } from '../overlays/Dialog';
import { Field } from './Field';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { InputFrame } from './InputFrame';
import { Touchable } from '../controls/Touchable';

const Trigger = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px 14px;
`;

export function DateTimeField({
  value,
  onChange,
  mode = 'datetime',
  clearable = false,
  ref,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const { formatDate, formatDateTime } = useFormatters();
  // The iOS picker's unconfirmed selection; null while the picker is closed.
  const [draft, setDraft] = useState<Date | null>(null);

  const formatValue = mode === 'date' ? formatDate : formatDateTime;
  const placeholder = t(
    mode === 'date' ? 'common.chooseDate' : 'common.chooseDateTime',
  );
  const text = value ? formatValue(value) : placeholder;

  function commitDate(date: Date): void {
    setDraft(null);
    onChange(serializeDate(date, mode));
  }

  // Android has no combined picker, so the time dialog follows the date dialog.
  function openAndroidPicker(initialDate: Date): void {
    Keyboard.dismiss();
    const openTimePicker = (day: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: initialDate,
        onValueChange: (_event, time) =>
          commitDate(
            set(day, { hours: time.getHours(), minutes: time.getMinutes() }),
          ),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, day) =>
        mode === 'date' ? commitDate(day) : openTimePicker(day),
    });
  }

  function openPicker(): void {
    const initialDate = value ? new Date(value) : new Date();
    if (Platform.OS === 'android') openAndroidPicker(initialDate);
    else setDraft(initialDate);
  }

  return (
    <Field {...fieldProps}>
      <InputFrame $invalid={Boolean(fieldProps.error)}>
        <Trigger
          ref={ref}
          aria-label={fieldProps.label}
          aria-valuetext={text}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          onPress={openPicker}>
          <Icon name="event" size={20} tone="secondary" />
          <Body tone={value ? 'heading' : 'secondary'}>{text}</Body>
        </Trigger>
        {clearable && value ? (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.clearField', { label: fieldProps.label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </InputFrame>
      {draft && (
        <Dialog
          visible
          title={fieldProps.label}
          onClose={() => setDraft(null)}
          footer={
            <Button
              label={t('common.done')}
              onPress={() => commitDate(draft)}
            />
          }>
          {/* The other displays open a popover, which would appear below the dialog's overlay. */}
          <DateTimePicker
            display="spinner"
            mode={mode}
            value={draft}
            locale={getLocale(i18n.language)}
            themeVariant={scheme}
            style={{ alignSelf: 'center' }}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </Dialog>
      )}
    </Field>
  );
}
