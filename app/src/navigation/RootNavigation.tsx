import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useExportCleanup } from '@/hooks/exports';
import {
  SessionContext,
  useSessionLifecycle,
  useSessionState,
  WorkspaceContext,
} from '@/hooks/session';
import { usePendingLink, useSignInLinkListener } from '@/hooks/signIn';
import { AppLockGate } from '@/screens/AppLock/AppLockGate';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { StartupScreen } from '@/screens/Startup/StartupScreen';
import { useFontsReady } from '@/themes';
import { useDocumentLanguage } from '@/hooks/documentLanguage';
import { useUpdateChecks } from '@/hooks/updates';
import { preloadWorkspace, WorkspaceLoader } from './WorkspaceLoader';

/** Chooses between start-up, Sign-in and the signed-in screens. */
export function RootNavigation(): ReactElement {
  useSessionLifecycle();
  useSignInLinkListener();
  useUpdateChecks();
  useDocumentLanguage();
  useExportCleanup();
  const state = useSessionState();
  const pendingLink = usePendingLink();
  const isReady = useFontsReady() && state.status !== 'starting';
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    preloadWorkspace();
  }, [isReady]);

  if (!isReady) return <StartupScreen status="starting" />;
  if (
    state.status === 'signedOut' ||
    (state.status === 'inOtherTab' && pendingLink)
  )
    return <SignInScreen />;
  if (state.status !== 'signedIn')
    return <StartupScreen status={state.status} />;
  return (
    <SessionContext value={state.session}>
      <WorkspaceContext value={state.workspace}>
        <QueryClientProvider client={state.workspace.queryClient}>
          <AppLockGate startsLocked={!state.isNewSession}>
            <WorkspaceLoader startsAtDashboard={state.isNewSession} />
          </AppLockGate>
        </QueryClientProvider>
      </WorkspaceContext>
    </SessionContext>
  );
}
