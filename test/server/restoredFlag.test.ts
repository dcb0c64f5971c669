import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { runAdminCommand } from '../support/admin';
import { queryDatabase } from '../support/database';
import { startTestServer } from '../support/server';

const PAST_TIME = '2020-03-02T09:00:00Z';

const server = await startTestServer();
afterAll(() => server.stop());

const client = await server.createClient();
const activity = await client.create('/activities', {
  classId: (await client.create('/classes', { name: 'Year 3 Art' })).id,
  title: 'Clay pots',
  type: 'assignment',
});
const photo = await client.create('/evidence', { kind: 'photo' });

async function sendFiling(createdAt, { noPhotos, activityId }) {
  const student = await client.create('/students', {
    firstName: 'Ada',
    noPhotos,
  });
  return client.post('/filings', {
    items: [
      { evidenceId: photo.id, studentId: student.id, activityId, createdAt },
    ],
    isRestored: true,
  });
}

async function sendGrade(gradedAt) {
  const student = await client.create('/students', { firstName: 'Ada' });
  return client.put(`/activities/${activity.id}/grades/${student.id}`, {
    score: 7,
    gradedAt,
    isRestored: true,
  });
}

const markRestored = () =>
  runAdminCommand(server.environment, ['mark-restored']);

beforeEach(() => queryDatabase(server.databaseUrl, 'delete from audit_events'));

describe.each([
  {
    subject: 'a photo of a student without consent',
    sendRecord: time => sendFiling(time, { noPhotos: true }),
    code: 'photosNotAllowed',
  },
  {
    subject: "an unenrolled student's filing",
    sendRecord: time => sendFiling(time, { activityId: activity.id }),
    code: 'classMismatch',
  },
  {
    subject: "an unenrolled student's grade",
    sendRecord: sendGrade,
    code: 'classMismatch',
  },
])('isRestored on $subject', ({ sendRecord, code }) => {
  test('is accepted for a record from before a restore', async () => {
    await markRestored();
    expect((await sendRecord(PAST_TIME)).status).toBeLessThan(300);
  });

  test('is ignored by a server that was never restored', async () => {
    expect((await sendRecord(PAST_TIME)).body.error.code).toBe(code);
  });

  test('is ignored for a new record', async () => {
    await markRestored();
    expect((await sendRecord(undefined)).body.error.code).toBe(code);
  });

  test('is ignored 90 days after the restore', async () => {
    await markRestored();
    await queryDatabase(
      server.databaseUrl,
      "update audit_events set occurred_at = now() - interval '90 days'",
    );
    expect((await sendRecord(PAST_TIME)).body.error.code).toBe(code);
  });
});
