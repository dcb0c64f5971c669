import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { listServerRecords } from '../support/apiRecords';
import { queryDatabase } from '../support/database';
import { captureMedia } from '../support/device/mediaActions';
import { createFiledNote } from '../support/filingRecords';
import { createUploadedEvidence } from '../support/mediaApi';
import { createAudioBytes, createPhotoBytes } from '../support/mediaSamples';
import { listFiles } from '../support/storedState';
import { backUpTeacher } from '../support/teacherBackup';
import {
  buildFiling,
  createClassroom,
  createSignedInDevice,
  expectConverged,
  fileEvidence,
  killAtEveryWrite,
  registerTestServer,
  server,
  writeNote,
} from './classroom';

registerTestServer();

let account, api, device, classId, activityId, classmate, student;
/** Occurs in every text and file of `student`. Search folding leaves it unchanged. */
let marker;

async function setUpClassroom() {
  const classroom = await createClassroom();
  ({ account, api, device, classId, activityId } = classroom);
  classmate = { id: classroom.studentId };
  marker = `marker${randomUUID().slice(0, 8)}`;
  student = {
    id: randomUUID(),
    firstName: marker,
    externalId: marker,
    notes: marker,
    classIds: [classId],
  };
}
beforeEach(setUpClassroom);

async function addStudent() {
  await device.execute('createStudent', student);
  await device.sync();
}

const appendMarker = bytes => Buffer.concat([bytes, Buffer.from(marker)]);
const eraseStudent = () => api.delete(`/students/${student.id}`);

/** The tables of every schema, the media files, and the device's keys and files that hold the marker. */
async function findMarker() {
  const tables = await queryDatabase(
    server.databaseUrl,
    `with tables as materialized (select relid, relname from pg_stat_user_tables)
     select relname from tables
     where strpos(table_to_xml(relid, true, false, '')::text, $1) > 0 order by 1`,
    [marker],
  );
  const mediaFiles = [];
  for (const file of await listFiles(server.mediaDirectory)) {
    if (
      (await readFile(path.join(server.mediaDirectory, file))).includes(marker)
    )
      mediaFiles.push(file);
  }
  return {
    tables: tables.map(table => table.relname),
    mediaFiles,
    deviceKeys: device.storage
      .listKeys()
      .filter(key => device.storage.values.get(key).includes(marker)),
    deviceFiles: device.media
      .listUris()
      .filter(uri => device.media.readFile(uri).includes(marker)),
  };
}

/** Polls, because the server removes an interrupted upload in the background. */
function expectNoMarker() {
  return expect
    .poll(findMarker, { timeout: 10_000 })
    .toEqual({ tables: [], mediaFiles: [], deviceKeys: [], deviceFiles: [] });
}

async function fileCachedPhoto() {
  const file = appendMarker(await createPhotoBytes());
  const evidence = await createUploadedEvidence(api, 'photo', {
    file,
    thumbnail: file,
  });
  await api.create('/filings', {
    evidenceId: evidence.id,
    studentId: student.id,
    caption: marker,
  });
  await device.sync();
  for (const variant of ['media', 'thumbnail'])
    await device.workspace.media.locateMedia(evidence, variant);
  return evidence;
}

test('nothing of the student remains in the database, the media store or a synced device', async () => {
  await addStudent();
  const studentId = student.id;
  await device.execute('createGoal', {
    id: randomUUID(),
    studentId,
    title: marker,
    targetTrials: 1,
  });
  await device.execute('saveGrade', {
    id: activityId,
    studentId,
    feedback: marker,
  });
  await fileEvidence(device, {
    evidenceId: await writeNote(device, marker),
    studentId,
  });
  await fileCachedPhoto();
  const deletedEvidence = [
    await fileCachedPhoto(),
    (
      await createFiledNote(api, 'Group work', [student, classmate], {
        caption: marker,
      })
    ).evidence,
    await api.create('/evidence', { kind: 'text', text: `Ask ${marker}` }),
  ];
  await api.delete('/evidence', {
    evidenceIds: deletedEvidence.map(({ id }) => id),
  });
  const { filings } = await createFiledNote(api, 'Reading', [classmate], {
    caption: `With ${marker}`,
  });
  await api.delete(`/filings/${filings[0].id}`);
  await device.sync();
  expect(await findMarker()).toMatchObject({
    tables: [
      'deleted_evidence',
      'deleted_filings',
      'evidence',
      'filings',
      'goals',
      'grades',
      'students',
    ],
    mediaFiles: { length: 4 },
    deviceKeys: { length: 7 },
    deviceFiles: { length: 4 },
  });

  await eraseStudent();
  await device.sync();

  await expectNoMarker();
  await expectConverged(device, api);
});

test('a create that is retried under a new key is refused', async () => {
  await addStudent();
  const { evidence } = await createFiledNote(api, marker, [student]);
  await eraseStudent();

  expect((await api.post('/students', student)).body.error.code).toBe('erased');
  expect((await api.post('/evidence', evidence)).body.error.code).toBe(
    'erased',
  );
});

