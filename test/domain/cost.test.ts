import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  MATRIX_FIELDS,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

async function countReads(action) {
  const initialCount = classroom.readCount;
  await action();
  return classroom.readCount - initialCount;
}

/** Adds an activity with a rated submission and a rated grade for each of `studentCount` new students. */
async function addGradedActivity(studentCount, matrixId) {
  const activity = await classroom.addActivity({ matrixId });
  const evidenceId = (await classroom.addNote()).id;
  for (let index = 0; index < studentCount; index++) {
    const fields = {
      studentId: (await classroom.addStudent()).id,
      ratings: RATINGS_WORTH_5,
    };
    await classroom.addSubmission(activity, { ...fields, evidenceId });
    await classroom.saveGrade(activity, fields);
  }
  return { activity, evidenceId };
}

describe("a command's reads", () => {
  let matrixId;
  beforeEach(async () => {
    matrixId = (await classroom.addMatrix()).id;
  });

  it.each([
    [
      'filing a submission',
      async () =>
        classroom.addSubmission(await classroom.addActivity({ matrixId })),
    ],
    [
      'filing a trial',
      async () => classroom.addTrial(await classroom.addGoal()),
    ],
    [
      'saving a grade',
      async () =>
        classroom.saveGrade(await classroom.addActivity({ matrixId }), {
          ratings: RATINGS_WORTH_5,
        }),
    ],
    [
      'renaming a class',
      () =>
        classroom.run('updateClass', {
          id: classroom.schoolClass.id,
          name: 'Art',
        }),
    ],
    [
      'deleting a rated matrix',
      () => classroom.run('deleteMatrix', { id: matrixId }),
    ],
    [
      'restructuring a rated matrix',
      () =>
        classroom.getRefusal('updateMatrix', {
          id: matrixId,
          levels: MATRIX_FIELDS.levels.slice(1),
        }),
    ],
  ])('do not grow with the workspace when %s', async (_, action) => {
    await addGradedActivity(5, matrixId);
    const initialCount = await countReads(action);
    for (let index = 0; index < 10; index++)
      await addGradedActivity(5, matrixId);
    expect(await countReads(action)).toBe(initialCount);
  });

  it.each([
    [
      'deleting an activity',
      ({ activity }) => classroom.run('deleteActivity', activity),
    ],
    [
      'deleting group evidence',
      ({ evidenceId }) => classroom.run('deleteEvidence', { id: evidenceId }),
    ],
    [
      'filing to a group',
      ({ evidenceId }) => {
        const filings = classroom.records.find(
          'filings',
          'evidenceId',
          evidenceId,
        );
        return classroom.run('createFilings', {
          items: filings.map(filing => ({ ...filing, id: undefined })),
        });
      },
    ],
  ])('grow linearly with the students when %s', async (_, action) => {
    const smallGroup = await addGradedActivity(20, matrixId);
    const largeGroup = await addGradedActivity(200, matrixId);
    const smallCount = await countReads(() => action(smallGroup));
    expect(await countReads(() => action(largeGroup))).toBeLessThanOrEqual(
      smallCount * 10,
    );
  });
});
