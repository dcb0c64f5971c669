import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

const INITIAL_OFFSET = 32;

/** A view that slides up into position when it mounts. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  const { durationMs } = useTheme().motion;
  const [translateY] = useState(
    () => new Animated.Value(durationMs > 0 ? INITIAL_OFFSET : 0),
  );

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY, durationMs]);

  return (
    <Animated.View
      {...viewProps}
      style={[style, { transform: [{ translateY }] }]}
    />
  );
}
