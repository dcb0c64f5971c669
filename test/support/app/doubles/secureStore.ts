/** The keychain's items. While `isLocked`, access throws as on a locked iPhone. */
export const secureStoreState = {
  values: new Map<string, string>(),
  isLocked: false,
};

export function resetSecureStore() {
  secureStoreState.values.clear();
  secureStoreState.isLocked = false;
}

function assertAccessible(key: string) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Invalid key provided to SecureStore: ${key}`);
  }
  if (secureStoreState.isLocked) {
    throw new Error('User interaction is not allowed.');
  }
}

export async function getItemAsync(key: string) {
  assertAccessible(key);
  return secureStoreState.values.get(key) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  assertAccessible(key);
  secureStoreState.values.set(key, value);
}

export async function deleteItemAsync(key: string) {
  assertAccessible(key);
  secureStoreState.values.delete(key);
}
