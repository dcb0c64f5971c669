import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { UiProvider } from '@/components/ui';
import { createI18n, type Language } from '@/locales/i18n';

export function createWrapper(language: Language = 'en') {
  const i18n = createI18n(language);
  return function Wrapper({ children }: { children: ReactNode }) {
    return <UiProvider i18n={i18n}>{children}</UiProvider>;
  };
}

export function renderWithProviders(
  element: ReactElement,
  language?: Language,
) {
  return renderAsync(element, { wrapper: createWrapper(language) });
}
