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

/** Completes, in place, a newly parsed row that an older release saved or an older server sent. */
export function addMissingFields(
  resource: Resource,
  row: Record<string, unknown>,
): void {
  const defaults: Record<string, unknown> | undefined =
    ADDED_FIELD_DEFAULTS[resource];
  for (const field in defaults) {
    if (!(field in row)) row[field] = defaults[field];
  }
}
