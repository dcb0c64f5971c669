import { useDeferredValue, type ReactNode } from 'react';
import { useWindowLayout } from '@/themes';

/** True for a phone screen's first render. A second, interruptible render follows at once. */
function useIsDeferring(): boolean {
  const { isWide } = useWindowLayout();
  return useDeferredValue(false, !isWide);
}

/** Content that starts out of view on a phone. It mounts just after the screen has opened. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsDeferring() ? null : children;
}

/** As BelowFold, for the `items` after the first `visibleCount`. */
export function useItemsAboveFoldFirst<Item>(
  items: Item[],
  visibleCount: number,
): Item[] {
  return useIsDeferring() ? items.slice(0, visibleCount) : items;
}
