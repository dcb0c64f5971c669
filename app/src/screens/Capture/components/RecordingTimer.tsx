import { LIMITS } from '@noticebook/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { BigNumber, Body, Caption, useFormatters } from '@/components/texts';
import { Badge, Icon, useAnnouncement } from '@/components/ui';
import { isRecordingState } from '@/hooks/capture/capture';
import type { CaptureState } from '@/services/capture/captureState';
import type { RecordingKind } from '@/services/capture/types';
import { playHaptic } from '../haptics';

const COUNTDOWN_SEC = 30;

interface RecordingTimerProps {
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

function Countdown({ remainingSec }: { remainingSec: number }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => playHaptic('warning'), []);
  useAnnouncement(t('capture.secondsLeft', { count: COUNTDOWN_SEC }));
  return (
    <Column>
      <Badge
        tone="warning"
        icon="timer"
        label={t('capture.secondsLeft', { count: remainingSec })}
      />
    </Column>
  );
}

/** The duration limit before a recording, and its elapsed time and final countdown during it. */
export function RecordingTimer({
  kind,
  state,
}: RecordingTimerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const limitSec = LIMITS.recordingSeconds[kind];

  if (!isRecordingState(state)) {
    return (
      <Pill>
        <Caption strong tone="onMedia">
          {state.status === 'saving'
            ? t('capture.saving')
            : t('capture.limit', { minutes: limitSec / 60 })}
        </Caption>
      </Pill>
    );
  }

  const remainingSec = limitSec - state.elapsedSec;
  const Time = kind === 'audio' ? BigNumber : Body;
  return (
    <Column align="center" gap="sm">
      <Pill accessible role="timer">
        {state.status === 'paused' ? (
          <Icon name="pause" size={18} tone="onMedia" />
        ) : (
          <RecordingDot />
        )}
        <Caption strong tone="onMedia">
          {t(`capture.${state.status}`)}
        </Caption>
        <Time tone="onMedia" style={{ fontVariant: ['tabular-nums'] }}>
          {formatDuration(state.elapsedSec)}
        </Time>
      </Pill>
      {remainingSec <= COUNTDOWN_SEC && (
        <Countdown remainingSec={remainingSec} />
      )}
    </Column>
  );
}
