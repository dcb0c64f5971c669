import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { FieldValues } from '../../shared/changes/changeFields';
import { ConflictQuestion } from '../../shared/changes/ConflictQuestion';
import type { DescribedConflict } from '../../shared/changes/useConflicts';
import type { ChangeFormValues } from '../changeForm';

interface ConflictChoicesProps {
  control: Control<ChangeFormValues, unknown, FieldValues>;
  conflict: DescribedConflict;
}

export function ConflictChoices({
  control,
  conflict,
}: ConflictChoicesProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: `choices.${conflict.field}`,
  });
  return (
    <ConflictQuestion
      conflict={conflict}
      value={field.value}
      onChange={field.onChange}
      isMissing={fieldState.invalid}
    />
  );
}
