import {
  isStudentExported,
  selectColumns,
  suggestStudentKey,
  type SchoolClass,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, ChipGroup } from '@/components/ui';
import { exportFile } from '@/hooks/exports/exports';
import { useGradebook } from '@/hooks/assessment/gradebook';
import { useHasAllRecords, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { ActivitiesField } from './components/ActivitiesField';
import { UnmatchedStudents } from './components/UnmatchedStudents';
import { exportFormats, FORMAT_NAMES, type FormatName } from './exportFormats';

function ExportForm({
  schoolClass,
}: {
  schoolClass: SchoolClass;
}): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const gradebook = useGradebook(schoolClass.id);
  const students = gradebook.rows.map(({ student }) => student);
  const activities = gradebook.columns.map(({ activity }) => activity);
  const [formatName, setFormatName] = useState<FormatName>('spreadsheet');
  const [moodleKey, setMoodleKey] = useState(() => suggestStudentKey(students));
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  const format = exportFormats[formatName];
  const studentKey = formatName === 'moodle' ? moodleKey : 'externalId';
  const unmatchedStudents = format.findUnmatched(students, studentKey);
  const exportedCount = students.filter(student =>
    isStudentExported(student, unmatchedStudents),
  ).length;
  const earliestFirstIds = activities
    .map(({ id }) => id)
    .filter(id => !excludedIds.includes(id))
    .reverse();

  function exportGradebook(): Promise<void> {
    const text = format.formatFile(selectColumns(gradebook, earliestFirstIds), {
      schoolClass,
      studentKey,
      t,
    });
    return exportFile({
      title: t(`gradebook.export.formats.${formatName}.fileTitle`, {
        name: schoolClass.name,
      }),
      extension: 'csv',
      content: { text },
    });
  }

  return (
    <WorkspaceScreen
      width="form"
      title={t('gradebook.export.title')}
      subtitle={schoolClass.name}
      footer={
        <Button
          icon="ios-share"
          label={t('gradebook.export.submit', { count: exportedCount })}
          disabled={exportedCount === 0 || earliestFirstIds.length === 0}
          onPress={() => runAction(exportGradebook)}
        />
      }>
      <ChipGroup
        label={t('gradebook.export.format')}
        hint={t(`gradebook.export.formats.${formatName}.hint`)}
        options={FORMAT_NAMES.map(value => ({
          value,
          label: t(`gradebook.export.formats.${value}.name`),
        }))}
        value={formatName}
        onChange={setFormatName}
      />
      <ActivitiesField
        activities={activities}
        excludedIds={excludedIds}
        onChange={setExcludedIds}
      />
      {formatName === 'moodle' && (
        <ChipGroup
          label={t('gradebook.export.matchBy')}
          options={[
            { value: 'externalId', label: t('students.externalId') },
            { value: 'email', label: t('students.email') },
          ]}
          value={moodleKey}
          onChange={setMoodleKey}
        />
      )}
      {formatName !== 'spreadsheet' && (
        <UnmatchedStudents
          formatName={formatName}
          studentKey={studentKey}
          unmatchedStudents={unmatchedStudents}
        />
      )}
    </WorkspaceScreen>
  );
}

export function GradebookExportScreen({
  route,
}: StaticScreenProps<{ classId: string }>): ReactElement {
  const { t } = useTranslation();
  const schoolClass = useRecord('classes', route.params.classId);
  // Before the grades have loaded, the file would hold blanks in place of marks.
  const isLoaded = useHasAllRecords();
  if (!schoolClass || !isLoaded)
    return <MissingRecordScreen title={t('gradebook.export.title')} />;
  return <ExportForm key={schoolClass.id} schoolClass={schoolClass} />;
}
