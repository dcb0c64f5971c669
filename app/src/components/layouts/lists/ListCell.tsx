import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListCellProps } from './listCellProps';

/** FlashList's cell container. A phone's screen readers order recycled cells by their position. */
export function ListCell({
  index: _index,
  ...viewProps
}: ListCellProps): ReactElement {
  return <View {...viewProps} />;
}
