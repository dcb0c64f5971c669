import type { ReactElement } from 'react';
import { ListCell } from './ListCell';
import type { ListCellProps } from './listCellProps';

/** Part of the gap between rows. FlashList ignores a change of one point or less. */
export const ROW_SLACK = 2;

/**
 * FlashList stretches a row's shorter cells with `minHeight`, and drops it when their items change.
 * It then lays the row out again only if a height differs, and otherwise leaves the next row
 * overlapping it. So a stretched cell always measures `ROW_SLACK` less than it would unstretched.
 */
export function MultiColumnCell({
  style,
  onLayout,
  ...cellProps
}: ListCellProps): ReactElement {
  const { minHeight = 0 } = style;
  const slack = minHeight > 0 ? ROW_SLACK : 0;
  return (
    <ListCell
      {...cellProps}
      style={{
        ...style,
        minHeight: minHeight - slack,
        paddingBottom: ROW_SLACK - slack,
      }}
      onLayout={({ nativeEvent: { layout } }) =>
        onLayout({
          nativeEvent: { layout: { ...layout, height: layout.height + slack } },
        })
      }
    />
  );
}
