import { compareModules } from '@noticebook/domain';
import find from 'lodash/find';
import { listModuleActivities } from './modules';
import { useServices } from '../session';
import { useCommand, useRecords, useWorkspace } from '../workspace';

type Undo = () => Promise<void>;

/** Copies `source` to each of `classIds`, and resolves to the function that undoes that. */
export type CopyToClasses = (
  source: { id: string; title: string },
  classIds: string[],
) => Promise<Undo>;

/** The classes that are not archived and have a record of `resource` called `title`. */
export function useClassIdsWithTitle(
  resource: 'activities' | 'modules',
  title: string,
): string[] {
  return useRecords(['classIdsWithTitle', resource, title], records =>
    records
      .find('classes', 'archived', false)
      .map(({ id }) => id)
      .filter(id =>
        records
          .find(resource, 'classId', id)
          .some(record => record.title === title),
      ),
  );
}

export function useCopyActivity(): CopyToClasses {
  const { generateId } = useServices();
  const copyActivity = useCommand('copyActivity');
  const deleteActivities = useCommand('deleteActivities');
  return async (source, classIds) => {
    const createdAt = new Date().toISOString();
    const items = classIds.map(classId => ({
      id: generateId(),
      classId,
      createdAt,
    }));
    await copyActivity({ id: source.id, items });
    const activityIds = items.map(({ id }) => id);
    return () => deleteActivities({ activityIds, confirmedIds: [] });
  };
}

/**
 * Copies a module with its activities. A class gets only what it lacks by title, so
 * repeating a copy adds no duplicates. An activity that it has outside any module is attached.
 */
export function useCopyModule(): CopyToClasses {
  const { store } = useWorkspace();
  const { generateId } = useServices();
  const createModule = useCommand('createModule');
  const deleteModule = useCommand('deleteModule');
  const updateActivity = useCommand('updateActivity');
  const copyActivity = useCopyActivity();

  return async (source, classIds) => {
    const undoStack: Undo[] = [];

    async function ensureModule(
      classId: string,
      title: string,
    ): Promise<string> {
      const existingModule = store.records
        .find('modules', 'classId', classId)
        .sort(compareModules)
        .find(classModule => classModule.title === title);
      if (existingModule) return existingModule.id;
      const id = generateId();
      await createModule({ id, classId, title });
      undoStack.unshift(() => deleteModule({ id }));
      return id;
    }

    const targets = [];
    for (const classId of classIds) {
      const moduleId = await ensureModule(classId, source.title);
      const activities = store.records.find('activities', 'classId', classId);
      targets.push({ classId, moduleId, activities });
    }
    for (const { id, title } of listModuleActivities(
      store.records,
      source.id,
    )) {
      const lackingClassIds = [];
      for (const { classId, moduleId, activities } of targets) {
        if (find(activities, { title, moduleId })) continue;
        const detachedId = find(activities, { title, moduleId: null })?.id;
        if (detachedId) {
          await updateActivity({ id: detachedId, moduleId });
          undoStack.unshift(() =>
            updateActivity({ id: detachedId, moduleId: null }),
          );
        } else {
          lackingClassIds.push(classId);
        }
      }
      if (lackingClassIds.length > 0)
        undoStack.unshift(await copyActivity({ id, title }, lackingClassIds));
    }
    return async () => {
      for (const undo of undoStack) await undo();
    };
  };
}
