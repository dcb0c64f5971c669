import path from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Expo puts an MD5 of the content in the name of each script and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@][^/]*$/;

export const browserAppRoutes: FastifyPluginAsync<{
  directory: string;
}> = async (app, { directory }) => {
  await app.register(staticFiles, {
    root: path.resolve(directory),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });

  const routeOptions = { config: { isPublic: true }, schema: { hide: true } };

  for (const url of ['/', '/app']) {
    app.get(url, routeOptions, (_request, reply) => reply.redirect('/app/'));
  }

  app.get<{ Params: { '*': string } }>(
    '/app/*',
    routeOptions,
    (request, reply) => {
      const requestedPath = request.params['*'];
      // A path without an extension is a screen, which the app routes by itself.
      const filePath = path.extname(requestedPath)
        ? requestedPath
        : 'index.html';
      // Lets the service worker answer `/` and `/app`, which lie above its directory.
      if (filePath === 'service-worker.js')
        reply.header('service-worker-allowed', '/');
      return reply
        .header(
          'cache-control',
          HASHED_FILE_PATTERN.test(filePath)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        )
        .header('vary', 'accept-encoding')
        .sendFile(filePath);
    },
  );
};
