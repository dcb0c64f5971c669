import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Writes the release bundles of `platform` and their source maps to `outputDirectory`. */
export async function exportApp(platform, outputDirectory) {
  await promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: APP_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}
