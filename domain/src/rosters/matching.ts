import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import type { Student } from '../models/student';
import type { AssignedEntry, TargetClass } from './classAssignment';
import { buildIdentity, type Identity } from './identity';

/** The only field that an entry and a student have in common. */
export type SharedField = 'name' | 'externalId' | 'email';

export type RosterMatch =
  | { type: 'new'; entry: AssignedEntry }
  | { type: 'existing'; entry: AssignedEntry; student: Student }
  | {
      type: 'question';
      entry: AssignedEntry;
      student: Student;
      sharedField: SharedField;
      isSameChild: boolean;
    };

interface IdentifiedEntry extends Identity {
  entry: AssignedEntry;
}

interface IdentifiedStudent extends Identity {
  student: Student;
  /** The classes of the entries that have matched this student so far. */
  matchedTargets: TargetClass[];
}

interface MatchRule {
  /** These must be set and equal on both sides. */
  fields: (keyof Identity)[];
  condition?: (listed: IdentifiedEntry, stored: IdentifiedStudent) => boolean;
  /** Makes the match a question. */
  sharedField?: SharedField;
}

/** IDs that differ only in leading zeros are compatible, since spreadsheets drop those. */
function hasCompatibleId(listed: Identity, stored: Identity): boolean {
  if (!listed.externalId || !stored.externalId) return true;
  return (
    listed.externalId.replace(/^0+/, '') ===
    stored.externalId.replace(/^0+/, '')
  );
}

function sharesNameWord(listed: Identity, stored: Identity): boolean {
  return (
    intersection(listed.name.split(' '), stored.name.split(' ')).length > 0
  );
}

function isCompatibleClassmate(
  listed: IdentifiedEntry,
  stored: IdentifiedStudent,
): boolean {
  return (
    hasCompatibleId(listed, stored) &&
    listed.entry.targets.some(
      ({ id }) => id && stored.student.classIds.includes(id),
    )
  );
}

/**
 * Strongest first. An ID or e-mail address under an unrelated name is only a question, because
 * schools number each class from 1, and siblings share a family's address.
 */
const MATCH_RULES: MatchRule[] = [
  { fields: ['externalId', 'name'] },
  { fields: ['externalId', 'email'] },
  { fields: ['email', 'name'] },
  { fields: ['externalId'], condition: sharesNameWord },
  { fields: ['email', 'firstName'], condition: hasCompatibleId },
  { fields: ['name'], condition: isCompatibleClassmate, sharedField: 'name' },
  { fields: ['name'], condition: hasCompatibleId, sharedField: 'name' },
  { fields: ['name'], sharedField: 'name' },
  { fields: ['externalId'], sharedField: 'externalId' },
  { fields: ['email'], condition: hasCompatibleId, sharedField: 'email' },
];

/** A student matches once, except that a list without identifiers may name them in each of their classes. */
function isAvailable(
  { entry, externalId, email }: IdentifiedEntry,
  { student, matchedTargets }: IdentifiedStudent,
): boolean {
  if (matchedTargets.length === 0) return true;
  if (externalId || email) return false;
  return entry.targets.every(
    target =>
      target.id &&
      student.classIds.includes(target.id) &&
      !matchedTargets.includes(target),
  );
}

function buildMatchKey(identity: Identity, { fields }: MatchRule): string {
  const values = fields.map(field => identity[field]);
  return values.every(Boolean) ? JSON.stringify(values) : '';
}

function buildMatch(
  listed: IdentifiedEntry,
  stored: IdentifiedStudent,
  { sharedField }: MatchRule,
): RosterMatch {
  const pair = { entry: listed.entry, student: stored.student };
  return sharedField
    ? {
        type: 'question',
        ...pair,
        sharedField,
        isSameChild: isCompatibleClassmate(listed, stored),
      }
    : { type: 'existing', ...pair };
}

/** One match for each entry, in order, with the default answer to each question. */
export function matchRosterEntries(
  entries: AssignedEntry[],
  students: Student[],
): RosterMatch[] {
  const matches = new Map<AssignedEntry, RosterMatch>();
  const unmatchedEntries = new Set(
    entries.map(entry => ({ ...buildIdentity(entry), entry })),
  );
  const candidates = students.map((student): IdentifiedStudent => ({
    ...buildIdentity(student),
    student,
    matchedTargets: [],
  }));

  for (const rule of MATCH_RULES) {
    const studentsByKey = groupBy(candidates, stored =>
      buildMatchKey(stored, rule),
    );
    for (const listed of unmatchedEntries) {
      const key = buildMatchKey(listed, rule);
      if (!key) continue;
      const stored = studentsByKey[key]?.find(
        candidate =>
          isAvailable(listed, candidate) &&
          (rule.condition?.(listed, candidate) ?? true),
      );
      if (!stored) continue;
      matches.set(listed.entry, buildMatch(listed, stored, rule));
      unmatchedEntries.delete(listed);
      stored.matchedTargets.push(...listed.entry.targets);
    }
  }
  return entries.map(entry => matches.get(entry) ?? { type: 'new', entry });
}
