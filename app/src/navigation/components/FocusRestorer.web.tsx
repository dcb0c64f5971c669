import { useEffect, useRef, type FocusEvent, type ReactElement } from 'react';
import { focusHeading } from '@/components/ui/accessibility/focus';
import { isFocusOnScreen } from '@/components/ui/accessibility/focus.web';
import type { FocusRestorerProps } from './focusRestorerProps';

/** Makes an inactive screen unreachable. On its return, focus goes where it last was, or else to the heading. */
export function FocusRestorer({
  isActive,
  headingRef,
  children,
}: FocusRestorerProps): ReactElement {
  const rootRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isActive || !rootRef.current) return;
    if (!isFocusOnScreen())
      lastFocusedRef.current?.focus({ preventScroll: true });
    if (headingRef.current) focusHeading(headingRef.current);

    // A button loses focus while it is disabled, as the shutter briefly is after a press.
    const observer = new MutationObserver(mutations => {
      if (
        document.activeElement === document.body &&
        mutations.some(({ target }) => target === lastFocusedRef.current)
      )
        lastFocusedRef.current?.focus({ preventScroll: true });
    });
    observer.observe(rootRef.current, {
      subtree: true,
      attributeFilter: ['disabled'],
    });
    return () => observer.disconnect();
  }, [isActive, headingRef]);

  // A dialog's events bubble here too, through its portal.
  function recordFocus({
    currentTarget,
    target,
  }: FocusEvent<HTMLElement>): void {
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div
      ref={rootRef}
      inert={!isActive}
      style={{ display: 'contents' }}
      onFocus={recordFocus}>
      {children}
    </div>
  );
}
