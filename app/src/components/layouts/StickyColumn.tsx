import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';
import type { StickyColumnProps } from './stickyColumnProps';

/** Keeps its content in view while a taller column beside it scrolls. */
export function StickyColumn({
  scrollRef,
  style,
  children,
}: StickyColumnProps): ReactElement {
  const scrollOffset = useScrollOffset(scrollRef);
  const [columnHeight, setColumnHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const maxOffset = Math.max(0, columnHeight - contentHeight);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.min(Math.max(0, scrollOffset.value), maxOffset) },
    ],
  }));
  return (
    <View
      style={style}
      onLayout={event => setColumnHeight(event.nativeEvent.layout.height)}>
      <Animated.View
        style={contentStyle}
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
        {children}
      </Animated.View>
    </View>
  );
}
