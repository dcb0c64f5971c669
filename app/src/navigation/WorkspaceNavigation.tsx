import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  createPathConfigForStaticNavigation,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { ConfirmProvider } from '@/components/ui/overlays/ConfirmProvider';
import { ToastProvider } from '@/components/ui/overlays/ToastProvider';
import { usePublicationSync } from '@/hooks/classes/announcements';
import { usePendingLink } from '@/hooks/account/signIn';
import { useSyncTriggers } from '@/hooks/sync';
import { useRecordsInvalidation } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { ConflictPromptProvider } from '@/screens/shared/changes/ConflictPromptProvider';
import { useWindowLayout } from '@/themes';
import { DrawerPanel } from './components/DrawerPanel';
import { Menu } from './components/Menu';
import { getPageTitle } from './pageTitles';
import { WorkspaceScreens, WorkspaceStack } from './WorkspaceStack';

const DRAWER_WIDTH = 300;

const Drawer = createDrawerNavigator();

const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['noticebook://'],
  config: {
    screens: {
      Workspace: {
        path: 'app',
        initialRouteName: 'Dashboard',
        screens: createPathConfigForStaticNavigation(WorkspaceStack),
      },
    },
  } as LinkingOptions<ParamListBase>['config'],
};

const DASHBOARD_STATE = {
  routes: [{ name: 'Workspace', state: { routes: [{ name: 'Dashboard' }] } }],
};

export interface WorkspaceNavigationProps {
  /** Ignores the current address, which may be where the previous teacher signed out. */
  startsAtDashboard: boolean;
}

/** One stack inside a drawer, so that the rail stays beside every screen on a wide window. */
export function WorkspaceNavigation({
  startsAtDashboard,
}: WorkspaceNavigationProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme, sizes } = useTheme();
  const { hasRail } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const drawerWidth = hasRail
    ? sizes.rail + insets.left
    : DRAWER_WIDTH + insets.right;
  const containerRef = useNavigationContainerRef<ParamListBase>();
  useRecordsInvalidation();
  useSyncTriggers();
  usePublicationSync();

  const pendingLink = usePendingLink();
  const showPendingLink = useCallback(() => {
    if (pendingLink && containerRef.isReady())
      containerRef.navigate('SignInLink');
  }, [pendingLink, containerRef]);
  useEffect(showPendingLink, [showPendingLink]);

  return (
    // Toasts and confirmations name students, so these providers end with the session.
    <ToastProvider>
      <ConfirmProvider>
        <ConflictPromptProvider>
          <NavigationContainer
            ref={containerRef}
            linking={linking}
            onReady={showPendingLink}
            initialState={startsAtDashboard ? DASHBOARD_STATE : undefined}
            documentTitle={{
              formatter: (_options, route) => getPageTitle(t, route?.name),
            }}
            theme={{
              ...DefaultTheme,
              dark: scheme === 'dark',
              colors: {
                ...DefaultTheme.colors,
                background: colors.page,
                card: colors.card,
                border: colors.hairline,
              },
            }}>
            <Drawer.Navigator
              drawerContent={props => (
                <DrawerPanel width={drawerWidth}>
                  <Menu {...props} containerRef={containerRef} />
                </DrawerPanel>
              )}
              screenOptions={{
                headerShown: false,
                drawerType: hasRail ? 'permanent' : 'front',
                drawerPosition: hasRail ? 'left' : 'right',
                drawerStyle: {
                  width: drawerWidth,
                  backgroundColor: 'transparent',
                },
                overlayColor: colors.backdrop,
                overlayAccessibilityLabel: t('shell.closeMenu'),
                // An edge swipe would compete with Android's back gesture.
                swipeEdgeWidth: 0,
              }}>
              <Drawer.Screen name="Workspace" component={WorkspaceScreens} />
            </Drawer.Navigator>
          </NavigationContainer>
        </ConflictPromptProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
