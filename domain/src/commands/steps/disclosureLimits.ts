import type { DeletedFiling } from '../../models/deletion';
import type { Evidence } from '../../models/evidence';
import type { Filing } from '../../models/filing';
import { MEDIA_RESOURCES } from '../../records/purgedEvidence';
import type { Records } from '../../records/records';
import { isVisualKind } from '../../rules/consent';

/** Sets `disclosureLimit` on the evidence, deleted or not. Never lowers it from `restricted`. */
export async function raiseDisclosureLimit(
  records: Records,
  evidenceId: string,
  disclosureLimit: NonNullable<Evidence['disclosureLimit']>,
): Promise<void> {
  for (const resource of MEDIA_RESOURCES) {
    const evidence = await records.get(resource, evidenceId);
    if (evidence && evidence.disclosureLimit !== 'restricted')
      records.put(resource, { ...evidence, disclosureLimit });
  }
}

/**
 * Limits a photo or video that has lost its last link to a `noPhotos` student. `formerFiling` must be
 * removed or moved already. If it was the only filing it may have been a mistake, so the limit is `shared`.
 */
export async function preserveRestriction(
  records: Records,
  formerFiling: Filing,
): Promise<void> {
  const { id, evidenceId, studentId } = formerFiling;
  const student = await records.get('students', studentId);
  if (!student?.noPhotos) return;
  const evidence =
    (await records.get('evidence', evidenceId)) ??
    (await records.get('deletedEvidence', evidenceId));
  if (!evidence || !isVisualKind(evidence.kind)) return;
  const filings = [
    ...(await records.find('filings', 'evidenceId', evidenceId)),
    ...(await records.find('deletedFilings', 'evidenceId', evidenceId)),
  ];
  if (filings.some(filing => filing.studentId === studentId)) return;
  const isGroup = filings.some(filing => filing.id !== id);
  await raiseDisclosureLimit(
    records,
    evidenceId,
    isGroup ? 'restricted' : 'shared',
  );
}

/** Removes the filings from Recently deleted without lifting the restrictions that they impose. */
export async function purgeDeletedFilings(
  records: Records,
  filings: DeletedFiling[],
): Promise<void> {
  for (const filing of filings) {
    records.remove('deletedFilings', filing.id);
    await preserveRestriction(records, filing);
  }
}
