import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme } from './tokens/dark';
import { lightTheme } from './tokens/light';
import type { ColorScheme } from './tokens/types';

interface SystemThemeProviderProps {
  /** Overrides the system's color scheme. */
  scheme?: ColorScheme;
  children: ReactNode;
}

function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Provides the tokens for the system's color scheme and motion preference. */
export function SystemThemeProvider({
  scheme,
  children,
}: SystemThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const tokens = (scheme ?? systemScheme) === 'dark' ? darkTheme : lightTheme;
  const theme = useMemo(
    () =>
      isMotionReduced
        ? {
            ...tokens,
            motion: {
              ...tokens.motion,
              isReduced: true,
              pressScale: 1,
              durationMs: 0,
            },
          }
        : tokens,
    [tokens, isMotionReduced],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
