import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';
import { LIMITS } from '../limits';
import type { SchoolClass } from '../models/schoolClass';
import { compareText } from '../rules/names';
import { buildClassKey } from './identity';
import type { RosterEntry } from './readStudents';

/** A distinct value of a roster's class column. `key` and `name` are empty for rows without one. */
export interface ListedClass {
  key: string;
  name: string;
  studentCount: number;
}

/** A class to enrol students in. Without an `id`, the import creates it. */
export interface TargetClass {
  id?: string;
  name: string;
}

export interface AssignedEntry extends RosterEntry {
  targets: TargetClass[];
}

/** By name. */
export function listRosterClasses(entries: RosterEntry[]): ListedClass[] {
  const classesByKey = new Map<string, ListedClass>();
  for (const name of entries.flatMap(({ classNames }) => classNames)) {
    const key = buildClassKey(name);
    const listedClass = classesByKey.get(key) ?? {
      key,
      name: key && name,
      studentCount: 0,
    };
    listedClass.studentCount++;
    classesByKey.set(key, listedClass);
  }
  return [...classesByKey.values()].sort((first, second) =>
    compareText(first.name, second.name),
  );
}

/**
 * Maps each listed class's key to the active class of that name, preferably of `currentClass`'s
 * term, or else to a new class. Rows without a class go to `currentClass`.
 */
export function resolveTargetClasses(
  listedClasses: ListedClass[],
  currentClass: TargetClass & Pick<SchoolClass, 'term'>,
  activeClasses: SchoolClass[],
): Map<string, TargetClass> {
  // Of several classes with one key, the map keeps the last.
  const candidates = [
    ...sortBy(
      activeClasses,
      ({ term }) => term === currentClass.term,
      'createdAt',
    ),
    currentClass,
  ];
  const classesByKey = new Map(
    candidates.map(schoolClass => [
      buildClassKey(schoolClass.name),
      schoolClass,
    ]),
  ).set('', currentClass);
  return new Map(
    listedClasses.map(({ key, name: listedName }) => {
      const name = truncate(listedName, { length: LIMITS.classNameLength });
      return [key, classesByKey.get(buildClassKey(name)) ?? { name }];
    }),
  );
}

/** Leaves out the entries that have no class in `targetsByKey`. */
export function assignClasses(
  entries: RosterEntry[],
  targetsByKey: Map<string, TargetClass>,
): AssignedEntry[] {
  return entries.flatMap(entry => {
    const targets = uniq(
      entry.classNames.flatMap(
        name => targetsByKey.get(buildClassKey(name)) ?? [],
      ),
    );
    return targets.length > 0 ? { ...entry, targets } : [];
  });
}
