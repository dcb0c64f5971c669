import { getLocales } from 'expo-localization';

/** Language codes, in the device's order of preference. */
export function listDeviceLanguages(): (string | null)[] {
  return getLocales().map(locale => locale.languageCode);
}
