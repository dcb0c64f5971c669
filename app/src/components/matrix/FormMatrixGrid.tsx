import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { BindingProps } from '../forms/bindingProps';
import { useFieldRef } from '../forms/useFieldRef';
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
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const gridRef = useFieldRef(ref);
  return (
    <Column gap="sm">
      <View ref={gridRef} collapsable={false}>
        <MatrixGrid
          {...gridProps}
          ratings={value}
          onChange={ratings => {
            onBeforeChange?.(ratings);
            // Passed bare, ratings with a criterion id of `target` would be read as an event.
            onChange({ target: { value: ratings } });
          }}
        />
      </View>
      <FieldError message={error?.message} />
    </Column>
  );
}
