import { useCommand, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '../actions/useConfirmDelete';
import { useRunAction } from '../actions/useRunAction';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';

/** Returns a function that deletes evidence after a confirmation that counts its filings. */
export function useDeleteEvidence(): (
  evidenceId: string,
  onDeleted?: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const confirmDelete = useConfirmDelete();
  const showUndoToast = useUndoToast();
  const runAction = useRunAction();
  const deleteEvidence = useCommand('deleteEvidence');
  const restoreEvidence = useCommand('restoreEvidence');

  return (id, onDeleted) =>
    runAction(async () => {
      const confirmedIds = store.records
        .find('filings', 'evidenceId', id)
        .map(filing => filing.id);
      const count = confirmedIds.length;
      const isConfirmed = await confirmDelete({
        title: t('evidence.deleteTitle'),
        message:
          count > 0
            ? t('evidence.deleteMessage', { count })
            : t('evidence.deleteUnfiledMessage'),
      });
      if (!isConfirmed) return;
      await deleteEvidence({
        id,
        confirmedIds,
        deletedAt: new Date().toISOString(),
      });
      showUndoToast({
        message: t('evidence.deleted'),
        undo: () => restoreEvidence({ id }),
      });
      onDeleted?.();
    });
}
