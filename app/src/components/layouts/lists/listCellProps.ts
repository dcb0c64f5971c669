import type { ReactNode, RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

/** What FlashList passes to its `CellRendererComponent`. */
export interface ListCellProps {
  index: number;
  style: ViewStyle & { minHeight?: number };
  onLayout: (event: {
    nativeEvent: { layout: { width: number; height: number } };
  }) => void;
  children: ReactNode;
  ref: RefObject<View | null>;
}
