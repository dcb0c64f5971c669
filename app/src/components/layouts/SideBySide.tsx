import type { ReactElement, ReactNode } from 'react';
import { useWindowLayout } from '@/themes';
import { Column } from './Flex';
import { StickyColumn } from './StickyColumn';
import type { StickyColumnProps } from './stickyColumnProps';

/** The flex of the main column. `narrowAside` leaves it room for a matrix of four levels. */
const MAIN_FLEX = { equal: 1, narrowAside: 1.5 };

interface SideBySideProps {
  aside: ReactNode;
  /** Defaults to true on a wide window. */
  isSideBySide?: boolean;
  ratio?: keyof typeof MAIN_FLEX;
  /** With the Screen's `scrollRef`, `aside` stays in view beside `children`. */
  scrollRef?: StickyColumnProps['scrollRef'];
  children: ReactNode;
}

/**
 * Puts `aside` beside or above `children` on a scrolling Screen.
 * Both layouts share one tree, so rotating the phone keeps input and playback.
 */
export function SideBySide({
  aside,
  isSideBySide,
  ratio = 'equal',
  scrollRef,
  children,
}: SideBySideProps): ReactElement {
  const { isWide } = useWindowLayout();
  const isRow = isSideBySide ?? isWide;
  return (
    <Column
      gap={isRow ? 'xxl' : 'lg'}
      style={isRow && { flexDirection: 'row' }}>
      <StickyColumn
        scrollRef={isRow ? scrollRef : undefined}
        style={isRow && { flex: 1 }}>
        <Column gap="xl">{aside}</Column>
      </StickyColumn>
      <Column gap="xl" style={isRow && { flex: MAIN_FLEX[ratio] }}>
        {children}
      </Column>
    </Column>
  );
}
