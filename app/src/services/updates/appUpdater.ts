import type { AppUpdater } from './types';

/** Returns no updater: a phone's app store installs updates. */
export function createAppUpdater(): AppUpdater | undefined {
  return undefined;
}
