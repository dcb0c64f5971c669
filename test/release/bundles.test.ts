import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import zip from 'lodash/zip.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { EMPTY_TEACHER, SAMPLE_TEACHER } from '../../dev/testLogins';
import { exportApp } from '../support/exportApp';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const SERVER_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/dist');
const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/dist');
const EXPORT_TIMEOUT_MS = 15 * 60_000;

const RELEASE_MODULE_PATTERN = /^(app|domain|server|node_modules)\//;
const TOOLING_PACKAGE_PATTERN =
  /node_modules\/(@playwright|@testing-library|fast-check|jest[\w-]*|mailparser|smtp-server|vitest)\//;
const WORKSPACE_MODULE_PATTERN =
  /^\/domain\/src\/index\.ts$|\/services\/store\/|node_modules\/(@react-navigation|@sentry|@shopify\/flash-list|react-native-(gesture-handler|reanimated))\//;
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
beforeAll(() => exportApp('all', exportDirectory), EXPORT_TIMEOUT_MS);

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

describe('the scripts that index.html loads', () => {
  /** Maps each module's path to its source text. */
  function readModules() {
    const readExportedFile = filePath =>
      readFileSync(path.join(exportDirectory, filePath), 'utf8');
    const sourceMaps = readExportedFile('index.html')
      .match(/_expo\/[^"]+\.js/g)
      .map(scriptPath => JSON.parse(readExportedFile(`${scriptPath}.map`)));
    return new Map(
      sourceMaps.flatMap(({ sources, sourcesContent }) =>
        zip(sources, sourcesContent),
      ),
    );
  }

  test('contain no module that only signed-in screens need', () => {
    expect(
      [...readModules().keys()].filter(modulePath =>
        WORKSPACE_MODULE_PATTERN.test(modulePath),
      ),
    ).toEqual([]);
  });

  test.each(['en', 'es'])(
    'contain every section of %s texts that their modules read',
    language => {
      const modules = readModules();
      const sectionPaths = [...modules]
        .filter(([modulePath]) => modulePath.startsWith('/app/'))
        .flatMap(([, source]) => source.match(/(?<=\bt\(\s*['`])\w+/g) ?? [])
        .map(section => `/app/src/locales/${language}/${section}.ts`);
      expect(sectionPaths).toContain(`/app/src/locales/${language}/signIn.ts`);
      expect(
        sectionPaths.filter(sectionPath => !modules.has(sectionPath)),
      ).toEqual([]);
    },
  );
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
