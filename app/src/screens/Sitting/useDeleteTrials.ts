import { LIMITS, type Evidence, type Filing } from '@noticebook/domain';
import chunk from 'lodash/chunk';
import { useToast } from '@/components/ui';
import { useCommand, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

/** Returns a function that deletes some of the trials of `sitting`, after a confirmation. */
export function useDeleteTrials(
  sitting: Evidence,
): (trials: Filing[], onDeleted: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteFilings = useCommand('deleteFilings');

  return (trials, onDeleted) =>
    runAction(async () => {
      const count = trials.length;
      const leavesNoteUnfiled =
        sitting.text !== null &&
        store.records.count('filings', 'evidenceId', sitting.id) === count;
      const isConfirmed = await confirmDelete({
        title: t('trials.deleteTitle', { count }),
        message: leavesNoteUnfiled
          ? t('trials.deleteLastMessage')
          : t('trials.deleteMessage'),
      });
      if (!isConfirmed) return;
      const deletedAt = new Date().toISOString();
      for (const batch of chunk(trials, LIMITS.referenceCount))
        await deleteFilings({
          filingIds: batch.map(trial => trial.id),
          deletedAt,
        });
      showToast({ message: t('trials.deleted', { count }) });
      onDeleted();
    });
}
