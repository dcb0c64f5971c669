import { americanEnglish } from './americanEnglish';
import * as en from './en';
import * as es from './es';
import type { Language } from './i18n';
import { getRegion } from './region';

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

export function getTranslations(): Record<Language, Translation> {
  return { en: getRegion('en') === 'US' ? americanEnglish : en, es };
}
