import { useDrawerStatus } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import {
  useContext,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Text } from 'react-native';
import { FocusScopeContext } from '@/components/layouts/FocusScopeContext';
import { ScreenFocusContext } from '@/components/layouts/ScreenFocusContext';
import { useWindowLayout } from '@/themes';
import { FocusRestorer } from './FocusRestorer';

/** Gives keyboard and screen reader focus to a route whenever it is on top. */
export function ScreenFocusScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  // Lists are hidden until this turns true, which is later than `useIsFocused` does.
  const isFocused = useContext(ScreenFocusContext);
  const { hasRail } = useWindowLayout();
  const isUnderDrawer = useDrawerStatus() === 'open' && !hasRail;
  const headingRef = useRef<Text>(null);
  const scope = useMemo(
    () => ({ headingRef, isCovered: () => !navigation.isFocused() }),
    [navigation],
  );
  return (
    <FocusScopeContext value={scope}>
      <FocusRestorer
        isActive={isFocused && !isUnderDrawer}
        headingRef={headingRef}>
        {children}
      </FocusRestorer>
    </FocusScopeContext>
  );
}
