import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';

interface ScrollTargetProps {
  /** The form calls `focus` on the ref of its first invalid field. */
  field: { ref: RefCallBack };
  scrollIntoView(view: View): void;
  children: ReactNode;
}

/** Scrolls an input that cannot take keyboard focus into view when it is invalid. */
export function ScrollTarget({
  field: { ref },
  scrollIntoView,
  children,
}: ScrollTargetProps): ReactElement {
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollIntoView(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
