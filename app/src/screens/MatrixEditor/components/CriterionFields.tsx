import { LIMITS } from '@noticebook/domain';
import { memo, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormTextField } from '@/components/forms';
import { Column, Row, Section } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Button, Card } from '@/components/ui';
import { useServices } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import type { MatrixForm } from '../matrixForm';
import { DescriptorFields } from './DescriptorFields';
import { RowMenu } from './RowMenu';

export const CriterionFields = memo(function CriterionFields({
  form: { control, getValues, setFocus },
}: {
  form: MatrixForm;
}): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'criteria',
  });
  const canAdd = fields.length < LIMITS.criterionCount;

  function addCriterion(): void {
    append(
      { id: generateId(), label: '', descriptors: {} },
      { focusName: `criteria.${fields.length}.label` },
    );
  }

  /** After the last criterion this adds one, unless that criterion is blank. */
  function focusNextCriterion(index: number): void {
    if (index < fields.length - 1) setFocus(`criteria.${index + 1}.label`);
    else if (canAdd && getValues(`criteria.${index}.label`).trim())
      addCriterion();
  }

  return (
    <Section title={t('matrices.criteria')}>
      {fields.map((field, index) => {
        const name = t('matrices.criterion', { number: index + 1 });
        return (
          <Card key={field.id} padding="md" gap="sm">
            <Row align="flex-start" gap="none">
              <Column grow>
                <FormTextField
                  control={control}
                  name={`criteria.${index}.label`}
                  label={t('matrices.criterionLabel', { number: index + 1 })}
                  hideLabel
                  placeholder={t('matrices.criterionPlaceholder')}
                  enterKeyHint="next"
                  submitBehavior="submit"
                  onSubmitEditing={() => focusNextCriterion(index)}
                />
              </Column>
              <RowMenu
                name={name}
                index={index}
                rowCount={fields.length}
                minRowCount={1}
                onMove={move}
                onRemove={remove}
              />
            </Row>
            <DescriptorFields control={control} criterionIndex={index} />
          </Card>
        );
      })}
      {canAdd ? (
        <Button
          variant="secondary"
          size="medium"
          icon="add"
          label={t('matrices.addCriterion')}
          onPress={addCriterion}
        />
      ) : (
        <Caption>
          {t('matrices.criterionLimit', { max: LIMITS.criterionCount })}
        </Caption>
      )}
    </Section>
  );
});
