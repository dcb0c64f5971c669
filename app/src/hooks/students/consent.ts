import { isVisualKind } from '@noticebook/domain';
import uniqBy from 'lodash/uniqBy';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { joinFilings, type FilingDetails } from '../evidence/filings';
import { useRecords } from '../workspace';

export interface FiledMedia extends FilingDetails {
  /** How many other students the evidence is filed to. */
  otherStudentCount: number;
}

/** The photos and videos that are filed to the student, each once, newest first. */
export function listFiledMedia(
  records: WorkspaceRecords,
  studentId: string,
): FiledMedia[] {
  const filings = uniqBy(
    records.find('filings', 'studentId', studentId),
    'evidenceId',
  );
  return joinFilings(records, filings)
    .filter(({ evidence }) => isVisualKind(evidence.kind))
    .map(details => ({
      ...details,
      otherStudentCount:
        uniqBy(
          records.find('filings', 'evidenceId', details.evidence.id),
          'studentId',
        ).length - 1,
    }));
}

export function useFiledMedia(studentId: string): FiledMedia[] {
  return useRecords(['filedMedia', studentId], records =>
    listFiledMedia(records, studentId),
  );
}
