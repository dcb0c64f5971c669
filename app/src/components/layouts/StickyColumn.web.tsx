import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { StickyColumnProps } from './stickyColumnProps';

/** Keeps its content in view while a taller column beside it scrolls. */
export function StickyColumn({
  scrollRef,
  style,
  children,
}: StickyColumnProps): ReactElement {
  const { space } = useTheme();
  return (
    <View style={style}>
      <div style={scrollRef && { position: 'sticky', top: space.md }}>
        {children}
      </div>
    </View>
  );
}
