import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_DIRECTORY, type DevOptions } from './options';

const POLL_INTERVAL_MS = 500;
const REBUILD_INTERVAL_MS = 10_000;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface ExpoServer {
  /** Resolves when the process has ended, for any reason. */
  exitCode: Promise<number | null>;
  stop(): Promise<void>;
}

export function buildExpoCommand(options: DevOptions): {
  args: string[];
  environment: Record<string, string>;
} {
  return {
    args: [
      'start',
      options.isLan ? '--lan' : '--localhost',
      '--port',
      String(options.ports.app),
    ],
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Skips the download of React Native's standalone debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: options.apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: options.publicAddress,
    },
  };
}

export function startExpoServer(options: DevOptions): ExpoServer {
  const { args, environment } = buildExpoCommand(options);
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  return {
    exitCode,
    async stop() {
      child.kill();
      await exitCode;
    },
  };
}

async function fetchUntilOk(
  url: URL,
  intervalMs: number,
  signal: AbortSignal,
): Promise<string> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => undefined);
    if (response?.ok) return response.text();
    await sleep(intervalMs, undefined, { signal });
  }
}

/** Resolves once Expo has built the browser bundle. Expo prints a build error, and the build is retried. */
export async function waitForBundle(
  { appUrl }: DevOptions,
  signal: AbortSignal,
): Promise<void> {
  const html = await fetchUntilOk(new URL(appUrl), POLL_INTERVAL_MS, signal);
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${appUrl} loads no bundle`);
  await fetchUntilOk(new URL(bundlePath, appUrl), REBUILD_INTERVAL_MS, signal);
}
