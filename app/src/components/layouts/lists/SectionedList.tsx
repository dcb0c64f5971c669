import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { List } from './List';

interface ListSection<Item> {
  key: string;
  heading: ReactElement;
  items: Item[];
}

type Cell<Item> =
  | { type: 'heading'; key: string; heading: ReactElement }
  | { type: 'item'; key: string; item: Item };

interface SectionedListProps<Item> {
  /** A section without items is left out. */
  sections: ListSection<Item>[];
  renderItem(item: Item): ReactElement;
  keyExtractor(item: Item): string;
  columnCount?: number;
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

const HeadingCell = styled.View<{ $isFirst: boolean }>`
  padding-top: ${({ theme, $isFirst }) => ($isFirst ? theme.space.xs : theme.space.lg)}px;
`;

/** A List whose items are grouped under full-width headings. */
export function SectionedList<Item>({
  sections,
  renderItem,
  keyExtractor,
  columnCount = 1,
  ...listProps
}: SectionedListProps<Item>): ReactElement {
  const cells = sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ key, heading, items }): Cell<Item>[] => [
      { type: 'heading', key, heading },
      ...items.map((item): Cell<Item> => ({
        type: 'item',
        key: keyExtractor(item),
        item,
      })),
    ]);
  return (
    <List
      {...listProps}
      layout="grid"
      columnCount={columnCount}
      gap="sm"
      data={cells}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      overrideItemLayout={(layout, cell) => {
        layout.span = cell.type === 'heading' ? columnCount : 1;
      }}
      renderItem={({ item: cell, index }) =>
        cell.type === 'heading' ? (
          <HeadingCell $isFirst={index === 0}>{cell.heading}</HeadingCell>
        ) : (
          renderItem(cell.item)
        )
      }
    />
  );
}
