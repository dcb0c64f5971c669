import {
  findUnmatchedCanvasStudents,
  findUnmatchedStudents,
  formatCanvasCsv,
  formatMoodleCsv,
  formatSpreadsheetCsv,
  type Gradebook,
  type SchoolClass,
  type Student,
  type StudentKey,
  type UnmatchedStudent,
} from '@noticebook/domain';
import type { TFunction } from 'i18next';
import { getDecimalSeparator } from '@/hooks/exports/exports';

export const FORMAT_NAMES = ['spreadsheet', 'canvas', 'moodle'] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];

interface ExportOptions {
  schoolClass: SchoolClass;
  studentKey: StudentKey;
  t: TFunction;
}

interface ExportFormat {
  findUnmatched(
    students: Student[],
    studentKey: StudentKey,
  ): UnmatchedStudent[];
  formatFile(gradebook: Gradebook, options: ExportOptions): string;
}

export const exportFormats: Record<FormatName, ExportFormat> = {
  spreadsheet: {
    findUnmatched: () => [],
    formatFile: (gradebook, { t }) =>
      formatSpreadsheetCsv(
        gradebook,
        {
          firstName: t('students.firstName'),
          lastName: t('students.lastName'),
          externalId: t('students.externalId'),
          email: t('students.email'),
          average: t('gradebook.export.headings.average'),
          excused: t('grading.statuses.excused'),
          formatScoreHeading: (title, maximum) =>
            t('gradebook.export.headings.score', { title, maximum }),
          formatFeedbackHeading: title =>
            t('gradebook.export.headings.feedback', { title }),
        },
        getDecimalSeparator(),
      ),
  },
  canvas: {
    findUnmatched: findUnmatchedCanvasStudents,
    formatFile: (gradebook, { schoolClass }) =>
      formatCanvasCsv(gradebook, schoolClass.name),
  },
  moodle: {
    findUnmatched: findUnmatchedStudents,
    formatFile: (gradebook, { studentKey }) =>
      formatMoodleCsv(gradebook, studentKey),
  },
};
