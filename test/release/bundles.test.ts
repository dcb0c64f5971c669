import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { EMPTY_TEACHER, SAMPLE_TEACHER } from '../../dev/testLogins';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const SERVER_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/dist');
const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/dist');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPORT_TIMEOUT_MS = 15 * 60_000;

const RELEASE_MODULE_PATTERN = /^(app|domain|server|node_modules)\//;
const TOOLING_PACKAGE_PATTERN =
  /node_modules\/(@playwright|@testing-library|fast-check|jest[\w-]*|mailparser|smtp-server|vitest)\//;
const TEST_LOGIN_VALUES = [SAMPLE_TEACHER, EMPTY_TEACHER].flatMap(
  Object.values,
);

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'noticebook-export-'));

function listFiles(directory, extension = '') {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && entry.name.endsWith(extension))
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

function getBundleDirectory(platform) {
  return path.join(exportDirectory, '_expo/static/js', platform);
}

/** Metro writes paths from the repository root. Generated modules have names without a leading slash. */
function listMetroModules(platform) {
  return listFiles(getBundleDirectory(platform), '.map')
    .flatMap(mapPath => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
    .filter(source => source.startsWith('/'))
    .map(source => source.slice(1));
}

/** esbuild starts each module with a comment that holds its path. */
function listServerModules() {
  const bundle = readFileSync(
    path.join(SERVER_BUILD_DIRECTORY, 'main.js'),
    'utf8',
  );
  return [...bundle.matchAll(/^\/\/ (\S+\.\w+)$/gm)].map(([, source]) =>
    path.posix.join('server', source),
  );
}

function describeMetroBundle(
  platform,
  directory = getBundleDirectory(platform),
) {
  return {
    name: platform,
    entry: 'app/index.ts',
    directory,
    listModules: () => listMetroModules(platform),
  };
}

// One export covers all three platforms. The web part reuses the cache of `npm run build`.
beforeAll(async () => {
  await promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      'all',
      '--source-maps',
      '--output-dir',
      exportDirectory,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'app'),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(exportDirectory, { recursive: true, force: true }));

describe.each([
  {
    name: 'server',
    entry: 'server/src/main.ts',
    directory: SERVER_BUILD_DIRECTORY,
    listModules: listServerModules,
  },
  describeMetroBundle('web', WEB_BUILD_DIRECTORY),
  describeMetroBundle('ios'),
  describeMetroBundle('android'),
])('the $name bundle', ({ entry, directory, listModules }) => {
  test('contains the release entry and the domain', () => {
    expect(listModules()).toEqual(
      expect.arrayContaining([entry, 'domain/src/routes.ts']),
    );
  });

  test('contains no module from outside the release workspaces', () => {
    expect(
      listModules().filter(
        modulePath => !RELEASE_MODULE_PATTERN.test(modulePath),
      ),
    ).toEqual([]);
  });

  test('contains no development or test package', () => {
    expect(
      listModules().filter(modulePath =>
        TOOLING_PACKAGE_PATTERN.test(modulePath),
      ),
    ).toEqual([]);
  });

  test('contains no test login', () => {
    const bytes = Buffer.concat(
      listFiles(directory).map(filePath => readFileSync(filePath)),
    );
    expect(TEST_LOGIN_VALUES.filter(value => bytes.includes(value))).toEqual(
      [],
    );
  });
});

describe.each(['ios', 'android'])('the %s export', platform => {
  test('compiles to Hermes bytecode', () => {
    expect(listFiles(getBundleDirectory(platform), '.hbc')).toHaveLength(1);
  });

  test('contains no browser implementation', () => {
    const browserModulePattern =
      /^app\/src\/.*\.web\.tsx?$|node_modules\/(idb|react-native-web)\//;
    expect(
      listMetroModules(platform).filter(modulePath =>
        browserModulePattern.test(modulePath),
      ),
    ).toEqual([]);
  });
});

describe('the served web build', () => {
  test('has the same content hashes as the export whose modules were inspected', () => {
    const listScriptNames = directory =>
      listFiles(directory, '.js').map(filePath => path.basename(filePath));
    expect(listScriptNames(path.join(WEB_BUILD_DIRECTORY, '_expo'))).toEqual(
      listScriptNames(getBundleDirectory('web')),
    );
  });

  test('has no source map', () => {
    expect(listFiles(WEB_BUILD_DIRECTORY, '.map')).toEqual([]);
  });
});
