import { Keyboard } from 'react-native';
import { useKeyboardShortcuts } from '@/components/ui';
import type { GradeSaver } from './useGradeSaver';
import type { GradingActions } from './useGradingActions';
import { useSingleKeyShortcuts } from './useSingleKeyShortcuts';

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
  const [hasSingleKeys] = useSingleKeyShortcuts();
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
      { key: 'Escape', run: () => Keyboard.dismiss() },
    ],
    isEnabled,
  );
  useKeyboardShortcuts(
    [
      { key: 's', run: () => form.setFocus('score') },
      { key: 'f', run: () => form.setFocus('feedback') },
    ],
    isEnabled && hasSingleKeys,
  );
  // In an edited form, this key belongs to the text fields.
  useKeyboardShortcuts(
    [{ key: 'z', modifier: 'primary', run: saver.undoLastSave }],
    isEnabled && !form.formState.isDirty,
  );
}
