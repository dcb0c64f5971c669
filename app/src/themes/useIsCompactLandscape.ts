import { useWindowDimensions } from 'react-native';

const STACKED_LAYOUT_MIN_HEIGHT = 520;

/** True on a phone in landscape, which has little height for controls below the content. */
export function useIsCompactLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < STACKED_LAYOUT_MIN_HEIGHT;
}
