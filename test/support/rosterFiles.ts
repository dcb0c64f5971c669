import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import escape from 'lodash/escape.js';
import mapValues from 'lodash/mapValues.js';
import times from 'lodash/times.js';

const RELATIONSHIP_TYPES =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLE_INDEXES = { fiveDigits: 1, date: 2 };
const STYLES_XML =
  '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>' +
  '<cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs></styleSheet>';

/** Every test runner starts in the repository's root. */
export function getFixturePath(fileName) {
  return path.resolve('test/rosters/fixtures', fileName);
}

export function readFixture(fileName) {
  return readFileSync(getFixturePath(fileName));
}

/** A header and `studentCount` distinct students in 12 classes. */
export function generateRosterRows(studentCount) {
  const encodeIndexAsLetters = index =>
    String(index).replace(/\d/g, digit => 'abcdefghij'[digit]);
  return [
    ['First name', 'Last name', 'Student ID', 'Email', 'Class'],
    ...times(studentCount, index => [
      `Zoë${encodeIndexAsLetters(index)}`,
      'Wójcik',
      String(index).padStart(5, '0'),
      `s${index}@school.example`,
      `Year ${1 + (index % 12)}`,
    ]),
  ];
}

export function joinRows(rows) {
  return rows.map(cells => cells.join(',')).join('\r\n');
}

function buildCellXml(cell, reference) {
  if (typeof cell === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
  return `<c r="${reference}" s="${STYLE_INDEXES[cell.format] ?? 0}"><v>${cell.value ?? cell}</v></c>`;
}

function buildRowXml(cells, rowIndex) {
  const cellsXml = cells.map((cell, index) =>
    buildCellXml(cell, String.fromCharCode(65 + index) + (rowIndex + 1)),
  );
  return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
}

/**
 * An xlsx file. `sheets` maps each name to its rows, or to their XML. A cell is a string, a number,
 * or `{value, format}` with a key of `STYLE_INDEXES`.
 */
export function buildWorkbook(sheets) {
  const names = Object.keys(sheets);
  const joinElements = buildElement => names.map(buildElement).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPES}"><sheets>${joinElements(
      (name, index) =>
        `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinElements(
      (_name, index) =>
        `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPES}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    )}</Relationships>`,
    'xl/styles.xml': STYLES_XML,
  };
  Object.values(sheets).forEach((rows, index) => {
    const rowsXml =
      typeof rows === 'string' ? rows : rows.map(buildRowXml).join('');
    parts[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet xmlns:r="${RELATIONSHIP_TYPES}"><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(
      mapValues(parts, xml => strToU8(xml)),
      { level: 1 },
    ),
  );
}

/** Posts `content`, a string or bytes, to the preview route. */
export async function previewRoster(client, content, fieldName = 'file') {
  const form = new FormData();
  form.append(fieldName, new Blob([content]), 'roster');
  const response = await client.fetch('/rosters/preview', {
    method: 'POST',
    body: form,
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json(),
  };
}
