import { v5 as createNameBasedUuid } from 'uuid';
import { LIMITS } from '../limits';
import type { Activity } from '../models/activity';
import type { Grade, GradeStatus } from '../models/grade';
import type { QualityMatrix } from '../models/matrix';
import type { Student } from '../models/student';
import { calculateMatrixMaximum, hasRatings } from './ratings';

const GRADE_ID_NAMESPACE = '6f1b7c0e-52a4-4d3b-9a77-3c1e8d04b5f2';

/** A grade with its activity and that activity's matrix. */
export interface GradeContext {
  grade: Grade;
  activity: Activity;
  matrix: QualityMatrix | undefined;
}

/** Derived from its activity and student, so that two offline devices agree on it. */
export function getGradeId(activityId: string, studentId: string): string {
  return createNameBasedUuid(`${activityId}/${studentId}`, GRADE_ID_NAMESPACE);
}

/** The grade of a student for whom nothing is stored yet. */
export function createBlankGrade(activityId: string, studentId: string): Grade {
  return {
    id: getGradeId(activityId, studentId),
    activityId,
    studentId,
    score: null,
    feedback: null,
    ratings: {},
    excused: false,
    matrixId: null,
    ratingTotal: null,
    status: 'notSubmitted',
    gradedAt: null,
    newFilingIds: [],
  };
}

export function hasMark(grade: Pick<Grade, 'score' | 'ratings'>): boolean {
  return grade.score !== null || hasRatings(grade.ratings);
}

/** Whether the grade holds anything that the teacher entered, and that a delete would lose. */
export function hasTeacherInput(grade: Grade): boolean {
  return hasMark(grade) || grade.feedback !== null || grade.excused;
}

/** Whether the grade stays listed after its student has left the class. */
export function hasGradeHistory(grade: Grade): boolean {
  return hasTeacherInput(grade) || grade.status === 'submitted';
}

export function deriveGradeStatus(
  grade: Pick<Grade, 'score' | 'ratings'>,
  submissionCount: number,
): GradeStatus {
  if (hasMark(grade)) return 'graded';
  return submissionCount > 0 ? 'submitted' : 'notSubmitted';
}

export function isAwaitingGrading(
  grade: Pick<Grade, 'status' | 'excused'>,
  activity: Pick<Activity, 'classId'>,
  student: Pick<Student, 'classIds'>,
): boolean {
  return (
    grade.status === 'submitted' &&
    !grade.excused &&
    student.classIds.includes(activity.classId)
  );
}

/** What a score is out of: `maxPoints`, else the matrix maximum, else null. */
export function getPossiblePoints(
  activity: Pick<Activity, 'maxPoints'>,
  matrix: QualityMatrix | undefined,
): number | null {
  return activity.maxPoints ?? (matrix ? calculateMatrixMaximum(matrix) : null);
}

/** The highest score that the activity accepts. */
export function getScoreLimit(
  activity: Pick<Activity, 'maxPoints'>,
  matrix: QualityMatrix | undefined,
): number {
  return getPossiblePoints(activity, matrix) ?? LIMITS.points;
}
