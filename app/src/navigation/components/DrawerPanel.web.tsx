import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { DrawerPanelProps } from './drawerPanelProps';

/** The drawer's surface. With reduced motion, GlobalStyles turns off its transition. */
export function DrawerPanel({ children }: DrawerPanelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.card }}>{children}</View>
  );
}
