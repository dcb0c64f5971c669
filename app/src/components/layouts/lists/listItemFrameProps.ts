import type { ViewProps } from 'react-native';

export interface ListItemFrameProps extends Pick<
  ViewProps,
  'style' | 'children'
> {
  /** Identifies the item among those of all lists. */
  itemId: string;
}
