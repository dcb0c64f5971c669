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

const { criteria, levels } = MATRIX_FIELDS;
const doubledLevels = levels.map(level => ({
  ...level,
  points: level.points * 2,
}));

describe('rating a filing', () => {
  let matrixId;
  beforeEach(async () => {
    matrixId = (await classroom.addMatrix()).id;
  });

  it('totals the chosen levels', async () => {
    expect(
      await classroom.addFiling({ matrixId, ratings: RATINGS_WORTH_5 }),
    ).toMatchObject({ matrixId, ratingTotal: 5 });
  });

  it('stores a partial rating without a total', async () => {
    expect(
      await classroom.addFiling({ matrixId, ratings: PARTIAL_RATINGS }),
    ).toMatchObject({ ratings: PARTIAL_RATINGS, ratingTotal: null });
  });

  it("uses the activity's matrix by default", async () => {
    const activity = await classroom.addActivity({ matrixId });
    expect(
      await classroom.addSubmission(activity, { ratings: RATINGS_WORTH_5 }),
    ).toMatchObject({ matrixId });
  });

  it('totals decimals without floating-point error', async () => {
    await classroom.run('updateMatrix', {
      id: matrixId,
      levels: levels.map(level => ({ ...level, points: level.points / 10 })),
    });
    const filing = await classroom.addFiling({
      matrixId,
      ratings: { method: 'low', result: 'middle' },
    });
    expect(filing.ratingTotal).toBe(0.3);
  });

  it.each([{ neatness: 'low' }, { method: 'perfect' }, { constructor: 'low' }])(
    'refuses the unknown cell %j',
    async ratings => {
      await expect(
        classroom.addFiling({ matrixId, ratings }),
      ).rejects.toMatchObject({ code: 'unknownRating' });
    },
  );

  it('requires a matrix', async () => {
    await expect(
      classroom.addFiling({ ratings: RATINGS_WORTH_5 }),
    ).rejects.toMatchObject({ code: 'matrixRequired' });
  });

  it('never changes a saved mark', async () => {
    const activity = await classroom.addActivity({ matrixId });
    const { id } = await classroom.addSubmission(activity, {
      ratings: RATINGS_WORTH_5,
    });
    const grade = await classroom.saveGrade(activity, {
      ratings: RATINGS_WORTH_5,
    });
    await classroom.run('updateFiling', { id, ratings: RATINGS_WORTH_2 });
    expect(classroom.getGrade(activity)).toEqual(grade);
  });
});

describe('saving a matrix', () => {
  it('refuses duplicate level ids', async () => {
    expect(
      await classroom.getRefusal('createMatrix', {
        ...MATRIX_FIELDS,
        levels: [levels[0], levels[0]],
      }),
    ).toMatchObject({ code: 'invalid', field: 'levels' });
  });

  it('generates omitted criterion and level ids', async () => {
    const matrix = await classroom.addMatrix({
      criteria: [{ label: 'Method' }],
      levels: [
        { label: 'No', points: 0 },
        { id: null, label: 'Yes', points: 1 },
      ],
    });
    const ratings = { [matrix.criteria[0].id]: matrix.levels[1].id };
    expect(
      (await classroom.addFiling({ matrixId: matrix.id, ratings })).ratingTotal,
    ).toBe(1);
  });

  it('generates the id of a criterion that an edit adds', async () => {
    const { id } = await classroom.addMatrix();
    const matrix = await classroom.run('updateMatrix', {
      id,
      criteria: [...criteria, { label: 'Safety' }],
    });
    expect(matrix.criteria).toEqual([
      ...criteria,
      { id: expect.any(String), label: 'Safety' },
    ]);
  });

  it('drops the descriptors of a removed level', async () => {
    const { id } = await classroom.addMatrix({
      criteria: [
        { ...criteria[0], descriptors: { low: 'With help', high: 'Alone' } },
      ],
    });
    const matrix = await classroom.run('updateMatrix', {
      id,
      levels: levels.slice(0, 2),
    });
    expect(matrix.criteria[0].descriptors).toEqual({ low: 'With help' });
  });

  it('refuses to lower the maximum below a saved score', async () => {
    const activity = await classroom.addMatrixActivity();
    await classroom.saveGrade(activity, { score: 6 });
    expect(
      (
        await classroom.getRefusal('updateMatrix', {
          id: activity.matrixId,
          criteria: criteria.slice(1),
        })
      ).code,
    ).toBe('matrixInUse');
  });
});

