import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceStorage } from './types';

/**
 * iOS keeps values of up to 1,024 characters in one shared file, and loses a key
 * if the app is killed while its value moves there from a file of its own.
 * Trailing spaces, which JSON ignores, keep every value in its own file.
 */
const MIN_VALUE_LENGTH = Platform.OS === 'ios' ? 1025 : 0;

export function createDeviceStorage(): DeviceStorage {
  return {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, json) =>
      AsyncStorage.setItem(key, json.padEnd(MIN_VALUE_LENGTH)),
    removeItems: keys => AsyncStorage.multiRemove(keys),
    async listKeys(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix));
    },
    // A phone runs one instance of the app.
    acquireLock: () => Promise.resolve(true),
  };
}
