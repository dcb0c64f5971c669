import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeField, type DateTimeFieldProps } from '../ui';
import type { BindingProps } from './bindingProps';
import { useFieldRef } from './useFieldRef';

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BindingProps<DateTimeFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useFieldRef(ref);
  return (
    <DateTimeField
      {...inputProps}
      ref={inputRef}
      value={value ?? null}
      onChange={onChange}
      error={error?.message}
    />
  );
}
