import compact from 'lodash/compact';

/** One line such as "Photo · Today 10:42". Empty parts are omitted. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return compact(parts).join(' · ');
}
