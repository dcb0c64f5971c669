import { useMemo, useState, type ReactElement } from 'react';
import { Animated, Pressable } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { TouchableProps } from './touchableProps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Base of every control. Press feedback runs natively, with no re-render. */
export function Touchable({
  role = 'button',
  onPress,
  isTabStop: _isTabStop,
  isCurrent,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { motion } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const feedbackStyle = useMemo(() => {
    const interpolateTo = (pressedValue: number) =>
      progress.interpolate({
        inputRange: [0, 1],
        outputRange: [1, pressedValue],
      });
    return {
      opacity: interpolateTo(motion.pressOpacity),
      transform: [{ scale: interpolateTo(motion.pressScale) }],
    };
  }, [progress, motion]);

  function animateTo(toValue: number): void {
    Animated.timing(progress, {
      toValue,
      duration: motion.durationMs,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      // React Native has no `aria-current`.
      aria-selected={isCurrent}
      {...pressableProps}
      role={role}
      onPress={() => onPress?.()}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, feedbackStyle]}
    />
  );
}
