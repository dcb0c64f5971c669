import { LIMITS } from '@noticebook/domain';
import { useEffect, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { BigNumber, Caption, useFormatters } from '@/components/texts';
import { Badge, Icon, useAnnouncement } from '@/components/ui';
import { isRecordingState } from '@/hooks/capture/capture';
import { useTranslation } from '@/locales/useTranslation';
import type { CaptureState } from '@/services/capture/captureState';
import type { RecordingKind } from '@/services/capture/types';
import { playHaptic } from '@/screens/shared/actions/haptics';

const COUNTDOWN_SEC = 30;

interface RecordingProps {
  kind: RecordingKind;
  state: CaptureState;
}

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  min-height: 36px;
  padding: 4px 14px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.mediaOverlay};
`;

const RecordingDot = styled.View`
  width: 12px;
  height: 12px;
  margin: 3px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.tones.error.fill};
`;

const Overlay = styled(Column)`
  position: absolute;
  top: ${({ theme }) => theme.space.md}px;
  align-self: center;
`;

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

function Countdown({ kind, state }: RecordingProps): ReactElement | null {
  const { t } = useTranslation();
  const remainingSec = isRecordingState(state)
    ? LIMITS.recordingSeconds[kind] - state.elapsedSec
    : Infinity;
  const isVisible = remainingSec <= COUNTDOWN_SEC;
  useEffect(() => {
    if (isVisible) playHaptic('warning');
  }, [isVisible]);
  useAnnouncement(
    isVisible ? t('capture.secondsLeft', { count: COUNTDOWN_SEC }) : undefined,
  );
  if (!isVisible) return null;
  return (
    <Badge
      tone="warning"
      icon="timer"
      label={t('capture.secondsLeft', { count: remainingSec })}
    />
  );
}

/** Before a recording, this shows its duration limit. */
function RecordingStatus({
  kind,
  state: { status },
}: RecordingProps): ReactElement {
  const { t } = useTranslation();
  const hasStarted =
    status === 'recording' || status === 'paused' || status === 'saving';
  return (
    <Row gap="xs">
      {status === 'recording' && <RecordingDot />}
      {status === 'paused' && <Icon name="pause" size={18} tone="onMedia" />}
      <Caption strong tone="onMedia">
        {hasStarted
          ? t(`capture.${status}`)
          : t('capture.limit', { minutes: LIMITS.recordingSeconds[kind] / 60 })}
      </Caption>
    </Row>
  );
}

export function VideoTimer({ state }: { state: CaptureState }): ReactElement {
  const { formatDuration } = useFormatters();
  return (
    <Overlay align="center" gap="sm">
      <Pill>
        <RecordingStatus kind="video" state={state} />
        {isRecordingState(state) && (
          <Caption strong role="timer" tone="onMedia" style={TABULAR_DIGITS}>
            {formatDuration(state.elapsedSec)}
          </Caption>
        )}
      </Pill>
      <Countdown kind="video" state={state} />
    </Overlay>
  );
}

export function AudioTimer({ state }: { state: CaptureState }): ReactElement {
  const { formatDuration } = useFormatters();
  const isRecording = isRecordingState(state);
  return (
    <Column align="center" gap="sm">
      <BigNumber
        role={isRecording ? 'timer' : undefined}
        tone="onMedia"
        style={TABULAR_DIGITS}>
        {formatDuration(isRecording ? state.elapsedSec : 0)}
      </BigNumber>
      <RecordingStatus kind="audio" state={state} />
      <Countdown kind="audio" state={state} />
    </Column>
  );
}
