/**
 * Puts each title on one line and numbers those that repeat, because importers find a column by its heading.
 * The number has no parentheses, which Canvas would read as an assignment id.
 */
export function createUniqueHeadings(
  titles: string[],
  reservedHeadings: string[] = [],
): string[] {
  const singleLineTitles = titles.map(title => title.replace(/\s+/g, ' '));
  const usedHeadings = new Set(reservedHeadings);
  return singleLineTitles.map(title => {
    const isTaken = (candidate: string): boolean =>
      usedHeadings.has(candidate) ||
      (candidate !== title && singleLineTitles.includes(candidate));
    let heading = title;
    for (let number = 2; isTaken(heading); number++)
      heading = `${title} #${number}`;
    usedHeadings.add(heading);
    return heading;
  });
}
