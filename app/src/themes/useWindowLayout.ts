import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 768;
const THREE_COLUMN_MIN_WIDTH = 1024;

interface WindowLayout {
  /** True where the drawer becomes a rail and dialogs are centered. */
  isWide: boolean;
  /** Number of columns in a card grid. */
  columnCount: 1 | 2 | 3;
}

function getColumnCount(width: number): WindowLayout['columnCount'] {
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

export function useWindowLayout(): WindowLayout {
  const { width } = useWindowDimensions();
  return {
    isWide: width >= WIDE_MIN_WIDTH,
    columnCount: getColumnCount(width),
  };
}
