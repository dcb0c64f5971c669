import { startOfMinute } from 'date-fns/startOfMinute';
import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const DATE_CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, DATE_CHECK_INTERVAL_MS);
  // Timers do not run while the app is in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Local midnight in epoch milliseconds. The component renders again when the date changes. */
export function useStartOfToday(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}

/** A UTC ISO instant. The component renders again once a minute. */
export function useCurrentMinute(): string {
  return useSyncExternalStore(subscribeToClock, () =>
    startOfMinute(new Date()).toISOString(),
  );
}
