import { useEffect } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { useSessionState } from '../session';

/** Sets the page's language, by which screen readers select a voice, and its title while no navigator does. */
export function useDocumentMetadata(): void {
  const { t, i18n } = useTranslation();
  const isSignedIn = useSessionState().status === 'signedIn';
  useEffect(() => {
    document.documentElement.lang = i18n.language;
    if (!isSignedIn) document.title = t('common.appName');
  }, [t, i18n.language, isSignedIn]);
}
