import { setAppState } from './appState';

/** The system's settings cover the app. A test returns with `setAppState('active')`. */
export const openSettings = jest.fn(async () => setAppState('background'));

const urlListeners = new Set();

/** Resolves to the link that launched the app. */
export const getInitialURL = jest.fn(async () => null);

export function addEventListener(_type, listener) {
  urlListeners.add(listener);
  return { remove: () => urlListeners.delete(listener) };
}

/** Opens `url` in the running app. Wrap the call in `act`. */
export function emitUrl(url) {
  for (const listener of [...urlListeners]) listener({ url });
}
