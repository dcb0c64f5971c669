import { createFileName, formatCsv } from '@noticebook/domain';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 300 };

function parseFirstRow(csv) {
  return Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[0];
}

describe('formatCsv', () => {
  test('starts with a UTF-8 byte-order mark and ends each line with CRLF', () => {
    expect(Buffer.from(formatCsv([['ö'], [1]])).toString('hex')).toBe(
      'efbbbfc3b60d0a310d0a',
    );
  });

  test('numbers stay numbers, text keeps its zeros, and null is blank', () => {
    expect(formatCsv([[7.5, 0, -1, '00123', null]])).toBe(
      '\uFEFF7.5,0,-1,00123,\r\n',
    );
  });

  test.each([
    '=1+1',
    '- good',
    '+1',
    '@SUM(A1)',
    ' =1',
    '\t=1',
    '=1\n2',
    '＝1',
  ])('%j cannot run as a formula', text => {
    expect(parseFirstRow(formatCsv([[text]]))).toEqual([`'${text}`]);
  });

  test('text with any common separator is quoted', () => {
    expect(formatCsv([['a;=1', 'b\t=2']])).toBe('\uFEFF"a;=1","b\t=2"\r\n');
  });

  test('a decimal comma comes with semicolons', () => {
    expect(formatCsv([['v1.2', 7.5, -0.5]], { decimalSeparator: ',' })).toBe(
      '\uFEFFv1.2;"7,5";"-0,5"\r\n',
    );
  });

  test('an identifier is escaped only if it could call a function', () => {
    const csv = formatCsv([
      [{ identifier: '@00123' }, { identifier: '@SUM(A1)' }],
    ]);
    expect(parseFirstRow(csv)).toEqual(['@00123', "'@SUM(A1)"]);
  });

  test('any text stays in its own field, with at most an apostrophe added', () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab=+-@",;\t\r\n é') });
    fc.assert(
      fc.property(text, value => {
        const [field, lastField] = parseFirstRow(formatCsv([[value, 'end']]));
        expect([value, `'${value}`]).toContain(field);
        expect(field.trim()).not.toMatch(/^[=+\-@]/);
        expect(lastField).toBe('end');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createFileName', () => {
  test.each([
    ['Year 3/4: Science?', 'Year 3 4 Science.csv'],
    ['../../secret', 'secret.csv'],
    ['Jörg 李明 أحمد', 'Jörg 李明 أحمد.csv'],
    ['100% [A|B] #1', '100 A B 1.csv'],
    ['marks\u202Eexe', 'marks exe.csv'],
    ['CON', '_CON.csv'],
    ['🎨', 'Noticebook.csv'],
  ])('%j becomes %j', (title, expectedName) => {
    expect(createFileName(title, 'csv')).toBe(expectedName);
  });

  test('a long title is cut between characters, to at most 255 bytes', () => {
    const fileName = createFileName('𠮷'.repeat(200), 'csv');
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(fileName).toMatch(/^𠮷+\.csv$/u);
  });
});
