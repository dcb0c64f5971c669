import type { i18n as I18n } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { TranslationProvider } from '@/locales/useTranslation';
import { SystemThemeProvider, type ColorScheme } from '@/themes';
import { ConfirmProvider } from './overlays/ConfirmProvider';
import { GlobalStyles } from './GlobalStyles';
import { KeyboardProvider } from './keyboard/keyboardViews';
import { ToastProvider } from './overlays/ToastProvider';

interface UiProviderProps {
  i18n: I18n;
  /** Overrides the system's color scheme. */
  scheme?: ColorScheme;
  children: ReactNode;
}

/** Provides every context that the components require. */
export function UiProvider({
  i18n,
  scheme,
  children,
}: UiProviderProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <TranslationProvider>
            <SystemThemeProvider scheme={scheme}>
              <GlobalStyles />
              <ToastProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </SystemThemeProvider>
          </TranslationProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
