import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layouts';
import { Button, useConfirm, useToast } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useCommand } from '@/hooks/workspace';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

export function SelectionActions({
  evidenceIds,
}: {
  evidenceIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteEvidenceBatch = useCommand('deleteEvidenceBatch');
  const count = evidenceIds.length;

  async function deleteSelection(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('evidence.selection.deleteTitle', { count }),
      message: t('evidence.selection.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // A filing that another device has made meanwhile refuses the delete.
    await deleteEvidenceBatch({
      evidenceIds,
      confirmedIds: [],
      deletedAt: new Date().toISOString(),
    });
    showToast({ message: t('evidence.selection.deleted', { count }) });
  }

  return (
    <Row>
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
