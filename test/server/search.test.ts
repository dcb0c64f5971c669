import {
  buildSearchKeys,
  formatStudentName,
  isSearchableQuery,
  matchesSearchTerms,
  splitSearchTerms,
} from '@noticebook/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const client = await server.createClient();
const students = await Promise.all(
  [
    ['Erin', "O'Neil"],
    ['Łukasz', 'Nowak'],
    ['Søren', 'Berg'],
    ['Minh', 'Đặng'],
    ['Işık', 'Kaya'],
    ['Jörg', 'Weiß', '00123'],
    ['明', '李'],
    ['Anne-Marie', 'Kim'],
    ['Percent', '100%_\\'],
  ].map(([firstName, lastName, externalId]) =>
    client.create('/students', { firstName, lastName, externalId }),
  ),
);

async function searchNames(query, searcher = client) {
  const { body } = await searcher.get(
    `/students?${new URLSearchParams({ q: query })}`,
  );
  return body.items.map(formatStudentName).sort();
}

test.each([
  ['o’n', "Erin O'Neil"],
  ["o'n", "Erin O'Neil"],
  ['oneil', "Erin O'Neil"],
  ['lu', 'Łukasz Nowak'],
  ['so', 'Søren Berg'],
  ['da', 'Minh Đặng'],
  ['isik', 'Işık Kaya'],
  ['weiss', 'Jörg Weiß'],
  ['WEISS jorg', 'Jörg Weiß'],
  ['0012', 'Jörg Weiß'],
  ['李明', '明 李'],
  ['annemarie', 'Anne-Marie Kim'],
  ['%_\\', 'Percent 100%_\\'],
])('%s finds %s', async (query, expectedName) => {
  expect(await searchNames(query)).toEqual([expectedName]);
});

test.each(['%%', '__', 'e%n', '--'])('%s matches nobody', async query => {
  expect(await searchNames(query)).toEqual([]);
});

test.each([
  ['a', 'at least 2'],
  ['a'.repeat(201), '200'],
  ['a%00', 'U+0000'],
])(
  'an unusable query is refused with its cause (%#)',
  async (query, expectedText) => {
    const { status, body } = await client.get(`/students?q=${query}`);
    expect(status).toBe(422);
    expect(body.error.message).toContain(expectedText);
  },
);

test('a renamed student is found by the new name only', async () => {
  const colleague = await server.createClient();
  const { id } = await colleague.create('/students', { firstName: 'Before' });
  await colleague.patch(`/students/${id}`, { firstName: 'After' });
  expect(await searchNames('before', colleague)).toEqual([]);
  expect(await searchNames('after', colleague)).toEqual(['After']);
});

test('the server and the device give the same matches', async () => {
  const fragment = fc
    .tuple(
      fc.constantFrom(...students),
      fc.nat(8),
      fc.integer({ min: 1, max: 6 }),
    )
    .map(([{ firstName, lastName }, start, length]) =>
      `${lastName}${firstName}`.slice(start, start + length),
    );
  const queries = fc
    .array(fragment, { minLength: 1, maxLength: 2 })
    .map(fragments => fragments.join(' '))
    .filter(isSearchableQuery);

  await fc.assert(
    fc.asyncProperty(queries, async query => {
      const expected = students.filter(student =>
        matchesSearchTerms(buildSearchKeys(student), splitSearchTerms(query)),
      );
      expect(await searchNames(query)).toEqual(
        expected.map(formatStudentName).sort(),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
