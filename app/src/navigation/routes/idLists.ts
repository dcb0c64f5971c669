/** A list of ids is one segment of an address. */
export function stringifyIds(ids: string[]): string {
  return ids.join(',');
}

export function parseIds(segment: string): string[] {
  return segment.split(',');
}
