import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { createServer } from './createServer';
import { OperatorError } from './operatorError';
import { loadEnvironment, parseSettings } from './settings';

const DRAIN_TIMEOUT_MS = 25_000;
/** Resolves alike from `server/src` and `server/dist`. */
const BROWSER_APP_URL = new URL('../../app/dist', import.meta.url);

/** Lets requests in progress finish. Clients retry those that outlast the timeout. */
async function drainServer(app: FastifyInstance): Promise<void> {
  app.log.info('draining');
  setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await app.close();
}

async function startServer(): Promise<void> {
  const settings = parseSettings(loadEnvironment());
  const { host, port } = settings;
  const app = await createServer({
    settings,
    browserAppDirectory: fileURLToPath(BROWSER_APP_URL),
  });
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => void drainServer(app));
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new OperatorError(
      `Cannot listen on HOST ${host} and PORT ${port}: ${(error as Error).message}`,
    );
  }
}

try {
  await startServer();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
