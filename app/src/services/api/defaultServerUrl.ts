import Constants from 'expo-constants';
import { parseServerAddress } from './serverAddress';

/** The address from the app's configuration, or an empty string if it has no acceptable one. */
export function getDefaultServerUrl(): string {
  const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';
  return parseServerAddress(apiUrl).url ?? '';
}
