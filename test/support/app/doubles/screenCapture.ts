import { Platform } from 'react-native';

export const screenCaptureState = { isPreviewHidden: false };

function setSecureFlag(isSet: boolean) {
  if (Platform.OS === 'android') screenCaptureState.isPreviewHidden = isSet;
}

function setBlur(isSet: boolean) {
  if (Platform.OS !== 'ios')
    throw new Error('App switcher protection is not available on android');
  screenCaptureState.isPreviewHidden = isSet;
}

export const preventScreenCaptureAsync = async () => setSecureFlag(true);
export const allowScreenCaptureAsync = async () => setSecureFlag(false);
export const enableAppSwitcherProtectionAsync = async () => setBlur(true);
export const disableAppSwitcherProtectionAsync = async () => setBlur(false);
