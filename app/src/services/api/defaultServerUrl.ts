import Constants from 'expo-constants';

/** The address from the app's configuration, or an empty string if it has none. */
export function getDefaultServerUrl(): string {
  const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';
  return apiUrl.replace(/\/+$/, '');
}
