import { useState, type ReactElement, type ReactNode } from 'react';
import type { Capture } from '@/hooks/capture/capture';
import { useDeviceAccess } from '@/hooks/capture/deviceAccess';
import type { CameraOptions } from '@/services/capture/types';
import { CameraSession } from './CameraSession';

interface CameraModeProps extends Pick<CameraOptions, 'mode' | 'facing'> {
  capture: Capture;
  /** Shown over the bottom of the viewfinder. */
  overlay: ReactNode;
  onFacingChange(facing: CameraOptions['facing']): void;
}

/** Photo and Video. Each change of configuration remounts the camera, because iOS reports readiness only once. */
export function CameraMode({
  mode,
  facing,
  capture,
  overlay,
  onFacingChange,
}: CameraModeProps): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  const [isOtherCameraMissing, setIsOtherCameraMissing] = useState(false);
  const camera = useDeviceAccess('camera');
  // The system shows one permission prompt at a time.
  const microphone = useDeviceAccess(
    'microphone',
    mode === 'video' && camera.access === 'granted',
  );

  function flipCamera(): void {
    onFacingChange(facing === 'back' ? 'front' : 'back');
  }

  // Some tablets and Chromebooks have only one camera.
  function tryOtherCamera(): void {
    if (isOtherCameraMissing) return;
    setIsOtherCameraMissing(true);
    flipCamera();
  }

  function retryCamera(): void {
    if (camera.access === 'granted') setRetryCount(retryCount + 1);
    else void camera.requestAccess();
  }

  return (
    <CameraSession
      key={[
        facing,
        camera.access,
        microphone.access === 'granted',
        retryCount,
      ].join()}
      mode={mode}
      facing={facing}
      capture={capture}
      overlay={overlay}
      cameraAccess={camera.access}
      microphoneAccess={microphone.access}
      onFlip={isOtherCameraMissing ? undefined : flipCamera}
      onMissing={tryOtherCamera}
      onRetry={retryCamera}
    />
  );
}
