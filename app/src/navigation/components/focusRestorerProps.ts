import type { ReactNode } from 'react';
import type { FocusScope } from '@/components/layouts/FocusScopeContext';

export interface FocusRestorerProps extends Pick<FocusScope, 'headingRef'> {
  /** False while another screen or the drawer covers this screen. */
  isActive: boolean;
  children: ReactNode;
}
