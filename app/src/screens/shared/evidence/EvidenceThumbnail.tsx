import type { Evidence } from '@noticebook/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon } from '@/components/ui';
import { useThumbnailUri } from '@/hooks/media';
import type { Tone } from '@/themes';
import { evidenceKindStyles } from './evidenceKindStyles';

const Frame = styled.View<{ $tone: Tone; $isLarge: boolean }>`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
  ${({ $isLarge }) => ($isLarge ? 'aspect-ratio: 1.333;' : 'width: 64px; height: 64px;')}
`;

/** The evidence's picture, or the icon of its kind. Decorative: the text beside it names the evidence. */
export function EvidenceThumbnail({
  evidence,
  size = 'small',
}: {
  evidence: Evidence;
  /** `large` takes the parent's width. */
  size?: 'small' | 'large';
}): ReactElement {
  const uri = useThumbnailUri(evidence);
  const { icon, tone } = evidenceKindStyles[evidence.kind];
  return (
    <Frame $tone={tone} $isLarge={size === 'large'} aria-hidden>
      <Icon name={icon} tone={tone} size={size === 'large' ? 40 : 28} />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={evidence.id}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Frame>
  );
}
