import {
  RESOURCES,
  type ChangesPage,
  type SyncCursor,
} from '@noticebook/domain';
import { sql } from 'kysely';
import { getRecordTable } from '../recordTables';
import type { TeacherScope } from '../teacherScope';
import { buildStampCheck, createServerRestoredError } from '../stamps';

/** A page exceeds this only to complete its last version. */
const PAGE_ROW_COUNT = 2000;

/** The record that a `page` row names, or null if it was removed. */
const changedRecord = sql`case page.resource ${sql.join(
  RESOURCES.map(resource => {
    const table = getRecordTable(resource);
    return sql`
      when ${sql.lit(resource)} then (
        select ${table.recordJson} from ${table.name}
        where teacher_id = page.teacher_id and id = page.record_id
      )`;
  }),
  sql``,
)} end`;

/** One statement, and therefore one snapshot. Requires a version after `since`. */
async function readPage(
  { queryRows, teacherId }: TeacherScope,
  since: number,
): Promise<ChangesPage | undefined> {
  const [page] = await queryRows(sql<ChangesPage>`
    with page as (
      select * from record_versions
      where teacher_id = ${teacherId} and version > ${since}
      order by version
      fetch first ${sql.lit(PAGE_ROW_COUNT)} rows with ties
    )
    select
      version,
      stamp,
      (select version from teachers where id = ${teacherId}) as "latestVersion",
      to_json(array(
        select json_build_object('resource', resource, 'id', record_id, 'record', ${changedRecord})
        from page
        order by version
      )) as changes
    from version_stamps
    where teacher_id = ${teacherId} and version = (select max(version) from page)`);
  return page;
}

export async function readChanges(
  scope: TeacherScope,
  since: number,
  clientStamp: string | undefined,
): Promise<ChangesPage> {
  const { queryRows, teacherId } = scope;
  const [latest] = await queryRows(sql<SyncCursor>`
    select version, stamp from teachers
    where id = ${teacherId} and ${buildStampCheck(teacherId, clientStamp)}`);
  if (!latest || since > latest.version) throw createServerRestoredError();
  if (since === latest.version)
    return { ...latest, latestVersion: latest.version, changes: [] };

  const page = await readPage(scope, since);
  if (!page)
    throw new Error(`record_versions has no row after version ${since}`);
  return page;
}
