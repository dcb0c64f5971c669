import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ColorPicker, type ColorPickerProps } from '../ui';
import type { BindingProps } from './bindingProps';
import { useFieldRef } from './useFieldRef';

export function FormColorPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BindingProps<ColorPickerProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useFieldRef(ref);
  return (
    <ColorPicker
      {...inputProps}
      ref={inputRef}
      value={value ?? null}
      onChange={onChange}
      error={error?.message}
    />
  );
}
