// Dragging needs the UI runtime and real layout, so the browser tests cover the library itself.
import { View } from 'react-native';

export function SortableGrid({ data, renderItem }) {
  return data.map((item, index) => (
    <View key={item.id}>{renderItem({ item, index })}</View>
  ));
}

export default { Grid: SortableGrid, Handle: View };
