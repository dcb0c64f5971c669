import { afterAll, beforeEach, expect, test } from 'vitest';
import { createOneOfEach } from '../support/apiRecords';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

let client;
beforeEach(async () => {
  client = await server.createClient();
});

/** Follows `next` through pages of two records, and returns `field` of each record by page. */
async function listPages(resource, field, after) {
  const query = new URLSearchParams({ limit: 2, ...(after && { after }) });
  const { items, next } = (await client.get(`/${resource}?${query}`)).body;
  const values = items.map(item => item[field]);
  return next === null
    ? [values]
    : [values, ...(await listPages(resource, field, next))];
}

async function createPhotos(count) {
  const photos = await Promise.all(
    Array.from({ length: count }, () =>
      client.create('/evidence', { kind: 'photo' }),
    ),
  );
  return photos.map(photo => photo.id).sort();
}

test('pages are in id order, and a full last page has no successor', async () => {
  const ids = await createPhotos(4);
  expect(await listPages('evidence', 'id')).toEqual([
    ids.slice(0, 2),
    ids.slice(2),
  ]);
});

test('a cursor survives the deletion of its record', async () => {
  const ids = await createPhotos(3);
  const { next } = (await client.get('/evidence?limit=2')).body;
  await client.delete(`/evidence/${ids[1]}`);
  expect(await listPages('evidence', 'id', next)).toEqual([[ids[2]]]);
});

test('modules are in position order', async () => {
  const { id: classId } = await client.create('/classes', { name: 'Art' });
  for (const position of [10, 2, 0, 2, 9])
    await client.create('/modules', { classId, title: 'Unit', position });
  expect(await listPages('modules', 'position')).toEqual([
    [0, 2],
    [2, 9],
    [10],
  ]);
});

test('announcements are newest first, a draft by its creation time', async () => {
  const { id: classId } = await client.create('/classes', { name: 'Art' });
  for (const fields of [
    { title: 'January', publishAt: '2020-01-01T00:00:00Z' },
    { title: 'March', publishAt: '2020-03-01T00:00:00Z' },
    { title: 'February', status: 'draft', createdAt: '2020-02-01T00:00:00Z' },
  ]) {
    await client.create('/announcements', { classId, body: 'News', ...fields });
  }
  expect(await listPages('announcements', 'title')).toEqual([
    ['March', 'February'],
    ['January'],
  ]);
});

test.each([
  ['students', 'classId', 'classes'],
  ['modules', 'classId', 'classes'],
  ['activities', 'classId', 'classes'],
  ['activities', 'moduleId', 'modules'],
  ['activities', 'matrixId', 'matrices'],
  ['announcements', 'classId', 'classes'],
  ['goals', 'studentId', 'students'],
  ['filings', 'classId', 'classes'],
  ['filings', 'studentId', 'students'],
  ['filings', 'activityId', 'activities'],
  ['filings', 'evidenceId', 'evidence'],
  ['grades', 'activityId', 'activities'],
  ['grades', 'studentId', 'students'],
])('%s are filtered by %s', async (resource, parameter, referencedResource) => {
  await createOneOfEach(client);
  const records = await createOneOfEach(client);
  const { body } = await client.get(
    `/${resource}?${parameter}=${records[referencedResource].id}`,
  );
  expect(body).toEqual({ items: [records[resource]], next: null });
});

test('filings are filtered by goalId', async () => {
  const { evidence, students, goals } = await createOneOfEach(client);
  const trial = await client.create('/filings', {
    evidenceId: evidence.id,
    studentId: students.id,
    purpose: 'goalTrial',
    goalIds: [goals.id],
    trialMet: false,
  });
  expect((await client.get(`/filings?goalId=${goals.id}`)).body.items).toEqual([
    trial,
  ]);
});

test('a record must match every filter', async () => {
  const { students } = await createOneOfEach(client);
  const { activities } = await createOneOfEach(client);
  const { body } = await client.get(
    `/grades?studentId=${students.id}&activityId=${activities.id}`,
  );
  expect(body.items).toEqual([]);
});

test.each([
  ['/students?limit=0', 'limit'],
  ['/students?limit=1001', '1000'],
  ['/students?limit=many', 'limit'],
  ['/students?classId=7', 'classId'],
  ['/students?classid=7', 'classid'],
  ['/students?after=7', 'after'],
  ['/modules?after=99999999999_00000000-0000-4000-8000-000000000000', 'after'],
  [
    '/announcements?after=2020-02-30T00:00:00Z_00000000-0000-4000-8000-000000000000',
    'after',
  ],
])('%s is refused with a message that names %s', async (path, expectedText) => {
  const { status, body } = await client.get(path);
  expect(status).toBe(422);
  expect(body.error.message).toContain(expectedText);
});
