import { useToast, type Action } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useProblemCommands, useProblemDetails } from '@/hooks/problems';
import { useTranslation } from '@/locales/useTranslation';
import type { SyncProblem } from '@/services/store/problems';
import { useConfirmDelete } from '../actions/useConfirmDelete';
import { useRunAction } from '../actions/useRunAction';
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
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const problemCommands = useProblemCommands(problem);
  const discardProblem = useDiscardProblem(problem, onSettled);
  const openEditor = useOpenChangeEditor();
  const { conflicts, isDelete, unconfirmedCount } = useProblemDetails(problem);
  const { entry } = problem;

  function requeueChange(command: () => Promise<void>): Promise<void> {
    return runAction(async () => {
      await command();
      showToast({ message: t('changes.queued') });
      onSettled?.();
    });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const consequence =
      'deletedAt' in entry.call.input
        ? t('changes.deleteRestorable')
        : t('changes.deletePermanent');
    const isConfirmed = await confirmDelete({
      title: t('changes.deleteAnywayTitle'),
      message: t('changes.deleteAnywayMessage', {
        count: unconfirmedCount,
        consequence,
      }),
    });
    if (isConfirmed) await requeueChange(problemCommands.deleteUnconfirmed);
  }

  const edit = { label: t('common.edit'), onPress: () => openEditor(entry) };
  const retry = {
    label: t('common.retry'),
    onPress: () => requeueChange(problemCommands.retry),
  };
  const discard = {
    label: t('common.discard'),
    onPress: discardProblem,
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
  if (isDelete) return { retry, discard };
  if (conflicts.length > 0)
    return { open: { ...edit, label: t('changes.choose') }, discard };
  return { open: edit, retry, discard };
}
