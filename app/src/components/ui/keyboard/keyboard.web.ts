import { useEffectEvent, useLayoutEffect } from 'react';
import type { KeyboardShortcut } from './keyboardShortcut';

/** Browsers do not report keyboards. A mouse or trackpad implies one. */
export function hasHardwareKeyboard(): boolean {
  return window.matchMedia('(any-pointer: fine)').matches;
}

export function hasCommandKey(): boolean {
  return navigator.userAgent.includes('Mac');
}

function matchesShortcut(
  event: KeyboardEvent,
  { key, modifier }: KeyboardShortcut,
): boolean {
  const isPrimary = modifier === 'primary';
  const isInTextField =
    event.target instanceof Element && event.target.matches('input, textarea');
  const isTyping = isInTextField && !modifier && key !== 'Escape';
  return (
    !isTyping &&
    event.key.toLowerCase() === key.toLowerCase() &&
    event.metaKey === (isPrimary && hasCommandKey()) &&
    event.ctrlKey === (isPrimary && !hasCommandKey()) &&
    event.altKey === (modifier === 'alt')
  );
}

/** A screen's shortcuts do not run under a dialog. In a text field, only Escape and those with a modifier do. */
export function useKeyboardShortcuts(
  shortcuts: KeyboardShortcut[],
  isEnabled: boolean,
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const shortcut = shortcuts.find(candidate =>
      matchesShortcut(event, candidate),
    );
    if (!shortcut || event.isComposing) return;
    if (!shortcut.isInDialog && document.querySelector('[aria-modal=true]'))
      return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) shortcut.run();
  });

  useLayoutEffect(() => {
    if (!isEnabled) return;
    // react-native-web stops key events from bubbling out of inputs and buttons.
    const options = { capture: true };
    window.addEventListener('keydown', handleKeyDown, options);
    return () => window.removeEventListener('keydown', handleKeyDown, options);
  }, [isEnabled]);
}
