// Hermes does not implement Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';
import { americanEnglish } from './americanEnglish';
import * as en from './en';
import * as es from './es';
import { getNumberFormats, getRegion } from './region';

export const languages = [
  { code: 'en', name: 'English' },
  { code: 'es', name: 'Español' },
] as const;

export type Language = (typeof languages)[number]['code'];

const DEFAULT_LANGUAGE: Language = 'en';

type PluralForm = 'one' | 'other';

/** `Texts` with every plural form of each key that has one. */
type WithPluralForms<Texts> = {
  [
    Key in keyof Texts as Key extends `${infer Name}_${PluralForm}`
      ? `${Name}_${PluralForm}`
      : Key
  ]: WithPluralForms<Texts[Key]>;
};

type Translation = WithPluralForms<typeof en>;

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
  const resources: Record<Language, { translation: Translation }> = {
    en: { translation: getRegion('en') === 'US' ? americanEnglish : en },
    es: { translation: es },
  };
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React escapes text when it renders it.
    interpolation: { escapeValue: false },
  });
  // The built-in formatter has the language but not the region.
  instance.services.formatter?.add('number', (value: number, lng = language) =>
    getNumberFormats(lng).number.format(value),
  );
  return instance;
}
