import {
  compareStudents,
  LIMITS,
  type DeletedFiling,
  type Evidence,
  type Student,
} from '@noticebook/domain';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isMatch from 'lodash/isMatch';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useCommand, useRecords, useWorkspace } from '../workspace';

/** What one delete took: evidence with its filings, or only filings of one evidence record. */
export interface DeletedItem {
  type: 'evidence' | 'filings';
  /** The id of the evidence, or of the first filing. */
  id: string;
  deletedAt: string;
  /** Undefined for the trials of a sitting that ended with them. */
  evidence: Evidence | undefined;
  filings: DeletedFiling[];
  students: Student[];
  /** The titles of the filings' activities and goals that still exist. */
  targetTitles: string[];
}

function joinItem(
  records: WorkspaceRecords,
  item: Omit<DeletedItem, 'students' | 'targetTitles'>,
): DeletedItem {
  const students = item.filings.flatMap(
    filing => records.get('students', filing.studentId) ?? [],
  );
  const targets = item.filings.flatMap(({ activityId, goalIds }) => [
    activityId ? records.get('activities', activityId) : undefined,
    ...goalIds.map(id => records.get('goals', id)),
  ]);
  return {
    ...item,
    students: uniq(students).sort(compareStudents),
    targetTitles: uniq(targets.flatMap(target => target?.title ?? [])),
  };
}

function listDeletedItems(records: WorkspaceRecords): DeletedItem[] {
  const evidenceItems = records.list('deletedEvidence').map(evidence => {
    const { id, deletedAt } = evidence;
    const filings = records
      .find('deletedFilings', 'evidenceId', id)
      .filter(filing => filing.withEvidence);
    return joinItem(records, {
      type: 'evidence',
      id,
      deletedAt,
      evidence,
      filings,
    });
  });
  const filingGroups = groupBy(
    records.find('deletedFilings', 'withEvidence', false),
    ({ evidenceId, studentId, deletedAt }) =>
      `${evidenceId}/${studentId}/${deletedAt}`,
  );
  const filingItems = Object.values(filingGroups).flatMap(filings => {
    if (!filings[0]) return [];
    const { id, evidenceId, deletedAt } = filings[0];
    const evidence =
      records.get('evidence', evidenceId) ??
      records.get('deletedEvidence', evidenceId);
    return joinItem(records, {
      type: 'filings',
      id,
      deletedAt,
      evidence,
      filings,
    });
  });
  return orderBy(
    [...evidenceItems, ...filingItems],
    ['deletedAt', 'id'],
    'desc',
  );
}

/** Most recently deleted first. */
export function useDeletedItems(): DeletedItem[] {
  return useRecords(['deletedItems'], listDeletedItems);
}

function listFilingIdBatches(items: DeletedItem[]): string[][] {
  return chunk(
    items.flatMap(item => item.filings.map(filing => filing.id)),
    LIMITS.referenceCount,
  );
}

/** The returned function resolves to false if a filing lost a part that no longer applies. */
export function useRestoreItem(): (item: DeletedItem) => Promise<boolean> {
  const { store } = useWorkspace();
  const restoreEvidence = useCommand('restoreEvidence');
  const restoreFilings = useCommand('restoreFilings');
  return async item => {
    if (item.type === 'evidence') {
      await restoreEvidence({ id: item.id });
    } else {
      for (const filingIds of listFilingIdBatches([item]))
        await restoreFilings({ filingIds });
    }
    return item.filings.every(filing =>
      isMatch(
        store.records.get('filings', filing.id) ?? {},
        pick(filing, 'purpose', 'activityId', 'goalIds'),
      ),
    );
  };
}

export function usePurgeItems(): (items: DeletedItem[]) => Promise<void> {
  const purgeEvidence = useCommand('purgeEvidence');
  const purgeFilings = useCommand('purgeFilings');
  return async items => {
    const [evidenceItems, filingItems] = partition(
      items,
      item => item.type === 'evidence',
    );
    // Filings go first, because purging evidence also purges all of its filings.
    for (const filingIds of listFilingIdBatches(filingItems))
      await purgeFilings({ filingIds });
    for (const batch of chunk(evidenceItems, LIMITS.referenceCount))
      await purgeEvidence({ evidenceIds: batch.map(item => item.id) });
  };
}
