import { purgeExpiredDeletionsCommand } from '@noticebook/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  Classroom,
  MATRIX_FIELDS,
  NOW,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

const DAY_MS = 86_400_000;
let classroom;

beforeEach(async () => {
  classroom = await Classroom.create();
});

const deleteFiling = ({ id }) => classroom.run('deleteFiling', { id });
const restoreFiling = ({ id }) =>
  classroom.run('restoreFilings', { filingIds: [id] });
const deleteEvidenceOf = ({ evidenceId }, options = {}) =>
  classroom.run('deleteEvidence', { id: evidenceId, ...options });
const restoreEvidenceOf = ({ evidenceId }) =>
  classroom.run('restoreEvidence', { id: evidenceId });

function listDeletedIds() {
  return ['deletedEvidence', 'deletedFilings'].flatMap(resource =>
    classroom.records.list(resource).map(({ id }) => id),
  );
}

function purgeAfter(elapsedMs) {
  classroom.now = new Date(Date.parse(NOW) + elapsedMs).toISOString();
  return classroom.execute(purgeExpiredDeletionsCommand, {});
}

describe('restoring', () => {
  const filingFactories = {
    async 'a rated submission'() {
      return classroom.addSubmission(await classroom.addMatrixActivity(), {
        ratings: RATINGS_WORTH_5,
      });
    },
    async 'a trial that met its goal'() {
      return classroom.addTrial(await classroom.addGoal({ targetTrials: 1 }));
    },
    async 'the only trial of a sitting'() {
      return (await classroom.recordTrials(await classroom.addGoal(), [true]))
        .trials[0];
    },
    async 'the only trial of a sitting with a note'() {
      const { trials, sitting } = await classroom.recordTrials(
        await classroom.addGoal(),
        [true],
      );
      await classroom.run('updateEvidence', {
        id: sitting.id,
        text: 'Tired today',
      });
      return trials[0];
    },
  };

  describe.each(Object.entries(filingFactories))(
    '%s',
    (_name, createFiling) => {
      test.each([
        ['filing', deleteFiling, restoreFiling],
        ['evidence', deleteEvidenceOf, restoreFiling],
      ])(
        'undoes the delete of its %s',
        async (_subject, deleteRecord, restoreRecord) => {
          const filing = await createFiling();
          const expected = classroom.getSnapshot();
          await deleteRecord(filing);
          await restoreRecord(filing);

          expect(classroom.getSnapshot()).toEqual(expected);
        },
      );
    },
  );

  test('evidence brings back only the filings that were deleted with it', async () => {
    const filing = await classroom.addFiling();
    const mistake = await classroom.addFiling({
      evidenceId: filing.evidenceId,
    });
    await deleteFiling(mistake);
    await deleteEvidenceOf(filing);
    await restoreEvidenceOf(filing);

    expect(classroom.records.list('filings')).toEqual([filing]);
    expect(listDeletedIds()).toEqual([mistake.id]);
  });

  test.each([
    [
      'its activity is deleted',
      ({ id }) => classroom.run('deleteActivity', { id }),
    ],
    [
      'its activity takes no submissions',
      ({ id }) => classroom.run('updateActivity', { id, type: 'activity' }),
    ],
    ['its student has left the class', () => classroom.unenrolStudent()],
  ])('a submission gives an artifact if %s', async (_name, changeRecords) => {
    const activity = await classroom.addActivity();
    const filing = await deleteFiling(await classroom.addSubmission(activity));
    await changeRecords(activity);

    expect(await restoreFiling(filing)).toMatchObject({ purpose: 'artifact' });
  });

  test('a trial gives an artifact if its goal is deleted', async () => {
    const goal = await classroom.addGoal();
    const filing = await deleteFiling(await classroom.addTrial(goal));
    await classroom.run('deleteGoal', { id: goal.id });

    expect(await restoreFiling(filing)).toMatchObject({
      purpose: 'artifact',
      goalIds: [],
      trialMet: null,
    });
  });

  test('a trial without evidence is refused if its goal is deleted', async () => {
    const goal = await classroom.addGoal();
    const { id } = await deleteFiling(
      (await classroom.recordTrials(goal, [true])).trials[0],
    );
    await classroom.run('deleteGoal', { id: goal.id });

    expect(
      await classroom.getRefusal('restoreFilings', { filingIds: [id] }),
    ).toMatchObject({
      code: 'notFound',
      field: 'goalIds',
    });
  });

  test('a sitting that a later trial created again keeps that trial and its note', async () => {
    const goal = await classroom.addGoal();
    const { trials, sitting } = await classroom.recordTrials(goal, [true]);
    await classroom.run('updateEvidence', {
      id: sitting.id,
      text: 'Tired today',
    });
    await deleteEvidenceOf(trials[0]);
    await classroom.recordTrials(goal, [true], { evidenceId: sitting.id });

    expect(await restoreEvidenceOf(trials[0])).toMatchObject({
      text: 'Tired today',
      sitting: true,
    });
    expect(classroom.reload('goals', goal).trialsMet).toBe(2);
  });
});

