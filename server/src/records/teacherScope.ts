import type { QueryRows } from '../database/databasePool';

/** The teacher to whom every statement on a record or sync table is restricted. */
export interface TeacherScope {
  queryRows: QueryRows;
  teacherId: string;
}
