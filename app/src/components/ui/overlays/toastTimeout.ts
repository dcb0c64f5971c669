import { useEffect, useState, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Long enough to hear the message and swipe to its action. React Native reports no screen reader focus. */
const SCREEN_READER_TIMEOUT_MS = 30_000;

async function extendTimeout(
  timeoutMs: number,
  hasAction: boolean,
): Promise<number> {
  const isExtended =
    hasAction && (await AccessibilityInfo.isScreenReaderEnabled());
  // Android's "Time to take action" setting.
  return AccessibilityInfo.getRecommendedTimeoutMillis(
    isExtended ? SCREEN_READER_TIMEOUT_MS : timeoutMs,
  );
}

/** How long a toast stays, which is at least `minimumMs`. Null holds it. */
export function useToastTimeout(
  minimumMs: number,
  hasAction: boolean,
  _toastRef: RefObject<View | null>,
): number | null {
  const [timeoutMs, setTimeoutMs] = useState(minimumMs);
  useEffect(() => {
    void extendTimeout(minimumMs, hasAction).then(extendedMs =>
      setTimeoutMs(Math.max(minimumMs, extendedMs)),
    );
  }, [minimumMs, hasAction]);
  return timeoutMs;
}
