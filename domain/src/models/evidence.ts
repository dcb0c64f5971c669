import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createNullableTextSchema,
  idSchema,
  instantSchema,
  numberSchema,
} from './fields';

export const EVIDENCE_KINDS = ['photo', 'video', 'audio', 'text'] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];
export type MediaKind = Exclude<EvidenceKind, 'text'>;

export const evidenceFieldsSchema = z.object({
  /** The note: required for kind `text`, optional for media and for a sitting. */
  text: createNullableTextSchema(LIMITS.longTextLength),
  capturedAt: instantSchema,
});

export const evidenceSchema = evidenceFieldsSchema.extend({
  id: idSchema,
  kind: z.enum(EVIDENCE_KINDS),
  durationSec: numberSchema.min(0).nullable(),
  remotePath: z.string().nullable(),
  /** Records hold `local` or `uploaded`. The other two states exist only in a device's upload queue. */
  uploadState: z.enum(['local', 'uploading', 'uploaded', 'failed']),
  filed: z.boolean(),
  /** Text evidence that groups the trials which `recordTrial` filed to it. */
  sitting: z.boolean(),
  /**
   * Set when the evidence may show a student to whom it is no longer filed. A student's report
   * or export includes `shared` evidence only on request, and `restricted` evidence never.
   */
  disclosureLimit: z.enum(['shared', 'restricted']).nullable(),
});
export type Evidence = z.output<typeof evidenceSchema>;
