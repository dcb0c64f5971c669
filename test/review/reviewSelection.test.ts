import { expect, test } from 'vitest';
import {
  parseSelection,
  serializeSelection,
} from '@/screens/Review/reviewSelection';

test.each([
  { studentId: 'ada', kind: 'photo' },
  { date: 'last7Days' },
  { date: { from: '2027-01-04T00:00:00.000Z' } },
])('%j survives as route parameters', selection => {
  expect(parseSelection(serializeSelection(selection))).toEqual(selection);
});

test('an unknown kind or date in the address is ignored', () => {
  expect(parseSelection({ kind: 'x', date: 'x', from: 'x' })).toEqual({});
});
