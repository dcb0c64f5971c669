import {
  formatStudentName,
  type StudentKey,
  type UnmatchedStudent,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Avatar, Badge, ListRow, Notice } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';

interface UnmatchedStudentsProps {
  formatName: 'canvas' | 'moodle';
  studentKey: StudentKey;
  unmatchedStudents: UnmatchedStudent[];
}

/** The students whom the other system cannot identify. Each row opens the student's editor. */
export function UnmatchedStudents({
  formatName,
  studentKey,
  unmatchedStudents,
}: UnmatchedStudentsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (unmatchedStudents.length === 0)
    return (
      <Notice
        tone="success"
        message={t(`gradebook.export.keys.${studentKey}.allMatched`)}
      />
    );

  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        title={t('gradebook.export.unmatched', {
          count: unmatchedStudents.length,
          system: t(`gradebook.export.formats.${formatName}.name`),
        })}
        message={t(`gradebook.export.formats.${formatName}.unmatched`)}
      />
      {unmatchedStudents.map(({ student, reason, isExported }) => (
        <ListRow
          key={student.id}
          title={formatStudentName(student)}
          subtitle={t(`gradebook.export.keys.${studentKey}.${reason}`)}
          leading={
            <Avatar name={formatStudentName(student)} seed={student.id} />
          }
          onPress={() =>
            navigation.navigate('StudentEditor', { studentId: student.id })
          }>
          {!isExported && (
            <Badge tone="warning" label={t('gradebook.export.omitted')} />
          )}
        </ListRow>
      ))}
    </Column>
  );
}
