import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Column, Row } from '@/components/layouts';
import { useTranslation } from '@/locales/useTranslation';
import {
  fieldTypes,
  type FieldValues,
} from '../../shared/changes/changeFields';
import type { ChangeFormValues, TypedField } from '../changeForm';
import { CopyButton } from '@/screens/shared/actions/CopyButton';

interface TypedFieldInputProps {
  control: Control<ChangeFormValues, unknown, FieldValues>;
  typedField: TypedField;
}

export function TypedFieldInput({
  control,
  typedField: { field, name },
}: TypedFieldInputProps): ReactElement {
  const { t } = useTranslation();
  const text = String(useWatch({ control, name }) ?? '');
  const label = t(`changes.fields.${field}`);
  const isLongText = fieldTypes[field] === 'longText';
  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name={name}
        label={label}
        multiline={isLongText}
        inputMode={fieldTypes[field] === 'number' ? 'decimal' : 'text'}
        autoComplete="off"
        autoCorrect={isLongText}
      />
      {isLongText && text !== '' && (
        <Row justify="flex-end">
          <CopyButton label={label} text={text} />
        </Row>
      )}
    </Column>
  );
}
