import type { MediaKind } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Icon, Touchable } from '@/components/ui';
import {
  canStartCapture,
  isRecordingState,
  type Capture,
} from '@/hooks/capture/capture';
import { useTranslation } from '@/locales/useTranslation';
import type { CaptureState } from '@/services/capture/captureState';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';
import { playHaptic } from '@/screens/shared/actions/haptics';

/** Stop is disabled until then, so that a double tap does not end the recording it started. */
const MIN_RECORDING_SEC = 1;

interface ShutterProps {
  kind: MediaKind;
  capture: Capture;
  /** Takes the photo or starts the recording. Undefined until the device is ready. */
  onStart: (() => void) | undefined;
}

const Ring = styled(Touchable)<{ $color: string }>`
  align-items: center;
  justify-content: center;
  width: 84px;
  height: 84px;
  border: 4px solid ${({ $color }) => $color};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Disc = styled.View<{ $color: string }>`
  align-items: center;
  justify-content: center;
  width: 68px;
  height: 68px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ $color }) => $color};
`;

const StopSquare = styled.View`
  width: 34px;
  height: 34px;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.tones.error.fill};
`;

function canPressShutter(state: CaptureState, isDeviceReady: boolean): boolean {
  if (isRecordingState(state))
    return state.status === 'paused' || state.elapsedSec >= MIN_RECORDING_SEC;
  return isDeviceReady && canStartCapture(state);
}

export function Shutter({
  kind,
  capture: { state, controller },
  onStart,
}: ShutterProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isRecording = isRecordingState(state);
  const isBusy = !isRecording && !canStartCapture(state);
  const tone = kind === 'photo' ? tones.primary : tones.error;
  const { fill, onFill } =
    onStart || isRecording
      ? tone
      : { fill: colors.hairline, onFill: colors.secondary };
  const startLabel = t(
    kind === 'photo' ? 'capture.takePhoto' : 'capture.startRecording',
  );

  function handlePress(): void {
    playHaptic('shutter');
    if (isRecording) void controller.finishCapture('requested');
    else onStart?.();
  }

  return (
    <Ring
      $color={fill}
      aria-label={isRecording ? t('capture.stopRecording') : startLabel}
      aria-busy={isBusy}
      disabled={!canPressShutter(state, onStart !== undefined)}
      hitSlop={12}
      onPress={handlePress}>
      {isRecording ? (
        <StopSquare />
      ) : (
        <Disc $color={fill}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={onFill} />
          ) : (
            <Icon
              name={evidenceKindStyles[kind].icon}
              size={30}
              color={onFill}
            />
          )}
        </Disc>
      )}
    </Ring>
  );
}
