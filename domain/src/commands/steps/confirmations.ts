import { z } from 'zod';
import { LIMITS } from '../../limits';
import { createIdListSchema, idSchema } from '../../models/fields';
import { Refusal } from '../../refusal';

export const deleteSchema = z.object({ id: idSchema });

export const batchIdsSchema = createIdListSchema(LIMITS.referenceCount).min(1);

/** A delete that also removes or detaches filings and marks. */
export const cascadingDeleteSchema = deleteSchema.extend({
  /** Ids of the filings and grades that the user's confirmation counted. */
  confirmedIds: z.array(idSchema).max(LIMITS.confirmedIdCount).nullish(),
});

/** Refuses with `conflict` when the delete would affect a record that the user did not confirm. */
export function assertConfirmed(
  affectedRecords: { id: string }[],
  confirmedIds: string[] | null | undefined,
): void {
  if (!confirmedIds) return;
  const confirmedIdSet = new Set(confirmedIds);
  const ids = affectedRecords
    .map(record => record.id)
    .filter(id => !confirmedIdSet.has(id))
    .sort();
  if (ids.length > 0) {
    throw new Refusal(
      'conflict',
      `confirmedIds: omits ${ids.length} of the affected filings and grades`,
      { field: 'confirmedIds', ids },
    );
  }
}
