// A phone's bundle holds every text.
export { getTranslations as getInitialTranslations } from './translations';
