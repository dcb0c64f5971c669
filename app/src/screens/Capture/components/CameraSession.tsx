import { useState, type ReactElement, type ReactNode } from 'react';
import { IconButton } from '@/components/ui';
import type { Capture } from '@/hooks/capture/capture';
import { useTranslation } from '@/locales/useTranslation';
import type {
  CameraOptions,
  DeviceAccess,
  DeviceFault,
  OpenCamera,
} from '@/services/capture/types';
import { DeviceProblem } from './DeviceProblem';
import { ModeLayout } from './ModeLayout';
import { VideoTimer } from './RecordingTimer';
import { Shutter } from './Shutter';
import { SilentVideoNotice } from './SilentVideoNotice';
import { Viewfinder } from './Viewfinder';

interface CameraSessionProps extends Pick<CameraOptions, 'mode' | 'facing'> {
  capture: Capture;
  overlay: ReactNode;
  cameraAccess: DeviceAccess | undefined;
  microphoneAccess: DeviceAccess | undefined;
  /** Undefined when the other camera is known to be missing. */
  onFlip: (() => void) | undefined;
  onMissing(): void;
  onRetry(): void;
}

/** One opening of the camera, with its controls. */
export function CameraSession({
  mode,
  facing,
  capture,
  overlay,
  cameraAccess,
  microphoneAccess,
  onFlip,
  onMissing,
  onRetry,
}: CameraSessionProps): ReactElement {
  const { t } = useTranslation();
  const { state, controller } = capture;
  const [{ camera, fault }, setOpenResult] = useState<{
    camera?: OpenCamera;
    fault?: DeviceFault;
  }>({});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMicrophoneFault, setHasMicrophoneFault] = useState(false);

  const isVideo = mode === 'video';
  const isIdle = state.status === 'idle';
  const canOpen =
    cameraAccess === 'granted' && (!isVideo || microphoneAccess !== undefined);
  const problem = cameraAccess === 'granted' ? fault : cameraAccess;
  const soundAccess = hasMicrophoneFault ? 'unavailable' : microphoneAccess;

  function handleFault(nextFault: DeviceFault): void {
    setOpenResult({ fault: nextFault });
    if (nextFault === 'missing') onMissing();
  }

  function startCapture({ takePicture, startRecorder }: OpenCamera): void {
    setHasMicrophoneFault(false);
    if (isVideo) controller.startRecording('video', startRecorder);
    else controller.takePhoto(takePicture);
  }

  return (
    <ModeLayout
      state={state}
      problem={
        isIdle &&
        problem && (
          <DeviceProblem device="camera" problem={problem} onRetry={onRetry} />
        )
      }
      notice={
        <>
          {soundAccess && soundAccess !== 'granted' && (
            <SilentVideoNotice problem={soundAccess} isCompact={!isIdle} />
          )}
          {overlay}
        </>
      }
      shutter={
        <Shutter
          kind={mode}
          capture={capture}
          onStart={camera && (() => startCapture(camera))}
        />
      }
      leadingControl={
        camera?.hasTorch && (
          <IconButton
            size="large"
            variant={isTorchOn ? 'filled' : 'tinted'}
            icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
            label={t(isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      trailingControl={
        camera?.canFlip &&
        onFlip && (
          <IconButton
            size="large"
            variant="tinted"
            icon="flip-camera-android"
            label={t('capture.flipCamera')}
            disabled={!isIdle}
            onPress={onFlip}
          />
        )
      }>
      {canOpen && (
        <Viewfinder
          mode={mode}
          facing={facing}
          isMuted={microphoneAccess !== 'granted'}
          isTorchOn={isTorchOn}
          onOpen={openCamera => setOpenResult({ camera: openCamera })}
          onFault={handleFault}
          onMicrophoneFault={() => setHasMicrophoneFault(true)}
        />
      )}
      {isVideo && <VideoTimer state={state} />}
    </ModeLayout>
  );
}
