import { buildClassKey, buildIdentity } from './identity';
import { listNameIndexes } from './noteRows';
import {
  getFieldCell,
  readRow,
  SKIP_CODES,
  type RosterStudent,
  type RowProblemCode,
  type SkipCode,
} from './readRow';
import type { ColumnMapping, TableRow } from './rosterTable';

/** One child, who may have a row for each of several classes. */
export interface RosterEntry extends RosterStudent {
  /** The child's first row. */
  row: number;
  /** At least one. An empty name stands for a row without a class. */
  classNames: string[];
}

export interface RowReport<Code> {
  code: Code;
  row: number;
  /** The row's name cells, or else its ID, e-mail address or title. */
  text: string;
  /** The ID or e-mail address at fault. */
  value?: string;
  /** The earlier row that this one duplicates. */
  otherRow?: number;
}

export interface RosterReading {
  entries: RosterEntry[];
  problems: RowReport<RowProblemCode>[];
  skipped: RowReport<SkipCode>[];
}

type AnyReport = RowReport<SkipCode | RowProblemCode>;

function isSkipReport(report: AnyReport): report is RowReport<SkipCode> {
  return SKIP_CODES.some(code => code === report.code);
}

function isProblemReport(
  report: AnyReport,
): report is RowReport<RowProblemCode> {
  return !isSkipReport(report);
}

function describeRow(cells: string[], mapping: ColumnMapping): string {
  const name = listNameIndexes(mapping)
    .map(index => cells[index])
    .join(' ')
    .trim();
  return name || (cells.find(Boolean) ?? '');
}

/** Every row becomes an entry, a further class of an entry, a problem or a skipped row. */
export function readRosterStudents(
  rows: TableRow[],
  mapping: ColumnMapping,
): RosterReading {
  const entriesByKey = new Map<string, RosterEntry>();
  const reports: AnyReport[] = [];

  function addStudent(
    student: RosterStudent,
    { row, cells }: TableRow,
  ): Omit<AnyReport, 'row' | 'text'> | undefined {
    const className = getFieldCell(cells, mapping, 'className');
    const { name, externalId, email } = buildIdentity(student);
    // Siblings may share an e-mail address, and children in different classes a name.
    const key = externalId || `${name}\n${email || buildClassKey(className)}`;
    const earlierEntry = entriesByKey.get(key);
    if (!earlierEntry) {
      entriesByKey.set(key, { ...student, row, classNames: [className] });
      return undefined;
    }
    const otherRow = earlierEntry.row;
    if (!externalId && !email) return { code: 'duplicateName', otherRow };
    if (buildIdentity(earlierEntry).name !== name)
      return { code: 'duplicateId', otherRow, value: student.externalId ?? '' };
    earlierEntry.email ??= student.email;
    if (earlierEntry.classNames.includes(className))
      return { code: 'repeated', otherRow };
    earlierEntry.classNames.push(className);
    return undefined;
  }

  for (const tableRow of rows) {
    const result = readRow(tableRow, mapping);
    const report =
      'student' in result ? addStudent(result.student, tableRow) : result;
    if (report)
      reports.push({
        ...report,
        row: tableRow.row,
        text: describeRow(tableRow.cells, mapping),
      });
  }
  return {
    entries: [...entriesByKey.values()],
    problems: reports.filter(isProblemReport),
    skipped: reports.filter(isSkipReport),
  };
}
