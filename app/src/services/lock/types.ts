/** `noPasscode`: the phone has no screen lock, so it cannot tell who holds it. */
export type AuthenticationResult =
  'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface DeviceLock {
  /** Asks for biometrics or the passcode, without the network. Never rejects. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  hidePreview(): Promise<void>;
  showPreview(): Promise<void>;
}
