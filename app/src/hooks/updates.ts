import noop from 'lodash/noop';
import { useEffect, useSyncExternalStore } from 'react';
import { useAppActivation } from './appState';
import { useServices } from './session';

const subscribeToNothing = (): (() => void) => noop;

/** Checks for a new version at launch, and each time the app returns to the foreground. */
export function useUpdateChecks(): void {
  const { updater } = useServices();
  useEffect(() => void updater?.checkForUpdate(), [updater]);
  useAppActivation(() => void updater?.checkForUpdate());
}

/** Returns a function that restarts the app in a downloaded version, or undefined if there is none. */
export function useApplyUpdate(): (() => void) | undefined {
  const { updater } = useServices();
  const isUpdateReady = useSyncExternalStore(
    updater?.subscribe ?? subscribeToNothing,
    () => updater?.isUpdateReady,
  );
  return isUpdateReady ? () => updater?.applyUpdate() : undefined;
}
