import { useEffect } from 'react';
import { useTranslation } from '@/locales/useTranslation';

/** Keeps the page's `lang` equal to the app's language. Screen readers select their voice by it. */
export function useDocumentLanguage(): void {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
