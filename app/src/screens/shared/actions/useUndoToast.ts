import once from 'lodash/once';
import { useToast } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from './useRunAction';

interface UndoToastOptions {
  message: string;
  /** Runs the inverse command. It may be called after the screen that saved has unmounted. */
  undo(): Promise<void>;
  /** Shown once `undo` has succeeded. Defaults to "Undone". */
  undoneMessage?: string;
}

/** Returns a function that confirms a save with a toast whose Undo runs at most once. */
export function useUndoToast(): (options: UndoToastOptions) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  return ({ message, undo, undoneMessage = t('filing.undone') }) => {
    const runUndo = once(() =>
      runAction(async () => {
        await undo();
        showToast({ message: undoneMessage, tone: 'info' });
      }),
    );
    showToast({
      message,
      action: { label: t('common.undo'), onPress: runUndo },
    });
  };
}
