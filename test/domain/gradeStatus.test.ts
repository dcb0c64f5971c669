import { isAwaitingGrading } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  NOW,
  PARTIAL_RATINGS,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('grade status', () => {
  let activity;
  beforeEach(async () => {
    activity = await classroom.addMatrixActivity({ maxPoints: 10 });
  });

  it('becomes submitted with the first submission', async () => {
    await classroom.addSubmission(activity);
    expect(classroom.getGrade(activity).status).toBe('submitted');
  });

  it('ignores an artifact that links to the activity', async () => {
    await classroom.addFiling({ activityId: activity.id });
    expect(classroom.getGrade(activity)).toBeUndefined();
  });

  it.each([
    ['a score', { score: 8 }],
    ['a score of zero', { score: 0 }],
    ['a partial rating', { ratings: PARTIAL_RATINGS }],
  ])('becomes graded with %s', async (_, fields) => {
    expect(await classroom.saveGrade(activity, fields)).toMatchObject({
      status: 'graded',
      gradedAt: NOW,
    });
  });

  it.each([
    ['feedback alone', { feedback: 'Label the axes.' }],
    ['a blank score', { score: null }],
    ['an excusal', { excused: true }],
    ['no field', {}],
  ])('stays submitted after saving %s', async (_, fields) => {
    await classroom.addSubmission(activity);
    expect(await classroom.saveGrade(activity, fields)).toMatchObject({
      ...fields,
      status: 'submitted',
      gradedAt: null,
    });
  });

  it('stays submitted when the submission is rated', async () => {
    await classroom.addSubmission(activity, { ratings: RATINGS_WORTH_5 });
    expect(classroom.getGrade(activity)).toMatchObject({
      status: 'submitted',
      score: null,
    });
  });

  it('stays submitted while one submission remains', async () => {
    const submission = await classroom.addSubmission(activity);
    await classroom.addSubmission(activity);
    await classroom.run('deleteFiling', submission);
    expect(classroom.getGrade(activity).status).toBe('submitted');
  });

  it('returns to notSubmitted when the last submission is deleted', async () => {
    await classroom.run(
      'deleteFiling',
      await classroom.addSubmission(activity),
    );
    expect(classroom.getGrade(activity).status).toBe('notSubmitted');
  });

  it('stays graded when the last submission is deleted', async () => {
    const submission = await classroom.addSubmission(activity);
    await classroom.saveGrade(activity, { score: 8 });
    await classroom.run('deleteFiling', submission);
    expect(classroom.getGrade(activity)).toMatchObject({
      status: 'graded',
      score: 8,
    });
  });

  it('returns to submitted when the grade is cleared, and keeps the feedback', async () => {
    await classroom.addSubmission(activity);
    await classroom.saveGrade(activity, {
      score: 8,
      ratings: RATINGS_WORTH_5,
      feedback: 'Good.',
    });
    expect(
      await classroom.saveGrade(activity, { score: null, ratings: {} }),
    ).toMatchObject({
      status: 'submitted',
      ratingTotal: null,
      matrixId: null,
      gradedAt: null,
      feedback: 'Good.',
    });
  });

  it('keeps gradedAt when only the feedback changes', async () => {
    await classroom.saveGrade(activity, { score: 8 });
    classroom.now = '2027-03-13T09:00:00.000Z';
    const grade = await classroom.saveGrade(activity, {
      score: 8,
      feedback: 'Good.',
    });
    expect(grade.gradedAt).toBe(NOW);
  });

  it('dates a queued mark at the gradedAt that the device sends', async () => {
    const gradedAt = '2027-03-10T09:00:00.000Z';
    expect(
      await classroom.saveGrade(activity, { score: 8, gradedAt }),
    ).toMatchObject({ gradedAt });
  });

  it('updates gradedAt when the stored grade is sent back with a new score', async () => {
    const grade = await classroom.saveGrade(activity, { score: 8 });
    classroom.now = '2027-03-13T09:00:00.000Z';
    const editedGrade = await classroom.saveGrade(activity, {
      ...grade,
      id: activity.id,
      score: 9,
    });
    expect(editedGrade.gradedAt).toBe(classroom.now);
  });
});

describe('a submission filed after grading', () => {
  let activity;
  let submission;
  beforeEach(async () => {
    activity = await classroom.addActivity();
    await classroom.addSubmission(activity);
    await classroom.saveGrade(activity, { score: 8 });
    submission = await classroom.addSubmission(activity);
  });

  it('keeps the mark', () => {
    expect(classroom.getGrade(activity)).toMatchObject({
      status: 'graded',
      score: 8,
    });
  });

  it('is listed as new evidence', () => {
    expect(classroom.getGrade(activity).newFilingIds).toEqual([submission.id]);
  });

  it('is no longer new once the grade is saved again', async () => {
    expect((await classroom.saveGrade(activity, {})).newFilingIds).toEqual([]);
  });

  it('is no longer listed once it is deleted', async () => {
    await classroom.run('deleteFiling', submission);
    expect(classroom.getGrade(activity).newFilingIds).toEqual([]);
  });
});

describe('isAwaitingGrading', () => {
  let activity;
  beforeEach(async () => {
    activity = await classroom.addActivity();
    await classroom.addSubmission(activity);
  });

  it('is true for a submitted grade', () => {
    expect(
      isAwaitingGrading(
        classroom.getGrade(activity),
        activity,
        classroom.student,
      ),
    ).toBe(true);
  });

  it.each([{ score: 0 }, { excused: true }])(
    'is false after saving %j',
    async fields => {
      const grade = await classroom.saveGrade(activity, fields);
      expect(isAwaitingGrading(grade, activity, classroom.student)).toBe(false);
    },
  );

  it('is false for an unenrolled student', async () => {
    const student = await classroom.unenrolStudent();
    expect(
      isAwaitingGrading(classroom.getGrade(activity), activity, student),
    ).toBe(false);
  });
});
