/** Only a browser can unload the app on the user's request, so only the `.web` twin does anything. */
export function useUnloadWarning(_isEnabled: boolean): void {}
