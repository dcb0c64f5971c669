import {
  buildStudentReport,
  discloseStudentRecords,
  type DisclosureOptions,
  type Evidence,
  type Period,
  type SensitiveContent,
  type Student,
  type StudentReport,
} from '@noticebook/domain';
import { useQueries } from '@tanstack/react-query';
import { locatePicture } from '@/services/reports/pictures';
import { useIsOnline } from '../sync';
import { useRecords, useWorkspace } from '../workspace';

/** Bounds a report's HTML string, which holds every picture in base64. */
export const MAX_PICTURE_COUNT = 40;

export function useStudentReport(
  student: Student,
  options: DisclosureOptions & Period,
): { report: StudentReport; sensitiveContent: SensitiveContent } {
  return useRecords(['studentReport', student, options], source => {
    const { records, sensitiveContent } = discloseStudentRecords(
      source,
      student,
      options,
    );
    return { report: buildStudentReport(records), sensitiveContent };
  });
}

/** Fetches the pictures ahead of printing, and returns the ids of the evidence whose picture cannot be had. */
export function useUnavailablePictureIds(evidenceItems: Evidence[]): string[] {
  const { media } = useWorkspace();
  const isOnline = useIsOnline();
  const queries = useQueries({
    queries: evidenceItems.map(evidence => ({
      queryKey: ['reportPicture', evidence.id, evidence.remotePath, isOnline],
      queryFn: () => locatePicture(media, evidence),
      staleTime: Infinity,
    })),
  });
  return evidenceItems.flatMap(({ id }, index) => {
    const location = queries[index]?.data;
    return location && location.state !== 'ready' ? id : [];
  });
}
