import type { TextInputProps } from 'react-native';

/** Autocorrect alters names, and autofill would store a child's name in the browser. */
export const nameInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

export const externalIdInputProps = {
  ...nameInputProps,
  autoCapitalize: 'characters',
} satisfies TextInputProps;
