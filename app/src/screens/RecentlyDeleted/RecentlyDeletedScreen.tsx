import type { Evidence } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Column, List, Section } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { useConfirm, useToast } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/platform/clock';
import {
  useDeletedItems,
  usePurgeItems,
  useRestoreItem,
  type DeletedItem,
} from '@/hooks/evidence/recentlyDeleted';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useWindowLayout } from '@/themes';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { DeletedItemCard } from './components/DeletedItemCard';
import { PreviewDialog } from './components/PreviewDialog';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const restoreItem = useRestoreItem();
  const purgeItems = usePurgeItems();
  const items = useDeletedItems();
  const now = useCurrentMinute();
  const [previewedEvidence, setPreviewedEvidence] = useState<Evidence>();

  async function restoreWithToast(item: DeletedItem): Promise<void> {
    const isComplete = await restoreItem(item);
    if (!isComplete)
      showToast({
        message: t('recentlyDeleted.restoredInPart'),
        tone: 'warning',
      });
    else if (item.filings.length === 0)
      showToast({ message: t('recentlyDeleted.restoredToInbox') });
    else showToast({ message: t('recentlyDeleted.restored') });
  }

  async function confirmPurge(selectedItems: DeletedItem[]): Promise<void> {
    const count = selectedItems.length;
    const isConfirmed = await confirm({
      title: t('recentlyDeleted.purgeTitle', { count }),
      message: t('recentlyDeleted.purgeMessage', { count }),
      confirmLabel: t('recentlyDeleted.purgeConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await purgeItems(selectedItems);
    showToast({ message: t('recentlyDeleted.purged') });
  }

  return (
    <WorkspaceScreen
      title={t('recentlyDeleted.title')}
      recordIds={items.map(item => item.id)}
      scroll={false}>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap="md"
        data={items}
        keyExtractor={item => item.id}
        header={
          items.length > 0 ? (
            <Column gap="xs">
              <Caption>{t('recentlyDeleted.explanation')}</Caption>
              <Section
                title={t('recentlyDeleted.count', { count: items.length })}
                action={{
                  label: t('recentlyDeleted.purgeAll'),
                  onPress: () => runAction(() => confirmPurge(items)),
                }}
              />
            </Column>
          ) : null
        }
        renderItem={({ item }) => (
          <DeletedItemCard
            item={item}
            now={now}
            onPreview={setPreviewedEvidence}
            onRestore={() => runAction(() => restoreWithToast(item))}
            onPurge={() => runAction(() => confirmPurge([item]))}
          />
        )}
        empty={
          <RecordsEmptyState
            icon="restore-from-trash"
            title={t('recentlyDeleted.emptyTitle')}
            message={t('recentlyDeleted.explanation')}
          />
        }
      />
      {previewedEvidence && (
        <PreviewDialog
          evidence={previewedEvidence}
          onClose={() => setPreviewedEvidence(undefined)}
        />
      )}
    </WorkspaceScreen>
  );
}
