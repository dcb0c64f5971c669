export { DataGrid } from './DataGrid';
export type { CellPlacement } from './gridElementProps';
export { GridCell } from './GridElements';
export type { GridMetrics, GridPosition } from './gridGeometry';
