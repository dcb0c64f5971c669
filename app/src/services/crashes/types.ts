import type { UploadFailure } from '../media/types';

export interface CrashReporter {
  /** Called, possibly more than once, after the first screen has rendered. */
  start?(): void;
  /** Reports an error that the app recovered from but did not expect. `routeName` is the screen that crashed. */
  reportError(error: unknown, routeName?: string): void;
  /** Adds a breadcrumb to later reports. */
  recordUploadFailure(failure: UploadFailure): void;
}
