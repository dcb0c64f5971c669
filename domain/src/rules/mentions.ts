import sortBy from 'lodash/sortBy.js';
import type { Evidence } from '../models/evidence';
import type { Filing } from '../models/filing';
import type { Student } from '../models/student';
import { foldSearchText } from './search';

const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
/** The variation selectors and the keycap, which end an emoji such as a red heart. */
const EMOJI_MARK = /\uFE0E|\uFE0F|\u20E3/g;
/** Thai, Lao, kana, Han and Hangul, in which no space marks the end of a name. */
const UNSPACED_CHARACTER =
  /[\u0E00-\u0EFF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/g;
/** "don't" and "can't" do not mention Don or Can. */
const NEGATION_SUFFIX = /n['’ʼ]t\b/gi;
const WORD = /(?:n['’]t\b|[\p{L}\p{M}\p{N}])+/giu;
/** Words of a longer name that do not identify it alone: initials and particles. */
const MINOR_NAME_WORD = /^(.|d[aeiou]s?|de[lnr]|l[aeo]s?|v[ao]n|[ae]l|bin|st)$/;

/** Replaces the separators that Unicode classes as a letter or a mark. The length stays the same. */
function normalizeSeparators(text: string): string {
  return text.replace(/ʼ/g, '’').replace(EMOJI_MARK, ' ');
}

/** Folded words with a space on each side, so that a substring match is a whole-word match. */
function foldPaddedWords(text: string): string {
  const spacedText = normalizeSeparators(text)
    .replace(UNSPACED_CHARACTER, ' $& ')
    .replace(WORD_SEPARATORS, ' ');
  return ` ${foldSearchText(spacedText).trim()} `;
}

/** Both readings of apostrophes and hyphens: "O'Neil" gives " o neil " and " oneil ". */
function listSpellings(text: string): string[] {
  return [foldPaddedWords(text), foldPaddedWords(foldSearchText(text))];
}

function listNameSpellings(name: string): string[] {
  const mainWords = name
    .split(/[\s-]+/)
    .filter(word => !MINOR_NAME_WORD.test(foldSearchText(word)));
  return [name, ...mainWords]
    .flatMap(listSpellings)
    .filter(spelling => spelling.trim() !== '');
}

type StudentName = Pick<Student, 'firstName' | 'lastName'>;

function listStudentSpellings(students: StudentName[]): string[] {
  const names = new Set(
    students.flatMap(student => [student.firstName, student.lastName]),
  );
  return [...new Set([...names].flatMap(listNameSpellings))];
}

function listTextSpellings(text: string): string[] {
  return listSpellings(text.replace(NEGATION_SUFFIX, 'nt'));
}

/** Returns a test for whether a text contains, as whole words, a first or last name of any of `students`. */
export function createMentionMatcher(
  students: StudentName[],
): (text: string | null) => boolean {
  const nameSpellings = listStudentSpellings(students);
  return text =>
    text !== null &&
    listTextSpellings(text).some(spelling =>
      nameSpellings.some(name => spelling.includes(name)),
    );
}

/** Each character of an unspaced script counts as a word. */
function splitWords(
  text: string,
): { foldedText: string; start: number; end: number }[] {
  const matches = [
    ...text.matchAll(UNSPACED_CHARACTER),
    ...normalizeSeparators(text)
      .replace(UNSPACED_CHARACTER, ' ')
      .matchAll(WORD),
  ];
  return sortBy(matches, 'index').map(match => ({
    foldedText: foldSearchText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Replaces each mention of `student` in `text` with an ellipsis. The result is never longer than `text`. */
export function redactMentions(student: StudentName, text: string): string {
  const nameSpellings = listStudentSpellings([student]);
  const unspacedNames = nameSpellings.map(name => name.replace(/ /g, ''));
  const words = splitWords(text);

  /** The end of the longest name that begins with the word at `firstIndex`. */
  function findNameEnd(firstIndex: number, start: number): number | undefined {
    let nameEnd: number | undefined;
    let letters = '';
    for (let index = firstIndex; ; index++) {
      const word = words[index];
      if (!word) return nameEnd;
      letters += word.foldedText;
      if (!unspacedNames.some(name => name.startsWith(letters))) return nameEnd;
      const spellings = listTextSpellings(text.slice(start, word.end));
      if (spellings.some(spelling => nameSpellings.includes(spelling)))
        nameEnd = word.end;
    }
  }

  let redactedText = '';
  let copiedEnd = 0;
  for (const [index, { start }] of words.entries()) {
    const nameEnd = start < copiedEnd ? undefined : findNameEnd(index, start);
    if (nameEnd === undefined) continue;
    const precedingText = text.slice(copiedEnd, start);
    const continuesName = copiedEnd > 0 && /^ ?$/.test(precedingText);
    if (!continuesName) redactedText += `${precedingText}…`;
    copiedEnd = nameEnd;
  }
  return redactedText + text.slice(copiedEnd);
}

export interface Mentions {
  /** Evidence that is not filed to the student, and whose text mentions them. */
  evidence: Evidence[];
  /** Other students' filings whose caption mentions the student. */
  filings: Filing[];
}

/** Finds the mentions that deleting `student` would leave behind. `records.filings` must include the student's own. */
export function findMentions(
  student: Student,
  records: { evidence: Evidence[]; filings: Filing[] },
): Mentions {
  const mentionsStudent = createMentionMatcher([student]);
  const ownEvidenceIds = new Set(
    records.filings
      .filter(filing => filing.studentId === student.id)
      .map(filing => filing.evidenceId),
  );
  return {
    evidence: records.evidence.filter(
      ({ id, text }) => !ownEvidenceIds.has(id) && mentionsStudent(text),
    ),
    filings: records.filings.filter(
      ({ studentId, caption }) =>
        studentId !== student.id && mentionsStudent(caption),
    ),
  };
}
