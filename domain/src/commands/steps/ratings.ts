import type { Ratings } from '../../models/matrix';
import type { RecordReader } from '../../records/records';
import { Refusal } from '../../refusal';
import {
  calculateRatingTotal,
  findRatedLevel,
  hasRatings,
} from '../../rules/ratings';
import { requireOptionalRecord } from './lookups';

interface RatingFields {
  ratings: Ratings;
  matrixId: string | null;
  ratingTotal: number | null;
}

/** Validates `ratings` against a matrix and returns the rating fields of a filing or grade. */
export async function resolveRating(
  records: RecordReader,
  ratings: Ratings,
  matrixId: string | null,
): Promise<RatingFields> {
  const matrix = await requireOptionalRecord(
    records,
    'matrices',
    matrixId,
    'matrixId',
  );
  if (!hasRatings(ratings))
    return { ratings, matrixId: null, ratingTotal: null };
  if (!matrix) {
    throw new Refusal(
      'matrixRequired',
      'ratings: require a matrix, but matrixId is not set',
      { field: 'ratings' },
    );
  }
  for (const [criterionId, levelId] of Object.entries(ratings)) {
    const isKnownCriterion = matrix.criteria.some(
      criterion => criterion.id === criterionId,
    );
    if (!isKnownCriterion || !findRatedLevel(matrix, ratings, criterionId)) {
      throw new Refusal(
        'unknownRating',
        `ratings: matrix ${matrix.id} has no cell for criterion ${criterionId} and level ${levelId}`,
        { field: 'ratings', ids: [matrix.id] },
      );
    }
  }
  return {
    ratings,
    matrixId,
    ratingTotal: calculateRatingTotal(matrix, ratings),
  };
}
