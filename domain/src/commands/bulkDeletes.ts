import { z } from 'zod';
import { LIMITS } from '../limits';
import { createIdListSchema } from '../models/fields';
import type { RecordReader } from '../records/records';
import type { RecordOf, Resource } from '../records/resources';
import { Refusal } from '../refusal';
import { defineCommand } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './deletion';
import { removeEvidence } from './evidence';
import { removeFilings } from './filingWrites';
import { getExistingRecords } from './lookups';

const idListSchema = createIdListSchema(LIMITS.referenceCount).min(1);

/** Skips records that are already deleted, and refuses with `notFound` only if all are. */
async function requireAnyRecords<R extends Resource>(
  records: RecordReader,
  resource: R,
  ids: string[],
  field: string,
): Promise<RecordOf<R>[]> {
  const existingRecords = await getExistingRecords(records, resource, ids);
  if (existingRecords.length > 0) return existingRecords;
  throw new Refusal(
    'notFound',
    `${field}: no record in ${resource} has any of these ids`,
    { field, ids },
  );
}

export const bulkDeleteCommands = {
  deleteFilings: defineCommand({
    resource: 'filings',
    inputSchema: z.object({ filingIds: idListSchema }),
    async apply(records, { filingIds }) {
      const filings = await requireAnyRecords(
        records,
        'filings',
        filingIds,
        'filingIds',
      );
      await removeFilings(records, filings);
      return filings;
    },
  }),

  deleteEvidenceBatch: defineCommand({
    resource: 'evidence',
    inputSchema: cascadingDeleteSchema
      .omit({ id: true })
      .extend({ evidenceIds: idListSchema }),
    async apply(records, { evidenceIds, confirmedIds }) {
      const evidenceList = await requireAnyRecords(
        records,
        'evidence',
        evidenceIds,
        'evidenceIds',
      );
      const filings = await removeEvidence(
        records,
        evidenceList.map(({ id }) => id),
      );
      assertConfirmed(filings, confirmedIds);
      return evidenceList;
    },
  }),
};
