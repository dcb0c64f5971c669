import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, SwitchRow, type ToggleRowProps } from '../ui';
import type { BindingProps } from './bindingProps';

export function FormSwitch<Values extends FieldValues, Output>({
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
      <SwitchRow
        {...inputProps}
        ref={ref}
        checked={Boolean(value)}
        onChange={onChange}
      />
    </Field>
  );
}
