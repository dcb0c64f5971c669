import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import {
  LIMITS,
  Refusal,
  type ApiErrorBody,
  type RefusalCode,
} from '@noticebook/domain';
import {
  errorCodes,
  type ConnectionError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import camelCase from 'lodash/camelCase.js';
import { HttpError } from './httpError';

const refusalStatusCodes: Partial<Record<RefusalCode, number>> = {
  notFound: 404,
  alreadyExists: 409,
  conflict: 409,
};

function convertToHttpError(error: Error & { statusCode?: number }): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof Refusal)
    return new HttpError(
      refusalStatusCodes[error.code] ?? 422,
      error.code,
      error.message,
      error.details,
    );
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    const limit = LIMITS.jsonBodyBytes;
    return new HttpError(
      413,
      'bodyTooLarge',
      `The JSON body exceeds the limit of ${limit / 2 ** 20} MB`,
      { limit },
    );
  }
  const { statusCode = 500, message } = error;
  return statusCode >= 400 && statusCode < 500
    ? new HttpError(statusCode, camelCase(STATUS_CODES[statusCode]), message)
    : new HttpError(
        500,
        'internalError',
        'The server failed to complete the request',
      );
}

export function handleError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = convertToHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  if (statusCode === 429) reply.header('retry-after', details.limit);
  const body: ApiErrorBody = { code, message, ...details };
  reply
    .status(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send({ error: body });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new HttpError(
    404,
    'routeNotFound',
    `No ${request.method} route has this path. See /openapi.json`,
  );
}

/** Answers a request that Node's HTTP parser rejected, for which Fastify creates no reply. */
export function handleClientError(
  error: ConnectionError,
  socket: Socket,
): void {
  // Any other parser error is a transport fault. Our error body would make the app treat it as a refusal instead of retrying.
  if (error.code === 'HPE_HEADER_OVERFLOW' && socket.writable) {
    const body = JSON.stringify({
      error: {
        code: 'headersTooLarge',
        message: `The URL and headers exceed the limit of ${maxHeaderSize} bytes`,
        limit: maxHeaderSize,
      },
    });
    socket.write(
      [
        `HTTP/1.1 431 ${STATUS_CODES[431]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
