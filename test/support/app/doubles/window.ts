import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };

export function setWindowSize(size: {
  width: number;
  height: number;
  fontScale?: number;
}) {
  const metrics = { scale: 3, fontScale: 1, ...size };
  Dimensions.set({ window: metrics, screen: metrics });
}
