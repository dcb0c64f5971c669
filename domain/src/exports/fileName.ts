import trim from 'lodash/trim.js';

/** At four bytes each, these fit the 255-byte limit of file systems, with an extension. */
const MAX_CODE_POINT_COUNT = 60;
const DEFAULT_STEM = 'Noticebook';

/** An allow-list, because file systems and Android's URI parser each reject different characters. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}_.,'’()&+-]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A file name that is valid on every platform, and keeps the letters of any script. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = trim(title.replace(UNSAFE_CHARACTERS, ' '), ' .-');
  const codePoints = Array.from(safeTitle).slice(0, MAX_CODE_POINT_COUNT);
  const stem = trim(codePoints.join(''), ' .') || DEFAULT_STEM;
  return `${WINDOWS_DEVICE_NAME.test(stem) ? '_' : ''}${stem}.${extension}`;
}
