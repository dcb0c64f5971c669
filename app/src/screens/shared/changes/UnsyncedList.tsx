import type { ReactElement } from 'react';
import { List } from '@/components/layouts';
import { UnsyncedItemRow } from './UnsyncedItemRow';
import type { UnsyncedItem } from './unsyncedItems';

interface UnsyncedListProps {
  items: UnsyncedItem[];
  header?: ReactElement;
  empty?: ReactElement;
}

export function UnsyncedList({
  items,
  ...listProps
}: UnsyncedListProps): ReactElement {
  return (
    <List
      {...listProps}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => <UnsyncedItemRow item={item} />}
    />
  );
}
