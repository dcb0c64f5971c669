import {
  buildGradeEdit,
  calculateNextScore,
  findRatedSubmission,
  suggestScore,
} from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  MATRIX_FIELDS,
  PARTIAL_RATINGS,
  RATINGS_WORTH_2,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

const matrixScoring = { activity: { maxPoints: null }, matrix: MATRIX_FIELDS };
const scaledScoring = { activity: { maxPoints: 10 }, matrix: MATRIX_FIELDS };

describe('calculateNextScore', () => {
  it.each([
    ['fills a blank score', { score: null, ratings: PARTIAL_RATINGS }, 2],
    ['follows the total', { score: 5, ratings: RATINGS_WORTH_5 }, 2],
    [
      'keeps a score that differs from the total',
      { score: 4, ratings: RATINGS_WORTH_5 },
      4,
    ],
    ['keeps a zero typed before rating', { score: 0, ratings: {} }, 0],
  ])('%s', (_, current, expectedScore) => {
    expect(calculateNextScore(matrixScoring, current, RATINGS_WORTH_2)).toBe(
      expectedScore,
    );
  });

  it('gives no score for a partial rating', () => {
    expect(
      calculateNextScore(
        matrixScoring,
        { score: 5, ratings: RATINGS_WORTH_5 },
        PARTIAL_RATINGS,
      ),
    ).toBeNull();
  });

  it.each([
    ['suggests a score for a blank one', null, 3.33],
    ['follows the suggestion', 8.33, 3.33],
    ['keeps a typed score', 5, 5],
  ])('with maxPoints, %s', (_, score, expectedScore) => {
    expect(
      calculateNextScore(
        scaledScoring,
        { score, ratings: RATINGS_WORTH_5 },
        RATINGS_WORTH_2,
      ),
    ).toBe(expectedScore);
  });
});

describe('suggestScore', () => {
  it('scales the total to maxPoints, with two decimals', () => {
    expect(suggestScore(scaledScoring, RATINGS_WORTH_5)).toBe(8.33);
  });

  it('suggests nothing for a partial rating', () => {
    expect(suggestScore(scaledScoring, PARTIAL_RATINGS)).toBeNull();
  });

  it('suggests nothing without maxPoints', () => {
    expect(suggestScore(matrixScoring, RATINGS_WORTH_5)).toBeNull();
  });

  it('suggests nothing when every level is worth 0', () => {
    const levels = MATRIX_FIELDS.levels.map(level => ({ ...level, points: 0 }));
    expect(
      suggestScore(
        { ...scaledScoring, matrix: { ...MATRIX_FIELDS, levels } },
        RATINGS_WORTH_5,
      ),
    ).toBeNull();
  });
});

describe('findRatedSubmission', () => {
  let activity;
  let submission;
  beforeEach(async () => {
    activity = await classroom.addMatrixActivity();
    submission = await classroom.addSubmission(activity, {
      ratings: RATINGS_WORTH_5,
    });
    classroom.now = '2027-03-13T09:00:00.000Z';
  });

  const findOffer = () =>
    findRatedSubmission(
      { grade: classroom.getGrade(activity), activity },
      classroom.records.list('filings'),
    );

  it('finds the latest complete rating', async () => {
    const latestSubmission = await classroom.addSubmission(activity, {
      ratings: RATINGS_WORTH_2,
    });
    expect(findOffer()).toEqual(latestSubmission);
  });

  it('skips a partial rating', async () => {
    await classroom.addSubmission(activity, { ratings: PARTIAL_RATINGS });
    expect(findOffer()).toEqual(submission);
  });

  it('skips an artifact', async () => {
    await classroom.addFiling({
      activityId: activity.id,
      ratings: RATINGS_WORTH_2,
    });
    expect(findOffer()).toEqual(submission);
  });

  it("skips a classmate's submission", async () => {
    await classroom.addSubmission(activity, {
      studentId: (await classroom.addStudent()).id,
      ratings: RATINGS_WORTH_2,
    });
    expect(findOffer()).toEqual(submission);
  });

  it("skips a rating on the activity's previous matrix", async () => {
    activity = await classroom.run('updateActivity', {
      id: activity.id,
      matrixId: (await classroom.addMatrix()).id,
    });
    expect(findOffer()).toBeUndefined();
  });

  it('finds nothing once the grade has a mark', async () => {
    await classroom.saveGrade(activity, { score: 0 });
    expect(findOffer()).toBeUndefined();
  });
});

describe('buildGradeEdit', () => {
  let activity;
  let grade;
  beforeEach(async () => {
    activity = await classroom.addMatrixActivity();
    grade = await classroom.saveGrade(activity, { ratings: RATINGS_WORTH_5 });
  });

  function buildInput(changes) {
    const { score, feedback, ratings, excused } = grade;
    return buildGradeEdit(
      { grade, activity, matrix: MATRIX_FIELDS },
      { score, feedback, ratings, excused, ...changes },
    );
  }

  it('sends only the changed fields', () => {
    expect(buildInput({ feedback: 'Good.' })).toEqual({
      id: activity.id,
      studentId: grade.studentId,
      feedback: 'Good.',
      was: { feedback: [null] },
    });
  });

  it('saves a score that the teacher kept while changing the ratings', async () => {
    expect(
      await classroom.run(
        'saveGrade',
        buildInput({ ratings: RATINGS_WORTH_2 }),
      ),
    ).toMatchObject({ score: 5, ratingTotal: 2 });
  });

  it('sends the total for a blank score', () => {
    expect(buildInput({ score: null, ratings: RATINGS_WORTH_2 }).score).toBe(2);
  });

  it("does not let a kept score overwrite another device's score", async () => {
    await classroom.saveGrade(activity, { score: 6 });
    expect(
      await classroom.getRefusal(
        'saveGrade',
        buildInput({ ratings: RATINGS_WORTH_2 }),
      ),
    ).toMatchObject({ code: 'conflict', field: 'score' });
  });

  it('clears a grade', async () => {
    expect(
      (
        await classroom.run(
          'saveGrade',
          buildInput({ score: null, ratings: {} }),
        )
      ).status,
    ).toBe('notSubmitted');
  });
});
