import { z } from 'zod';
import { LIMITS } from '../limits';
import { createIdListSchema, instantSchema } from '../models/fields';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { defineCommand } from './command';
import { prefetchFilingReferences } from './steps/filingPrefetch';
import { buildFiling, newFilingSchema } from './filings';
import { writeFilings } from './steps/filingWrites';

/** Creates the sitting `id`, or turns the note with that id into one. */
export async function ensureSitting(
  records: Records,
  id: string,
  capturedAt: string,
): Promise<void> {
  const evidence = await records.get('evidence', id);
  if (!evidence) {
    // The new sitting holds nothing of an erased one, and must not be erased in its place.
    if (await records.get('erasures', id)) records.remove('erasures', id);
    records.put('evidence', {
      id,
      kind: 'text',
      text: null,
      durationSec: null,
      capturedAt,
      remotePath: null,
      uploadState: 'uploaded',
      filed: false,
      sitting: true,
      disclosureLimit: null,
    });
  } else if (evidence.kind !== 'text') {
    throw new Refusal(
      'invalid',
      `evidenceId: a sitting requires kind text, but ${id} has kind ${evidence.kind}`,
      { field: 'evidenceId', ids: [id] },
    );
  } else if (!evidence.sitting) {
    records.put('evidence', { ...evidence, sitting: true });
  }
}

export const trialCommands = {
  /** Any trial can create its sitting, so no sitting is stored empty and no trial depends on an earlier one. */
  recordTrial: defineCommand({
    resource: 'filings',
    inputSchema: newFilingSchema
      .omit({ purpose: true, activityId: true })
      .extend({
        goalIds: createIdListSchema(LIMITS.referenceCount).min(1),
        trialMet: z.boolean(),
        /** The date of the sitting, if this call creates it. Defaults to `createdAt`. */
        capturedAt: instantSchema.nullish(),
      }),
    async apply(records, { capturedAt, ...input }, context) {
      await prefetchFilingReferences(records, [input]);
      await ensureSitting(
        records,
        input.evidenceId,
        capturedAt ?? input.createdAt ?? context.now,
      );
      const next = await buildFiling(
        records,
        { ...input, purpose: 'goalTrial' },
        context,
      );
      await writeFilings(records, [{ next }]);
      return next;
    },
  }),
};
