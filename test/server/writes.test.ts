import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createOneOfEach } from '../support/apiRecords';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

let client;
let records;
beforeEach(async () => {
  client = await server.createClient();
  records = await createOneOfEach(client);
});

describe('responses', () => {
  test('a write answers the record that a read returns, with its teacherId', async () => {
    for (const resource of Object.keys(records)) {
      const { body } = await client.get(`/${resource}/${records[resource].id}`);
      expect(records[resource]).toEqual({
        ...body,
        teacherId: client.teacher.id,
      });
    }
  });

  test('a delete answers the removed record', async () => {
    const path = `/modules/${records.modules.id}`;
    expect(await client.delete(path)).toMatchObject({
      status: 200,
      body: records.modules,
    });
    expect((await client.get(path)).status).toBe(404);
  });

  test('a used id is a 409', async () => {
    expect(await client.post('/classes', records.classes)).toMatchObject({
      status: 409,
      body: { error: { code: 'alreadyExists' } },
    });
  });

  test('an edit of a value that the client has not seen is a 409', async () => {
    const edit = { name: 'Art', was: { name: ['Music'] } };
    expect(
      await client.patch(`/classes/${records.classes.id}`, edit),
    ).toMatchObject({
      status: 409,
      body: { error: { code: 'conflict', field: 'name' } },
    });
  });

  test('a broken rule is a 422 with its field, ids and limit', async () => {
    const { activities, students } = records;
    expect(
      await client.put(`/activities/${activities.id}/grades/${students.id}`, {
        score: 12,
      }),
    ).toMatchObject({
      status: 422,
      body: {
        error: {
          code: 'scoreOutOfRange',
          field: 'score',
          ids: [activities.id],
          limit: 10,
        },
      },
    });
  });
});

describe('input', () => {
  test('a path parameter overrides the body', async () => {
    const otherClass = await client.create('/classes', { name: 'Art' });
    const { body } = await client.patch(`/classes/${records.classes.id}`, {
      id: otherClass.id,
      term: 'Spring',
    });
    expect(body).toMatchObject({ id: records.classes.id, term: 'Spring' });
  });

  test('derived fields are not taken from the client', async () => {
    const derivedFields = {
      filed: true,
      remotePath: 'other/file',
      uploadState: 'uploaded',
      teacherId: randomUUID(),
    };
    expect(
      await client.create('/evidence', { kind: 'photo', ...derivedFields }),
    ).toMatchObject({
      filed: false,
      remotePath: null,
      uploadState: 'local',
      teacherId: client.teacher.id,
    });
  });

  test.each([
    ['PUT', 'application/json'],
    ['DELETE', 'application/json'],
    ['PUT', 'application/x-www-form-urlencoded'],
  ])('%s accepts an empty body of type %s', async (method, contentType) => {
    const path = `/classes/${records.classes.id}/students/${records.students.id}`;
    const response = await client.fetch(path, {
      method,
      headers: { 'content-type': contentType },
    });
    expect(response.status).toBe(200);
  });
});

describe('filings', () => {
  const buildFiling = (studentId = records.students.id) => ({
    evidenceId: records.evidence.id,
    studentId,
  });

  test('a list is answered with a list', async () => {
    const { items } = await client.create('/filings', {
      items: [buildFiling(), buildFiling()],
    });
    expect(items).toHaveLength(2);
  });

  test('one refused item stores none', async () => {
    await client.post('/filings', {
      items: [buildFiling(), buildFiling(randomUUID())],
    });
    expect((await client.get('/filings')).body.items).toEqual([
      records.filings,
    ]);
  });

  test('a refusal names the field as it was sent', async () => {
    const filing = buildFiling('Ada');
    expect((await client.post('/filings', filing)).body.error.field).toBe(
      'studentId',
    );
    expect(
      (await client.post('/filings', { items: [filing] })).body.error.field,
    ).toBe('items.0.studentId');
  });

  test('concurrent trials are all counted', async () => {
    const trial = {
      ...buildFiling(),
      purpose: 'goalTrial',
      goalIds: [records.goals.id],
      trialMet: true,
    };
    await Promise.all(
      Array.from({ length: 25 }, () => client.create('/filings', trial)),
    );
    expect(
      (await client.get(`/goals/${records.goals.id}`)).body.trialsMet,
    ).toBe(25);
  });
});

describe('commit listeners', () => {
  function listenToTeacher(listener) {
    const { id } = client.teacher;
    server.app.workspaces.onCommit(async event => {
      if (event.teacherId === id) listener(event.changes);
    });
  }

  test('receive the removals of a cascade', async () => {
    const changes = [];
    listenToTeacher(committedChanges => changes.push(...committedChanges));
    await client.delete(`/students/${records.students.id}`);
    expect(changes).toContainEqual({
      resource: 'evidence',
      id: records.evidence.id,
      record: null,
    });
  });

  test('cannot fail a committed write', async () => {
    listenToTeacher(() => {
      throw new Error('listener failed');
    });
    expect((await client.post('/classes', { name: 'Art' })).status).toBe(201);
  });
});
