import { networkInterfaces } from 'node:os';
import { loadEnvironment, OperatorError } from '@noticebook/server';
import { startExpoServer, waitForBundle } from './launcher/expoServer';
import { resolveDevOptions } from './launcher/options';
import { assertPortsAvailable } from './launcher/ports';
import { formatSummary } from './launcher/summary';
import { startMailCatcher } from './mail/mailCatcher';
import { startDevServer } from './server/devServer';

const shutdown = new AbortController();
const cleanups: (() => Promise<unknown>)[] = [];

/** Runs until Expo exits or `signal` aborts. */
async function runDevEnvironment(signal: AbortSignal): Promise<void> {
  const options = resolveDevOptions(
    process.argv.slice(2),
    loadEnvironment(),
    networkInterfaces(),
  );
  const { ports } = options;
  await assertPortsAvailable(options);

  const mailCatcher = await startMailCatcher({
    smtpPort: ports.smtp,
    inboxPort: ports.inbox,
  });
  cleanups.push(() => mailCatcher.close());

  console.log(`Preparing the database ${options.databaseName}.`);
  const server = await startDevServer(options, mailCatcher.smtpUrl);
  cleanups.push(() => server.close());

  signal.throwIfAborted();
  console.log('Building the app. The first build takes a minute or two.');
  const expoServer = startExpoServer(options);
  cleanups.push(() => expoServer.stop());
  signal.addEventListener('abort', () => void expoServer.stop());
  const expoExit = expoServer.exitCode.then(exitCode => {
    if (!signal.aborted) process.exitCode = exitCode ?? 1;
    shutdown.abort();
  });

  await waitForBundle(options, signal);
  console.log(formatSummary(options));
  await expoExit;
}

for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdown.abort());
}

try {
  await runDevEnvironment(shutdown.signal);
} catch (error) {
  if (!shutdown.signal.aborted) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exitCode = 1;
  }
} finally {
  for (const cleanup of cleanups.toReversed()) await cleanup();
}
