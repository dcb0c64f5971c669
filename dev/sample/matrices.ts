import type { CommandInput, Ratings } from '@noticebook/domain';

/** `rows` maps each criterion label to its descriptors, one per level. Level n is worth n points. */
function buildMatrix(
  name: string,
  levelLabels: string[],
  rows: Record<string, string[]>,
): CommandInput<'createMatrix'> {
  return {
    name,
    levels: levelLabels.map((label, index) => ({
      id: `level${index + 1}`,
      label,
      points: index + 1,
    })),
    criteria: Object.entries(rows).map(([label, descriptors], rowIndex) => ({
      id: `criterion${rowIndex + 1}`,
      label,
      descriptors: Object.fromEntries(
        descriptors.map((text, index) => [`level${index + 1}`, text]),
      ),
    })),
  };
}

export function buildRatings(levels: number[] = []): Ratings {
  return Object.fromEntries(
    levels.map((level, index) => [`criterion${index + 1}`, `level${level}`]),
  );
}

export const matrices = {
  enquiry: buildMatrix(
    'Working scientifically',
    ['Emerging', 'Developing', 'Secure', 'Extending'],
    {
      Predicting: [
        'Guesses when asked',
        'Says what might happen',
        'Gives a reason for a prediction',
        'Uses earlier results to predict',
      ],
      Observing: [
        'Names what they see',
        'Notices a change',
        'Measures and records with care',
        'Repeats a measurement to check it',
      ],
      Explaining: [
        'Retells what they did',
        'Says what they found',
        'Links the result to a cause',
        'Suggests what to test next',
      ],
    },
  ),
  reasoning: buildMatrix(
    'Mathematical reasoning',
    ['With support', 'Independent', 'In depth'],
    {
      Strategy: [
        'Follows a modelled method',
        'Chooses a method that works',
        'Compares methods and picks the quicker',
      ],
      Explanation: [
        'Shows the answer with objects',
        'Describes each step',
        'Explains why it always works',
      ],
    },
  ),
  fluency: buildMatrix('Reading fluency', ['Beginning', 'Growing', 'Fluent'], {
    Accuracy: [
      'Needs help with many words',
      'Self-corrects most slips',
      'Reads new words with ease',
    ],
    Phrasing: [
      'Reads word by word',
      'Reads in short phrases',
      'Follows the punctuation',
    ],
    Expression: [
      'Uses one voice throughout',
      'Changes voice for speech',
      'Brings out the mood',
    ],
  }),
};

export type MatrixKey = keyof typeof matrices;
