import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  Field,
  SwitchRow,
  useFieldDescription,
  type ToggleRowProps,
} from '../ui';
import type { BindingProps } from './bindingProps';
import { useFieldRef } from './useFieldRef';

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BindingProps<ToggleRowProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useFieldRef(ref);
  const [descriptionId, descriptionProps] = useFieldDescription({
    error: error?.message,
  });
  return (
    <Field
      hideLabel
      label={inputProps.label}
      error={error?.message}
      descriptionId={descriptionId}>
      <SwitchRow
        {...inputProps}
        {...descriptionProps}
        ref={inputRef}
        checked={Boolean(value)}
        onChange={onChange}
      />
    </Field>
  );
}
