import { readdir } from 'node:fs/promises';
import { LIMITS, ROSTER_LIMITS } from '@noticebook/domain';
import { strToU8, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  buildWorkbook,
  generateRosterRows,
  joinRows,
  previewRoster,
  readFixture,
} from '../support/rosterFiles';
import { startTestServer } from '../support/server';

const expectedResults = JSON.parse(readFixture('expected.json'));

let server;
let client;

beforeAll(async () => {
  server = await startTestServer();
  client = await server.createClient();
});
afterAll(() => server.stop());

const readPreview = async content =>
  (await previewRoster(client, content)).body;

/** Sets the size that the archive's directory declares for its last entry. */
function declareSheetSize(workbook, sizeBytes) {
  workbook.writeUInt32LE(sizeBytes, workbook.lastIndexOf('PK\x01\x02') + 24);
  return workbook;
}

test.each(Object.entries(expectedResults))(
  'reads %s',
  async (fileName, expectedStudents) => {
    const { students, problems } = await readPreview(readFixture(fileName));
    expect(students).toEqual(
      expectedStudents.map(student => ({
        externalId: null,
        email: null,
        ...student,
      })),
    );
    expect(problems).toEqual([]);
  },
);

test('a preview is neither stored nor cacheable', async () => {
  const filesBefore = await readdir(server.mediaDirectory, { recursive: true });
  const { headers } = await previewRoster(client, readFixture('plain.csv'));

  expect(headers.get('cache-control')).toBe('no-store');
  expect((await client.get('/changes?since=0')).body.changes).toEqual([]);
  expect(await readdir(server.mediaDirectory, { recursive: true })).toEqual(
    filesBefore,
  );
});

test('a row with a problem is listed apart', async () => {
  expect(await readPreview('Name,ID\nEva,7\n,8')).toMatchObject({
    students: [{ firstName: 'Eva' }],
    problems: [{ row: 3, code: 'missingName', message: 'row 3: has no name' }],
  });
});

test('ambiguous columns yield a problem and no students', async () => {
  expect(await readPreview('Diaz,Eva\nBoateng,Kofi')).toMatchObject({
    students: [],
    problems: [{ row: 1, code: 'noHeadings' }],
  });
});

describe('xlsx', () => {
  const buildIdWorkbook = id =>
    buildWorkbook({ List: [['Name', 'Student ID'], [], ['Eva', id]] });

  test.each([
    ['00123', '00123'],
    [123456789012, '123456789012'],
    [{ value: '1.23456789E8' }, '123456789'],
    [{ value: 123, format: 'fiveDigits' }, '00123'],
  ])('the ID cell %j reads as %s', async (id, externalId) => {
    expect((await readPreview(buildIdWorkbook(id))).students).toMatchObject([
      { externalId },
    ]);
  });

  test.each([
    { value: '1.23456789012346E+17' },
    { value: 46000, format: 'date' },
  ])('the ID cell %j is damaged', async id => {
    expect((await readPreview(buildIdWorkbook(id))).problems).toMatchObject([
      { row: 3, code: 'damagedId' },
    ]);
  });

  test('sheets with headings precede a cover sheet, and empty ones are dropped', async () => {
    const workbook = buildWorkbook({
      Cover: [['Hill Primary']],
      '3A': [['Name'], ['Eva']],
      '3B': [['Name'], ['Kofi']],
      Blank: [],
    });
    expect(await readPreview(workbook)).toMatchObject({
      students: [{ firstName: 'Eva' }],
      tables: [
        { sheetName: '3A' },
        { sheetName: '3B' },
        { sheetName: 'Cover' },
      ],
    });
  });

  test('formatted empty cells at the end of a sheet are ignored', async () => {
    const rowsXml =
      '<row r="1"><c r="A1" t="str"><v>Eva</v></c></row><row r="1048576" ht="12"><c r="AMJ1048576" s="1"/></row>';
    expect(
      (await readPreview(buildWorkbook({ List: rowsXml }))).students,
    ).toHaveLength(1);
  });
});

test('5,000 students are accepted with a title and a footer', async () => {
  const rows = [
    ['Hill Primary'],
    ...generateRosterRows(LIMITS.rosterRowCount),
    ['Total: 5000'],
  ];
  expect((await readPreview(joinRows(rows))).students).toHaveLength(
    LIMITS.rosterRowCount,
  );
});

describe('refusals', () => {
  const buildSmallWorkbook = () =>
    buildWorkbook({ List: generateRosterRows(20) });
  const tooManyRows = { code: 'tooManyRows', limit: 5000 };
  const unsupported = { code: 'unsupportedRoster' };

  test.each([
    [
      'a file over 5 MB',
      413,
      { code: 'rosterTooLarge', limit: ROSTER_LIMITS.fileBytes },
      () => 'a'.repeat(ROSTER_LIMITS.fileBytes + 1),
    ],
    [
      '5,001 students',
      413,
      tooManyRows,
      () => joinRows(generateRosterRows(5001)),
    ],
    ['two million short lines', 413, tooManyRows, () => 'a\n'.repeat(2e6)],
    [
      'a name after a million blank lines',
      413,
      tooManyRows,
      () => `Eva${'\n'.repeat(1e6)}Kofi`,
    ],
    [
      'a sheet of 7,000 rows',
      413,
      tooManyRows,
      () => buildWorkbook({ List: Array(7000).fill(['Eva']) }),
    ],
    [
      'a workbook that unpacks to 1 GB',
      413,
      { code: 'workbookTooLarge' },
      () => declareSheetSize(buildSmallWorkbook(), 2 ** 30),
    ],
    [
      'a workbook that understates its size',
      422,
      { code: 'damagedWorkbook' },
      () => declareSheetSize(buildSmallWorkbook(), 100),
    ],
    [
      'a value in the last cell of a sheet',
      413,
      { code: 'workbookTooLarge' },
      () =>
        buildWorkbook({
          List: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
        }),
    ],
    [
      'a truncated workbook',
      422,
      { code: 'damagedWorkbook' },
      () => buildSmallWorkbook().subarray(0, 300),
    ],
    [
      '.xls',
      415,
      unsupported,
      () => Buffer.from('d0cf11e0a1b11ae100000000', 'hex'),
    ],
    ['HTML saved as .xls', 415, unsupported, () => '<html><table><tr><td>Eva'],
    [
      '.ods',
      415,
      unsupported,
      () => zipSync({ 'content.xml': strToU8('<office/>') }),
    ],
    [
      '.numbers',
      415,
      unsupported,
      () => zipSync({ 'Index/Document.iwa': strToU8('data') }),
    ],
    ['PDF', 415, unsupported, () => '%PDF-1.7\n1 0 obj'],
    ['an empty file', 422, { code: 'emptyRoster' }, () => ''],
    [
      'an unclosed quote',
      422,
      { code: 'unbalancedQuote', row: 2 },
      () => 'Name,ID\n"Eva,7',
    ],
  ])('%s gets %i', async (_name, status, error, buildContent) => {
    expect(await previewRoster(client, buildContent())).toMatchObject({
      status,
      body: { error },
    });
  });

  test('a form without the field "file" gets 400', async () => {
    expect((await previewRoster(client, 'Eva', 'upload')).status).toBe(400);
  });
});
