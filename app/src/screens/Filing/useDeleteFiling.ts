import { formatStudentName } from '@noticebook/domain';
import type { FilingDetails } from '@/hooks/evidence/filings';
import { useCommand, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';

/** Returns a function that deletes a filing after a confirmation that says what happens to its evidence. */
export function useDeleteFiling(): (
  details: FilingDetails,
  onDeleted: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const confirmDelete = useConfirmDelete();
  const showUndoToast = useUndoToast();
  const runAction = useRunAction();
  const deleteFiling = useCommand('deleteFiling');
  const restoreFilings = useCommand('restoreFilings');

  return ({ filing, student }, onDeleted) =>
    runAction(async () => {
      const name = formatStudentName(student);
      const otherFilingCount =
        store.records.count('filings', 'evidenceId', filing.evidenceId) - 1;
      const isLast = otherFilingCount === 0;
      const isConfirmed = await confirmDelete({
        title: t('filing.deleteTitle'),
        message: isLast
          ? t('filing.deleteLastMessage', { name })
          : t('filing.deleteMessage', { name, count: otherFilingCount }),
      });
      if (!isConfirmed) return;
      await deleteFiling({
        id: filing.id,
        deletedAt: new Date().toISOString(),
      });
      showUndoToast({
        message: isLast ? t('filing.deletedLast') : t('filing.deleted'),
        undo: () => restoreFilings({ filingIds: [filing.id] }),
      });
      onDeleted();
    });
}
