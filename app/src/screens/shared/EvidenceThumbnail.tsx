import type { Evidence } from '@noticebook/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon } from '@/components/ui';
import { useThumbnailUri } from '@/hooks/media';
import type { Tone } from '@/themes';
import { evidenceKindStyles } from './evidenceKindStyles';

const Frame = styled.View<{ $tone: Tone }>`
  align-items: center;
  justify-content: center;
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

/** The evidence's picture, or the icon of its kind. Decorative: the text beside it names the evidence. */
export function EvidenceThumbnail({
  evidence,
}: {
  evidence: Evidence;
}): ReactElement {
  const uri = useThumbnailUri(evidence);
  const { icon, tone } = evidenceKindStyles[evidence.kind];
  return (
    <Frame $tone={tone} aria-hidden>
      <Icon name={icon} tone={tone} size={28} />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={evidence.id}
          cachePolicy="memory"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Frame>
  );
}
