import {
  compareModules,
  compareText,
  type Activity,
  type ClassModule,
} from '@noticebook/domain';
import sortBy from 'lodash/sortBy';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import {
  summarizeActivity,
  type ActivitySummary,
} from '../assessment/activities';
import { useRecords } from '../workspace';

/** In the class's order. */
export function useModules(classId: string): ClassModule[] {
  return useRecords(['modules', classId], records =>
    records.find('modules', 'classId', classId).sort(compareModules),
  );
}

export function useModuleActivityCount(moduleId: string): number {
  return useRecords(['moduleActivityCount', moduleId], records =>
    records.count('activities', 'moduleId', moduleId),
  );
}

/** In teaching order: earliest due date first. An activity without one sorts by its creation time. */
export function listModuleActivities(
  records: WorkspaceRecords,
  moduleId: string,
): Activity[] {
  return sortBy(records.find('activities', 'moduleId', moduleId), [
    activity => activity.dueAt ?? activity.createdAt,
    'id',
  ]);
}

export function useModuleActivities(moduleId: string): ActivitySummary[] {
  return useRecords(['moduleActivities', moduleId], records =>
    listModuleActivities(records, moduleId).map(activity =>
      summarizeActivity(records, activity),
    ),
  );
}

/** The class's activities by title, each with the title of its current module. */
export function useAttachableActivities(
  classId: string,
): { activity: Activity; moduleTitle: string | undefined }[] {
  return useRecords(['attachableActivities', classId], records =>
    records
      .find('activities', 'classId', classId)
      .sort(
        (first, second) =>
          compareText(first.title, second.title) ||
          compareText(first.id, second.id),
      )
      .map(activity => ({
        activity,
        moduleTitle: activity.moduleId
          ? records.get('modules', activity.moduleId)?.title
          : undefined,
      })),
  );
}
