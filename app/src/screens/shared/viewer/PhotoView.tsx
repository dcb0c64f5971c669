import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Icon, Touchable } from '@/components/ui';
import { useThumbnailUri } from '@/hooks/evidence/media';
import { useTranslation } from '@/locales/useTranslation';
import { FullScreenPhoto } from './FullScreenPhoto';
import { MediaFrame } from './MediaFrame';
import type { MediaViewProps } from './mediaViewProps';

const ExpandHint = styled.View`
  position: absolute;
  right: ${({ theme }) => theme.space.sm}px;
  bottom: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.mediaOverlay};
`;

export function PhotoView({
  evidence,
  uri,
  fill,
  onError,
}: MediaViewProps): ReactElement {
  const { t } = useTranslation();
  const { radii } = useTheme();
  const thumbnailUri = useThumbnailUri(evidence);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <>
      {/* The button is outside the frame, which would clip its focus ring. */}
      <Touchable
        aria-label={t('evidence.openPhoto')}
        onPress={() => setIsFullScreen(true)}
        style={[
          { width: '100%', borderRadius: radii.media },
          fill && { flex: 1 },
        ]}>
        <MediaFrame $fill={fill}>
          {/* `placeholder` ignores `cachePolicy`, and its copy on disk would outlive the evidence. */}
          {thumbnailUri && aspectRatio === undefined ? (
            <Image
              source={{ uri: thumbnailUri }}
              contentFit="contain"
              cachePolicy="memory"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : null}
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            accessibilityLabel=""
            onLoad={({ source }) =>
              setAspectRatio(source.width / source.height)
            }
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
          <ExpandHint>
            <Icon name="open-in-full" tone="onMedia" size={18} />
          </ExpandHint>
        </MediaFrame>
      </Touchable>
      {isFullScreen && (
        <FullScreenPhoto
          uri={uri}
          aspectRatio={aspectRatio ?? 1}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </>
  );
}
