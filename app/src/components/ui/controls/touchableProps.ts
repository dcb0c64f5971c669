import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut' | 'tabIndex'
> {
  onPress?: () => void;
  /** False for a tab or radio that only the arrow keys reach in a browser. Each group has one tab stop. */
  isTabStop?: boolean;
  /** The control opens what is already shown. */
  isCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}
