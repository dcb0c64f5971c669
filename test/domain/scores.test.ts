import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  PARTIAL_RATINGS,
  RATINGS_WORTH_2,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('a score out of 10', () => {
  let activity;
  beforeEach(async () => {
    activity = await classroom.addActivity({ maxPoints: 10 });
  });

  it.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    [' 7 ', 7],
    [',5', 0.5],
    ['7,', 7],
    ['-0', 0],
    [1.15, 1.15],
    [10, 10],
    ['', null],
  ])('stores %j as %j', async (score, expectedScore) => {
    expect((await classroom.saveGrade(activity, { score })).score).toBe(
      expectedScore,
    );
  });

  it.each(['10,5', 12, 10.01, -1, 1e308])(
    'refuses %j with the range',
    async score => {
      expect(
        await classroom.getGradeRefusal(activity, { score }),
      ).toMatchObject({ code: 'scoreOutOfRange', field: 'score', limit: 10 });
    },
  );

  it.each(['7,5,1', '7abc', '1e1', '0x5', '7 5', '1,000', 7.555, true])(
    'refuses %j as invalid',
    async score => {
      expect(
        await classroom.getGradeRefusal(activity, { score }),
      ).toMatchObject({ code: 'invalid', field: 'score' });
    },
  );

  it('is refused for a student outside the class', async () => {
    const { id } = await classroom.addStudent({ classIds: [] });
    expect(
      await classroom.getGradeRefusal(activity, { studentId: id, score: 5 }),
    ).toMatchObject({ code: 'classMismatch', ids: [id] });
  });

  it('stays editable after the student is unenrolled', async () => {
    await classroom.saveGrade(activity, { score: 5 });
    await classroom.unenrolStudent();
    expect((await classroom.saveGrade(activity, { score: 6 })).score).toBe(6);
  });

  it('conflicts with a mark from another device, and names both', async () => {
    await classroom.saveGrade(activity, { score: 9 });
    const refusal = await classroom.getGradeRefusal(activity, {
      score: 7,
      feedback: 'Good.',
      was: { score: [null], feedback: [null] },
    });
    expect(refusal).toMatchObject({
      code: 'conflict',
      field: 'score',
      message: expect.stringMatching(/\b9\b.*\b7\b/),
    });
  });
});

describe('the score limit without maxPoints', () => {
  it('is the matrix maximum', async () => {
    const activity = await classroom.addMatrixActivity();
    expect(
      (await classroom.getGradeRefusal(activity, { score: 7 })).limit,
    ).toBe(6);
  });

  it('is 1000 without a matrix', async () => {
    const activity = await classroom.addActivity();
    expect(
      (await classroom.getGradeRefusal(activity, { score: 1001 })).limit,
    ).toBe(1000);
  });

  it('does not apply when maxPoints is 0', async () => {
    const activity = await classroom.addActivity({ maxPoints: 0 });
    expect(
      (await classroom.getGradeRefusal(activity, { score: 1 })).limit,
    ).toBe(0);
  });
});

describe('a score with a matrix and no maxPoints', () => {
  let activity;
  beforeEach(async () => {
    activity = await classroom.addMatrixActivity();
  });

  it.each([undefined, null])(
    'defaults to the total when it is %s',
    async score => {
      expect(
        await classroom.saveGrade(activity, {
          score,
          ratings: RATINGS_WORTH_5,
        }),
      ).toMatchObject({ score: 5, ratingTotal: 5 });
    },
  );

  it('is not replaced by the total when it is zero', async () => {
    expect(
      (
        await classroom.saveGrade(activity, {
          score: 0,
          ratings: RATINGS_WORTH_5,
        })
      ).score,
    ).toBe(0);
  });

  it('follows a changed total', async () => {
    await classroom.saveGrade(activity, { ratings: RATINGS_WORTH_5 });
    expect(
      (await classroom.saveGrade(activity, { ratings: RATINGS_WORTH_2 })).score,
    ).toBe(2);
  });

  it('does not follow the total once it differs', async () => {
    await classroom.saveGrade(activity, { score: 4, ratings: RATINGS_WORTH_5 });
    expect(
      (await classroom.saveGrade(activity, { ratings: RATINGS_WORTH_2 })).score,
    ).toBe(4);
  });

  it('is blank once the rating becomes partial', async () => {
    await classroom.saveGrade(activity, { ratings: RATINGS_WORTH_5 });
    expect(
      await classroom.saveGrade(activity, { ratings: PARTIAL_RATINGS }),
    ).toMatchObject({ score: null, ratingTotal: null });
  });
});

describe('ratings on a grade', () => {
  it('set no score when the activity has maxPoints', async () => {
    const activity = await classroom.addMatrixActivity({ maxPoints: 10 });
    expect(
      await classroom.saveGrade(activity, { ratings: RATINGS_WORTH_5 }),
    ).toMatchObject({ score: null, ratingTotal: 5 });
  });

  it('are refused when the activity has no matrix', async () => {
    const activity = await classroom.addActivity();
    expect(
      (await classroom.getGradeRefusal(activity, { ratings: RATINGS_WORTH_5 }))
        .code,
    ).toBe('matrixRequired');
  });
});
