import {
  findActivityDependents,
  type ActivityDependents,
} from '../assessment/activities';
import { useWorkspace } from '../workspace';

export interface ClassDependents extends ActivityDependents {
  activityCount: number;
  moduleCount: number;
  announcementCount: number;
}

/** Returns a function that finds what deleting a class would remove or detach. It reads every filing, so it runs on demand. */
export function useFindClassDependents(): (classId: string) => ClassDependents {
  const { store } = useWorkspace();
  return classId => {
    const { records } = store;
    const dependents = records
      .find('activities', 'classId', classId)
      .map(({ id }) => findActivityDependents(records, id));
    return {
      activityCount: dependents.length,
      moduleCount: records.count('modules', 'classId', classId),
      announcementCount: records.count('announcements', 'classId', classId),
      gradeIds: dependents.flatMap(({ gradeIds }) => gradeIds),
      filingIds: dependents.flatMap(({ filingIds }) => filingIds),
    };
  };
}
