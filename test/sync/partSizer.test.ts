import { expect, test } from 'vitest';
import { PartSizer } from '@/services/media/partSizer';
import { MEGABYTE } from '../support/mediaSamples';

test('the first part is small', () => {
  expect(new PartSizer(100 * MEGABYTE).getPartBytes()).toBe(4 * MEGABYTE);
});

test.each([
  [9, 4],
  [50, 10],
  [1000, 20],
])(
  'after a fast part, a %d MB file goes in %d MB parts',
  (fileMegabytes, expectedMegabytes) => {
    const partSizer = new PartSizer(fileMegabytes * MEGABYTE);

    partSizer.recordSuccess(4 * MEGABYTE, 100);

    expect(partSizer.getPartBytes()).toBe(expectedMegabytes * MEGABYTE);
  },
);

test('the part after a slow one is small again', () => {
  const partSizer = new PartSizer(100 * MEGABYTE);

  partSizer.recordSuccess(4 * MEGABYTE, 100);
  partSizer.recordSuccess(20 * MEGABYTE, 10_000);

  expect(partSizer.getPartBytes()).toBe(4 * MEGABYTE);
});

test('parts stay small after a failure', () => {
  const partSizer = new PartSizer(100 * MEGABYTE);

  partSizer.recordFailure();
  partSizer.recordSuccess(4 * MEGABYTE, 100);

  expect(partSizer.getPartBytes()).toBe(4 * MEGABYTE);
});
