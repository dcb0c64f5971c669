import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { Icon, Notice, ProgressBar } from '@/components/ui';
import { usePendingUploads, useRetryUpload } from '@/hooks/evidence/media';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '../actions/useRunAction';

/** The progress or failure of an upload from this device. */
export function UploadStatusView({
  evidence,
}: {
  evidence: Evidence;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const retryUpload = useRetryUpload();
  const runAction = useRunAction();
  const status = usePendingUploads().find(
    upload => upload.evidenceId === evidence.id,
  )?.status;
  if (!status || status.state === 'uploaded') return null;
  if (status.state === 'failed') {
    return (
      <Notice
        tone="error"
        icon="cloud-off"
        title={t('evidence.uploadFailed')}
        message={t(`evidence.uploadFailures.${status.reason}`)}
        actions={[
          {
            label: t('common.retry'),
            onPress: () => runAction(() => retryUpload(evidence.id)),
          },
        ]}
      />
    );
  }
  const isSending = status.state === 'uploading';
  return (
    <Column gap="sm">
      <Row>
        <Icon name="cloud-upload" tone="warning" size={20} />
        <Caption>
          {isSending
            ? t('evidence.uploadingPercent', {
                percent: formatPercent(status.progress),
              })
            : t('evidence.uploadWaiting')}
        </Caption>
      </Row>
      {isSending && (
        <ProgressBar
          label={t('evidence.uploadProgress')}
          value={status.progress}
        />
      )}
    </Column>
  );
}
