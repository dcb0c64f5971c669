import {
  errorResponseSchema,
  type ApiErrorBody,
} from '@noticebook/domain/signIn';
import type { z } from 'zod';

export interface HttpResponse {
  status: number;
  /** The parsed JSON body, or the raw text if it is not JSON. */
  body: unknown;
  headers: Record<string, string>;
}

export type ApiFailure =
  /** A 4xx from our server. Repeating the request cannot succeed. */
  | { kind: 'refused'; status: number; error: ApiErrorBody }
  /** A 401 from our server. */
  | { kind: 'unauthorized'; error: ApiErrorBody }
  /** A 429 from our server. */
  | { kind: 'throttled' }
  /** A 5xx, a 408, or a response that is not ours, such as a captive portal's. */
  | { kind: 'failed' }
  /** No response: a network error or a timeout. */
  | { kind: 'unreachable' };

export type ApiResult<Data> =
  { kind: 'ok'; data: Data; headers: Record<string, string> } | ApiFailure;

/** Maps a response to a result. A 2xx counts as `ok` only if its body matches `responseSchema`. */
export function classifyResponse<Data>(
  { status, body, headers }: HttpResponse,
  responseSchema: z.ZodType<Data>,
): ApiResult<Data> {
  if (status >= 200 && status < 300) {
    const result = responseSchema.safeParse(body);
    return result.success
      ? { kind: 'ok', data: result.data, headers }
      : { kind: 'failed' };
  }
  const error = errorResponseSchema.safeParse(body).data?.error;
  if (!error || status < 400 || status >= 500 || status === 408)
    return { kind: 'failed' };
  if (status === 401) return { kind: 'unauthorized', error };
  if (status === 429) return { kind: 'throttled' };
  return { kind: 'refused', status, error };
}

/** An `ApiFailure` as an exception, for requests that a user waits for. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request ended with result ${failure.kind}`);
    this.failure = failure;
  }
}

export function unwrapResult<Data>(result: ApiResult<Data>): Data {
  if (result.kind === 'ok') return result.data;
  throw new ApiError(result);
}
