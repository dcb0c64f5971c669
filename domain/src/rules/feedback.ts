import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import type { Grade } from '../models/grade';
import type { Student } from '../models/student';
import { createMentionMatcher } from './mentions';

export interface FeedbackSuggestion {
  phrase: string;
  /** The feedback after the suggestion is accepted. */
  nextText: string;
}

/**
 * The distinct lines of feedback in `grades`: those used in `activityId` first, then by
 * frequency and recency. A line that names one of `students` is left out, so that one
 * child's name cannot reach another's record.
 */
export function rankFeedbackPhrases(
  grades: Pick<Grade, 'activityId' | 'feedback' | 'gradedAt'>[],
  activityId: string,
  students: Student[],
): string[] {
  const usages = grades.flatMap(grade =>
    (grade.feedback ?? '')
      .split('\n')
      .map(line => ({ grade, phrase: line.trim() }))
      .filter(({ phrase }) => phrase !== ''),
  );
  const statistics = Object.entries(groupBy(usages, 'phrase')).map(
    ([phrase, group]) => ({
      phrase,
      isUsedInActivity: group.some(
        ({ grade }) => grade.activityId === activityId,
      ),
      useCount: group.length,
      lastUsedAt: max(group.map(({ grade }) => grade.gradedAt ?? '')),
    }),
  );
  const mentionsStudent = createMentionMatcher(students);
  return orderBy(
    statistics,
    ['isUsedInActivity', 'useCount', 'lastUsedAt'],
    ['desc', 'desc', 'desc'],
  )
    .map(({ phrase }) => phrase)
    .filter(phrase => !mentionsStudent(phrase));
}

/** The `phrases` that `text` lacks. Those that complete its last line come first; the others add a line. */
export function suggestFeedback(
  phrases: string[],
  text: string,
): FeedbackSuggestion[] {
  const lines = text.trim().split('\n');
  const query = lines.at(-1)?.trim().toLowerCase() ?? '';
  const [completions, additions] = partition(
    phrases.filter(phrase => !text.includes(phrase)),
    phrase => phrase.toLowerCase().includes(query),
  );
  const appendTo = (keptLines: string[]) => (phrase: string) => ({
    phrase,
    nextText: [...keptLines, phrase].join('\n'),
  });
  return [
    ...completions.map(appendTo(lines.slice(0, -1))),
    ...additions.map(appendTo(lines)),
  ];
}
