import omit from 'lodash/omit.js';
import type { DeletedEvidence, DeletedFiling } from '../../models/deletion';
import type { Filing, FilingPurpose } from '../../models/filing';
import type { RecordReader, Records } from '../../records/records';
import { Refusal } from '../../refusal';
import { isTrial } from '../../rules/trials';
import { assertMediaAllowed, resolveFiling } from './filingValidation';
import { writeFilings } from './filingWrites';
import { getExistingRecords, requireRecord } from './lookups';
import { ensureSitting } from '../trials';

/** Drops the class, activity and goals that no longer apply. A filing that loses its target becomes an artifact. */
async function dropStaleReferences(
  records: RecordReader,
  filing: Filing,
): Promise<Filing> {
  const { classId, activityId } = filing;
  const [student, schoolClass, storedActivity, goals] = await Promise.all([
    requireRecord(records, 'students', filing.studentId, 'studentId'),
    classId === null ? undefined : records.get('classes', classId),
    activityId === null ? undefined : records.get('activities', activityId),
    getExistingRecords(records, 'goals', filing.goalIds),
  ]);
  const isEnrolled =
    storedActivity && student.classIds.includes(storedActivity.classId);
  const activity = isEnrolled ? storedActivity : undefined;
  const hasTarget: Record<FilingPurpose, boolean> = {
    artifact: true,
    submission: activity?.type === 'assignment',
    goalTrial: goals.length > 0,
  };
  return {
    ...filing,
    purpose: hasTarget[filing.purpose] ? filing.purpose : 'artifact',
    classId: schoolClass?.id ?? null,
    activityId: activity?.id ?? null,
    goalIds: goals.map(goal => goal.id),
  };
}

async function rebuildFiling(
  records: RecordReader,
  deletedFiling: DeletedFiling,
): Promise<Filing> {
  const [filing, evidence] = await Promise.all([
    dropStaleReferences(
      records,
      omit(deletedFiling, 'deletedAt', 'withEvidence', 'sittingCapturedAt'),
    ),
    requireRecord(records, 'evidence', deletedFiling.evidenceId, 'evidenceId'),
  ]);
  const isEmpty =
    evidence.sitting && evidence.text === null && filing.caption === null;
  if (isEmpty && isTrial(deletedFiling) && !isTrial(filing)) {
    throw new Refusal(
      'notFound',
      `goalIds: every goal of trial ${filing.id} is deleted`,
      {
        field: 'goalIds',
        ids: deletedFiling.goalIds,
      },
    );
  }
  return resolveFiling(records, filing);
}

/** Their evidence must not be in Recently deleted. */
export async function restoreFilings(
  records: Records,
  deletedFilings: DeletedFiling[],
): Promise<void> {
  for (const { id, evidenceId, sittingCapturedAt } of deletedFilings) {
    records.remove('deletedFilings', id);
    if (sittingCapturedAt !== null)
      await ensureSitting(records, evidenceId, sittingCapturedAt);
  }
  const filings = await Promise.all(
    deletedFilings.map(filing => rebuildFiling(records, filing)),
  );
  await writeFilings(
    records,
    filings.map(next => ({ next })),
  );
}

/** All or none: without a restricted student's filing, a group photo would be disclosed to the other students' families. */
export async function restoreEvidence(
  records: Records,
  deletedEvidence: DeletedEvidence,
): Promise<void> {
  const { id } = deletedEvidence;
  const [sitting, deletedFilings] = await Promise.all([
    // A trial from another device may have created the sitting again.
    records.get('evidence', id),
    records.find('deletedFilings', 'evidenceId', id),
  ]);
  records.remove('deletedEvidence', id);
  records.put('evidence', {
    ...omit(deletedEvidence, 'deletedAt'),
    text: sitting?.text ?? deletedEvidence.text,
    filed: sitting?.filed ?? false,
    sitting: sitting?.sitting ?? false,
  });

  const filings = deletedFilings.filter(filing => filing.withEvidence);
  await assertMediaAllowed(records, filings);
  await restoreFilings(records, filings);
}
