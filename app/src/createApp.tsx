import '@/configureZod';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { RootView } from '@/components/layouts/RootView';
import { UiProvider } from '@/components/ui';
import { SessionControllerContext } from '@/hooks/session';
import { createI18n, getDeviceLanguage, isLanguage } from '@/locales/i18n';
import { RootNavigation } from '@/navigation/RootNavigation';
import { loadWorkspaceModule } from '@/navigation/WorkspaceLoader';
import { AppBoundary } from '@/screens/Crash/AppBoundary';
import { SessionController } from '@/services/auth/sessionController';
import type { AppServices } from '@/services/types';

/** Builds the root component from the services that an entry point hands in. */
export function createApp(services: AppServices): () => ReactElement {
  void SplashScreen.preventAutoHideAsync();
  const i18n = createI18n(getDeviceLanguage());
  const controller = new SessionController(services, () =>
    loadWorkspaceModule(i18n),
  );
  controller.preferences.subscribe(() => {
    const { language } = controller.preferences.values;
    if (isLanguage(language) && language !== i18n.language)
      void i18n.changeLanguage(language);
  });
  // Storage opens while the first render runs.
  void controller.ensureStarted();

  return function App() {
    return (
      <RootView>
        <UiProvider i18n={i18n}>
          <SessionControllerContext value={controller}>
            <StatusBar style="auto" />
            <AppBoundary>
              <RootNavigation />
            </AppBoundary>
          </SessionControllerContext>
        </UiProvider>
      </RootView>
    );
  };
}
