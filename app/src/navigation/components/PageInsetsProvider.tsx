import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useWindowLayout } from '@/themes';

/** The rail pads itself by the left safe area inset, so the page beside it has none. */
export function PageInsetsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasRail } = useWindowLayout();
  const pageInsets = useMemo(
    () => (hasRail ? { ...insets, left: 0 } : insets),
    [hasRail, insets],
  );
  return (
    <SafeAreaInsetsContext value={pageInsets}>{children}</SafeAreaInsetsContext>
  );
}
