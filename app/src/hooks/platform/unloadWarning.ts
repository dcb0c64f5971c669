/** Only a browser can unload the app on the user's request, so only the `.web` implementation does anything. */
export function useUnloadWarning(_isEnabled: boolean): void {}
