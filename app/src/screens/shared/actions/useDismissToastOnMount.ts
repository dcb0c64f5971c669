import { useEffect } from 'react';
import { useDismissToast } from '@/components/ui';

/** For a screen on which the previous save's Undo would seem to apply to the current capture. */
export function useDismissToastOnMount(): void {
  const dismissToast = useDismissToast();
  useEffect(() => dismissToast(), [dismissToast]);
}
