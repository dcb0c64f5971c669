import sortBy from 'lodash/sortBy.js';
import type { PromptLevel } from '../models/filing';
import type { Goal } from '../models/goal';
import type { MemoryRecords } from '../records/memoryRecords';
import { formatStudentName } from '../rules/names';
import { createOtherStudentMatcher } from '../rules/otherStudentMentions';
import { isTrial, sortTrials } from '../rules/trials';
import { formatCsv, type CsvCell, type DecimalSeparator } from './csv';

const COLUMNS = [
  'student',
  'externalId',
  'goal',
  'number',
  'date',
  'met',
  'promptLevel',
  'caption',
] as const;
type TrialColumn = (typeof COLUMNS)[number];

export interface TrialsCsvOptions {
  decimalSeparator: DecimalSeparator;
  formatHeading(column: TrialColumn): string;
  formatPromptLevel(level: PromptLevel): string;
  formatInstant(instant: string): string;
}

/** One row for each trial, earliest first. `met` is 1 or 0, so that its mean is the accuracy. */
export function formatTrialsCsv(
  records: MemoryRecords,
  goal: Goal,
  {
    decimalSeparator,
    formatHeading,
    formatPromptLevel,
    formatInstant,
  }: TrialsCsvOptions,
): string {
  const student = records.get('students', goal.studentId);
  const trials = sortTrials(
    records.find('filings', 'goalIds', goal.id).filter(isTrial),
  ).map(filing => ({
    ...filing,
    capturedAt:
      records.get('evidence', filing.evidenceId)?.capturedAt ??
      filing.createdAt,
  }));
  const isGroupEvidence = (evidenceId: string): boolean =>
    records
      .find('filings', 'evidenceId', evidenceId)
      .some(({ studentId }) => studentId !== goal.studentId);
  const mentionsOtherStudent =
    student && createOtherStudentMatcher(student, records.list('students'));

  const rows = sortBy(trials, 'capturedAt').map(
    (trial, index): Record<TrialColumn, CsvCell> => ({
      student: student ? formatStudentName(student) : null,
      externalId: student?.externalId ?? null,
      goal: goal.title,
      number: index + 1,
      date: formatInstant(trial.capturedAt),
      met: trial.trialMet ? 1 : 0,
      promptLevel: trial.promptLevel && formatPromptLevel(trial.promptLevel),
      // The caption of group evidence may describe other students.
      caption:
        trial.caption &&
        !isGroupEvidence(trial.evidenceId) &&
        !mentionsOtherStudent?.(trial.caption)
          ? trial.caption
          : null,
    }),
  );
  return formatCsv(
    [
      COLUMNS.map(formatHeading),
      ...rows.map(row => COLUMNS.map(column => row[column])),
    ],
    { decimalSeparator },
  );
}
