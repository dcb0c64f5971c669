import type { i18n as I18n, TFunction } from 'i18next';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is its one caller.
import { useTranslation as useLanguageSubscription } from 'react-i18next';

const MAX_CACHED_TEXT_COUNT = 2000;

interface Translation {
  t: TFunction;
  i18n: I18n;
}

const TranslationContext = createContext<Translation | null>(null);

/** Rows repeat the same few texts, and i18next resolves and interpolates them on every call. */
function createTextCache(translate: TFunction): {
  t: TFunction;
  clear: () => void;
} {
  const texts = new Map<string, unknown>();
  function translateOnce(...parameters: Parameters<TFunction>): unknown {
    const cacheKey = JSON.stringify(parameters);
    if (!texts.has(cacheKey)) {
      if (texts.size === MAX_CACHED_TEXT_COUNT) texts.clear();
      texts.set(cacheKey, translate(...parameters));
    }
    return texts.get(cacheKey);
  }
  return { t: translateOnce as TFunction, clear: () => texts.clear() };
}

/** Belongs inside an I18nextProvider. */
export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t, i18n } = useLanguageSubscription();
  const cache = useMemo(() => createTextCache(t), [t]);
  useEffect(() => {
    i18n.store.on('added', cache.clear);
    return () => i18n.store.off('added', cache.clear);
  }, [i18n, cache]);
  const translation = useMemo(() => ({ t: cache.t, i18n }), [cache, i18n]);
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
}

/** The result of react-i18next's hook, shared. That hook copies the i18next instance for each component that mounts. */
export function useTranslation(): Translation {
  const translation = useContext(TranslationContext);
  if (!translation)
    throw new Error('useTranslation requires a TranslationProvider ancestor');
  return translation;
}
