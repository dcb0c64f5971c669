import {
  createMentioningTextFinder,
  findMentions,
  REDACTABLE_RESOURCES,
  type RedactableResource,
  type Student,
} from '@noticebook/domain';
import { useQuery } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { useWorkspace } from '../workspace';

const SCAN_BATCH_SIZE = 1000;

export interface MentionIds {
  evidenceIds: string[];
  filingIds: string[];
  otherRecords: { resource: RedactableResource; id: string }[];
}

export const NO_MENTIONS: MentionIds = {
  evidenceIds: [],
  filingIds: [],
  otherRecords: [],
};

/** Yields to the event loop before each batch, and stops once `signal` is aborted. */
async function filterInBatches<Item>(
  items: Item[],
  filterBatch: (batch: Item[]) => Item[],
  signal: AbortSignal,
): Promise<Item[]> {
  const matches: Item[] = [];
  for (const batch of chunk(items, SCAN_BATCH_SIZE)) {
    await new Promise(resolve => setTimeout(resolve));
    if (signal.aborted) break;
    matches.push(...filterBatch(batch));
  }
  return matches;
}

/** Reads every text in the workspace. */
async function scanMentions(
  records: WorkspaceRecords,
  student: Student,
  signal: AbortSignal,
): Promise<MentionIds> {
  const evidence = await filterInBatches(
    records.list('evidence').filter(({ text }) => text !== null),
    batch => findMentions(student, { evidence: batch, filings: [] }).evidence,
    signal,
  );
  const filings = await filterInBatches(
    records.list('filings').filter(({ caption }) => caption !== null),
    batch => findMentions(student, { evidence: [], filings: batch }).filings,
    signal,
  );
  const findTexts = createMentioningTextFinder(student);
  const otherRecords: MentionIds['otherRecords'] = [];
  for (const resource of REDACTABLE_RESOURCES) {
    const matches = await filterInBatches(
      records.list(resource),
      batch => batch.filter(record => findTexts(resource, record).length > 0),
      signal,
    );
    otherRecords.push(...matches.map(({ id }) => ({ resource, id })));
  }
  return {
    otherRecords,
    evidenceIds: evidence.map(({ id }) => id),
    filingIds: filings.map(({ id }) => id),
  };
}

/** The records that mentioned `student` when the scan ran, or undefined while it runs. */
export function useMentionScan(student: Student): MentionIds | undefined {
  const { store } = useWorkspace();
  const { data: mentionIds } = useQuery({
    queryKey: ['mentionScan', student.id, student.firstName, student.lastName],
    queryFn: ({ signal }) => scanMentions(store.records, student, signal),
    staleTime: Infinity,
  });
  return mentionIds;
}
