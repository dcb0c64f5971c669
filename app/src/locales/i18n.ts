// Hermes does not implement Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as es from './es';

export const languages = [
  { code: 'en', name: 'English' },
  { code: 'es', name: 'Español' },
] as const;

export type Language = (typeof languages)[number]['code'];

const DEFAULT_LANGUAGE: Language = 'en';

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
};

export function isLanguage(code: unknown): code is Language {
  return languages.some(language => language.code === code);
}

/** Returns the first supported language in the device's preference order. */
export function getDeviceLanguage(): Language {
  const codes = getLocales().map(locale => locale.languageCode);
  return codes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns an instance that is initialized synchronously. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React escapes text when it renders it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
