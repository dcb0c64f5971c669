import type { Evidence, MediaKind } from '@noticebook/domain';
import { Image } from 'expo-image';
import { useState, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card, LoadingState, Notice } from '@/components/ui';
import { useMediaSource, useThumbnailUri } from '@/hooks/evidence/media';
import { useTranslation } from '@/locales/useTranslation';
import { AudioPlayback } from './AudioPlayback';
import { MediaFrame } from './MediaFrame';
import type { MediaViewProps } from './mediaViewProps';
import { PhotoView } from './PhotoView';
import { VideoPlayback } from './VideoPlayback';

const viewsByKind: Record<MediaKind, ComponentType<MediaViewProps>> = {
  photo: PhotoView,
  video: VideoPlayback,
  audio: AudioPlayback,
};

const problemStyles = {
  offline: { tone: 'warning', icon: 'cloud-off' },
  notUploaded: { tone: 'info', icon: 'devices' },
  unavailable: { tone: 'error', icon: 'error-outline' },
} as const;

interface MediaLoaderProps {
  evidence: Evidence;
  kind: MediaKind;
  fill: boolean;
}

/** Shows the file once it is located. Until then it shows the thumbnail, and the reason. */
export function MediaLoader({
  evidence,
  kind,
  fill,
}: MediaLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = useMediaSource(evidence);
  const thumbnailUri = useThumbnailUri(evidence);
  const [failedUri, setFailedUri] = useState<string>();

  if (source.state === 'ready' && source.uri !== failedUri) {
    const KindView = viewsByKind[kind];
    return (
      <KindView
        evidence={evidence}
        uri={source.uri}
        fill={fill}
        onError={() => setFailedUri(source.uri)}
      />
    );
  }

  function reloadSource(): void {
    setFailedUri(undefined);
    source.reload();
  }

  const state = source.state === 'ready' ? 'unavailable' : source.state;
  const isLoading = state === 'loading';
  if (isLoading && kind === 'audio') {
    return (
      <Card>
        <LoadingState />
      </Card>
    );
  }
  return (
    <>
      {isLoading || thumbnailUri ? (
        <MediaFrame $fill={fill}>
          {thumbnailUri ? (
            <Image
              source={{ uri: thumbnailUri }}
              contentFit="contain"
              cachePolicy="memory"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : null}
          {isLoading && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.onMedia}
              style={StyleSheet.absoluteFill}
            />
          )}
        </MediaFrame>
      ) : null}
      {!isLoading && (
        <Notice
          {...problemStyles[state]}
          title={t(`evidence.mediaProblems.${state}.title`)}
          message={t(`evidence.mediaProblems.${state}.message`)}
          actions={
            state === 'notUploaded'
              ? []
              : [{ label: t('common.retry'), onPress: reloadSource }]
          }
        />
      )}
    </>
  );
}
