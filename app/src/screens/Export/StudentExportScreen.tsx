import {
  DEFAULT_DISCLOSURE_OPTIONS,
  formatStudentName,
  type Student,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStudentReport } from '@/hooks/exports/reports';
import { useHasAllRecords, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { DisclosureFields } from '@/screens/shared/students/DisclosureFields';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { ExportLayout } from './components/ExportLayout';

function StudentExportForm({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState(DEFAULT_DISCLOSURE_OPTIONS);
  const { sensitiveContent } = useStudentReport(student, options);
  const name = formatStudentName(student);
  return (
    <ExportLayout
      title={t('reports.export.title')}
      subtitle={name}
      request={{ title: name, studentId: student.id, options }}>
      <DisclosureFields
        sensitiveContent={sensitiveContent}
        options={options}
        onChange={setOptions}
      />
    </ExportLayout>
  );
}

export function StudentExportScreen({
  route,
}: StaticScreenProps<{ studentId: string }>): ReactElement {
  const { t } = useTranslation();
  const student = useRecord('students', route.params.studentId);
  const isLoaded = useHasAllRecords();
  if (!student || !isLoaded)
    return <MissingRecordScreen title={t('reports.export.title')} />;
  return <StudentExportForm key={student.id} student={student} />;
}
