import type { ImportFailureReason } from './types';

export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly reason: ImportFailureReason;

  constructor(reason: ImportFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
