import { buildGradeUndo, createBlankGrade } from '@noticebook/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  Classroom,
  RATINGS_WORTH_2,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

let classroom;
let activity;
beforeEach(async () => {
  classroom = await Classroom.create();
  activity = await classroom.addMatrixActivity();
});

/** Saves `fields` a day later. Returns the earlier grade and the input that undoes the save. */
async function saveLater(fields) {
  const previousGrade =
    classroom.getGrade(activity) ??
    createBlankGrade(activity.id, classroom.student.id);
  classroom.now = '2027-03-13T09:00:00.000Z';
  const grade = await classroom.saveGrade(activity, fields);
  const matrix = classroom.records.get('matrices', activity.matrixId);
  return {
    previousGrade,
    undoInput: buildGradeUndo({ grade, activity, matrix }, previousGrade),
  };
}

it.each([
  ['a first grade', {}, { ratings: RATINGS_WORTH_5, feedback: 'Neat' }],
  ['an excusal', { score: 0 }, { excused: true }],
  ['a new rating', { ratings: RATINGS_WORTH_5 }, { ratings: RATINGS_WORTH_2 }],
  [
    'a new rating whose total equals the typed score',
    { ratings: RATINGS_WORTH_5, score: 2 },
    { ratings: RATINGS_WORTH_2 },
  ],
  [
    'a cleared grade',
    { ratings: RATINGS_WORTH_5, score: 4 },
    { ratings: {}, score: null },
  ],
])('undoing %s restores every field', async (_, initialFields, fields) => {
  await classroom.saveGrade(activity, initialFields);
  const { previousGrade, undoInput } = await saveLater(fields);

  expect(await classroom.run('saveGrade', undoInput)).toEqual(previousGrade);
});

it('an undo restores "New evidence"', async () => {
  await classroom.saveGrade(activity, { score: 3 });
  const submission = await classroom.addSubmission(activity);
  const { undoInput } = await saveLater({ score: 4 });

  expect(await classroom.run('saveGrade', undoInput)).toMatchObject({
    newFilingIds: [submission.id],
  });
});

it('an undo does not list a deleted submission as new', async () => {
  await classroom.saveGrade(activity, { score: 3 });
  const submission = await classroom.addSubmission(activity);
  const { undoInput } = await saveLater({ score: 4 });
  await classroom.run('deleteFiling', { id: submission.id });

  expect(await classroom.run('saveGrade', undoInput)).toMatchObject({
    newFilingIds: [],
  });
});

it('an undo conflicts with a later score', async () => {
  const { undoInput } = await saveLater({ score: 4 });
  await classroom.saveGrade(activity, { score: 6 });

  expect(await classroom.getRefusal('saveGrade', undoInput)).toMatchObject({
    code: 'conflict',
  });
});
