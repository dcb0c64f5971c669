import { LIMITS } from '@noticebook/domain';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { accountRoutes } from './auth/accountRoutes';
import { registerAuthentication } from './auth/authentication';
import { authRoutes } from './auth/authRoutes';
import { magicLinkRoutes } from './auth/magicLinkRoutes';
import type { DatabasePool } from './database/databasePool';
import { openDatabase } from './database/openDatabase';
import { exportRoutes } from './exports/exportRoutes';
import { registerBodyParsers } from './http/bodyParsers';
import { browserAppRoutes } from './http/browserAppRoutes';
import {
  handleClientError,
  handleError,
  handleUnknownRoute,
} from './http/errorHandler';
import { healthRoutes } from './http/healthRoutes';
import {
  buildLoggerOptions,
  logResponse,
  type LogStream,
} from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerSchemaCompilers } from './http/validation';
import { startJobs } from './jobs/startJobs';
import { createSmtpMailer } from './mail/smtpMailer';
import { mediaRoutes } from './media/mediaRoutes';
import type { MediaStore } from './media/store/mediaStore';
import {
  assertNoRestoreInProgress,
  openMediaStore,
} from './media/store/openMediaStore';
import { changesRoutes } from './records/routes/changesRoutes';
import { readRoutes } from './records/routes/readRoutes';
import { Workspaces } from './records/workspaces';
import { writeRoutes } from './records/routes/writeRoutes';
import { rosterRoutes } from './rosters/rosterRoutes';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    database: DatabasePool;
    workspaces: Workspaces;
  }
}

export interface ServerOptions {
  settings: Settings;
  /** The exported browser app, to serve under `/app/`. */
  browserAppDirectory?: string;
  /** Other origins whose pages may call the API. */
  corsOrigins?: string[];
  /** Defaults to the store that `settings` name. */
  mediaStore?: MediaStore;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

/** Requests have no overall timeout, because a video upload on a slow link may take hours. */
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

async function registerRoutes(
  app: FastifyInstance,
  { browserAppDirectory, corsOrigins = [] }: ServerOptions,
  mediaStore: MediaStore,
): Promise<void> {
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onResponse', logResponse);
  registerBodyParsers(app);
  registerSchemaCompilers(app);
  await registerSecurityHeaders(app, corsOrigins);
  registerAuthentication(app);
  await registerOpenApi(app);

  await app.register(healthRoutes);
  await app.register(authRoutes);
  await app.register(magicLinkRoutes);
  await app.register(accountRoutes);
  await app.register(readRoutes);
  await app.register(writeRoutes);
  await app.register(changesRoutes);
  await app.register(rosterRoutes);
  await app.register(mediaRoutes, { store: mediaStore });
  await app.register(exportRoutes, { store: mediaStore });
  if (browserAppDirectory)
    await app.register(browserAppRoutes, { directory: browserAppDirectory });
}

/** Migrates the database, starts the jobs and returns a server that is not listening yet. `close` drains requests and jobs. */
export async function createServer(
  options: ServerOptions,
): Promise<FastifyInstance> {
  const { settings, logStream } = options;
  const app = fastify({
    logger: buildLoggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    trustProxy: settings.trustProxy,
    clientErrorHandler: handleClientError,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });

  const mediaStore = options.mediaStore ?? (await openMediaStore(settings));
  await assertNoRestoreInProgress(mediaStore);
  const database = await openDatabase(settings.databaseUrl, error =>
    app.log.warn({ err: error }, 'database connection lost'),
  );
  app.decorate('settings', settings);
  app.decorate('database', database);
  app.decorate('workspaces', new Workspaces(database, app.log));
  // Otherwise a keep-alive connection that was busy when `close` was called delays it until its timeout.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });

  try {
    await registerRoutes(app, options, mediaStore);
    const mailer = settings.mail && createSmtpMailer(settings.mail);
    const stopJobs = await startJobs(app, { mediaStore, mailer });
    app.addHook('onClose', async () => {
      await stopJobs();
      await database.destroy();
    });
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return app;
}
