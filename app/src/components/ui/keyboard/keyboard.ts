import type { KeyboardShortcut } from './keyboardShortcut';

/** React Native reports no key events outside text fields, so only the `.web` implementation has shortcuts. */
export function hasHardwareKeyboard(): boolean {
  return false;
}

export function hasCommandKey(): boolean {
  return false;
}

export function useKeyboardShortcuts(
  _shortcuts: KeyboardShortcut[],
  _isEnabled: boolean,
): void {}
