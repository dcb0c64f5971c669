import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's cell container. A browser delivers layout events after a timeout, and
 * FlashList throws on one whose row has been removed, so only the current handler is called.
 */
export function ListCell({
  index: _index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
