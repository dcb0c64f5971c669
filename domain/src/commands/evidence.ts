import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  evidenceFieldsSchema,
  evidenceSchema,
  type Evidence,
} from '../models/evidence';
import { createInsertSchema, idSchema } from '../models/fields';
import type { Filing } from '../models/filing';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { defineCommand } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './deletion';
import { applyEdit, createEditSchema } from './edits';
import { removeFilings } from './filingWrites';
import { allocateId, requireRecord } from './lookups';

function putEvidence(records: Records, evidence: Evidence): Evidence {
  const { kind, text, durationSec, sitting } = evidence;
  if (kind === 'text' && text === null && !sitting) {
    throw new Refusal('required', 'text: required when kind is text', {
      field: 'text',
    });
  }
  const limit =
    kind === 'video' || kind === 'audio' ? LIMITS.recordingSeconds[kind] : 0;
  // A recorder that stops at the limit may overrun it by a fraction of a second.
  if (durationSec !== null && Math.floor(durationSec) > limit) {
    throw new Refusal(
      'invalid',
      `durationSec: ${durationSec} exceeds the limit of ${limit} for kind ${kind}`,
      { field: 'durationSec', limit },
    );
  }
  return records.put('evidence', evidence);
}

/** Removes the evidence with its filings, and returns those filings. */
export async function removeEvidence(
  records: Records,
  evidenceIds: string[],
): Promise<Filing[]> {
  const filingLists = await Promise.all(
    evidenceIds.map(id => records.find('filings', 'evidenceId', id)),
  );
  const filings = filingLists.flat();
  for (const id of evidenceIds) records.remove('evidence', id);
  await removeFilings(records, filings);
  return filings;
}

export const evidenceCommands = {
  createEvidence: defineCommand({
    resource: 'evidence',
    inputSchema: createInsertSchema(
      evidenceSchema.omit({
        remotePath: true,
        uploadState: true,
        filed: true,
        sitting: true,
      }),
      ['kind'],
    ),
    async apply(records, input, context) {
      return putEvidence(records, {
        id: await allocateId(records, 'evidence', input.id, context),
        kind: input.kind,
        text: input.text ?? null,
        durationSec: input.durationSec ?? null,
        capturedAt: input.capturedAt ?? context.now,
        remotePath: null,
        uploadState: input.kind === 'text' ? 'uploaded' : 'local',
        filed: false,
        sitting: false,
      });
    },
  }),

  updateEvidence: defineCommand({
    resource: 'evidence',
    inputSchema: createEditSchema(
      evidenceFieldsSchema.extend({ kind: evidenceSchema.shape.kind }),
    ),
    async apply(records, edit) {
      const evidence = await requireRecord(records, 'evidence', edit.id);
      return putEvidence(records, applyEdit(evidence, edit, ['kind']));
    },
  }),

  deleteEvidence: defineCommand({
    resource: 'evidence',
    inputSchema: cascadingDeleteSchema,
    async apply(records, { id, confirmedIds }) {
      const evidence = await requireRecord(records, 'evidence', id);
      assertConfirmed(await removeEvidence(records, [id]), confirmedIds);
      return evidence;
    },
  }),
};

/** Has no route: the server runs it once an uploaded file is durable. */
export const attachMediaCommand = defineCommand({
  resource: 'evidence',
  inputSchema: z.object({ id: idSchema, remotePath: z.string() }),
  async apply(records, { id, remotePath }) {
    const evidence = await requireRecord(records, 'evidence', id);
    return records.put('evidence', {
      ...evidence,
      remotePath,
      uploadState: 'uploaded',
    });
  },
});
