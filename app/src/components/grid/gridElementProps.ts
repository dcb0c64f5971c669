import type { ReactNode, Ref } from 'react';
import type { GridMetrics, GridPosition, GridShape } from './gridGeometry';

export interface ScrollOffset {
  x: number;
  y: number;
}

export interface GridViewportHandle {
  scrollTo(offset: ScrollOffset): void;
  /** Only a browser has keyboard focus on cells. */
  focusActiveCell?(): void;
}

export interface GridViewportProps extends GridShape {
  label: string;
  metrics: GridMetrics;
  headerRow: ReactNode;
  children: ReactNode;
  /** Must keep its identity between renders. */
  onScroll(offset: Partial<ScrollOffset>): void;
  /** Receives a `KeyboardEvent.key` while a cell has focus. Returns whether it handled the key. */
  onKey(key: string): boolean;
  ref: Ref<GridViewportHandle>;
}

export interface GridRowProps {
  rowIndex: number;
  metrics: GridMetrics;
  children: ReactNode;
}

/** These keep their identity between renders, so a cell component can be memoized. */
export interface CellPlacement extends GridPosition {
  metrics: GridMetrics;
  isActive: boolean;
  onPress(position: GridPosition): void;
}

export interface GridCellProps extends CellPlacement {
  /** The accessible name. A phone's screen reader reads no headers with a cell, so it must name them. */
  label: string;
  backgroundColor?: string;
  children?: ReactNode;
}
