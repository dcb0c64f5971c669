import omit from 'lodash/omit.js';
import type { DeletedEvidence, DeletedFiling } from '../models/deletion';
import type { Filing, FilingPurpose } from '../models/filing';
import type { RecordReader, Records } from '../records/records';
import { Refusal } from '../refusal';
import { pickKnownRatings } from '../rules/ratings';
import { isTrial } from '../rules/trials';
import { findRestrictedStudentIds, resolveFiling } from './filingValidation';
import { writeFilings } from './filingWrites';
import { getExistingRecords, requireRecord } from './lookups';
import { ensureSitting } from './trials';

/** Drops the class, activity, goals and ratings that no longer apply. A filing that loses its target becomes an artifact. */
async function dropStaleReferences(
  records: RecordReader,
  filing: Filing,
): Promise<Filing> {
  const { classId, activityId, matrixId } = filing;
  const [student, schoolClass, storedActivity, matrix, goals] =
    await Promise.all([
      requireRecord(records, 'students', filing.studentId, 'studentId'),
      classId === null ? undefined : records.get('classes', classId),
      activityId === null ? undefined : records.get('activities', activityId),
      matrixId === null ? undefined : records.get('matrices', matrixId),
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
    matrixId: matrix?.id ?? null,
    ratings: matrix ? pickKnownRatings(matrix, filing.ratings) : {},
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

/** A filing that its student's consent now forbids stays in Recently deleted, as an item of its own. */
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
  const restrictedIds = await findRestrictedStudentIds(records, filings);
  const allowedFilings: DeletedFiling[] = [];
  for (const filing of filings) {
    if (restrictedIds.includes(filing.studentId))
      records.put('deletedFilings', { ...filing, withEvidence: false });
    else allowedFilings.push(filing);
  }
  await restoreFilings(records, allowedFilings);
}
