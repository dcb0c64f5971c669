import uniq from 'lodash/uniq.js';
import type { RecordReader } from '../../records/records';
import { getGradeId } from '../../rules/grades';
import { findByAnyValue, getExistingRecords } from './lookups';

interface FilingReferences {
  id?: string | null;
  evidenceId: string;
  studentId: string;
  classId?: string | null;
  activityId?: string | null;
  goalIds?: string[] | null;
  purpose?: string | null;
}

/** Makes at once the reads that creating `items` makes in turn. The server batches and caches them, so they take one round trip. */
export async function prefetchFilingReferences(
  records: RecordReader,
  items: FilingReferences[],
): Promise<void> {
  const listIds = (field: keyof FilingReferences): string[] =>
    uniq(items.flatMap(item => item[field] ?? []));
  const submissions = items.flatMap(({ purpose, activityId, studentId }) =>
    purpose === 'submission' && activityId ? { activityId, studentId } : [],
  );
  await Promise.all([
    getExistingRecords(records, 'filings', listIds('id')),
    getExistingRecords(records, 'deletedFilings', listIds('id')),
    getExistingRecords(records, 'evidence', listIds('evidenceId')),
    getExistingRecords(records, 'students', listIds('studentId')),
    getExistingRecords(records, 'classes', listIds('classId')),
    getExistingRecords(records, 'activities', listIds('activityId')),
    getExistingRecords(records, 'goals', listIds('goalIds')),
    getExistingRecords(
      records,
      'grades',
      submissions.map(({ activityId, studentId }) =>
        getGradeId(activityId, studentId),
      ),
    ),
    findByAnyValue(records, 'filings', 'evidenceId', listIds('evidenceId')),
  ]);
}
