import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { Button, Notice } from '@/components/ui';
import { useRetryUpload } from '@/hooks/evidence/media';
import { useStackNavigation } from '@/hooks/navigation';
import { useSyncStatus } from '@/hooks/sync';
import { useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '../../shared/actions/useRunAction';
import { UnsyncedItemRow } from '../../shared/changes/UnsyncedItemRow';
import {
  isFailedUpload,
  UNSYNCED_GROUPS,
  useUnsyncedItems,
  type UnsyncedGroup,
  type UnsyncedItem,
} from '../../shared/changes/unsyncedItems';
import { SyncStatusSection } from './SyncStatusSection';

const PREVIEW_COUNT = 3;

function RestoreNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const wasServerRestored = useSyncStatus('wasServerRestored');
  if (!wasServerRestored) return null;
  return (
    <Notice
      title={t('changes.restoredTitle')}
      message={t('changes.restoredNothingLost')}
      actions={[
        {
          label: t('common.close'),
          onPress: () => sync.dismissRestoreNotice(),
        },
      ]}
    />
  );
}

interface UnsyncedSectionProps {
  group: UnsyncedGroup;
  items: UnsyncedItem[];
}

function UnsyncedSection({
  group,
  items,
}: UnsyncedSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const retryUpload = useRetryUpload();
  const runAction = useRunAction();
  if (items.length === 0) return null;

  const failedUploads = items.filter(isFailedUpload);
  const retryAllAction = {
    label: t('settings.retryAll'),
    onPress: () =>
      runAction(async () => {
        for (const { key } of failedUploads) await retryUpload(key);
      }),
  };
  const title = t(`settings.groups.${group}`);
  const showAllLabel = t('changes.showAll', { count: items.length });
  return (
    <Section
      title={t('settings.groupWithCount', { title, count: items.length })}
      action={failedUploads.length > 1 ? retryAllAction : undefined}>
      {items.slice(0, PREVIEW_COUNT).map(item => (
        <UnsyncedItemRow key={item.key} item={item} />
      ))}
      {items.length > PREVIEW_COUNT && (
        <Button
          variant="tertiary"
          size="medium"
          label={showAllLabel}
          aria-label={t('changes.actionLabel', { action: showAllLabel, title })}
          onPress={() => navigation.navigate('Unsynced', { group })}
        />
      )}
    </Section>
  );
}

export function SyncSections(): ReactElement {
  const items = useUnsyncedItems();
  return (
    <>
      <RestoreNotice />
      <SyncStatusSection items={items} />
      {UNSYNCED_GROUPS.map(group => (
        <UnsyncedSection key={group} group={group} items={items[group]} />
      ))}
    </>
  );
}
