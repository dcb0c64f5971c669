import { foldSearchText, type Evidence, type Filing } from '@noticebook/domain';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { useEffect, useState } from 'react';
import type { TextMatches } from '@/services/store/textIndex';
import {
  compareNewestFirst,
  matchesEvidenceFilter,
  type EvidenceFilter,
  type WorkspaceRecords,
} from '@/services/store/workspaceRecords';
import { joinFilingsBySitting, type FilingDetails } from './filings';
import { useHasAllRecords, useRecords, useWorkspace } from '../workspace';

const FIRST_PAGE_SIZE = 48;
const INDEX_BATCH_SIZE = 500;
/** With more matches than this, walking the newest evidence fills a page sooner than sorting them. */
const MAX_SORTED_MATCH_COUNT = 1000;

export type FilingFilter = {
  classId?: string;
  studentId?: string;
  activityId?: string;
  goalId?: string;
};

export type ReviewFilter = FilingFilter &
  EvidenceFilter & {
    /** Folded search terms. Each must occur in the note or in the filing's caption. */
    terms?: string[];
  };

/** One student's sitting, or else one piece of evidence, represented by the first of its matching filings. */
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

function sortMatchingEvidence(
  records: WorkspaceRecords,
  ids: string[],
  filter: EvidenceFilter,
): Evidence[] {
  return ids
    .flatMap(id => records.get('evidence', id) ?? [])
    .filter(evidence => matchesEvidenceFilter(evidence, filter))
    .sort(compareNewestFirst);
}

/** Yields the filings of one piece of evidence at a time, newest capture first. */
function* iterateFilingGroups(
  records: WorkspaceRecords,
  filter: ReviewFilter,
  textMatches: TextMatches | undefined,
): Generator<Filing[]> {
  const hasText = (id: string): boolean => textMatches?.has(id) ?? true;
  const candidates = findCandidates(records, filter);
  if (candidates) {
    const filingsByEvidenceId = groupBy(
      candidates.filter(
        filing =>
          hasText(filing.evidenceId) &&
          matchesFilingFilter(records, filing, filter),
      ),
      filing => filing.evidenceId,
    );
    const evidenceIds = Object.keys(filingsByEvidenceId);
    for (const { id } of sortMatchingEvidence(records, evidenceIds, filter))
      yield filingsByEvidenceId[id] ?? [];
    return;
  }
  const evidenceItems =
    textMatches && textMatches.ids.length <= MAX_SORTED_MATCH_COUNT
      ? sortMatchingEvidence(records, textMatches.ids, filter)
      : records.iterateEvidenceNewestFirst(filter);
  for (const { id } of evidenceItems) {
    if (hasText(id)) yield records.find('filings', 'evidenceId', id);
  }
}

/** The text index pools the captions of all of an evidence's filings, so each filing is checked again. */
function containsTerms(
  { evidence, filing }: FilingDetails,
  terms: string[],
): boolean {
  if (terms.length === 0) return true;
  const text = foldSearchText([evidence.text, filing.caption].join(' '));
  return terms.every(term => text.includes(term));
}

/** `filings` must all belong to one piece of evidence. */
function buildReviewItems(filings: FilingDetails[]): ReviewItem[] {
  const [sittings, otherFilings] = partition(filings, ({ tally }) => tally);
  const items = sittings.map(details => ({
    details,
    filingCount: 1,
    studentCount: 1,
  }));
  const [details] = otherFilings;
  if (!details) return items;
  const studentCount = new Set(otherFilings.map(({ student }) => student.id))
    .size;
  return [
    ...items,
    { details, filingCount: otherFilings.length, studentCount },
  ];
}

export function listReviewItems(
  records: WorkspaceRecords,
  filter: ReviewFilter,
  limit: number,
): ReviewItem[] {
  const { terms = [] } = filter;
  const textMatches =
    terms.length > 0 ? records.textIndex.search(terms) : undefined;
  const items: ReviewItem[] = [];
  for (const filings of iterateFilingGroups(records, filter, textMatches)) {
    const matchingFilings = joinFilingsBySitting(records, filings).filter(
      details => containsTerms(details, terms),
    );
    items.push(...buildReviewItems(matchingFilings));
    if (items.length >= limit) break;
  }
  return items;
}

/** Builds the text index in batches between frames. Returns true once a search would not block. */
export function useIsSearchReady(): boolean {
  const { textIndex } = useWorkspace().store.records;
  const isLoaded = useHasAllRecords();
  const [isReady, setIsReady] = useState(
    () => isLoaded && textIndex.staleCount <= INDEX_BATCH_SIZE,
  );
  useEffect(() => {
    if (isReady || !isLoaded) return;
    const interval = setInterval(() => {
      textIndex.refresh(INDEX_BATCH_SIZE);
      if (textIndex.staleCount === 0) setIsReady(true);
    }, 0);
    return () => clearInterval(interval);
  }, [textIndex, isLoaded, isReady]);
  return isReady;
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
    if (items.length >= limit) setLimit(2 * limit);
  }
  return { items, loadMore };
}
