import {
  calculateRowAverage,
  type Gradebook,
  type GradebookRow,
} from '../rules/gradebook';
import { getPossiblePoints } from '../rules/grades';
import { roundPoints } from '../rules/points';
import { formatCsv, type CsvCell, type DecimalSeparator } from './csv';
import { createUniqueHeadings } from './headings';

/** In the teacher's language. */
export interface SpreadsheetLabels extends Record<
  'firstName' | 'lastName' | 'externalId' | 'email' | 'average' | 'excused',
  string
> {
  formatScoreHeading(title: string, possiblePoints: number): string;
  formatFeedbackHeading(title: string): string;
}

interface SpreadsheetColumn {
  heading: string;
  getCell(row: GradebookRow): CsvCell;
}

const STUDENT_FIELDS = [
  'firstName',
  'lastName',
  'externalId',
  'email',
] as const;

/** A score column for each activity, followed by a feedback column if any student has feedback. */
function listActivityColumns(
  { columns, rows }: Gradebook,
  labels: SpreadsheetLabels,
): SpreadsheetColumn[] {
  const titles = createUniqueHeadings(
    columns.map(({ activity }) => activity.title),
  );
  return columns.flatMap(({ activity, matrix }, index) => {
    const title = titles[index] ?? activity.title;
    const possiblePoints = getPossiblePoints(activity, matrix);
    const scoreColumn: SpreadsheetColumn = {
      heading:
        possiblePoints === null
          ? title
          : labels.formatScoreHeading(title, possiblePoints),
      getCell: ({ grades }) =>
        grades[index]?.excused
          ? labels.excused
          : (grades[index]?.score ?? null),
    };
    const feedbackColumn: SpreadsheetColumn = {
      heading: labels.formatFeedbackHeading(title),
      getCell: ({ grades }) => grades[index]?.feedback ?? null,
    };
    return rows.some(feedbackColumn.getCell)
      ? [scoreColumn, feedbackColumn]
      : [scoreColumn];
  });
}

export function formatSpreadsheetCsv(
  gradebook: Gradebook,
  labels: SpreadsheetLabels,
  decimalSeparator: DecimalSeparator,
): string {
  const columns: SpreadsheetColumn[] = [
    ...STUDENT_FIELDS.map(field => ({
      heading: labels[field],
      getCell: ({ student }: GradebookRow) => student[field],
    })),
    {
      heading: labels.average,
      getCell(row) {
        const ratio = calculateRowAverage(gradebook.columns, row);
        return ratio === null ? null : roundPoints(ratio * 100);
      },
    },
    ...listActivityColumns(gradebook, labels),
  ];
  return formatCsv(
    [
      columns.map(({ heading }) => heading),
      ...gradebook.rows.map(row => columns.map(({ getCell }) => getCell(row))),
    ],
    { decimalSeparator },
  );
}
