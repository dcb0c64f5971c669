import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { PaneContext } from './PaneContext';
import { metrics } from './tokens/metrics';

const LIMITED_SPACE_MAX_WIDTH = 260;
const TWO_COLUMN_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 768;
const THREE_COLUMN_MIN_WIDTH = 1024;
const LIST_PANE_MIN_WIDTH = 320;
const DETAIL_PANE_MIN_WIDTH = 400;
/** Excludes phones in landscape. */
const TWO_PANE_MIN_HEIGHT = 500;
/** The share of a column that grows with the text size. Padding, icons and pictures keep their width. */
const COLUMN_TEXT_SHARE = 0.5;

interface WindowLayout {
  /** True where the drawer becomes a rail and dialogs are centered. */
  hasRail: boolean;
  /** True where a ListDetail fits both panes beside the rail, at the current text size. */
  hasTwoPanes: boolean;
  listPaneWidth: number;
  /** Width of the enclosing pane, or else of the window without the rail. */
  pageWidth: number;
  /** True where the enclosing pane, or else the window, fits two columns of content at the current text size. */
  isWide: boolean;
  /** True where large text leaves few words to a line, so decoration is omitted. */
  isSpaceLimited: boolean;
  /** Number of columns in a card grid of the enclosing pane, or else of the window, at the current text size. */
  columnCount: 1 | 2 | 3;
}

function getColumnCount(width: number): WindowLayout['columnCount'] {
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const pane = useContext(PaneContext);
  const textScale = Math.max(1, fontScale);
  const hasRail = width >= WIDE_MIN_WIDTH;
  const railWidth = hasRail ? metrics.sizes.rail : 0;
  const pageWidth = pane?.width ?? width - railWidth;
  const columnScale = 1 + (textScale - 1) * COLUMN_TEXT_SHARE;
  const unscaledWidth = (pageWidth + railWidth) / columnScale;
  return {
    hasRail,
    hasTwoPanes:
      hasRail &&
      height >= TWO_PANE_MIN_HEIGHT &&
      width - railWidth >=
        (LIST_PANE_MIN_WIDTH + DETAIL_PANE_MIN_WIDTH) * textScale,
    listPaneWidth: LIST_PANE_MIN_WIDTH * textScale,
    pageWidth,
    isWide: unscaledWidth >= WIDE_MIN_WIDTH,
    isSpaceLimited: pageWidth / textScale < LIMITED_SPACE_MAX_WIDTH,
    columnCount: getColumnCount(unscaledWidth),
  };
}
