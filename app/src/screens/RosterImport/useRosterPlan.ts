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
import { useMemo, useState } from 'react';
import type { RosterRecords } from '@/hooks/rosters';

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
  excludedRows: number[];
  /** Whether it is the same child, by `getQuestionKey`. */
  answers: Record<string, boolean>;
}

export interface RosterPlan {
  choices: RosterChoices;
  reading: RosterReading;
  listedClasses: ListedClass[];
  selectedClasses: ListedClass[];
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

function createChoices(table: RosterTable): RosterChoices {
  return {
    table,
    mapping: table.mapping,
    isMappingConfirmed: table.ambiguity === null,
    destination: 'currentClass',
    classKeys: undefined,
    excludedRows: [],
    answers: {},
  };
}

function hasClassName(name: string | null, schoolClass: SchoolClass): boolean {
  return buildClassKey(name ?? '') === buildClassKey(schoolClass.name);
}

/** By default, the listed class that is named like `schoolClass`, or else all. */
function selectClasses(
  listedClasses: ListedClass[],
  classKeys: string[] | undefined,
  schoolClass: SchoolClass,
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
  schoolClass: SchoolClass,
  { students, activeClasses }: RosterRecords,
): RosterPlan {
  const [choices, setChoices] = useState(() =>
    createChoices(
      tables.find(({ sheetName }) => hasClassName(sheetName, schoolClass)) ??
        tables[0],
    ),
  );
  const { table, mapping, destination, classKeys, excludedRows, answers } =
    choices;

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
    const targetsByKey =
      destination === 'listedClasses'
        ? resolveTargetClasses(selectedClasses, schoolClass, activeClasses)
        : new Map(selectedClasses.map(({ key }) => [key, schoolClass]));
    return {
      listedClasses,
      selectedClasses,
      defaultMatches: matchRosterEntries(
        assignClasses(reading.entries, targetsByKey),
        students,
      ),
    };
  }, [reading, classKeys, destination, schoolClass, activeClasses, students]);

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
    choices,
    reading,
    matches,
    changes,
    updateChoices,
    setTable: nextTable => setChoices(createChoices(nextTable)),
    setMapping(nextMapping) {
      updateChoices({ mapping: nextMapping, isMappingConfirmed: true });
      if (nextMapping.columns.className !== mapping.columns.className)
        updateChoices({ destination: 'currentClass', classKeys: undefined });
    },
  };
}
