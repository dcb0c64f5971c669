import floor from 'lodash/floor';
import { Children, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useWindowLayout, type SpaceStep } from '@/themes';
import { GridCellContext } from './GridCellContext';

interface CardGridProps {
  /** Defaults to one, two or three, depending on the window width. */
  columnCount?: number;
  gap?: SpaceStep;
  children: ReactNode;
}

const Grid = styled.View<{ $gap: SpaceStep }>`
  flex-direction: row;
  flex-wrap: wrap;
  margin: ${({ theme, $gap }) => -theme.space[$gap] / 2}px;
`;

// The width is rounded down so that rounding errors cannot wrap the last column.
const Cell = styled.View<{ $gap: SpaceStep; $columnCount: number }>`
  width: ${({ $columnCount }) => floor(100 / $columnCount, 2)}%;
  padding: ${({ theme, $gap }) => theme.space[$gap] / 2}px;
`;

/** A non-virtualized grid for a bounded number of cards. */
export function CardGrid({
  columnCount,
  gap = 'xl',
  children,
}: CardGridProps): ReactElement {
  const windowLayout = useWindowLayout();
  return (
    <GridCellContext value>
      <Grid $gap={gap}>
        {Children.map(children, child =>
          child ? (
            <Cell
              $gap={gap}
              $columnCount={columnCount ?? windowLayout.columnCount}>
              {child}
            </Cell>
          ) : null,
        )}
      </Grid>
    </GridCellContext>
  );
}
