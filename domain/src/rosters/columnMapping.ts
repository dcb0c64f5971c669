import isUndefined from 'lodash/isUndefined.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';
import sortBy from 'lodash/sortBy.js';
import { foldWords, isMajority, sampleColumn } from './cells';
import { listLeadingCapitals } from './fullNames';
import {
  matchHeading,
  mentionsGuardian,
  type ColumnMeaning,
  type HeadingMatch,
} from './headings';
import type {
  ColumnMapping,
  NameOrder,
  RosterAmbiguity,
  RosterField,
  TableRow,
} from './rosterTable';

interface Column {
  index: number;
  heading: string;
  match: HeadingMatch | undefined;
  samples: string[];
}

type FieldColumns = Partial<Record<RosterField, Column>>;

interface MappingSuggestion {
  mapping: ColumnMapping;
  ambiguity: Omit<RosterAmbiguity, 'row'> | undefined;
}

function containsNames({ samples }: Column): boolean {
  return isMajority(samples, value => /^\p{L}[^\d@]*$/u.test(value));
}

function containsEmails({ samples }: Column): boolean {
  return isMajority(samples, value => /^[^\s@]+@\S+$/.test(value));
}

/** Excludes dates, and short numbers such as row counters and marks. */
function containsIds({ samples }: Column): boolean {
  return isMajority(samples, value => /^[a-z]*-?\d{3,}[a-z]?$/i.test(value));
}

function suggestNameOrder({ match, samples }: Column): NameOrder {
  const startsWithCapitals = isMajority(
    samples,
    name => listLeadingCapitals(name.split(' ')).join('').length > 2,
  );
  return match?.nameOrder ?? (startsWithCapitals ? 'lastFirst' : 'automatic');
}

function buildMapping(fields: FieldColumns): ColumnMapping {
  return {
    columns: omitBy(
      mapValues(fields, column => column?.index),
      isUndefined,
    ),
    nameOrder: fields.fullName
      ? suggestNameOrder(fields.fullName)
      : 'automatic',
  };
}

/** The best column of `meaning`. One with values is preferred to an empty one. */
function findColumn(
  columns: Column[],
  meaning: ColumnMeaning,
): Column | undefined {
  return sortBy(
    columns.filter(({ match }) => match?.meaning === meaning),
    ({ samples }) => samples.length === 0,
    ({ match }) => match?.rank,
  )[0];
}

function includesColumn(
  rows: TableRow[],
  whole: Column,
  part: Column,
): boolean {
  return isMajority(rows, ({ cells }) => {
    const wholeWords = foldWords(cells[whole.index] ?? '').split(' ');
    const [partWord] = foldWords(cells[part.index] ?? '').split(' ');
    return !partWord || wholeWords.includes(partWord);
  });
}

function findNameColumns(columns: Column[], rows: TableRow[]): FieldColumns {
  const firstName = findColumn(columns, 'firstName');
  const lastName = findColumn(columns, 'lastName');
  const secondLastName = findColumn(columns, 'secondLastName');
  const name = findColumn(columns, 'name');
  if (firstName && lastName) return { firstName, lastName, secondLastName };
  const part = firstName ?? lastName;
  if (!part || (name && includesColumn(rows, name, part)))
    return { fullName: name };
  return {
    firstName: firstName ?? name,
    lastName: lastName ?? name,
    secondLastName,
  };
}

function guessNameColumns(columns: Column[]): FieldColumns {
  const [first, second] = columns.filter(
    column => !column.match && containsNames(column),
  );
  const holdsFullNames =
    first && isMajority(first.samples, name => name.includes(' '));
  return second && !holdsFullNames
    ? { firstName: first, lastName: second }
    : { fullName: first };
}

/** Whether another column has an equivalent heading and different values. */
function hasDuplicateHeading(
  column: Column,
  columns: Column[],
  rows: TableRow[],
): boolean {
  return columns.some(
    ({ index, match, samples }) =>
      match?.rank === column.match?.rank &&
      samples.length > 0 &&
      rows.some(({ cells }) => cells[index] !== cells[column.index]),
  );
}

/** A plain "E-mail" after a guardian's name, in a table with no other column for that guardian's address. */
function mayBeGuardianEmail(email: Column, columns: Column[]): boolean {
  const guardianColumns = columns.filter(({ heading }) =>
    mentionsGuardian(heading),
  );
  return (
    !email.match?.namesStudent &&
    email.samples.length > 0 &&
    guardianColumns.some(
      column => column.index < email.index && containsNames(column),
    ) &&
    !guardianColumns.some(containsEmails)
  );
}

function mapByHeadings(columns: Column[], rows: TableRow[]): MappingSuggestion {
  const names = findNameColumns(columns, rows);
  const fields: FieldColumns = {
    ...names,
    // An empty school column still wins: a platform's number could be another child's school ID.
    externalId:
      findColumn(columns, 'schoolId') ?? findColumn(columns, 'platformId'),
    email: findColumn(columns, 'email'),
    className: findColumn(columns, 'className'),
  };

  if (!names.fullName && !(names.firstName && names.lastName)) {
    const ambiguity = { code: 'noNameColumn', text: '' } as const;
    if (!names.firstName && !names.lastName)
      return {
        mapping: buildMapping({ ...fields, ...guessNameColumns(columns) }),
        ambiguity,
      };
    if (
      !names.firstName ||
      columns.some(column => !column.match && containsNames(column))
    )
      return { mapping: buildMapping(fields), ambiguity };
  }
  const duplicate = Object.values(fields).find(
    column => column && hasDuplicateHeading(column, columns, rows),
  );
  if (duplicate)
    return {
      mapping: buildMapping(fields),
      ambiguity: { code: 'duplicateColumns', text: duplicate.heading },
    };
  if (fields.email && mayBeGuardianEmail(fields.email, columns))
    return {
      mapping: buildMapping({ ...fields, email: undefined }),
      ambiguity: { code: 'guardianEmail', text: fields.email.heading },
    };
  return { mapping: buildMapping(fields), ambiguity: undefined };
}

function mapByValues(columns: Column[]): MappingSuggestion {
  const email = columns.find(containsEmails);
  const otherColumns = columns.filter(column => column !== email);
  if (otherColumns.length <= 1)
    return {
      mapping: buildMapping({ fullName: otherColumns[0], email }),
      ambiguity: undefined,
    };
  return {
    mapping: buildMapping({
      ...guessNameColumns(columns),
      externalId: columns.find(containsIds),
      email,
    }),
    ambiguity: { code: 'noHeadings', text: '' },
  };
}

export function suggestMapping(
  headings: string[],
  rows: TableRow[],
): MappingSuggestion {
  const columns = headings.map((heading, index) => ({
    index,
    heading,
    match: matchHeading(heading),
    samples: sampleColumn(rows, index),
  }));
  return headings.some(Boolean)
    ? mapByHeadings(
        columns,
        rows.filter(({ exclusion }) => !exclusion),
      )
    : mapByValues(columns);
}
