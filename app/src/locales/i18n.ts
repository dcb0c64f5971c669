import './pluralRules';
import { createInstance, type i18n } from 'i18next';
import mapValues from 'lodash/mapValues';
import { listDeviceLanguages } from './deviceLanguages';
import { getInitialTranslations } from './initialTranslations';
import { getNumberFormats } from './region';

export const languages = [
  { code: 'en', name: 'English' },
  { code: 'es', name: 'Español' },
] as const;

export type Language = (typeof languages)[number]['code'];

const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's texts, by section. */
export type Translations = Record<Language, object>;

export function isLanguage(code: unknown): code is Language {
  return languages.some(language => language.code === code);
}

/** Returns the first supported language in the device's preference order. */
export function getDeviceLanguage(): Language {
  return listDeviceLanguages().find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns an instance that is initialized synchronously. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: mapValues(getInitialTranslations(), translation => ({
      translation,
    })),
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

/** Adds the sections of `translations` to `instance`, replacing those that it has. */
export function addTranslations(
  instance: i18n,
  translations: Translations,
): void {
  for (const { code } of languages)
    instance.addResourceBundle(code, 'translation', translations[code]);
}
