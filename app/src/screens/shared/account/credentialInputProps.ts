export const emailInputProps = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const codeInputProps = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoCorrect: false,
} as const;
