import type { DatabasePool } from '../database/databasePool';
import { removeDeletedMedia } from '../media/mediaCleanup';
import type { MediaStore } from '../media/store/mediaStore';
import { TeacherWorkspace } from '../records/teacherWorkspace';

export interface StorageServices {
  database: DatabasePool;
  store: MediaStore;
}

/** A workspace outside a server. Its commands reject if a deleted record's media could not be removed. */
export function openWorkspace(
  { database, store }: StorageServices,
  teacherId: string,
): TeacherWorkspace {
  return new TeacherWorkspace(database, teacherId, event =>
    removeDeletedMedia(store, event),
  );
}
