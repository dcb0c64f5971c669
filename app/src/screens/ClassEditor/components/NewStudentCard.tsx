import type { Student } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms';
import { Column, Row } from '@/components/layouts';
import { Card, IconButton } from '@/components/ui';
import { ExistingStudentMatches } from '@/screens/shared/students/ExistingStudentMatches';
import {
  externalIdInputProps,
  nameInputProps,
} from '@/screens/shared/students/studentInputProps';
import type { ClassForm } from '../classForm';

interface NewStudentCardProps {
  form: ClassForm;
  index: number;
  enrolledIds: string[];
  onRemove(): void;
  /** The return key was pressed in the last field. */
  onFinish(): void;
  onSelectExisting(student: Student): void;
}

export function NewStudentCard({
  form,
  index,
  enrolledIds,
  onRemove,
  onFinish,
  onSelectExisting,
}: NewStudentCardProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const path = `newStudents.${index}` as const;
  const draft = useWatch({ control, name: path });
  return (
    <Card padding="md">
      <Row align="flex-start">
        <Column grow>
          <FormTextField
            {...nameInputProps}
            control={control}
            name={`${path}.firstName`}
            label={t('students.firstName')}
            onSubmitEditing={() => form.setFocus(`${path}.lastName`)}
          />
        </Column>
        <Column grow>
          <FormTextField
            {...nameInputProps}
            control={control}
            name={`${path}.lastName`}
            label={t('students.lastName')}
            onSubmitEditing={() => form.setFocus(`${path}.externalId`)}
          />
        </Column>
      </Row>
      <Row align="flex-end">
        <Column grow>
          <FormTextField
            {...externalIdInputProps}
            control={control}
            name={`${path}.externalId`}
            label={t('students.externalId')}
            optional
            onSubmitEditing={onFinish}
          />
        </Column>
        <IconButton
          icon="delete-outline"
          tone="neutral"
          size="large"
          label={t('classes.removeRow', { number: index + 1 })}
          onPress={onRemove}
        />
      </Row>
      <ExistingStudentMatches
        draft={{ ...draft }}
        excludedIds={enrolledIds}
        onSelect={onSelectExisting}
      />
    </Card>
  );
}
