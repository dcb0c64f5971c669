import deburr from 'lodash/deburr.js';
import { LIMITS } from '../limits';
import type { Student } from '../models/student';

/** Apostrophes, full stops, hyphens, invisible formatting characters, and Hebrew and Arabic vowel marks. */
const IGNORED_CHARACTERS =
  /['‘’ʻʼ`´.\u00AD\u200B-\u2015\u202A-\u202E-]|[\u0591-\u05C7\u064B-\u065F]/g;

/** Bounds `joinedNames`, which would otherwise be quadratic in the number of name words. */
const MAX_ROTATION_COUNT = 10;

/** Removes every difference that search ignores. */
export function foldSearchText(text: string): string {
  return deburr(text.normalize('NFD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(/ς/g, 'σ');
}

export function splitSearchTerms(text: string): string[] {
  return foldSearchText(text)
    .split(/[\s,]+/)
    .filter(Boolean);
}

export function isSearchableQuery(query: string): boolean {
  return (
    Array.from(query.trim().normalize('NFC')).length >= LIMITS.minSearchLength
  );
}

/** The folded text that a student is searched by. The server stores both fields. */
export interface StudentSearchKeys {
  /** Name words and external id, separated by spaces. A term matches any substring. */
  words: string;
  /** The name without spaces, starting from each of its words. Each is preceded by a space, and a term matches a prefix. */
  joinedNames: string;
}

export function buildSearchKeys(
  student: Pick<Student, 'firstName' | 'lastName' | 'externalId'>,
): StudentSearchKeys {
  const nameWords = splitSearchTerms(
    `${student.firstName} ${student.lastName}`,
  );
  const externalId = splitSearchTerms(student.externalId ?? '').join('');
  const rotations = nameWords
    .slice(0, MAX_ROTATION_COUNT)
    .map((_, index) => [
      ...nameWords.slice(index),
      ...nameWords.slice(0, index),
    ]);
  return {
    words: [...nameWords, externalId].join(' '),
    joinedNames: rotations.map(words => ` ${words.join('')}`).join(''),
  };
}

/** Whether every term matches, in any order. No terms match nothing. */
export function matchesSearchTerms(
  keys: StudentSearchKeys,
  terms: string[],
): boolean {
  return (
    terms.length > 0 &&
    terms.every(
      term =>
        keys.words.includes(term) || keys.joinedNames.includes(` ${term}`),
    )
  );
}
