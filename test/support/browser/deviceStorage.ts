import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

/** Replaces typing hundreds of changes: stores pending entries, which the app reads at its next load. */
export async function storePendingEntries(page: Page, calls) {
  const [, scope] = (await readStoredText(page)).match(/"retention\/(.+?)"/);
  const items = calls.map(
    (
      { id = randomUUID(), recordIds = [], createdIds = [], ...call },
      index,
    ) => {
      const entry = {
        formatVersion: 1,
        id,
        sequence: Date.now() + index,
        idempotencyKey: randomUUID(),
        createdAt: new Date().toISOString(),
        call,
        recordIds,
        createdIds,
        state: { type: 'pending' },
      };
      return [`${scope}/outbox/${entry.id}`, JSON.stringify(entry)];
    },
  );
  await page.evaluate(async storageItems => {
    const request = indexedDB.open('noticebook');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    for (const [key, json] of storageItems)
      transaction.objectStore('values').put(json, key);
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }, items);
}

/** The keys and values in the app's IndexedDB store and in localStorage, as one text. */
export function readStoredText(page: Page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open('noticebook'));
    const store = database.transaction('values').objectStore('values');
    const contents = await Promise.all([
      getResult(store.getAllKeys()),
      getResult(store.getAll()),
    ]);
    return JSON.stringify([contents, { ...localStorage }]);
  });
}
