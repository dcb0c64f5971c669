import { rankFeedbackPhrases } from '@noticebook/domain';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { useDeferredValue, useMemo } from 'react';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useWorkspace } from './workspace';

const SOURCE_ACTIVITY_COUNT = 12;

function listFeedbackPhrases(
  records: WorkspaceRecords,
  activityId: string,
): string[] {
  const activities = orderBy(
    records
      .list('activities')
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

/** Feedback from this activity and the newest graded ones. It is read once, after the first frame. */
export function useFeedbackPhrases(activityId: string): string[] {
  const { store } = useWorkspace();
  const isMounted = useDeferredValue(true, false);
  return useMemo(
    () => (isMounted ? listFeedbackPhrases(store.records, activityId) : []),
    [isMounted, store, activityId],
  );
}
