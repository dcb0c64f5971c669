import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useRecordSyncState } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';

export const syncStateStyles = {
  pending: { tone: 'neutral', icon: 'schedule' },
  stale: { tone: 'warning', icon: 'sync-problem' },
  refused: { tone: 'error', icon: 'error-outline' },
} as const;

/** Marks a record whose changes have not reached the server. */
export function SyncBadge({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const state = useRecordSyncState(recordId);
  return state === 'synced' ? null : (
    <Badge label={t(`shell.syncStates.${state}`)} {...syncStateStyles[state]} />
  );
}
