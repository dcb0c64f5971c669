import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { IconButton } from '@/components/ui';
import { isRecordingState, type Capture } from '@/hooks/capture/capture';
import { useDeviceAccess } from '@/hooks/capture/deviceAccess';
import { useTranslation } from '@/locales/useTranslation';
import { playHaptic } from '@/screens/shared/actions/haptics';
import { DeviceProblem } from './DeviceProblem';
import { LevelMeter } from './LevelMeter';
import { ModeLayout } from './ModeLayout';
import { AudioTimer } from './RecordingTimer';
import { Shutter } from './Shutter';

const Content = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.lg}px;
  padding: ${({ theme }) => theme.space.xl}px;
`;

export function AudioMode({ capture }: { capture: Capture }): ReactElement {
  const { t } = useTranslation();
  const { access, requestAccess } = useDeviceAccess('microphone');
  const { state, controller, startAudioRecording } = capture;
  const isPaused = state.status === 'paused';

  function togglePause(): void {
    playHaptic('selection');
    controller.setPaused(!isPaused);
  }

  return (
    <ModeLayout
      state={state}
      problem={
        state.status === 'idle' &&
        access &&
        access !== 'granted' && (
          <DeviceProblem
            device="microphone"
            problem={access}
            onRetry={requestAccess}
          />
        )
      }
      shutter={
        <Shutter
          kind="audio"
          capture={capture}
          onStart={access === 'granted' ? startAudioRecording : undefined}
        />
      }
      trailingControl={
        isRecordingState(state) && (
          <IconButton
            size="large"
            variant={isPaused ? 'filled' : 'tinted'}
            icon={isPaused ? 'mic' : 'pause'}
            label={t(isPaused ? 'capture.resume' : 'capture.pause')}
            onPress={togglePause}
          />
        )
      }>
      <Content>
        <LevelMeter
          isActive={state.status === 'recording'}
          readDecibels={controller.readDecibels}
        />
        <AudioTimer state={state} />
      </Content>
    </ModeLayout>
  );
}
