import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import type { Theme } from '@/themes';
import { serializeDate, type DateTimeFieldProps } from './dateTimeValue';
import { Field, useFieldDescription } from './Field';
import { IconButton } from '../controls/IconButton';
import { InputFrame } from './InputFrame';

// `max` limits the year segment to four digits.
const INPUT_MODES = {
  date: {
    type: 'date',
    pattern: 'yyyy-MM-dd',
    max: '9999-12-31',
    incompleteKey: 'common.incompleteDate',
  },
  datetime: {
    type: 'datetime-local',
    pattern: "yyyy-MM-dd'T'HH:mm",
    max: '9999-12-31T23:59',
    incompleteKey: 'common.incompleteDateTime',
  },
} as const;

function getInputStyle(
  { colors, typography, scheme }: Theme,
  hasValue: boolean,
): CSSProperties {
  return {
    flex: 1,
    minWidth: 0,
    padding: '12px 14px',
    border: 'none',
    outline: 'none',
    background: 'transparent',
    color: hasValue ? colors.heading : colors.secondary,
    colorScheme: scheme,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  };
}

export function DateTimeField({
  value,
  onChange,
  mode = 'datetime',
  clearable = false,
  ref,
  ...fieldProps
}: DateTimeFieldProps<HTMLInputElement>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [hasBadInput, setHasBadInput] = useState(false);

  const { type, pattern, max, incompleteKey } = INPUT_MODES[mode];
  const error = hasBadInput && !value ? t(incompleteKey) : fieldProps.error;
  const [descriptionId, { accessibilityHint: _hint, ...ariaProps }] =
    useFieldDescription({ error, hint: fieldProps.hint });

  function reportValue(input: HTMLInputElement): void {
    if (input.value) onChange(serializeDate(parseISO(input.value), mode));
    else onChange(input.validity.badInput ? '' : null);
  }

  function handleBlur(input: HTMLInputElement): void {
    setIsFocused(false);
    setHasBadInput(input.validity.badInput);
    // No change event fires between the empty and the partially typed state.
    if (input.validity.badInput || value === '') reportValue(input);
  }

  return (
    <Field {...fieldProps} error={error} descriptionId={descriptionId}>
      <InputFrame $focused={isFocused} $invalid={Boolean(error)}>
        <input
          ref={ref}
          type={type}
          max={max}
          aria-label={fieldProps.label}
          {...ariaProps}
          style={getInputStyle(theme, Boolean(value))}
          value={value ? lightFormat(value, pattern) : ''}
          onChange={event => reportValue(event.target)}
          onFocus={() => setIsFocused(true)}
          onBlur={event => handleBlur(event.target)}
        />
        {clearable && value ? (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.clearField', { label: fieldProps.label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </InputFrame>
    </Field>
  );
}
