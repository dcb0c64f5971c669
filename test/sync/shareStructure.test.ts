import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareStructure } from '@/services/shareStructure';

const PROPERTY_OPTIONS = { seed: 10, numRuns: 500 };

/** Few distinct ids and keys, so that two values overlap and ids repeat. */
const { result: resultArbitrary } = fc.letrec(getArbitrary => ({
  result: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(undefined, null, 0, 1, 'a'),
    fc.array(getArbitrary('result'), { maxLength: 4 }),
    fc.record(
      {
        student: getArbitrary('result'),
        id: fc.constantFrom('a', 'b'),
        goals: getArbitrary('result'),
      },
      { requiredKeys: [], noNullPrototype: true },
    ),
  ),
}));

function createRow(id, goalCount = 0) {
  return { student: { id }, goalCount };
}

test('the result equals the next value', () => {
  fc.assert(
    fc.property(resultArbitrary, resultArbitrary, (previous, next) => {
      expect(shareStructure(previous, next)).toStrictEqual(next);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an equal value yields the previous object', () => {
  fc.assert(
    fc.property(resultArbitrary, previous => {
      expect(shareStructure(previous, structuredClone(previous))).toBe(
        previous,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a row keeps its identity when another is inserted before it', () => {
  const previous = [createRow('b')];

  const rows = shareStructure(previous, [createRow('a'), createRow('b')]);

  expect(rows[1]).toBe(previous[0]);
});

test('a changed row keeps the identity of its unchanged record', () => {
  const previous = [createRow('a', 1)];

  const [row] = shareStructure(previous, [createRow('a', 2)]);

  expect(row.student).toBe(previous[0].student);
});

test('a reordered Set keeps its new order', () => {
  const ids = shareStructure(new Set(['a', 'b']), new Set(['b', 'a']));

  expect([...ids]).toEqual(['b', 'a']);
});
