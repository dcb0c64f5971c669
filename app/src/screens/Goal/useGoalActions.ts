import { buildEdit, type Goal, type GoalStatus } from '@noticebook/domain';
import { useToast, type MenuAction } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useCommand, useHasAllRecords, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

interface GoalActions {
  closeAction: MenuAction;
  reopenAction: MenuAction;
  deleteAction: MenuAction;
}

export function useGoalActions(goal: Goal): GoalActions {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useStackNavigation();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const updateGoal = useCommand('updateGoal');
  const deleteGoal = useCommand('deleteGoal');
  const isLoaded = useHasAllRecords();

  async function saveStatus(
    status: GoalStatus,
    message: string,
  ): Promise<void> {
    await updateGoal({ id: goal.id, ...buildEdit(goal, { status }) });
    showToast({ message });
  }

  async function confirmAndDelete(): Promise<void> {
    const trialIds = store.records
      .find('filings', 'goalIds', goal.id)
      .map(trial => trial.id);
    const isConfirmed = await confirmDelete({
      title: t('goals.deleteTitle', { title: goal.title }),
      message:
        trialIds.length > 0
          ? t('goals.deleteMessage', { count: trialIds.length })
          : t('goals.deleteUnusedMessage'),
    });
    if (!isConfirmed) return;
    await deleteGoal({ id: goal.id, confirmedIds: trialIds });
    showToast({ message: t('goals.deleted') });
    navigation.goBack();
  }

  return {
    closeAction: {
      icon: 'lock-outline',
      label: t('goals.close'),
      onPress: () => runAction(() => saveStatus('closed', t('goals.closed'))),
    },
    reopenAction: {
      icon: 'lock-open',
      label: t('goals.reopen'),
      onPress: () => runAction(() => saveStatus('active', t('goals.reopened'))),
    },
    deleteAction: {
      icon: 'delete-outline',
      label: t('goals.delete'),
      destructive: true,
      disabled: !isLoaded,
      onPress: () => runAction(confirmAndDelete),
    },
  };
}
