import type { ReactElement, ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';
import { useFieldRef } from './useFieldRef';

interface FocusTargetProps {
  field: { ref: RefCallBack };
  children: ReactNode;
}

/** Wraps the controls of one form field, so that a failed save can scroll to them and focus them. */
export function FocusTarget({
  field: { ref },
  children,
}: FocusTargetProps): ReactElement {
  const viewRef = useFieldRef(ref);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
