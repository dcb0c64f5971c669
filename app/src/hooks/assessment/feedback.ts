import { rankFeedbackPhrases, type Activity } from '@noticebook/domain';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { useDeferredValue, useMemo } from 'react';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useWorkspace } from '../workspace';

const SOURCE_ACTIVITY_COUNT = 12;

/** A copy in another class or term has the same title. */
function isRelated(first: Activity, second: Activity): boolean {
  return (
    first.classId === second.classId ||
    first.title === second.title ||
    (first.matrixId !== null && first.matrixId === second.matrixId)
  );
}

function listFeedbackPhrases(
  records: WorkspaceRecords,
  activityId: string,
): string[] {
  const activity = records.get('activities', activityId);
  if (!activity) return [];
  const activities = orderBy(
    records
      .list('activities')
      .filter(other => isRelated(activity, other))
      .filter(({ id }) => records.count('grades', 'activityId', id) > 0),
    [({ id }) => id === activityId, 'createdAt'],
    ['desc', 'desc'],
  ).slice(0, SOURCE_ACTIVITY_COUNT);
  const grades = activities.flatMap(({ id }) =>
    records.find('grades', 'activityId', id),
  );
  const recipients = grades.flatMap(
    ({ studentId }) => records.get('students', studentId) ?? [],
  );
  const classmates = activities.flatMap(({ classId }) =>
    records.find('students', 'classIds', classId),
  );
  return rankFeedbackPhrases(
    grades,
    activityId,
    uniq([...recipients, ...classmates]),
  );
}

/** Feedback from this activity and the newest related ones. It is read once, after the first frame. */
export function useFeedbackPhrases(activityId: string): string[] {
  const { store } = useWorkspace();
  const isMounted = useDeferredValue(true, false);
  return useMemo(
    () => (isMounted ? listFeedbackPhrases(store.records, activityId) : []),
    [isMounted, store, activityId],
  );
}
