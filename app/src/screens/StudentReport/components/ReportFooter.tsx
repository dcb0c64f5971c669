import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Caption } from '@/components/texts';
import { Button, Notice } from '@/components/ui';
import { useAbortableTask } from '@/hooks/abortableTask';
import { MAX_PICTURE_COUNT } from '@/hooks/exports/reports';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';

interface ReportFooterProps {
  selectedCount: number;
  evidenceCount: number;
  pictureCount: number;
  unavailablePictureCount: number;
  disabled: boolean;
  onPrint: (signal: AbortSignal) => Promise<void>;
}

export function ReportFooter({
  selectedCount,
  evidenceCount,
  pictureCount,
  unavailablePictureCount,
  disabled,
  onPrint,
}: ReportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  const { isRunning, errorMessage, runTask } = useAbortableTask();
  const excessCount = pictureCount - MAX_PICTURE_COUNT;
  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {excessCount > 0 && (
        <Notice
          tone="warning"
          message={t('reports.tooManyPictures', {
            limit: MAX_PICTURE_COUNT,
            excessCount,
          })}
        />
      )}
      {excessCount <= 0 && unavailablePictureCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={t('reports.unavailablePictures', {
            count: unavailablePictureCount,
          })}
        />
      )}
      {evidenceCount > 0 && !isSpaceLimited && (
        <Caption align="center">
          {t('reports.selection', { selectedCount, evidenceCount })}
        </Caption>
      )}
      <Button
        icon={Platform.OS === 'web' ? 'print' : 'ios-share'}
        label={t(Platform.OS === 'web' ? 'reports.print' : 'reports.share')}
        loading={isRunning}
        disabled={disabled || excessCount > 0}
        onPress={() => runTask(onPrint)}
      />
    </>
  );
}
