import {
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import { useTheme } from 'styled-components/native';
import { localizeDecimalText } from '@/locales/region';
import { useTranslation } from '@/locales/useTranslation';
import { formatInputLabel } from '../markLabels';
import type { Direction } from '../useGradebookEditor';
import type { CellInputProps } from './CellInput';

/** Left and right move the caret until it reaches an end of the text. */
function getDirection({
  key,
  shiftKey,
  currentTarget: input,
}: KeyboardEvent<HTMLInputElement>): Direction | undefined {
  if (key === 'Enter') return shiftKey ? 'up' : 'down';
  if (key === 'Tab') return shiftKey ? 'left' : 'right';
  if (shiftKey) return undefined;
  if (key === 'ArrowUp') return 'up';
  if (key === 'ArrowDown') return 'down';
  if (key === 'ArrowLeft' && input.selectionStart === 0) return 'left';
  if (key === 'ArrowRight' && input.selectionEnd === input.value.length)
    return 'right';
  return undefined;
}

/** Covers the active cell while it is edited. */
export function CellInput({ editor }: CellInputProps): ReactElement {
  const { selection, text, error, isDirty } = editor;
  const { t, i18n } = useTranslation();
  const { colors, typography } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  // Typing replaces a stored or refused value.
  const selectsText = !isDirty || error !== undefined;
  useLayoutEffect(() => {
    if (selectsText) inputRef.current?.setSelectionRange(0, text.length);
  }, [selectsText, text]);

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    const direction = getDirection(event);
    if (event.nativeEvent.isComposing || (!direction && event.key !== 'Escape'))
      return;
    event.preventDefault();
    if (direction) editor.moveEditor(direction);
    else editor.cancelEditing();
  }

  return (
    <input
      ref={inputRef}
      autoFocus
      autoComplete="off"
      spellCheck={false}
      inputMode="decimal"
      enterKeyHint="next"
      aria-label={selection.mark && formatInputLabel(selection.mark, t)}
      aria-invalid={error !== undefined}
      value={localizeDecimalText(text, i18n.language)}
      onChange={event => editor.setText(event.target.value)}
      onKeyDown={handleKeyDown}
      onClick={event => event.stopPropagation()}
      // Switching to another window leaves a half-typed score as it is.
      onBlur={() => document.hasFocus() && editor.commitText()}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        padding: 0,
        border: 'none',
        outline: 'none',
        textAlign: 'center',
        fontFamily: typography.bodyStrong.fontFamily,
        fontSize: typography.bodyStrong.fontSize,
        color: colors.heading,
        background: colors.card,
      }}
    />
  );
}
