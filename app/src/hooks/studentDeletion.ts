import {
  compareStudents,
  findMentions,
  hasTeacherInput,
  selectStudentDeletions,
  type Evidence,
  type Filing,
  type Student,
} from '@noticebook/domain';
import { useQuery } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import {
  compareNewestFirst,
  type WorkspaceRecords,
} from '@/services/store/workspaceRecords';
import { joinFilings } from './filings';
import { useRecords, useWorkspace } from './workspace';

const SCAN_BATCH_SIZE = 1000;

/** Evidence or a caption that outlives the student unless the teacher selects it. */
export interface RetainedItem {
  type: 'groupEvidence' | 'formerEvidence' | 'note' | 'caption';
  /** The filing's id for a caption, and otherwise the evidence's. */
  id: string;
  text: string | null;
  evidence: Evidence;
  /** The filings of other students that hold the item. */
  otherFilings: Filing[];
  otherStudents: Student[];
}

export interface DeletionPreview {
  /** What is always deleted. `evidence` counts what is filed to nobody else. */
  counts: Record<
    'goals' | 'grades' | 'filings' | 'evidence' | 'deletedItems',
    number
  >;
  /** The filings and grades in `counts`. */
  countedIds: string[];
  retainedItems: RetainedItem[];
}

interface MentionIds {
  evidenceIds: string[];
  filingIds: string[];
}

const NO_MENTIONS: MentionIds = { evidenceIds: [], filingIds: [] };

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

/** Reads every note and caption in the workspace. */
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
  return {
    evidenceIds: evidence.map(({ id }) => id),
    filingIds: filings.map(({ id }) => id),
  };
}

/** A sitting without a note holds nothing about a student whose trials are deleted. */
function hasContent({ evidence }: RetainedItem): boolean {
  return !evidence.sitting || evidence.text !== null;
}

function buildPreview(
  records: WorkspaceRecords,
  student: Student,
  { evidenceIds, filingIds }: MentionIds,
): DeletionPreview {
  function buildEvidenceItem(
    type: RetainedItem['type'],
    evidence: Evidence,
  ): RetainedItem {
    const { id, text } = evidence;
    const otherFilings = records
      .find('filings', 'evidenceId', id)
      .filter(filing => filing.studentId !== student.id);
    const otherStudents = uniq(
      otherFilings.flatMap(
        filing => records.get('students', filing.studentId) ?? [],
      ),
    ).sort(compareStudents);
    return { type, id, text, evidence, otherFilings, otherStudents };
  }

  const filings = records.find('filings', 'studentId', student.id);
  const grades = records
    .find('grades', 'studentId', student.id)
    .filter(hasTeacherInput);
  const filedEvidence = uniq(
    joinFilings(records, filings).map(({ evidence }) => evidence),
  );
  const [groupItems, unsharedItems] = partition(
    filedEvidence.map(evidence => buildEvidenceItem('groupEvidence', evidence)),
    item => item.otherFilings.length > 0,
  );

  const deletions = selectStudentDeletions(student, {
    evidence: records.list('deletedEvidence'),
    filings: records.list('deletedFilings'),
  });
  const formerEvidence = difference(
    uniq(
      joinFilings(records, deletions.filings).map(({ evidence }) => evidence),
    ),
    filedEvidence,
  );
  const formerItems = formerEvidence.map(evidence =>
    buildEvidenceItem('formerEvidence', evidence),
  );

  const mentions = findMentions(student, {
    evidence: evidenceIds.flatMap(id => records.get('evidence', id) ?? []),
    filings: filingIds
      .flatMap(id => records.get('filings', id) ?? [])
      .concat(filings),
  });
  const noteItems = difference(mentions.evidence, formerEvidence)
    .sort(compareNewestFirst)
    .map(evidence => buildEvidenceItem('note', evidence));
  const captionItems = joinFilings(records, mentions.filings).map(
    (details): RetainedItem => ({
      type: 'caption',
      id: details.filing.id,
      text: details.filing.caption,
      evidence: details.evidence,
      otherFilings: [details.filing],
      otherStudents: [details.student],
    }),
  );

  return {
    counts: {
      goals: records.count('goals', 'studentId', student.id),
      grades: grades.length,
      filings: filings.length,
      evidence: unsharedItems.length,
      deletedItems:
        deletions.evidence.length +
        deletions.filings.filter(filing => !filing.withEvidence).length,
    },
    countedIds: [...filings, ...grades].map(({ id }) => id),
    retainedItems: [
      ...groupItems.filter(hasContent),
      ...formerItems.filter(hasContent),
      ...noteItems,
      ...captionItems,
    ],
  };
}

/**
 * What deleting `student` would remove and retain. Requires complete records. The workspace
 * is scanned for mentions once; later changes recheck only the records that the scan found.
 */
export function useDeletionPreview(
  student: Student,
): DeletionPreview & { isScanning: boolean } {
  const { store } = useWorkspace();
  const { data: mentionIds } = useQuery({
    queryKey: ['mentionScan', student.id, student.firstName, student.lastName],
    queryFn: ({ signal }) => scanMentions(store.records, student, signal),
    staleTime: Infinity,
  });
  const preview = useRecords(
    ['deletionPreview', student, mentionIds],
    records => buildPreview(records, student, mentionIds ?? NO_MENTIONS),
  );
  return { ...preview, isScanning: mentionIds === undefined };
}
