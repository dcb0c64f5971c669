import { z } from 'zod';
import { EVIDENCE_KINDS, type Evidence } from '../../models/evidence';
import { instantSchema } from '../../models/fields';
import type { Filing } from '../../models/filing';
import type { RecordReader, Records } from '../../records/records';
import type { DeletedRecords } from '../../rules/recentlyDeleted';
import { isTrial } from '../../rules/trials';
import type { CommandContext } from '../command';
import { removeFilings } from './filingWrites';
import { findByAnyValue, getExistingRecords } from './lookups';

export const removalOptionsSchema = z.object({
  permanent: z.boolean().nullish().describe('Bypasses Recently deleted'),
  deletedAt: instantSchema.nullish(),
});
type RemovalOptions = z.output<typeof removalOptionsSchema>;

const MAX_DELETED_AT_AGE_MS = 24 * 60 * 60 * 1000;

/** An older `deletedAt`, from a slow clock or a long time offline, would use up the retention period, so `now` replaces it. */
function resolveDeletedAt(
  { deletedAt }: RemovalOptions,
  { now }: CommandContext,
): string {
  if (!deletedAt) return now;
  const ageMs = Date.parse(now) - Date.parse(deletedAt);
  return ageMs > MAX_DELETED_AT_AGE_MS ? now : deletedAt;
}

export async function loadDeletedRecords(
  records: RecordReader,
): Promise<DeletedRecords> {
  const [evidence, filings] = await Promise.all([
    findByAnyValue(records, 'deletedEvidence', 'kind', EVIDENCE_KINDS),
    findByAnyValue(records, 'deletedFilings', 'withEvidence', [false, true]),
  ]);
  return { evidence, filings };
}

async function retainFilings(
  records: Records,
  filings: Filing[],
  deletion: { deletedAt: string; withEvidence: boolean },
): Promise<void> {
  await Promise.all(
    filings.map(async filing => {
      const evidence = await records.get('evidence', filing.evidenceId);
      const sittingCapturedAt =
        evidence?.sitting && isTrial(filing) ? evidence.capturedAt : null;
      records.put('deletedFilings', {
        ...filing,
        ...deletion,
        sittingCapturedAt,
      });
    }),
  );
}

/** Removes the evidence and all of its filings from Recently deleted. */
export async function purgeDeletedEvidence(
  records: Records,
  evidenceIds: string[],
): Promise<void> {
  const [evidenceList, filings] = await Promise.all([
    getExistingRecords(records, 'deletedEvidence', evidenceIds),
    findByAnyValue(records, 'deletedFilings', 'evidenceId', evidenceIds),
  ]);
  for (const { id } of evidenceList) records.remove('deletedEvidence', id);
  for (const { id } of filings) records.remove('deletedFilings', id);
}

/** Leaves nothing of the evidence or its filings to restore. Returns the filings that were not deleted yet. */
export async function removeEvidence(
  records: Records,
  evidenceIds: string[],
): Promise<Filing[]> {
  const [filings] = await Promise.all([
    findByAnyValue(records, 'filings', 'evidenceId', evidenceIds),
    purgeDeletedEvidence(records, evidenceIds),
  ]);
  for (const id of evidenceIds) records.remove('evidence', id);
  await removeFilings(records, filings);
  return filings;
}

export async function deleteFilings(
  records: Records,
  filings: Filing[],
  options: RemovalOptions,
  context: CommandContext,
): Promise<void> {
  const deletedAt = resolveDeletedAt(options, context);
  if (!options.permanent)
    await retainFilings(records, filings, { deletedAt, withEvidence: false });
  await removeFilings(records, filings);
}

async function moveToDeletedEvidence(
  records: Records,
  evidence: Evidence,
  deletedAt: string,
): Promise<Filing[]> {
  const filings = await records.find('filings', 'evidenceId', evidence.id);
  // A sitting without a note is created again from its trials.
  const withEvidence = !evidence.sitting || evidence.text !== null;
  await retainFilings(records, filings, { deletedAt, withEvidence });
  if (withEvidence) records.put('deletedEvidence', { ...evidence, deletedAt });
  records.remove('evidence', evidence.id);
  return filings;
}

/** Deletes the evidence with its filings, and returns those filings. */
export async function deleteEvidence(
  records: Records,
  evidenceList: Evidence[],
  options: RemovalOptions,
  context: CommandContext,
): Promise<Filing[]> {
  if (options.permanent)
    return removeEvidence(
      records,
      evidenceList.map(({ id }) => id),
    );
  const deletedAt = resolveDeletedAt(options, context);
  const filingLists = await Promise.all(
    evidenceList.map(evidence =>
      moveToDeletedEvidence(records, evidence, deletedAt),
    ),
  );
  const filings = filingLists.flat();
  await removeFilings(records, filings);
  return filings;
}
