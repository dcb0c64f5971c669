import {
  useImperativeHandle,
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { useTheme } from 'styled-components/native';
import type {
  GridCellProps,
  GridRowProps,
  GridViewportProps,
} from './gridElementProps';
import {
  getCellLength,
  getCellOffset,
  type GridPosition,
} from './gridGeometry';

/** Hundreds of cells mount during a scroll, and shared rules cost them far less than inline styles. */
function CellStyles(): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <style>{`
      .grid-cell {
        position: absolute;
        display: flex;
        flex-direction: column;
        justify-content: center;
        box-sizing: border-box;
        height: 100%;
        contain: strict;
        border-right: 1px solid ${colors.hairline};
        outline-color: ${tones.primary.fill};
        outline-offset: -2px;
        cursor: pointer;
      }
      .grid-cell[aria-colindex='1'] {
        position: sticky;
        z-index: 1;
      }
    `}</style>
  );
}

/** One element scrolls in both directions, and the headers are `position: sticky`. */
export function GridViewport({
  label,
  metrics,
  rowCount,
  columnCount,
  headerRow,
  children,
  onScroll,
  onKey,
  ref,
}: GridViewportProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    scrollTo: ({ x, y }) => elementRef.current?.scrollTo(x, y),
    focusActiveCell: () =>
      elementRef.current
        ?.querySelector<HTMLElement>('[tabindex="0"]')
        ?.focus({ preventScroll: true }),
  }));

  function handleKeyDown(event: KeyboardEvent): void {
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (isShortcut || event.target instanceof HTMLInputElement) return;
    if (onKey(event.key)) event.preventDefault();
  }

  return (
    <div
      ref={elementRef}
      role="grid"
      aria-label={label}
      aria-rowcount={rowCount}
      aria-colcount={columnCount}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto',
        contain: 'strict',
        // Without it, a low-density display repaints every cell in each frame of a scroll.
        willChange: 'scroll-position',
        // A sideways swipe on a trackpad would otherwise navigate back.
        overscrollBehavior: 'none',
        scrollPaddingTop: metrics.rows.headerLength,
        scrollPaddingLeft: metrics.columns.headerLength,
      }}
      onKeyDown={handleKeyDown}
      onScroll={({ currentTarget }) =>
        onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })
      }>
      <CellStyles />
      <div
        role="rowgroup"
        style={{
          position: 'relative',
          minWidth: '100%',
          width: getCellOffset(metrics.columns, columnCount),
          height: getCellOffset(metrics.rows, rowCount),
        }}>
        {headerRow}
        {children}
      </div>
    </div>
  );
}

export function GridRow({
  rowIndex,
  metrics: { rows },
  children,
}: GridRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <div
      role="row"
      aria-rowindex={rowIndex + 1}
      style={{
        position: rowIndex === 0 ? 'sticky' : 'absolute',
        zIndex: rowIndex === 0 ? 2 : undefined,
        display: 'flex',
        boxSizing: 'border-box',
        top: getCellOffset(rows, rowIndex),
        width: '100%',
        height: getCellLength(rows, rowIndex),
        borderBottom: `1px solid ${colors.hairline}`,
        backgroundColor: rowIndex === 0 ? colors.subtle : undefined,
      }}>
      {children}
    </div>
  );
}

function getCellRole({ rowIndex, columnIndex }: GridPosition): string {
  if (rowIndex === 0) return 'columnheader';
  return columnIndex === 0 ? 'rowheader' : 'gridcell';
}

/** Focus follows the active cell, so a refused click must not take it from an editor. */
function preventFocusChange(event: MouseEvent): void {
  if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
}

export function GridCell({
  rowIndex,
  columnIndex,
  metrics: { columns },
  isActive,
  label,
  backgroundColor,
  onPress,
  children,
}: GridCellProps): ReactElement {
  const position = { rowIndex, columnIndex };
  return (
    <div
      role={getCellRole(position)}
      aria-colindex={columnIndex + 1}
      aria-label={label}
      tabIndex={isActive ? 0 : undefined}
      className="grid-cell"
      style={{
        left: getCellOffset(columns, columnIndex),
        width: getCellLength(columns, columnIndex),
        backgroundColor,
      }}
      onMouseDown={preventFocusChange}
      onClick={() => onPress(position)}>
      {children}
    </div>
  );
}