describe('work that another device had queued', () => {
  async function goOffline() {
    await addStudent();
    device.proxy.setOnline(false);
  }

  async function eraseAndReconnect() {
    await eraseStudent();
    device.proxy.setOnline(true);
    await device.sync();
  }

  async function fileToBoth() {
    const evidenceId = await writeNote(device, 'Built a bridge');
    const items = [
      buildFiling({ evidenceId, studentId: student.id, caption: marker }),
      buildFiling({ evidenceId, studentId: classmate.id }),
    ];
    await device.execute('createFilings', { items });
    return items[1];
  }

  beforeEach(goOffline);

  test('goes if it concerns only the student', async () => {
    const studentId = student.id;
    const goalId = randomUUID();
    await device.execute('updateStudent', { id: studentId, lastName: marker });
    await device.execute('saveGrade', {
      id: activityId,
      studentId,
      feedback: marker,
    });
    await device.execute('createGoal', {
      id: goalId,
      studentId,
      title: marker,
      targetTrials: 1,
    });
    await device.execute('updateGoal', { id: goalId, description: marker });
    await eraseAndReconnect();

    await expectNoMarker();
    await expectConverged(device, api);
  });

  test('goes with the notes and recordings that were filed to nobody else', async () => {
    const recording = await captureMedia(
      device,
      'audio',
      appendMarker(createAudioBytes()),
    );
    for (const evidenceId of [recording.id, await writeNote(device, marker)])
      await fileEvidence(device, { evidenceId, studentId: student.id });
    await eraseAndReconnect();

    await expectNoMarker();
    await expectConverged(device, api);
  });

  test('goes from Recently deleted too', async () => {
    const evidenceId = await writeNote(device, marker);
    await fileEvidence(device, { evidenceId, studentId: student.id });
    await device.execute('deleteEvidence', { id: evidenceId });
    await eraseAndReconnect();

    await expectNoMarker();
  });

  test("still delivers a group's other filings and their edits", async () => {
    const { id } = await fileToBoth();
    await device.execute('updateFiling', { id, caption: 'Led the group' });
    await eraseAndReconnect();

    expect(await listServerRecords(api, 'filings')).toMatchObject([
      { id, caption: 'Led the group' },
    ]);
    await expectNoMarker();
    await expectConverged(device, api);
  });

  test('keeps a note whose filing was undone', async () => {
    const evidenceId = await writeNote(device);
    const id = await fileEvidence(device, {
      evidenceId,
      studentId: student.id,
    });
    await device.execute('deleteFiling', { id, permanent: true });
    await eraseAndReconnect();

    expect(await listServerRecords(api, 'evidence')).toMatchObject([
      { id: evidenceId },
    ]);
    await expectConverged(device, api);
  });

  test("shows another student's filing of erased evidence as refused", async () => {
    const { evidence } = await createFiledNote(api, marker, [student]);
    device.proxy.setOnline(true);
    await device.sync();
    await fileEvidence(device, {
      evidenceId: evidence.id,
      studentId: classmate.id,
    });
    await eraseAndReconnect();

    expect(device.store.problems).toMatchObject([
      { entry: { state: { error: { field: 'evidenceId' } } } },
    ]);
    await expectNoMarker();
  });

  test('has the same result after a kill at any write', async () => {
    await killAtEveryWrite(async writeCount => {
      await setUpClassroom();
      await addStudent();
      const { id } = await fileToBoth();
      await fileEvidence(device, {
        evidenceId: await writeNote(device, marker),
        studentId: student.id,
      });
      await eraseStudent();
      const wasKilled = await device.runUntilKilled(writeCount, device.sync);
      await device.restart();
      await device.sync();

      expect(await listServerRecords(api, 'filings')).toMatchObject([{ id }]);
      expect(device.storage.containsText(marker)).toBe(false);
      await expectConverged(device, api);
      return wasKilled;
    });
  });
});

describe('after the server is restored from an earlier backup', () => {
  const backUp = () => backUpTeacher(server.databaseUrl, account.id);

  async function eraseAndRestore(backup) {
    await eraseStudent();
    await device.sync();
    await backup.restore();
  }

  test('a device repeats the erasure without asking', async () => {
    await addStudent();
    await createFiledNote(api, marker, [student]);
    await eraseAndRestore(await backUp());
    await device.sync();

    await expectNoMarker();
    await expectConverged(device, api);
  });

  test('evidence that was shared after the backup is kept', async () => {
    await addStudent();
    const { evidence } = await createFiledNote(api, 'Built a bridge', [
      student,
    ]);
    const backup = await backUp();
    await api.create('/filings', {
      evidenceId: evidence.id,
      studentId: classmate.id,
    });
    await eraseAndRestore(backup);
    await device.sync();

    expect(await listServerRecords(api, 'evidence')).toMatchObject([
      { id: evidence.id },
    ]);
  });

  describe('a device that missed the erasure', () => {
    let informedDevice;

    beforeEach(async () => {
      const backup = await backUp();
      await addStudent();
      await createFiledNote(api, marker, [student]);
      const staleDevice = await createSignedInDevice(account);
      await eraseAndRestore(backup);
      [informedDevice, device] = [device, staleDevice];
    });

    test('has nothing to send back', async () => {
      await informedDevice.sync();
      await device.sync();

      await expectNoMarker();
      await expectConverged(device, api);
    });

    test('loses what it sent back first', async () => {
      await device.sync();
      await device.store.retryProblem(device.store.problems[0]);
      await device.sync();
      await informedDevice.sync();
      await device.sync();

      await expectNoMarker();
    });
  });
});
