import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Section } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import {
  Button,
  Card,
  ListRow,
  Notice,
  ProgressBar,
  StatusDisc,
  useToast,
} from '@/components/ui';
import { useAbortableTask } from '@/hooks/abortableTask';
import {
  useExportArchive,
  type ArchiveRequest,
} from '@/hooks/exports/archives';
import { usePendingUploads } from '@/hooks/evidence/media';
import { useIsOnline, useOutboxEntries } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

const ARCHIVE_PARTS = [
  { name: 'index', icon: 'article' },
  { name: 'media', icon: 'photo-library' },
  { name: 'records', icon: 'data-object' },
] as const;

interface ExportLayoutProps {
  title: string;
  subtitle?: string;
  request: ArchiveRequest;
  children: ReactNode;
}

/** Keeps the display on, since a locked phone suspends the download. */
function DownloadProgress({
  fraction,
  onCancel,
}: {
  fraction: number;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  useKeepAwake('export', { suppressDeactivateWarnings: true });
  const label = t('reports.export.progress', {
    percent: formatPercent(fraction),
  });
  return (
    <>
      <Caption align="center">{label}</Caption>
      <ProgressBar label={label} value={fraction} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}

export function ExportLayout({
  request,
  children,
  ...titles
}: ExportLayoutProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const unsentCount = useOutboxEntries().length + usePendingUploads().length;
  const exportArchive = useExportArchive();
  const { isRunning, errorMessage, runTask, cancelTask } = useAbortableTask();
  const [progress, setProgress] = useState(0);
  // A browser shows the progress of its downloads itself.
  const isBrowser = Platform.OS === 'web';

  async function startExport(signal: AbortSignal): Promise<void> {
    setProgress(0);
    await exportArchive(request, { signal, onProgress: setProgress });
    if (isBrowser && !signal.aborted)
      showToast({ message: t('reports.export.started') });
  }

  return (
    <WorkspaceScreen
      {...titles}
      width="form"
      footer={
        isRunning && !isBrowser ? (
          <DownloadProgress fraction={progress} onCancel={cancelTask} />
        ) : (
          <>
            {errorMessage ? (
              <Notice
                tone="error"
                title={t('reports.export.failed')}
                message={errorMessage}
              />
            ) : null}
            <Button
              icon="download"
              label={t('reports.export.download')}
              loading={isRunning}
              disabled={!isOnline}
              onPress={() => runTask(startExport)}
            />
          </>
        )
      }>
      {!isOnline && (
        <Notice
          icon="cloud-off"
          message={t('reports.export.needsConnection')}
        />
      )}
      {isOnline && unsentCount > 0 && (
        <Notice tone="warning" message={t('reports.export.unsentWork')} />
      )}
      <Section title={t('reports.export.contents')}>
        <Card gap="none">
          {ARCHIVE_PARTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              variant="plain"
              leading={<StatusDisc icon={icon} tone="primary" />}
              title={t(`reports.export.parts.${name}.title`)}
              subtitle={t(`reports.export.parts.${name}.description`)}
            />
          ))}
        </Card>
      </Section>
      {children}
    </WorkspaceScreen>
  );
}
