import type { RefusalDetails } from '@noticebook/domain';

/** Thrown to answer `statusCode` with `{error: {code, message, ...details}}`. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly statusCode: number;
  readonly code: string;
  readonly details: RefusalDetails;

  constructor(
    statusCode: number,
    code: string,
    message: string,
    details: RefusalDetails = {},
  ) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}
