import { useEffect, type ReactNode } from 'react';
import { focusHeading } from '@/components/ui/accessibility/focus';
import { useStackNavigation } from '@/hooks/navigation';
import type { FocusRestorerProps } from './focusRestorerProps';

/** Moves the screen reader to the heading of a screen that becomes active, and again after its transition. */
export function FocusRestorer({
  isActive,
  headingRef,
  children,
}: FocusRestorerProps): ReactNode {
  const navigation = useStackNavigation();
  useEffect(() => {
    if (!isActive) return;
    function restoreFocus(): void {
      if (headingRef.current) focusHeading(headingRef.current);
    }
    restoreFocus();
    return navigation.addListener('transitionEnd', restoreFocus);
  }, [isActive, headingRef, navigation]);
  return children;
}
