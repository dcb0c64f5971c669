import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNativeCamera } from '@/hooks/capture/nativeCamera';
import type { CameraOptions } from '@/services/capture/types';
import { AspectFrame } from './AspectFrame';

const LANDSCAPE_ASPECT_RATIOS = { photo: 4 / 3, video: 16 / 9 };

export function Viewfinder(options: CameraOptions): ReactElement {
  const { mode, facing, isMuted, isTorchOn } = options;
  const cameraProps = useNativeCamera(options);
  const { width, height } = useWindowDimensions();
  const landscapeRatio = LANDSCAPE_ASPECT_RATIOS[mode];
  return (
    <AspectFrame
      aspectRatio={width > height ? landscapeRatio : 1 / landscapeRatio}>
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
    </AspectFrame>
  );
}
