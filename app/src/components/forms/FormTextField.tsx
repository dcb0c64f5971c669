import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';
import type { BindingProps } from './bindingProps';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BindingProps<TextFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
