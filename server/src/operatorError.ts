export const EXIT_CODES = {
  failure: 1,
  usage: 2,
  notFound: 3,
  damagedData: 4,
} as const;

/** A failure that the operator can correct. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
  readonly exitCode: number;

  constructor(message: string, exitCode: number = EXIT_CODES.failure) {
    super(message);
    this.exitCode = exitCode;
  }
}
