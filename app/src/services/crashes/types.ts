import type { UploadFailure } from '../media/types';

export interface CrashReporter {
  /** Reports an error that the app recovered from but did not expect. */
  reportError(error: unknown): void;
  /** Adds a breadcrumb to later reports. */
  recordUploadFailure(failure: UploadFailure): void;
}
