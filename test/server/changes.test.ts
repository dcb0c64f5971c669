import { afterAll, beforeEach, expect, test } from 'vitest';
import { createOneOfEach, pullPages } from '../support/apiRecords';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const SERVER_RESTORED = {
  status: 409,
  body: { error: { code: 'serverRestored' } },
};

let client;
beforeEach(async () => {
  client = await server.createClient();
});

/** Writes `recordCount` records in one version. */
function createClassWithStudents(recordCount) {
  const newStudents = Array.from({ length: recordCount - 1 }, () => ({
    firstName: 'Ada',
  }));
  return client.create('/classes', { name: 'Art', newStudents });
}

test('an empty workspace is at version 0', async () => {
  expect((await client.get('/changes')).body).toEqual({
    version: 0,
    stamp: null,
    latestVersion: 0,
    changes: [],
  });
});

test('a first pull has each record once', async () => {
  const records = await createOneOfEach(client);
  const [{ changes }] = await pullPages(client);
  const expected = Object.entries(records).map(([resource, record]) => ({
    resource,
    id: record.id,
    record,
  }));
  expect(changes).toHaveLength(expected.length);
  expect(changes).toEqual(expect.arrayContaining(expected));
});

test('a first pull includes removals', async () => {
  const { id } = await client.create('/evidence', { kind: 'photo' });
  await client.delete(`/evidence/${id}`, { permanent: true });
  const [{ changes }] = await pullPages(client);
  expect(changes).toEqual([{ resource: 'evidence', id, record: null }]);
});

test('a record that is created again replaces its removal', async () => {
  const { id } = await client.create('/evidence', { kind: 'photo' });
  await client.delete(`/evidence/${id}`, { permanent: true });
  const record = await client.create('/evidence', { id, kind: 'photo' });
  const [{ changes }] = await pullPages(client);
  expect(changes).toEqual([{ resource: 'evidence', id, record }]);
});

test("a later pull has only newer changes, with the last write's version and stamp", async () => {
  await client.create('/classes', { name: 'Art' });
  const { body: record, headers } = await client.post('/classes', {
    name: 'Music',
  });
  expect(await pullPages(client, 1)).toEqual([
    {
      version: 2,
      latestVersion: 2,
      stamp: headers.get('sync-stamp'),
      changes: [{ resource: 'classes', id: record.id, record }],
    },
  ]);
});

test('a pull with nothing new is under 1 kB, headers included', async () => {
  await createClassWithStudents(100);
  const response = await client.fetch('/changes?since=1');
  const headerText = [...response.headers]
    .map(header => `${header.join(': ')}\r\n`)
    .join('');
  expect(headerText.length + (await response.text()).length).toBeLessThan(1000);
});

test('a page ends on the first whole version after 2,000 changes', async () => {
  for (const recordCount of [1500, 700, 10])
    await createClassWithStudents(recordCount);
  const pages = await pullPages(client);
  expect(
    pages.map(page => [page.version, page.latestVersion, page.changes.length]),
  ).toEqual([
    [2, 3, 2200],
    [3, 3, 10],
  ]);
});

test('a record that changes between two pages is in the second too', async () => {
  const { id } = await createClassWithStudents(2000);
  await createClassWithStudents(1);
  const { body: firstPage } = await client.get('/changes');
  const { body: record } = await client.patch(`/classes/${id}`, {
    name: 'Music',
  });
  const [secondPage] = await pullPages(client, firstPage.version);
  expect(secondPage.changes.at(-1)).toEqual({
    resource: 'classes',
    id,
    record,
  });
});

test('a page that is read during writes holds exactly the versions that it names', async () => {
  for (let round = 0; round < 20; round += 1) {
    const [, , [page]] = await Promise.all([
      createClassWithStudents(3),
      createClassWithStudents(3),
      createClassWithStudents(3).then(() => pullPages(client)),
    ]);
    expect(page.changes).toHaveLength(page.version * 3);
  }
});

test('a large page is compressed', async () => {
  await createClassWithStudents(100);
  expect((await client.get('/changes')).headers.get('content-encoding')).toBe(
    'gzip',
  );
});

test('an unknown stamp is refused as serverRestored', async () => {
  await client.create('/classes', { name: 'Art' });
  expect(
    await client.get('/changes?since=1', {
      headers: { 'sync-stamp': 'unknown' },
    }),
  ).toMatchObject(SERVER_RESTORED);
});

test('a version beyond the newest is refused as serverRestored', async () => {
  expect(await client.get('/changes?since=99999999999')).toMatchObject(
    SERVER_RESTORED,
  );
});
