import clamp from 'lodash/clamp';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { GridMetrics } from '@/components/grid';
import { useWindowLayout } from '@/themes';

export const MAX_FONT_SCALE = 2;
const MAX_NAME_COLUMN_SHARE = 0.45;

const LENGTHS = {
  narrow: { headerHeight: 84, rowHeight: 52, nameWidth: 132, columnWidth: 96 },
  wide: { headerHeight: 84, rowHeight: 48, nameWidth: 232, columnWidth: 124 },
};

/** Cells have fixed sizes, which grow with the system's text size. */
export function useGridMetrics(): GridMetrics {
  const { width, fontScale } = useWindowDimensions();
  const { isWide } = useWindowLayout();
  return useMemo(() => {
    const lengths = isWide ? LENGTHS.wide : LENGTHS.narrow;
    const scaleLength = (length: number): number =>
      Math.round(length * clamp(fontScale, 1, MAX_FONT_SCALE));
    return {
      rows: {
        headerLength: scaleLength(lengths.headerHeight),
        cellLength: scaleLength(lengths.rowHeight),
      },
      columns: {
        headerLength: Math.min(
          scaleLength(lengths.nameWidth),
          Math.round(width * MAX_NAME_COLUMN_SHARE),
        ),
        cellLength: scaleLength(lengths.columnWidth),
      },
    };
  }, [width, fontScale, isWide]);
}
