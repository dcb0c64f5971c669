import { calculateAverageScore, countEvidenceByKind } from '@noticebook/domain';
import { describe, expect, it } from 'vitest';
import { MATRIX_FIELDS, NOW } from '../support/memoryWorkspace';

describe('countEvidenceByKind', () => {
  const since = '2027-02-10T00:00:00.000Z';
  const photo = { id: 'photo', kind: 'photo', capturedAt: since };

  it('counts each kind from the given instant on', () => {
    const note = { id: 'note', kind: 'text', capturedAt: NOW };
    const oldVideo = {
      id: 'video',
      kind: 'video',
      capturedAt: '2027-02-09T23:59:59.999Z',
    };
    expect(countEvidenceByKind([photo, note, oldVideo], since)).toEqual({
      photo: 1,
      video: 0,
      audio: 0,
      text: 1,
    });
  });

  it('counts evidence that is filed twice once', () => {
    expect(countEvidenceByKind([photo, { ...photo }], since).photo).toBe(1);
  });
});

describe('calculateAverageScore', () => {
  const createContext = (
    score,
    maxPoints,
    { excused = false, matrix } = {},
  ) => ({ grade: { score, excused }, activity: { maxPoints }, matrix });

  it('counts a zero and leaves out a blank', () => {
    const grades = [8, 0, null].map(score => createContext(score, 10));
    expect(calculateAverageScore(grades)).toEqual({
      ratio: 0.4,
      gradeCount: 2,
    });
  });

  it('weights each percentage equally', () => {
    expect(
      calculateAverageScore([createContext(10, 10), createContext(50, 100)])
        .ratio,
    ).toBe(0.75);
  });

  it('uses the matrix maximum without maxPoints', () => {
    expect(
      calculateAverageScore([createContext(3, null, { matrix: MATRIX_FIELDS })])
        .ratio,
    ).toBe(0.5);
  });

  it('prefers maxPoints to the matrix maximum', () => {
    expect(
      calculateAverageScore([createContext(3, 10, { matrix: MATRIX_FIELDS })])
        .ratio,
    ).toBe(0.3);
  });

  it.each([
    ['excused work', createContext(5, 10, { excused: true })],
    ['work with no maximum', createContext(5, null)],
    ['work with a maximum of 0', createContext(0, 0)],
  ])('leaves out %s', (_, context) => {
    expect(calculateAverageScore([context])).toBeNull();
  });
});
