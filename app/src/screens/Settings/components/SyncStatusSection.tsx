import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Column, Row, Section } from '@/components/layouts';
import { Body, Caption, useFormatters } from '@/components/texts';
import { Button, Card, StatusDisc } from '@/components/ui';
import { useIsOnline, useSyncNow, useSyncStatus } from '@/hooks/sync';
import { useHasAllRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import {
  isFailedUpload,
  type UnsyncedItems,
} from '../../shared/changes/unsyncedItems';

const statusStyles = {
  attention: { icon: 'sync-problem', tone: 'error' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  sending: { icon: 'cloud-upload', tone: 'primary' },
  downloading: { icon: 'cloud-download', tone: 'primary' },
  synced: { icon: 'cloud-done', tone: 'success' },
} as const;

function useStatus(items: UnsyncedItems): keyof typeof statusStyles {
  const isOnline = useIsOnline();
  const isComplete = useHasAllRecords();
  if (items.problems.length > 0 || items.uploads.some(isFailedUpload))
    return 'attention';
  if (!isOnline) return 'offline';
  if (items.all.length > 0) return 'sending';
  return isComplete ? 'synced' : 'downloading';
}

export function SyncStatusSection({
  items,
}: {
  items: UnsyncedItems;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const status = useStatus(items);
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const syncMutation = useMutation({ mutationFn: useSyncNow() });
  return (
    <Section title={t('settings.sync')}>
      <Card>
        <Row gap="md">
          <StatusDisc {...statusStyles[status]} />
          <Column grow gap="none">
            <Body strong role="status">
              {t(`settings.statuses.${status}`)}
            </Body>
            {items.all.length > 0 && (
              <Caption tone="body">
                {t('settings.unsentCount', { count: items.all.length })}
              </Caption>
            )}
            {lastSyncedAt !== null && (
              <Caption>
                {t('settings.lastSynced', {
                  time: formatRelativeDateTime(lastSyncedAt),
                })}
              </Caption>
            )}
          </Column>
        </Row>
        <Button
          variant="secondary"
          size="medium"
          icon="sync"
          label={t('settings.syncNow')}
          loading={syncMutation.isPending}
          onPress={() => syncMutation.mutate()}
        />
      </Card>
    </Section>
  );
}
