import { expect, test } from 'vitest';
import {
  getConflictingRecord,
  listConflicts,
} from '@/services/store/conflicts';
import { listProblemEntries } from '@/services/store/problems';
import { createOneOfEach, listServerRecords } from '../support/apiRecords';
import { isPull } from '../support/device/faultProxy';
import { backUpTeacher } from '../support/teacherBackup';
import {
  createClassroom,
  createSignedInDevice,
  expectConverged,
  fileEvidence,
  killAtEveryWrite,
  listEntryStates,
  registerTestServer,
  server,
  writeNote,
} from './classroom';

registerTestServer();

async function createBackedUpClassroom() {
  const classroom = await createClassroom();
  return {
    ...classroom,
    backup: await backUpTeacher(server.databaseUrl, classroom.account.id),
  };
}

/** Pulls what happened after the backup, restores the backup, and lets the device notice. */
async function restoreBehindDevice({ device, backup }) {
  await device.sync();
  await backup.restore();
  await device.sync();
}

async function sendBack(device) {
  await device.store.retryProblem(device.store.problems[0]);
  await device.sync();
}

test('lost records stay on the device, and nothing is sent back unasked', async () => {
  const classroom = await createBackedUpClassroom();
  const { device, api } = classroom;
  const evidenceId = await writeNote(device);
  await restoreBehindDevice(classroom);
  await device.restart();

  expect(listEntryStates(device)).toEqual(['lost']);
  expect(device.store.records.get('evidence', evidenceId)).toBeDefined();
  expect(await listServerRecords(api, 'evidence')).toEqual([]);
});

test('sending back recreates a record of every resource', async () => {
  const classroom = await createBackedUpClassroom();
  const { device, api } = classroom;
  const records = await createOneOfEach(api);
  await restoreBehindDevice(classroom);
  await sendBack(device);

  for (const [resource, record] of Object.entries(records))
    expect((await api.get(`/${resource}/${record.id}`)).body).toEqual(record);
  await expectConverged(device, api);
});

test('a mark on a submission that the backup holds is sent back', async () => {
  const { device, api, account, studentId, activityId } =
    await createClassroom();
  await fileEvidence(device, {
    evidenceId: await writeNote(device),
    studentId,
    activityId,
    purpose: 'submission',
  });
  await device.sync();
  const backup = await backUpTeacher(server.databaseUrl, account.id);
  const { body: grade } = await api.put(
    `/activities/${activityId}/grades/${studentId}`,
    { score: 8, feedback: 'Clear labels' },
  );
  await restoreBehindDevice({ device, backup });
  await sendBack(device);

  expect(await listServerRecords(api, 'grades')).toEqual([grade]);
  await expectConverged(device, api);
});

test('the submission and marks of a student who was unenrolled since are sent back', async () => {
  const classroom = await createBackedUpClassroom();
  const { device, api } = classroom;
  const { classes, students } = await createOneOfEach(api);
  const activity = await api.create('/activities', {
    classId: classes.id,
    title: 'Quiz',
    type: 'activity',
  });
  await api.put(`/activities/${activity.id}/grades/${students.id}`, {
    score: 8,
  });
  await api.delete(`/classes/${classes.id}/students/${students.id}`);
  const listRecords = () =>
    Promise.all(
      ['students', 'filings', 'grades'].map(resource =>
        listServerRecords(api, resource),
      ),
    );
  const expectedRecords = await listRecords();
  await restoreBehindDevice(classroom);
  await sendBack(device);

  expect(await listRecords()).toEqual(expectedRecords);
  await expectConverged(device, api);
});

test.each([
  ['evidence', ({ evidenceId }) => `/evidence/${evidenceId}`],
  ['a filing', ({ id }) => `/filings/${id}`],
])(
  'a lost restore of %s from Recently deleted is sent back, with later edits',
  async (_subject, getDeletePath) => {
    const { device, api, account, studentId } = await createClassroom();
    const evidenceId = await writeNote(device);
    await fileEvidence(device, { evidenceId, studentId });
    await device.sync();
    const [filing] = await listServerRecords(api, 'filings');
    await api.delete(getDeletePath(filing));
    const backup = await backUpTeacher(server.databaseUrl, account.id);
    await device.sync();
    await device.execute('restoreFilings', { filingIds: [filing.id] });
    await device.execute('updateFiling', { id: filing.id, caption: 'Unaided' });
    await restoreBehindDevice({ device, backup });
    await sendBack(device);

    expect(await listServerRecords(api, 'filings')).toEqual([
      { ...filing, caption: 'Unaided' },
    ]);
    await expectConverged(device, api);
  },
);

