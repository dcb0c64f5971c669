import { useTranslation } from 'react-i18next';
import { useConfirm, useToast, type Action } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useRetryProblem } from '@/hooks/sync';
import { confirmDelete, listUnconfirmedIds } from '@/services/store/conflicts';
import { isDelete } from '@/services/store/outboxEntry';
import type { SyncProblem } from '@/services/store/problems';
import type { CallEditor } from '@/services/store/retryPlan';
import { useRunAction } from '../useRunAction';
import { useConflicts } from './useConflicts';
import { useDiscardProblem } from './useDiscardProblem';
import { useOpenChangeEditor } from './useOpenChangeEditor';

interface ProblemActions {
  /** Absent for a delete, which has no content. */
  open?: Action;
  /** Absent for a conflicting edit, which needs a choice first. */
  retry?: Action;
  discard: Action;
}

/** `onSettled` is called after a retry or a discard has been saved. */
export function useProblemActions(
  problem: SyncProblem,
  onSettled?: () => void,
): ProblemActions {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const retryProblem = useRetryProblem();
  const discardProblem = useDiscardProblem();
  const openEditor = useOpenChangeEditor();
  const hasConflicts = useConflicts(problem).length > 0;
  const { entry } = problem;
  const unconfirmedCount = listUnconfirmedIds(entry).length;

  function queueAgain(editCall?: CallEditor): Promise<void> {
    return runAction(async () => {
      await retryProblem(problem, editCall);
      showToast({ message: t('changes.queued') });
      onSettled?.();
    });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('changes.deleteAnywayTitle'),
      message: t('changes.deleteAnywayMessage', { count: unconfirmedCount }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed)
      await queueAgain(({ id, call }) =>
        id === entry.id ? confirmDelete(entry) : call,
      );
  }

  const edit = { label: t('common.edit'), onPress: () => openEditor(entry) };
  const retry = { label: t('common.retry'), onPress: () => queueAgain() };
  const discard = {
    label: t('common.discard'),
    onPress: () => discardProblem(problem, onSettled),
  };

  if (entry.state.type === 'lost') {
    return {
      open: {
        label: t('changes.view'),
        onPress: () => navigation.push('ChangeGroup', { entryId: entry.id }),
      },
      retry: { ...retry, label: t('changes.sendBack') },
      discard,
    };
  }
  if (unconfirmedCount > 0)
    return {
      retry: {
        label: t('changes.deleteAnyway'),
        onPress: deleteAfterConfirmation,
      },
      discard,
    };
  if (isDelete(entry)) return { retry, discard };
  if (hasConflicts)
    return { open: { ...edit, label: t('changes.choose') }, discard };
  return { open: edit, retry, discard };
}
