import {
  compareStudents,
  createMentioningTextFinder,
  findMentions,
  formatStudentName,
  hasTeacherInput,
  selectStudentDeletions,
  type Evidence,
  type Filing,
  type RedactableRecord,
  type RedactableResource,
  type Student,
} from '@noticebook/domain';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import {
  compareNewestFirst,
  type WorkspaceRecords,
} from '@/services/store/workspaceRecords';
import { joinFilings } from '../evidence/filings';
import { NO_MENTIONS, useMentionScan, type MentionIds } from './mentionScan';
import { useRecords } from '../workspace';

export interface RetainedEvidence {
  type: 'groupEvidence' | 'formerEvidence' | 'note' | 'caption';
  /** The filing's id for a caption, and otherwise the evidence's. */
  id: string;
  text: string | null;
  evidence: Evidence;
  /** The filings of other students that hold the item. */
  otherFilings: Filing[];
  otherStudents: Student[];
}

export interface RetainedText {
  type: 'text';
  id: string;
  resource: RedactableResource;
  record: RedactableRecord;
  /** The record's texts that mention the student, one per line. */
  text: string;
  /** The student, activity or class that the record belongs to. */
  ownerNames: string[];
}

/** What outlives the student unless the teacher selects it. */
export type RetainedItem = RetainedEvidence | RetainedText;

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

/** A sitting without a note holds nothing about a student whose trials are deleted. */
function hasContent({ evidence }: RetainedEvidence): boolean {
  return !evidence.sitting || evidence.text !== null;
}

function listOwnerNames(
  records: WorkspaceRecords,
  record: RedactableRecord,
): string[] {
  const student =
    'studentId' in record && records.get('students', record.studentId);
  return compact([
    student && formatStudentName(student),
    'firstName' in record && formatStudentName(record),
    'activityId' in record &&
      records.get('activities', record.activityId)?.title,
    'classId' in record && records.get('classes', record.classId)?.name,
  ]);
}

function buildTextItems(
  records: WorkspaceRecords,
  student: Student,
  references: MentionIds['otherRecords'],
): RetainedText[] {
  const findTexts = createMentioningTextFinder(student);
  return references.flatMap(({ resource, id }) => {
    const record = records.get(resource, id);
    if (!record) return [];
    const text = findTexts(resource, record)
      .map(mention => mention.text)
      .join('\n');
    const ownerNames = listOwnerNames(records, record);
    return text ? { type: 'text', id, resource, record, text, ownerNames } : [];
  });
}

function buildPreview(
  records: WorkspaceRecords,
  student: Student,
  { evidenceIds, filingIds, otherRecords }: MentionIds,
): DeletionPreview {
  function buildEvidenceItem(
    type: RetainedEvidence['type'],
    evidence: Evidence,
  ): RetainedEvidence {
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
    (details): RetainedEvidence => ({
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
      ...buildTextItems(records, student, otherRecords),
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
  const mentionIds = useMentionScan(student);
  const preview = useRecords(
    ['deletionPreview', student, mentionIds],
    records => buildPreview(records, student, mentionIds ?? NO_MENTIONS),
  );
  return { ...preview, isScanning: mentionIds === undefined };
}
