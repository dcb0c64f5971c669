import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { ScreenBoundary } from '@/screens/Crash/ScreenBoundary';
import { PageInsetsProvider } from './components/PageInsetsProvider';
import { ScreenDepthScope } from './components/ScreenDepthScope';
import { ScreenFocusScope } from './components/ScreenFocusScope';
import { assessmentRoutes } from './routes/assessment';
import { captureRoutes } from './routes/capture';
import { classRoutes } from './routes/classes';
import { evidenceRoutes } from './routes/evidence';
import { fallbackRoutes } from './routes/fallback';
import { planningRoutes } from './routes/planning';
import { reportRoutes } from './routes/reports';
import { settingsRoutes } from './routes/settings';
import { studentRoutes } from './routes/students';
import { trialRoutes } from './routes/trials';

/** Every signed-in screen. A route's parameter types come from its screen's props. */
export const WorkspaceStack = createNativeStackNavigator({
  initialRouteName: 'Dashboard',
  screenOptions: {
    headerShown: false,
    // By default iOS 26 goes back on a swipe from anywhere, which would end a recording.
    fullScreenGestureEnabled: false,
  },
  screenLayout: ({ children }) => (
    <ScreenDepthScope>
      <ScreenFocusScope>
        <ScreenBoundary>{children}</ScreenBoundary>
      </ScreenFocusScope>
    </ScreenDepthScope>
  ),
  screens: {
    ...classRoutes,
    ...studentRoutes,
    ...trialRoutes,
    ...captureRoutes,
    ...evidenceRoutes,
    ...assessmentRoutes,
    ...planningRoutes,
    ...reportRoutes,
    ...settingsRoutes,
    ...fallbackRoutes,
  },
});

const StackNavigator = WorkspaceStack.getComponent();

export function WorkspaceScreens(): ReactElement {
  const { motion } = useTheme();
  return (
    <PageInsetsProvider>
      <StackNavigator
        screenOptions={{ animation: motion.isReduced ? 'fade' : 'default' }}
      />
    </PageInsetsProvider>
  );
}

type WorkspaceStackType = typeof WorkspaceStack;

declare module '@react-navigation/native' {
  interface RootNavigator extends WorkspaceStackType {}
}
