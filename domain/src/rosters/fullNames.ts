import partition from 'lodash/partition.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import type { Student } from '../models/student';
import type { NameOrder } from './rosterTable';

export type NameParts = Pick<Student, 'firstName' | 'lastName'>;

const PARTICLE =
  /^(?:van|von|de[lnr]?|della|d[aiu]|d[ao]s|l[ae]|l[ao]s|te[nr]|zu|bin|binti|[ae]l|st\.?|mac)$/i;
const SUFFIX = /^(?:[JS][Rr]\.?|II|III|IV)$/;
/** A shorter word in capitals may be a first name, such as "TJ". */
const MIN_CAPITALS_LENGTH = 3;

function isInCapitals(word: string): boolean {
  return /^\p{Lu}[\p{Lu}\p{M}'’-]+$/u.test(word) && !SUFFIX.test(word);
}

/** The last name of "LE GALL Marie". Empty if no word or every word is in capitals. */
export function listLeadingCapitals(words: string[]): string[] {
  const capitals = takeWhile(words, isInCapitals);
  return capitals.length < words.length ? capitals : [];
}

function findLastNameStart(words: string[]): number {
  const capitalsCount = takeRightWhile(words, isInCapitals).length;
  if (capitalsCount > 0 && capitalsCount < words.length)
    return words.length - capitalsCount;
  let index = words.length - 1;
  if (index > 1 && SUFFIX.test(words[index] ?? '')) index--;
  while (index > 1 && PARTICLE.test(words[index - 1] ?? '')) index--;
  return index;
}

function findFirstNameStart(words: string[], lastNameCount: number): number {
  const capitalsCount = listLeadingCapitals(words).length;
  if (capitalsCount > 0) return capitalsCount;
  let index = 0;
  for (let count = 0; count < lastNameCount; count++) {
    while (PARTICLE.test(words[index] ?? '')) index++;
    index++;
  }
  return Math.min(index, words.length - 1);
}

function splitAtSpace(name: string, order: NameOrder): NameParts {
  const words = name.split(' ');
  if (words.length === 1) return { firstName: name, lastName: '' };
  const startsWithLastName =
    order === 'automatic'
      ? listLeadingCapitals(words).join('').length >= MIN_CAPITALS_LENGTH
      : order !== 'firstLast';
  const index = startsWithLastName
    ? findFirstNameStart(words, order === 'twoLastNamesFirst' ? 2 : 1)
    : findLastNameStart(words);
  return orderParts(
    words.slice(0, index).join(' '),
    words.slice(index).join(' '),
    startsWithLastName,
  );
}

function orderParts(
  start: string,
  end: string,
  startsWithLastName: boolean,
): NameParts {
  return startsWithLastName
    ? { firstName: end, lastName: start }
    : { firstName: start, lastName: end };
}

/** Undefined if commas divide `fullName` into more than two names. */
export function splitFullName(
  fullName: string,
  order: NameOrder,
): NameParts | undefined {
  const [suffixes, [start = '', end, ...extraParts]] = partition(
    fullName
      .split(/[,，]/)
      .map(part => part.trim())
      .filter(Boolean),
    part => SUFFIX.test(part),
  );
  if (extraParts.length > 0) return undefined;
  const { firstName, lastName } = end
    ? orderParts(start, end, order !== 'firstLast')
    : splitAtSpace(start, order);
  return { firstName, lastName: [lastName, ...suffixes].join(' ').trim() };
}
