import sortBy from 'lodash/sortBy';
import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ListCellProps } from './listCellProps';

function isBefore(first: Element, second: Element): boolean {
  return (
    first.compareDocumentPosition(second) === Node.DOCUMENT_POSITION_FOLLOWING
  );
}

/** Moving an element takes the focus from it, so cells are arranged around the focused one, or else the middle one. */
function sortCells(container: Element): void {
  const cells = sortBy(Array.from(container.children), cell =>
    Number(cell.getAttribute('data-index')),
  );
  const pivot =
    cells.find(cell => cell.contains(document.activeElement)) ??
    cells[Math.floor(cells.length / 2)];
  if (!pivot) return;
  const pivotIndex = cells.indexOf(pivot);
  let previous = pivot;
  for (const cell of cells.slice(pivotIndex + 1)) {
    if (!isBefore(previous, cell)) previous.after(cell);
    previous = cell;
  }
  let next = pivot;
  for (const cell of cells.slice(0, pivotIndex).reverse()) {
    if (!isBefore(cell, next)) next.before(cell);
    next = cell;
  }
}

/** FlashList's cell container. */
export function ListCell({
  index,
  onLayout,
  ref,
  ...viewProps
}: ListCellProps): ReactElement {
  // FlashList only repositions a recycled cell, while Tab and screen readers follow the DOM order.
  useLayoutEffect(() => {
    const cell = ref.current;
    if (cell instanceof Element && cell.parentElement)
      sortCells(cell.parentElement);
  }, [index, ref]);

  // View's `onLayout` measures each cell's position after a timeout, by when FlashList may have removed its row.
  const reportSize = useEffectEvent(({ clientWidth, clientHeight }: Element) =>
    onLayout({
      nativeEvent: { layout: { width: clientWidth, height: clientHeight } },
    }),
  );
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!(cell instanceof Element)) return;
    const observer = new ResizeObserver(() => reportSize(cell));
    observer.observe(cell);
    return () => observer.disconnect();
  }, [ref]);

  const domProps = { dataSet: { index } };
  return <View {...viewProps} {...domProps} ref={ref} />;
}
