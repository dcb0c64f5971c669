import { commandRoutes, RESOURCES } from '@noticebook/domain';
import { afterAll, expect, test } from 'vitest';
import { createOneOfEach, pullPages } from '../support/apiRecords';
import { queryDatabase } from '../support/database';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const owner = await server.createClient();
const ownerRecords = await createOneOfEach(owner);
const ownerPages = await pullPages(owner);
const colleague = await server.createClient();
const colleagueRecords = await createOneOfEach(colleague);

const routesWithIds = [
  ...RESOURCES.map(resource => ({ method: 'GET', path: `/${resource}/:id` })),
  ...Object.values(commandRoutes).filter(route => route.path.includes(':id')),
];

test.each(routesWithIds)(
  "$method $path answers another teacher's id like an unknown id",
  async ({ method, path }) => {
    const resource = path.split('/')[1];
    const ownerPath = path
      .replace(':id', ownerRecords[resource].id)
      .replace(':studentId', ownerRecords.students.id);
    const body = method === 'GET' ? undefined : { moduleIds: [] };
    const response = await colleague.request(method, ownerPath, body);
    const expected = await colleague.request(
      method,
      ownerPath.replace(UUID_PATTERN, UNKNOWN_ID),
      body,
    );

    expect(response.status).toBe(404);
    expect(
      JSON.stringify(response.body).replace(UUID_PATTERN, UNKNOWN_ID),
    ).toBe(JSON.stringify(expected.body));
    expect(await pullPages(owner)).toEqual(ownerPages);
  },
);

test.each([
  ['students', { classIds: [ownerRecords.classes.id] }],
  ['modules', { classId: ownerRecords.classes.id }],
  ['matrices', { replacesId: ownerRecords.matrices.id }],
  ['activities', { classId: ownerRecords.classes.id }],
  ['activities', { moduleId: ownerRecords.modules.id }],
  ['activities', { matrixId: ownerRecords.matrices.id }],
  ['goals', { studentId: ownerRecords.students.id }],
  ['announcements', { classId: ownerRecords.classes.id }],
  ['filings', { evidenceId: ownerRecords.evidence.id }],
  ['filings', { studentId: ownerRecords.students.id }],
  ['filings', { activityId: ownerRecords.activities.id }],
  [
    'filings',
    { purpose: 'artifact', activityId: null, classId: ownerRecords.classes.id },
  ],
  [
    'filings',
    {
      purpose: 'goalTrial',
      activityId: null,
      trialMet: true,
      goalIds: [ownerRecords.goals.id],
    },
  ],
])(
  "%s cannot reference another teacher's record (%#)",
  async (resource, reference) => {
    const response = await colleague.post(`/${resource}`, {
      ...colleagueRecords[resource],
      id: undefined,
      ...reference,
    });
    expect(response).toMatchObject({
      status: 404,
      body: { error: { code: 'notFound' } },
    });
  },
);

test.each(RESOURCES)(
  "the list of %s has only the teacher's own",
  async resource => {
    expect((await owner.get(`/${resource}`)).body.items).toEqual([
      ownerRecords[resource],
    ]);
  },
);

test("a filter by another teacher's id matches nothing", async () => {
  expect(
    (await colleague.get(`/students?classId=${ownerRecords.classes.id}`)).body
      .items,
  ).toEqual([]);
});

test("search finds only the teacher's own students", async () => {
  expect((await owner.get('/students?q=ada')).body.items).toEqual([
    ownerRecords.students,
  ]);
});

test("using and deleting another teacher's id affects only one's own record", async () => {
  const newcomer = await server.createClient();
  const { id } = ownerRecords.students;
  await newcomer.create('/students', { id, firstName: 'Grace' });
  await newcomer.delete(`/students/${id}`);
  expect(await pullPages(owner)).toEqual(ownerPages);
  expect((await pullPages(newcomer))[0].changes).toEqual([
    { resource: 'students', id, record: null },
  ]);
});

test("another teacher's stamp is unknown", async () => {
  const response = await colleague.get('/changes', {
    headers: { 'sync-stamp': ownerPages[0].stamp },
  });
  expect(response.status).toBe(409);
});

test('every key and foreign key of a record table includes teacher_id', async () => {
  const rows = await queryDatabase(
    server.databaseUrl,
    "select pg_get_constraintdef(oid) as definition from pg_constraint where contype in ('p', 'u', 'f') and conrelid = any($1::regclass[])",
    [RESOURCES],
  );
  expect(rows.length).toBeGreaterThan(RESOURCES.length);
  expect(rows.filter(row => !row.definition.includes('(teacher_id'))).toEqual(
    [],
  );
});

test('every route but the public ones refuses a request without a token', async () => {
  const { paths } = (await server.api.get('/openapi.json')).body;
  const openRoutes = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const method of Object.keys(operations)) {
      const { status } = await server.api.request(
        method.toUpperCase(),
        path.replace(/\{\w+\}/g, ownerRecords.evidence.id),
      );
      if (status !== 401) openRoutes.push(`${method} ${path}`);
    }
  }
  expect(openRoutes.sort()).toEqual([
    'get /health',
    'get /openapi.json',
    'post /auth/sign-in',
  ]);
});
