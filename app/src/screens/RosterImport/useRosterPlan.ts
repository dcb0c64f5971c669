import {
  assignClasses,
  buildClassKey,
  findStudentAdditions,
  getMatchedStudent,
  listRosterClasses,
  matchRosterEntries,
  readRosterStudents,
  resolveTargetClasses,
  type ColumnMapping,
  type ListedClass,
  type RosterMatch,
  type RosterReading,
  type RosterTable,
  type RosterTables,
  type SchoolClass,
} from '@noticebook/domain';
import pick from 'lodash/pick';
import { useMemo, useState } from 'react';
import type { RosterRecords } from '@/hooks/students/rosters';

export type Destination = 'currentClass' | 'listedClasses';
export type Question = Extract<RosterMatch, { type: 'question' }>;

/** What the teacher has decided in the preview. */
interface RosterChoices {
  table: RosterTable;
  mapping: ColumnMapping;
  isMappingConfirmed: boolean;
  destination: Destination;
  /** Undefined until the teacher selects classes. */
  classKeys: string[] | undefined;
  /** Without an open class, the name of the class for rows that name none. */
  className: string;
  /** The term of the classes that the import creates. */
  term: string;
  excludedRows: number[];
  /** Whether it is the same child, by `getQuestionKey`. */
  answers: Record<string, boolean>;
}

export interface RosterPlan {
  choices: RosterChoices;
  reading: RosterReading;
  listedClasses: ListedClass[];
  selectedClasses: ListedClass[];
  /** True without an open class, if a selected row names no class. */
  needsClassName: boolean;
  /** With the teacher's answers. */
  matches: RosterMatch[];
  /** The matches that importing would create or change a student for. */
  changes: RosterMatch[];
  updateChoices(choices: Partial<RosterChoices>): void;
  setTable(table: RosterTable): void;
  setMapping(mapping: ColumnMapping): void;
}

/** Names the student too, so that an answer never applies to a different candidate. */
export function getQuestionKey({ entry, student }: Question): string {
  return `${entry.row}/${student.id}`;
}

function getDefaultDestination(
  schoolClass: SchoolClass | undefined,
): Destination {
  return schoolClass ? 'currentClass' : 'listedClasses';
}

function createChoices(
  table: RosterTable,
  schoolClass: SchoolClass | undefined,
): RosterChoices {
  return {
    table,
    mapping: table.mapping,
    isMappingConfirmed: table.ambiguity === null,
    destination: getDefaultDestination(schoolClass),
    className: '',
    term: schoolClass?.term ?? '',
    classKeys: undefined,
    excludedRows: [],
    answers: {},
  };
}

function hasClassName(
  name: string | null,
  schoolClass: SchoolClass | undefined,
): boolean {
  return (
    schoolClass !== undefined &&
    buildClassKey(name ?? '') === buildClassKey(schoolClass.name)
  );
}

/** By default, the listed class that is named like `schoolClass`, or else all. */
function selectClasses(
  listedClasses: ListedClass[],
  classKeys: string[] | undefined,
  schoolClass: SchoolClass | undefined,
): ListedClass[] {
  if (classKeys)
    return listedClasses.filter(({ key }) => classKeys.includes(key));
  const ownClass = listedClasses.find(({ name }) =>
    hasClassName(name, schoolClass),
  );
  return ownClass ? [ownClass] : listedClasses;
}

/** Holds the teacher's choices, and derives what importing would do. */
export function useRosterPlan(
  tables: RosterTables,
  schoolClass: SchoolClass | undefined,
  { students, activeClasses }: RosterRecords,
): RosterPlan {
  const [choices, setChoices] = useState(() =>
    createChoices(
      tables.find(({ sheetName }) => hasClassName(sheetName, schoolClass)) ??
        tables[0],
      schoolClass,
    ),
  );
  const { table, mapping, destination, classKeys, excludedRows, answers } =
    choices;
  const className = choices.className.trim();
  const term = choices.term.trim();

  const reading = useMemo(
    () => readRosterStudents(table.rows, mapping),
    [table, mapping],
  );
  const { defaultMatches, ...classes } = useMemo(() => {
    const listedClasses = listRosterClasses(reading.entries);
    const selectedClasses = selectClasses(
      listedClasses,
      classKeys,
      schoolClass,
    );
    const defaultClass = schoolClass ??
      activeClasses.find(
        activeClass =>
          activeClass.term === term && hasClassName(className, activeClass),
      ) ?? { name: className, term };
    const targetsByKey =
      destination === 'listedClasses'
        ? resolveTargetClasses(selectedClasses, defaultClass, activeClasses)
        : new Map(selectedClasses.map(({ key }) => [key, defaultClass]));
    return {
      listedClasses,
      selectedClasses,
      defaultMatches: matchRosterEntries(
        assignClasses(reading.entries, targetsByKey),
        students,
      ),
    };
  }, [
    reading,
    classKeys,
    destination,
    className,
    term,
    schoolClass,
    activeClasses,
    students,
  ]);

  const matches = defaultMatches.map(match =>
    match.type === 'question'
      ? {
          ...match,
          isSameChild: answers[getQuestionKey(match)] ?? match.isSameChild,
        }
      : match,
  );
  const changes = matches.filter(match => {
    if (match.type === 'new') return !excludedRows.includes(match.entry.row);
    const student = getMatchedStudent(match);
    return !student || findStudentAdditions(match.entry, student);
  });

  function updateChoices(changedChoices: Partial<RosterChoices>): void {
    setChoices(current => ({ ...current, ...changedChoices }));
  }

  return {
    ...classes,
    needsClassName:
      !schoolClass && classes.selectedClasses.some(({ key }) => key === ''),
    choices,
    reading,
    matches,
    changes,
    updateChoices,
    setTable: nextTable =>
      setChoices({
        ...createChoices(nextTable, schoolClass),
        ...pick(choices, 'className', 'term'),
      }),
    setMapping(nextMapping) {
      updateChoices({ mapping: nextMapping, isMappingConfirmed: true });
      if (nextMapping.columns.className !== mapping.columns.className)
        updateChoices({
          destination: getDefaultDestination(schoolClass),
          classKeys: undefined,
        });
    },
  };
}
