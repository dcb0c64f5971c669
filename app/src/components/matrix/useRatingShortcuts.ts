import clamp from 'lodash/clamp';
import { useMemo, useState } from 'react';
import { useKeyboardShortcuts } from '../ui';
import type { CriterionCursor, RatingProps } from './LevelCell';

/** Digit N gives the current criterion its Nth level and moves on to the next criterion. Backspace moves back. */
export function useRatingShortcuts(
  { matrix: { criteria, levels }, ratings, onChange }: RatingProps,
  isEnabled: boolean,
): CriterionCursor | undefined {
  const [cursor, setCursor] = useState({ index: 0, needsFocus: false });
  const index = clamp(cursor.index, 0, criteria.length - 1);
  const criterionId = criteria[index]?.id;

  function moveCursor(offset: number): void {
    setCursor({ index: index + offset, needsFocus: true });
  }

  function rateAndAdvance(levelId: string): void {
    if (criterionId) onChange?.({ ...ratings, [criterionId]: levelId });
    moveCursor(1);
  }

  useKeyboardShortcuts(
    [
      ...levels.map((level, levelIndex) => ({
        key: String(levelIndex + 1),
        run: () => rateAndAdvance(level.id),
      })),
      { key: 'Backspace', run: () => moveCursor(-1) },
    ],
    isEnabled,
  );

  const criterionCursor = useMemo<CriterionCursor>(
    () => ({
      criterionId,
      needsFocus: cursor.needsFocus,
      moveTo: id =>
        setCursor({
          index: criteria.findIndex(criterion => criterion.id === id),
          needsFocus: false,
        }),
    }),
    [criteria, criterionId, cursor.needsFocus],
  );
  return isEnabled ? criterionCursor : undefined;
}
