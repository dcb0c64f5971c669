import { existsSync } from 'node:fs';
import path from 'node:path';
import { loadEnvironment } from '@noticebook/server';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

const DISABLED_FEATURES = [
  // Each browser context otherwise renders an address bar, which costs a second of CPU.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // The flag replaces Playwright's own, so its features are repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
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
    args: [
      // A generated picture and tone feed the real capture code.
      '--use-fake-device-for-media-stream',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}
