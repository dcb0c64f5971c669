import {
  getDrawerStatusFromState,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {
  CommonActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, Platform, ScrollView, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Column, Separator } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Avatar, BrandMark, ListRow } from '@/components/ui';
import { moveFocus } from '@/components/ui/accessibility/focus';
import { useInboxCount } from '@/hooks/evidence/evidence';
import { useSession } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { destinations, type Destination } from '../destinations';
import { MenuItem } from './MenuItem';

interface MenuProps extends DrawerContentComponentProps {
  containerRef: NavigationContainerRef<ParamListBase>;
}

interface MenuContentProps extends Pick<
  MenuProps,
  'navigation' | 'containerRef'
> {
  isOpen: boolean;
  activeDestination: Destination;
}

/** Memoized, since the drawer renders again on every navigation. */
const MenuContent = memo(function MenuContent({
  navigation,
  containerRef,
  isOpen,
  activeDestination,
}: MenuContentProps): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasRail: isRail } = useWindowLayout();
  const { teacher } = useSession();
  const inboxCount = useInboxCount();
  const isVisible = isRail || isOpen;
  const activeItemRef = useRef<View>(null);
  useEffect(() => {
    if (!isOpen) return;
    // The drawer itself closes the keyboard only for a drag.
    Keyboard.dismiss();
    if (activeItemRef.current) moveFocus(activeItemRef.current);
  }, [isOpen]);

  function resetStack({ route }: Destination): void {
    const names = route === 'Dashboard' ? [route] : ['Dashboard', route];
    // The container dispatches to the focused navigator, which is the stack. Routes that keep their key stay mounted.
    containerRef.dispatch(stackState =>
      CommonActions.reset({
        // With a new key for the stack, the browser would get no history entry.
        ...stackState,
        index: names.length - 1,
        routes: names.map(name => {
          const mounted = stackState.routes.find(other => other.name === name);
          return { name, key: mounted?.key, params: mounted?.params };
        }),
      }),
    );
  }

  function openDestination(destination: Destination): void {
    navigation.closeDrawer();
    // The open drawer is an entry of the browser's history. If it closed in the same
    // update, the destination would replace the Dashboard's entry, and Back would leave the app.
    if (Platform.OS === 'web' && isOpen)
      setTimeout(() => resetStack(destination));
    else resetStack(destination);
  }

  return (
    <ScrollView
      role="navigation"
      aria-label={t('shell.menu')}
      aria-hidden={!isVisible}
      onAccessibilityEscape={() => navigation.closeDrawer()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: space.md,
        paddingTop: insets.top + space.lg,
        paddingBottom: insets.bottom + space.lg,
        paddingLeft: isRail ? insets.left + space.xs : space.lg,
        paddingRight: isRail ? space.xs : insets.right + space.lg,
      }}>
      {isRail ? (
        <Column align="center">
          <BrandMark size={40} />
        </Column>
      ) : (
        <>
          <ListRow
            variant="plain"
            leading={<Avatar name={teacher.displayName} seed={teacher.id} />}
            title={teacher.displayName}
            titleLines={2}>
            <Caption numberOfLines={1}>{teacher.email}</Caption>
          </ListRow>
          <Separator />
        </>
      )}
      <Column gap="xs">
        {destinations.map(destination => (
          <MenuItem
            key={destination.route}
            ref={destination === activeDestination ? activeItemRef : undefined}
            icon={destination.icon}
            label={t(`shell.destinations.${destination.route}`)}
            count={destination.route === 'Inbox' ? inboxCount : 0}
            isActive={destination === activeDestination}
            isRail={isRail}
            disabled={!isVisible}
            onPress={() => openDestination(destination)}
          />
        ))}
      </Column>
    </ScrollView>
  );
});

/** The content of the drawer, and of the rail on a wide window. */
export function Menu({
  state,
  navigation,
  containerRef,
}: MenuProps): ReactElement {
  // The stack always starts with the Dashboard, and another destination sits directly above it.
  const secondRouteName = state.routes[0]?.state?.routes[1]?.name;
  return (
    <MenuContent
      navigation={navigation}
      containerRef={containerRef}
      isOpen={getDrawerStatusFromState(state) === 'open'}
      activeDestination={
        destinations.find(({ route }) => route === secondRouteName) ??
        destinations[0]
      }
    />
  );
}
