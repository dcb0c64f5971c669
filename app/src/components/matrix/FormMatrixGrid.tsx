import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BindingProps } from '../forms/bindingProps';
import { FocusTarget } from '../forms/FocusTarget';
import { Column } from '../layouts';
import { FieldError } from '../ui';
import { MatrixGrid, type MatrixGridProps } from './MatrixGrid';

interface GridProps extends Pick<MatrixGridProps, 'matrix' | 'hasShortcuts'> {
  /** Called with the new ratings while the form still holds the previous ones. */
  onBeforeChange?: MatrixGridProps['onChange'];
}

export function FormMatrixGrid<Values extends FieldValues, Output>({
  control,
  name,
  onBeforeChange,
  ...gridProps
}: BindingProps<GridProps, Values, Output>): ReactElement {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Column gap="sm">
      <FocusTarget field={field}>
        <MatrixGrid
          {...gridProps}
          ratings={field.value}
          onChange={ratings => {
            onBeforeChange?.(ratings);
            // Passed bare, ratings with a criterion id of `target` would be read as an event.
            field.onChange({ target: { value: ratings } });
          }}
        />
      </FocusTarget>
      <FieldError message={error?.message} />
    </Column>
  );
}
