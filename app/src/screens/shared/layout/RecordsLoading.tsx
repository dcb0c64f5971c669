import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/texts';
import { EmptyState, LoadingState } from '@/components/ui';
import { useIsOnline, usePullProgress } from '@/hooks/sync';
import { useWorkspace } from '@/hooks/workspace';

/** Takes the place of an empty state while the device does not hold all records yet. */
export function RecordsLoading(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { sync } = useWorkspace();
  const isOnline = useIsOnline();
  const pullProgress = usePullProgress();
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
  return (
    <LoadingState
      label={
        pullProgress === null
          ? undefined
          : t('shell.downloading', { percent: formatPercent(pullProgress) })
      }
    />
  );
}
