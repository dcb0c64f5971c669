import { z } from 'zod';
import { evidenceSchema } from './evidence';
import { idSchema, instantSchema } from './fields';
import { filingSchema } from './filing';

/** Evidence in Recently deleted, under its own id. */
export const deletedEvidenceSchema = evidenceSchema.extend({
  deletedAt: instantSchema,
});
export type DeletedEvidence = z.output<typeof deletedEvidenceSchema>;

/** A filing in Recently deleted. Only its student is certain to exist. */
export const deletedFilingSchema = filingSchema.extend({
  deletedAt: instantSchema,
  /** It was deleted with its evidence, and is restored with it. */
  withEvidence: z.boolean(),
  /** For a trial of a sitting, the date with which to create that sitting again. */
  sittingCapturedAt: instantSchema.nullable(),
});
export type DeletedFiling = z.output<typeof deletedFilingSchema>;

/** The id of an erased student, or of a record that was erased with one. */
export const erasureSchema = z.object({
  id: idSchema,
  resource: z.enum(['students', 'evidence', 'filings', 'goals']),
});
export type Erasure = z.output<typeof erasureSchema>;
