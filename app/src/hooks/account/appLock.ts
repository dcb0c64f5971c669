import noop from 'lodash/noop';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { AppState, Keyboard } from 'react-native';
import { useToast } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { deviceLock } from '@/services/lock/deviceLock';
import type { AuthenticationResult } from '@/services/lock/types';
import { watchForeground } from '@/services/lock/watchForeground';
import { usePreferences, useServices } from '../session';

export const isAppLockSupported = deviceLock !== undefined;

export const AppLockedContext = createContext(false);

interface AppLock {
  isLocked: boolean;
  /** The lock is enabled and the app is outside the foreground, where the system may show its preview. */
  isInactive: boolean;
  /** The last attempt ended in an error other than a cancellation. */
  hasFailed: boolean;
  requestUnlock(): Promise<void>;
}

export function useIsAppLockEnabled(): boolean {
  const [{ isAppLockEnabled = false }] = usePreferences();
  return isAppLockSupported && isAppLockEnabled;
}

export function useAuthenticate(): (
  promptMessage: string,
) => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  return async promptMessage =>
    deviceLock?.authenticate({
      promptMessage,
      cancelLabel: t('common.cancel'),
    }) ?? 'noPasscode';
}

function useHiddenPreview(isHidden: boolean): void {
  const { crashReporter } = useServices();
  useEffect(() => {
    if (!isHidden) return undefined;
    deviceLock
      ?.hidePreview()
      .catch((error: unknown) => crashReporter?.reportError(error));
    // Android rejects this once the activity is destroyed, which also ends the protection.
    return () => void deviceLock?.showPreview().catch(noop);
  }, [isHidden, crashReporter]);
}

/** Locks after the grace period, and prompts once each time, so that a cancelled prompt stays closed. */
export function useAppLock(startsLocked: boolean): AppLock {
  const { t } = useTranslation();
  const showToast = useToast();
  const authenticate = useAuthenticate();
  const isEnabled = useIsAppLockEnabled();
  const [isLocked, setIsLocked] = useState(isEnabled && startsLocked);
  const [isInactive, setIsInactive] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isPromptDueRef = useRef(isLocked);
  useHiddenPreview(isEnabled);

  async function requestUnlock(): Promise<void> {
    isPromptDueRef.current = false;
    const result = await authenticate(t('appLock.unlockPrompt'));
    setHasFailed(result === 'failed');
    // Removing a passcode requires knowing it.
    if (result === 'success' || result === 'noPasscode') setIsLocked(false);
    if (result === 'noPasscode')
      showToast({ message: t('appLock.noPasscode'), tone: 'error' });
  }

  const handleReturn = useEffectEvent((hasGracePeriodExpired: boolean) => {
    setIsInactive(false);
    if (isEnabled && hasGracePeriodExpired) {
      // The keyboard is drawn above the lock, and would type into the concealed field.
      Keyboard.dismiss();
      setIsLocked(true);
      isPromptDueRef.current = true;
    }
    if (isPromptDueRef.current) void requestUnlock();
  });

  const handleLaunch = useEffectEvent(() => {
    if (isPromptDueRef.current && AppState.currentState === 'active')
      void requestUnlock();
  });

  useEffect(() => {
    const stopWatching = watchForeground({
      onLeave: () => setIsInactive(true),
      onReturn: hasGracePeriodExpired => handleReturn(hasGracePeriodExpired),
    });
    handleLaunch();
    return stopWatching;
  }, []);

  return {
    isLocked,
    isInactive: isEnabled && isInactive,
    hasFailed,
    requestUnlock,
  };
}
