import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { idSchema } from '../models/fields';
import { countRemainingDays } from '../rules/recentlyDeleted';
import { defineCommand } from './command';
import { batchIdsSchema } from './steps/confirmations';
import { purgeDeletedFilings } from './steps/disclosureLimits';
import { assertMediaAllowed } from './steps/filingValidation';
import {
  getExistingRecords,
  requireAnyRecords,
  requireRecord,
} from './steps/lookups';
import { loadDeletedRecords, purgeDeletedEvidence } from './steps/removals';
import { restoreEvidence, restoreFilings } from './steps/restoration';

const filingBatchSchema = z.object({ filingIds: batchIdsSchema });

export const recentlyDeletedCommands = {
  restoreEvidence: defineCommand({
    resource: 'evidence',
    inputSchema: z.object({ id: idSchema }),
    async apply(records, { id }) {
      await restoreEvidence(
        records,
        await requireRecord(records, 'deletedEvidence', id),
      );
      return requireRecord(records, 'evidence', id);
    },
  }),

  /** Restores the filings' evidence too, if that is deleted. */
  restoreFilings: defineCommand({
    resource: 'filings',
    inputSchema: filingBatchSchema,
    async apply(records, { filingIds }) {
      const filings = await requireAnyRecords(
        records,
        'deletedFilings',
        filingIds,
        'filingIds',
      );
      const evidenceIds = uniq(filings.map(filing => filing.evidenceId));
      for (const evidence of await getExistingRecords(
        records,
        'deletedEvidence',
        evidenceIds,
      ))
        await restoreEvidence(records, evidence);
      await assertMediaAllowed(records, filings);
      await restoreFilings(
        records,
        await getExistingRecords(records, 'deletedFilings', filingIds),
      );
      return getExistingRecords(records, 'filings', filingIds);
    },
  }),

  purgeEvidence: defineCommand({
    resource: 'deletedEvidence',
    inputSchema: z.object({ evidenceIds: batchIdsSchema }),
    async apply(records, { evidenceIds }) {
      const evidenceList = await requireAnyRecords(
        records,
        'deletedEvidence',
        evidenceIds,
        'evidenceIds',
      );
      await purgeDeletedEvidence(
        records,
        evidenceList.map(({ id }) => id),
      );
      return evidenceList;
    },
  }),

  purgeFilings: defineCommand({
    resource: 'deletedFilings',
    inputSchema: filingBatchSchema,
    async apply(records, { filingIds }) {
      const filings = await requireAnyRecords(
        records,
        'deletedFilings',
        filingIds,
        'filingIds',
      );
      await purgeDeletedFilings(records, filings);
      return filings;
    },
  }),
};

/** Has no route: a server job runs it. A `deletedAt` in the future, from a wrong clock, is reset so that it expires too. */
export const purgeExpiredDeletionsCommand = defineCommand({
  resource: 'deletedEvidence',
  inputSchema: z.object({}),
  async apply(records, _input, { now }) {
    const { evidence, filings } = await loadDeletedRecords(records);
    const isExpired = ({ deletedAt }: { deletedAt: string }): boolean =>
      countRemainingDays(deletedAt, now) <= 0;
    await purgeDeletedFilings(records, filings.filter(isExpired));
    for (const filing of filings) {
      if (filing.deletedAt > now)
        records.put('deletedFilings', { ...filing, deletedAt: now });
    }
    for (const item of evidence) {
      if (item.deletedAt > now)
        records.put('deletedEvidence', { ...item, deletedAt: now });
    }
    const expiredEvidence = evidence.filter(isExpired);
    await purgeDeletedEvidence(
      records,
      expiredEvidence.map(({ id }) => id),
    );
    return expiredEvidence;
  },
});
