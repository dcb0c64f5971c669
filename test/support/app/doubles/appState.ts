import { AppState, type AppStateStatus } from 'react-native';

const changeListeners = new Set<(state: AppStateStatus) => void>();

/** Moves the app to the foreground or background. Wrap the call in `act` while a tree is rendered. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const listener of [...changeListeners]) listener(state);
}

export function resetAppState() {
  changeListeners.clear();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') changeListeners.add(listener);
      return { remove: () => changeListeners.delete(listener) };
    });
}
