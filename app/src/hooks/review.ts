import type { Filing } from '@noticebook/domain';
import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import {
  compareNewestFirst,
  matchesEvidenceFilter,
  type EvidenceFilter,
  type WorkspaceRecords,
} from '@/services/store/workspaceRecords';
import { joinFilings, type FilingDetails } from './filings';
import { useRecords } from './workspace';

const FIRST_PAGE_SIZE = 48;

export type FilingFilter = {
  classId?: string;
  studentId?: string;
  activityId?: string;
  goalId?: string;
};

export type ReviewFilter = FilingFilter & EvidenceFilter;

/** One piece of evidence, represented by the first of its matching filings. */
export interface ReviewItem {
  details: FilingDetails;
  /** The number of matching filings, and of distinct students among them. */
  filingCount: number;
  studentCount: number;
}

/** A filing without a class, such as one captured from the Dashboard, matches its student's classes. */
function matchesClass(
  records: WorkspaceRecords,
  filing: Filing,
  classId: string,
): boolean {
  if (filing.classId !== null) return filing.classId === classId;
  return (
    records.get('students', filing.studentId)?.classIds.includes(classId) ??
    false
  );
}

function matchesFilingFilter(
  records: WorkspaceRecords,
  filing: Filing,
  { classId, studentId, activityId, goalId }: FilingFilter,
): boolean {
  return (
    (!studentId || filing.studentId === studentId) &&
    (!activityId || filing.activityId === activityId) &&
    (!goalId || filing.goalIds.includes(goalId)) &&
    (!classId || matchesClass(records, filing, classId))
  );
}

/** A superset of the matching filings, from the most selective index. Undefined if no index applies. */
function findCandidates(
  records: WorkspaceRecords,
  { classId, studentId, activityId, goalId }: FilingFilter,
): Filing[] | undefined {
  if (goalId) return records.find('filings', 'goalIds', goalId);
  if (activityId) return records.find('filings', 'activityId', activityId);
  if (studentId) return records.find('filings', 'studentId', studentId);
  if (!classId) return undefined;
  const filingsWithoutClass = records
    .find('students', 'classIds', classId)
    .flatMap(student => records.find('filings', 'studentId', student.id))
    .filter(filing => filing.classId === null);
  return records
    .find('filings', 'classId', classId)
    .concat(filingsWithoutClass);
}

/** Yields the matching filings of one piece of evidence at a time, newest capture first. */
function* iterateFilingGroups(
  records: WorkspaceRecords,
  filter: ReviewFilter,
): Generator<Filing[]> {
  const candidates = findCandidates(records, filter);
  if (!candidates) {
    for (const evidence of records.iterateEvidenceNewestFirst(filter))
      yield records.find('filings', 'evidenceId', evidence.id);
    return;
  }
  const filingsByEvidenceId = groupBy(
    candidates.filter(filing => matchesFilingFilter(records, filing, filter)),
    filing => filing.evidenceId,
  );
  yield* Object.keys(filingsByEvidenceId)
    .flatMap(id => records.get('evidence', id) ?? [])
    .filter(evidence => matchesEvidenceFilter(evidence, filter))
    .sort(compareNewestFirst)
    .map(evidence => filingsByEvidenceId[evidence.id] ?? []);
}

export function listReviewItems(
  records: WorkspaceRecords,
  filter: ReviewFilter,
  limit: number,
): ReviewItem[] {
  const items: ReviewItem[] = [];
  for (const filings of iterateFilingGroups(records, filter)) {
    const [details] = joinFilings(records, filings);
    if (!details) continue;
    const studentCount = new Set(filings.map(filing => filing.studentId)).size;
    items.push({ details, filingCount: filings.length, studentCount });
    if (items.length === limit) break;
  }
  return items;
}

/** The filed evidence that matches `filter`, newest capture first. */
export function useReviewItems(filter: ReviewFilter): {
  items: ReviewItem[];
  loadMore(): void;
} {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const items = useRecords(['review', filter, limit], records =>
    listReviewItems(records, filter, limit),
  );

  // Each page rereads the earlier ones, so doubling keeps the total work linear.
  function loadMore(): void {
    if (items.length === limit) setLimit(2 * limit);
  }
  return { items, loadMore };
}
