import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import type { Evidence } from '../models/evidence';
import type { Filing } from '../models/filing';
import type { Goal } from '../models/goal';
import type { QualityMatrix, Ratings } from '../models/matrix';
import type { SchoolClass } from '../models/schoolClass';
import type { Student } from '../models/student';
import type { MemoryRecords } from '../records/memoryRecords';
import { getGradeDate } from '../rules/period';
import { hasTeacherInput, type GradeContext } from '../rules/grades';
import { compareText } from '../rules/names';

export interface ReportGoal {
  goal: Goal;
  trials: (Pick<Filing, 'trialMet' | 'promptLevel'> &
    Pick<Evidence, 'capturedAt'>)[];
}

export interface ReportClassMarks {
  schoolClass: SchoolClass;
  marks: GradeContext[];
}

export interface ReportEvidence {
  evidence: Evidence;
  captions: string[];
  /** The titles of the activities and goals that it is filed to. */
  subjects: string[];
  /** The latest rating. */
  rating?: { matrix: QualityMatrix; ratings: Ratings };
}

/** Dated lists are earliest first. */
export interface StudentReport {
  student: Student;
  /** Written by the teacher for this report alone. */
  summary?: string;
  currentClasses: SchoolClass[];
  goals: ReportGoal[];
  classMarks: ReportClassMarks[];
  evidenceItems: ReportEvidence[];
}

function findMatrix(
  records: MemoryRecords,
  id: string | null,
): QualityMatrix | undefined {
  return id ? records.get('matrices', id) : undefined;
}

function joinGoal(records: MemoryRecords, goal: Goal): ReportGoal {
  const trials = records
    .find('filings', 'goalIds', goal.id)
    .flatMap(({ evidenceId, trialMet, promptLevel }) => {
      const capturedAt = records.get('evidence', evidenceId)?.capturedAt;
      return capturedAt ? { capturedAt, trialMet, promptLevel } : [];
    });
  return { goal, trials: sortBy(trials, 'capturedAt') };
}

function listMarks(records: MemoryRecords): GradeContext[] {
  const marks = records
    .list('grades')
    .filter(hasTeacherInput)
    .flatMap(grade => {
      const activity = records.get('activities', grade.activityId);
      return activity
        ? { grade, activity, matrix: findMatrix(records, activity.matrixId) }
        : [];
    });
  return sortBy(
    marks,
    ({ grade, activity }) => getGradeDate(grade, activity),
    'activity.id',
  );
}

function joinEvidence(
  records: MemoryRecords,
  evidence: Evidence,
): ReportEvidence {
  const filings = sortBy(records.find('filings', 'evidenceId', evidence.id), [
    'createdAt',
    'id',
  ]);
  const subjects = filings.flatMap(({ activityId, goalIds }) => [
    activityId && records.get('activities', activityId)?.title,
    ...goalIds.map(id => records.get('goals', id)?.title),
  ]);
  const ratedFiling = maxBy(
    filings.filter(filing => filing.matrixId),
    'createdAt',
  );
  const matrix = ratedFiling && findMatrix(records, ratedFiling.matrixId);
  return {
    evidence,
    captions: uniq(compact(filings.map(filing => filing.caption))),
    subjects: uniq(compact(subjects)),
    rating: matrix && { matrix, ratings: ratedFiling.ratings },
  };
}

function hasContent({ evidence, captions }: ReportEvidence): boolean {
  return (
    evidence.kind !== 'text' || evidence.text !== null || captions.length > 0
  );
}

/** `records` must hold one student and nothing of any other, as `discloseStudentRecords` returns them. */
export function buildStudentReport(records: MemoryRecords): StudentReport {
  const [student, ...otherStudents] = records.list('students');
  if (!student || otherStudents.length > 0)
    throw new Error('records: expected exactly one student');
  const classes = records
    .list('classes')
    .sort((first, second) => compareText(first.name, second.name));
  const marks = listMarks(records);
  return {
    student,
    currentClasses: classes.filter(
      ({ id, archived }) => !archived && student.classIds.includes(id),
    ),
    goals: sortBy(records.list('goals'), ['createdAt', 'id']).map(goal =>
      joinGoal(records, goal),
    ),
    classMarks: classes
      .map(schoolClass => ({
        schoolClass,
        marks: marks.filter(
          ({ activity }) => activity.classId === schoolClass.id,
        ),
      }))
      .filter(group => group.marks.length > 0),
    evidenceItems: sortBy(records.list('evidence'), ['capturedAt', 'id'])
      .map(evidence => joinEvidence(records, evidence))
      .filter(hasContent),
  };
}

export function isReportEmpty({
  student,
  summary,
  goals,
  classMarks,
  evidenceItems,
}: StudentReport): boolean {
  return (
    !summary &&
    student.notes === null &&
    goals.length + classMarks.length + evidenceItems.length === 0
  );
}
