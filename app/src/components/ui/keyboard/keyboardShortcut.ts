export interface KeyboardShortcut {
  /** A `KeyboardEvent.key` value. Case is ignored. */
  key: string;
  /** `primary` is Command on Apple devices and Control elsewhere. */
  modifier?: 'primary' | 'alt';
  /** For a shortcut that belongs to the open dialog. */
  isInDialog?: boolean;
  run(): unknown;
}
