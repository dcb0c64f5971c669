import type { Evidence, RecordReader } from '@noticebook/domain';

/** The evidence, deleted or not, whose files must be kept. Concurrent reads share a statement, so a restore cannot hide it from both. */
export async function findMediaRecord(
  records: RecordReader,
  evidenceId: string,
): Promise<Evidence | undefined> {
  const [evidence, deletedEvidence] = await Promise.all([
    records.get('evidence', evidenceId),
    records.get('deletedEvidence', evidenceId),
  ]);
  return evidence ?? deletedEvidence;
}
