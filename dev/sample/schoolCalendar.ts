const FIRST_LESSON_HOUR = 9;
const SCHOOL_DAY_MINUTES = 6 * 60;
/** August, as a `Date` month index. */
const FIRST_SCHOOL_MONTH = 7;

/** The ISO instant of a local time, `dayOffset` days from `now`. */
export function getLocalTime(
  now: Date,
  dayOffset: number,
  hour: number,
  minute = 0,
): string {
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + dayOffset,
    hour,
    minute,
  ).toISOString();
}

/** A time in school hours that varies with `index` and is never later than `now`. */
export function getLessonTime(
  now: Date,
  dayOffset: number,
  index: number,
): string {
  const minute = (index * 47) % SCHOOL_DAY_MINUTES;
  const lessonTime = getLocalTime(now, dayOffset, FIRST_LESSON_HOUR, minute);
  return lessonTime < now.toISOString() ? lessonTime : now.toISOString();
}

/** For example "2026–27". */
export function formatSchoolYear(now: Date, yearOffset: number): string {
  const startYear =
    now.getFullYear() +
    yearOffset -
    (now.getMonth() < FIRST_SCHOOL_MONTH ? 1 : 0);
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}
