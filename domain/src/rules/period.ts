import compact from 'lodash/compact.js';
import min from 'lodash/min.js';
import type { Activity } from '../models/activity';
import type { Grade } from '../models/grade';

/** Inclusive UTC instants. A missing bound is open. */
export interface Period {
  from?: string;
  to?: string;
}

/** The date that assigns a grade to a period: the earlier of its due date and its grading. */
export function getGradeDate(grade: Grade, activity: Activity): string {
  return min(compact([activity.dueAt, grade.gradedAt])) ?? activity.createdAt;
}
