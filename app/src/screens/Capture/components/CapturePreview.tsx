import type { Evidence } from '@noticebook/domain';
import { useEffect, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { Heading, useFormatters } from '@/components/texts';
import {
  IconButton,
  Notice,
  StatusDisc,
  useAnnouncement,
  useConfirm,
} from '@/components/ui';
import { useRecord, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { StopReason } from '@/services/capture/types';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';
import { EvidenceViewer } from '@/screens/shared/viewer/EvidenceViewer';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { playHaptic } from '@/screens/shared/actions/haptics';
import { useIsCompactLandscape, useWindowLayout } from '@/themes';
import type { QuickFiling } from '../useQuickFiling';
import { CapturePage } from './CapturePage';
import { PreviewActions, QuickPreviewActions } from './PreviewActions';

/** Retake asks before it deletes a recording of at least this duration. */
const LONG_RECORDING_SEC = 10;

interface CapturePreviewProps {
  /** Already in the Inbox. */
  evidence: Evidence;
  stopReason: StopReason;
  subtitle: string | undefined;
  quickFiling: QuickFiling | undefined;
  onRetake(): void;
  onContinue(evidenceId: string): void;
  onClose(): void;
}

const PlayerSlot = styled.View`
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
  height: 176px;
`;

function StopNotice({ message }: { message: string }): ReactElement {
  useEffect(() => playHaptic('warning'), []);
  useAnnouncement(message);
  return (
    <Column role="alert">
      <Notice tone="warning" message={message} />
    </Column>
  );
}

/** The player has no picture to fill the page with. */
function AudioPreview({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column grow align="center" justify="center">
      <StatusDisc {...evidenceKindStyles.audio} size="large" />
      <Heading align="center">{t('capture.listenBack')}</Heading>
      <PlayerSlot>
        <EvidenceViewer evidence={evidence} fill />
      </PlayerSlot>
    </Column>
  );
}

export function CapturePreview({
  evidence: savedEvidence,
  stopReason,
  subtitle,
  quickFiling,
  onRetake,
  onContinue,
  onClose,
}: CapturePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { media } = useWorkspace();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const isLandscape = useIsCompactLandscape();
  const { isSpaceLimited } = useWindowLayout();
  const evidence = useRecord('evidence', savedEvidence.id) ?? savedEvidence;
  const durationSec = evidence.durationSec ?? 0;
  const duration = formatDuration(durationSec);

  async function retakeCapture(): Promise<void> {
    const isConfirmed =
      durationSec < LONG_RECORDING_SEC ||
      (await confirm({
        title: t('capture.retakeTitle'),
        message: t('capture.retakeMessage', { duration }),
        confirmLabel: t('capture.retakeConfirm'),
        cancelLabel: t('capture.retakeCancel'),
        destructive: true,
      }));
    if (!isConfirmed) return;
    // The camera reopens without waiting for the deletion.
    onRetake();
    await runAction(() => media.discardCapture(evidence.id));
  }

  const callbacks = {
    onRetake: retakeCapture,
    onContinue: () => onContinue(evidence.id),
  };
  return (
    <WorkspaceScreen
      title={t('capture.preview')}
      subtitle={quickFiling ? undefined : subtitle}
      headerActions={
        quickFiling && (
          <IconButton
            icon="move-to-inbox"
            label={t('capture.saveToInbox')}
            onPress={onClose}
          />
        )
      }
      scroll={false}>
      <CapturePage>
        <Column grow gap="sm">
          {stopReason !== 'requested' && (
            <StopNotice
              message={t(`capture.stopReasons.${stopReason}`, { duration })}
            />
          )}
          {evidence.kind === 'audio' && !isLandscape && !isSpaceLimited ? (
            <AudioPreview evidence={evidence} />
          ) : (
            <EvidenceViewer evidence={evidence} fill />
          )}
        </Column>
        {quickFiling ? (
          <QuickPreviewActions
            {...callbacks}
            quickFiling={quickFiling}
            evidenceId={evidence.id}
          />
        ) : (
          <PreviewActions {...callbacks} onClose={onClose} />
        )}
      </CapturePage>
    </WorkspaceScreen>
  );
}
