import { Keyboard } from 'react-native';
import { useKeyboardShortcuts } from '@/components/ui';
import type { GradeSaver } from './useGradeSaver';
import type { GradingActions } from './useGradingActions';

interface GradingShortcutOptions {
  actions: GradingActions;
  saver: GradeSaver;
  /** The student's index in the sequence. */
  index: number;
  isEnabled: boolean;
}

/** `ShortcutHelp` lists these, together with the matrix's own keys. */
export function useGradingShortcuts({
  actions: { form, saveAndAdvance, excuseAndAdvance, selectStudent },
  saver,
  index,
  isEnabled,
}: GradingShortcutOptions): void {
  useKeyboardShortcuts(
    [
      { key: 'Enter', modifier: 'primary', run: saveAndAdvance },
      { key: 'e', modifier: 'primary', run: excuseAndAdvance },
      { key: 'ArrowUp', modifier: 'alt', run: () => selectStudent(index - 1) },
      {
        key: 'ArrowDown',
        modifier: 'alt',
        run: () => selectStudent(index + 1),
      },
      { key: 's', run: () => form.setFocus('score') },
      { key: 'f', run: () => form.setFocus('feedback') },
      { key: 'Escape', run: () => Keyboard.dismiss() },
    ],
    isEnabled,
  );
  // In an edited form, this key belongs to the text fields.
  useKeyboardShortcuts(
    [{ key: 'z', modifier: 'primary', run: saver.undoLastSave }],
    isEnabled && !form.formState.isDirty,
  );
}
