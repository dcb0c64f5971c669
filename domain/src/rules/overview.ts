import mean from 'lodash/mean.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Evidence, EvidenceKind } from '../models/evidence';
import { getPossiblePoints, type GradeContext } from './grades';

export const OVERVIEW_DAY_COUNT = 30;
export const OVERVIEW_FILING_COUNT = 5;

/** Counts the distinct evidence captured at or after `since`, a UTC ISO instant. */
export function countEvidenceByKind(
  evidenceItems: Evidence[],
  since: string,
): Record<EvidenceKind, number> {
  const counts = { photo: 0, video: 0, audio: 0, text: 0 };
  for (const evidence of uniqBy(evidenceItems, 'id')) {
    if (evidence.capturedAt >= since) counts[evidence.kind] += 1;
  }
  return counts;
}

/** The score as a fraction of the possible points. Null for a blank, excused work, or no positive maximum. */
export function calculateScoreRatio({
  grade,
  activity,
  matrix,
}: GradeContext): number | null {
  const possiblePoints = getPossiblePoints(activity, matrix);
  if (grade.score === null || grade.excused || !possiblePoints) return null;
  return grade.score / possiblePoints;
}

export interface AverageScore {
  /** From 0 to 1. */
  ratio: number;
  gradeCount: number;
}

/** The unweighted mean of the score ratios, or null if no grade has one. */
export function calculateAverageScore(
  grades: GradeContext[],
): AverageScore | null {
  const ratios = grades
    .map(calculateScoreRatio)
    .filter(ratio => ratio !== null);
  if (ratios.length === 0) return null;
  return { ratio: mean(ratios), gradeCount: ratios.length };
}
