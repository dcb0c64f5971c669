import pick from 'lodash/pick.js';
import type { Level, QualityMatrix, Ratings } from '../models/matrix';
import { roundPoints } from './points';

type MatrixAxes = Pick<QualityMatrix, 'criteria' | 'levels'>;

export function hasRatings(ratings: Ratings): boolean {
  return Object.keys(ratings).length > 0;
}

export function findRatedLevel(
  matrix: MatrixAxes,
  ratings: Ratings,
  criterionId: string,
): Level | undefined {
  return matrix.levels.find(level => level.id === ratings[criterionId]);
}

/** Drops the ratings whose cell is not in `matrix`. Unsaved and refused ratings may predate an edit of it. */
export function pickKnownRatings(
  matrix: MatrixAxes,
  ratings: Ratings,
): Ratings {
  const criterionIds = matrix.criteria
    .map(criterion => criterion.id)
    .filter(id => findRatedLevel(matrix, ratings, id));
  return pick(ratings, criterionIds);
}

/** The sum of the chosen levels' points, or null unless every criterion is rated. */
export function calculateRatingTotal(
  matrix: MatrixAxes,
  ratings: Ratings,
): number | null {
  let total = 0;
  for (const criterion of matrix.criteria) {
    const level = findRatedLevel(matrix, ratings, criterion.id);
    if (!level) return null;
    total += level.points;
  }
  return roundPoints(total);
}

export function calculateMatrixMaximum(matrix: MatrixAxes): number {
  const highestPoints = Math.max(...matrix.levels.map(level => level.points));
  return roundPoints(highestPoints * matrix.criteria.length);
}

function getStructureKey({ criteria, levels }: MatrixAxes): string {
  return JSON.stringify([
    criteria.map(criterion => criterion.id).sort(),
    levels.map(level => `${level.id}=${level.points}`).sort(),
  ]);
}

/** Whether both matrices have the same criteria, levels and points. Wording and order may differ. */
export function hasSameStructure(
  first: MatrixAxes,
  second: MatrixAxes,
): boolean {
  return getStructureKey(first) === getStructureKey(second);
}
