import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { build } from 'esbuild';
import { createLogAudit } from './logAudit';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');
const HEAP_LIMIT_MB = 128;

/** Tests put this word in the text that they send, and no server process may log it. */
export const LOG_MARKER = 'Marker';

/** The output directory is inside the workspace, so that the bundle's imports resolve. */
async function buildBundle() {
  const cacheDirectory = path.join(SERVER_DIRECTORY, 'node_modules/.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(cacheDirectory, 'server-'));
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: ['src/main.ts'],
    outfile: path.join(outputDirectory, 'main.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@noticebook/domain': '../domain/src/index.ts' },
  });
  return outputDirectory;
}

function spawnBundle(bundleDirectory, environment, logAudit) {
  const child = spawn(
    process.execPath,
    [`--max-old-space-size=${HEAP_LIMIT_MB}`, 'main.mjs'],
    {
      cwd: bundleDirectory,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        SMTP_URL: '',
        ...environment,
      },
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  const url = new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      // Wrapped, because SIGKILL can cut a line of JSON short.
      logAudit.addLogLine(JSON.stringify({ line }));
      const match = line.match(/Server listening at (http:[^"]+)/);
      if (match) resolve(match[1]);
    });
    exitCode.then(() => reject(new Error(`The server exited: ${errorOutput}`)));
  });

  function assertRunning() {
    if (child.exitCode !== null || child.signalCode !== null)
      throw new Error(`The server exited by itself: ${errorOutput}`);
  }

  return { child, url, exitCode, assertRunning };
}

/** Runs the release entry point in a child process with a capped heap. */
export async function startBundledServer(environment) {
  const bundleDirectory = await buildBundle();
  const logAudit = createLogAudit();
  logAudit.addPrivateValues(LOG_MARKER);
  const spawnServer = () => spawnBundle(bundleDirectory, environment, logAudit);
  let current = spawnServer();
  let pendingUrl = current.url;
  await pendingUrl;

  /** Resolves with the exit code. */
  function sendSignal(signal) {
    current.child.kill(signal);
    return current.exitCode;
  }

  return {
    logAudit,
    sendSignal,

    /** Waits during a restart, so that no request goes to a port that was released. */
    async getUrl() {
      const url = await pendingUrl;
      current.assertRunning();
      return url;
    },

    async killAndRestart(beforeRestart?) {
      current.assertRunning();
      pendingUrl = sendSignal('SIGKILL').then(async () => {
        await beforeRestart?.();
        current = spawnServer();
        return current.url;
      });
      await pendingUrl;
    },

    async stop() {
      await pendingUrl.finally(() => sendSignal('SIGKILL'));
      await rm(bundleDirectory, { recursive: true });
      logAudit.assertNoLeak();
    },
  };
}
