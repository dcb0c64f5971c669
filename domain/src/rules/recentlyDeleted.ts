import { LIMITS } from '../limits';
import type { DeletedEvidence, DeletedFiling } from '../models/deletion';
import type { Student } from '../models/student';
import { createMentionMatcher } from './mentions';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface DeletedRecords {
  evidence: DeletedEvidence[];
  filings: DeletedFiling[];
}

/** The days until the purge, rounded up. Zero or less once it is due. */
export function countRemainingDays(deletedAt: string, now: string): number {
  return Math.ceil(
    LIMITS.recentlyDeletedDays -
      (Date.parse(now) - Date.parse(deletedAt)) / DAY_MS,
  );
}

/**
 * What erasing `student` takes from Recently deleted: their filings, evidence that was filed to them
 * or names them, and the captions that name them. Shared evidence goes too, as nobody chose to keep it.
 */
export function selectStudentDeletions(
  student: Student,
  deletedRecords: DeletedRecords,
): DeletedRecords & { mentioningFilings: DeletedFiling[] } {
  const mentionsStudent = createMentionMatcher([student]);
  const filings = deletedRecords.filings.filter(
    ({ studentId }) => studentId === student.id,
  );
  const evidenceIds = new Set(filings.map(filing => filing.evidenceId));
  return {
    filings,
    evidence: deletedRecords.evidence.filter(
      ({ id, text }) => evidenceIds.has(id) || mentionsStudent(text),
    ),
    mentioningFilings: deletedRecords.filings.filter(
      ({ studentId, caption }) =>
        studentId !== student.id && mentionsStudent(caption),
    ),
  };
}
