import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  confirmDelete,
  createConflictResolver,
  getConflictingRecord,
  listConflicts,
  listUnconfirmedIds,
} from '@/services/store/conflicts';
import { listProblemEntries } from '@/services/store/problems';
import { listServerRecords, pullPages } from '../support/apiRecords';
import {
  buildFiling,
  createClassroom,
  expectConverged,
  fileEvidence,
  listEntryStates,
  registerTestServer,
  writeNote,
} from './classroom';

registerTestServer();

/** Files a note to an activity that another device has deleted. */
async function createRefusedFiling() {
  const classroom = await createClassroom();
  const { device, api, studentId, activityId } = classroom;
  const evidenceId = await writeNote(device);
  const filingId = await fileEvidence(device, {
    evidenceId,
    studentId,
    activityId,
    caption: 'Worked alone',
  });
  await api.delete(`/activities/${activityId}`);
  return { ...classroom, evidenceId, filingId };
}

function replaceFiling(device, fields) {
  return device.store.retryProblem(device.store.problems[0], () => ({
    name: 'createFilings',
    input: { items: [buildFiling(fields)] },
  }));
}

describe('a refused entry', () => {
  test('keeps its content across a restart and marks its item', async () => {
    const { device, evidenceId } = await createRefusedFiling();
    await device.sync();
    await device.restart();

    expect(device.store.entries).toMatchObject([
      {
        call: { input: { items: [{ caption: 'Worked alone' }] } },
        state: {
          type: 'refused',
          error: { code: 'notFound', field: 'activityId' },
        },
      },
    ]);
    expect(device.store.getRecordSyncState(evidenceId)).toBe('refused');
    expect(device.store.records.get('evidence', evidenceId).filed).toBe(false);
  });

  test('blocks nothing unrelated', async () => {
    const { device, api } = await createRefusedFiling();
    await writeNote(device, 'Written afterwards');
    await device.sync();

    expect(await listServerRecords(api, 'evidence')).toHaveLength(2);
  });

  test('is marked as stale but still sent when a pull shows that it no longer applies', async () => {
    const { device, api, evidenceId } = await createRefusedFiling();
    const [{ changes, version, stamp }] = await pullPages(
      api,
      device.store.cursor.version,
    );
    await device.store.applyPull({
      changes,
      cursor: { version, stamp },
    });
    expect(device.store.getRecordSyncState(evidenceId)).toBe('stale');

    await device.sync();
    expect(listEntryStates(device)).toEqual(['refused']);
  });

  test('is discarded without its evidence', async () => {
    const { device, api, evidenceId } = await createRefusedFiling();
    await device.sync();
    await device.store.discardEntries(
      listProblemEntries(device.store.problems[0]),
    );
    await device.restart();

    expect(device.store.records.get('evidence', evidenceId)).toBeDefined();
    await expectConverged(device, api);
  });

  test('moves behind a newer entry that its edit needs', async () => {
    const { device, api, evidenceId } = await createRefusedFiling();
    await device.sync();
    const studentId = randomUUID();
    await device.execute('createStudent', { id: studentId, firstName: 'Ben' });
    await replaceFiling(device, { evidenceId, studentId });
    await device.sync();

    expect(await listServerRecords(api, 'filings')).toMatchObject([
      { studentId },
    ]);
    await expectConverged(device, api);
  });

  test('stays as it was when its edit does not apply either', async () => {
    const { device, evidenceId, studentId, activityId } =
      await createRefusedFiling();
    await device.sync();
    const { entries } = device.store;

    await expect(
      replaceFiling(device, { evidenceId, studentId, activityId }),
    ).rejects.toMatchObject({ code: 'notFound' });
    expect(device.store.entries).toEqual(entries);
  });
});

describe('entries refused in the wake of another', () => {
  async function createRefusedGroup() {
    const classroom = await createClassroom();
    const { device, api, classId, studentId, activityId } = classroom;
    const filingId = await fileEvidence(device, {
      evidenceId: await writeNote(device),
      studentId,
      activityId,
    });
    await device.execute('updateFiling', {
      id: filingId,
      caption: 'Careful work',
      was: { caption: [null] },
    });
    await api.delete(`/classes/${classId}/students/${studentId}`);
    return classroom;
  }

  test('are grouped with it, apart from an unrelated refusal', async () => {
    const { device, api, classId } = await createRefusedGroup();
    await device.execute('updateClass', {
      id: classId,
      term: 'Spring',
      was: { term: [''] },
    });
    await api.patch(`/classes/${classId}`, { term: 'Summer' });
    await device.sync();

    expect(
      device.store.problems.map(problem =>
        listProblemEntries(problem).map(({ call }) => call.name),
      ),
    ).toEqual([['createFilings', 'updateFiling'], ['updateClass']]);
  });

  test('do not include a filing that merely names the same deleted activity', async () => {
    const { device, api, studentId, activityId } = await createClassroom();
    await device.execute('updateActivity', {
      id: activityId,
      title: 'Bark rubbing',
    });
    await fileEvidence(device, {
      evidenceId: await writeNote(device),
      studentId,
      activityId,
    });
    await api.delete(`/activities/${activityId}`);
    await device.sync();

    expect(device.store.problems).toHaveLength(2);
  });

  test('do not include a delete that merely affects the same mark', async () => {
    const { device, api, activityId, studentId } = await createClassroom();
    await device.execute('saveGrade', {
      id: activityId,
      studentId,
      score: null,
      excused: false,
      was: { score: [null] },
    });
    await device.execute('deleteActivity', {
      id: activityId,
      confirmedIds: [],
    });
    await api.put(`/activities/${activityId}/grades/${studentId}`, {
      score: 9,
    });
    await device.sync();

    expect(device.store.problems).toHaveLength(2);
  });

  test('are retried with it, under new keys', async () => {
    const { device, api, classId, studentId } = await createRefusedGroup();
    await device.sync();
    await api.put(`/classes/${classId}/students/${studentId}`);
    await device.store.retryProblem(device.store.problems[0]);
    await device.sync();

    expect(await listServerRecords(api, 'filings')).toMatchObject([
      { caption: 'Careful work' },
    ]);
    await expectConverged(device, api);
  });

  test('are retried behind the unsent change that removes the cause', async () => {
    const { device, api, classId, studentId } = await createRefusedGroup();
    await device.sync();
    await device.execute('enrolStudent', { id: classId, studentId });
    await device.store.retryProblem(device.store.problems[0]);
    await device.sync();

    expect(await listServerRecords(api, 'filings')).toMatchObject([
      { caption: 'Careful work' },
    ]);
  });
});

