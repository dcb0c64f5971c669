import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '../ui';
import type { BindingProps } from './bindingProps';
import { FormTextField } from './FormTextField';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: BindingProps<Omit<TextFieldProps, 'password'>, Values, Output>,
): ReactElement {
  return <FormTextField password autoComplete="current-password" {...props} />;
}
