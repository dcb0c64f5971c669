import { LIMITS } from '@noticebook/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { Body } from '@/components/texts';
import {
  Button,
  Dialog,
  IconButton,
  Notice,
  ProgressBar,
  useToast,
} from '@/components/ui';
import { useMediaImport, type ImportReport } from '@/hooks/capture/mediaImport';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '../actions/useRunAction';

const VIDEO_LIMITS = {
  minutes: LIMITS.recordingSeconds.video / 60,
  gigabytes: LIMITS.mediaBytes.video / 1024 ** 3,
};

interface FailuresDialogProps {
  report: ImportReport;
  onClose(): void;
}

function FailuresDialog({
  report: { evidenceIds, failures },
  onClose,
}: FailuresDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={t('evidence.import.refusedTitle', { count: failures.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Column gap="sm">
        {failures.map(({ number, name, reason }) => (
          <Notice
            key={number}
            tone="warning"
            title={name ?? t('evidence.import.unnamedFile', { number })}
            message={t(`evidence.import.reasons.${reason}`, VIDEO_LIMITS)}
          />
        ))}
      </Column>
      {evidenceIds.length > 0 && (
        <Body>
          {t('evidence.import.othersImported', { count: evidenceIds.length })}
        </Body>
      )}
    </Dialog>
  );
}

interface ImportButtonProps {
  variant: 'icon' | 'text';
  /** Called with at least one id, after the teacher has read about any failures. */
  onImported(evidenceIds: string[]): void;
}

/** Imports photos and videos into the Inbox, and shows the progress and each failure. */
export function ImportButton({
  variant,
  onImported,
}: ImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sizes, tones } = useTheme();
  const showToast = useToast();
  const runAction = useRunAction();
  const { state, startImport, stopImport } = useMediaImport();
  const [failureReport, setFailureReport] = useState<ImportReport>();
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function finishImport({ evidenceIds }: ImportReport): void {
    setFailureReport(undefined);
    if (isMountedRef.current && evidenceIds.length > 0) onImported(evidenceIds);
  }

  function presentReport(report: ImportReport): void {
    const { evidenceIds, failures } = report;
    if (failures.length === 0) {
      if (evidenceIds.length > 0)
        showToast({
          message: t('evidence.import.done', { count: evidenceIds.length }),
        });
      finishImport(report);
    } else if (isMountedRef.current) {
      setFailureReport(report);
    } else {
      // The screen can be left while the system is still copying the files.
      showToast({
        tone: 'error',
        message: t('evidence.import.refusedTitle', { count: failures.length }),
      });
    }
  }

  async function handlePress(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await runAction(async () => {
      const report = await startImport();
      if (report) presentReport(report);
      else
        showToast({
          tone: 'error',
          message: t('evidence.import.pickerFailed'),
        });
    });
    isRunningRef.current = false;
  }

  function renderButton(): ReactElement {
    const label = t('evidence.import.label');
    const isBusy = state.status !== 'idle';
    if (variant === 'text') {
      return (
        <Button
          variant="tertiary"
          size="small"
          icon="photo-library"
          label={t('evidence.import.action')}
          aria-label={label}
          loading={isBusy}
          onPress={handlePress}
        />
      );
    }
    return isBusy ? (
      <ActivityIndicator
        aria-label={t('evidence.import.running')}
        color={tones.primary.text}
        style={{ width: sizes.touchTarget }}
      />
    ) : (
      <IconButton icon="photo-library" label={label} onPress={handlePress} />
    );
  }

  return (
    <>
      {renderButton()}
      {state.status === 'importing' && (
        <Dialog
          visible
          title={t('evidence.import.running')}
          onClose={stopImport}
          footer={
            <Button
              variant="secondary"
              label={t('evidence.import.stop')}
              onPress={stopImport}
            />
          }>
          <Body>{t('evidence.import.progress', state)}</Body>
          <ProgressBar
            label={t('evidence.import.running')}
            value={state.number - 1}
            max={state.total}
          />
        </Dialog>
      )}
      {failureReport && (
        <FailuresDialog
          report={failureReport}
          onClose={() => finishImport(failureReport)}
        />
      )}
    </>
  );
}
