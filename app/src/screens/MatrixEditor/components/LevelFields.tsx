import { LIMITS, parseDecimal } from '@noticebook/domain';
import omit from 'lodash/omit';
import { memo, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTheme } from 'styled-components/native';
import { FormTextField } from '@/components/forms';
import { Column, Row, Section } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Button } from '@/components/ui';
import { useServices } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import type { MatrixForm } from '../matrixForm';
import { RowMenu } from './RowMenu';

const labelColumnStyle = { flex: 7 };
const pointsColumnStyle = { flex: 3 };

export const LevelFields = memo(function LevelFields({
  form,
}: {
  form: MatrixForm;
}): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const { generateId } = useServices();
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'levels',
  });

  function addLevel(): void {
    const usedPoints = form
      .getValues('levels')
      .map(({ points }) => parseDecimal(String(points)) || 0);
    const points = Math.floor(Math.max(...usedPoints)) + 1;
    append(
      { id: generateId(), label: '', points: String(points) },
      { focusName: `levels.${fields.length}.label` },
    );
  }

  function removeLevel(index: number): void {
    const levelId = form.getValues(`levels.${index}.id`);
    form
      .getValues('criteria')
      .forEach(({ descriptors }, criterionIndex) =>
        form.setValue(
          `criteria.${criterionIndex}.descriptors`,
          omit(descriptors, levelId),
        ),
      );
    remove(index);
  }

  return (
    <Section title={t('matrices.levels')}>
      <Row aria-hidden>
        <Caption strong tone="heading" style={labelColumnStyle}>
          {t('matrices.labelHeading')}
        </Caption>
        <Caption strong tone="heading" style={pointsColumnStyle}>
          {t('matrices.pointsHeading')}
        </Caption>
        <Column style={{ width: sizes.touchTarget }} />
      </Row>
      {fields.map((field, index) => (
        <Row key={field.id} align="flex-start">
          <Column style={labelColumnStyle}>
            <FormTextField
              control={control}
              name={`levels.${index}.label`}
              label={t('matrices.levelLabel', { number: index + 1 })}
              hideLabel
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus(`levels.${index}.points`)}
            />
          </Column>
          <Column style={pointsColumnStyle}>
            <FormTextField
              control={control}
              name={`levels.${index}.points`}
              label={t('matrices.levelPoints', { number: index + 1 })}
              hideLabel
              inputMode="decimal"
              selectTextOnFocus
            />
          </Column>
          <RowMenu
            name={t('matrices.level', { number: index + 1 })}
            index={index}
            rowCount={fields.length}
            minRowCount={LIMITS.minLevelCount}
            onMove={move}
            onRemove={removeLevel}
          />
        </Row>
      ))}
      {fields.length < LIMITS.maxLevelCount ? (
        <Button
          variant="secondary"
          size="medium"
          icon="add"
          label={t('matrices.addLevel')}
          onPress={addLevel}
        />
      ) : (
        <Caption>
          {t('matrices.levelRange', {
            min: LIMITS.minLevelCount,
            max: LIMITS.maxLevelCount,
          })}
        </Caption>
      )}
    </Section>
  );
});
