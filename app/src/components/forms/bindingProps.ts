import type { Control, FieldPath, FieldValues } from 'react-hook-form';

type ControlledProp =
  | 'value'
  | 'checked'
  | 'onChange'
  | 'onChangeText'
  | 'onBlur'
  | 'error'
  | 'ref';

/**
 * An input's props, with its state replaced by a form field. `Output` is the
 * type that the form's resolver transforms `Values` into.
 */
export type BindingProps<InputProps, Values extends FieldValues, Output> = Omit<
  InputProps,
  ControlledProp
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
