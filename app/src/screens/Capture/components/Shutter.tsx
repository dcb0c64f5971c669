import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Touchable } from '@/components/ui';
import {
  canTakePhoto,
  isRecordingState,
  type Capture,
} from '@/hooks/capture/capture';
import type { OpenCamera } from '@/services/capture/types';
import type { Tone } from '@/themes';
import { playHaptic } from '../haptics';

/** Stop is disabled until then, so that a double tap does not end the recording it started. */
const MIN_RECORDING_SEC = 1;

interface ShutterProps {
  label: string;
  tone: Tone;
  shape: 'circle' | 'square';
  isBusy: boolean;
  disabled: boolean;
  onPress(): void;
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

const Core = styled.View<{ $color: string; $isSquare: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${({ $isSquare }) => ($isSquare ? 34 : 68)}px;
  height: ${({ $isSquare }) => ($isSquare ? 34 : 68)}px;
  border-radius: ${({ theme, $isSquare }) => ($isSquare ? theme.radii.control : theme.radii.pill)}px;
  background-color: ${({ $color }) => $color};
`;

function Shutter({
  label,
  tone,
  shape,
  isBusy,
  disabled,
  onPress,
}: ShutterProps): ReactElement {
  const { colors, tones } = useTheme();
  const isSquare = shape === 'square';
  const color =
    disabled && !isBusy && !isSquare ? colors.hairline : tones[tone].fill;
  return (
    <Ring
      $color={color}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      hitSlop={12}
      onPress={() => {
        playHaptic('shutter');
        onPress();
      }}>
      <Core $color={color} $isSquare={isSquare}>
        {isBusy && <ActivityIndicator aria-hidden color={tones[tone].onFill} />}
      </Core>
    </Ring>
  );
}

interface PhotoShutterProps {
  capture: Capture;
  camera: OpenCamera | undefined;
}

export function PhotoShutter({
  capture: { state, controller },
  camera,
}: PhotoShutterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Shutter
      label={t('capture.takePhoto')}
      tone="primary"
      shape="circle"
      isBusy={state.status === 'takingPhoto'}
      disabled={!camera || !canTakePhoto(state)}
      onPress={() => camera && controller.takePhoto(camera.takePicture)}
    />
  );
}

interface RecordingShutterProps {
  capture: Capture;
  /** Undefined until the device is ready. */
  onStart: (() => void) | undefined;
}

export function RecordingShutter({
  capture: { state, controller },
  onStart,
}: RecordingShutterProps): ReactElement {
  const { t } = useTranslation();
  return isRecordingState(state) ? (
    <Shutter
      label={t('capture.stopRecording')}
      tone="error"
      shape="square"
      isBusy={false}
      disabled={
        state.status === 'recording' && state.elapsedSec < MIN_RECORDING_SEC
      }
      onPress={() => void controller.finishCapture('requested')}
    />
  ) : (
    <Shutter
      label={t('capture.startRecording')}
      tone="error"
      shape="circle"
      isBusy={state.status !== 'idle'}
      disabled={!onStart || state.status !== 'idle'}
      onPress={() => onStart?.()}
    />
  );
}
