import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifyServerOptions,
} from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** Omits the message and all other properties: PostgreSQL and parsers quote their input there. */
function serializeError({ name, code, message, stack = '' }: FastifyError) {
  const frames = stack.replace(message, '').match(/^ {4}at .*$/gm) ?? [];
  return { type: name, code, message: '[redacted]', stack: frames.join('\n') };
}

/** Has the route pattern in place of the URL, whose query may hold a name or a signature. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function buildLoggerOptions(
  level: Settings['logLevel'],
  stream: LogStream | undefined,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: { err: serializeError, req: serializeRequest },
    hooks: {
      // Without a message argument, pino logs the error's own message.
      logMethod(parameters, log) {
        const [value, message] = parameters;
        if (typeof value === 'object' && !message)
          log.call(this, value, 'error');
        else log.apply(this, parameters);
      },
    },
  };
}

export async function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.log.info(
    {
      ...serializeRequest(request),
      teacherId: request.session?.teacherId,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
}
