import type { Activity } from '../models/activity';
import type { Grade } from '../models/grade';
import type { Student } from '../models/student';
import type { GradeContext } from './grades';
import { calculateAverageScore } from './overview';

/** Typed in place of a score. Canvas uses the same code. */
export const EXCUSED_CODE = 'EX';

export type GradebookColumn = Omit<GradeContext, 'grade'>;

export interface GradebookRow {
  student: Student;
  /** One for each column. Null where no grade is stored. */
  grades: (Grade | null)[];
}

export interface Gradebook {
  columns: GradebookColumn[];
  rows: GradebookRow[];
}

/** `rated` has ratings and no score. `missing` is an assignment past its due time with nothing handed in. */
export type MarkStatus =
  'blank' | 'missing' | 'submitted' | 'rated' | 'scored' | 'excused';

export function getMarkStatus(
  activity: Activity,
  grade: Grade | null,
  now: string,
): MarkStatus {
  if (grade?.excused) return 'excused';
  if (grade?.status === 'graded')
    return grade.score === null ? 'rated' : 'scored';
  if (grade?.status === 'submitted') return 'submitted';
  const isPastDue = activity.dueAt !== null && activity.dueAt <= now;
  return activity.type === 'assignment' && isPastDue ? 'missing' : 'blank';
}

/** From 0 to 1, or null if no grade counts. */
export function calculateRowAverage(
  columns: GradebookColumn[],
  { grades }: GradebookRow,
): number | null {
  const contexts = columns.flatMap((column, index) => {
    const grade = grades[index];
    return grade ? { ...column, grade } : [];
  });
  return calculateAverageScore(contexts)?.ratio ?? null;
}

/** From 0 to 1, or null if no grade counts. */
export function calculateColumnAverage(
  { columns, rows }: Gradebook,
  columnIndex: number,
): number | null {
  const column = columns[columnIndex];
  const contexts = rows.flatMap(({ grades }) => {
    const grade = grades[columnIndex];
    return column && grade ? { ...column, grade } : [];
  });
  return calculateAverageScore(contexts)?.ratio ?? null;
}

/** Keeps the columns of `activityIds`, in that order. */
export function selectColumns(
  { columns, rows }: Gradebook,
  activityIds: string[],
): Gradebook {
  const indexes = activityIds
    .map(id => columns.findIndex(({ activity }) => activity.id === id))
    .filter(index => index >= 0);
  return {
    columns: indexes.flatMap(index => columns[index] ?? []),
    rows: rows.map(({ student, grades }) => ({
      student,
      grades: indexes.map(index => grades[index] ?? null),
    })),
  };
}

/** The text that a cell's editor starts with. */
export function formatMarkText({ score, excused }: Grade): string {
  return excused ? EXCUSED_CODE : String(score ?? '');
}

export function isExcusedText(text: string): boolean {
  return /^ex?$/i.test(text.trim());
}

/** A parsed cell. Null is a blank. */
export type MarkEntry = number | null | typeof EXCUSED_CODE;

export type MarkChange = Partial<Pick<Grade, 'score' | 'ratings' | 'excused'>>;

/** A blank removes what the cell shows: the excuse, or else the score with its ratings. */
export function getMarkChange(grade: Grade, entry: MarkEntry): MarkChange {
  if (entry === EXCUSED_CODE) return { excused: true };
  if (entry !== null) return { score: entry, excused: false };
  return grade.excused ? { excused: false } : { score: null, ratings: {} };
}
