import type { Activity } from '@noticebook/domain';
import { useQuery } from '@tanstack/react-query';
import defaults from 'lodash/defaults';
import {
  loadRecentTarget,
  storeRecentTarget,
  type RecentTarget,
} from '@/services/capture/recentTarget';
import { useRecord, useWorkspace } from '../workspace';

const QUERY_KEY = ['recentTarget'];

/** The last class and activity that the teacher filed to, unless they are deleted or the class is archived. */
export function useRecentTarget(): {
  classId: string | undefined;
  activity: Activity | undefined;
} {
  const { storage } = useWorkspace();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadRecentTarget(storage),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const schoolClass = useRecord('classes', data?.classId);
  return {
    classId: schoolClass?.archived ? undefined : schoolClass?.id,
    activity: useRecord('activities', data?.activityId),
  };
}

/** Returns a function that stores the defined fields of `target`. It never rejects. */
export function useUpdateRecentTarget(): (
  target: RecentTarget,
) => Promise<void> {
  const { storage, queryClient } = useWorkspace();
  return async target => {
    const nextTarget = defaults({}, target, await loadRecentTarget(storage));
    queryClient.setQueryData(QUERY_KEY, nextTarget);
    storeRecentTarget(storage, nextTarget);
  };
}
