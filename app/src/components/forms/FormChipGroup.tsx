import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from '../ui';
import type { BindingProps } from './bindingProps';
import { useFieldRef } from './useFieldRef';

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BindingProps<ChipGroupProps<unknown>, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useFieldRef(ref);
  return (
    <ChipGroup
      {...inputProps}
      ref={inputRef}
      value={value}
      onChange={onChange}
      error={error?.message}
    />
  );
}
