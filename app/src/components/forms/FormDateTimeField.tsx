import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeField, type DateTimeFieldProps } from '../ui';
import type { BindingProps } from './bindingProps';

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BindingProps<DateTimeFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateTimeField
      {...inputProps}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      error={error?.message}
    />
  );
}
