import { sql } from 'kysely';
import type { QueryRows } from '../../database/databasePool';

/** How long devices may send back what a restore lost with `isRestored`. It covers a summer holiday. */
export const RESTORE_GRACE_DAYS = 90;

/** Whether the audit log has a restore within `RESTORE_GRACE_DAYS` and not before `instant`. */
export async function wasRestoredSince(
  queryRows: QueryRows,
  instant: string | null,
): Promise<boolean> {
  const rows = await queryRows(sql`
    select from audit_events
    where action = 'backupRestored'
      and occurred_at >= greatest(${instant}::timestamptz, now() - make_interval(days => ${RESTORE_GRACE_DAYS}))`);
  return rows.length > 0;
}
