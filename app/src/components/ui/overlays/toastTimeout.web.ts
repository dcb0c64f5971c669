import inRange from 'lodash/inRange';
import { useLayoutEffect, useState, type RefObject } from 'react';

/**
 * Holds a toast with an action, by returning null, while it is hovered or focused.
 * If it is dismissed while focused, focus returns to where it came from.
 */
export function useToastTimeout(
  minimumMs: number,
  hasAction: boolean,
  toastRef: RefObject<HTMLElement | null>,
): number | null {
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);

  useLayoutEffect(() => {
    const toast = toastRef.current;
    if (!toast || !hasAction) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    let previousFocus: EventTarget | null = null;

    // Clicks pass through the message, so it gets no pointer events of its own.
    window.addEventListener(
      'pointermove',
      ({ pointerType, clientX, clientY }) => {
        const { left, right, top, bottom } = toast.getBoundingClientRect();
        setIsHovered(
          pointerType === 'mouse' &&
            inRange(clientX, left, right) &&
            inRange(clientY, top, bottom),
        );
      },
      options,
    );
    toast.addEventListener(
      'focusin',
      ({ relatedTarget }) => {
        previousFocus = relatedTarget;
        setIsFocused(true);
      },
      options,
    );
    toast.addEventListener('focusout', () => setIsFocused(false), options);

    return () => {
      controller.abort();
      if (
        toast.contains(document.activeElement) &&
        previousFocus instanceof HTMLElement
      )
        previousFocus.focus();
    };
  }, [hasAction, toastRef]);

  return isHovered || isFocused ? null : minimumMs;
}
