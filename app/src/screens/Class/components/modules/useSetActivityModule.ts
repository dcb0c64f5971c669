import { buildEdit, type Activity } from '@noticebook/domain';
import { useCommand } from '@/hooks/workspace';

/** Returns a function that moves an activity to the module `moduleId`, or detaches it if that is null. */
export function useSetActivityModule(): (
  activity: Pick<Activity, 'id' | 'moduleId'>,
  moduleId: string | null,
) => Promise<void> {
  const updateActivity = useCommand('updateActivity');
  return (activity, moduleId) =>
    updateActivity({ id: activity.id, ...buildEdit(activity, { moduleId }) });
}
