import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ProgressStrip } from '@/components/ui/feedback/ProgressStrip';
import { useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';

/** A shorter queue is sent before the strip could be read. */
const MIN_ENTRY_COUNT = 20;

function CurrentProgress(): ReactElement | null {
  const { t } = useTranslation();
  const pullProgress = useSyncStatus('pullProgress');
  const sendProgress = useSyncStatus('sendProgress');
  if (pullProgress !== null)
    return (
      <ProgressStrip
        message={t('settings.statuses.downloading')}
        ratio={pullProgress}
      />
    );
  if (!sendProgress || sendProgress.totalCount < MIN_ENTRY_COUNT) return null;
  const { sentCount, totalCount } = sendProgress;
  return (
    <ProgressStrip
      message={t('settings.statuses.sending')}
      ratio={sentCount / totalCount}
      count={t('shell.sentCount', { sentCount, totalCount })}
    />
  );
}

/** Shows during a pull of several pages and while a long queue is sent. A covered screen does not follow it. */
export function SyncProgressStrip(): ReactElement | null {
  return useIsFocused() ? <CurrentProgress /> : null;
}
