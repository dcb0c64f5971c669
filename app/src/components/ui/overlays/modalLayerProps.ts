import type { ReactNode } from 'react';

export interface ModalLayerProps {
  /** The dialog's accessible name in a browser. */
  label: string;
  /** The `id` of its accessible description in a browser. */
  descriptionId?: string;
  /** Called for Android's back button and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}
