import * as en from './en/initial';
import * as es from './es/initial';
import type { Translations } from './i18n';

/** The other sections are added with the signed-in screens' script. */
export function getInitialTranslations(): Translations {
  return { en, es };
}
