import { defineCommand } from './command';
import {
  assertConfirmed,
  batchIdsSchema,
  cascadingDeleteSchema,
} from './deletion';
import { requireAnyRecords } from './lookups';
import {
  deleteEvidence,
  deleteFilings,
  removalOptionsSchema,
} from './removals';

export const bulkDeleteCommands = {
  deleteFilings: defineCommand({
    resource: 'filings',
    inputSchema: removalOptionsSchema.extend({ filingIds: batchIdsSchema }),
    async apply(records, { filingIds, ...options }, context) {
      const filings = await requireAnyRecords(
        records,
        'filings',
        filingIds,
        'filingIds',
      );
      await deleteFilings(records, filings, options, context);
      return filings;
    },
  }),

  deleteEvidenceBatch: defineCommand({
    resource: 'evidence',
    inputSchema: cascadingDeleteSchema
      .omit({ id: true })
      .extend({ evidenceIds: batchIdsSchema, ...removalOptionsSchema.shape }),
    async apply(records, { evidenceIds, confirmedIds, ...options }, context) {
      const evidenceList = await requireAnyRecords(
        records,
        'evidence',
        evidenceIds,
        'evidenceIds',
      );
      assertConfirmed(
        await deleteEvidence(records, evidenceList, options, context),
        confirmedIds,
      );
      return evidenceList;
    },
  }),
};
