import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

export interface StickyColumnProps {
  /** The `scrollRef` of the Screen. Without it, the content scrolls with the page. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef> | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
