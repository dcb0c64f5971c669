import { parseISO } from 'date-fns/parseISO';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET_PATTERN = /^[+-]\d\d:\d\d/;
/** An unset time reads as the start of its epoch: 1904 or 1970. */
const EARLIEST_DATE = new Date('1971-01-01T00:00:00Z');

/** Without an offset tag, the time is read in the device's time zone. */
export function parseExifDate(tags: Record<string, unknown>): Date | undefined {
  const match = EXIF_DATE_PATTERN.exec(String(tags.DateTimeOriginal));
  if (!match) return undefined;
  const [, year, month, day, time] = match;
  const [offset = ''] =
    EXIF_OFFSET_PATTERN.exec(String(tags.OffsetTimeOriginal)) ?? [];
  return parseISO(`${year}-${month}-${day}T${time}${offset}`);
}

/** The first of `candidates` that is set and not in the future, else the current time. */
export function selectCaptureTime(...candidates: (Date | undefined)[]): string {
  const now = new Date();
  const date = candidates.find(
    candidate => candidate && candidate >= EARLIEST_DATE && candidate <= now,
  );
  return (date ?? now).toISOString();
}
