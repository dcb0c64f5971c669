import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { HEADERS } from '@noticebook/domain';
import type { FastifyInstance } from 'fastify';

const PREFLIGHT_MAX_AGE_SECONDS = 600;
const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

export async function registerSecurityHeaders(
  app: FastifyInstance,
  corsOrigins: string[],
): Promise<void> {
  const isCorsEnabled = corsOrigins.length > 0;
  const { sentryOrigin } = app.settings;

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web inserts its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: LOCAL_SOURCES,
        mediaSrc: LOCAL_SOURCES,
        connectSrc: sentryOrigin
          ? [...LOCAL_SOURCES, sentryOrigin]
          : LOCAL_SOURCES,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginResourcePolicy: {
      policy: isCorsEnabled ? 'cross-origin' : 'same-origin',
    },
    strictTransportSecurity: app.settings.publicUrl.startsWith('https:') && {
      includeSubDomains: false,
    },
  });

  // Keeps student data out of browser and proxy caches. A route may override it.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  if (isCorsEnabled) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [HEADERS.version, HEADERS.stamp, 'retry-after'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
}
