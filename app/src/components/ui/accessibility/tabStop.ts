/** The one option of a group that Tab reaches: the selected one, or else the first. Pass only enabled options. */
export function findTabStop<Option>(
  options: readonly Option[],
  isSelected: (option: Option) => boolean,
): Option | undefined {
  return options.find(isSelected) ?? options[0];
}
