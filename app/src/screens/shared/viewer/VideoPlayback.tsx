import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
        fullscreenOptions={{ enable: true }}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores rounded corners and screen transitions.
        surfaceType="textureView"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </MediaFrame>
  );
}
