import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { CheckboxRow, Field, type ToggleRowProps } from '../ui';
import type { BindingProps } from './bindingProps';

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BindingProps<ToggleRowProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field hideLabel label={inputProps.label} error={error?.message}>
      <CheckboxRow
        {...inputProps}
        ref={ref}
        checked={Boolean(value)}
        onChange={onChange}
      />
    </Field>
  );
}
