import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createServer,
  findTeacherByEmail,
  parseSettings,
} from '@noticebook/server';
import type { FastifyInstance } from 'fastify';
import type { DevOptions } from '../launcher/options';
import { SAMPLE_TEACHER } from '../testLogins';
import { createDatabase, dropDatabase } from './database';
import { seedDatabase } from './seedDatabase';

/** Links in mail point at the server's `/app/`, which Expo serves in development. */
function registerAppRedirects(server: FastifyInstance, appUrl: string): void {
  const routeOptions = { config: { isPublic: true }, schema: { hide: true } };
  for (const url of ['/', '/app', '/app/*']) {
    server.get(url, routeOptions, (request, reply) =>
      reply.redirect(appUrl + request.url),
    );
  }
}

/** The development entry of the server: the real server on a seeded database of its own. */
export async function startDevServer(
  options: DevOptions,
  smtpUrl: string,
): Promise<FastifyInstance> {
  const { databaseName, dataDirectory, ports } = options;
  // Written last, so it is absent after an interrupted seed or when the media has been deleted.
  const seedMarkerPath = path.join(dataDirectory, 'seeded');
  if (options.shouldReset || !existsSync(seedMarkerPath)) {
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true, force: true });
  }
  await mkdir(dataDirectory, { recursive: true });

  const server = await createServer({
    settings: parseSettings({
      DATABASE_URL: await createDatabase(databaseName),
      PUBLIC_URL: options.apiUrl,
      MEDIA_DIR: path.join(dataDirectory, 'media'),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'noticebook@school.example',
      LOG_LEVEL: 'warn',
    }),
    corsOrigins: [options.appUrl, `http://localhost:${ports.app}`],
  });
  registerAppRedirects(server, options.appUrl);
  server.addHook('preClose', async () => server.server.closeAllConnections());

  try {
    const listeningUrl = await server.listen({
      host: options.bindAddress,
      port: ports.api,
    });
    if (!(await findTeacherByEmail(server.database, SAMPLE_TEACHER.email))) {
      await rm(seedMarkerPath, { force: true });
      await seedDatabase(server, listeningUrl);
      await writeFile(seedMarkerPath, '');
    }
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
