export interface KeyboardShortcut {
  /** A `KeyboardEvent.key` value. Case is ignored. */
  key: string;
  /** `primary` is Command on Apple devices and Control elsewhere. */
  modifier?: 'primary' | 'alt';
  run(): unknown;
}
