import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { Session, SessionStore } from './session';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';

/**
 * Keeps the token in the keychain and the rest in `storage`. The iOS keychain
 * outlives an uninstall, so a token without its account signs nobody in.
 */
export function createSessionStore(storage: KeyValueStorage): SessionStore {
  return {
    async load() {
      const accountJson = await storage.getItem(ACCOUNT_KEY);
      if (accountJson === null) return null;
      const account: Omit<Session, 'token'> = JSON.parse(accountJson);
      const token = await SecureStore.getItemAsync(TOKEN_KEY);
      return token === null ? null : { ...account, token };
    },
    async save({ token, ...account }) {
      if (token !== (await SecureStore.getItemAsync(TOKEN_KEY))) {
        // A kill between the two writes must not pair this token with another teacher's account.
        await storage.removeItems([ACCOUNT_KEY]);
        await SecureStore.setItemAsync(TOKEN_KEY, token, {
          keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
      }
      await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    },
    async clear() {
      // Either removal ends the session, so one failing must not skip the other.
      await storage
        .removeItems([ACCOUNT_KEY])
        .finally(() => SecureStore.deleteItemAsync(TOKEN_KEY));
    },
  };
}
