// Hermes does not implement Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
