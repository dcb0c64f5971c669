import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { SessionStore } from './session';

const SESSION_KEY = 'noticebook.session';

function removeSession(): void {
  sessionStorage.removeItem(SESSION_KEY);
  localStorage.removeItem(SESSION_KEY);
}

export function createSessionStore(_storage: KeyValueStorage): SessionStore {
  return {
    async load() {
      return JSON.parse(
        sessionStorage.getItem(SESSION_KEY) ??
          localStorage.getItem(SESSION_KEY) ??
          'null',
      );
    },
    async save(session) {
      removeSession();
      const webStorage = session.isPersistent ? localStorage : sessionStorage;
      webStorage.setItem(SESSION_KEY, JSON.stringify(session));
    },
    async clear() {
      removeSession();
    },
  };
}
