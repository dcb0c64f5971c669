import { useState } from 'react';
import { useKeyboardShortcuts } from '../ui';
import type { CriterionCursor, RatingProps } from './LevelCell';

/** Digit N gives the current criterion its Nth level and moves on to the next criterion. Backspace moves back. */
export function useRatingShortcuts(
  { matrix: { criteria, levels }, ratings, onChange }: RatingProps,
  isEnabled: boolean,
): CriterionCursor | undefined {
  const [index, setIndex] = useState(0);
  const criterionId = criteria[index % criteria.length]?.id;

  function rateAndAdvance(levelId: string): void {
    if (criterionId) onChange?.({ ...ratings, [criterionId]: levelId });
    setIndex(index + 1);
  }

  useKeyboardShortcuts(
    [
      ...levels.map((level, levelIndex) => ({
        key: String(levelIndex + 1),
        run: () => rateAndAdvance(level.id),
      })),
      { key: 'Backspace', run: () => setIndex(Math.max(0, index - 1)) },
    ],
    isEnabled,
  );

  if (!isEnabled) return undefined;
  return {
    criterionId,
    moveTo: id =>
      setIndex(criteria.findIndex(criterion => criterion.id === id)),
  };
}
