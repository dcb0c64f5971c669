import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListItemFrameProps } from './listItemFrameProps';

/** Wraps the content of a List's cell. */
export function ListItemFrame({
  style,
  children,
}: ListItemFrameProps): ReactElement {
  return <View style={style}>{children}</View>;
}
