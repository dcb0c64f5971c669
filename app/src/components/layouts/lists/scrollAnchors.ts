import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

/** A visible item. */
export interface ScrollAnchor {
  key: string;
  index: number;
  /** From the top of the viewport to the top of the item, in points. */
  distance: number;
}

/**
 * Returns the anchor to keep in place, with its index among `keys`: one whose index is unchanged, or
 * else the first of the largest group that moved together. An item that was sorted elsewhere is thus not followed.
 */
export function selectAnchor(
  anchors: ScrollAnchor[],
  keys: string[],
): ScrollAnchor | undefined {
  const candidates = anchors.flatMap(anchor => {
    const index = keys.indexOf(anchor.key);
    return index < 0
      ? []
      : { anchor: { ...anchor, index }, shift: index - anchor.index };
  });
  const countsByShift = countBy(candidates, 'shift');
  const selected =
    candidates.find(({ shift }) => shift === 0) ??
    maxBy(candidates, ({ shift }) => countsByShift[shift]);
  return selected?.anchor;
}
