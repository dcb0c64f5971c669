import { useConfirm, type ConfirmOptions } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

/** Returns a function that resolves to true if the teacher presses Delete. */
export function useConfirmDelete(): (
  texts: Pick<ConfirmOptions, 'title' | 'message'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return texts =>
    confirm({ ...texts, confirmLabel: t('common.delete'), destructive: true });
}
