import type { RecordOf, Resource } from '@noticebook/domain';

/**
 * Each field that was added after migration 0001, with the value that its migration gave the
 * existing rows. A migration does not make devices pull those rows again.
 */
export const ADDED_FIELD_DEFAULTS: {
  [R in Resource]?: Partial<RecordOf<R>>;
} = {
  students: { email: null, noPhotos: false },
  evidence: { sitting: false, disclosureLimit: null },
  deletedEvidence: { disclosureLimit: null },
  filings: { promptLevel: null },
};

/** Completes a row that an older release saved, or that an older server sent. */
export function addMissingFields(
  resource: Resource,
  row: RecordOf<Resource>,
): RecordOf<Resource> {
  const defaults = ADDED_FIELD_DEFAULTS[resource];
  return defaults ? { ...defaults, ...row } : row;
}
