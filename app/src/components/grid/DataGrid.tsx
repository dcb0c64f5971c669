import {
  memo,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import { styled } from 'styled-components/native';
import { ScreenFocusContext } from '../layouts/ScreenFocusContext';
import { useStableCallback } from '../ui/useStableCallback';
import type { CellPlacement, GridViewportHandle } from './gridElementProps';
import { GridRow, GridViewport } from './GridElements';
import {
  countCellsPerPage,
  getKeyTarget,
  getRevealOffset,
  listMountedIndexes,
  type GridMetrics,
  type GridPosition,
  type GridShape,
} from './gridGeometry';
import { useScrollWindow } from './useScrollWindow';

const OVERSCAN_ROW_COUNT = 2;
const OVERSCAN_COLUMN_COUNT = 1;

interface DataGridProps extends GridShape {
  label: string;
  /** Must keep its identity between renders. */
  metrics: GridMetrics;
  /** The grid opens with this column beside the pinned one. */
  activePosition: GridPosition;
  /** While true, an editor has the focus, and the active cell stays in view as the keyboard opens. */
  isEditing: boolean;
  /** Returns a `GridCell` with these props. */
  renderCell(placement: CellPlacement): ReactNode;
  /** Called for a navigation key. */
  onMove(position: GridPosition): void;
  /** Called for a tap, Enter and Space. */
  onPress(position: GridPosition): void;
  /** Called for any other key. Returns whether it handled the key. */
  onKey(key: string): boolean;
}

const Container = styled.View`
  flex: 1;
`;

/** Scrolling keeps these props, so only the cells that enter the window call `renderCell`. */
const CellSlot = memo(function CellSlot({
  renderCell,
  ...placement
}: CellPlacement & Pick<DataGridProps, 'renderCell'>): ReactNode {
  return renderCell(placement);
});

/** A table that is virtualized in both directions, with its first row and first column pinned. */
export function DataGrid({
  label,
  metrics,
  rowCount,
  columnCount,
  activePosition,
  isEditing,
  renderCell,
  onMove,
  onPress,
  onKey,
}: DataGridProps): ReactElement {
  const { rowIndex: activeRowIndex, columnIndex: activeColumnIndex } =
    activePosition;
  const isScreenFocused = useContext(ScreenFocusContext);
  const viewportRef = useRef<GridViewportHandle>(null);
  const { offsetRef, origin, handleScroll } = useScrollWindow(metrics, {
    x: Math.max(0, activeColumnIndex - 1) * metrics.columns.cellLength,
    y: 0,
  });
  const [measuredSize, setMeasuredSize] = useState<LayoutRectangle>();
  const size = measuredSize ?? Dimensions.get('window');
  const rowsPerPage = countCellsPerPage(metrics.rows, size.height);

  const handlePress = useStableCallback(onPress);

  const revealActiveCell = useEffectEvent(() => {
    const { x, y } = offsetRef.current;
    viewportRef.current?.scrollTo({
      x: getRevealOffset(metrics.columns, activeColumnIndex, x, size.width),
      y: getRevealOffset(metrics.rows, activeRowIndex, y, size.height),
    });
  });
  const isMeasured = measuredSize !== undefined;
  const sizeWhileEditing = isEditing && measuredSize;
  useLayoutEffect(() => {
    revealActiveCell();
  }, [activeRowIndex, activeColumnIndex, isMeasured, sizeWhileEditing]);

  useLayoutEffect(() => {
    if (isScreenFocused && !isEditing) viewportRef.current?.focusActiveCell?.();
  }, [activeRowIndex, activeColumnIndex, isEditing, isScreenFocused]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a covered screen measures zero.
    if (layout.width > 0) setMeasuredSize(layout);
  }

  function handleKey(key: string): boolean {
    const target = getKeyTarget(
      key,
      activePosition,
      { rowCount, columnCount },
      rowsPerPage,
    );
    if (target) onMove(target);
    else if (key === 'Enter' || key === ' ') onPress(activePosition);
    else return onKey(key);
    return true;
  }

  const rowIndexes = listMountedIndexes({
    count: rowCount,
    firstVisibleIndex: origin.rowIndex,
    cellsPerPage: rowsPerPage,
    overscanCount: OVERSCAN_ROW_COUNT,
    activeIndex: activeRowIndex,
  });
  const columnIndexes = listMountedIndexes({
    count: columnCount,
    firstVisibleIndex: origin.columnIndex,
    cellsPerPage: countCellsPerPage(metrics.columns, size.width),
    overscanCount: OVERSCAN_COLUMN_COUNT,
    activeIndex: activeColumnIndex,
  });
  const [headerRow, ...bodyRows] = rowIndexes.map(rowIndex => (
    <GridRow key={rowIndex} rowIndex={rowIndex} metrics={metrics}>
      {columnIndexes.map(columnIndex => (
        <CellSlot
          key={columnIndex}
          rowIndex={rowIndex}
          columnIndex={columnIndex}
          metrics={metrics}
          isActive={
            rowIndex === activeRowIndex && columnIndex === activeColumnIndex
          }
          renderCell={renderCell}
          onPress={handlePress}
        />
      ))}
    </GridRow>
  ));

  return (
    <Container onLayout={handleLayout}>
      <GridViewport
        ref={viewportRef}
        label={label}
        metrics={metrics}
        rowCount={rowCount}
        columnCount={columnCount}
        headerRow={headerRow}
        onScroll={handleScroll}
        onKey={handleKey}>
        {bodyRows}
      </GridViewport>
    </Container>
  );
}
