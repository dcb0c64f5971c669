import { existsSync } from 'node:fs';
import path from 'node:path';
import { loadEnvironment } from '@noticebook/server';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

function findChromium() {
  const { CHROMIUM_PATH: configuredPath } = loadEnvironment();
  if (configuredPath) return configuredPath;
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidate => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // A generated picture and tone feed the real capture code.
    args: ['--use-fake-device-for-media-stream', '--disable-quic'],
  };
}
