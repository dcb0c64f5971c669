import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Screen } from '@/components/layouts/Screen';
import { EmptyState } from '@/components/ui';
import { useServices, useSessionState } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import { useFontsReady } from '@/themes';

function CrashedApp({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen width="form" centered>
      <EmptyState
        isScreenTitle
        icon="error-outline"
        tone="error"
        title={t('crash.appTitle')}
        message={t('crash.message')}
        action={{ label: t('crash.reopen'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Catches rendering errors outside any signed-in screen, and starts crash reporting after the first screen. */
export function AppBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { crashReporter } = useServices();
  const { status } = useSessionState();
  const hasFirstScreen = useFontsReady() && status !== 'starting';
  useEffect(() => {
    if (!hasFirstScreen) return;
    // This effect may run before the frame is drawn, so a timer yields first.
    const timeoutId = setTimeout(() => crashReporter?.start?.());
    return () => clearTimeout(timeoutId);
  }, [hasFirstScreen, crashReporter]);

  function handleError(error: unknown): void {
    SplashScreen.hide();
    crashReporter?.start?.();
    crashReporter?.reportError(error);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashedApp} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
