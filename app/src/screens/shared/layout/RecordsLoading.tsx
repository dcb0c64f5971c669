import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '@/components/ui';
import { useIsOnline, useSyncStatus } from '@/hooks/sync';
import { useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';

/** Takes the place of an empty state while the device does not hold all records yet. */
export function RecordsLoading(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const isOnline = useIsOnline();
  const isDownloading = useSyncStatus('pullProgress') !== null;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('shell.notDownloadedTitle')}
        message={t('shell.notDownloadedMessage')}
        action={{ label: t('common.retry'), onPress: () => sync.requestSync() }}
      />
    );
  }
  if (!isDownloading) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-download"
      title={t('shell.downloadingTitle')}
      message={t('shell.downloadingMessage')}
    />
  );
}
