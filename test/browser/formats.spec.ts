import type { Page } from '@playwright/test';
import { readDeviceSample, SAMPLE_NAMES } from '../formats/samples';
import { setApiReachable } from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';

/** Creates the browser's version 1 databases before the app has ever run. */
async function writeBrowserStorage(page: Page, contents) {
  await page.goto('/health');
  await page.evaluate(async ({ session, values, directory, files = [] }) => {
    const createDatabase = (name, fillDatabase) =>
      new Promise(resolve => {
        const request = indexedDB.open(name, 1);
        request.onupgradeneeded = () => fillDatabase(request.result);
        request.onsuccess = () => resolve(request.result.close());
      });
    if (session)
      localStorage.setItem('noticebook.session', JSON.stringify(session));
    await createDatabase('noticebook', database => {
      const store = database.createObjectStore('values');
      for (const [key, json] of Object.entries(values)) store.put(json, key);
    });
    await createDatabase('noticebook-media', database => {
      database
        .createObjectStore('recordingChunks', { autoIncrement: true })
        .createIndex('evidenceId', 'evidenceId');
      const store = database.createObjectStore('files');
      for (const { name, bytes } of files) {
        const blob = new Blob([new Uint8Array(bytes)]);
        store.put({ name, blob, modifiedAt: 0 }, [directory, name]);
      }
    });
  }, contents);
}

for (const sampleName of SAMPLE_NAMES) {
  test(`an offline browser opens sample ${sampleName}`, async ({
    page,
    server,
  }) => {
    const sample = readDeviceSample(sampleName, server.url);
    const { account, ...values } = sample.values;
    await writeBrowserStorage(page, {
      session: { ...JSON.parse(account), token: sample.keychain.sessionToken },
      values,
      directory: `${sample.scope}/unsent`,
      files: sample.unsentFiles.map(({ name, bytes }) => ({
        name,
        bytes: [...bytes],
      })),
    });
    await setApiReachable(page, false);
    await page.goto('/app/');

    await expect(
      page.getByText('Year 4 Nature', { exact: true }),
    ).toBeVisible();
    await getButton(page, 'Open menu').click();
    await page.getByRole('button', { name: /^Settings/ }).click();
    await expect(page.getByText('Pending uploads · 2')).toBeVisible();
    await getButton(page, 'Sign out').click();
    await expect(page.getByText('Half a thought')).toBeVisible();
  });
}

test('storage of a newer release asks for an update', async ({ page }) => {
  await writeBrowserStorage(page, {
    values: { formatVersions: '{"outbox":99}' },
  });
  await page.goto('/app/');

  await expect(page.getByText('Noticebook needs an update')).toBeVisible();
});
