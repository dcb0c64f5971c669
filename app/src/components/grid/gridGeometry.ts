import clamp from 'lodash/clamp';
import range from 'lodash/range';
import union from 'lodash/union';

/** Index 0 is the pinned header of that axis. */
export interface GridPosition {
  rowIndex: number;
  columnIndex: number;
}

/** Lengths in points: heights for rows, widths for columns. */
export interface AxisMetrics {
  headerLength: number;
  cellLength: number;
}

export interface GridMetrics {
  rows: AxisMetrics;
  columns: AxisMetrics;
}

/** The counts include the headers. */
export interface GridShape {
  rowCount: number;
  columnCount: number;
}

/** With the count as `index`, this is the length of the whole axis. */
export function getCellOffset(
  { headerLength, cellLength }: AxisMetrics,
  index: number,
): number {
  return index === 0 ? 0 : headerLength + (index - 1) * cellLength;
}

export function getCellLength(axis: AxisMetrics, index: number): number {
  return index === 0 ? axis.headerLength : axis.cellLength;
}

export function getFirstVisibleIndex(
  { cellLength }: AxisMetrics,
  scrollOffset: number,
): number {
  return Math.floor(Math.max(0, scrollOffset) / cellLength) + 1;
}

/** The number of whole cells that fit beside the header. */
export function countCellsPerPage(
  { headerLength, cellLength }: AxisMetrics,
  viewportLength: number,
): number {
  return Math.max(1, Math.floor((viewportLength - headerLength) / cellLength));
}

interface AxisWindow {
  count: number;
  firstVisibleIndex: number;
  cellsPerPage: number;
  overscanCount: number;
  activeIndex: number;
}

/** In ascending order. The header and the active index are always mounted, so that focus survives scrolling. */
export function listMountedIndexes({
  count,
  firstVisibleIndex,
  cellsPerPage,
  overscanCount,
  activeIndex,
}: AxisWindow): number[] {
  // A partly visible cell can show at each end of the page.
  const visibleCount = cellsPerPage + 2;
  const startIndex = Math.min(firstVisibleIndex, count - visibleCount);
  const indexes = range(
    startIndex - overscanCount,
    startIndex + visibleCount + overscanCount,
  );
  return union([0, activeIndex], indexes)
    .filter(index => index >= 0 && index < count)
    .sort((first, second) => first - second);
}

/** The scroll offset nearest to `scrollOffset` at which the cell at `index` shows in full, clear of the header. */
export function getRevealOffset(
  axis: AxisMetrics,
  index: number,
  scrollOffset: number,
  viewportLength: number,
): number {
  if (index === 0) return scrollOffset;
  const minOffset = getCellOffset(axis, index + 1) - viewportLength;
  const maxOffset = getCellOffset(axis, index) - axis.headerLength;
  return Math.min(Math.max(scrollOffset, minOffset), maxOffset);
}

/** Where a navigation key of the ARIA grid pattern leads. Undefined for any other `key`. */
export function getKeyTarget(
  key: string,
  position: GridPosition,
  { rowCount, columnCount }: GridShape,
  rowsPerPage: number,
): GridPosition | undefined {
  const { rowIndex, columnIndex } = position;
  const changes: Partial<Record<string, Partial<GridPosition>>> = {
    ArrowUp: { rowIndex: rowIndex - 1 },
    ArrowDown: { rowIndex: rowIndex + 1 },
    ArrowLeft: { columnIndex: columnIndex - 1 },
    ArrowRight: { columnIndex: columnIndex + 1 },
    PageUp: { rowIndex: Math.max(1, rowIndex - rowsPerPage) },
    PageDown: { rowIndex: rowIndex + rowsPerPage },
    Home: { columnIndex: 1 },
    End: { columnIndex: columnCount },
  };
  if (!changes[key]) return undefined;
  const target = { ...position, ...changes[key] };
  return {
    rowIndex: clamp(target.rowIndex, 0, rowCount - 1),
    columnIndex: clamp(target.columnIndex, 0, columnCount - 1),
  };
}