describe('edits from two devices', () => {
  async function createGradeConflict() {
    const classroom = await createClassroom();
    const { device, api, activityId, studentId } = classroom;
    await device.execute('saveGrade', {
      id: activityId,
      studentId,
      score: 7,
      feedback: 'Label the veins',
      was: { score: [null], feedback: [null] },
    });
    await api.put(`/activities/${activityId}/grades/${studentId}`, {
      score: 9,
    });
    return classroom;
  }

  function getConflicts({ store }) {
    const [problem] = store.problems;
    return listConflicts(problem, getConflictingRecord(store, problem.entry));
  }

  async function chooseScore(device, choice) {
    const [problem] = device.store.problems;
    const resolver = createConflictResolver(
      problem,
      problem.entry.call,
      getConflicts(device),
      { score: choice },
    );
    await device.store.retryProblem(problem, resolver);
    await device.sync();
  }

  test('merge when they change different fields', async () => {
    const { device, api, studentId } = await createClassroom();
    await device.execute('updateStudent', {
      id: studentId,
      notes: 'Left-handed',
      was: { notes: [null] },
    });
    await api.patch(`/students/${studentId}`, { externalId: '0042' });
    await device.sync();

    expect(device.store.records.get('students', studentId)).toMatchObject({
      notes: 'Left-handed',
      externalId: '0042',
    });
    await expectConverged(device, api);
  });

  test('conflict on the same field, with both values', async () => {
    const { device } = await createGradeConflict();
    await device.sync();

    expect(getConflicts(device)).toEqual([
      { field: 'score', submittedValue: 7, storedValue: 9 },
    ]);
  });

  test.each([
    ['submitted', 7],
    ['stored', 9],
  ])('keep the feedback when the %s score is chosen', async (choice, score) => {
    const { device, api } = await createGradeConflict();
    await device.sync();
    await chooseScore(device, choice);

    expect(await listServerRecords(api, 'grades')).toMatchObject([
      { score, feedback: 'Label the veins' },
    ]);
    await expectConverged(device, api);
  });

  test.each([
    ['submitted', 8],
    ['stored', 9],
  ])(
    'ask once, about the last value, when the %s score is chosen after two edits',
    async (choice, score) => {
      const { device, api, activityId, studentId } =
        await createGradeConflict();
      await device.execute('saveGrade', {
        id: activityId,
        studentId,
        score: 8,
        was: { score: [7] },
      });
      await device.sync();
      expect(getConflicts(device)).toEqual([
        { field: 'score', submittedValue: 8, storedValue: 9 },
      ]);
      await chooseScore(device, choice);

      expect(await listServerRecords(api, 'grades')).toMatchObject([{ score }]);
      await expectConverged(device, api);
    },
  );

  test('conflict again when a third value arrives before the choice', async () => {
    const { device, api, activityId, studentId } = await createGradeConflict();
    await device.sync();
    await api.put(`/activities/${activityId}/grades/${studentId}`, {
      score: 10,
    });
    await chooseScore(device, 'submitted');

    expect(getConflicts(device)).toEqual([
      { field: 'score', submittedValue: 7, storedValue: 10 },
    ]);
  });
});

describe('a delete that would remove one more mark than was confirmed', () => {
  async function createDeleteConflict() {
    const classroom = await createClassroom();
    const { device, api, activityId, studentId } = classroom;
    await device.execute('deleteActivity', {
      id: activityId,
      confirmedIds: [],
    });
    await api.put(`/activities/${activityId}/grades/${studentId}`, {
      score: 9,
    });
    await device.sync();
    return classroom;
  }

  test('is refused, and its item shows again', async () => {
    const { device, activityId } = await createDeleteConflict();

    expect(listUnconfirmedIds(device.store.entries[0])).toHaveLength(1);
    expect(device.store.records.get('activities', activityId)).toBeDefined();
    expect(device.store.getRecordSyncState(activityId)).toBe('refused');
  });

  test('goes through once that mark is confirmed too', async () => {
    const { device, api } = await createDeleteConflict();
    await device.store.retryProblem(device.store.problems[0], confirmDelete);
    await device.sync();

    expect(await listServerRecords(api, 'activities')).toEqual([]);
    await expectConverged(device, api);
  });
});