describe('after its student is marked "no photos or video"', () => {
  let filing;

  beforeEach(async () => {
    const { id } = await classroom.addNote({ kind: 'photo' });
    filing = await classroom.addFiling({ evidenceId: id });
    await classroom.run('updateStudent', {
      id: filing.studentId,
      noPhotos: true,
    });
  });

  test("a photo's filing cannot be restored", async () => {
    await deleteFiling(filing);

    expect(
      await classroom.getRefusal('restoreFilings', { filingIds: [filing.id] }),
    ).toMatchObject({
      code: 'photosNotAllowed',
    });
  });

  test('a group photo is not restored for the other students alone', async () => {
    await classroom.addFiling({
      evidenceId: filing.evidenceId,
      studentId: (await classroom.addStudent()).id,
    });
    await deleteEvidenceOf(filing);

    expect(
      await classroom.getRefusal('restoreEvidence', { id: filing.evidenceId }),
    ).toMatchObject({ code: 'photosNotAllowed', ids: [filing.studentId] });
  });
});

describe('a matrix whose only rating is in Recently deleted', () => {
  let matrix;

  beforeEach(async () => {
    matrix = await classroom.addMatrix();
    await deleteFiling(
      await classroom.addFiling({
        matrixId: matrix.id,
        ratings: RATINGS_WORTH_5,
      }),
    );
  });

  test('cannot lose a criterion', async () => {
    expect(
      await classroom.getRefusal('updateMatrix', {
        id: matrix.id,
        criteria: MATRIX_FIELDS.criteria.slice(0, 1),
      }),
    ).toMatchObject({ code: 'matrixInUse' });
  });

  test('is archived instead of deleted', async () => {
    await classroom.run('deleteMatrix', { id: matrix.id });

    expect(classroom.reload('matrices', matrix)?.archived).toBe(true);
  });
});

test("a classmate's queued trial neither revives an erased sitting nor counts as erased", async () => {
  const { sitting } = await classroom.recordTrials(await classroom.addGoal(), [
    true,
  ]);
  await classroom.run('updateEvidence', {
    id: sitting.id,
    text: 'Tired today',
  });
  const goal = await classroom.addGoal({
    studentId: (await classroom.addStudent()).id,
  });
  await classroom.run('deleteStudent', classroom.student);
  await classroom.recordTrials(goal, [true], { evidenceId: sitting.id });

  expect(classroom.reload('evidence', sitting).text).toBeNull();
  expect(classroom.reload('erasures', sitting)).toBeUndefined();
});

test('a deleted id cannot be created again', async () => {
  const filing = await classroom.addFiling();
  const evidence = await deleteEvidenceOf(filing);

  expect((await classroom.getRefusal('createEvidence', evidence)).code).toBe(
    'alreadyExists',
  );
  expect(
    (await classroom.getRefusal('createFilings', { items: [filing] })).code,
  ).toBe('alreadyExists');
});

describe('purging', () => {
  test('a permanent delete leaves nothing to restore', async () => {
    const filing = await deleteFiling(await classroom.addFiling());
    await deleteEvidenceOf(filing, { permanent: true });

    expect(listDeletedIds()).toEqual([]);
  });

  test('evidence takes its filings along', async () => {
    const { id } = await deleteEvidenceOf(await classroom.addFiling());
    await classroom.run('purgeEvidence', { evidenceIds: [id] });

    expect(listDeletedIds()).toEqual([]);
  });

  test('evidence that another device has restored is refused', async () => {
    const filing = await classroom.addFiling();
    await deleteEvidenceOf(filing);
    await restoreEvidenceOf(filing);

    expect(
      (
        await classroom.getRefusal('purgeEvidence', {
          evidenceIds: [filing.evidenceId],
        })
      ).code,
    ).toBe('notFound');
  });

  test('happens after exactly 30 days', async () => {
    await deleteEvidenceOf(await classroom.addFiling());
    await purgeAfter(30 * DAY_MS - 1);
    expect(listDeletedIds()).toHaveLength(2);

    await purgeAfter(30 * DAY_MS);
    expect(listDeletedIds()).toEqual([]);
  });

  test('is not brought forward by a date long past', async () => {
    await deleteEvidenceOf(await classroom.addFiling(), {
      deletedAt: '2001-01-01T00:00:00Z',
    });
    await purgeAfter(30 * DAY_MS - 1);

    expect(listDeletedIds()).toHaveLength(2);
  });

  test('is not postponed by a date in the future', async () => {
    await deleteEvidenceOf(await classroom.addFiling(), {
      deletedAt: '2900-01-01T00:00:00Z',
    });
    await purgeAfter(0);
    await purgeAfter(30 * DAY_MS);

    expect(listDeletedIds()).toEqual([]);
  });
});
