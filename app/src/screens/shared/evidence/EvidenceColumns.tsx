import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Column } from '@/components/layouts';
import { useWindowLayout } from '@/themes';

const Container = styled.View<{ $isWide: boolean }>`
  flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
  gap: ${({ theme, $isWide }) => ($isWide ? theme.space.xxxl : theme.space.lg)}px;
`;

interface EvidenceColumnsProps {
  evidence: ReactNode;
  children: ReactNode;
}

/**
 * Puts `evidence` beside `children` on a wide window, and above them otherwise.
 * Both layouts share one tree, so rotating the phone does not restart playback.
 */
export function EvidenceColumns({
  evidence,
  children,
}: EvidenceColumnsProps): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <Container $isWide={isWide}>
      <Column grow={isWide}>{evidence}</Column>
      <Column grow={isWide} gap="xl">
        {children}
      </Column>
    </Container>
  );
}
