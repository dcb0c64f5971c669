import {
  buildSearchKeys,
  isSearchableQuery,
  matchesSearchTerms,
  splitSearchTerms,
} from '@noticebook/domain';
import { describe, expect, it } from 'vitest';

function matchesQuery(query, firstName, lastName, externalId = null) {
  return matchesSearchTerms(
    buildSearchKeys({ firstName, lastName, externalId }),
    splitSearchTerms(query),
  );
}

describe('student search', () => {
  it.each([
    ['o’n', 'Mia', "O'Neil"],
    ["o'n", 'Mia', "O'Neil"],
    ['oneil', 'Mia', "O'Neil"],
    ["o'neil", 'Mia', 'O’Neil'],
    ['lu', 'Łukasz', ''],
    ['so', 'Søren', ''],
    ['da', '', 'Đặng'],
    ['isik', '', 'Işık'],
    ['weiss', '', 'Weiß'],
    ['saeunn', 'Sæunn', ''],
    ['ipek', 'İpek', ''],
    ['JOSE', 'José', ''],
    ['josé', 'Jose', ''],
    ['jose\u0301', 'José', ''],
    ['ΝΙΚΟΣ', 'Νίκος', ''],
    ['anne marie', 'Anne-Marie', ''],
    ['anne-marie', 'Anne Marie', ''],
    ['annemarie', 'Anne‑Marie', ''],
    ['okafor ada', 'Ada', 'Okafor'],
    ['Okafor, Ada', 'Ada', 'Okafor'],
    ['  ada\u00a0oka ', 'Ada', 'Okafor'],
    ['\u200eada\u200b', 'Ada', 'Okafor'],
    ['delacruz', 'Ana', 'García de la Cruz'],
    ['李明', '明', '李'],
    ['김민준', '민준', '김'],
  ])('matches %j with %j %j', (query, firstName, lastName) => {
    expect(matchesQuery(query, firstName, lastName)).toBe(true);
  });

  it.each(['00123', 's-001', 'S001'])(
    'matches %j with the external id',
    query => {
      expect(matchesQuery(query, 'Ada', 'Okafor', 'S-00123')).toBe(true);
    },
  );

  it.each(['ada smith', 'daok', '%%', 'a_a', '--', "''"])(
    'does not match %j with Ada Okafor',
    query => {
      expect(matchesQuery(query, 'Ada', 'Okafor')).toBe(false);
    },
  );

  it.each([
    ['ad', true],
    ['李明', true],
    ['a', false],
    [' a ', false],
    ['e\u0301', false],
  ])('reports whether %j has two characters', (query, expected) => {
    expect(isSearchableQuery(query)).toBe(expected);
  });

  it('builds keys whose size is linear in the length of the name', () => {
    const getKeyLength = wordCount =>
      buildSearchKeys({
        firstName: 'a '.repeat(wordCount),
        lastName: '',
        externalId: null,
      }).joinedNames.length;
    expect(getKeyLength(100)).toBeLessThanOrEqual(getKeyLength(50) * 2);
  });
});
