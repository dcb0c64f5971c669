import { useWindowDimensions } from 'react-native';

const STACKED_LAYOUT_MIN_HEIGHT = 520;

/** True on a phone in landscape, where the controls go beside the viewfinder instead of below it. */
export function useIsCompactLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < STACKED_LAYOUT_MIN_HEIGHT;
}
