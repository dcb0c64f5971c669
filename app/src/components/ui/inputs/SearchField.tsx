import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { styled } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { FramedTextInput, InputFrame } from './InputFrame';

interface SearchFieldProps {
  /** The accessible name, and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

const LeadingIcon = styled.View`
  margin: 0px -6px 0px 14px;
`;

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <InputFrame $pill $focused={isFocused}>
      <LeadingIcon>
        <Icon name="search" tone="secondary" />
      </LeadingIcon>
      <FramedTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          tone="secondary"
          label={t('common.clearSearch')}
          onPress={clearText}
        />
      )}
    </InputFrame>
  );
}
