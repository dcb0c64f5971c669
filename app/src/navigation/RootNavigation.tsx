import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useDocumentMetadata } from '@/hooks/platform/documentMetadata';
import {
  useServices,
  useSessionLifecycle,
  useSessionState,
} from '@/hooks/session';
import {
  useExportCleanup,
  useReminderCleanup,
} from '@/hooks/account/sessionCleanup';
import { usePendingLink, useSignInLinkListener } from '@/hooks/account/signIn';
import { useUpdateChecks } from '@/hooks/platform/updates';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { StartupScreen } from '@/screens/Startup/StartupScreen';
import { useFontsReady } from '@/themes';
import { preloadWorkspace, WorkspaceRoot } from './WorkspaceLoader';

/** Chooses between start-up, Sign-in and the signed-in screens. */
export function RootNavigation(): ReactElement {
  useSessionLifecycle();
  useSignInLinkListener();
  useUpdateChecks();
  useDocumentMetadata();
  useExportCleanup();
  useReminderCleanup();
  const { updater } = useServices();
  const state = useSessionState();
  const pendingLink = usePendingLink();
  const isReady = useFontsReady() && state.status !== 'starting';
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    // Downloads run in order of need, so that none delays an earlier screen.
    void preloadWorkspace().then(() => updater?.checkForUpdate());
  }, [isReady, updater]);

  if (!isReady) return <StartupScreen status="starting" />;
  if (
    state.status === 'signedOut' ||
    (state.status === 'inOtherTab' && pendingLink)
  )
    return <SignInScreen />;
  if (state.status !== 'signedIn')
    return <StartupScreen status={state.status} />;
  return <WorkspaceRoot state={state} />;
}
