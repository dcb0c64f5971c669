import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { List } from './List';

type PaneListProps<Item> = ComponentProps<typeof List<Item>> & {
  /** The index of the item whose detail is open, or -1. */
  currentIndex: number;
};

/** A List for the first pane of a ListDetail. It scrolls the current item into view. */
export function PaneList<Item>({
  currentIndex,
  ...listProps
}: PaneListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || currentIndex < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The first and the last visible item may be cut off.
    if (currentIndex <= startIndex || currentIndex >= endIndex)
      void list.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
  }, [currentIndex, isLoaded]);
  return <List {...listProps} ref={listRef} onLoad={() => setIsLoaded(true)} />;
}
