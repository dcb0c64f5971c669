import { calculateMatrixMaximum, LIMITS } from '@noticebook/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FocusTarget, FormTextField } from '@/components/forms';
import { Column, Row } from '@/components/layouts';
import { Button } from '@/components/ui';
import { useMatrices } from '@/hooks/assessment/matrices';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { PickerField } from '@/screens/shared/editors/PickerField';
import { OptionDialog } from '@/screens/shared/editors/OptionDialog';
import { useDescribeMatrix } from '@/screens/shared/assessment/useDescribeMatrix';
import type { ActivityForm } from '../activityForm';

/** The activity's points and quality matrix. */
export function ScoringFields({
  form: { control, setValue, formState },
}: {
  form: ActivityForm;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const describeMatrix = useDescribeMatrix();
  const { field, fieldState } = useController({ control, name: 'matrixId' });
  const matrix = useRecord('matrices', field.value);
  const initialMatrix = useRecord(
    'matrices',
    formState.defaultValues?.matrixId,
  );
  const currentMatrices = useMatrices();
  const matrices = initialMatrix?.archived
    ? [initialMatrix, ...currentMatrices]
    : currentMatrices;

  // The matrix editor saves under this id, and the field selects the matrix once it exists.
  const [newMatrixId, setNewMatrixId] = useState<string>();
  const createdMatrixId = useRecord('matrices', newMatrixId)?.id;
  useEffect(() => {
    if (createdMatrixId)
      setValue('matrixId', createdMatrixId, { shouldDirty: true });
  }, [createdMatrixId, setValue]);

  function openMatrixEditor(): void {
    const id = generateId();
    setNewMatrixId(id);
    navigation.navigate('MatrixEditor', { newMatrixId: id });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="maxPoints"
        label={t('activities.maxPoints')}
        hint={
          matrix
            ? t('activities.maxPointsMatrixHint', {
                maximum: calculateMatrixMaximum(matrix),
              })
            : t('activities.maxPointsHint', { limit: LIMITS.points })
        }
        optional
        inputMode="decimal"
      />
      <Column gap="xs">
        <FocusTarget field={field}>
          <PickerField
            label={t('activities.matrix')}
            optional
            valueLabel={matrix?.name}
            placeholder={t('activities.noMatrix')}
            error={fieldState.error?.message}
            renderDialog={onClose => (
              <OptionDialog
                title={t('activities.matrix')}
                options={matrices.map(option => ({
                  value: option.id,
                  label: option.name,
                  description: describeMatrix(option),
                }))}
                noneLabel={t('activities.noMatrix')}
                emptyMessage={t('matrices.emptyTitle')}
                value={matrix?.id}
                onChange={id => field.onChange(id ?? null)}
                onClose={onClose}
              />
            )}
          />
        </FocusTarget>
        <Row>
          <Button
            variant="tertiary"
            size="small"
            icon="add"
            label={t('matrices.create')}
            onPress={openMatrixEditor}
          />
        </Row>
      </Column>
    </>
  );
}
