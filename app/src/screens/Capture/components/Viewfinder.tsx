import { CameraView } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNativeCamera } from '@/hooks/capture/nativeCamera';
import type { CameraOptions } from '@/services/capture/types';
import { AspectFrame } from './AspectFrame';

const LANDSCAPE_ASPECT_RATIOS = { photo: 4 / 3, video: 16 / 9 };

/**
 * False in the first commit, which may remove another `CameraView`. Android creates a commit's
 * new views before it destroys the old ones, and destroying a `CameraView` closes every camera.
 */
function useCanMountCamera(): boolean {
  const [canMountCamera, setCanMountCamera] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanMountCamera(true), 0);
    return () => clearTimeout(timer);
  }, []);
  return canMountCamera;
}

export function Viewfinder(options: CameraOptions): ReactElement {
  const { mode, facing, isMuted, isTorchOn } = options;
  const cameraProps = useNativeCamera(options);
  const canMountCamera = useCanMountCamera();
  const { width, height } = useWindowDimensions();
  const landscapeRatio = LANDSCAPE_ASPECT_RATIOS[mode];
  return (
    <AspectFrame
      aspectRatio={width > height ? landscapeRatio : 1 / landscapeRatio}>
      {canMountCamera && (
        <CameraView
          {...cameraProps}
          style={{ flex: 1 }}
          mode={mode === 'photo' ? 'picture' : 'video'}
          facing={facing}
          mute={isMuted}
          enableTorch={isTorchOn}
          videoQuality="720p"
          responsiveOrientationWhenOrientationLocked
        />
      )}
    </AspectFrame>
  );
}
