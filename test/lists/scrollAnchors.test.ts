import { expect, test } from 'vitest';
import { selectAnchor } from '@/components/layouts/lists/scrollAnchors';

/** The visible items of the list `abcdefg`. */
const ANCHORS = [
  { key: 'c', index: 2, distance: -10 },
  { key: 'd', index: 3, distance: 50 },
  { key: 'e', index: 4, distance: 110 },
];

test.each([
  ['items are added above', 'xyabcdefg', 'c'],
  ['an item is removed above', 'bcdefg', 'c'],
  ['an item is added below the first visible one', 'abcxdefg', 'c'],
  ['the first visible item is removed', 'abdefg', 'd'],
  ['the first visible item is sorted to the end', 'abdefgc', 'd'],
])('when %s (%s), the anchor is %s', (_change, keys, key) => {
  expect(selectAnchor(ANCHORS, [...keys])).toMatchObject({
    key,
    index: keys.indexOf(key),
  });
});

test('there is no anchor when every visible item is gone', () => {
  expect(selectAnchor(ANCHORS, [...'xyz'])).toBeUndefined();
});
