import { isUtf8 } from 'node:buffer';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from './httpError';

function hasBody({ headers }: FastifyRequest): boolean {
  return (
    'transfer-encoding' in headers || Number(headers['content-length']) > 0
  );
}

/** Accepts UTF-8 JSON, or an empty body of any content type. */
export function registerBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (body.length === 0) done(null, undefined);
      else if (isUtf8(body)) void parseJson(request, body.toString(), done);
      else
        done(
          new HttpError(400, 'badRequest', 'The JSON body is not valid UTF-8'),
        );
    },
  );

  app.addContentTypeParser('*', async (request: FastifyRequest) => {
    if (hasBody(request) && !request.is404) {
      const [expectedType = 'application/json'] =
        request.routeOptions.schema?.consumes ?? [];
      throw new HttpError(
        415,
        'unsupportedMediaType',
        `Content-Type: expected ${expectedType}`,
      );
    }
  });
}
