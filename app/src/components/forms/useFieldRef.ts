import { useContext, useImperativeHandle, useRef, type RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';
import { ScrollViewContext } from '../layouts/ScrollViewContext';
import { moveFocus, scrollToView } from '../ui/accessibility/focus';

/**
 * Returns the ref for an input other than a text field. After a failed save the form
 * calls `focus` on its first invalid field, which scrolls to that input and focuses it.
 */
export function useFieldRef(registerRef: RefCallBack): RefObject<View | null> {
  const scrollViewRef = useContext(ScrollViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(
    registerRef,
    () => ({
      focus() {
        if (!viewRef.current) return;
        moveFocus(viewRef.current);
        scrollToView(viewRef.current, scrollViewRef.current);
      },
    }),
    [scrollViewRef],
  );
  return viewRef;
}
