import { AppState, Platform } from 'react-native';
import { isSystemSheetOpen } from './systemSheets';

const GRACE_PERIOD_MS = 60_000;
/** Finite, because Android does not report that the teacher left while a sheet was open. */
const SYSTEM_SHEET_GRACE_PERIOD_MS = 10 * 60_000;

interface ForegroundListeners {
  onLeave(): void;
  onReturn(hasGracePeriodExpired: boolean): void;
}

/** Returns an expiry test. It reads both clocks: the wall clock can be set back, and the monotonic one stops in sleep. */
function startGracePeriod(durationMs: number): () => boolean {
  const wallStart = Date.now();
  const monotonicStart = performance.now();
  return () =>
    Math.abs(Date.now() - wallStart) >= durationMs ||
    performance.now() - monotonicStart >= durationMs;
}

/** Reports leaving and re-entering the foreground, and returns a function that stops reporting. */
export function watchForeground({
  onLeave,
  onReturn,
}: ForegroundListeners): () => void {
  let hasExpired: (() => boolean) | undefined;
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      onReturn(hasExpired?.() ?? false);
      hasExpired = undefined;
    } else if (Platform.OS === 'android' && isSystemSheetOpen()) {
      hasExpired ??= startGracePeriod(SYSTEM_SHEET_GRACE_PERIOD_MS);
    } else {
      onLeave();
      // iOS reports `inactive` for its prompts and the app switcher, while the app is still on screen.
      if (state === 'background')
        hasExpired ??= startGracePeriod(GRACE_PERIOD_MS);
    }
  });
  return () => subscription.remove();
}