describe('a rated matrix', () => {
  let matrix;
  let filing;
  beforeEach(async () => {
    matrix = await classroom.addMatrix();
    filing = await classroom.addFiling({
      matrixId: matrix.id,
      ratings: RATINGS_WORTH_5,
    });
  });

  it('accepts new wording', async () => {
    const renamedLevels = levels.map(level => ({
      ...level,
      label: `Level ${level.points}`,
    }));
    expect(
      (
        await classroom.run('updateMatrix', {
          id: matrix.id,
          levels: renamedLevels,
        })
      ).levels,
    ).toEqual(renamedLevels);
  });

  it.each([
    ['criteria', { criteria: criteria.slice(1) }],
    ['levels', { levels: levels.slice(1) }],
    ['points', { levels: doubledLevels }],
  ])('has fixed %s', async (_, fields) => {
    expect(
      (await classroom.getRefusal('updateMatrix', { id: matrix.id, ...fields }))
        .code,
    ).toBe('matrixInUse');
  });

  it('is editable again once its last rating is cleared', async () => {
    await classroom.run('updateFiling', { id: filing.id, ratings: {} });
    expect(
      (
        await classroom.run('updateMatrix', {
          id: matrix.id,
          levels: doubledLevels,
        })
      ).levels,
    ).toEqual(doubledLevels);
  });

  it('is archived with its criteria intact when it is replaced', async () => {
    await classroom.addMatrix({
      replacesId: matrix.id,
      criteria: criteria.slice(1),
    });
    expect(classroom.reload('matrices', matrix)).toEqual({
      ...matrix,
      archived: true,
    });
  });

  it('keeps its ratings when it is replaced', async () => {
    await classroom.addMatrix({
      replacesId: matrix.id,
      criteria: criteria.slice(1),
    });
    expect(classroom.reload('filings', filing)).toMatchObject({
      matrixId: matrix.id,
      ratingTotal: 5,
    });
  });

  it('passes its ungraded activities to its replacement', async () => {
    const activity = await classroom.addActivity({ matrixId: matrix.id });
    const replacement = await classroom.addMatrix({ replacesId: matrix.id });
    expect(classroom.reload('activities', activity).matrixId).toBe(
      replacement.id,
    );
  });

  it('keeps an activity with rated grades when it is replaced', async () => {
    const activity = await classroom.addActivity({ matrixId: matrix.id });
    await classroom.saveGrade(activity, { ratings: PARTIAL_RATINGS });
    await classroom.addMatrix({ replacesId: matrix.id });
    expect(classroom.reload('activities', activity).matrixId).toBe(matrix.id);
  });

  it('is archived instead of deleted', async () => {
    await classroom.run('deleteMatrix', matrix);
    expect(classroom.reload('matrices', matrix).archived).toBe(true);
  });
});

describe('deleting an unrated matrix', () => {
  it('removes it', async () => {
    const matrix = await classroom.addMatrix();
    await classroom.run('deleteMatrix', matrix);
    expect(classroom.reload('matrices', matrix)).toBeUndefined();
  });

  it('archives it while an activity uses it', async () => {
    const { matrixId } = await classroom.addMatrixActivity();
    expect(
      (await classroom.run('deleteMatrix', { id: matrixId })).archived,
    ).toBe(true);
  });
});
