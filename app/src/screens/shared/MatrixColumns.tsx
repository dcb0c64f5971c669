import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Column } from '@/components/layouts';

const Container = styled.View<{ $isSideBySide: boolean }>`
  flex-direction: ${({ $isSideBySide }) => ($isSideBySide ? 'row' : 'column')};
  gap: ${({ theme }) => theme.space.xxl}px;
`;

interface MatrixColumnsProps {
  isSideBySide: boolean;
  aside: ReactNode;
  children: ReactNode;
}

/** Puts `aside` beside or above `children`, whose column is wide enough for a table of four levels. */
export function MatrixColumns({
  isSideBySide,
  aside,
  children,
}: MatrixColumnsProps): ReactElement {
  return (
    <Container $isSideBySide={isSideBySide}>
      <Column gap="xxl" style={isSideBySide && { flex: 2 }}>
        {aside}
      </Column>
      <Column gap="xl" style={isSideBySide && { flex: 3 }}>
        {children}
      </Column>
    </Container>
  );
}
