import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Button } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDelete } from '@/screens/shared/actions/useConfirmDelete';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';

export function SelectionActions({
  evidenceIds,
}: {
  evidenceIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmDelete = useConfirmDelete();
  const showUndoToast = useUndoToast();
  const runAction = useRunAction();
  const deleteEvidenceBatch = useCommand('deleteEvidenceBatch');
  const restoreEvidence = useCommand('restoreEvidence');
  const count = evidenceIds.length;

  async function deleteSelection(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('evidence.selection.deleteTitle', { count }),
      message: t('evidence.selection.deleteMessage', { count }),
    });
    if (!isConfirmed) return;
    // A filing that another device has made meanwhile refuses the delete.
    await deleteEvidenceBatch({
      evidenceIds,
      confirmedIds: [],
      deletedAt: new Date().toISOString(),
    });
    showUndoToast({
      message: t('evidence.selection.deleted', { count }),
      async undo() {
        for (const id of evidenceIds) await restoreEvidence({ id });
      },
    });
  }

  return (
    <Row wrap justify="center">
      <Button
        variant="destructiveTertiary"
        label={t('common.delete')}
        aria-label={t('evidence.selection.delete')}
        disabled={count === 0}
        onPress={() => runAction(deleteSelection)}
      />
      <Button
        grow
        label={t('evidence.selection.file', { count })}
        disabled={count === 0}
        onPress={() => navigation.navigate('FileBatch', { evidenceIds })}
      />
    </Row>
  );
}
