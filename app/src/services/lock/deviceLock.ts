import {
  authenticateAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { withSystemSheet } from './systemSheets';
import type { AuthenticationResult, DeviceLock } from './types';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

const isIos = Platform.OS === 'ios';

function classifyError(error: LocalAuthenticationError): AuthenticationResult {
  // On iOS, `not_enrolled` concerns biometrics only.
  if (error === (isIos ? 'passcode_not_set' : 'not_enrolled'))
    return 'noPasscode';
  return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
}

export const deviceLock: DeviceLock | undefined = {
  authenticate: prompt =>
    withSystemSheet(() =>
      authenticateAsync({ ...prompt, requireConfirmation: false }),
    ).then(
      result => (result.success ? 'success' : classifyError(result.error)),
      () => 'failed',
    ),
  // Android has only FLAG_SECURE, which also blocks screenshots and casting.
  hidePreview: () =>
    isIos
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
  showPreview: () =>
    isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(),
};
