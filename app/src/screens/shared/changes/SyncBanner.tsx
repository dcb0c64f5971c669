import type { ReactElement } from 'react';
import { StatusStrip } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import {
  useFailedUploadCount,
  useIsOnline,
  useSyncProblems,
  useSyncStatus,
} from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';
import { SyncProgressStrip } from './SyncProgressStrip';

function AttentionStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const problems = useSyncProblems();
  const failedUploadCount = useFailedUploadCount();
  const wasServerRestored = useSyncStatus('wasServerRestored');

  function getMessage(): string | undefined {
    if (
      wasServerRestored ||
      problems.some(({ entry }) => entry.state.type === 'lost')
    )
      return t('changes.restoredStrip');
    if (problems.length > 0)
      return t('changes.attention', { count: problems.length });
    if (failedUploadCount > 0)
      return t('changes.failedUploads', { count: failedUploadCount });
    return undefined;
  }

  const message = getMessage();
  if (!message) return null;
  return (
    <StatusStrip
      tone="error"
      message={message}
      action={{
        label: t('changes.view'),
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}

interface SyncBannerProps {
  /** False on a screen that presents a problem itself. */
  linksToProblems: boolean;
}

export function SyncBanner({ linksToProblems }: SyncBannerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <StatusStrip message={t('shell.offline')} />}
      <SyncProgressStrip />
      {linksToProblems && <AttentionStrip />}
    </>
  );
}
