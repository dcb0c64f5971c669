import { useDrawerProgress } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import type { DrawerPanelProps } from './drawerPanelProps';

/** The drawer's surface. The library always slides it in from the right, so with reduced motion this cancels the slide and fades. */
export function DrawerPanel({
  width,
  children,
}: DrawerPanelProps): ReactElement {
  const { colors, motion } = useTheme();
  const { isReduced } = motion;
  const progress = useDrawerProgress();
  const motionStyle = useAnimatedStyle(() => {
    const opacity = isReduced ? progress.value : 1;
    return { opacity, transform: [{ translateX: (opacity - 1) * width }] };
  });
  return (
    <Animated.View
      style={[{ flex: 1, backgroundColor: colors.card }, motionStyle]}>
      {children}
    </Animated.View>
  );
}
