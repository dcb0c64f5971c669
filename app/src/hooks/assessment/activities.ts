import { hasTeacherInput, type Activity } from '@noticebook/domain';
import orderBy from 'lodash/orderBy';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { countAwaitingGrading } from '../classes/classes';
import { useRecords } from '../workspace';

/** The counts cover the students who are enrolled and not excused. */
export interface ActivitySummary {
  activity: Activity;
  studentCount: number;
  gradedCount: number;
  awaitingGradingCount: number;
}

export function summarizeActivity(
  records: WorkspaceRecords,
  activity: Activity,
): ActivitySummary {
  const { id, classId } = activity;
  const grades = records
    .find('grades', 'activityId', id)
    .filter(({ studentId }) =>
      records.get('students', studentId)?.classIds.includes(classId),
    );
  const excusedCount = grades.filter(grade => grade.excused).length;
  return {
    activity,
    studentCount: records.count('students', 'classIds', classId) - excusedCount,
    gradedCount: grades.filter(
      grade => grade.status === 'graded' && !grade.excused,
    ).length,
    awaitingGradingCount: countAwaitingGrading(records, activity),
  };
}

/** Latest due date first. An activity without one sorts by its creation time. */
export function listActivities(
  records: WorkspaceRecords,
  classId: string,
): Activity[] {
  return orderBy(
    records.find('activities', 'classId', classId),
    [activity => activity.dueAt ?? activity.createdAt, 'id'],
    'desc',
  );
}

export function useActivitySummaries(classId: string): ActivitySummary[] {
  return useRecords(['activitySummaries', classId], records =>
    listActivities(records, classId).map(activity =>
      summarizeActivity(records, activity),
    ),
  );
}

export function useActivitySummary(
  activityId: string,
): ActivitySummary | undefined {
  return useRecords(['activitySummary', activityId], records => {
    const activity = records.get('activities', activityId);
    return activity && summarizeActivity(records, activity);
  });
}

/** The marks that deleting an activity would remove, and the filings that it would detach. */
export interface ActivityDependents {
  gradeIds: string[];
  filingIds: string[];
}

export function findActivityDependents(
  records: WorkspaceRecords,
  activityId: string,
): ActivityDependents {
  return {
    gradeIds: records
      .find('grades', 'activityId', activityId)
      .filter(hasTeacherInput)
      .map(grade => grade.id),
    filingIds: records
      .find('filings', 'activityId', activityId)
      .map(filing => filing.id),
  };
}

export function useActivityDependents(activityId: string): ActivityDependents {
  return useRecords(['activityDependents', activityId], records =>
    findActivityDependents(records, activityId),
  );
}
