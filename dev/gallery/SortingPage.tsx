import { useState, type ReactElement } from 'react';
import {
  DragHandle,
  Screen,
  SortableList,
  type ScreenProps,
} from '@/components/layouts';
import { ListRow } from '@/components/ui';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function SortingPage(screenProps: ScreenProps): ReactElement {
  const [modules, setModules] = useState(
    ['Plants', 'Rocks', 'Light'].map(id => ({ id })),
  );
  return (
    <GestureHandlerRootView>
      <Screen {...screenProps} scroll={false}>
        <SortableList
          data={modules}
          onReorder={setModules}
          renderItem={({ item }) => (
            <ListRow
              title={item.id}
              actions={<DragHandle label={`Drag to reorder ${item.id}`} />}
            />
          )}
        />
      </Screen>
    </GestureHandlerRootView>
  );
}
