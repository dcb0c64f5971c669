import ceil from 'lodash/ceil';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { Button, ListRow, ProgressBar, StatusDisc } from '@/components/ui';
import { useRetryUpload } from '@/hooks/evidence/media';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { PendingUpload } from '@/services/media/types';
import { evidenceKindStyles } from '../evidence/evidenceKindStyles';
import { EvidenceThumbnail } from '../evidence/EvidenceThumbnail';
import { useRunAction } from '../actions/useRunAction';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function UploadRow({ upload }: { upload: PendingUpload }): ReactElement {
  const { evidenceId, kind, capturedAt, sizeBytes, status } = upload;
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatRelativeDateTime } =
    useFormatters();
  const evidence = useRecord('evidence', evidenceId);
  const retryUpload = useRetryUpload();
  const runAction = useRunAction();
  const kindName = t(`evidence.kinds.${kind}`);
  const time = formatRelativeDateTime(capturedAt);
  const size = formatNumber(ceil(sizeBytes / BYTES_PER_MEGABYTE, 1));

  return (
    <ListRow
      leading={
        evidence ? (
          <EvidenceThumbnail evidence={evidence} />
        ) : (
          <StatusDisc {...evidenceKindStyles[kind]} />
        )
      }
      title={kindName}
      subtitle={`${time} · ${t('settings.megabytes', { size })}`}>
      {status.state === 'failed' && (
        <>
          <Caption tone="error">
            {t(`evidence.uploadFailures.${status.reason}`)}
          </Caption>
          <Row>
            <Button
              variant="secondary"
              size="medium"
              label={t('common.retry')}
              aria-label={t('settings.retryUpload', {
                name: `${kindName}, ${time}`,
              })}
              onPress={() => runAction(() => retryUpload(evidenceId))}
            />
          </Row>
        </>
      )}
      {'progress' in status && (
        <>
          <ProgressBar
            label={t('evidence.uploadProgress')}
            value={status.progress}
          />
          <Caption tone="body">
            {status.state === 'uploading'
              ? t('evidence.uploadingPercent', {
                  percent: formatPercent(status.progress),
                })
              : t('settings.uploadWaiting')}
          </Caption>
        </>
      )}
    </ListRow>
  );
}
