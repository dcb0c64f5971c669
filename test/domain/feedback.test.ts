import { rankFeedbackPhrases, suggestFeedback } from '@noticebook/domain';
import { describe, expect, it } from 'vitest';

describe('rankFeedbackPhrases', () => {
  const rankPhrases = (...grades) =>
    rankFeedbackPhrases(
      grades.map(fields => ({
        activityId: 'current',
        gradedAt: null,
        ...fields,
      })),
      'current',
      [{ firstName: 'Zoë', lastName: 'Okafor' }],
    );

  it('puts frequent phrases first', () => {
    expect(
      rankPhrases(
        { feedback: 'Neat' },
        { feedback: 'Add units' },
        { feedback: 'Add units' },
        { feedback: null },
      ),
    ).toEqual(['Add units', 'Neat']);
  });

  it('puts the phrases of the current activity before more frequent ones', () => {
    const otherGrade = { activityId: 'other', feedback: 'Add units' };
    expect(rankPhrases(otherGrade, otherGrade, { feedback: 'Neat' })).toEqual([
      'Neat',
      'Add units',
    ]);
  });

  it('breaks ties by recency', () => {
    expect(
      rankPhrases(
        { feedback: 'Older', gradedAt: '2027-03-01' },
        { feedback: 'Newer', gradedAt: '2027-03-02' },
      ),
    ).toEqual(['Newer', 'Older']);
  });

  it('leaves out each line that names a student', () => {
    expect(rankPhrases({ feedback: 'Well done, zoe!\n\nAdd units' })).toEqual([
      'Add units',
    ]);
  });
});

describe('suggestFeedback', () => {
  it.each([
    ['fills blank feedback', '', ['Neat', 'Add units']],
    ['completes typed text first', 'UNIT', ['Add units', 'UNIT\nNeat']],
    ['skips a phrase that is in use', 'Neat', ['Neat\nAdd units']],
    ['completes only the last line', 'Neat\nadd', ['Neat\nAdd units']],
  ])('%s', (_, text, expectedTexts) => {
    const suggestions = suggestFeedback(['Neat', 'Add units'], text);
    expect(suggestions.map(({ nextText }) => nextText)).toEqual(expectedTexts);
  });
});
