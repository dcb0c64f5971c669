import type { ComponentType, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  CheckboxRow,
  Field,
  SwitchRow,
  useFieldDescription,
  type ToggleRowProps,
} from '../ui';
import type { BindingProps } from './bindingProps';
import { useFieldRef } from './useFieldRef';

function FormToggle<Values extends FieldValues, Output>({
  row: ToggleRow,
  control,
  name,
  ...inputProps
}: BindingProps<ToggleRowProps, Values, Output> & {
  row: ComponentType<ToggleRowProps>;
}): ReactElement {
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
      <ToggleRow
        {...inputProps}
        {...descriptionProps}
        ref={inputRef}
        checked={Boolean(value)}
        onChange={onChange}
      />
    </Field>
  );
}

export function FormCheckbox<Values extends FieldValues, Output>(
  props: BindingProps<ToggleRowProps, Values, Output>,
): ReactElement {
  return <FormToggle<Values, Output> {...props} row={CheckboxRow} />;
}

export function FormSwitch<Values extends FieldValues, Output>(
  props: BindingProps<ToggleRowProps, Values, Output>,
): ReactElement {
  return <FormToggle<Values, Output> {...props} row={SwitchRow} />;
}