test('a lost enrolment is sent back', async () => {
  const classroom = await createBackedUpClassroom();
  const { device, api, classId, studentId } = classroom;
  const artClass = await api.create('/classes', {
    name: 'Art',
    enrolStudentIds: [studentId],
  });
  await restoreBehindDevice(classroom);
  await sendBack(device);

  expect(await listServerRecords(api, 'students')).toMatchObject([
    { classIds: [classId, artClass.id] },
  ]);
});

test('a lost edit does not overwrite a value that was set after the restore', async () => {
  const { device, api, backup, studentId } = await createBackedUpClassroom();
  await api.patch(`/students/${studentId}`, { notes: 'Before the restore' });
  await device.sync();
  await backup.restore();
  await api.patch(`/students/${studentId}`, { notes: 'After the restore' });
  await device.sync();
  await sendBack(device);

  const [problem] = device.store.problems;
  expect(
    listConflicts(problem, getConflictingRecord(device.store, problem.entry)),
  ).toEqual([
    {
      field: 'notes',
      submittedValue: 'Before the restore',
      storedValue: 'After the restore',
    },
  ]);
});

test('a queued entry that needs a lost record waits for it and is sent with it', async () => {
  const { device, api, backup, studentId } = await createBackedUpClassroom();
  const evidenceId = await writeNote(device);
  await device.sync();
  await fileEvidence(device, { evidenceId, studentId });
  await backup.restore();
  await device.sync();
  await sendBack(device);

  expect(await listServerRecords(api, 'filings')).toMatchObject([
    { evidenceId },
  ]);
  await expectConverged(device, api);
});

test('an acknowledged entry is resent, and older values of the snapshot are not offered', async () => {
  const { device, api, account, studentId } = await createClassroom();
  await api.patch(`/students/${studentId}`, { firstName: 'Anabel' });
  const backup = await backUpTeacher(server.databaseUrl, account.id);
  await writeNote(device);
  device.proxy.addFault({ type: 'dropReply', match: isPull });
  await restoreBehindDevice({ device, backup });

  expect(device.workspace.sync.status.wasServerRestored).toBe(true);
  expect(await listServerRecords(api, 'evidence')).toHaveLength(1);
  await expectConverged(device, api);
});

test('the offer ends when another device has sent the same back', async () => {
  const classroom = await createBackedUpClassroom();
  const { device, api, account, activityId, studentId } = classroom;
  await api.create('/evidence', { kind: 'text', text: 'Counted to 100' });
  await api.put(`/activities/${activityId}/grades/${studentId}`, { score: 8 });
  const secondDevice = await createSignedInDevice(account);
  await restoreBehindDevice(classroom);
  await secondDevice.sync();
  await sendBack(device);
  await secondDevice.sync();

  await expectConverged(secondDevice, api);
});

test('declining the offer leaves the records of the backup', async () => {
  const classroom = await createBackedUpClassroom();
  const { device, api } = classroom;
  await writeNote(device);
  await restoreBehindDevice(classroom);
  await device.store.discardEntries(
    listProblemEntries(device.store.problems[0]),
  );

  await expectConverged(device, api);
});

test('a kill at any storage write of the recovery loses nothing', () =>
  killAtEveryWrite(async writeCount => {
    const { device, api, backup, studentId } = await createBackedUpClassroom();
    await fileEvidence(device, {
      evidenceId: await writeNote(device),
      studentId,
    });
    await device.sync();
    await backup.restore();

    const wasKilled = await device.runUntilKilled(writeCount, device.sync);
    await device.restart();
    await device.sync();
    await sendBack(device);

    expect(await listServerRecords(api, 'filings')).toHaveLength(1);
    await expectConverged(device, api);
    return wasKilled;
  }));
