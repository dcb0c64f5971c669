import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useWindowLayout } from '@/themes';

/** Lengths are in points, at the default text size. */
const COLUMN_WIDTHS = { narrow: 27, wide: 48 };
/** The share of a row that the weeks may take. The rest is for the name and the capture button. */
const WEEKS_WIDTH_RATIO = 0.5;
const MIN_WEEK_COUNT = 2;
const MAX_WEEK_COUNT = 10;

interface HeatMapLayout {
  weekCount: number;
  columnWidth: number;
}

/** As many weeks as fit the window at the current text size. */
export function useHeatMapLayout(): HeatMapLayout {
  const { sizes } = useTheme();
  const { isWide, isSpaceLimited, pageWidth } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const weeksWidth =
    Math.min(pageWidth - 2 * sizes.pageMargin, sizes.contentWidth) *
    WEEKS_WIDTH_RATIO;
  const columnWidth = COLUMN_WIDTHS[isWide ? 'wide' : 'narrow'] * fontScale;
  return {
    columnWidth,
    weekCount: clamp(
      Math.floor(weeksWidth / columnWidth) - (isSpaceLimited ? 1 : 0),
      MIN_WEEK_COUNT,
      MAX_WEEK_COUNT,
    ),
  };
}
