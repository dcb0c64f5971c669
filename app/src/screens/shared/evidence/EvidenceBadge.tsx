import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { Badge } from '@/components/ui';
import { useUploadStatus } from '@/hooks/evidence/media';
import { useRecordSyncState } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';
import { SyncBadge } from '../changes/SyncBadge';

interface EvidenceBadgeProps {
  evidence: Evidence;
  /** The record that the item stands for, such as a filing. Defaults to the evidence. */
  recordId?: string;
}

/** The most urgent of a refused change, an unfinished upload and a pending change. */
export function EvidenceBadge({
  evidence,
  recordId = evidence.id,
}: EvidenceBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const upload = useUploadStatus(evidence);
  const syncState = useRecordSyncState(recordId);
  if (upload.state === 'uploaded' || syncState === 'refused')
    return <SyncBadge recordId={recordId} />;
  if (upload.state === 'failed')
    return (
      <Badge tone="error" icon="cloud-off" label={t('evidence.uploadFailed')} />
    );
  const label =
    upload.progress > 0
      ? t('evidence.uploadingPercent', {
          percent: formatPercent(upload.progress),
        })
      : t('evidence.uploading');
  return <Badge tone="warning" icon="cloud-upload" label={label} />;
}
