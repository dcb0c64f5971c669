import { formatStudentName } from '@noticebook/domain';
import without from 'lodash/without';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { Section, useItemsAboveFoldFirst } from '@/components/layouts';
import { Avatar, Button, Card, IconButton, ListRow } from '@/components/ui';
import { useStudentsWithClasses } from '@/hooks/students/students';
import { useTranslation } from '@/locales/useTranslation';
import { BLANK_STUDENT_DRAFT, type ClassForm } from '../classForm';
import { NewStudentRow } from './NewStudentRow';

const VISIBLE_ROW_COUNT = 6;

interface RosterFieldsProps {
  form: ClassForm;
  onImport(): Promise<void>;
}

export function RosterFields({
  form,
  onImport,
}: RosterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const {
    field: { value: studentIds, onChange: setStudentIds },
  } = useController({ control, name: 'studentIds' });
  const newStudents = useFieldArray({ control, name: 'newStudents' });
  const enrolledStudents = useItemsAboveFoldFirst(
    useStudentsWithClasses(studentIds),
    VISIBLE_ROW_COUNT,
  );
  const lastIndex = newStudents.fields.length - 1;
  const appendRow = (): void =>
    newStudents.append(BLANK_STUDENT_DRAFT, {
      focusName: `newStudents.${newStudents.fields.length}.firstName`,
    });

  return (
    <Section
      title={t('students.title')}
      gap="md"
      action={{
        label: t('rosters.saveAndImport'),
        icon: 'upload-file',
        onPress: onImport,
      }}>
      {enrolledStudents.length > 0 && (
        <Card gap="none" padding="md">
          {enrolledStudents.map(({ student }) => {
            const name = formatStudentName(student);
            return (
              <ListRow
                key={student.id}
                variant="plain"
                leading={<Avatar name={name} seed={student.id} size="small" />}
                title={name}
                subtitle={student.externalId ?? undefined}
                actions={
                  <IconButton
                    icon="close"
                    tone="neutral"
                    label={t('classes.removeStudent', { name })}
                    onPress={() =>
                      setStudentIds(without(studentIds, student.id))
                    }
                  />
                }
              />
            );
          })}
        </Card>
      )}
      {newStudents.fields.map((row, index) => (
        <NewStudentRow
          key={row.id}
          form={form}
          index={index}
          isLast={index === lastIndex}
          enrolledIds={studentIds}
          onRemove={() => newStudents.remove(index)}
          onFinish={
            index === lastIndex
              ? appendRow
              : () => form.setFocus(`newStudents.${index + 1}.firstName`)
          }
          onSelectExisting={student => {
            setStudentIds([...studentIds, student.id]);
            newStudents.remove(index);
          }}
        />
      ))}
      <Button
        variant="secondary"
        size="medium"
        icon="person-add-alt"
        label={t('students.add')}
        onPress={appendRow}
      />
    </Section>
  );
}
