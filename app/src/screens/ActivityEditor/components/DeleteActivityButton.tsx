import type { Activity } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Button, useToast } from '@/components/ui';
import { useActivityDependents } from '@/hooks/assessment/activities';
import { useCommand, useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

interface DeleteActivityButtonProps {
  activity: Activity;
  onDeleted(): void;
}

export function DeleteActivityButton({
  activity: { id, title },
  onDeleted,
}: DeleteActivityButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirmDelete = useConfirmDelete();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteActivity = useCommand('deleteActivity');
  const { gradeIds, filingIds } = useActivityDependents(id);
  const isLoaded = useHasAllRecords();

  async function confirmAndDelete(): Promise<void> {
    const sentences = [
      gradeIds.length > 0 &&
        t('activities.marksLost', { count: gradeIds.length }),
      filingIds.length > 0 &&
        t('activities.filingsDetached', { count: filingIds.length }),
      t('activities.deleteWarning'),
    ];
    const isConfirmed = await confirmDelete({
      title: t('activities.deleteTitle', { title }),
      message: sentences.filter(Boolean).join(' '),
    });
    if (!isConfirmed) return;
    await deleteActivity({ id, confirmedIds: [...gradeIds, ...filingIds] });
    showToast({ message: t('activities.deleted') });
    onDeleted();
  }

  return (
    <Button
      variant="destructiveTertiary"
      size="medium"
      icon="delete-outline"
      label={t('activities.delete')}
      disabled={!isLoaded}
      onPress={() => runAction(confirmAndDelete)}
    />
  );
}
