import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { listServerRecords } from '../support/apiRecords';
import {
  restartApp,
  setApiReachable,
  signInAndSync,
} from '../support/browser/actions';
import {
  openCapture,
  saveToInbox,
  takePhoto,
} from '../support/browser/capture';
import {
  test as baseTest,
  browserAppDirectory,
  expect,
} from '../support/browser/fixtures';
import { getButton, getRow } from '../support/browser/locators';
import { startTestServer } from '../support/server';

const NEW_VERSION_TAG = '<meta name="version" content="2" />';

baseTest.use({ serviceWorkers: 'allow' });

function waitForServiceWorker(page: Page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

function listCachedPaths(page: Page) {
  return page.evaluate(async () => {
    const paths = [];
    for (const cacheName of await caches.keys()) {
      const requests = await (await caches.open(cacheName)).keys();
      paths.push(...requests.map(request => new URL(request.url).pathname));
    }
    return paths;
  });
}

/** Each test has its own server and copy of the web build, which it can stop or upgrade. */
const test = baseTest.extend({
  deployment: async ({}, provide, testInfo) => {
    const directory = testInfo.outputPath('web');
    cpSync(browserAppDirectory, directory, { recursive: true });
    const server = await startTestServer({ browserAppDirectory: directory });
    await provide({
      server,
      directory,
      stopListening() {
        server.app.server.close();
        server.app.server.closeAllConnections();
      },
      publishNewVersion() {
        const pagePath = path.join(directory, 'index.html');
        const html = readFileSync(pagePath, 'utf8');
        writeFileSync(
          pagePath,
          html.replace('<head>', `<head>${NEW_VERSION_TAG}`),
        );
        execFileSync(process.execPath, [
          'app/scripts/buildServiceWorker.mjs',
          directory,
        ]);
      },
    });
    await server.stop();
  },
  baseURL: ({ deployment }, provide) => provide(deployment.server.url),
  account: async ({ deployment }, provide) =>
    provide(await deployment.server.addTeacher()),
  api: async ({ deployment, account }, provide) =>
    provide(await deployment.server.signIn(account)),
});

test.beforeEach(async ({ page, account, api }) => {
  await api.create('/classes', { name: 'Year 3 Science', term: 'Spring' });
  await signInAndSync(page, account);
  await waitForServiceWorker(page);
});

test('the browser can install the app', async ({ page, context }) => {
  const devToolsSession = await context.newCDPSession(page);

  const { installabilityErrors } = await devToolsSession.send(
    'Page.getInstallabilityErrors',
  );

  // Every Playwright context is a private window.
  expect(installabilityErrors.map(error => error.errorId)).toEqual([
    'in-incognito',
  ]);
});

test('the app starts without a server, at the typed address and at a screen', async ({
  page,
  deployment,
}) => {
  deployment.stopListening();

  const newPage = await restartApp(page);
  await getRow(newPage, 'Year 3 Science').click();
  await newPage.reload();

  await expect(newPage.getByRole('tab', { name: 'Students' })).toBeVisible();
});

test('the cache holds the files of the build, and no API response', async ({
  page,
  deployment,
}) => {
  const buildPaths = readdirSync(deployment.directory, { recursive: true })
    .filter(filePath =>
      /\.(html|js|ttf|woff2|png|ico|webmanifest)$/.test(filePath),
    )
    .filter(filePath => filePath !== 'service-worker.js')
    .map(filePath => `/app/${filePath}`);

  expect((await listCachedPaths(page)).sort()).toEqual(buildPaths.sort());
});

test('opening an API address reaches the server', async ({ page }) => {
  const response = await page.goto('/health');

  expect(response.headers()['content-type']).toContain('json');
});

test.describe('a new version', () => {
  function returnToApp(page: Page) {
    return page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  function getVersionTag(page: Page) {
    return page.locator('meta[name=version]');
  }

  function waitForDownload(page: Page) {
    return expect
      .poll(() =>
        page.evaluate(
          async () => (await navigator.serviceWorker.ready).waiting?.state,
        ),
      )
      .toBe('installed');
  }

  test.beforeEach(({ deployment }) => deployment.publishNewVersion());

  test('sends a photo that was unsent at the update', async ({ page, api }) => {
    await setApiReachable(page, false);
    await openCapture(page);
    await takePhoto(page);
    await saveToInbox(page);
    await returnToApp(page);

    await getButton(page, 'Update').click();
    await expect(getVersionTag(page)).toBeAttached();
    await expect(page.getByText('1 capture to file')).toBeVisible();
    await setApiReachable(page, true);

    await expect
      .poll(() => listServerRecords(api, 'evidence'))
      .toMatchObject([{ kind: 'photo', uploadState: 'uploaded' }]);
  });

  test('leaves an open form as it is', async ({ page }) => {
    await getButton(page, 'Create class').click();
    const nameField = page.getByRole('textbox', { name: 'Class name' });
    await nameField.fill('Reading');

    await returnToApp(page);
    await waitForDownload(page);

    await expect(nameField).toHaveValue('Reading');
    await expect(getButton(page, 'Update')).toBeHidden();
  });

  test('starts by itself at the next launch', async ({ page }) => {
    await returnToApp(page);
    await waitForDownload(page);

    const newPage = await restartApp(page);

    await expect(getVersionTag(newPage)).toBeAttached();
  });
});
