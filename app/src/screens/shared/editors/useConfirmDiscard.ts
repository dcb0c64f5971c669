import { useConfirm } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

/** Returns a function that resolves to true if the teacher agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('shell.discardTitle'),
      message: t('shell.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('shell.keepEditing'),
      destructive: true,
    });
}
