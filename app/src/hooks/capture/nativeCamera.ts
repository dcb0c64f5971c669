import type { CameraMountError, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import { BITRATES } from '@/services/capture/encoding';
import { createNativeCamera } from '@/services/capture/nativeCamera';
import type { CameraOptions } from '@/services/capture/types';

/** Android sends no event while another app holds the camera. */
const OPEN_TIMEOUT_MS = 6000;
/** expo-camera passes CameraX's errors on as text only. */
const MISSING_CAMERA_PATTERN =
  /no available camera|available cameras: 0|unable to resolve a camera/i;

interface NativeCameraProps {
  ref: RefObject<CameraView | null>;
  videoBitrate: number;
  onCameraReady(): Promise<void>;
  onMountError(error: CameraMountError): void;
}

/** Returns the props that connect a `CameraView` to the callbacks of `CameraOptions`. */
export function useNativeCamera({
  facing,
  onOpen,
  onFault,
}: CameraOptions): NativeCameraProps {
  const viewRef = useRef<CameraView>(null);
  const statusRef = useRef<'opening' | 'open' | 'failed'>('opening');

  const handleTimeout = useEffectEvent(() => {
    if (statusRef.current === 'opening') onFault('unavailable');
  });
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return {
    ref: viewRef,
    videoBitrate: BITRATES.video,
    // iOS also reports readiness without a camera, and after a mount error.
    async onCameraReady() {
      const isMissing =
        Platform.OS === 'ios' &&
        (await viewRef.current?.getAvailableLensesAsync())?.length === 0;
      if (!viewRef.current || statusRef.current === 'failed') return;
      statusRef.current = isMissing ? 'failed' : 'open';
      if (isMissing) onFault('missing');
      else onOpen(createNativeCamera(viewRef.current, facing === 'back'));
    },
    onMountError({ message }) {
      statusRef.current = 'failed';
      onFault(MISSING_CAMERA_PATTERN.test(message) ? 'missing' : 'unavailable');
    },
  };
}
