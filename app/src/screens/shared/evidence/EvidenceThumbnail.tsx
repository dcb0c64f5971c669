import type { Evidence } from '@noticebook/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon } from '@/components/ui';
import { useThumbnailUri } from '@/hooks/evidence/media';
import type { Tone } from '@/themes';
import { evidenceKindStyles } from './evidenceKindStyles';

const SIZE_STYLES = {
  tiny: 'width: 44px; height: 44px;',
  small: 'width: 64px; height: 64px;',
  large: 'aspect-ratio: 1.333;',
};

type ThumbnailSize = keyof typeof SIZE_STYLES;

const Frame = styled.View<{ $tone: Tone; $size: ThumbnailSize }>`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
  ${({ $size }) => SIZE_STYLES[$size]}
`;

/** The evidence's picture, or the icon of its kind. Decorative: the text beside it names the evidence. */
export function EvidenceThumbnail({
  evidence,
  size = 'small',
}: {
  evidence: Evidence;
  /** `large` takes the parent's width. */
  size?: ThumbnailSize;
}): ReactElement {
  const uri = useThumbnailUri(evidence);
  const { icon, tone } = evidenceKindStyles[evidence.kind];
  return (
    <Frame $tone={tone} $size={size} aria-hidden>
      <Icon name={icon} tone={tone} size={size === 'large' ? 40 : 28} />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={evidence.id}
          // The file is local, and iOS would keep every decoded thumbnail until memory runs low.
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Frame>
  );
}
