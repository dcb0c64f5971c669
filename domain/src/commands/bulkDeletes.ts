import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../limits';
import { createIdListSchema } from '../models/fields';
import type { Filing } from '../models/filing';
import { removeActivity } from './activities';
import { defineCommand } from './command';
import {
  assertConfirmed,
  batchIdsSchema,
  cascadingDeleteSchema,
} from './steps/confirmations';
import { removeGoal } from './goals';
import { requireAnyRecords } from './steps/lookups';
import {
  deleteEvidence,
  deleteFilings,
  removalOptionsSchema,
} from './steps/removals';

const confirmationSchema = cascadingDeleteSchema.omit({ id: true });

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
    inputSchema: confirmationSchema.extend({
      evidenceIds: batchIdsSchema,
      ...removalOptionsSchema.shape,
    }),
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

  deleteActivities: defineCommand({
    resource: 'activities',
    inputSchema: confirmationSchema.extend({ activityIds: batchIdsSchema }),
    async apply(records, { activityIds, confirmedIds }) {
      const activities = await requireAnyRecords(
        records,
        'activities',
        activityIds,
        'activityIds',
      );
      const affectedRecords = await Promise.all(
        activities.map(({ id }) => removeActivity(records, id)),
      );
      assertConfirmed(affectedRecords.flat(), confirmedIds);
      return activities;
    },
  }),

  deleteGoals: defineCommand({
    resource: 'goals',
    inputSchema: confirmationSchema.extend({
      goalIds: createIdListSchema(LIMITS.rosterRowCount).min(1),
    }),
    async apply(records, { goalIds, confirmedIds }) {
      const goals = await requireAnyRecords(
        records,
        'goals',
        goalIds,
        'goalIds',
      );
      const trials: Filing[][] = [];
      // In turn, because one trial may count for several of the goals.
      for (const { id } of goals) trials.push(await removeGoal(records, id));
      assertConfirmed(uniqBy(trials.flat(), 'id'), confirmedIds);
      return goals;
    },
  }),
};
