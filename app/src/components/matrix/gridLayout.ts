import type { QualityMatrix } from '@noticebook/domain';
import max from 'lodash/max';

export type MatrixAxes = Pick<QualityMatrix, 'criteria' | 'levels'>;

/** Lengths are in points, at the default text size. */
const CHARACTER_WIDTH = 6.8;
const TILE_PADDING = 7;
const MIN_TILE_WIDTH = 48;
const MAX_TILE_LINE_COUNT = 2;
const CRITERION_COLUMN_WIDTH = 116;
const DESCRIPTOR_COLUMN_WIDTH = 112;

export function hasDescriptors({ criteria }: MatrixAxes): boolean {
  return criteria.some(({ descriptors = {} }) =>
    Object.values(descriptors).some(Boolean),
  );
}

/** The estimated width at which every level label fits a tile without breaking a word. */
function estimateTileWidth({ levels }: MatrixAxes): number {
  const lineLengths = levels.flatMap(({ label }) => [
    label.length / MAX_TILE_LINE_COUNT,
    ...label.split(/\s+/).map(word => word.length),
  ]);
  const textWidth = (max(lineLengths) ?? 0) * CHARACTER_WIDTH;
  return Math.max(MIN_TILE_WIDTH, textWidth + TILE_PADDING);
}

export function fitsAsTable(matrix: MatrixAxes, width: number): boolean {
  const columnWidth = hasDescriptors(matrix)
    ? DESCRIPTOR_COLUMN_WIDTH
    : Math.min(estimateTileWidth(matrix), DESCRIPTOR_COLUMN_WIDTH);
  return width >= CRITERION_COLUMN_WIDTH + matrix.levels.length * columnWidth;
}

/** Whether one line of tiles is wide enough for their descriptors. */
export function fitsDescribedTiles(
  { levels }: MatrixAxes,
  width: number,
): boolean {
  return width >= levels.length * DESCRIPTOR_COLUMN_WIDTH;
}

/** The number of tiles per line, balanced so that six levels wrap as 3 + 3 instead of 5 + 1. */
export function getTileColumnCount(matrix: MatrixAxes, width: number): number {
  const levelCount = matrix.levels.length;
  const capacity = Math.max(1, Math.floor(width / estimateTileWidth(matrix)));
  return Math.ceil(levelCount / Math.ceil(levelCount / capacity));
}
