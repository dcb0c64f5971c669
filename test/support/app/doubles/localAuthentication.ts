import { Platform } from 'react-native';
import { setAppState } from './appState';

/** `prompt` is the open prompt: `{message, answer(error?)}`. */
export const authenticationState = { hasPasscode: true, prompt: undefined };

export function resetLocalAuthentication() {
  authenticationState.hasPasscode = true;
  return authenticationState.prompt?.answer('system_cancel');
}

/** The prompt takes the app out of the foreground, as Face ID and Android's passcode activity do. */
export async function authenticateAsync({ promptMessage }) {
  const isIos = Platform.OS === 'ios';
  if (!authenticationState.hasPasscode)
    return {
      success: false,
      error: isIos ? 'passcode_not_set' : 'not_enrolled',
    };
  if (authenticationState.prompt)
    return { success: false, error: 'app_cancel' };
  return new Promise(resolve => {
    authenticationState.prompt = {
      message: promptMessage,
      async answer(error?) {
        authenticationState.prompt = undefined;
        resolve(error ? { success: false, error } : { success: true });
        // The result arrives before the app is active again.
        await new Promise(setImmediate);
        setAppState('active');
      },
    };
    setAppState(isIos ? 'inactive' : 'background');
  });
}
