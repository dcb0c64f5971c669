import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import {
  Column,
  StickyColumn,
  type StickyColumnProps,
} from '@/components/layouts';

const Container = styled.View<{ $isSideBySide: boolean }>`
  flex-direction: ${({ $isSideBySide }) => ($isSideBySide ? 'row' : 'column')};
  gap: ${({ theme }) => theme.space.xxl}px;
`;

interface MatrixColumnsProps {
  isSideBySide: boolean;
  aside: ReactNode;
  /** With the Screen's `scrollRef`, `aside` stays in view beside `children`. */
  scrollRef?: StickyColumnProps['scrollRef'];
  children: ReactNode;
}

/** Puts `aside` beside or above `children`, whose column is wide enough for a table of four levels. */
export function MatrixColumns({
  isSideBySide,
  aside,
  scrollRef,
  children,
}: MatrixColumnsProps): ReactElement {
  return (
    <Container $isSideBySide={isSideBySide}>
      <StickyColumn
        scrollRef={isSideBySide ? scrollRef : undefined}
        style={isSideBySide && { flex: 2 }}>
        <Column gap="xxl">{aside}</Column>
      </StickyColumn>
      <Column gap="xl" style={isSideBySide && { flex: 3 }}>
        {children}
      </Column>
    </Container>
  );
}
