import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  evidenceFieldsSchema,
  evidenceSchema,
  type Evidence,
} from '../models/evidence';
import { createInsertSchema, idSchema } from '../models/fields';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { defineCommand } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './steps/confirmations';
import { applyEdit, createEditSchema } from './steps/edits';
import { allocateId, requireRecord } from './steps/lookups';
import { deleteEvidence, removalOptionsSchema } from './steps/removals';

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
        disclosureLimit: input.disclosureLimit ?? null,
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
    inputSchema: cascadingDeleteSchema.extend(removalOptionsSchema.shape),
    async apply(records, { id, confirmedIds, ...options }, context) {
      const evidence = await requireRecord(records, 'evidence', id);
      assertConfirmed(
        await deleteEvidence(records, [evidence], options, context),
        confirmedIds,
      );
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
