import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createOneOfEach } from '../support/apiRecords';
import { holdTeacherLock, queryDatabase } from '../support/database';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const WITH_KEY = { headers: { 'idempotency-key': 'first-key' } };

let client;
beforeEach(async () => {
  client = await server.createClient();
});

const postClass = (options = WITH_KEY) =>
  client.post('/classes', { name: 'Art' }, options);
const countClasses = async () =>
  (await client.get('/classes')).body.items.length;

function summarizeResponse({ status, headers, body }) {
  return {
    status,
    body,
    version: Number(headers.get('sync-version')),
    stamp: headers.get('sync-stamp'),
  };
}

describe('a repeated key', () => {
  test('gets the first status, version and stamp', async () => {
    const first = await postClass();
    await client.create('/students', { firstName: 'Ada' });
    expect(summarizeResponse(await postClass())).toEqual(
      summarizeResponse(first),
    );
  });

  test('applies once when both requests wait for the lock', async () => {
    const lock = await holdTeacherLock(server.databaseUrl, client.teacher.id);
    const requests = [postClass(), postClass()];
    await expect.poll(lock.countWaiters, { timeout: 10_000 }).toBe(2);
    await lock.release();
    const [first, second] = await Promise.all(requests);
    expect(summarizeResponse(second)).toEqual(summarizeResponse(first));
    expect(await countClasses()).toBe(1);
  });

  test('counts a goal trial once', async () => {
    const { evidence, students, goals } = await createOneOfEach(client);
    const trial = {
      evidenceId: evidence.id,
      studentId: students.id,
      purpose: 'goalTrial',
      goalIds: [goals.id],
      trialMet: true,
    };
    await client.post('/filings', trial, WITH_KEY);
    await client.post('/filings', trial, WITH_KEY);
    expect((await client.get(`/goals/${goals.id}`)).body).toMatchObject({
      trialsMet: 1,
      status: 'active',
    });
  });

  test('gets the record as it now stands', async () => {
    const { body } = await postClass();
    await client.patch(`/classes/${body.id}`, { name: 'Music' });
    expect((await postClass()).body.name).toBe('Music');
  });

  test('does not bring back a removed record', async () => {
    const student = { id: randomUUID(), firstName: 'Ada' };
    await client.post('/students', student, WITH_KEY);
    await client.delete(`/students/${student.id}`);
    expect(
      summarizeResponse(await client.post('/students', student, WITH_KEY)),
    ).toMatchObject({ status: 201, version: 1, body: null });
    expect((await client.get('/students')).body.items).toEqual([]);
  });

  test('gets the first refusal although the command would now apply', async () => {
    const { activities, students } = await createOneOfEach(client);
    const saveGrade = () =>
      client.put(
        `/activities/${activities.id}/grades/${students.id}`,
        { score: 12 },
        WITH_KEY,
      );
    await saveGrade();
    await client.patch(`/activities/${activities.id}`, { maxPoints: 20 });
    expect(await saveGrade()).toMatchObject({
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

  test('gets the first refusal of invalid input', async () => {
    await client.post('/classes', { name: '' }, WITH_KEY);
    expect((await postClass()).body.error).toMatchObject({
      code: 'invalid',
      field: 'name',
    });
  });

  test('is refused on another route', async () => {
    await postClass();
    expect(
      await client.post('/students', { firstName: 'Ada' }, WITH_KEY),
    ).toMatchObject({
      status: 422,
      body: { error: { code: 'idempotencyKeyReused' } },
    });
  });

  test("is refused on another record's path", async () => {
    await client.delete(`/students/${randomUUID()}`, undefined, WITH_KEY);
    const { body } = await client.delete(
      `/students/${randomUUID()}`,
      undefined,
      WITH_KEY,
    );
    expect(body.error.code).toBe('idempotencyKeyReused');
  });

  test('from another teacher is independent', async () => {
    await postClass();
    const colleague = await server.createClient();
    expect(
      (await colleague.post('/classes', { name: 'Music' }, WITH_KEY)).body.name,
    ).toBe('Music');
  });
});

test('stored outcomes hold no record content', async () => {
  const { body } = await client.post(
    '/students',
    { firstName: 'Marker' },
    WITH_KEY,
  );
  const conflictingEdit = {
    firstName: 'Marker two',
    was: { firstName: ['Marker three'] },
  };
  await client.patch(`/students/${body.id}`, conflictingEdit, {
    headers: { 'idempotency-key': 'second-key' },
  });
  const rows = await queryDatabase(
    server.databaseUrl,
    'select * from command_outcomes where teacher_id = $1',
    [client.teacher.id],
  );
  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toContain('Marker');
});

describe('versions', () => {
  test('concurrent writes take consecutive versions with distinct stamps', async () => {
    const results = (
      await Promise.all([postClass({}), postClass({}), postClass({})])
    ).map(summarizeResponse);
    expect(results.map(result => result.version).sort()).toEqual([1, 2, 3]);
    expect(new Set(results.map(result => result.stamp)).size).toBe(3);
  });

  test('a refusal takes no version', async () => {
    await client.post('/classes', { name: '' }, WITH_KEY);
    expect(summarizeResponse(await postClass({})).version).toBe(1);
  });

  test('an older stamp is accepted', async () => {
    const { stamp } = summarizeResponse(await postClass({}));
    await postClass({});
    expect((await postClass({ headers: { 'sync-stamp': stamp } })).status).toBe(
      201,
    );
  });

  describe('an unknown stamp', () => {
    const withUnknownStamp = {
      headers: { ...WITH_KEY.headers, 'sync-stamp': 'unknown' },
    };

    test('refuses the write as serverRestored', async () => {
      expect(await postClass(withUnknownStamp)).toMatchObject({
        status: 409,
        body: { error: { code: 'serverRestored' } },
      });
      expect(await countClasses()).toBe(0);
    });

    test('leaves the key unused', async () => {
      await postClass(withUnknownStamp);
      expect((await postClass()).status).toBe(201);
    });

    test('takes precedence over a known key', async () => {
      await postClass();
      expect((await postClass(withUnknownStamp)).status).toBe(409);
    });
  });
});
