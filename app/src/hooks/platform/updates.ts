import noop from 'lodash/noop';
import { useSyncExternalStore } from 'react';
import { useAppActivation } from './appState';
import { useServices } from '../session';

const subscribeToNothing = (): (() => void) => noop;

/** Checks for a new version each time the app returns to the foreground. */
export function useUpdateChecks(): void {
  const { updater } = useServices();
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
