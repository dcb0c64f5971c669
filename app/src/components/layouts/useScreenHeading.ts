import { useContext, useEffect, type Ref } from 'react';
import type { Text } from 'react-native';
import { focusHeading } from '../ui/accessibility/focus';
import { FocusScopeContext } from './FocusScopeContext';

interface ScreenHeadingProps {
  'aria-level': 1 | 2;
  ref?: Ref<Text>;
}

/**
 * Returns the props of the heading that names a screen. It takes focus when it appears or
 * its `title` changes. Without `isMain`, the heading is an ordinary one.
 */
export function useScreenHeading(
  title: string,
  isMain = true,
): ScreenHeadingProps {
  const { headingRef, isCovered } = useContext(FocusScopeContext);
  useEffect(() => {
    if (isMain && headingRef.current && !isCovered())
      focusHeading(headingRef.current);
  }, [title, isMain, headingRef, isCovered]);
  return isMain ? { 'aria-level': 1, ref: headingRef } : { 'aria-level': 2 };
}
