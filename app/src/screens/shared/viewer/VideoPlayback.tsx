import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useIsAppLockEnabled } from '@/hooks/account/appLock';
import { useTranslation } from '@/locales/useTranslation';
import { MediaFrame } from './MediaFrame';
import type { MediaViewProps } from './mediaViewProps';
import { usePauseOnBlur } from './usePauseOnBlur';

export function VideoPlayback({
  uri,
  fill,
  onError,
}: MediaViewProps): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  // Android plays full screen in an activity of its own, which the lock can neither cover nor hide.
  const allowsFullscreen = !useIsAppLockEnabled() || Platform.OS !== 'android';
  usePauseOnBlur(player);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <MediaFrame
      $fill={fill}
      role="group"
      aria-label={t('evidence.kinds.video')}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: allowsFullscreen }}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores rounded corners and screen transitions.
        surfaceType="textureView"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </MediaFrame>
  );
}
