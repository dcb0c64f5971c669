import type { ReactNode } from 'react';

export interface DrawerPanelProps {
  width: number;
  children: ReactNode;
}
