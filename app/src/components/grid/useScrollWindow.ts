import isEqual from 'lodash/isEqual';
import {
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollOffset } from './gridElementProps';
import {
  getFirstVisibleIndex,
  type GridMetrics,
  type GridPosition,
} from './gridGeometry';

interface ScrollWindow {
  offsetRef: RefObject<ScrollOffset>;
  /** The first visible cell. It may lag behind `offsetRef`. */
  origin: GridPosition;
  /** Keeps its identity while `metrics` does. */
  handleScroll: (change: Partial<ScrollOffset>) => void;
}

function getOrigin(metrics: GridMetrics, { x, y }: ScrollOffset): GridPosition {
  return {
    rowIndex: getFirstVisibleIndex(metrics.rows, y),
    columnIndex: getFirstVisibleIndex(metrics.columns, x),
  };
}

/** Follows a grid's scroll offset in transitions, which render the new cells in slices between frames. */
export function useScrollWindow(
  metrics: GridMetrics,
  initialOffset: ScrollOffset,
): ScrollWindow {
  const offsetRef = useRef(initialOffset);
  const [origin, setOrigin] = useState(() => getOrigin(metrics, initialOffset));
  /** Undefined during a transition. Another update would restart it, so on a slow device none would finish. */
  const renderedOriginRef = useRef<GridPosition | undefined>(origin);

  const handleScroll = useCallback(
    (change: Partial<ScrollOffset>) => {
      offsetRef.current = { ...offsetRef.current, ...change };
      const nextOrigin = getOrigin(metrics, offsetRef.current);
      if (
        !renderedOriginRef.current ||
        isEqual(nextOrigin, renderedOriginRef.current)
      )
        return;
      renderedOriginRef.current = undefined;
      startTransition(() => setOrigin(nextOrigin));
    },
    [metrics],
  );

  useEffect(() => {
    renderedOriginRef.current = origin;
    handleScroll(offsetRef.current);
  }, [origin, handleScroll]);

  return { offsetRef, origin, handleScroll };
}
