import { setAppState } from './appState';

/** The system's settings cover the app. A test returns with `setAppState('active')`. */
export const openSettings = jest.fn(async () => setAppState('background'));
