import type { ReactElement } from 'react';
import { Column, List } from '@/components/layouts';
import { UnsyncedItemRow } from './UnsyncedItemRow';
import type { UnsyncedItem } from './unsyncedItems';

interface UnsyncedListProps {
  items: UnsyncedItem[];
  header?: ReactElement;
  empty?: ReactElement;
}

export function UnsyncedList({
  items,
  header,
  ...listProps
}: UnsyncedListProps): ReactElement {
  return (
    <List
      {...listProps}
      // Most rows have no control, so the header takes focus for keyboard scrolling.
      header={header && <Column tabIndex={0}>{header}</Column>}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => <UnsyncedItemRow item={item} />}
    />
  );
}
