const NUMBER_FORMAT_TAG = /<numFmt [^<>]*>/g;
const CELL_FORMAT_TAG = /<xf\b[^<>]*>/g;
const STYLED_INTEGER_CELL =
  /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)(?:\.0)?<\/v>/g;

function readFormatId(tag: string): string | undefined {
  return /numFmtId="(\d+)"/.exec(tag)?.[1];
}

/** By style index: the digit count of a number format such as `00000`, or undefined for any other. */
export function listPaddedWidths(stylesXml: string): (number | undefined)[] {
  const widthsByFormatId = new Map(
    stylesXml
      .match(NUMBER_FORMAT_TAG)
      ?.map(tag => [
        readFormatId(tag),
        /formatCode="(0{2,20})"/.exec(tag)?.[1]?.length,
      ]),
  );
  const [, cellFormatsXml = ''] = stylesXml.split('cellXfs', 2);
  return (cellFormatsXml.match(CELL_FORMAT_TAG) ?? []).map(tag =>
    widthsByFormatId.get(readFormatId(tag)),
  );
}

/**
 * Turns a number that Excel displays as 00123 into that text. read-excel-file ignores number
 * formats, and would return 123.
 */
export function applyZeroPadding(
  sheetXml: string,
  paddedWidths: (number | undefined)[],
): string {
  return sheetXml.replace(
    STYLED_INTEGER_CELL,
    (cell, reference: string, style: string, digits: string) => {
      const width = paddedWidths[Number(style)];
      return width
        ? `<c r="${reference}" t="str"><v>${digits.padStart(width, '0')}</v>`
        : cell;
    },
  );
}
