import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import range from 'lodash/range';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { selectAnchor, type ScrollAnchor } from './scrollAnchors';

/** For this long after a scroll event the list counts as moving. A correction would end its momentum. */
const SCROLL_IDLE_MS = 100;

interface AnchoringState<Item> {
  offset: number;
  scrolledAt: number;
  /** The items that were visible when scrolling last stopped. */
  anchors: ScrollAnchor[];
  /** The one of them that is kept in place, from a change of `data` or `numColumns` until the next scroll. */
  heldAnchor?: ScrollAnchor;
  data: readonly Item[];
  numColumns: number;
  resetKey: unknown;
}

interface AnchoringOptions<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  numColumns: number;
  /** A new value scrolls to the top. */
  resetKey: unknown;
}

function getItemOffset<Item>(list: FlashListRef<Item>, index: number): number {
  return list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
}

/**
 * Keeps the visible items in place when items above them come or go, unless the first row shows.
 * FlashList's `maintainVisibleContentPosition` also anchors at the top, where it hides new items.
 */
export function useScrollAnchoring<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  { data, keyExtractor, numColumns, resetKey }: AnchoringOptions<Item>,
): Pick<FlashListProps<Item>, 'onScroll' | 'onCommitLayoutEffect'> {
  const stateRef = useRef<AnchoringState<Item>>({
    offset: 0,
    scrolledAt: 0,
    anchors: [],
    data,
    numColumns,
    resetKey,
  });

  useLayoutEffect(() => {
    const state = stateRef.current;
    if (state.resetKey === resetKey) return;
    stateRef.current = {
      ...state,
      resetKey,
      offset: 0,
      anchors: [],
      heldAnchor: undefined,
    };
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey]);

  function readAnchors(
    list: FlashListRef<Item>,
    offset: number,
  ): ScrollAnchor[] {
    if (offset <= 0 || data.length === 0) return [];
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (startIndex <= 0) return [];
    return range(startIndex, endIndex + 1).flatMap(index => {
      const item = data[index];
      if (item === undefined) return [];
      const distance = getItemOffset(list, index) - offset;
      return { key: keyExtractor(item, index), index, distance };
    });
  }

  return {
    onScroll({ nativeEvent }) {
      const list = listRef.current;
      const state = stateRef.current;
      const offset = nativeEvent.contentOffset.y;
      // A correction causes an event too, with the offset that is already known.
      if (!list || Math.abs(offset - state.offset) < 1) return;
      state.offset = offset;
      state.scrolledAt = Date.now();
      state.anchors = readAnchors(list, offset);
      state.heldAnchor = undefined;
    },

    onCommitLayoutEffect() {
      const list = listRef.current;
      const state = stateRef.current;
      if (!list) return;
      const isIdle = Date.now() - state.scrolledAt > SCROLL_IDLE_MS;
      const hasChanged = data !== state.data || numColumns !== state.numColumns;
      if (hasChanged && isIdle && state.anchors.length > 0)
        state.heldAnchor = selectAnchor(state.anchors, data.map(keyExtractor));
      state.data = data;
      state.numColumns = numColumns;
      if (!state.heldAnchor) {
        // Measured heights have replaced the estimates since the scroll event.
        state.anchors = readAnchors(list, state.offset);
        return;
      }
      const { index, distance } = state.heldAnchor;
      const offset = Math.max(0, getItemOffset(list, index) - distance);
      if (Math.abs(offset - state.offset) < 1) return;
      state.offset = offset;
      list.scrollToOffset({ offset, animated: false });
    },
  };
}
