import { useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  type TextInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { localizeDecimalText } from '@/locales/region';
import { useTranslation } from '@/locales/useTranslation';
import { Field, useFieldDescription, type FieldProps } from './Field';
import { IconButton } from '../controls/IconButton';
import { FramedTextInput, InputFrame } from './InputFrame';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'style' | 'secureTextEntry' | 'editable'> {
  /** Masks the text and adds a reveal button. */
  password?: boolean;
  /** Minimum height of a `multiline` field, in lines. */
  minLines?: number;
  /** Beyond this many lines, a `multiline` field scrolls instead of growing. */
  maxLines?: number;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  password = false,
  minLines = 4,
  maxLines,
  disabled = false,
  value,
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { typography, space } = useTheme();
  const [descriptionId, descriptionProps] = useFieldDescription({
    error,
    hint,
  });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // react-native-web selects after a timeout, and so can select and replace the first typed digit.
  const selectsInHandler = selectTextOnFocus && Platform.OS === 'web';
  // An iOS number pad has no return key. With a label, React Native adds a button above it.
  const hasNumberPad =
    inputProps.inputMode === 'numeric' || inputProps.inputMode === 'decimal';
  const numberPadLabel = hasNumberPad
    ? t(inputProps.enterKeyHint === 'next' ? 'common.next' : 'common.done')
    : undefined;
  const { lineHeight } = typography.body;
  const multilineStyle: TextStyle = {
    lineHeight,
    minHeight: minLines * lineHeight + 2 * space.md,
    maxHeight: maxLines && maxLines * lineHeight + 2 * space.md,
    textAlignVertical: 'top',
  };

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      optional={optional}
      hint={hint}
      error={error}
      descriptionId={descriptionId}>
      <InputFrame
        $focused={isFocused}
        $invalid={Boolean(error)}
        $disabled={disabled}>
        <FramedTextInput
          aria-label={label}
          {...descriptionProps}
          readOnly={disabled}
          secureTextEntry={password && !isRevealed}
          autoCapitalize={password ? 'none' : undefined}
          autoCorrect={password ? false : undefined}
          inputAccessoryViewButtonLabel={numberPadLabel}
          style={inputProps.multiline ? multilineStyle : undefined}
          selectTextOnFocus={selectTextOnFocus && !selectsInHandler}
          onFocus={event => {
            if (selectsInHandler && event.target instanceof HTMLInputElement)
              event.target.select();
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          value={
            value && inputProps.inputMode === 'decimal'
              ? localizeDecimalText(value, i18n.language)
              : value
          }
          {...inputProps}
        />
        {password && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            tone="secondary"
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputFrame>
    </Field>
  );
}
