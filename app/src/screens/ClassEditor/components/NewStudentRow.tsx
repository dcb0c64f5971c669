import type { Student } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Column, Row } from '@/components/layouts';
import { IconButton } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { ExistingStudentMatches } from '@/screens/shared/students/ExistingStudentMatches';
import {
  externalIdInputProps,
  nameInputProps,
} from '@/screens/shared/students/studentInputProps';
import type { ClassForm } from '../classForm';

interface NewStudentRowProps {
  form: ClassForm;
  index: number;
  isLast: boolean;
  enrolledIds: string[];
  onRemove(): void;
  /** The return key was pressed in the last field. */
  onFinish(): void;
  onSelectExisting(student: Student): void;
}

/** The first row labels the name columns. Only the last row offers an unused ID field. */
export function NewStudentRow({
  form,
  index,
  isLast,
  enrolledIds,
  onRemove,
  onFinish,
  onSelectExisting,
}: NewStudentRowProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const path = `newStudents.${index}` as const;
  const draft = useWatch({ control, name: path });
  const [wasIdFocused, setWasIdFocused] = useState(false);
  const showsId = isLast || wasIdFocused || Boolean(draft?.externalId);
  const isFirst = index === 0;

  /** Skips the ID field if the previous student has no ID. */
  function submitLastName(): void {
    const expectsId =
      isFirst || form.getValues(`newStudents.${index - 1}.externalId`);
    if (showsId && expectsId) form.setFocus(`${path}.externalId`);
    else onFinish();
  }

  function renderNameField(
    field: 'firstName' | 'lastName',
    onSubmit: () => void,
  ): ReactElement {
    const label = t(`students.${field}`);
    return (
      <Column grow>
        <FormTextField
          {...nameInputProps}
          control={control}
          name={`${path}.${field}`}
          label={label}
          hideLabel={!isFirst}
          placeholder={isFirst ? undefined : label}
          onSubmitEditing={onSubmit}
        />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      <Row gap="none" align="flex-end">
        <Row grow align="flex-start">
          {renderNameField('firstName', () =>
            form.setFocus(`${path}.lastName`),
          )}
          {renderNameField('lastName', submitLastName)}
        </Row>
        <IconButton
          icon="close"
          tone="neutral"
          size="large"
          label={t('classes.removeRow', { number: index + 1 })}
          onPress={onRemove}
        />
      </Row>
      {showsId && (
        <FormTextField
          {...externalIdInputProps}
          control={control}
          name={`${path}.externalId`}
          label={t('students.externalId')}
          optional
          onFocus={() => setWasIdFocused(true)}
          onSubmitEditing={onFinish}
        />
      )}
      <ExistingStudentMatches
        draft={{ ...draft }}
        excludedIds={enrolledIds}
        onSelect={onSelectExisting}
      />
    </Column>
  );
}
