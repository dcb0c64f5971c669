import type { ApiErrorBody } from '@noticebook/domain';

type ErrorDetails = Omit<ApiErrorBody, 'code' | 'message'>;

/** Thrown to answer `statusCode` with `{error: {code, message, ...details}}`. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly statusCode: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(
    statusCode: number,
    code: string,
    message: string,
    details: ErrorDetails = {},
  ) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}
