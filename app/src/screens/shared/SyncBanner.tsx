import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusStrip } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useFailedUploadCount, useIsOnline, useSyncStatus } from '@/hooks/sync';
import type { SyncProblem } from '@/services/store/problems';

function AttentionStrip({
  problems,
}: {
  problems: SyncProblem[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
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
  /** The problems to point to. Null on a screen that already lists everything that needs attention. */
  problems: SyncProblem[] | null;
}

export function SyncBanner({ problems }: SyncBannerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <StatusStrip message={t('shell.offline')} />}
      {problems && <AttentionStrip problems={problems} />}
    </>
  );
}
